import { sqlOf } from '@crews/app/src/platform/sqlite';
import type { Database } from '@crews/app/src/ports';
import { variable } from '@crews/app/src/store/watched';
import { openDatabaseAsync } from 'expo-sqlite';
import { remembered } from '../remembered';

const name = remembered('database', 'habits.db');
const resetAsked = remembered('resetAsked', false);

/** expo-sqlite hands out one connection for a name, so this is the app's own. */
const connect = () => openDatabaseAsync(name.get());

/** Real SQLite. Only its files are out of a browser's reach. */
export const database: Database = {
  open: async () => sqlOf(await connect()),
  rawFiles: async () => ({ [name.get()]: await (await connect()).serializeAsync() }),
  setAside: async () => name.set(`habits-${Date.now()}.db`),
};

/** Waits for a transaction of its own: within one of the app's, the reload would undo it. */
async function restartAfter(statement: string): Promise<void> {
  try {
    await (await connect()).execAsync(`BEGIN; ${statement}; COMMIT`);
  } catch (error) {
    if (!String(error).includes('within a transaction')) throw error;
    return restartAfter(statement);
  }
  location.reload();
}

const writesFail = variable(false);

export const databaseControls = {
  writesFail,
  async failWrites(on: boolean) {
    await (await connect()).execAsync(`PRAGMA query_only = ${on}`);
    writesFail.set(on);
  },
  damage: () => restartAfter('ALTER TABLE habit_years RENAME TO lost'),
  reset() {
    resetAsked.set(true);
    location.reload();
  },
};

/** A reset ends after the reload, when nothing has the database's files open. */
export async function finishReset(): Promise<boolean> {
  if (!resetAsked.get()) return false;
  const disk = await navigator.storage.getDirectory();
  for await (const entry of disk.keys()) await disk.removeEntry(entry, { recursive: true });
  localStorage.clear();
  location.replace('/');
  return true;
}
