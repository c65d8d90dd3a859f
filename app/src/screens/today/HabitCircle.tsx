import {
  closureOf,
  decideMark,
  HOLD,
  isBreakGoal,
  ruleOn,
  sameMark,
  TAP,
  type Day,
  type Entry,
  type MarkAction,
} from '@crews/core';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useMarking } from '../../hooks/useMarking';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import { describeStep } from '../../i18n/describe';
import { entryOn, type Tracked } from '../../store/tracked';
import { MarkCircle } from '../../ui/MarkCircle';
import { useTheme } from '../../ui/theme';
import { useMarkActions } from './useMarkActions';

const DOUBLE_TAP_MS = 500;

/** A habit's circle with its gestures: tap for done, hold for the minimum. */
export function HabitCircle({ tracked, day, today }: { tracked: Tracked; day: Day; today: Day }) {
  const navigation = useNavigation();
  const { ports } = usePhone();
  const { colors } = useTheme();
  const lastTap = useRef<{ at: number; entry: Entry }>(null);
  const { mark } = useMarking();
  const actions = useMarkActions(tracked, day, today);
  const words = useWords();
  const { t } = words;

  const { habit } = tracked;
  const { name } = habit;
  const goal = ruleOn(habit.goals, day);
  const entry = entryOn(tracked, day);
  const breaks = isBreakGoal(goal);
  const step = goal.type === 'count' && goal.step ? describeStep(words, goal, goal.step) : null;
  const afterTap = decideMark(goal, entry, TAP);
  // A tap never changes a break habit's logged count, so there it leads to where that can be done.
  const tapOpens = sameMark(afterTap, entry);

  function tapLabel(): string {
    if (tapOpens) return t('mark.open', { name });
    if (step) return t('mark.addStep', { name, amount: step });
    if (afterTap.status === 'unmarked') return t('mark.clear', { name });
    return breaks ? t('mark.kept', { name }) : t('mark.done', { name });
  }

  const open = () => navigation.navigate('HabitDay', { habitId: habit.id, day });

  function act(action: MarkAction) {
    ports.haptics(action === HOLD ? 'hold' : 'tap');
    void mark(habit, day, action);
  }

  function tap() {
    const now = ports.clock.now();
    const first = lastTap.current;
    lastTap.current = { at: now, entry };
    // A double tap would complete the day and then clear it, with the count that was there.
    const bounced =
      first &&
      now - first.at < DOUBLE_TAP_MS &&
      first.entry.date === day &&
      afterTap.status === 'unmarked' &&
      !step;
    act(bounced ? { type: 'set', mark: first.entry } : TAP);
  }

  const showsProgress =
    goal.type === 'count' && goal.target > 0 && (entry.status === 'unmarked' || step);
  return (
    <MarkCircle
      label={tapLabel()}
      status={entry.status}
      color={colors.habit[habit.color]}
      progress={showsProgress ? (entry.count ?? 0) / goal.target : 0}
      adds={step !== null}
      fillsOnHold={!breaks}
      dimmed={closureOf(habit, day, today) !== null}
      onPress={tapOpens ? open : tap}
      onLongPress={breaks ? open : () => act(HOLD)}
      accessibilityHint={breaks ? undefined : t('mark.holdHint')}
      {...actions}
    />
  );
}
