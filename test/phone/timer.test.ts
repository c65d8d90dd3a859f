import {
  archiveHabit,
  deleteHabit,
  unarchiveHabit,
  updateHabit,
} from '@crews/app/src/commands/habits';
import { markDay } from '@crews/app/src/commands/mark';
import { startReminders } from '@crews/app/src/reminders/startReminders';
import {
  setTimerRunning,
  startTimer,
  stopTimer,
  TIMERS,
  undoStop,
} from '@crews/app/src/timer/timers';
import { NO_MARK, WEEKDAYS } from '@crews/core';
import { aDraft, day, idOf, lived, pages } from '@crews/core/habit.fixture';
import { elapsedMs, isDoubtful, milestonesOf, minutesToAdd } from '@crews/core/timer';
import { expect, onTestFinished, test, vi } from 'vitest';
import { remindingPhone } from './support/remindingPhone';
import { testStore } from './support/testStore';

const ID = idOf(0);
const MINUTE = 60_000;
const minutes = (target, minimum) => ({ ...pages(target, minimum), unit: 'minutes' });
const habits = [lived({ goal: minutes(30, 10) })];
const timerOf = (store) => store.record(TIMERS, ID).get();
const count = (store, count) =>
  markDay(store, { habitId: ID, day: store.today.get(), action: { type: 'count', count } });

test('a timer counts by the clock through a kill, and adds once to the day it started', async () => {
  const first = await testStore({ habits, at: '2027-01-21T23:50Z' });
  const { clock, path } = first;
  await count(first.store, 4);
  await startTimer(first.store, ID);
  clock.set('2027-01-21T23:55Z');
  await startTimer(first.store, ID);
  await setTimerRunning(first.store, ID, false);
  clock.set('2027-01-24T08:00Z');
  await setTimerRunning(first.store, ID, true);

  clock.set('2027-01-24T08:03Z');
  const { store, everything } = await testStore({ path, clock });
  const entries = async () => (await everything())[0].entries;
  expect(elapsedMs(timerOf(store), clock.now())).toBe(8 * MINUTE);
  const [stopped, again] = await Promise.all([stopTimer(store, ID, 8), stopTimer(store, ID, 8)]);
  expect([again, timerOf(store)]).toEqual([null, undefined]);
  expect(await entries()).toMatchObject([
    { date: day('2027-01-21'), count: 12, status: 'minimum', source: 'timer' },
  ]);

  await undoStop(store, stopped);
  expect(await entries()).toMatchObject([{ count: 4, source: 'manual' }]);
  expect(timerOf(store)).toMatchObject({ bankedMs: 8 * MINUTE, runningSince: null });
});

test('a stop that cannot add its minutes keeps the timer', async () => {
  const { store, clock, sql } = await testStore({ habits });
  await startTimer(store, ID);
  const timer = timerOf(store);
  const refused = (why) => expect(stopTimer(store, ID, 5)).rejects.toThrow(why);

  await sql.exec('PRAGMA query_only = true');
  await refused('readonly');
  await sql.exec('PRAGMA query_only = false');
  await archiveHabit(store, ID);
  await refused('archived');
  await unarchiveHabit(store, ID);
  await updateHabit(store, ID, aDraft({ goal: pages(20) }));
  await refused('minutes');
  clock.set('1970-01-01T00:00Z');
  await expect(setTimerRunning(store, ID, false)).rejects.toThrow('clockWrong');
  expect(timerOf(store)).toEqual(timer);
});

test('the minimum and the target are signalled, however many reminders want the room', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const many = [0, 1, 2, 3, 4].map((hour) => ({ time: `1${hour}:00`, weekdays: [...WEEKDAYS] }));
  const opened = await testStore({
    pro: true,
    habits: [lived({ goal: minutes(30, 10), reminders: many })],
  });
  const phone = remindingPhone(opened);
  const { store, centre, cue } = phone;
  const reminders = startReminders(phone);
  onTestFinished(reminders.stop);
  async function signals() {
    await vi.advanceTimersByTimeAsync(1000);
    expect(reminders.failed.get()).toBe(false);
    const ofTimer = centre.get().pending.filter(({ channel }) => channel === 'timer');
    return ofTimer.map(({ at, body }) => `${new Date(at).toISOString().slice(11, 16)} ${body}`);
  }

  await count(store, 4);
  await signals();
  await startTimer(store, ID);
  expect(await signals()).toEqual(['09:06 Minimum reached', '09:26 Target reached']);
  opened.clock.set('2027-01-21T09:07Z');
  expect(await signals()).toEqual(['09:26 Target reached']);
  expect(cue.get().toast.text).toBe('Read · Minimum reached');
  await centre.tap(centre.get().shown[0]);
  expect(cue.get().open).toEqual({ name: 'Timer', params: { habitId: ID } });

  await setTimerRunning(store, ID, false);
  expect(await signals()).toEqual([]);
  opened.clock.set('2027-01-21T09:17Z');
  await setTimerRunning(store, ID, true);
  expect(await signals()).toEqual(['09:36 Target reached']);
  await deleteHabit(store, ID);
  expect([await signals(), timerOf(store)]).toEqual([[], undefined]);
});

test('minutes are rounded, but never to less than what was signalled', () => {
  const plank = milestonesOf(minutes(2.4, 0.25), NO_MARK);
  const added = [10, 15, 89, 90, 144, 150].map((seconds) => minutesToAdd(plank, seconds * 1000));
  expect(added).toEqual([0, 0.25, 1, 2, 2.4, 3]);
  const screenTime = { type: 'limit', unit: 'minutes', limit: 45 };
  expect(milestonesOf(screenTime, { status: 'full', count: 5 })).toEqual([
    { name: 'limit', minutes: 40 },
  ]);
});

test('a timer is doubted when it ran far too long, or the clock went back under it', () => {
  const doubted = (after, target) =>
    isDoubtful({ bankedMs: 0, runningSince: 0 }, minutes(target), after * MINUTE);
  expect([doubted(120, 10), doubted(500, 480)]).toEqual([false, false]);
  expect([doubted(200, 10), doubted(1500, 1400), doubted(-5, 10)]).toEqual([true, true, true]);
});
