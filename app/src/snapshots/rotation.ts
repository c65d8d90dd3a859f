import type { Day } from '@crews/core';

export const REASONS = ['daily', 'migration', 'restore', 'import'] as const;
export type Reason = (typeof REASONS)[number];

export interface Snapshot {
  /** Its file. */
  name: string;
  /** Counts up, so that a wrong clock cannot change the order. */
  serial: number;
  reason: Reason;
  day: Day;
  minute: number;
  habits: number;
  /** The marked days of the habits that could be read. */
  marks: number;
}

/** Each reason has its own places, so that a run of imports pushes out no daily snapshot. */
const PLACES: Record<Reason, number> = { daily: 7, migration: 2, restore: 2, import: 2 };
const PLACES_BEFORE_LOSSES = 3;

/**
 * The snapshots that stay, of all from the newest on. The last one before marks went missing stays
 * until the store has as many again, however long a store that was emptied or broken is used.
 */
export function worthKeeping(all: readonly Snapshot[]): Snapshot[] {
  const recent = REASONS.flatMap((reason) =>
    all
      .filter((snapshot) => snapshot.reason === reason)
      .filter(({ day }, index, alike) => reason !== 'daily' || day !== alike[index - 1]?.day)
      .slice(0, PLACES[reason]),
  );
  const beforeLosses = all
    .map((snapshot, index) => ({
      snapshot,
      left: (all[index - 1] ?? snapshot).marks / snapshot.marks,
    }))
    .filter(({ left }) => left < 1)
    .sort((a, b) => a.left - b.left)
    .slice(0, PLACES_BEFORE_LOSSES)
    .map(({ snapshot }) => snapshot);
  return [...recent, ...beforeLosses];
}
