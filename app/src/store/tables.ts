import { KNOWN_DAYS, yearOf } from '@crews/core';
import type { Rows } from './mirror';
import type { PackedYear } from './packedYear';
import type { Sql } from './sql';

/** Every status, but counts and notes only from `detailsFrom` on: they are most of the bytes. */
export async function readRows(sql: Sql, detailsFrom: number): Promise<Rows> {
  const habits = await sql.all<Rows['habits'][number] & Rows['checkpoints'][number]>(
    'SELECT id, body, checkpoint FROM habits',
  );
  return {
    habits,
    checkpoints: habits,
    years: await sql.all(
      `SELECT habit_id AS id, year, statuses, CASE WHEN year >= ? THEN details END AS details
       FROM habit_years WHERE year BETWEEN ? AND ?`,
      [detailsFrom, yearOf(KNOWN_DAYS.from), yearOf(KNOWN_DAYS.to)],
    ),
    records: await sql.all('SELECT collection, id, body FROM records ORDER BY rowid'),
  };
}

export async function readYear(
  sql: Sql,
  id: string,
  year: number,
): Promise<PackedYear | undefined> {
  const rows = await sql.all<PackedYear>(
    'SELECT year, statuses, details FROM habit_years WHERE habit_id = ? AND year = ?',
    [id, year],
  );
  return rows[0];
}

export async function writeRows(sql: Sql, rows: Rows): Promise<void> {
  for (const { id, body } of rows.habits) {
    if (body === null) {
      await sql.run('DELETE FROM habits WHERE id = ?', [id]);
      await sql.run('DELETE FROM habit_years WHERE habit_id = ?', [id]);
    } else {
      await sql.run(
        'INSERT INTO habits (id, body) VALUES (?, ?) ON CONFLICT DO UPDATE SET body = excluded.body',
        [id, body],
      );
    }
  }
  for (const { id, checkpoint } of rows.checkpoints) {
    await sql.run('UPDATE habits SET checkpoint = ? WHERE id = ?', [checkpoint, id]);
  }
  for (const { id, year, statuses, details } of rows.years) {
    await sql.run(
      `INSERT INTO habit_years VALUES (?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET statuses = excluded.statuses, details = excluded.details`,
      [id, year, statuses, details],
    );
  }
  for (const { collection, id, body } of rows.records) {
    if (body === null) {
      await sql.run('DELETE FROM records WHERE collection = ? AND id = ?', [collection, id]);
    } else {
      await sql.run(
        'INSERT INTO records VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET body = excluded.body',
        [collection, id, body],
      );
    }
  }
}
