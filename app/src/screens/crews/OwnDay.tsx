import type { BoardRow } from '@crews/contract';
import { isBreakGoal, outcomeOn, ruleOn } from '@crews/core';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { describeOutcome, describeRescue, joinPhrases } from '../../i18n/describe';
import { streakOn, type Tracked } from '../../store/tracked';
import { HabitCard } from '../today/HabitCard';

/** The user's own day in the crew, with the same circle and gestures as on Today. */
export function OwnDay({
  tracked,
  rows,
  pending,
}: {
  tracked: Tracked;
  rows: BoardRow[];
  pending: boolean;
}) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const goal = ruleOn(tracked.habit.goals, today);
  const outcome = outcomeOn(tracked.habit, tracked.history, today, today);
  const streak = streakOn(tracked, today);
  const personal =
    outcome === 'open' || (!isBreakGoal(goal) && (outcome === 'full' || outcome === 'minimum'));
  const turnout =
    rows.length > 0 &&
    t('board.showedUp', { count: rows.filter((row) => row.showedUp).length, members: rows.length });
  return (
    <HabitCard
      tracked={tracked}
      day={today}
      today={today}
      streak={streak}
      warning={streak.atRisk ? describeRescue(words, goal) : undefined}
      title={personal ? t(`board.you.${outcome}`) : describeOutcome(words, goal, outcome)}
      state={joinPhrases(turnout, pending && t('crews.pending'))}
    />
  );
}
