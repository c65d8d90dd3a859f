import { exportBackup, restoreBackup } from '@crews/app/src/commands/backup';
import { deleteHabit, updateHabit } from '@crews/app/src/commands/habits';
import { markDay, saveDay } from '@crews/app/src/commands/mark';
import { isDiskFull } from '@crews/app/src/store/failures';
import { migrate, MIGRATIONS } from '@crews/app/src/store/migrations';
import { openStore } from '@crews/app/src/store/store';
import { entryOn, needsRepair, streakOn } from '@crews/app/src/store/tracked';
import { DEFAULT_SETTINGS, draftOf, readBackup, TAP } from '@crews/core';
import { day, idOf, lived, pages } from '@crews/core/habit.fixture';
import { manyHabits } from '@crews/dev/demo/habits';
import { readFileSync, writeFileSync } from 'node:fs';
import { describe, expect, test, vi } from 'vitest';
import { handClock } from './support/handClock';
import { nodeSql } from './support/nodeSql';
import { scratchPath, testStore } from './support/testStore';

const TODAY = day('2027-01-21');
const [READ, RUN] = [idOf(0), idOf(1)];
const habits = [
  lived({ days: 'FFF.', goal: pages(20, 1, 1) }),
  lived({ order: 1, name: 'Run', days: 'FF.' }),
];
const tap = (store, habitId = READ) => markDay(store, { habitId, day: TODAY, action: TAP });
const todays = (store, habitId = READ) => entryOn(store.tracked(habitId).get(), TODAY);
const open = (path) => openStore(async () => nodeSql(path), handClock());

describe('a mark', () => {
  test('writes one row, and tells nobody but those who watch its habit', async () => {
    const { store, sql } = await testStore({ habits });
    const watched = [store.tracked(READ), store.tracked(RUN), store.habits];
    const before = watched.map((view) => view.get());
    const listeners = watched.map((view) => {
      const listener = vi.fn();
      view.subscribe(listener);
      return listener;
    });
    const changes = async () => (await sql.all('SELECT total_changes() AS n'))[0].n;
    const changesBefore = await changes();

    await tap(store);

    expect((await changes()) - changesBefore).toBe(1);
    expect(listeners.map((listener) => listener.mock.calls.length)).toEqual([1, 0, 0]);
    expect(watched.map((view, index) => view.get() === before[index])).toEqual([false, true, true]);
  });

  test('is not lost among quick taps, an export and a year that is loading', async () => {
    const { store, path } = await testStore({ habits });
    await Promise.all(
      Array.from({ length: 25 }, () => [
        tap(store),
        exportBackup(store),
        store.loadYear(READ, 2026),
      ]).flat(),
    );
    expect(todays((await testStore({ path })).store).count).toBe(25);
  });

  test('that meets a full disk fails aloud, shows nothing, and works once there is room', async () => {
    const { store, sql, everything } = await testStore({ habits });
    const before = await everything();
    const save = () =>
      saveDay(store, { habitId: READ, day: TODAY, action: TAP, note: '📚'.repeat(2000) });

    await sql.all('PRAGMA max_page_count = 1');
    await expect(save()).rejects.toSatisfy(isDiskFull);
    expect(todays(store)).toMatchObject({ status: 'unmarked', note: '' });
    expect(await everything()).toEqual(before);

    await sql.all('PRAGMA max_page_count = 100000');
    await save();
    expect(todays(store).count).toBe(1);
  });

  test('fails aloud while another connection holds the lock', async () => {
    const { store, path } = await testStore({ habits });
    const other = nodeSql(path);
    await other.exec('BEGIN IMMEDIATE');
    await expect(tap(store)).rejects.toThrow(/locked/);
    await other.exec('COMMIT');
    await tap(store);
    expect(todays(store).count).toBe(1);
  });
});

