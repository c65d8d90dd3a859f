import {
  isBreakGoal,
  isMeasured,
  isWeekly,
  periodOn,
  ruleOn,
  runningPause,
  type CountGoal,
  type Day,
  type Goal,
  type Habit,
  type History,
  type MeasuredGoal,
  type Outcome,
  type Schedule,
  type Streak,
  type Timetable,
} from '@crews/core';
import { directionOf, setApart } from './direction';
import type { Words } from './words';

/** Sets whole phrases side by side. It never builds a sentence. */
export function joinPhrases(...phrases: (string | null | undefined | false)[]): string {
  const given = phrases.flatMap((phrase) => phrase || []);
  const direction = directionOf(given.join(''));
  return given.map((phrase) => setApart(phrase, direction)).join(' · ');
}

/** "20 pages" */
export function describeAmount({ t }: Words, goal: MeasuredGoal, count: number): string {
  return t(`units.${goal.unit}.amount`, { count, unit: goal.unitName });
}

/** The user's own unit has one form, which agrees with the target: "1 glasses" would be wrong. */
function lacksSingular(goal: MeasuredGoal, count: number): boolean {
  return goal.type === 'count' && goal.unit === 'custom' && count === 1 && goal.target !== 1;
}

/** A part of one day's goal: "2 pages", or "1 of 8 glasses". */
export function describePart(words: Words, goal: MeasuredGoal, count: number): string {
  return goal.type === 'count' && lacksSingular(goal, count)
    ? words.t('units.custom.part', { done: count, count: goal.target, unit: goal.unitName })
    : describeAmount(words, goal, count);
}

/** What a tap adds: "5 pages", or just "1". */
export function describeStep(words: Words, goal: CountGoal, step: number): string {
  return lacksSingular(goal, step) ? words.format.number(step) : describeAmount(words, goal, step);
}

/** "pages", to stand beneath a count. */
export function describeUnit({ t }: Words, goal: Goal, count: number): string {
  if (!isMeasured(goal)) return t('units.slips', { count });
  return goal.unit === 'custom' ? goal.unitName : t(`units.${goal.unit}.name`, { count });
}

/** "10 of 30 min" */
export function describeProgress({ t }: Words, goal: MeasuredGoal, done: number): string {
  const unit = goal.unitName;
  return goal.type === 'count'
    ? t(`units.${goal.unit}.progress`, { done, count: goal.target, unit })
    : t(`units.${goal.unit}.allowance`, { done, count: goal.limit, unit });
}

export function describeMinimum(words: Words, goal: CountGoal): string | null {
  return goal.minimum === null ? null : describePart(words, goal, goal.minimum);
}

/** Null for a goal that is only done or not. */
export function describeGoal(words: Words, goal: Goal): string | null {
  if (goal.type === 'count') return describeAmount(words, goal, goal.target);
  if (goal.type === 'limit')
    return words.t('goal.atMost', { amount: describeAmount(words, goal, goal.limit) });
  return goal.type === 'stop' ? words.t('goal.stop') : null;
}

export function describeSchedule({ t, format }: Words, schedule: Schedule): string {
  switch (schedule.type) {
    case 'daily':
      return t('schedule.daily');
    case 'weekdays':
      return schedule.weekdays.map((day) => format.weekday(day, 'weekdayShort')).join(' ');
    case 'timesPerWeek':
      return t('schedule.timesPerWeek', { count: schedule.timesPerWeek });
    case 'everyNDays':
      return t('schedule.everyNDays', { count: schedule.everyN });
  }
}

/** "Done", or in a break habit's words, "Kept". */
export function describeOutcome({ t }: Words, goal: Goal, outcome: Outcome): string {
  const differs = outcome === 'full' || outcome === 'missed' || outcome === 'lapsed';
  return isBreakGoal(goal) && differs ? t(`breakOutcome.${outcome}`) : t(`outcome.${outcome}`);
}

/** "42-day streak" */
export function describeStreak(
  { t }: Words,
  { current, unit }: Pick<Streak, 'current' | 'unit'>,
): string {
  return current === 0 ? t('streak.none') : t(`streak.${unit}.phrase`, { count: current });
}

/** What keeps a streak that is at risk. */
export function describeRescue(words: Words, goal: Goal): string {
  if (isBreakGoal(goal)) return words.t('streak.rescueBreak');
  const amount = goal.type === 'count' && describeMinimum(words, goal);
  return amount ? words.t('streak.rescueAmount', { amount }) : words.t('streak.rescue');
}

/** "2 of 3 this week", for a weekly schedule. */
export function describeWeek(
  { t }: Words,
  timetable: Timetable,
  marks: History,
  day: Day,
  today: Day,
): string | null {
  const schedule = ruleOn(timetable.schedules, day);
  if (!isWeekly(schedule)) return null;
  const week = periodOn(timetable, marks, day, today);
  if (!week) return null;
  const values = { done: week.done, times: schedule.timesPerWeek };
  return week.to < today ? t('schedule.lastWeek', values) : t('schedule.thisWeek', values);
}

/** "Day 19 of 66", for a challenge. */
export function describeChallengeDay(
  { t }: Words,
  { start, end }: Timetable,
  day: Day,
): string | null {
  if (end === null || day < start || day > end) return null;
  return t('challenge.dayOf', { day: day - start + 1, days: end - start + 1 });
}

/** Null unless the user has paused the habit. */
export function describePause({ t, format }: Words, habit: Habit, today: Day): string | null {
  const pause = runningPause(habit.pauses, 'user', today);
  if (!pause) return null;
  return pause.to === null
    ? t('outcome.paused')
    : t('pause.pausedUntil', { date: format.date(pause.to, 'short') });
}

/** A ring or a year in words: "18 done, 3 minimum, 1 rest, 2 missed". */
export function describeOutcomes({ t }: Words, outcomes: readonly Outcome[]): string {
  const count = (...kinds: Outcome[]) =>
    outcomes.filter((outcome) => kinds.includes(outcome)).length;
  return t('day.summary', {
    full: count('full'),
    minimum: count('minimum'),
    rest: count('rest', 'paused'),
    missed: count('missed', 'lapsed'),
  });
}

/** What a screen reader says for a ring or a year grid. */
export function describeDrawing(
  words: Words,
  name: string,
  period: string,
  outcomes: readonly Outcome[],
): string {
  return words.t('day.ring', { name, period, summary: describeOutcomes(words, outcomes) });
}
