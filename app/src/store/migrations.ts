import { UnreadableStore } from './failures';
import { inTransaction, type Sql } from './sql';

/** The store's format version is how many of these it has had. Append; never edit a released one. */
export const MIGRATIONS = [
  `CREATE TABLE habits (id TEXT PRIMARY KEY, body TEXT NOT NULL, checkpoint TEXT) STRICT;
   CREATE TABLE habit_years (
     habit_id TEXT NOT NULL,
     year INTEGER NOT NULL,
     statuses TEXT NOT NULL,
     details TEXT NOT NULL,
     PRIMARY KEY (habit_id, year)
   ) STRICT;
   CREATE TABLE records (
     collection TEXT NOT NULL,
     id TEXT NOT NULL,
     body TEXT NOT NULL,
     PRIMARY KEY (collection, id)
   ) STRICT;`,
];

/** Sees a store of an older format, before anything has changed it. */
export type BeforeMigration = (sql: Sql) => Promise<void>;

export async function migrate(
  sql: Sql,
  migrations: readonly string[],
  before?: BeforeMigration,
): Promise<void> {
  const [header] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  const version = header?.user_version ?? 0;
  if (version > migrations.length) throw new UnreadableStore('newer');
  // FULL waits for the disk at each commit, so a mark also outlives a flat battery.
  await sql.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  if (version === migrations.length) return;
  if (version > 0) await before?.(sql);
  await inTransaction(sql, async () => {
    for (const migration of migrations.slice(version)) await sql.exec(migration);
    await sql.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
