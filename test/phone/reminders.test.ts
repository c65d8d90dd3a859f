import { changeHabits, pauseHabits, updateHabit } from '@crews/app/src/commands/habits';
import { markDay } from '@crews/app/src/commands/mark';
import { PLAN } from '@crews/app/src/commands/plan';
import { setDailyReminder } from '@crews/app/src/reminders/daily';
import { startReminders } from '@crews/app/src/reminders/startReminders';
import { entryOn } from '@crews/app/src/store/tracked';
import { TAP, WEEKDAYS } from '@crews/core';
import { aDraft, day, idOf, lived, pages, STOP } from '@crews/core/habit.fixture';
import { expect, onTestFinished, test, vi } from 'vitest';
import { remindingPhone } from './support/remindingPhone';
import { testStore } from './support/testStore';
import { wordsIn } from './support/english';

const TODAY = day('2027-01-21');
const at = (...times) => times.map((time) => ({ time, weekdays: [...WEEKDAYS] }));

async function started(options, state) {
  const opened = await testStore({ pro: true, ...options });
  const phone = remindingPhone(opened, state);
  const { store, centre } = phone;
  const reminders = startReminders(phone);
  onTestFinished(reminders.stop);
  await reminders.replan();
  const times = () => centre.get().pending.map((it) => new Date(it.at).toISOString().slice(5, 16));
  return {
    ...opened,
    ...phone,
    reminders,
    times,
    replanned: () => reminders.replan().then(times),
    next: () => centre.get().pending[0],
    mark: (action, order = 0) => markDay(store, { habitId: idOf(order), day: TODAY, action }),
    statusOn: (date) => entryOn(store.tracked(idOf(0)).get(), day(date)).status,
    setPlan: (plan) => changeHabits(store, (tx) => tx.putSlot(PLAN, plan)),
  };
}

const reading = (changes) => started({ habits: [lived({ reminders: at('20:00'), ...changes })] });

test('any mark silences tonight, keeps tomorrow, and clearing it brings tonight back', async () => {
  const { clock, mark, replanned, ports } = await reading();
  const calls = ['schedule', 'cancel'].map((name) => vi.spyOn(ports.notifications, name));
  for (const status of ['full', 'minimum', 'rest', 'missed']) {
    clock.set('2027-01-21T18:00Z');
    await mark({ type: 'choose', status });
    expect((await replanned())[0]).toBe('01-22T20:00');
    clock.set('2027-01-21T19:00Z');
    await mark({ type: 'choose', status: 'unmarked' });
    expect((await replanned()).slice(0, 2)).toEqual(['01-21T20:00', '01-22T20:00']);
  }

  for (const spy of calls) spy.mockClear();
  await mark({ type: 'choose', status: 'rest' });
  expect(calls.map((spy) => spy.mock.calls.length)).toEqual([0, 0]);
  await replanned();
  await replanned();
  // Tonight's goes, and one more day joins at the far end.
  expect(calls.map((spy) => spy.mock.calls.length)).toEqual([1, 1]);
});

test('a mark made while leaving the app is replanned with no timer to wait for', async () => {
  const { mark, times, ports } = await reading();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const idle = () => new Promise(setImmediate);

  await mark(TAP);
  ports.active.set(false);
  await idle();
  expect(times()[0]).toBe('01-22T20:00');

  await mark(TAP);
  await idle();
  expect(times()[0]).toBe('01-21T20:00');
});

test('edits, the language, the day and a zone that changes unannounced replan by themselves', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const { store, words, clock, next, times } = await reading();
  const settle = () => vi.advanceTimersByTimeAsync(1000);

  await updateHabit(store, idOf(0), aDraft({ goal: pages(1500, 2), reminders: at('21:00') }));
  await settle();
  expect([times()[0], next().body]).toEqual(['01-21T21:00', '1,500 pages · Minimum 2 pages']);
  words.set(wordsIn('de-DE'));
  await settle();
  expect(next().body).toContain('1.500');
  clock.set('2027-01-23T09:00Z');
  await settle();
  expect(times().at(-1)).toBe('02-12T21:00');
  clock.timeZone = () => 'Europe/Berlin';
  await vi.advanceTimersByTimeAsync(61_000);
  expect(times()[0]).toBe('01-23T20:00');
  await pauseHabits(store, [idOf(0)], null);
  await settle();
  expect(times()).toEqual([]);
});

test('a reminder set in Berlin fires once, at its time in Tokyo', async () => {
  const habits = [lived({ reminders: at('08:00') })];
  const { clock, times, replanned } = await started({ habits, zone: 'Europe/Berlin' });
  expect(times()[0]).toBe('01-22T07:00');
  clock.set('2027-01-21T21:00Z', 'Asia/Tokyo');
  expect((await replanned()).slice(0, 2)).toEqual(['01-21T23:00', '01-22T23:00']);
});

