import { CHECK, pages, weekly } from '@crews/core/habit.fixture';
import {
  aLife,
  lettersByName,
  previewOf,
  read,
  remarksOf,
  TODAY,
} from '@crews/core/import/files.fixture';
import { expect, test } from 'vitest';
import { openDatabaseCopy as openDatabase } from '../../../dev/scripts/openDatabaseCopy';
import { databaseOf, exportOf, LOOP_TABLES } from './loopBackup.fixture';

const daysAgo = (days) => (TODAY - days) * 86_400_000;

test("a backup brings habits in the user's order, with amounts, skips and notes", async () => {
  const file = databaseOf(`${LOOP_TABLES}
    INSERT INTO Habits VALUES (0, 'Gym', 1, 0, 8, 3, 7, 0, 1, 100, 'left over', 8, 'a'),
      (1, 'Read', 0, 0, 0, 1, 1, 1, 0, 20, 'pages', NULL, 'b');
    INSERT INTO Repetitions VALUES (0, 0, ${daysAgo(2)}, 2, 'Legs 🦵'), (1, 0, ${daysAgo(1)}, -1, ''),
      (2, 1, ${daysAgo(3)}, 5500, NULL), (3, 1, ${daysAgo(2)}, 3, NULL),
      (4, 1, ${daysAgo(1)}, 20000, NULL), (5, 9, ${daysAgo(1)}, 2, NULL), (6, 1, 'soon', 2, NULL);`);
  const preview = await previewOf(file, { openDatabase });
  expect(lettersByName(preview)).toEqual({ Read: 'mrF', Gym: 'F' });
  expect(preview.habits).toMatchObject([
    { habit: { goals: [{ rule: pages(20, 5.5) }] }, last: TODAY - 1, streak: { current: 2 } },
    {
      habit: {
        kind: 'build',
        color: 'teal',
        goals: [{ rule: CHECK }],
        schedules: [{ rule: weekly(3) }],
      },
      entries: [{ note: 'Legs 🦵' }],
      skipped: [{ code: 'reminder' }],
    },
  ]);
  expect(remarksOf(preview)).toEqual({
    markWithoutHabit: ['2027-03-14'],
    recordUnreadable: ['timestamp: soon'],
  });
});

test('in an early backup every row is a tick', async () => {
  const file = databaseOf(`
    CREATE TABLE Habits (Id INTEGER PRIMARY KEY, color, freq_den, freq_num, name);
    CREATE TABLE Repetitions (Id INTEGER PRIMARY KEY, habit, timestamp);
    INSERT INTO Habits VALUES (4, -16742021, 1, 1, 'Walk'), (5, NULL, 1, 1, 'Walk');
    INSERT INTO Repetitions VALUES (1, 4, ${daysAgo(1)}), (2, 4, ${daysAgo(1)});`);
  const { habits } = await previewOf(file, { openDatabase });
  expect(habits).toMatchObject([
    { completedDays: 1, habit: { color: 'teal' } },
    { completedDays: 0 },
  ]);
  expect(habits[0].habit.id).not.toBe(habits[1].habit.id);
});

test('a long backup is read whole, from a copy that asks for no write-ahead log', async () => {
  const file = exportOf(
    'loopBackup',
    aLife(2, 3000, () => true),
  ).fill(2, 18, 20);
  const opened = [];
  const { habits } = await previewOf(file, {
    openDatabase: (bytes) => {
      opened.push(bytes[18], bytes[19]);
      return openDatabase(bytes);
    },
  });
  expect(habits.map(({ streak }) => streak.current)).toEqual([3000, 3000]);
  expect([...opened, file[18]]).toEqual([1, 1, 2]);
});

test.each([
  ['unrecognised', 'of another app', databaseOf('CREATE TABLE Habits (id, title)')],
  [
    'unrecognised',
    'with an endless view',
    databaseOf(`${LOOP_TABLES} DROP TABLE Repetitions; CREATE VIEW Repetitions (habit, timestamp) AS
      WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n) SELECT i, i FROM n`),
  ],
  ['noHabits', 'with empty tables', databaseOf(LOOP_TABLES)],
  [
    'damagedDatabase',
    'that is cut off',
    exportOf(
      'loopBackup',
      aLife(1, 200, () => true),
    ).slice(0, -600),
  ],
  [
    'damagedDatabase',
    'that lacks its last bytes',
    exportOf(
      'loopBackup',
      aLife(1, 200, () => true),
    ).slice(0, -1),
  ],
])('%s: a database %s', async (code, _, file) => {
  expect(await read(file, { openDatabase })).toEqual({ refusal: { code } });
});

test('a byte that is no text costs one letter', async () => {
  const file = databaseOf(
    `${LOOP_TABLES} INSERT INTO Habits (name) VALUES (CAST(x'52ff6e' AS TEXT))`,
  );
  expect(lettersByName(await previewOf(file, { openDatabase }))).toEqual({ 'R\uFFFDn': '' });
});
