import type { Backup } from '@crews/core';
import { z } from 'zod';
import { readEverything } from '../commands/backup';
import { SETTINGS } from '../commands/settings';
import type { Ports } from '../ports';
import { migrate, MIGRATIONS } from '../store/migrations';
import type { Sql, SqlValue } from '../store/sql';
import { openStore } from '../store/store';

// A dump is lines of JSON: pages of the store's rows, still packed, and then an ending.

/** The rows that a dump holds. The plan, the account, the crews and the outbox are never in one. */
const DUMPED = { habits: 'TRUE', habit_years: 'TRUE', records: `collection = '${SETTINGS.name}'` };

/** A mark waits for one page at most. */
const PAGE_ROWS = 20;

const pageSchema = z.object({
  table: z.enum(Object.keys(DUMPED)),
  rows: z.array(z.record(z.string().regex(/^\w+$/), z.union([z.string(), z.number(), z.null()]))),
});

export type Page = z.output<typeof pageSchema>;

const endingSchema = z.object({ version: z.int().min(1), takenAt: z.number() });

/** Hands over the pages one by one, and returns the ending. */
export async function dump(
  select: Sql['all'],
  takenAt: number,
  onPage: (page: Page) => Promise<void>,
): Promise<z.output<typeof endingSchema>> {
  for (const [table, wanted] of Object.entries(DUMPED)) {
    let after: SqlValue | undefined = 0;
    while (after !== undefined) {
      const page: Page['rows'] = await select(
        `SELECT rowid, * FROM ${table} WHERE rowid > ? AND ${wanted} ORDER BY rowid LIMIT ${PAGE_ROWS}`,
        [after],
      );
      await onPage({ table, rows: page.map(({ rowid, ...row }) => row) });
      after = page[PAGE_ROWS - 1]?.rowid;
    }
  }
  const [header] = await select<{ user_version: number }>('PRAGMA user_version');
  return { version: header?.user_version ?? 0, takenAt };
}

/** Rebuilds the store in memory and opens it, so that a dump of an older format is migrated too. */
export async function readDump(
  text: string,
  { openCopy, clock }: Pick<Ports, 'openCopy' | 'clock'>,
): Promise<Backup> {
  const lines = text.split('\n').map((line): unknown => JSON.parse(line));
  const { version, takenAt } = endingSchema.parse(lines.pop());
  const pages = z.array(pageSchema).parse(lines);
  const sql = await openCopy();
  try {
    await migrate(sql, MIGRATIONS.slice(0, version));
    // A format that this app does not know is then refused like any newer store.
    await sql.exec(`PRAGMA user_version = ${version}`);
    for (const { table, rows } of pages) {
      for (const row of rows) {
        const columns = Object.keys(row);
        await sql.run(
          `INSERT OR REPLACE INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
          Object.values(row),
        );
      }
    }
  } catch (error) {
    await sql.close();
    throw error;
  }
  const store = await openStore(async () => sql, clock);
  const habits = await store.read(readEverything).finally(store.close);
  return { exportedAt: takenAt, settings: store.slot(SETTINGS).get(), habits };
}
