import { changeHabits } from '../commands/habits';
import type { Store } from '../store/store';

/** Puts these habits in this order. The others, such as archived ones, keep their places. */
export function reorderHabits(store: Store, ids: readonly string[]): Promise<void> {
  return changeHabits(store, (tx) => {
    const moved = ids.flatMap((id) => tx.habit(id) ?? []);
    tx.habits().forEach((there, order) => {
      const habit = (ids.includes(there.id) ? moved.shift() : null) ?? there;
      if (habit.order !== order) tx.putHabit({ ...habit, order });
    });
  });
}
