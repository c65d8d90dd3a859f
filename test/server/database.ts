import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { createDb, createPool } from '@crews/server/db/connection';
import { migrate } from '@crews/server/db/migrate';
import { photoFolderOf } from '../../dev/server/photoFolder';
import { administer, DEFAULT_DATABASE_URL, withDatabaseName } from '../../dev/server/postgres';

// The browser tests and the benchmark use this too, so it imports nothing of vitest.

const serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

/** A database that no other run on this server has, not yet created. */
export function reserveDatabase() {
  const name = `crews_test_${randomBytes(8).toString('hex')}`;
  const url = withDatabaseName(serverUrl, name);
  const photoFolder = photoFolderOf(url);
  const drop = () =>
    administer(serverUrl, async (admin) => {
      await admin.query(`drop database if exists ${name} with (force)`);
      await rm(photoFolder, { recursive: true, force: true });
    });
  return { name, url, photoFolder, drop };
}

/** Without a template it is empty, and the first server to start on it migrates it. */
export async function createTestDatabase(template = 'template0') {
  const database = reserveDatabase();
  await administer(serverUrl, (admin) =>
    admin.query(`create database ${database.name} template ${template}`),
  );
  return database;
}

export async function createMigratedDatabase() {
  const database = await createTestDatabase();
  const db = createDb(createPool(database.url, 1));
  try {
    await migrate(db).finally(() => db.destroy());
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}
