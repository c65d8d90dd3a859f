import {
  addHabit,
  archiveHabit,
  pauseHabits,
  resumeHabits,
  unarchiveHabit,
  updateHabit,
} from '@crews/app/src/commands/habits';
import { markDay, saveDay, undoMark } from '@crews/app/src/commands/mark';
import { entryOn, streakOn } from '@crews/app/src/store/tracked';
import { draftOf, outcomesIn, standingOf, TAP, toIsoDate } from '@crews/core';
import { aDraft, day, idOf, lived, pages } from '@crews/core/habit.fixture';
import { expect, test } from 'vitest';
import { testStore } from './support/testStore';

const [A, B] = [idOf(0), idOf(1)];
const tap = (store, day = store.today.get()) => markDay(store, { habitId: A, day, action: TAP });
const streak = (store) => streakOn(store.tracked(A).get(), store.today.get()).current;

function outcomes(store, id = A) {
  const { habit, history } = store.tracked(id).get();
  return outcomesIn(
    habit,
    history,
    { from: habit.start, to: store.today.get() },
    store.today.get(),
  );
}

test('travel west does not end the day early', async () => {
  const habits = [0, 1].map((order) => lived({ order, days: 'F.', today: '2027-06-10' }));
  const { store, clock } = await testStore({
    at: '2027-06-10T09:00+01:00',
    zone: 'Europe/London',
    habits,
  });
  await tap(store);
  clock.set('2027-06-10T15:00-07:00', 'America/Los_Angeles');
  expect(toIsoDate(store.today.get())).toBe('2027-06-10');
  expect([outcomes(store, A), outcomes(store, B)]).toEqual([
    ['full', 'full'],
    ['full', 'open'],
  ]);
});

test('a date skipped across the date line counts as paused, though the app was closed', async () => {
  const habits = [lived({ days: 'FF.', today: '2027-06-10' })];
  const { path } = await testStore({
    at: '2027-06-10T22:00-07:00',
    zone: 'America/Los_Angeles',
    habits,
  });
  const { store } = await testStore({
    at: '2027-06-12T07:00+10:00',
    zone: 'Australia/Sydney',
    path,
  });
  expect(outcomes(store)).toEqual(['full', 'full', 'lapsed', 'paused', 'open']);
  expect(streak(store)).toBe(2);
});

test('a mark left in the future by a flight west is kept, and counts when its date comes', async () => {
  const habits = [lived({ days: 'FF.', today: '2027-06-12' })];
  const { store, clock } = await testStore({
    at: '2027-06-12T08:00+10:00',
    zone: 'Australia/Sydney',
    habits,
  });
  await tap(store);
  clock.set('2027-06-11T23:00-10:00', 'Pacific/Honolulu');
  expect(streak(store)).toBe(2);
  clock.set('2027-06-12T00:00-10:00');
  expect(streak(store)).toBe(3);
});

test('a clock change is not a new day', async () => {
  const habits = [lived({ days: '..', today: '2027-11-07' })];
  const { store, clock, everything } = await testStore({
    at: '2027-11-07T01:30-04:00',
    zone: 'America/New_York',
    habits,
  });
  await tap(store);
  for (const later of ['2027-11-07T01:30-05:00', '2027-11-07T23:30-05:00']) {
    clock.set(later);
    expect(outcomes(store)).toEqual(['lapsed', 'full']);
  }
  await tap(store, day('2027-11-06'));
  expect((await everything())[0].entries.map(({ date }) => toIsoDate(date))).toEqual([
    '2027-11-06',
    '2027-11-07',
  ]);

  clock.set('2027-03-15T00:30-04:00');
  expect(toIsoDate(store.today.get() - 1)).toBe('2027-03-14');
});

test('a clock at 1970 changes nothing, and all is there when it is put right', async () => {
  const habits = [lived({ days: 'FFFFFFFF.' })];
  const { path } = await testStore({ habits });
  const { store, clock, everything } = await testStore({
    path,
    at: '1970-01-01T00:00Z',
    zone: 'America/New_York',
  });
  for (const action of [
    () => tap(store),
    () => archiveHabit(store, A),
    () => addHabit(store, aDraft(), B, 1),
  ]) {
    await expect(action()).rejects.toMatchObject({ code: 'clockWrong' });
  }
  clock.set('2027-01-21T15:00Z');
  expect(await everything()).toEqual(habits);
  expect(streak(store)).toBe(8);
});

