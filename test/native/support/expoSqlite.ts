import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

class NativeDatabase {
  constructor(path) {
    this.sqlite = new Libsql(path);
  }
  async initAsync() {}
  async execAsync(source) {
    this.sqlite.exec(source);
  }
  async prepareAsync(statement, source) {
    statement.prepared = this.sqlite.prepare(source);
  }
  async closeAsync() {
    this.sqlite.close();
  }
}

class NativeStatement {
  async runAsync(_database, values, blobs) {
    const { prepared } = this;
    const bound = Object.values({ ...values, ...blobs });
    this.rows = [];
    if (prepared.columns().length === 0) return { ...prepared.run(bound), firstRowValues: [] };
    this.rows = prepared.raw().all(bound);
    return { changes: 0, firstRowValues: this.rows.shift() ?? [] };
  }
  async getAllAsync() {
    return this.rows;
  }
  async getColumnNamesAsync() {
    return this.prepared.columns().map(({ name }) => name);
  }
  async finalizeAsync() {}
}

/** The native half of expo-sqlite, on real SQLite files. */
export const ExpoSQLite = {
  defaultDatabaseDirectory: mkdtempSync(join(tmpdir(), 'crews-boot-')),
  async ensureDatabasePathExistsAsync() {},
  NativeDatabase,
  NativeStatement,
};
