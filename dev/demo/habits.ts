import { DAY_MS } from '@crews/contract/zones';
import {
  blankEntry,
  daysOf,
  decideMark,
  HABIT_COLORS,
  isBreakGoal,
  isDueOn,
  isWeekly,
  newHabit,
  NO_MARK,
  pauseHabit,
  PLAIN_DRAFT,
  ruleOn,
  weekdayOf,
  type CountGoal,
  type Day,
  type Draft,
  type Entry,
  type Habit,
  type HabitWithEntries,
  type MarkAction,
  type Status,
  type Unit,
} from '@crews/core';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { uniformInt } from 'pure-rand/distribution/uniformInt';

function count(unit: Unit, target: number, minimum: number): CountGoal {
  return { type: 'count', unit, unitName: '', target, minimum, step: null };
}

const choose = (status: Status): MarkAction => ({ type: 'choose', status });

interface Sample extends Partial<Draft> {
  age: number;
  /** For a challenge. */
  length?: number;
  /** How the last days went, ending with today. */
  lately?: MarkAction[];
  /** How many days ago it was archived. */
  archived?: number;
}

const [FULL, MINIMUM, OPEN] = [choose('full'), choose('minimum'), choose('unmarked')];

const SAMPLES: Sample[] = [
  { name: 'Read', age: 520, goal: count('pages', 20, 1), lately: [FULL, FULL] },
  { name: 'Stretch', age: 430, lately: [FULL, MINIMUM] },
  {
    name: 'Run',
    age: 400,
    goal: count('minutes', 30, 15),
    schedule: { type: 'timesPerWeek', timesPerWeek: 3, weekStart: 1 },
    lately: [{ type: 'count', count: 10 }],
  },
  {
    name: 'Spanish',
    kind: 'challenge',
    age: 18,
    length: 66,
    goal: count('minutes', 15, 5),
    lately: [FULL, OPEN, OPEN],
  },
  { name: 'No smoking', kind: 'break', age: 380, goal: { type: 'stop' }, lately: [FULL, OPEN] },
  { name: 'Water the plants', age: 120, schedule: { type: 'everyNDays', everyN: 3, startDate: 0 } },
  {
    name: 'Coffee',
    kind: 'break',
    age: 90,
    goal: { type: 'limit', unit: 'custom', unitName: 'cups', limit: 2 },
    lately: [FULL, { type: 'count', count: 1 }],
  },
  {
    name: 'Drink water',
    age: 60,
    goal: { ...count('custom', 8, 4), unitName: 'glasses', step: 1 },
    lately: [FULL, { type: 'count', count: 3 }],
  },
  {
    name: 'Walk to work',
    age: 200,
    goal: count('steps', 8000, 3000),
    schedule: { type: 'weekdays', weekdays: [1, 3, 5] },
  },
  { name: 'Cold shower', kind: 'challenge', age: 75, length: 30 },
  { name: 'Journal', age: 300, archived: 110 },
];

function dice(seed: number) {
  const generator = xoroshiro128plus(seed);
  return (sides: number) => uniformInt(generator, 0, sides - 1);
}

function usualDay(habit: Habit, day: Day, roll: number): MarkAction {
  const restsToday = isWeekly(ruleOn(habit.schedules, day)) && weekdayOf(day) % 2 === 0;
  if (!isDueOn(habit, day) || restsToday || roll < 5) return OPEN;
  if (roll < 9) return choose('missed');
  if (roll < 12) return choose('rest');
  return roll < 26 && !isBreakGoal(ruleOn(habit.goals, day)) ? MINIMUM : FULL;
}

function lived(
  sample: Sample,
  order: number,
  today: Day,
  roll: (sides: number) => number,
): HabitWithEntries {
  const { age, length, lately = [OPEN], archived, ...draft } = sample;
  const start = today - age;
  const made = newHabit(
    {
      ...PLAIN_DRAFT,
      color: HABIT_COLORS[order % HABIT_COLORS.length] ?? 'coral',
      end: length ? start + length - 1 : null,
      ...draft,
    },
    {
      id: `de300000-0000-4000-8000-${String(order).padStart(12, '0')}`,
      order,
      start,
      weekStart: 1,
      now: start * DAY_MS,
    },
  );
  const habit = archived ? pauseHabit(made, 'archive', today - archived, null) : made;
  const entries = daysOf({ from: start, to: today }).flatMap((day): Entry[] => {
    const action = lately.at(day - today - 1) ?? usualDay(habit, day, roll(100));
    if (action === OPEN) return [];
    const mark = decideMark(ruleOn(habit.goals, day), NO_MARK, action);
    // A day early, so that today's stamps lie in the past in every zone.
    return [{ ...blankEntry(day), ...mark, updatedAt: (day - 1) * DAY_MS + roll(DAY_MS / 3) }];
  });
  return { habit, entries };
}

/** Every kind of habit, schedule and state, with history up to today. */
export function demoHabits(today: Day): HabitWithEntries[] {
  const roll = dice(7);
  return SAMPLES.map((sample, order) => lived(sample, order, today, roll));
}

export function manyHabits({
  habits,
  years,
  today,
  seed,
}: {
  habits: number;
  years: number;
  today: Day;
  seed: number;
}): HabitWithEntries[] {
  const roll = dice(seed);
  const lasting = SAMPLES.filter(({ length, archived }) => !length && !archived);
  return Array.from({ length: habits }, (_, index) => {
    const sample = lasting[index % lasting.length];
    const aged = {
      ...sample,
      name: `Habit ${index + 1}`,
      age: Math.round(years * 365.25),
      lately: [OPEN],
    };
    return lived(aged, SAMPLES.length + index, today, roll);
  });
}
