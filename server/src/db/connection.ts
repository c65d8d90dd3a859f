import { HOUR_MS } from '@crews/contract';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

/** With the wait for a connection, it stays within the app's own deadline. */
export const USUAL_TIMEOUT_S = 8;

/** For migrations and the sweep, whose statements grow with the database. */
export const LONG_TIMEOUT_MS = HOUR_MS / 2;

export function createPool(connectionString: string, max: number, timeoutS = USUAL_TIMEOUT_S) {
  const types = new pg.TypeOverrides();
  // Instants, revisions and counts all lie far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    max,
    types,
    keepAlive: true,
    query_timeout: timeoutS * 1000,
    connectionTimeoutMillis: Math.min(timeoutS * 1000, 5000),
    idleTimeoutMillis: 60_000,
    // A process that vanishes must not keep a crew locked.
    idle_in_transaction_session_timeout: 4 * timeoutS * 1000,
  });
  // A connection that breaks while in use fails its query. Unheard, it would also end the process.
  return pool.on('connect', (client) => client.on('error', () => {}));
}

/** Several times as many as the server has. */
const MAX_PREPARED = 1000;
const statementNames = new Map<string, string>();

/** A connection prepares a named statement once. Most of ours take longer to plan than to run. */
function nameOf(text: string): string | undefined {
  const { size } = statementNames;
  if (!statementNames.has(text) && size < MAX_PREPARED) statementNames.set(text, `s${size}`);
  return statementNames.get(text);
}

/**
 * Kysely would put a connection back whatever happened on it. One that has gone silent, or is left
 * in a failed transaction, would then fail everyone who drew it, for good.
 */
async function borrow(pool: pg.Pool, timeoutMs?: number): Promise<PostgresPoolClient> {
  const client = await pool.connect();
  let failed = false;
  async function query(text: string, values: unknown[]) {
    // Text with no values may hold several statements, which cannot be prepared.
    const name = values.length > 0 ? nameOf(text) : undefined;
    const statement = { name, text, values, query_timeout: timeoutMs };
    try {
      return await client.query(statement);
    } catch (error) {
      failed = true;
      // At once, or the rollback would wait out the same silence.
      if (!(error instanceof pg.DatabaseError)) void client.end();
      throw error;
    }
  }
  // Its other form of `query` is for cursors, which are not set up.
  return { query, release: () => client.release(failed) } as unknown as PostgresPoolClient;
}

/** Each statement has the pool's time to answer, unless another is given. */
export function createDb(pool: pg.Pool, timeoutMs?: number): Db {
  return new Kysely({
    dialect: new PostgresDialect({
      pool: { connect: () => borrow(pool, timeoutMs), end: () => pool.end() },
    }),
    plugins: [new CamelCasePlugin()],
  });
}
