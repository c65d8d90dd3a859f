import type { Habit } from '@crews/core';
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { Section } from '../../ui/Card';
import { Rows } from '../../ui/Row';
import { StatusGlyph } from '../../ui/StatusGlyph';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  habits: readonly Habit[];
  /** The ids of those that are not printed. */
  leftOut: readonly string[];
  onChange: (leftOut: string[]) => void;
}

export function HabitChoice({ habits, leftOut, onChange }: Props) {
  const { t } = useWords();
  const { colors } = useTheme();

  function choice(name: string, color: string, ids: string[]) {
    const chosen = ids.every((id) => !leftOut.includes(id));
    return (
      <Touchable
        key={ids.join()}
        label={name}
        role="checkbox"
        aria-checked={chosen}
        onPress={() =>
          onChange(chosen ? [...leftOut, ...ids] : leftOut.filter((id) => !ids.includes(id)))
        }
        style={styles.choice}
      >
        <StatusGlyph status={chosen ? 'full' : 'unmarked'} color={color} size={26} />
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
      </Touchable>
    );
  }

  const everyId = habits.map(({ id }) => id);
  return (
    <Section title={t('settings.habits')} note={t('print.habitsNote')}>
      <Rows>
        {habits.length > 2 && choice(t('print.all'), colors.ink, everyId)}
        {habits.map(({ id, name, color }) => choice(name, colors.habit[color], [id]))}
      </Rows>
    </Section>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 13, paddingStart: 16 },
  name: { flex: 1 },
});
