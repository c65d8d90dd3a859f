import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export function createPool(connectionString: string, max: number): pg.Pool {
  const types = new pg.TypeOverrides();
  // Instants, revisions and counts all lie far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    max,
    types,
    keepAlive: true,
    connectionTimeoutMillis: 5000,
    idleTimeoutMillis: 60_000,
    // A process that vanishes must not keep a crew locked.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A connection that breaks while in use fails its query. Unheard, it would also end the process.
  return pool.on('connect', (client) => client.on('error', () => {}));
}

export function createDb(pool: pg.Pool): Db {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}
