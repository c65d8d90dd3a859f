import type { SQLiteDatabase } from 'expo-sqlite';
import type { Sql } from '../store/sql';

export function sqlOf(database: SQLiteDatabase): Sql {
  return {
    exec: (statements) => database.execAsync(statements),
    run: async (statement, values) => void (await database.runAsync(statement, values)),
    all: (query, values = []) => database.getAllAsync(query, values),
    close: () => database.closeAsync(),
  };
}
