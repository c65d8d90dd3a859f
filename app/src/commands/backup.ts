import {
  countDays,
  mergeHabits,
  mergeSettings,
  sameRule,
  writeBackup,
  type Backup,
  type HabitWithEntries,
} from '@crews/core';
import type { HabitHere } from '@crews/core/backup/here';
import type { Reader, Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { LINKS } from '../sync/records';
import { DEVICE_RECORDS } from './deviceRecords';
import { changeHabits } from './habits';
import { SETTINGS } from './settings';

export async function readEverything(reader: Reader): Promise<HabitWithEntries[]> {
  const all = [];
  for (const habit of reader.habits()) all.push({ habit, entries: await reader.entries(habit.id) });
  return all;
}

/** Every habit, but the entries of only those with these ids. */
export async function readHere(reader: Reader, ids: readonly string[]): Promise<HabitHere[]> {
  const here = [];
  for (const habit of reader.habits()) {
    const entries = ids.includes(habit.id) ? await reader.entries(habit.id) : [];
    here.push({ habit, entries, joinedOn: reader.record(LINKS, habit.crewId ?? '')?.joinedOn });
  }
  return here;
}

export function exportBackup(store: Store): Promise<string> {
  return store.read(async (reader) => {
    const habits = await readEverything(reader);
    const device = DEVICE_RECORDS.map((collection) => {
      const values = [...reader.records(collection).values()];
      return [collection.name, values.map((value) => collection.schema.encode(value))] as const;
    });
    const backup = { exportedAt: Math.max(0, reader.now), settings: reader.slot(SETTINGS), habits };
    return writeBackup(backup, Object.fromEntries(device));
  });
}

export interface RestoreSummary {
  addedHabits: number;
  updatedHabits: number;
  /** Days that gain a mark or a note, and lose none. */
  days: number;
  /** Days whose mark or note is replaced or cleared. */
  changedDays: number;
  settings: boolean;
}

async function planRestore(reader: Reader, backup: Backup) {
  const here = await readEverything(reader);
  const habits = mergeHabits(here, backup.habits);
  const settings = mergeSettings(reader.slot(SETTINGS), backup.settings);
  const summary: RestoreSummary = {
    addedHabits: habits.filter(({ change }) => change === 'added').length,
    updatedHabits: habits.filter(({ change }) => change === 'updated').length,
    ...countDays(here, habits),
    settings: !sameRule(settings, reader.slot(SETTINGS)),
  };
  return { habits, settings, summary };
}

export function previewRestore(store: Store, backup: Backup): Promise<RestoreSummary> {
  return store.read(async (reader) => (await planRestore(reader, backup)).summary);
}

export async function applyRestore(tx: Transaction, backup: Backup): Promise<RestoreSummary> {
  const { habits, settings, summary } = await planRestore(tx, backup);
  for (const { habit, change, entries } of habits) {
    if (change !== 'kept') tx.putHabit(habit);
    await tx.putEntries(habit.id, entries);
  }
  if (summary.settings) tx.putSlot(SETTINGS, settings);
  return summary;
}

export function restoreBackup(store: Store, backup: Backup): Promise<RestoreSummary> {
  return changeHabits(store, (tx) => applyRestore(tx, backup));
}
