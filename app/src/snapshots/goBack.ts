import { localTime } from '@crews/contract/zones';
import { isClockWrong, type Backup, type Entry, type Habit } from '@crews/core';
import { rewindHabits, type HabitRewind } from '@crews/core/backup/rewind';
import { applyRestore, readHere, restoreBackup } from '../commands/backup';
import { changeHabits } from '../commands/habits';
import { Refusal } from '../commands/refusal';
import type { Ports } from '../ports';
import { openStore, type Reader, type Store } from '../store/store';
import type { Snapshot } from './rotation';
import { listSnapshots, readSnapshot, type Shelf } from './shelf';

/** Solo habits that came after the snapshot and have not been used since, as from a wrong file. */
export async function unusedSince(reader: Reader, backup: Backup): Promise<Habit[]> {
  const { exportedAt, habits } = backup;
  // A clock that ran ahead then would make every mark since look older.
  if (exportedAt > reader.now) return [];
  const known = new Set(habits.map(({ habit }) => habit.id));
  const isLater = ({ updatedAt, notedAt = 0 }: Entry) => Math.max(updatedAt, notedAt) >= exportedAt;
  const unused = [];
  for (const habit of reader.habits()) {
    if (known.has(habit.id) || habit.crewId !== null) continue;
    if (!(await reader.entries(habit.id)).some(isLater)) unused.push(habit);
  }
  return unused;
}

/** Merges the snapshot as Restore does, and removes those of `unwanted` that are still unused. */
export function goBack(store: Store, backup: Backup, unwanted: readonly Habit[]): Promise<void> {
  return changeHabits(store, async (tx) => {
    for (const { id } of await unusedSince(tx, backup)) {
      if (unwanted.some((habit) => habit.id === id)) tx.deleteHabit(id);
    }
    await applyRestore(tx, backup);
  });
}

async function planRewind(reader: Reader, backup: Backup): Promise<HabitRewind[]> {
  const ids = reader.habits().map(({ id }) => id);
  return rewindHabits(await readHere(reader, ids), backup.habits, reader.now);
}

/** The habits and days that `rewind` would replace, and whether a crew keeps any others changed. */
export async function changedSince(reader: Reader, backup: Backup) {
  const plan = await planRewind(reader, backup);
  return {
    habits: plan.filter(({ change }) => change === 'updated').length,
    days: plan.reduce((days, { entries }) => days + entries.length, 0),
    heldByCrew: plan.some(({ heldByCrew }) => heldByCrew),
  };
}

/** Merges the snapshot, and also puts its habits and days in place of those changed since. */
export function rewind(store: Store, backup: Backup): Promise<void> {
  return changeHabits(store, async (tx) => {
    const plan = await planRewind(tx, backup);
    await applyRestore(tx, backup);
    for (const { habit, change, entries } of plan) {
      if (change === 'updated') tx.putHabit(habit);
      await tx.putEntries(habit.id, entries);
    }
  });
}

export interface ReadSnapshot {
  snapshot: Snapshot;
  backup: Backup;
}

export async function latestReadable(shelf: Shelf): Promise<ReadSnapshot | null> {
  for (const snapshot of await listSnapshots(shelf)) {
    const backup = await readSnapshot(shelf, snapshot).catch(() => null);
    if (backup) return { snapshot, backup };
  }
  return null;
}

/** Sets an unreadable store aside, and leaves in its place a new one that holds the snapshot. */
export async function startFrom(
  { database, clock }: Pick<Ports, 'database' | 'clock'>,
  backup: Backup,
): Promise<void> {
  if (isClockWrong(localTime(clock.now(), clock.timeZone()).day)) throw new Refusal('clockWrong');
  await database.setAside();
  const store = await openStore(database.open, clock);
  await restoreBackup(store, backup).finally(store.close);
}
