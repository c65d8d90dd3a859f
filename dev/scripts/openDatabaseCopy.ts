import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { OpenDatabase } from '@crews/core/import/index';
import Database from 'libsql';

/**
 * libsql aborts the whole process on text that is not UTF-8, in a value or in what `columns()` says
 * of a damaged table. So a view gives the column names, and text is fetched as bytes.
 */
function select(database: Database.Database, sql: string): unknown[] {
  const rowsOf = (query: string) => database.prepare(query).raw().all() as unknown[][];
  database.exec(`DROP VIEW IF EXISTS temp.result; CREATE TEMP VIEW result AS ${sql}`);
  const columns = rowsOf("SELECT name FROM pragma_table_info('result')").map(String);
  const asBytes = columns.map(
    (it) => `iif(typeof("${it}") = 'text', CAST("${it}" AS BLOB), "${it}") AS "${it}"`,
  );
  const decoded = (value: unknown) => (Buffer.isBuffer(value) ? value.toString() : value);
  return rowsOf(`SELECT ${asBytes.join()} FROM temp.result`).map((row) =>
    Object.fromEntries(columns.map((name, at) => [name, decoded(row[at])])),
  );
}

/** libsql opens only files, so the bytes go into a temporary one. */
export const openDatabaseCopy: OpenDatabase = async (bytes) => {
  const folder = await mkdtemp(join(tmpdir(), 'crews-import-'));
  const discard = () => rm(folder, { recursive: true, force: true });
  try {
    const path = join(folder, 'copy.db');
    await writeFile(path, bytes);
    const database = new Database(path);
    return {
      all: async (sql) => select(database, sql),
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
