export type SqlValue = string | number | null;

/** The little that the store needs of SQLite. */
export interface Sql {
  /** Runs any number of statements that take no values. */
  exec(statements: string): Promise<void>;
  run(statement: string, values: SqlValue[]): Promise<void>;
  all<Row>(query: string, values?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The caller keeps other statements away from the connection until this settles. */
export async function inTransaction<Result>(
  sql: Sql,
  work: () => Promise<Result>,
): Promise<Result> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back by itself, and objects to being told again.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