test('a clock that ran years ahead ends no streak and no challenge for good', async () => {
  const habits = [lived({ days: 'FFFFFFFF.', kind: 'challenge', end: day('2027-02-01') })];
  const { store, clock } = await testStore({ habits });
  clock.set('2031-01-01T00:00Z');
  await expect(tap(store)).rejects.toMatchObject({ code: 'completed' });
  clock.set('2027-01-21T10:00Z');
  await tap(store);
  expect(streak(store)).toBe(9);
});

test('a target edit applies from today and leaves the past alone', async () => {
  const { store } = await testStore({ habits: [lived({ days: 'FFFFFFF.', goal: pages(10, 2) })] });
  await markDay(store, {
    habitId: A,
    day: store.today.get(),
    action: { type: 'count', count: 16 },
  });
  await updateHabit(store, A, { ...draftOf(store.habits.get()[0]), goal: pages(30, 15) });
  expect(outcomes(store)).toEqual([...Array(7).fill('full'), 'minimum']);
  expect(streak(store)).toBe(8);
});

test('Undo restores status and count, even after midnight, and stamps never go backwards', async () => {
  const { store, clock } = await testStore({
    at: '2027-01-21T23:59:58Z',
    habits: [lived({ days: '..', goal: pages(20, 1) })],
  });
  const yesterday = day('2027-01-20');
  const first = await markDay(store, {
    habitId: A,
    day: yesterday,
    action: { type: 'count', count: 19 },
  });
  clock.set('2027-01-21T23:00Z');
  const stray = await tap(store, yesterday);
  expect(stray.after.updatedAt).toBeGreaterThan(first.after.updatedAt);
  clock.set('2027-01-22T00:00:01Z');
  await undoMark(store, stray);
  expect(entryOn(store.tracked(A).get(), yesterday)).toMatchObject({
    status: 'minimum',
    count: 19,
  });
});

test('a closed day takes a note but no mark, and a refused save keeps neither', async () => {
  const { store } = await testStore({ habits: [lived({ days: 'm...' })] });
  const old = { habitId: A, day: day('2027-01-18') };
  await saveDay(store, { ...old, note: 'One,\n"two"' });
  await expect(saveDay(store, { ...old, note: 'Other', action: TAP })).rejects.toMatchObject({
    code: 'past',
  });
  expect(entryOn(store.tracked(A).get(), old.day)).toMatchObject({
    status: 'minimum',
    note: 'One,\n"two"',
  });
});

test('a pause ends on its date, or when the user resumes', async () => {
  const { store, clock } = await testStore({
    habits: [0, 1].map((order) => lived({ order, days: 'F.' })),
  });
  await pauseHabits(store, [A], day('2027-01-22'));
  await pauseHabits(store, [B], null);
  clock.set('2027-01-24T09:00Z');
  await resumeHabits(store, [A, B]);
  expect(outcomes(store, A)).toEqual(['full', 'paused', 'paused', 'lapsed', 'open']);
  expect(outcomes(store, B)).toEqual(['full', 'paused', 'paused', 'paused', 'open']);
});

test('adding and unarchiving obey the free limit, and a finished challenge makes room', async () => {
  const challenge = lived({ kind: 'challenge', end: day('2027-01-21') });
  const { store, clock, everything } = await testStore({
    habits: [challenge, ...[1, 2, 3, 4, 5].map((order) => lived({ order }))],
  });
  const standings = async () =>
    (await everything()).map(({ habit }) => standingOf(habit, store.today.get()));
  await archiveHabit(store, B);
  expect(await standings()).toEqual(['active', 'archived', 'active', 'active', 'active', 'locked']);
  await expect(addHabit(store, aDraft(), idOf(9), 1)).rejects.toMatchObject({ code: 'noFreeSlot' });
  await expect(unarchiveHabit(store, B)).rejects.toMatchObject({ code: 'noFreeSlot' });
  clock.set('2027-01-23T09:00Z');
  expect(await standings()).toEqual([
    'completed',
    'archived',
    'active',
    'active',
    'active',
    'active',
  ]);
});
