import type { Day } from '../days';
import { takesSlot, type Habit } from '../habit';
import { allowanceOf, type Plan } from '../plan';

/** How many more habits the plan lets be active. */
export function roomFor(here: readonly Habit[], plan: Plan, today: Day): number {
  const taken = here.filter((habit) => takesSlot(habit, today)).length;
  return Math.max(allowanceOf(plan).habits - taken, 0);
}
