import { latestChange } from '@crews/core';
import type { ImportChoice } from '@crews/core/import/index';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { describeGoal, describeSchedule, describeStreak, joinPhrases } from '../../i18n/describe';
import type { Prospect } from '../../import/prospects';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Segmented } from '../../ui/Choices';
import { StatusGlyph } from '../../ui/StatusGlyph';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { RemarkLine, Remarks } from './Remarks';
import { ScheduleSheet } from './ScheduleSheet';

interface Wanted {
  prospect: Prospect;
  wanted: boolean;
  onToggle: () => void;
}

interface Props extends Wanted {
  foresee: (choice: ImportChoice) => Prospect;
  onChoose: (choice: ImportChoice) => void;
}

export function ProspectCard({ foresee, onChoose, ...summary }: Props) {
  const words = useWords();
  const { t } = words;
  const [scheduling, setScheduling] = useState(false);
  const { prospect, wanted } = summary;
  const { choice, incoming, match, hasNews, canBeActive } = prospect;
  const { name } = incoming.habit;
  const schedule = choice.schedule && describeSchedule(words, choice.schedule);

  return (
    <Card style={styles.card}>
      <Summary {...summary} />
      {wanted && match?.by === 'name' && (
        <Segmented
          label={t('importing.preview.namesake', { name: match.habit.name })}
          value={choice.separate ?? false}
          options={[
            { value: false, label: t('importing.preview.join') },
            { value: true, label: t('importing.preview.separate') },
          ]}
          onChange={(separate) => onChoose({ ...choice, separate, active: separate })}
        />
      )}
      {wanted && canBeActive && (
        <Segmented
          label={t('importing.preview.standing', { name })}
          value={choice.active}
          options={[
            { value: true, label: t('importing.preview.active') },
            { value: false, label: t('importing.preview.archived') },
          ]}
          onChange={(active) => onChoose({ ...choice, active })}
        />
      )}
      {wanted && hasNews && schedule && match?.by !== 'id' && (
        <View style={styles.schedule}>
          <Button
            small
            tone="quiet"
            icon={Pencil}
            label={schedule}
            spokenLabel={t('importing.preview.schedule', { name, schedule })}
            onPress={() => setScheduling(true)}
          />
        </View>
      )}
      {wanted && <Joining prospect={prospect} />}
      {wanted && hasNews && <Remarks {...incoming} />}
      {scheduling && (
        <ScheduleSheet
          habit={incoming.habit}
          streakUnder={(picked) => foresee({ ...choice, schedule: picked }).streak}
          onPick={(picked) => onChoose({ ...choice, schedule: picked })}
          onClose={() => setScheduling(false)}
        />
      )}
    </Card>
  );
}

function Summary({ prospect: { choice, incoming, streak, hasNews }, wanted, onToggle }: Wanted) {
  const words = useWords();
  const { t, format } = words;
  const { colors } = useTheme();
  const { habit, completedDays, first, last } = incoming;
  const comes = wanted && hasNews;
  const [from, to] = [first, last].map((day) => day !== null && format.date(day, 'dated'));
  const facts = [
    joinPhrases(
      !choice.schedule && describeSchedule(words, latestChange(habit.schedules).rule),
      describeGoal(words, latestChange(habit.goals).rule),
    ),
    t('importing.daysDone', { count: completedDays }),
    from && to && from !== to ? t('importing.preview.dates', { from, to }) : from,
  ].filter(Boolean);

  return (
    <Touchable
      role="checkbox"
      label={[habit.name, ...facts, describeStreak(words, streak)].join(', ')}
      aria-checked={comes}
      disabled={!hasNews}
      onPress={onToggle}
      style={styles.summary}
    >
      <StatusGlyph
        size={36}
        status={comes ? 'full' : hasNews ? 'unmarked' : 'rest'}
        color={colors.habit[habit.color]}
      />
      <View style={styles.words}>
        <Text variant="heading" color={comes ? 'ink' : 'muted'}>
          {habit.name}
        </Text>
        <Text variant="detail" color="muted">
          {facts.join('\n')}
        </Text>
      </View>
      <View style={styles.streak}>
        <Text variant="figure" color={comes && streak.current > 0 ? 'ink' : 'muted'}>
          {format.number(streak.current)}
        </Text>
        <Text variant="caption" color="muted">
          {t(`streak.${streak.unit}.caption`, { count: streak.current })}
        </Text>
      </View>
    </Touchable>
  );
}

/** What happens to a habit that is here already. */
function Joining({ prospect: { step, hasNews } }: Pick<Props, 'prospect'>) {
  const { t } = useWords();
  if (step.change === 'added') return null;
  const values = { name: step.habit.name, count: step.entries.length };
  return (
    <>
      <RemarkLine
        icon={Info}
        text={t(`importing.preview.${hasNews ? 'joins' : 'upToDate'}`, values)}
      />
      {(['conflicts', 'shared'] as const)
        .filter((kind) => step[kind].length > 0)
        .map((kind) => (
          <RemarkLine
            key={kind}
            icon={CircleMinus}
            text={t(`importing.preview.${kind}`, { count: step[kind].length })}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  // Its words stay readable when there is nothing to tick.
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 44, opacity: 1 },
  words: { flex: 1, gap: 1 },
  streak: { alignItems: 'flex-end', maxWidth: '30%' },
  schedule: { alignItems: 'flex-start', marginVertical: -5 },
});
