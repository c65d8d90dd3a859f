import { markDay, saveDay } from '@crews/app/src/commands/mark';
import { applyImport, readFile, undoLastImport } from '@crews/app/src/import/importer';
import { LAST_IMPORT } from '@crews/app/src/import/lastImport';
import { hasUnsharedPauses } from '@crews/app/src/sync/crewHabit';
import { OUTBOX } from '@crews/app/src/sync/outbox';
import { LINKS } from '@crews/app/src/sync/records';
import { TAP } from '@crews/core';
import { idOf, lived } from '@crews/core/habit.fixture';
import { aLife, lettersByName, TODAY, WRITERS } from '@crews/core/import/files.fixture';
import { expect, test, vi } from 'vitest';
import { testStore } from '../support/testStore';

const at = '2027-03-15T09:00Z';
const ports = { locale: { weekStart: () => 1 } };
const options = { answers: {}, signal: new AbortController().signal, onProgress() {} };

function sheetOf(habits, days) {
  const bytes = Buffer.from(WRITERS.spreadsheet(aLife(habits, days, () => true)));
  return { size: bytes.length, bytes: async () => bytes };
}

async function importAll(store, file) {
  const { offer } = await readFile({ store, ports }, file, options);
  return applyImport(
    store,
    offer.preview,
    offer.prospects.map(({ choice }) => choice),
  );
}

test('an import is stored as planned, and can be undone after a repeat and a restart', async () => {
  const { store, path, everything } = await testStore({ at });
  const plan = await importAll(store, sheetOf(3, 400));
  expect(await everything()).toEqual(plan.map(({ habit, entries }) => ({ habit, entries })));
  expect(await importAll(store, sheetOf(3, 400))).toEqual([]);
  await markDay(store, { habitId: plan[0].habit.id, day: TODAY, action: TAP });
  await saveDay(store, { habitId: plan[1].habit.id, day: TODAY - 3, note: 'Mine' });

  const restarted = await testStore({ at, path });
  await undoLastImport(restarted.store);
  expect((await restarted.everything()).map(({ entries }) => entries)).toMatchObject([
    [{ date: TODAY, status: 'full' }],
    [{ status: 'unmarked', note: 'Mine' }],
  ]);
  expect(restarted.store.slot(LAST_IMPORT).get()).toBeNull();
});

test('a crew habit takes only the days before joining, and nothing is queued for the crew', async () => {
  const { habit, entries } = lived({ name: 'Habit 0', days: '...m..', today: '2027-03-15' });
  const crewId = idOf(9);
  const link = { userId: 'ana', crewName: 'Bookworms', joinedOn: TODAY - 3, cursor: 0, pauses: [] };
  const { store, everything } = await testStore({
    at,
    habits: [{ habit: { ...habit, crewId }, entries }],
  });
  await store.write((tx) => tx.putRecord(LINKS, crewId, link));

  const [step] = await importAll(store, sheetOf(1, 8));
  expect(step.shared).toEqual([TODAY - 3, TODAY - 2, TODAY - 1]);
  expect(lettersByName({ habits: await everything() })).toEqual({ 'Habit 0': 'FFFFF.m' });
  expect(hasUnsharedPauses(step.habit, link)).toBe(false);
  await undoLastImport(store);
  expect(await everything()).toMatchObject([{ habit: { start: habit.start }, entries }]);
  expect(store.records(OUTBOX).get().size).toBe(0);
});

test('an import that meets a full disk changes nothing', async () => {
  const { store, sql, path } = await testStore({ at });
  await sql.all('PRAGMA max_page_count = 12');
  await expect(importAll(store, sheetOf(9, 900))).rejects.toThrow(/full/);
  const restarted = await testStore({ at, path });
  expect([await restarted.everything(), restarted.store.slot(LAST_IMPORT).get()]).toEqual([
    [],
    null,
  ]);
});

test('a file that is too large is refused unread, and a cancelled one gives no offer', async () => {
  const { store } = await testStore({ at });
  const huge = { size: 50 * 2 ** 20 + 1, bytes: vi.fn() };
  expect((await readFile({ store, ports }, huge, options)).refusal.code).toBe('tooManyBytes');
  expect(huge.bytes).not.toHaveBeenCalled();
  const cancelled = { ...options, signal: AbortSignal.abort() };
  await expect(readFile({ store, ports }, sheetOf(9, 900), cancelled)).rejects.toThrow(/cancelled/);
});
