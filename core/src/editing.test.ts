import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ruleOn } from './dated';
import { canBecome, draftOf, draftSchema, editHabit, pauseHabit, resumeHabit } from './editing';
import { closureOf } from './editWindow';
import { standingOf, wasKeptDuring } from './habit';
import {
  aDraft,
  aHabit,
  anyLife,
  anySchedule,
  DAILY,
  marks,
  pages,
  START,
  weekly,
} from './habit.fixture';
import { outcomesIn } from './outcomes';
import { streakOf } from './streak';
import { skippedDate } from './travel';

const edit = (habit, changes, history, today) =>
  editHabit(habit, { ...draftOf(habit), ...changes }, history, today);

test.each([
  [{ name: '  ' }, 'name', 'textEmpty'],
  [{ name: 'x'.repeat(41) }, 'name', 'textTooLong'],
  [{ name: 'a\0b' }, 'name', 'textInvalid'],
  [{ name: 'a\ud800' }, 'name', 'textInvalid'],
  [{ goal: pages(0) }, 'goal.target', 'countZero'],
  [{ goal: pages(-1) }, 'goal.target', 'countNegative'],
  [{ goal: pages(1e9) }, 'goal.target', 'countTooLarge'],
  [{ goal: pages(NaN) }, 'goal.target', 'countInvalid'],
  [{ goal: pages(5, 6) }, 'goal.minimum', 'minimumAboveTarget'],
  [{ schedule: { type: 'weekdays', weekdays: [] } }, 'schedule.weekdays', 'noWeekday'],
  [{ kind: 'challenge', end: START - 1 }, 'end', 'endInPast'],
  [{ kind: 'challenge', end: START + 366 }, 'end', 'endTooFar'],
])('a draft with %j is refused', (changes, path, message) => {
  const { issues } = draftSchema(START).safeParse(aDraft(changes)).error;
  expect(issues.map((issue) => [issue.path.join('.'), issue.message])).toEqual([[path, message]]);
});

test('a name is as long as it looks', () => {
  expect(draftSchema(START).safeParse(aDraft({ name: '👩‍👩‍👧'.repeat(40) })).success).toBe(true);
});

test('an edit never changes a past day', () => {
  fc.assert(
    fc.property(anyLife, anySchedule, ({ habit, history, today }, schedule) => {
      fc.pre(today > START);
      const edited = edit(habit, { schedule, goal: pages(30, 15) }, history, today);
      const past = { from: START, to: today - 1 };
      expect(outcomesIn(edited, history, past, today)).toEqual(
        outcomesIn(habit, history, past, today),
      );
      expect(streakOf(edited, history, today - 1)).toEqual(streakOf(habit, history, today - 1));
      expect(ruleOn(edited.goals, today - 1)).toEqual(ruleOn(habit.goals, today - 1));
      expect(ruleOn(edited.goals, today)).toEqual(pages(30, 15));
    }),
    { numRuns: 500 },
  );
});

describe('a schedule edit', () => {
  const wednesday = START + 2;

  test('leaves earlier weekends unscheduled', () => {
    const history = marks('F.F.F..'.repeat(4));
    const habit = aHabit({ schedule: { type: 'weekdays', weekdays: [1, 3, 5] } });
    const daily = edit(habit, { schedule: DAILY }, history, START + 28);
    expect(streakOf(daily, history, START + 28).current).toBe(12);
  });

  test.each([
    [DAILY, weekly(3), 'FF', START + 7],
    [weekly(3, 7), DAILY, 'FF', START + 6],
    [weekly(3), weekly(4), 'FF', START + 7],
    [DAILY, weekly(3), '..F', wednesday],
  ])('from %o to %o after %s', (before, schedule, letters, from) => {
    const edited = edit(aHabit({ schedule: before }), { schedule }, marks(letters), wednesday);
    expect(edited.schedules.at(-1)).toEqual({ from, rule: schedule });
  });

  test('that is still waiting can be taken back', () => {
    const waiting = edit(aHabit(), { schedule: weekly(3) }, marks('FF'), wednesday);
    expect(edit(waiting, { schedule: DAILY }, marks('FF'), wednesday)).toEqual(aHabit());
  });

  test('to every few days counts on from the last due day', () => {
    const every = (everyN, startDate) => ({ type: 'everyNDays', everyN, startDate });
    const habit = aHabit({ schedule: every(3, START) });
    expect(edit(habit, { schedule: every(3, wednesday) }, marks('F'), wednesday)).toEqual(habit);
    expect(
      draftOf(edit(habit, { schedule: every(4, wednesday) }, marks('F'), wednesday)).schedule,
    ).toEqual(every(4, START));
  });
});

test('a build habit with a past keeps its kind', () => {
  expect(canBecome(aHabit(), 'break', marks('F'), START)).toBe(true);
  expect(canBecome(aHabit(), 'break', marks('F'), START + 1)).toBe(false);
  expect(canBecome(aHabit(), 'build', marks('F'), START + 1)).toBe(true);
});

test('archived time is a pause, and the habit shows only in the time it was kept', () => {
  const archived = pauseHabit(aHabit(), 'archive', START + 3, null);
  const back = resumeHabit(archived, 'archive', START + 100);
  expect([archived, back].map((habit) => standingOf(habit, START + 100))).toEqual([
    'archived',
    'active',
  ]);
  expect(streakOf(back, marks('FFF'), START + 100).current).toBe(3);
  const kept = [-40, 0, 40, 90].map((offset) =>
    wasKeptDuring(back, { from: START + offset, to: START + offset + 30 }),
  );
  expect(kept).toEqual([false, true, false, true]);
});

test('only today and yesterday are open', () => {
  const closures = [-1, 3, 4, 5, 6].map((offset) => closureOf(aHabit(), START + offset, START + 5));
  expect(closures).toEqual(['beforeStart', 'past', null, null, 'future']);
  expect(closureOf(aHabit(), 0, 0)).toBe('clockWrong');
});

test('a tap that is applied late is judged by how the habit stood on its day', () => {
  const locked = pauseHabit(aHabit(), 'plan', START + 3, null);
  expect([2, 3].map((offset) => closureOf(locked, START + offset, START + offset))).toEqual([
    null,
    'locked',
  ]);
});

test('the last day of a challenge is editable as yesterday, and then it is complete', () => {
  const end = START + 20;
  const challenge = aHabit({ kind: 'challenge', end });
  expect(closureOf(challenge, end, end + 1)).toBeNull();
  expect(closureOf(challenge, end + 1, end + 1)).toBe('afterEnd');
  expect(closureOf(challenge, end, end + 2)).toBe('completed');
});

test.each([
  ['Los Angeles to Sydney', -420, 600, 2, START + 1],
  ['New York to Tokyo, landing next day', -240, 540, 1, null],
  ['London to Paris, after two days away', 60, 120, 2, null],
  ['Sydney to Los Angeles', 600, -420, 2, null],
])('the date skipped from %s', (_, from, to, days, skipped) => {
  expect(skippedDate({ day: START, utcOffset: from }, { day: START + days, utcOffset: to })).toBe(
    skipped,
  );
});
