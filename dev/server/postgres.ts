import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/crews_dev';

/** Its message is the one sentence to show. */
export class PostgresAway extends Error {
  constructor(databaseUrl: string, cause: unknown) {
    const { host } = new URL(databaseUrl);
    const trouble =
      cause instanceof pg.DatabaseError ? `says "${cause.message}"` : 'does not answer';
    super(
      `Crews need PostgreSQL, which ${trouble} at ${host}: set DATABASE_URL to a running server, as in ${DEFAULT_DATABASE_URL}.`,
    );
  }
}

export function withDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Connects to the server's maintenance database, from where others are made and dropped. */
export async function administer<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const connectionString = withDatabaseName(databaseUrl, 'postgres');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect().catch((cause: unknown) => {
    throw new PostgresAway(databaseUrl, cause);
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing. */
export function ensureDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return administer(databaseUrl, async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const found = await client.query('select from pg_database where datname = $1', [name]);
    if (!found.rowCount) await client.query(`create database ${pg.escapeIdentifier(name)}`);
  });
}
