import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '../ports';
import { sqlOf } from './sqlite';

const NAME = 'habits.db';

/** The newest marks may be in the write-ahead log alone, so the three files go together. */
function storeFiles(): File[] {
  return ['-shm', '-wal', '']
    .map((suffix) => new File(`file://${defaultDatabaseDirectory}`, NAME + suffix))
    .filter((file) => file.exists);
}

export const database: Database = {
  open: async () => sqlOf(await openDatabaseAsync(NAME)),

  async rawFiles() {
    const named = storeFiles().map(async (file) => [file.name, await file.bytes()] as const);
    return Object.fromEntries(await Promise.all(named));
  },

  async setAside() {
    const prefix = `unreadable-${Date.now()}-`;
    for (const file of storeFiles()) file.rename(prefix + file.name);
  },
};
