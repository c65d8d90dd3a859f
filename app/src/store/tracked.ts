import {
  hasFaultyGoal,
  statusOn,
  streakOf,
  yearOf,
  type Checkpoint,
  type Day,
  type Entry,
  type History,
  type Streak,
} from '@crews/core';
import type { HabitRecord } from './habitRecord';
import { lineOf, unpackLine } from './packedYear';

/** A habit with its marks, as screens, widgets and reminders read it. */
export interface Tracked extends HabitRecord {
  history: History;
  checkpoint: Checkpoint | null;
  /** Packed details by year: those of the edit window, and any that `store.loadYear` fetched. */
  details: Partial<Record<number, string>>;
}

/** The status is always right. Count and note are there once the day's year is loaded. */
export function entryOn(tracked: Tracked, day: Day): Entry {
  const year = yearOf(day);
  const line = lineOf(tracked.details[year] ?? '', year, day);
  return unpackLine(line, day, statusOn(tracked.history, day));
}

export function streakOn(tracked: Tracked, today: Day): Streak {
  return streakOf(tracked.habit, tracked.history, today, tracked.checkpoint);
}

export function needsRepair({ habit, damagedBody }: HabitRecord): boolean {
  return damagedBody !== undefined || hasFaultyGoal(habit);
}
