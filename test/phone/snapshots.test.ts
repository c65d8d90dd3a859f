import { previewRestore, restoreBackup } from '@crews/app/src/commands/backup';
import { deleteHabit } from '@crews/app/src/commands/habits';
import { markDay, saveDay } from '@crews/app/src/commands/mark';
import { PLAN } from '@crews/app/src/commands/plan';
import { changeSettings } from '@crews/app/src/commands/settings';
import { snapshotBeforeMigration } from '@crews/app/src/snapshots/beforeMigration';
import {
  changedSince,
  goBack,
  latestReadable,
  rewind,
  unusedSince,
} from '@crews/app/src/snapshots/goBack';
import { listSnapshots, readSnapshot } from '@crews/app/src/snapshots/shelf';
import { startSnapshots } from '@crews/app/src/snapshots/startSnapshots';
import { migrate, MIGRATIONS } from '@crews/app/src/store/migrations';
import { enqueue, OUTBOX } from '@crews/app/src/sync/outbox';
import { LINKS } from '@crews/app/src/sync/records';
import { DEFAULT_SETTINGS, NO_MARK, TAP, toIsoDate } from '@crews/core';
import { day, idOf, lived, pages } from '@crews/core/habit.fixture';
import { lettersByName } from '@crews/core/import/files.fixture';
import { demoHabits, manyHabits } from '@crews/dev/demo/habits';
import { expect, onTestFinished, test, vi } from 'vitest';
import { filePorts } from './support/filePorts';
import { testStore } from './support/testStore';

const TODAY = day('2027-01-21');
const [READ, RUN] = [idOf(0), idOf(1)];
const HABITS = [
  lived({ days: 'FFm.' }),
  lived({ order: 1, name: 'Run', days: `${'F'.repeat(40)}.` }),
];

async function snapshotPhone(options = { habits: HABITS }) {
  const phone = await testStore(options);
  const { store, clock } = phone;
  const ports = filePorts(phone.path, clock);
  const snapshots = startSnapshots({ ports, store });
  onTestFinished(snapshots.stop);
  const tap = (habitId = READ) => markDay(store, { habitId, day: store.today.get(), action: TAP });
  return {
    ...phone,
    ports,
    snapshots,
    tap,
    list: () => listSnapshots(ports),
    add: (...habits) => restoreBackup(store, { settings: DEFAULT_SETTINGS, habits }),
    async live(days, daily = tap) {
      for (let lived = 0; lived < days; lived++) {
        clock.set(`${toIsoDate(store.today.get() + 1)}T09:00Z`);
        await daily();
        await snapshots.renew();
      }
    },
  };
}

test('a snapshot holds every habit, mark and setting, and nothing of the plan or the crews', async () => {
  const habits = [
    ...demoHabits(TODAY),
    ...manyHabits({ habits: 12, years: 1, today: TODAY, seed: 2 }),
  ];
  const { store, ports, snapshots, list, everything } = await snapshotPhone({ habits, pro: true });
  await changeSettings(store, { appearance: 'dark' });
  await store.write((tx) => enqueue(tx, 'ana', { name: 'leaveCrew', input: { crewId: idOf(9) } }));
  await snapshots.renew();

  const [snapshot] = await list();
  const backup = await readSnapshot(ports, snapshot);
  expect(backup.habits).toEqual(await everything());
  expect(backup.settings.appearance).toBe('dark');
  const text = await ports.snapshotFiles.read(snapshot.name);
  expect(text.match(/"collection":"\w+"/g)).toEqual(['"collection":"settings"']);
});

