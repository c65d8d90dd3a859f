import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { OpenDatabase } from '@crews/core/import/index';
import Database from 'libsql';

/** libsql opens only files, so the bytes go into a temporary one. */
export const openDatabaseCopy: OpenDatabase = async (bytes) => {
  const folder = await mkdtemp(join(tmpdir(), 'crews-import-'));
  const discard = () => rm(folder, { recursive: true, force: true });
  try {
    const path = join(folder, 'copy.db');
    await writeFile(path, bytes);
    const database = new Database(path);
    return {
      all: async (sql) => database.prepare(sql).all(),
      close: async () => {
        database.close();
        await discard();
      },
    };
  } catch (error) {
    await discard();
    throw error;
  }
};
