import { ruleOn } from '../dated';
import type { Day, Span } from '../days';
import { closureOf } from '../editWindow';
import type { Entry } from '../entry';
import type { Goal, Unit } from '../goal';
import { wasKeptDuring, type Habit, type HealthSource } from '../habit';

/** Each source's unit, and the goal that the Editor suggests with it. */
export const HEALTH_GOALS: Record<HealthSource, { unit: Unit; target: number; minimum: number }> = {
  steps: { unit: 'steps', target: 8000, minimum: 2000 },
  sleep: { unit: 'minutes', target: 450, minimum: 360 },
  workouts: { unit: 'minutes', target: 30, minimum: 10 },
};

export function fitsSource(
  goal: { type: Goal['type']; unit?: Unit },
  source: HealthSource,
): boolean {
  return goal.type === 'count' && goal.unit === HEALTH_GOALS[source].unit;
}

/**
 * The days since the link that have not been read since they ended, or null. Yesterday is always
 * among them, because a watch can hand over its data hours late.
 */
export function daysToRead(
  habit: Habit,
  linkedOn: Day,
  readThrough: Day | undefined,
  today: Day,
): Span | null {
  if (!habit.health) return null;
  const unread = Math.min((readThrough ?? -Infinity) + 1, today - 1);
  const from = Math.max(unread, linkedOn, habit.health.since, habit.start);
  const to = Math.min(today, habit.end ?? today);
  return from <= to && !closureOf(habit, to, to) ? { from, to } : null;
}

/** What the user has marked, timed or cleared is theirs. */
export function mayFill(habit: Habit, source: HealthSource, entry: Entry): boolean {
  const { date } = entry;
  return (
    (entry.updatedAt === 0 || entry.source === 'health') &&
    fitsSource(ruleOn(habit.goals, date), source) &&
    wasKeptDuring(habit, { from: date, to: date }) &&
    !closureOf(habit, date, date)
  );
}
