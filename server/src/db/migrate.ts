import { Migrator, sql } from 'kysely';
import { installQueues } from '../jobs/queues';
import type { Db } from './connection';
import { accounts } from './migrations/001-accounts';
import { crews } from './migrations/002-crews';
import { marks } from './migrations/003-marks';
import { cheers } from './migrations/004-cheers';
import { pro } from './migrations/005-pro';
import { photos } from './migrations/006-photos';
import { safety } from './migrations/007-safety';
import { push } from './migrations/008-push';
import { purchases } from './migrations/009-purchases';
import { usage } from './migrations/010-usage';

const STEPS = {
  '001-accounts': accounts,
  '002-crews': crews,
  '003-marks': marks,
  '004-cheers': cheers,
  '005-pro': pro,
  '006-photos': photos,
  '007-safety': safety,
  '008-push': push,
  '009-purchases': purchases,
  '010-usage': usage,
};

/** Kysely runs the steps under a lock, and refuses a database that has had steps it does not know. */
export async function migrate(db: Db): Promise<void> {
  const migrations = Object.entries(STEPS).map(([name, statements]) => {
    const up = async (tx: Db) => void (await sql.raw(statements).execute(tx));
    return [name, { up }] as const;
  });
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db: db.withoutPlugins(), provider }).migrateToLatest();
  if (error) throw error;
  await installQueues(db);
}
