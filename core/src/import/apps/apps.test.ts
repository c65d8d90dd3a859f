import { expect, test } from 'vitest';
import { standingOf } from '../../habit';
import { CHECK, DAILY, day, pages, STOP, weekly } from '../../habit.fixture';
import {
  countsOf,
  HABIT_BULL,
  lettersByName,
  lettersOf,
  lines,
  previewOf,
  remarksOf,
  TODAY,
} from '../files.fixture';

const rulesOf = (dated) => dated.map(({ rule }) => rule);

test('HabitBull: repeats count once, a larger value makes amounts, and namesakes stay apart', async () => {
  const { habits } = await previewOf(
    lines(
      HABIT_BULL,
      'Walk,,Body,3/11/2027,0,Rain',
      'Walk,,Body,3/11/2027,1,Went later',
      'Walk,,Body,3/11/2027,1,Went later',
      'Walk,,Body,3/12/2027,-2150000000,Only a note',
      'Walk,,Body,3/13/2027,0,',
      'Walk,,Dog,3/13/2027,1,',
      'Walk,,Dog,3/14/2027,40,',
    ),
  );
  expect(habits.map(lettersOf)).toEqual(['F.x', 'FF']);
  expect(habits.map(countsOf)).toEqual([
    [null, null, null],
    [1, 40],
  ]);
  expect(habits[0].entries.map(({ note }) => note)).toEqual([
    'Rain\nWent later',
    'Only a note',
    '',
  ]);
  expect(remarksOf(habits[0])).toEqual({ category: ['Body'], duplicateDay: ['2027-03-11'] });
});

test('Streaks: a day with no record was not due, and a recorded miss was', async () => {
  const preview = await previewOf(
    lines(
      'entry_date,task_id,title,entry_type,quantity',
      '20270312,a,Gym,completed_manually,',
      '20270309,a,Gym,completed_auto,',
      '20270308,a,Gym,paused,',
      '20270311,b,Stairs,completed_auto,12',
      '20270312,b,Stairs,skipped_manually,',
      '20270313,b,Stairs,missed_auto,',
      '20270314,b,Stairs,missed_auto,',
    ),
  );
  expect(lettersByName(preview)).toEqual({ Gym: 'FrrFrr', Stairs: 'Frxx' });
  expect(preview.habits.map(({ streak }) => streak.current)).toEqual([2, 0]);
  expect(remarksOf(preview.habits[0]).valueUnreadable).toEqual(['paused']);
});

test('Habitica: scores are compared in time order, and old averages are only a baseline', async () => {
  const rows = [
    '2026-11-01 08:00:00,4',
    '2027-03-11 09:00:00,5',
    '2027-03-13 19:00:00,5.1',
    '2027-03-13 07:00:00,4.2',
    '2027-03-14 07:00:00,5.1',
  ];
  const preview = await previewOf(
    lines(
      'Task Name,Task ID,Task Type,Date,Value',
      rows.map((row) => `Floss,1,daily,${row}`),
    ),
  );
  expect(lettersByName(preview)).toEqual({ Floss: 'FxF' });
  expect(remarksOf(preview)).toHaveProperty('marksEstimated');
  expect(remarksOf(preview.habits[0])).toEqual({ historyAveraged: ['2026-11-01'] });
});

test('HabitKit: each completion has its own zone, goals are dated, and a clean run is kept', async () => {
  const done = (habitId, date, timezoneOffsetInMinutes, amountOfCompletions) => ({
    habitId,
    date,
    timezoneOffsetInMinutes,
    amountOfCompletions,
  });
  const goal = (startDate, type, perDay) => ({
    habitId: 'a',
    startDate,
    type,
    requiredNumberOfCompletions: 2,
    requiredNumberOfCompletionsPerDay: perDay,
  });
  const preview = await previewOf({
    habits: [
      { id: 'a', name: 'Scales', color: 'emerald' },
      { id: 'b', name: 'Sweets', isInverse: true },
    ],
    intervals: [goal('2027-03-12T22:59:59Z', 'week', 3), goal('2027-03-10T23:00:00Z', 'day', 1)],
    completions: [
      done('a', '2027-03-09T23:00:00.000Z', 60, 1),
      done('a', '2027-03-12T02:10:11.222333Z', -300, 1),
      done('a', '2027-03-12T05:00:00.000Z', -300, 0),
      done('a', '2027-03-13T00:00:00-05:00', -300, 2),
      done('a', '2027-03-14T05:00:00.000Z', -300, 3),
      done('b', '2027-03-11T12:00:00.000Z', 0, 1),
      done('gone', '2027-03-11T12:00:00.000Z', 0, 1),
      done('a', '2027-03-01T12:00:00.000Z', 0, 'many'),
    ],
  });
  const [scales, sweets] = preview.habits;
  expect(lettersByName(preview)).toEqual({ Scales: 'FF.mF', Sweets: 'xFFF' });
  expect(scales.habit).toMatchObject({
    color: 'green',
    goals: [{ rule: { target: 1 } }, { from: day('2027-03-13'), rule: { target: 3 } }],
  });
  expect(rulesOf(scales.habit.schedules)).toEqual([DAILY, weekly(2)]);
  expect(sweets).toMatchObject({
    completedDays: 0,
    streak: { current: 3 },
    habit: { goals: [{ rule: STOP }] },
  });
  expect(remarksOf(preview)).toEqual({
    markWithoutHabit: ['2027-03-11T12:00:00.000Z'],
    recordUnreadable: ['amountOfCompletions: many'],
  });
});

