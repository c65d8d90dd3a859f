import { roundCount } from '../counts';
import { ruleOn } from '../dated';
import type { Day, Span } from '../days';
import type { Entry } from '../entry';
import { isMeasured, type MeasuredGoal } from '../goal';
import type { Habit } from '../habit';

export interface Total {
  /** The latest goal in this unit. */
  goal: MeasuredGoal;
  sum: number;
  /** The days that have a count. */
  days: number;
  most: { day: Day; count: number };
}

function unitOf({ unit, unitName }: MeasuredGoal): string {
  return unit === 'custom' ? `${unit} ${unitName.toLowerCase()}` : unit;
}

/** One total for each unit that the habit has had, the latest first: pages never add to minutes. */
export function totalsOf(habit: Habit, entries: readonly Entry[], span: Span, today: Day): Total[] {
  const from = Math.max(span.from, habit.start);
  const to = Math.min(span.to, habit.end ?? Infinity, today);
  const totals = new Map<string, Total>();
  for (const { date: day, count } of [...entries].reverse()) {
    const goal = ruleOn(habit.goals, day);
    if (day < from || day > to || count === null || !isMeasured(goal)) continue;
    // None at all is a result under a limit, and merely an empty day on the way to a target.
    if (count === 0 && goal.type === 'count') continue;
    const total = totals.get(unitOf(goal)) ?? { goal, sum: 0, days: 0, most: { day, count } };
    total.sum = roundCount(total.sum + count);
    total.days++;
    if (count > total.most.count) total.most = { day, count };
    totals.set(unitOf(goal), total);
  }
  return [...totals.values()];
}

/** Rounded as far as a person would, for its size. */
export function averageOf({ sum, days }: Total): number {
  const average = sum / days;
  return average >= 100 ? Math.round(average) : Number(average.toPrecision(average < 10 ? 2 : 3));
}
