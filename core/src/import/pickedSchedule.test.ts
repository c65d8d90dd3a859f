import { expect, test } from 'vitest';
import { toIsoDate } from '../days';
import { DAILY, weekly } from '../habit.fixture';
import { historyOf } from '../history';
import { streakOf } from '../streak';
import { HABIT_BULL, lines, MOMENT, previewOf, TODAY } from './files.fixture';
import { planImport, suggestChoices } from './index';

/** A HabitBull file with a letter a day, the last being yesterday, a Sunday. */
function fileOf(days) {
  const letters = [...days.replaceAll(' ', '')];
  const rows = letters.flatMap((letter, index) =>
    letter === 'F' ? `Gym,,,${toIsoDate(TODAY - letters.length + index)},1,` : [],
  );
  return previewOf(lines(HABIT_BULL, rows));
}

const weekdays = (...weekdays) => ({ type: 'weekdays', weekdays });
const streakIn = ({ habit, entries }) => streakOf(habit, historyOf(entries), TODAY);

test.each([
  ['F.F.F.. F.F.F.. F...F.. F.F.F..', weekdays(1, 3, 5), 11],
  ['FFFFF.. FFFFF.. FFFFF..', weekdays(1, 2, 3, 4, 5), 15],
  ['FFFFFF. FFFFF.. FFFFFF. FFFFFF.', weekdays(1, 2, 3, 4, 5, 6), 23],
  ['F..F..F ..F..F. .F..F.. F..F..F', { type: 'everyNDays', everyN: 3 }, 10],
  ['FF...F. ..F.F.F .F.FF.F F..F.F. ..FF..F', weekly(3), 5],
  ['FFF.FFF FFFFF.F FFFFFFF F.FFFFF', DAILY, 25],
  ['FFFFFFF FF..... ....F.. FFFFF.F ...FFFF', DAILY, 4],
  ['F.F.F..', DAILY, 0],
])('%s suggests %o, which gives a streak of %i', async (days, schedule, current) => {
  const preview = await fileOf(days);
  const choices = suggestChoices(preview, [], 'free', TODAY);
  expect(choices[0].schedule).toMatchObject(schedule);
  const [step] = planImport(preview, choices, [], MOMENT);
  expect(streakIn(step).current).toBe(current);
  const again = suggestChoices(preview, [step.habit], 'free', TODAY);
  expect(planImport(preview, again, [step], MOMENT)).toMatchObject([
    { change: 'kept', entries: [] },
  ]);
});

test('a picked rhythm keeps the run of marks that sometimes came a day early', async () => {
  const preview = await fileOf('F..F.F..F.F..F.F..F.');
  const [{ habit }] = preview.habits;
  const schedule = { type: 'everyNDays', everyN: 3, startDate: TODAY };
  const [step] = planImport(preview, [{ id: habit.id, active: true, schedule }], [], MOMENT);
  expect(streakIn(step).since).toBe(habit.start);
});
