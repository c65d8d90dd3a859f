import fc from 'fast-check';
import { expect, test } from 'vitest';
import { weekdayOf, WEEKDAYS } from '../days';
import { pauseHabit } from '../editing';
import { minuteOfDay } from '../habit';
import { aHabit, anyLife, marks, START, weekly } from '../habit.fixture';
import { statusOn } from '../history';
import { isDueOn } from '../outcomes';
import { streakOf } from '../streak';
import { planReminders, REMINDING_DAYS } from './planner';

const at = (time, weekdays = [...WEEKDAYS]) => ({ time, weekdays });
const kept = (changes, days = '') => ({ habit: aHabit(changes), history: marks(days) });
const plan = (habits, { day = START, minute = 0, room = 64, ...wishes } = {}) =>
  planReminders({ habits, plan: 'pro', daily: null, ...wishes }, { day, minute }, room);
const offsets = (planned) => planned.map(({ day }) => day - START);

test('a habit is reminded at its times and weekdays, once each, and only with Pro', () => {
  const habits = [kept({ reminders: [at('20:00', [1, 3]), at('08:00', [1]), at('20:00', [1])] })];
  const times = (planned) =>
    planned.slice(0, 3).map(({ day, minute }) => [day - START, minute / 60]);
  expect(times(plan(habits))).toEqual([
    [0, 8],
    [0, 20],
    [2, 20],
  ]);
  expect(times(plan(habits, { minute: 8 * 60 }))).toEqual([
    [0, 20],
    [2, 20],
    [7, 8],
  ]);
  expect(times(plan(habits, { daily: '20:00' }))).toEqual([
    [0, 8],
    [0, 20],
    [1, 20],
  ]);
  expect(plan(habits, { plan: 'free' })).toEqual([]);
});

test('a made week, a pause, a lock and the end of a challenge are quiet', () => {
  const daily = '20:00';
  const twice = kept({ schedule: weekly(2) }, 'Fm');
  expect(offsets(plan([twice], { daily, day: START + 2 }))[0]).toBe(7);
  const pausedFor = (reason, to) => [{ ...kept(), habit: pauseHabit(aHabit(), reason, START, to) }];
  expect(offsets(plan(pausedFor('user', START + 59), { daily }))[0]).toBe(60);
  expect(plan(pausedFor('plan', null), { daily })).toEqual([]);
  expect(plan(pausedFor('archive', null), { daily })).toEqual([]);
  expect(offsets(plan([kept({ kind: 'challenge', end: START + 2 })], { daily }))).toEqual([
    0, 1, 2,
  ]);
});

test('500 reminders a day fit in 64 places, leave out no habit and last three weeks', () => {
  const habits = Array.from({ length: 50 }, (_, order) =>
    kept({
      order,
      reminders: Array.from({ length: 10 }, (_, hour) => at(`1${hour}:${order + 10}`)),
    }),
  );
  const planned = plan(habits);
  expect(planned).toHaveLength(64);
  for (let day = START; day < START + REMINDING_DAYS; day++) {
    const ofDay = planned.filter((it) => it.day === day);
    expect(ofDay[0].minute).toBe(minuteOfDay('10:10'));
    expect(new Set(ofDay.flatMap((it) => it.habits)).size).toBe(50);
  }
});

test('whatever was lived, reminders fit, lie ahead and speak only of open days', () => {
  const anyReminder = fc.record({
    time: fc.constantFrom('00:00', '07:30', '20:00', '23:59'),
    weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
  });
  const wishes = fc.record({
    life: anyLife,
    reminders: fc.array(anyReminder, { maxLength: 10 }),
    minute: fc.nat(1439),
    room: fc.nat(64),
  });
  fc.assert(
    fc.property(wishes, ({ life: { history, today, ...life }, reminders, minute, room }) => {
      const habit = { ...life.habit, reminders };
      const planned = plan([{ habit, history }], { day: today, minute, room });
      expect(planned.length).toBeLessThanOrEqual(room);
      let last = today * 1440 + minute;
      for (const { day, atRisk, ...it } of planned) {
        expect(day * 1440 + it.minute).toBeGreaterThan(last);
        last = day * 1440 + it.minute;
        expect([isDueOn(habit, day), statusOn(history, day)]).toEqual([true, 'unmarked']);
        expect(reminders.flatMap(({ weekdays }) => weekdays)).toContain(weekdayOf(day));
        expect(atRisk !== undefined).toBe(streakOf(habit, history, day).atRisk);
      }
    }),
  );
});
