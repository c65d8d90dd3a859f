import {
  closureOf,
  decideMark,
  isBreakGoal,
  ruleOn,
  stepOf,
  type Day,
  type MarkAction,
  type Streak,
} from '@crews/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useMarking } from '../../hooks/useMarking';
import { useWords } from '../../hooks/useWords';
import { describeAmount, describeStreak } from '../../i18n/describe';
import { entryOn, needsRepair, type Tracked } from '../../store/tracked';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/textSize';
import { TOUCH, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { HabitCircle } from './HabitCircle';
import { useMarkActions } from './useMarkActions';

interface HabitOnDay {
  tracked: Tracked;
  day: Day;
  today: Day;
}

interface Props extends HabitOnDay {
  streak: Streak;
  title: string;
  state?: string;
  warning?: string;
  /** The habit is not due, so its card steps back. */
  quiet?: boolean;
}

export function HabitCard({ streak, title, state, warning, quiet, ...onDay }: Props) {
  const navigation = useNavigation();
  const words = useWords();
  const { colors } = useTheme();
  const large = useLargeText();
  const { tracked, day, today } = onDay;
  const actions = useMarkActions(tracked, day, today);
  const { id: habitId, name } = tracked.habit;
  const open = () =>
    needsRepair(tracked)
      ? navigation.navigate('HabitEditor', { habitId })
      : navigation.navigate('HabitDay', { habitId, day });

  return (
    <Card style={[styles.card, quiet && [styles.quiet, { borderColor: colors.line }]]}>
      <View style={[styles.row, large && styles.stacked]}>
        <HabitCircle {...onDay} />
        <Touchable
          label={[title, state, warning, describeStreak(words, streak)].filter(Boolean).join(', ')}
          onPress={open}
          {...actions}
          style={[styles.summary, large && styles.summaryAbove]}
        >
          <Text variant="heading" color={quiet ? 'muted' : 'ink'}>
            {title}
          </Text>
          {state ? (
            <Text variant="detail" color="muted">
              {state}
            </Text>
          ) : null}
          {warning ? (
            <Text variant="emphasis" color="warning">
              {warning}
            </Text>
          ) : null}
        </Touchable>
        <Touchable
          label={words.t('run.open', { name })}
          onPress={() => navigation.navigate('Streak', { habitId })}
          style={large ? styles.streakBeneath : styles.streak}
        >
          <Text variant="figure" color={quiet || streak.current === 0 ? 'muted' : 'ink'}>
            {words.format.number(streak.current)}
          </Text>
          <Text variant="caption" color="muted">
            {words.t(`streak.${streak.unit}.unit`, { count: streak.current })}
          </Text>
        </Touchable>
      </View>
      {!quiet && <LogOne {...onDay} />}
    </Card>
  );
}

/** A break habit's second control. It says beforehand whether one more is a slip. */
function LogOne({ tracked, day, today }: HabitOnDay) {
  const words = useWords();
  const { t } = words;
  const { mark } = useMarking();
  const large = useLargeText();
  const { habit } = tracked;
  const goal = ruleOn(habit.goals, day);
  if (!isBreakGoal(goal) || closureOf(habit, day, today)) return null;
  const amount = stepOf(goal);
  const oneMore: MarkAction = { type: 'add', amount };
  const more =
    goal.type === 'limit' && amount > 1
      ? `+${describeAmount(words, goal, amount)}`
      : t('mark.logOne');
  const slips = decideMark(goal, entryOn(tracked, day), oneMore).status === 'missed';
  return (
    <View style={large ? styles.largeLog : styles.log}>
      <Button
        small
        tone="quiet"
        label={slips ? t('mark.logSlip') : more}
        spokenLabel={t(slips ? 'mark.logSlipFor' : 'mark.logOneFor', { name: habit.name })}
        onPress={() => mark(habit, day, oneMore)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', padding: 0, gap: 0 },
  quiet: { backgroundColor: 'transparent', borderWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', gap: 1, paddingVertical: 12 },
  streak: {
    minWidth: TOUCH,
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingStart: 10,
    paddingEnd: 16,
  },
  stacked: { flexWrap: 'wrap' },
  summaryAbove: { paddingEnd: 10, paddingBottom: 0 },
  streakBeneath: {
    width: '100%',
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 8,
    paddingStart: 76,
    paddingBottom: 10,
  },
  largeLog: { marginHorizontal: 16, marginBottom: 12 },
  log: { alignSelf: 'flex-start', marginStart: 74, marginEnd: 16, marginTop: -14, marginBottom: 8 },
});
