import {
  isBreakGoal,
  isMeasured,
  outcomeOn,
  periodOn,
  ruleOn,
  standingOf,
  type Day,
  type Streak,
} from '@crews/core';
import {
  describeChallengeDay,
  describeOutcome,
  describePause,
  describeProgress,
  describeRescue,
  describeSchedule,
  describeWeek,
  joinPhrases,
} from '../../i18n/describe';
import type { Words } from '../../i18n/words';
import { entryOn, needsRepair, type Tracked } from '../../store/tracked';

function describeState(words: Words, tracked: Tracked, day: Day, today: Day): string {
  const { t, format } = words;
  const { habit } = tracked;
  const goal = ruleOn(habit.goals, day);
  const { count } = entryOn(tracked, day);
  const outcome = outcomeOn(habit, tracked.history, day, today);
  const named = describeOutcome(words, goal, outcome);
  const progress = isMeasured(goal) ? describeProgress(words, goal, count ?? 0) : null;
  switch (outcome) {
    case 'outside':
      return day < habit.start
        ? t('today.starts', { date: format.date(habit.start, 'dated') })
        : t('today.ended');
    case 'unscheduled':
      return (
        (count && progress) ||
        describePause(words, habit, day) ||
        describeSchedule(words, ruleOn(habit.schedules, day))
      );
    case 'paused':
      return describePause(words, habit, day) ?? named;
    case 'open':
      // A week that has its number asks for nothing more.
      if (!count && periodOn(habit, tracked.history, day, today)?.verdict === 'hit') return '';
      return progress ?? (isBreakGoal(goal) ? t('today.tapIfKept') : named);
    case 'lapsed':
      return (count && progress) || named;
    case 'full':
      return (count !== null && progress) || named;
    default:
      return joinPhrases(named, count !== null && progress);
  }
}

/** The line under a habit's name. A warning takes the place of a line that says nothing yet. */
export function describeDay(
  words: Words,
  tracked: Tracked,
  streak: Streak,
  day: Day,
  today: Day,
): { state?: string; warning?: string } {
  const { habit } = tracked;
  if (needsRepair(tracked)) return { warning: words.t('today.needsRepair') };
  if (standingOf(habit, today) === 'locked') return { state: words.t('today.locked') };

  const week = describeWeek(words, habit, tracked.history, day, today);
  const state = joinPhrases(
    describeState(words, tracked, day, today),
    week,
    describeChallengeDay(words, habit, day),
  );
  if (!streak.atRisk || day !== today) return { state };
  const warning = describeRescue(words, ruleOn(habit.goals, day));
  return week || entryOn(tracked, day).count ? { state, warning } : { warning };
}
