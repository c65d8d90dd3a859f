import { continueWith, latestChange, ruleOn, type Change } from '../dated';
import type { Entry } from '../entry';
import { isMeasured, type CountGoal, type Goal } from '../goal';
import type { Habit } from '../habit';
import type { HabitPreview } from './preview';
import { nameKey } from './wording';

/** A file's habit with the unit and target that it lacks taken from the habit that it joins. */
export function withGoalOf(local: Habit, incoming: HabitPreview): HabitPreview {
  if (incoming.lacks.target) return withTargetOf(local, incoming);
  return incoming.lacks.unit ? withUnitOf(local, incoming) : incoming;
}

function withTargetOf(local: Habit, incoming: HabitPreview): HabitPreview {
  const { habit, lacks, ticked, beforeRests } = incoming;
  const own = latestChange(habit.goals).rule;
  // A target in pages says nothing about the file's minutes.
  const fits = (goal: Goal): goal is CountGoal =>
    goal.type === 'count' && (lacks.unit || unitKey(goal) === unitKey(own));
  const earliest = local.goals.map(({ rule }) => rule).find(fits);
  if (!earliest) return incoming;
  const from = Math.min(habit.start, local.start);
  const goals = continueWith<Goal>([{ from, rule: earliest }], local.goals, local.start);

  function judged(entry: Entry): Entry {
    const { date, status, count } = entry;
    if (status !== 'full' || count === null || ticked.has(date)) return entry;
    const goal = ruleOn(goals, date);
    return fits(goal) && count < goal.target ? { ...entry, status: 'minimum' } : entry;
  }

  return {
    ...incoming,
    habit: { ...habit, goals },
    entries: incoming.entries.map(judged),
    beforeRests: { ...beforeRests, entries: beforeRests.entries.map(judged) },
    adjusted: incoming.adjusted.filter(({ code }) => code !== 'targetGuessed'),
  };
}

function withUnitOf(local: Habit, incoming: HabitPreview): HabitPreview {
  const earliest = local.goals.map(({ rule }) => rule).find(isMeasured);
  if (!earliest) return incoming;
  const { unit, unitName } = earliest;
  function named({ from, rule }: Change<Goal>): Change<Goal> {
    const countsTicks = rule.type === 'count' && rule.target === 1;
    return { from, rule: isMeasured(rule) && !countsTicks ? { ...rule, unit, unitName } : rule };
  }
  const [first, ...later] = incoming.habit.goals;
  return { ...incoming, habit: { ...incoming.habit, goals: [named(first), ...later.map(named)] } };
}

function unitKey(goal: Goal): string | null {
  if (!isMeasured(goal)) return null;
  return goal.unit === 'custom' ? nameKey(goal.unitName) : goal.unit;
}
