import type { Slot } from '../store/records';
import { usePhone } from './usePhone';
import { useWatched } from './useWatched';

export function useToday() {
  return useWatched(usePhone().store.today);
}

/** Every habit in the user's order. Marks do not re-render its caller. */
export function useHabits() {
  return useWatched(usePhone().store.habits);
}

/** One habit with its marks; undefined once it is deleted. */
export function useTracked(id: string) {
  return useWatched(usePhone().store.tracked(id));
}

export function useSlot<Value>(slot: Slot<Value>): Value {
  return useWatched(usePhone().store.slot(slot));
}
