import {
  matchHabits,
  planImport,
  receiptOf,
  undoImport,
  writeCsv,
  type HabitHere,
  type HabitImport,
  type ImportChoice,
  type ImportPreview,
} from '@crews/core/import/index';
import { readEverything, readHere } from '../commands/backup';
import { changeHabits } from '../commands/habits';
import type { Reader, Store } from '../store/store';
import { LAST_IMPORT } from './lastImport';

/** What planning this import needs to know of the store. */
export function readFor(reader: Reader, preview: ImportPreview): Promise<HabitHere[]> {
  const matches = [...matchHabits(preview, reader.habits()).values()];
  return readHere(
    reader,
    matches.map(({ habit }) => habit.id),
  );
}

export function changesAnything({ change, entries }: HabitImport): boolean {
  return change !== 'kept' || entries.length > 0;
}

/** One write, planned against the store as it is by then. It queues nothing for a crew. */
export function applyImport(
  store: Store,
  preview: ImportPreview,
  choices: readonly ImportChoice[],
  onProgress?: (fraction: number) => void,
): Promise<HabitImport[]> {
  return changeHabits(store, async (tx) => {
    const here = await readFor(tx, preview);
    const plan = planImport(preview, choices, here, tx).filter(changesAnything);
    for (const [index, { habit, change, entries }] of plan.entries()) {
      if (change !== 'kept') tx.putHabit(habit);
      await tx.putEntries(habit.id, entries);
      onProgress?.((index + 1) / plan.length);
    }
    if (plan.length > 0) {
      tx.putSlot(LAST_IMPORT, { day: tx.today, receipts: plan.map(receiptOf) });
    }
    return plan;
  });
}

export function undoLastImport(store: Store): Promise<void> {
  return changeHabits(store, async (tx) => {
    const receipts = tx.slot(LAST_IMPORT)?.receipts ?? [];
    const here = await readHere(
      tx,
      receipts.map(({ habitId }) => habitId),
    );
    for (const { habit, change, remove, restore } of undoImport(receipts, here, tx)) {
      if (change === 'removed') {
        tx.deleteHabit(habit.id);
        continue;
      }
      if (change === 'updated') tx.putHabit(habit);
      await tx.deleteEntries(habit.id, remove);
      await tx.putEntries(habit.id, restore);
    }
    tx.putSlot(LAST_IMPORT, null);
  });
}

export async function exportCsv(store: Store): Promise<string> {
  return writeCsv(await store.read(readEverything));
}
