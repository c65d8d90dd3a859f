import fc from 'fast-check';
import { parseIsoDate, WEEKDAYS } from './days';
import { newHabit, PLAIN_DRAFT } from './editing';
import { blankEntry, NO_MARK } from './entry';
import { statusOn } from './history';
import { decideMark } from './marks';

export const day = parseIsoDate;

/** A Monday. */
export const START = day('2027-01-04');

export const DAILY = { type: 'daily' };
export const CHECK = { type: 'check' };
export const STOP = { type: 'stop' };
export const weekly = (timesPerWeek, weekStart = 1) => ({
  type: 'timesPerWeek',
  timesPerWeek,
  weekStart,
});
export const pages = (target, minimum = null, step = null) => ({
  type: 'count',
  unit: 'pages',
  unitName: '',
  target,
  minimum,
  step,
});
export const coffees = (limit) => ({ type: 'limit', unit: 'custom', unitName: 'coffees', limit });
export const idOf = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

export function aDraft(changes = {}) {
  return { ...PLAIN_DRAFT, name: 'Read', ...changes };
}

export function aHabit({ order = 0, start = START, ...draft } = {}) {
  return newHabit(aDraft(draft), { id: idOf(order), order, start, weekStart: 1, now: 1 });
}

/** One letter a day from `from` on; spaces mean nothing. */
export function marks(letters, from = START) {
  return { from, letters: letters.replaceAll(' ', '') };
}

export const anySchedule = fc.oneof(
  fc.constant(DAILY),
  fc.subarray([...WEEKDAYS], { minLength: 1 }).map((weekdays) => ({ type: 'weekdays', weekdays })),
  fc
    .tuple(fc.integer({ min: 1, max: 6 }), fc.constantFrom(1, 6, 7))
    .map(([times, first]) => weekly(times, first)),
  fc
    .integer({ min: 2, max: 5 })
    .map((everyN) => ({ type: 'everyNDays', everyN, startDate: START })),
);

/** A habit with schedule changes and pauses, lived for up to 120 days. */
export const anyLife = fc
  .record({
    letters: fc.string({
      unit: fc.constantFrom(...'FFFFmmrx..'),
      minLength: 1,
      maxLength: 120,
      size: 'max',
    }),
    first: anySchedule,
    changes: fc.uniqueArray(fc.tuple(fc.integer({ min: 1, max: 120 }), anySchedule), {
      maxLength: 3,
      selector: ([offset]) => offset,
    }),
    pauses: fc.array(fc.tuple(fc.nat(120), fc.nat(10)), { maxLength: 2 }),
  })
  .map(({ letters, first, changes, pauses }) => ({
    habit: {
      ...aHabit(),
      schedules: [[0, first], ...changes.filter(([offset]) => offset < letters.length)]
        .sort(([a], [b]) => a - b)
        .map(([offset, rule]) => ({ from: START + offset, rule })),
      pauses: pauses.map(([offset, length]) => ({
        from: START + offset,
        to: START + offset + length,
        reason: 'user',
      })),
    },
    history: marks(letters),
    today: START + letters.length - 1,
  }));

/** A habit with an entry for each letter of `days`, the last of which is `today`. */
export function lived({ days = '.', today = '2027-01-21', ...changes } = {}) {
  const { letters } = marks(days);
  const start = day(today) - letters.length + 1;
  const habit = aHabit({ start, ...changes });
  const entries = [...letters].flatMap((letter, index) => {
    if (letter === '.') return [];
    const status = statusOn({ from: 0, letters }, index);
    const mark = decideMark(habit.goals[0].rule, NO_MARK, { type: 'choose', status });
    return { ...blankEntry(start + index), ...mark, updatedAt: (start + index - 1) * 86_400_000 };
  });
  return { habit, entries };
}
