import {
  archiveHabit,
  changeHabits,
  unarchiveHabit,
  updateHabit,
} from '@crews/app/src/commands/habits';
import { markDay, saveDay } from '@crews/app/src/commands/mark';
import { PLAN } from '@crews/app/src/commands/plan';
import { startHealth } from '@crews/app/src/health/startHealth';
import { variable } from '@crews/app/src/store/watched';
import { calendarDate, HEALTH_SOURCES } from '@crews/core';
import { aDraft, day, idOf, lived, pages } from '@crews/core/habit.fixture';
import { EMPTY_HEALTH, healthStore } from '@crews/dev/phone/standIns/healthStore.ts';
import { expect, onTestFinished, test, vi } from 'vitest';
import { testStore } from './support/testStore';

/** `21T09:00` in January, on a phone five hours behind UTC. */
const iso = (time) => `2027-01-${time}-05:00`;
const on = (time) => Date.parse(iso(time));
const walking = (changes) =>
  lived({ goal: { ...pages(8000, 2000), unit: 'steps' }, healthSource: 'steps', ...changes });
const inMinutes = (healthSource, order) =>
  lived({ order, goal: { ...pages(420, 30), unit: 'minutes' }, healthSource });

async function linked(habits) {
  const opened = await testStore({
    habits,
    pro: true,
    at: iso('21T09:00'),
    zone: 'America/New_York',
  });
  const { store, clock, everything } = opened;
  const { port, controls: device } = healthStore(variable(EMPTY_HEALTH));
  const active = variable(true);
  const health = startHealth({ store, ports: { health: port, active } });
  onTestFinished(health.stop);
  await health.link(HEALTH_SOURCES);

  /** Opens the app at that time, and gives a habit's counts by date. */
  async function countsAt(time, order = 0) {
    clock.set(iso(time));
    await health.read();
    const { entries } = (await everything())[order];
    return Object.fromEntries(entries.map(({ date, count }) => [calendarDate(date).date, count]));
  }
  const walk = (steps) => {
    for (const [date, count] of Object.entries(steps)) device.addSteps(on(`${date}T08:00`), count);
  };
  return { ...opened, health, port, device, active, countsAt, walk };
}

test('steps fill every day since the link, and a day is read until it has closed', async () => {
  const { walk, device, countsAt, everything } = await linked([walking({ days: '...' })]);
  walk({ 20: 9000, 21: 500 });
  expect(await countsAt('21T10:00')).toEqual({ 21: 500 });

  device.addSteps(on('21T23:59'), 8000);
  walk({ 22: 2500, 24: 100, 25: 100 });
  expect(await countsAt('26T07:00')).toEqual({ 21: 8500, 22: 2500, 24: 100, 25: 100 });
  expect((await everything())[0].entries.slice(0, 3)).toMatchObject(
    ['full', 'minimum', 'unmarked'].map((status) => ({ status, source: 'health' })),
  );
  walk({ 24: 1, 25: 1 });
  expect(await countsAt('26T07:30')).toMatchObject({ 24: 100, 25: 101 });
});

test('a mark, a clearing and timed minutes beat health data, and a note does not', async () => {
  const { store, walk, countsAt } = await linked([0, 1, 2, 3].map((order) => walking({ order })));
  const today = (order) => ({ habitId: idOf(order), day: day('2027-01-21') });
  await saveDay(store, { ...today(3), note: 'Rain' });
  walk({ 21: 3000 });
  await countsAt('21T10:00');
  await markDay(store, { ...today(0), action: { type: 'count', count: 10 } });
  await markDay(store, { ...today(1), action: { type: 'choose', status: 'unmarked' } });
  await markDay(store, { ...today(2), action: { type: 'add', amount: 1 }, source: 'timer' });
  walk({ 21: 3000 });
  const counts = await Promise.all([0, 1, 2, 3].map((order) => countsAt('22T10:00', order)));
  expect(counts.map((it) => it[21])).toEqual([10, null, 3001, 6000]);
});

test('a night goes to its morning and a workout to its start, phone and watch counted once', async () => {
  const { device, countsAt } = await linked([inMinutes('sleep', 0), inMinutes('workouts', 1)]);
  device.addSleep(on('21T22:00'), on('21T23:30'));
  expect(await countsAt('21T23:40')).toEqual({});
  device.addSleep(on('21T23:50'), on('22T06:00'));
  device.addSleep(on('22T01:00'), on('22T06:20'));
  device.addSleep(on('22T14:00'), on('22T14:20'));
  expect(await countsAt('22T15:00')).toEqual({ 22: 90 + 390 + 20 });

  device.addWorkout(on('22T23:40'), on('23T00:05'));
  device.addWorkout(on('22T23:42'), on('23T00:04'));
  device.addWorkout(on('23T00:08'), on('23T00:18'));
  device.addWorkout(on('23T18:00'), on('23T18:15'));
  expect(await countsAt('24T09:00', 1)).toEqual({ 22: 35, 23: 15 });
  expect(await countsAt('24T10:00', 1)).toEqual({ 22: 35, 23: 15 });
});

test.each(['refused', 'hidden', 'locked', 'missing'])(
  'a store that is %s changes nothing, and its days are filled once it answers',
  async (condition) => {
    const { device, health, walk, countsAt } = await linked([walking()]);
    walk({ 21: 3000 });
    await countsAt('21T10:00');
    device.change({ condition });
    walk({ 21: 1000, 22: 5000 });
    expect(await countsAt('25T10:00')).toEqual({ 21: 3000 });
    expect(health.failed.get()).toBe(condition === 'locked');
    device.change({ condition: 'allowed' });
    expect(await countsAt('25T11:00')).toEqual({ 21: 4000, 22: 5000 });
  },
);

test('nothing is read in the background, after a lapse or once unlinked, and nothing is lost', async () => {
  const { store, health, port, active, walk, countsAt } = await linked([walking()]);
  const setPlan = (plan) => changeHabits(store, (tx) => tx.putSlot(PLAN, plan));
  walk({ 21: 3000, 22: 4000, 26: 5000 });
  await countsAt('21T10:00');
  const steps = vi.spyOn(port, 'steps');
  active.set(false);
  await countsAt('22T10:00');
  await setPlan('free');
  active.set(true);
  expect(await countsAt('25T10:00')).toEqual({ 21: 3000 });
  expect(steps).not.toHaveBeenCalled();
  await setPlan('pro');
  expect(await countsAt('25T11:00')).toEqual({ 21: 3000, 22: 4000 });
  await health.unlink();
  expect(await countsAt('26T10:00')).toEqual({ 21: 3000, 22: 4000 });
});

test('a finished challenge gets its last days, archived time gets none, and an unfit source goes', async () => {
  const challenge = walking({ kind: 'challenge', end: day('2027-01-22') });
  const { store, walk, countsAt } = await linked([
    challenge,
    walking({ order: 1 }),
    walking({ order: 2 }),
  ]);
  await archiveHabit(store, idOf(2));
  await updateHabit(store, idOf(1), aDraft({ goal: pages(20), healthSource: 'steps' }));
  walk({ 22: 9000, 23: 9000, 27: 9000 });
  expect(await countsAt('27T10:00')).toEqual({ 22: 9000 });
  expect([await countsAt('27T10:00', 1), store.habits.get()[1].health]).toEqual([{}, null]);
  await unarchiveHabit(store, idOf(2));
  expect(await countsAt('27T10:00', 2)).toEqual({ 27: 9000 });
});
