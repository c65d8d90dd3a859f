import type { Day } from './days';
import { pauseHabit, resumeHabit } from './editing';
import { byOrder, standingOf, takesSlot, type Habit } from './habit';

export type Plan = 'free' | 'pro';

export const FREE_HABITS = 4;

/** What a plan allows, for the app and the server alike. */
export function allowanceOf(plan: Plan) {
  const pro = plan === 'pro';
  return {
    habits: pro ? Infinity : FREE_HABITS,
    joinedCrews: pro ? 2 : 1,
    ownCrews: pro ? 1 : 0,
    reminders: pro,
    timer: pro,
    order: pro,
    themes: pro,
    health: pro,
    recaps: pro,
    widgets: pro,
  };
}

export type Allowance = ReturnType<typeof allowanceOf>;

export function hasFreeSlot(habits: readonly Habit[], plan: Plan, today: Day): boolean {
  return habits.filter((habit) => takesSlot(habit, today)).length < allowanceOf(plan).habits;
}

/**
 * Locks the habits past the plan's limit and unlocks those within it: crew habits come first, then
 * the user's order. Returns the ones that changed. Locked time is a pause, so no streak is lost;
 * `lockFrom` dates it back to a lapse that happened while the app was closed.
 */
export function fitToPlan(
  habits: readonly Habit[],
  plan: Plan,
  today: Day,
  lockFrom: Day = today,
): Habit[] {
  const limit = allowanceOf(plan).habits;
  return habits
    .filter((habit) => takesSlot(habit, today))
    .sort((a, b) => Number(b.crewId !== null) - Number(a.crewId !== null) || byOrder(a, b))
    .flatMap((habit, rank) => {
      const locked = standingOf(habit, today) === 'locked';
      if (rank < limit) return locked ? [resumeHabit(habit, 'plan', today)] : [];
      return locked ? [] : [pauseHabit(habit, 'plan', lockFrom, null)];
    });
}
