import { expect, test } from 'vitest';
import { aHabit, day, marks } from './habit.fixture';
import { checkpointOf, streakOf } from './streak';
import cases from './streak.cases.json';

test.each(cases)('$name', ({ schedule, start, days, current, best }) => {
  const from = day(start);
  const { letters } = marks(days);
  const habit = {
    ...aHabit({
      start: from,
      schedule: { ...schedule, startDate: day(schedule.startDate ?? start) },
    }),
    pauses: [...letters.matchAll(/p+/g)].map((run) => ({
      from: from + run.index,
      to: from + run.index + run[0].length - 1,
    })),
  };
  const history = marks(letters.replaceAll('p', '.'), from);
  const today = from + letters.length - 1;

  expect(streakOf(habit, history, today)).toMatchObject({ current, best });
  const checkpoint = checkpointOf(habit, history, today);
  expect(streakOf(habit, history, today, checkpoint)).toMatchObject({ current, best });
});