describe('a store that cannot be read', () => {
  test('is left exactly as it is', async () => {
    const path = scratchPath();
    const garbage = Buffer.from('no database at all '.repeat(500));
    writeFileSync(path, garbage);
    await expect(open(path)).rejects.toMatchObject({ reason: 'damaged' });
    expect(readFileSync(path)).toEqual(garbage);
  });

  test('because a newer app wrote it is refused untouched', async () => {
    const path = scratchPath();
    await nodeSql(path).exec('CREATE TABLE future (id); PRAGMA user_version = 99');
    const before = readFileSync(path);
    await expect(open(path)).rejects.toMatchObject({ reason: 'newer' });
    expect(readFileSync(path)).toEqual(before);
  });
});

test('migrations run in order, once, and all or nothing', async () => {
  const { sql } = await testStore({ habits });
  const later = [...MIGRATIONS, 'CREATE TABLE later (n)', 'INSERT INTO later VALUES (1)'];
  await expect(migrate(sql, [...later, 'NOT SQL'])).rejects.toThrow(/syntax/);
  await migrate(sql, later);
  await migrate(sql, later);
  expect(await sql.all('SELECT n FROM later')).toEqual([{ n: 1 }]);
});

test.each([
  ['is not JSON', `'{"name": "Re'`, '?'],
  ['has an unknown schedule', `replace(body, 'daily', 'hourly')`, 'Read'],
])(
  'a habit that %s keeps its marks, can be repaired, and harms no other',
  async (_, body, name) => {
    const { sql, path } = await testStore({ habits });
    await sql.run(`UPDATE habits SET body = ${body}, checkpoint = 'rubbish' WHERE id = ?`, [READ]);
    await sql.run(
      `UPDATE habit_years SET details = replace(details, ',20,', ',-x,?,?,"') WHERE habit_id = ?`,
      [READ],
    );
    await sql.exec(`UPDATE records SET body = '{'`);

    const { store } = await testStore({ path });
    const damaged = store.tracked(READ).get();
    expect([damaged.habit.name, needsRepair(damaged), streakOn(damaged, TODAY).current]).toEqual([
      name,
      true,
      3,
    ]);
    expect(readBackup(await exportBackup(store)).backup.habits[1]).toEqual(habits[1]);

    await updateHabit(store, READ, { ...draftOf(damaged.habit), name: 'Read' });
    expect(needsRepair(store.tracked(READ).get())).toBe(false);
    expect(JSON.parse(await exportBackup(store)).device.damagedHabits).toEqual([
      damaged.damagedBody,
    ]);
  },
);

test('ten years of fifty habits are written and read back whole', async () => {
  const many = manyHabits({ habits: 50, years: 10, today: TODAY, seed: 3 });
  const { path } = await testStore({ habits: many, pro: true });
  const { store, everything } = await testStore({ path });
  const lines = (all) =>
    all.map(({ entries }) =>
      entries.map((it) => [it.date, it.status, it.count, it.updatedAt]).join(),
    );
  expect(lines(await everything())).toEqual(lines(many));

  const [
    {
      habit,
      entries: [oldest],
    },
  ] = many;
  await store.loadYear(habit.id, 2017);
  expect(entryOn(store.tracked(habit.id).get(), oldest.date)).toEqual(oldest);
});

test('a streak follows old days that a restore brings back', async () => {
  const { store } = await testStore({ habits: [lived({ days: 'FFF..FFFFFFFFF.' })] });
  expect(streakOn(store.tracked(READ).get(), TODAY).current).toBe(9);
  await restoreBackup(store, {
    settings: DEFAULT_SETTINGS,
    habits: [lived({ days: '...F...........' })],
  });
  expect(streakOn(store.tracked(READ).get(), TODAY).current).toBe(13);
});

test('deleting a habit leaves none of its rows', async () => {
  const { store, sql, everything } = await testStore({ habits });
  await deleteHabit(store, READ);
  expect(await everything()).toEqual([habits[1]]);
  expect(await sql.all('SELECT habit_id FROM habit_years')).toEqual([{ habit_id: RUN }]);
});