test('Table Habit: limits, rests, deleted records and deleted habits', async () => {
  const records = (...list) =>
    list.map(([record_type, record_value, is_deleted], index) => ({
      record_date: TODAY - 9 + index,
      record_type,
      record_value,
      is_deleted,
    }));
  const daily = { freq_type: 3, freq_custom: '[1,1]' };
  const preview = await previewOf({
    habits: [
      {
        name: 'Read',
        daily_goal: 20,
        daily_goal_extra: 40,
        daily_goal_unit: 'pages',
        freq_type: 1,
        freq_custom: '[3]',
        status: 3,
        records: records([1, 25], [1, 20, true], [2, 1], [0, 1], [1, 5]),
      },
      {
        name: 'Cola',
        type: 2,
        daily_goal: 0,
        daily_goal_extra: 2,
        ...daily,
        records: records([1, 0], [1, 2], [1, 3]),
      },
      { name: 'Gone', status: 2, ...daily },
      { name: 'Odd', daily_goal: 'n/a', ...daily, records: records([1, 1]) },
    ],
  });
  const [{ habit }] = preview.habits;
  expect(lettersByName(preview)).toEqual({ Read: 'F.r.m', Cola: 'FFx', Odd: 'F' });
  expect(rulesOf([...habit.goals, ...habit.schedules])).toEqual([pages(20, 5), weekly(3)]);
  expect(standingOf(habit, TODAY)).toBe('archived');
  expect(remarksOf(preview)).toEqual({
    habitDeleted: ['Gone'],
    valueUnreadable: ['Odd: daily_goal: n/a'],
  });
});

test('Habo: an amount meets the target of its own day', async () => {
  const events = (...list) =>
    Object.fromEntries(
      list.map(([type, ...rest], index) => [
        `2027-03-0${index + 1} 12:00:00.000Z`,
        [`DayType.${type}`, ...rest],
      ]),
    );
  const preview = await previewOf({
    habits: [
      {
        title: 'Read',
        twoDayRule: 0,
        habitType: 1,
        targetValue: 30,
        partialValue: 2,
        unit: 'pages',
        events: events(['progress', '', 10, 10], ['progress', '', 10, 20], ['progress', '', 0, 20]),
      },
      {
        title: 'Hum',
        twoDayRule: 1,
        habitType: 0,
        targetValue: 100,
        events: events(['Check', ''], ['Skip', ''], ['Fail', ''], ['Clear', 'Hoarse']),
      },
      { title: 'Gone', deleted_at: '2027-01-01T00:00:00Z' },
    ],
  });
  expect(lettersByName(preview)).toEqual({ Read: 'Fmx', Hum: 'Frx.' });
  expect(preview.habits.map(({ habit }) => rulesOf(habit.goals))).toEqual([
    [pages(10), pages(20, 10), pages(30)],
    [CHECK],
  ]);
});

test('Beaver: #skip is Rest, a month is judged when it is over, and the email goes nowhere', async () => {
  const ticks = ['01-04', '01-05', '02-01', '02-02'].map((date) => ({
    day: `2027-${date}`,
    done: true,
  }));
  const preview = await previewOf({
    data: {
      user_email: 'me@example.com',
      habits: [
        {
          name: 'Hike',
          period: { period_type: 'M', period_count: 1, target_count: 2 },
          records: ticks,
        },
        {
          name: 'Call',
          records: [
            { ...ticks[0], text: 'Ill #skip' },
            { ...ticks[1], done: false },
          ],
        },
      ],
    },
  });
  expect(preview.habits[0].streak).toMatchObject({ current: 2, since: day('2027-01-04') });
  expect(lettersOf(preview.habits[1])).toBe('r');
  expect(JSON.stringify(preview)).not.toContain('example.com');
});