test('the day’s snapshot is renewed on leaving the app, and a week of them is kept', async () => {
  const { ports, clock, snapshots, list, tap, live } = await snapshotPhone();
  await snapshots.renew();
  await snapshots.renew();
  expect(await list()).toMatchObject([{ serial: 1, habits: 2, marks: 43 }]);
  await tap();
  ports.active.set(false);
  await expect.poll(list).toMatchObject([{ serial: 2, marks: 44 }]);

  await live(9);
  for (let turn = 0; turn < 9; turn++) await snapshots.before('import', async () => {});
  clock.set('1970-01-01T00:00Z');
  await snapshots.renew();
  expect((await list()).map(({ reason, day }) => `${reason} ${day - TODAY}`)).toEqual([
    'import 9',
    'import 9',
    ...[9, 8, 7, 6, 5, 4, 3].map((offset) => `daily ${offset}`),
  ]);
});

test('weeks with an emptied store, and then a new habit, do not push out the last good snapshot', async () => {
  const { store, snapshots, list, live, add } = await snapshotPhone();
  await snapshots.renew();
  const [good] = await list();
  for (const id of [READ, RUN]) await deleteHabit(store, id);
  await live(9, () => {});
  expect(await list()).toEqual([good]);
  await add(lived());
  await live(20);
  expect((await list()).slice(7)).toEqual([good]);
});

test('nor do weeks with a habit that cannot be read', async () => {
  const { sql, path, snapshots } = await snapshotPhone();
  await snapshots.renew();
  await sql.run(`UPDATE habits SET body = '{' WHERE id = ?`, [RUN]);
  const { store, ports, list, live } = await snapshotPhone({ path });
  await live(20);
  await goBack(store, await readSnapshot(ports, (await list()).at(-1)), []);
  expect(store.tracked(RUN).get().habit.name).toBe('Run');
});

test('a full disk leaves no part of a snapshot, costs no good one, and stops an import', async () => {
  const { ports, snapshots, tap } = await snapshotPhone();
  const files = ports.snapshotFiles;
  await snapshots.renew();
  const [before, { append }] = [await files.list(), files];
  files.append = async (name, text) => {
    await append(name, text.slice(0, 50));
    throw new Error('ENOSPC: no space left on device');
  };
  await tap();
  await snapshots.renew();
  const change = vi.fn();
  await expect(snapshots.before('import', change)).rejects.toThrow(/no space/);
  expect([await files.list(), snapshots.failed.get(), change.mock.calls]).toEqual([
    before,
    true,
    [],
  ]);

  files.append = append;
  await snapshots.renew();
  expect((await latestReadable(ports)).snapshot.marks).toBe(44);
});

test('a mark does not wait for a snapshot that is being written', async () => {
  const { ports, snapshots, tap, list } = await snapshotPhone();
  const { append } = ports.snapshotFiles;
  vi.spyOn(ports.snapshotFiles, 'append').mockImplementationOnce(async (name, text) => {
    await tap();
    await append(name, text);
  });
  await snapshots.renew();
  expect(await list()).toMatchObject([{ marks: 44 }]);
});

test('going back keeps the marks made since, grants no Pro, and removes only unused habits', async () => {
  const { store, clock, ports, snapshots, tap, add, everything } = await snapshotPhone({
    habits: HABITS,
    pro: true,
  });
  await snapshots.renew();
  clock.set('2027-01-21T10:00Z');
  await store.write((tx) => tx.putSlot(PLAN, 'free'));
  await tap();
  await deleteHabit(store, RUN);
  await add(
    lived({ order: 2, name: 'Used', days: 'F.' }),
    lived({ order: 3, name: 'Stray', days: 'F.' }),
  );

  const { backup } = await latestReadable(ports);
  const unused = await store.read((reader) => unusedSince(reader, backup));
  expect(unused.map(({ name }) => name)).toEqual(['Used', 'Stray']);
  await tap(idOf(2));
  await goBack(store, backup, unused);
  expect(lettersByName({ habits: await everything() })).toEqual({
    Read: 'FFmF',
    Run: 'F'.repeat(40),
    Used: 'FF',
  });
  expect(store.slot(PLAN).get()).toBe('free');
});

