import type { Closure, Habit } from '@crews/core';
import type { Reader } from '../store/store';

/** The rules said no. Nothing was changed, and the code tells the user why. */
export class Refusal extends Error {
  constructor(readonly code: Closure | 'habitGone' | 'noFreeSlot' | 'kindSettled' | 'endInPast') {
    super(`Refused: ${code}`);
  }
}

export function requireHabit(reader: Reader, id: string): Habit {
  const habit = reader.habit(id);
  if (!habit) throw new Refusal('habitGone');
  return habit;
}
