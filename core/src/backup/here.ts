import type { Day } from '../days';
import { NO_MARK, sameMark, type Entry } from '../entry';
import type { HabitWithEntries } from './format';

export interface HabitHere extends HabitWithEntries {
  /** The day on which its crew was joined, where the phone knows it. */
  joinedOn?: Day;
}

/** The first day that belongs to a crew. No import, Undo or rewind changes a mark from then on. */
export function sharedFrom({ habit, joinedOn }: HabitHere, start: Day = habit.start): Day {
  return habit.crewId === null ? Infinity : (joinedOn ?? start);
}

/** False for a day that has only ever had a note. A cleared mark counts. */
export function wasMarked(entry: Entry | undefined): entry is Entry {
  return entry !== undefined && (entry.updatedAt > 0 || !sameMark(entry, NO_MARK));
}
