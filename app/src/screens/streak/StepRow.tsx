import {
  daysOf,
  isWeekly,
  outcomeOn,
  ruleOn,
  type Day,
  type Outcome,
  type Status,
  type Streak,
} from '@crews/core';
import type { Step } from '@crews/core/insights/explanation';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { describeOutcome, joinPhrases } from '../../i18n/describe';
import type { Tracked } from '../../store/tracked';
import { StatusGlyph } from '../../ui/StatusGlyph';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/textSize';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { describeDates } from './describeRun';

const GLYPHS: Record<Step['effect'], Status> = {
  began: 'full',
  counted: 'full',
  extra: 'full',
  forgiven: 'missed',
  firstZero: 'missed',
  secondZero: 'missed',
  idle: 'missed',
  excused: 'rest',
  open: 'unmarked',
};

const DAY_GLYPHS: Partial<Record<Outcome, Status>> = {
  full: 'full',
  minimum: 'minimum',
  rest: 'rest',
  paused: 'rest',
  missed: 'missed',
  open: 'unmarked',
};

interface Props {
  tracked: Tracked;
  step: Step;
  unit: Streak['unit'];
  today: Day;
}

/** One day or week, what it did to the streak, and the count after it. */
export function StepRow({ tracked: { habit, history: marks }, step, unit, today }: Props) {
  const navigation = useNavigation();
  const words = useWords();
  const { t, format } = words;
  const { colors } = useTheme();
  const large = useLargeText();
  const color = colors.habit[habit.color];

  const { from, to, done, effect } = step;
  const outcome = outcomeOn(habit, marks, from, today);
  const schedule = ruleOn(habit.schedules, from);
  const dates = format.capital(describeDates(words, step, today));
  const state = joinPhrases(
    isWeekly(schedule)
      ? t('run.week', { done, times: schedule.timesPerWeek })
      : describeOutcome(words, ruleOn(habit.goals, from), outcome),
    effect === 'open'
      ? step.weekly && t('run.weekOpen')
      : effect !== 'counted' && effect !== 'idle' && t(`run.effects.${effect}`),
  );
  const adds = effect === 'began' || effect === 'counted';
  const forgiven = effect === 'forgiven';

  return (
    <Touchable
      label={[dates, state, t(`run.length.${unit}`, { count: step[unit] })].join(', ')}
      onPress={() =>
        navigation.navigate('HabitDay', { habitId: habit.id, day: Math.min(to, today) })
      }
      style={styles.step}
    >
      {!large && (
        <StatusGlyph
          status={!step.weekly && outcome === 'minimum' ? outcome : GLYPHS[effect]}
          color={color}
        />
      )}
      <View style={styles.words}>
        <Text variant="label">{dates}</Text>
        <Text variant={forgiven ? 'emphasis' : 'detail'} color={forgiven ? 'warning' : 'muted'}>
          {state}
        </Text>
        {step.weekly && (
          <View style={styles.week}>
            {daysOf(step).map((day) => {
              const status = DAY_GLYPHS[outcomeOn(habit, marks, day, today)];
              return (
                <StatusGlyph
                  key={day}
                  size={16}
                  status={status ?? 'unmarked'}
                  color={status ? color : colors.line}
                />
              );
            })}
          </View>
        )}
      </View>
      <Text variant={adds ? 'heading' : 'body'} color={adds ? 'ink' : 'muted'}>
        {format.number(step[unit])}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  words: { flex: 1 },
  week: { flexDirection: 'row', gap: 4, paddingVertical: 4 },
});