test.each([
  ['skip', '2027-03-13', '02:30', ['03-13T07:30', '03-14T07:30', '03-15T06:30'], 3.5],
  ['repeat', '2027-11-06', '01:30', ['11-06T05:30', '11-07T05:30', '11-08T06:30'], 1.5],
])('a time that the clocks %s fires once', async (_, today, time, expected, wallHour) => {
  const habits = [lived({ today, reminders: at(time) })];
  const phone = await started({ habits, at: `${today}T05:10Z`, zone: 'America/New_York' });
  expect(phone.times().slice(0, 3)).toEqual(expected);
  expect(phone.centre.get().pending[1].wall.minute).toBe(wallHour * 60);
});

test('an old reminder opens and marks its own day, and says so when that is closed', async () => {
  const habits = [lived({ today: '2027-04-20', reminders: at('22:00') })];
  const phone = await started({ habits, at: '2027-04-20T12:00Z' });
  const { clock, centre, cue, statusOn, everything } = phone;
  const reminder = phone.next();

  clock.set('2027-04-21T00:20Z');
  await centre.tap(reminder);
  expect(cue.get().open.params).toEqual({ habitId: idOf(0), day: day('2027-04-20') });
  await centre.tap(reminder, 'minimum');
  expect([statusOn('2027-04-20'), statusOn('2027-04-21')]).toEqual(['minimum', 'unmarked']);
  expect(cue.get().toast.text).toMatch(/^Read: minimum done · Tuesday,? 20 April$/);

  clock.set('2027-04-22T00:20Z');
  const before = await everything();
  await centre.tap(reminder, 'full');
  expect(cue.get().toast.text).toMatch(/^This day is closed/);
  expect(await everything()).toEqual(before);
});

test('a button marks exactly once, from a cold start too, and a push is left alone', async () => {
  const first = await reading();
  const reminder = first.next();
  const restart = async () => {
    const phone = await started({ path: first.path, clock: first.clock }, first.centre.state);
    await new Promise(setImmediate);
    return phone;
  };
  first.reminders.stop();
  first.centre.tapWhileClosed(reminder, 'full');

  const second = await restart();
  expect([second.statusOn('2027-01-21'), second.centre.get().unsettled]).toEqual(['full', null]);
  await second.cue.get().toast.action.run();
  await second.centre.tap(reminder, 'full');
  second.reminders.stop();
  second.centre.tapWhileClosed(reminder, 'full');

  const third = await restart();
  expect(third.statusOn('2027-01-21')).toBe('unmarked');
  await third.centre.tap({ id: 'push', data: { type: 'nudge' } });
  expect([third.centre.get().unsettled.id, third.cue.get()]).toEqual(['push', null]);
});

test('the daily reminder names what is open and at risk, and goes once all is marked', async () => {
  const habits = [
    lived({ goal: pages(20, 2), days: 'FF..' }),
    lived({ order: 1, name: 'No sugar', kind: 'break', goal: STOP }),
  ];
  const { store, clock, centre, cue, mark, next, replanned } = await started({
    habits,
    pro: false,
  });
  expect(await replanned()).toEqual([]);
  await setDailyReminder(store, '20:00');
  expect(await replanned()).toHaveLength(21);
  const both = next();
  expect(both).toMatchObject({
    title: '2 habits are still open',
    body: 'Read · No sugar\nRead: Just 2 pages keeps your streak',
  });
  await mark(TAP, 1);
  await replanned();
  expect(next()).toMatchObject({ body: 'Just 2 pages keeps your streak', buttons: 'build' });

  clock.set('2027-01-22T00:20Z');
  await centre.tap(both);
  expect(cue.get().open).toEqual({ name: 'HabitDay', params: { habitId: idOf(0), day: TODAY } });
  await replanned();
  expect(centre.get().shown).toHaveLength(1);
  await mark(TAP);
  await replanned();
  expect(centre.get().shown).toEqual([]);
});

test('after a lapse the earliest time serves as the daily one, and all return with Pro', async () => {
  const habits = [
    lived({ reminders: at('21:00') }),
    lived({ order: 1, reminders: at('18:00', '10:30') }),
  ];
  const { store, times, replanned, setPlan } = await started({ habits });
  const withPro = times();
  for (let lapse = 0; lapse < 2; lapse++) {
    await setPlan('free');
    expect((await replanned()).slice(0, 2)).toEqual(['01-21T10:30', '01-22T10:30']);
    await setDailyReminder(store, '19:00');
    expect((await replanned())[0]).toBe('01-21T19:00');
    await setDailyReminder(store, null);
    expect(await replanned()).toEqual([]);
    await setPlan('pro');
    expect(await replanned()).toEqual(withPro);
  }
});

test('no permission, a refusing system and a wrong clock each end well', async () => {
  const { centre, clock, ports, reminders, replanned } = await reading();
  centre.change({ permission: 'askable', pending: [] });
  expect([await replanned(), reminders.permission.get()]).toEqual([[], 'askable']);

  vi.spyOn(ports.notifications, 'schedule').mockRejectedValueOnce(new Error('Failed to schedule'));
  await reminders.askPermission();
  expect([centre.get().pending.length, reminders.failed.get()]).toEqual([20, true]);
  const whole = await replanned();
  expect([whole.length, reminders.failed.get()]).toEqual([21, false]);

  clock.set('1970-01-01T00:00Z');
  expect(await replanned()).toEqual(whole);
});
