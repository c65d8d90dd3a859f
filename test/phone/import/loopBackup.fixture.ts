import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WRITERS } from '@crews/core/import/files.fixture';
import Database from 'libsql';

export const LOOP_TABLES = `
  CREATE TABLE Habits (id integer primary key, name text, position integer, archived integer,
    color integer, freq_num integer, freq_den integer, type integer, target_type integer,
    target_value real, unit text, reminder_hour integer, uuid text);
  CREATE TABLE Repetitions (id integer primary key, habit integer, timestamp integer,
    value integer, notes text);`;

export function databaseOf(sql) {
  const folder = mkdtempSync(join(tmpdir(), 'crews-loop-'));
  try {
    const database = new Database(join(folder, 'loop.db'));
    database.exec(`PRAGMA page_size = 512; PRAGMA synchronous = OFF; ${sql}`);
    database.close();
    return new Uint8Array(readFileSync(join(folder, 'loop.db')));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

function loopBackup(life) {
  const inserts = life.map(({ order, name, marks }) => {
    const values = marks.map(({ day, done }) => `(${order}, ${day * 86_400_000}, ${done ? 2 : 0})`);
    return `INSERT INTO Habits (id, name, freq_num, freq_den) VALUES (${order}, '${name}', 1, 1);
      INSERT INTO Repetitions (habit, timestamp, value) VALUES ${values.join()};`;
  });
  return databaseOf(LOOP_TABLES + inserts.join(''));
}

const ALL_WRITERS = { loopBackup, ...WRITERS };

export const FORMATS = Object.keys(ALL_WRITERS);

export function exportOf(format, life) {
  const file = ALL_WRITERS[format](life);
  return typeof file === 'string' ? new TextEncoder().encode(file) : file;
}
