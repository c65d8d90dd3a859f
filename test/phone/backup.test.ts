import { exportBackup, previewRestore, restoreBackup } from '@crews/app/src/commands/backup';
import { PLAN } from '@crews/app/src/commands/plan';
import { streakOn } from '@crews/app/src/store/tracked';
import {
  DEFAULT_SETTINGS,
  noteSchema,
  readBackup,
  SOURCES,
  standingOf,
  STATUSES,
} from '@crews/core';
import { anyLife, coffees, day, idOf, pages, START } from '@crews/core/habit.fixture';
import { demoHabits, manyHabits } from '@crews/dev/demo/habits';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { testStore } from './support/testStore';

const TODAY = day('2027-01-21');
const NOTHING = { addedHabits: 0, updatedHabits: 0, days: 0, changedDays: 0, settings: false };

const anyText = fc
  .string({
    unit: fc.oneof(fc.string({ unit: 'grapheme', maxLength: 1 }), fc.constantFrom(...',"\n\\')),
  })
  .map((text) => noteSchema.parse(text));

const anyEntry = fc.record(
  {
    date: fc.integer({ min: START - 800, max: START + 400 }),
    status: fc.constantFrom(...STATUSES),
    count: fc.option(fc.nat(1e9).map((thousandths) => thousandths / 1000)),
    source: fc.constantFrom(...SOURCES),
    updatedAt: fc.integer({ min: 0, max: 2e12 }),
    note: anyText,
    notedAt: fc.integer({ min: 0, max: 2e12 }),
  },
  { requiredKeys: ['date', 'status', 'count', 'source', 'updatedAt', 'note'] },
);

const anyHabits = fc
  .array(
    fc.tuple(
      anyLife,
      anyText,
      fc.constantFrom(pages(2.5, 0.5, 0.5), coffees(0)),
      fc.uniqueArray(anyEntry, { selector: ({ date }) => date }),
    ),
    { maxLength: 4 },
  )
  .map((all) =>
    all.map(([{ habit }, name, rule, entries], order) => ({
      habit: { ...habit, id: idOf(order), order, name: `#${name}`, goals: [{ from: START, rule }] },
      entries: entries.sort((a, b) => a.date - b.date),
    })),
  );

test('export, reset and restore give back the same data, and a second restore changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(anyHabits, async (habits) => {
      const { backup } = readBackup(await exportBackup((await testStore({ habits })).store));
      const { store, everything } = await testStore();
      await restoreBackup(store, backup);
      expect(await restoreBackup(store, backup)).toEqual(NOTHING);
      expect(await everything()).toEqual(habits);
    }),
    { numRuns: 40 },
  );
});

test('three years come back on a free phone with every streak, but without Pro', async () => {
  const habits = [
    ...demoHabits(TODAY),
    ...manyHabits({ habits: 3, years: 3, today: TODAY, seed: 5 }),
  ];
  const old = await testStore({ habits, pro: true });
  const { backup } = readBackup(await exportBackup(old.store));
  const { store, everything } = await testStore();

  expect(await previewRestore(store, backup)).toMatchObject({ addedHabits: habits.length });
  expect(store.habits.get()).toEqual([]);
  await restoreBackup(store, backup);

  const streaks = (of) =>
    habits
      .map(({ habit }) => streakOn(of.tracked(habit.id).get(), TODAY))
      .map(({ current, best }) => [current, best]);
  expect((await everything()).map(({ entries }) => entries)).toEqual(
    habits.map(({ entries }) => entries),
  );
  expect(streaks(store)).toEqual(streaks(old.store));
  expect(store.slot(PLAN).get()).toBe('free');
  expect(store.habits.get().filter((habit) => standingOf(habit, TODAY) === 'active')).toHaveLength(
    4,
  );
  expect(await previewRestore(store, backup)).toEqual(NOTHING);
});

test('a restore that fails half way changes nothing', async () => {
  const { store, sql, path } = await testStore();
  await sql.all('PRAGMA max_page_count = 12');
  await expect(
    restoreBackup(store, { settings: DEFAULT_SETTINGS, habits: demoHabits(TODAY) }),
  ).rejects.toThrow(/full/);
  expect(store.habits.get()).toEqual([]);
  expect(await (await testStore({ path })).everything()).toEqual([]);
});

test('the example in the manual can be restored, and is what Export then writes', async () => {
  const manual = readFileSync(new URL('../../docs/export.md', import.meta.url), 'utf8');
  const [, example] = /```json\n([^`]+)```/.exec(manual);
  const { store } = await testStore();
  await restoreBackup(store, readBackup(example).backup);
  const [{ device, ...documented }, exported] = [example, await exportBackup(store)].map((text) =>
    JSON.parse(text),
  );
  expect(exported).toEqual({ ...documented, device: expect.objectContaining(device) });
});