/** Ahead of the phone's clock, as from a phone whose own was wrong. */
const LATER = Date.parse('2027-02-01T00:00Z');
const cleared = (entry) => ({ ...entry, ...NO_MARK, updatedAt: LATER });
const fileOf = (habit, entries) => ({
  settings: DEFAULT_SETTINGS,
  habits: [{ habit: { ...habit, name: 'Wrong', updatedAt: LATER }, entries }],
});

test('a restore says what it clears, and its snapshot puts that back for good', async () => {
  const { store, ports, snapshots, tap, everything } = await snapshotPhone({
    habits: [lived({ days: 'F..m.' })],
  });
  const letters = async () => lettersByName({ habits: await everything() });
  await tap();
  await saveDay(store, { habitId: READ, day: TODAY - 1, note: 'Mine' });
  const [{ habit, entries }] = await everything();
  const [first, noted, today] = entries;
  const file = fileOf(habit, [
    { ...first, updatedAt: LATER },
    { ...first, date: TODAY - 3 },
    cleared({ ...first, date: TODAY - 2 }),
    { ...noted, note: 'Theirs', notedAt: LATER },
    cleared(today),
  ]);
  expect(await previewRestore(store, file)).toMatchObject({ days: 1, changedDays: 2 });
  await snapshots.before('restore', () => restoreBackup(store, file));

  const { backup } = await latestReadable(ports);
  const changed = () => store.read((reader) => changedSince(reader, backup));
  await goBack(store, backup, []);
  expect(await letters()).toEqual({ Wrong: 'FF.m.' });
  expect(await changed()).toEqual({ habits: 1, days: 2, heldByCrew: false });

  await snapshots.before('restore', () => rewind(store, backup));
  await restoreBackup(store, file);
  expect(await letters()).toEqual({ Read: 'FF.mF' });
  expect((await everything())[0].entries[3].note).toBe('Mine');
  expect(await changed()).toEqual({ habits: 0, days: 0, heldByCrew: false });

  await rewind(store, (await latestReadable(ports)).backup);
  expect(await letters()).toEqual({ Wrong: 'FF.m.' });
});

test('replacing later changes leaves the days and rules that a crew shares', async () => {
  const { habit: solo, entries } = lived({ days: 'FFFF.' });
  const habit = { ...solo, crewId: idOf(9) };
  const { store, ports, snapshots, everything } = await snapshotPhone({
    habits: [{ habit, entries }],
  });
  const link = { userId: 'ana', crewName: 'Bookworms', joinedOn: TODAY - 2, cursor: 0, pauses: [] };
  await store.write((tx) => tx.putRecord(LINKS, habit.crewId, link));
  const goals = [{ from: habit.start, rule: pages(30) }];
  const file = fileOf({ ...habit, goals }, entries.slice(1, 3).map(cleared));
  await snapshots.before('restore', () => restoreBackup(store, file));

  const { backup } = await latestReadable(ports);
  const changed = await store.read((reader) => changedSince(reader, backup));
  expect(changed).toEqual({ habits: 1, days: 1, heldByCrew: true });
  await rewind(store, backup);
  expect(lettersByName({ habits: await everything() })).toEqual({ Read: 'FF.F' });
  expect(store.habits.get()).toMatchObject([{ goals, crewId: habit.crewId }]);
  expect(store.records(OUTBOX).get().size).toBe(0);
});

test('a migration that loses data is preceded by a snapshot, and a cut-off one is passed over', async () => {
  const { sql, ports } = await snapshotPhone();
  await migrate(sql, [...MIGRATIONS, 'DELETE FROM habit_years'], snapshotBeforeMigration(ports));
  const [{ name }] = await listSnapshots(ports);
  const text = await ports.snapshotFiles.read(name);
  for (const [index, end] of [0, 100, text.lastIndexOf('\n'), text.length - 1].entries()) {
    await ports.snapshotFiles.append(name.replace(/^1/, String(index + 2)), text.slice(0, end));
  }
  expect(await latestReadable(ports)).toMatchObject({
    snapshot: { serial: 1, reason: 'migration' },
    backup: { habits: HABITS },
  });
});
