import type { Habit } from '@crews/core';
import type { Tally } from '@crews/core/insights/tally';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { Card, Section } from '../../ui/Card';
import { useTheme } from '../../ui/theme';
import { voiceOf } from './describeFigures';
import { Fact } from './Fact';
import { paler } from './RateBars';

/** All of a habit's due days in one bar, by how they went. */
export function Split({ habit, tally }: { habit: Habit; tally: Tally }) {
  const { t } = useWords();
  const { colors } = useTheme();
  const { full, minimum, missed, lapsed } = tally;
  const color = colors.habit[habit.color];
  const solid = { backgroundColor: color };
  const outline = { borderWidth: 1.5, borderColor: color };
  const parts = {
    build: [
      { name: t('insights.full'), count: full, look: solid },
      { name: t('status.minimum'), count: minimum, look: { backgroundColor: paler(color) } },
      { name: t('status.missed'), count: missed + lapsed, look: outline },
    ],
    break: [
      { name: t('breakOutcome.full'), count: full + minimum, look: solid },
      { name: t('breakOutcome.missed'), count: missed, look: outline },
      { name: t('breakOutcome.lapsed'), count: lapsed, look: { backgroundColor: colors.line } },
    ],
  }[voiceOf(habit)];

  return (
    <Section title={t(`insights.split.${voiceOf(habit)}`)}>
      <Card>
        <View style={styles.bar}>
          {parts.map(
            ({ name, count, look }) =>
              count > 0 && <View key={name} style={[styles.part, look, { flex: count }]} />,
          )}
        </View>
        {parts.map(({ name, count, look }) => (
          <Fact
            key={name}
            name={name}
            value={t('run.length.days', { count })}
            leading={<View style={[styles.swatch, look]} />}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 26, gap: 3, marginBottom: 2 },
  part: { minWidth: 6, borderRadius: 6 },
  swatch: { width: 14, height: 14, borderRadius: 4 },
});
