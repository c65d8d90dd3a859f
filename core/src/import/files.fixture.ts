import { strToU8, zipSync } from 'fflate';
import { toIsoDate } from '../days';
import { aHabit, day, idOf } from '../habit.fixture';
import { historyOf } from '../history';
import { readImport, writeCsv } from './index';

/** A Monday. */
export const TODAY = day('2027-03-15');
export const MOMENT = { today: TODAY, now: TODAY * 86_400_000 };

export function read(file, options = {}) {
  const text = typeof file === 'string' || file instanceof Uint8Array ? file : JSON.stringify(file);
  const bytes = typeof text === 'string' ? strToU8(text) : text;
  return readImport(bytes, { ...MOMENT, weekStart: 1, ...options });
}

export async function previewOf(file, options) {
  const result = await read(file, options);
  if (!result.preview) throw new Error(JSON.stringify(result));
  return result.preview;
}

export const lines = (...rows) => `${rows.flat().join('\n')}\n`;
export const lettersOf = ({ entries }) => historyOf(entries).letters;
export const countsOf = ({ entries }) => entries.map(({ count }) => count);

export function lettersByName({ habits }) {
  return Object.fromEntries(habits.map((it) => [it.habit.name, lettersOf(it)]));
}

/** Each remark's values, under its code. */
export function remarksOf({ skipped, adjusted }) {
  return Object.fromEntries(
    [...skipped, ...adjusted].map(({ code, places }) => [code, places.map(({ value }) => value)]),
  );
}

export function zipOf(files) {
  const entries = Object.entries(files).map(([path, text]) => [path, strToU8(text)]);
  return zipSync(Object.fromEntries(entries), { mtime: '2027-03-15T12:00:00', level: 1 });
}

export const LOOP_HABITS =
  'Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?';
export const HABIT_BULL = 'HabitName,HabitDescription,HabitCategory,CalendarDate,Value,CommentText';

/** Daily habits that end yesterday. `isDone` is asked about each habit and day in turn. */
export function aLife(habits, length, isDone) {
  const days = Array.from({ length }, (_, index) => TODAY - length + index);
  const dates = days.map(toIsoDate);
  return Array.from({ length: habits }, (_, order) => ({
    order,
    id: idOf(order),
    name: `Habit ${order}`,
    marks: days.map((day, index) => ({ day, date: dates[index], done: isDone(order, index) })),
  }));
}

const eachMark = (life, write) => life.flatMap((it) => it.marks.map((mark) => write(it, mark)));
const eachDay = (life, write) =>
  life[0].marks.map(({ date }, index) =>
    [date, ...life.map((it) => write(it.marks[index]))].join(),
  );
const namesOf = (life) => ['Date', ...life.map(({ name }) => name)].join();
const loopWord = ({ done }) => (done ? 'YES_MANUAL' : 'NO');

/** Writes a life as each app would, but for Loop's database. */
export const WRITERS = {
  loopZip: (life) =>
    zipOf({
      'Habits.csv': lines(
        LOOP_HABITS,
        life.map(({ order, name }) => `${order + 1},${name},YES_NO,,,1,1,#00897B,,,,false`),
      ),
      ...Object.fromEntries(
        life.map(({ order, name, marks }) => [
          `${order + 1} ${name}/Checkmarks.csv`,
          lines('Date,Value,Notes', marks.map((it) => `${it.date},${loopWord(it)},`).reverse()),
        ]),
      ),
    }),
  loopCheckmarks: (life) => lines(namesOf(life), eachDay(life, loopWord).reverse()),
  spreadsheet: (life) =>
    lines(
      namesOf(life),
      eachDay(life, ({ done }) => (done ? '✓' : 'no')),
    ),
  habitBull: (life) =>
    lines(
      HABIT_BULL,
      eachMark(life, ({ name }, { date, done }) => `${name},,,${date},${+done},`),
    ),
  streaks: (life) =>
    lines(
      'task_id,title,entry_type,entry_date',
      eachMark(life, ({ order, name }, { date, done }) =>
        [
          order,
          `"${name}"`,
          done ? 'completed_manually' : 'missed_auto',
          date.replaceAll('-', ''),
        ].join(),
      ),
    ),
  habitica: (life) => {
    const scores = life.map(() => 0);
    return lines(
      'Task Name,Task ID,Task Type,Date,Value',
      eachMark(life, ({ order, id, name }, { date, done }) =>
        [name, id, 'habit', `${date} 08:00:00`, (scores[order] += done ? 0.5 : -0.25)].join(),
      ),
    );
  },
  crewsCsv: (life) =>
    writeCsv(
      life.map(({ order, name, marks }) => ({
        habit: aHabit({ order, name, start: marks[0].day }),
        entries: marks.map(({ day, done }) => anEntry(day, done ? 'full' : 'missed')),
      })),
    ),
  habitKit: (life) =>
    JSON.stringify({
      habits: life.map(({ id, name }) => ({ id, name, archived: false })),
      completions: eachMark(life, ({ id }, { date, done }) => ({
        habitId: id,
        date: `${date}T05:00:00.000Z`,
        timezoneOffsetInMinutes: -300,
        amountOfCompletions: +done,
      })),
      intervals: life.map(({ id }) => ({
        habitId: id,
        startDate: '2017-01-01T05:00:00Z',
        type: 'day',
      })),
    }),
  tableHabit: (life) =>
    JSON.stringify({
      habits: life.map(({ name, marks }) => ({
        name,
        daily_goal: 1,
        freq_type: 3,
        freq_custom: '[1,1]',
        records: marks.map((it) => ({
          record_date: it.day,
          record_type: 1,
          record_value: +it.done,
        })),
      })),
    }),
  habo: (life) =>
    JSON.stringify(
      life.map(({ name, marks }) => ({
        title: name,
        twoDayRule: 1,
        events: Object.fromEntries(
          marks.map((it) => [
            `${it.date} 12:00:00.000Z`,
            [`DayType.${it.done ? 'check' : 'fail'}`, ''],
          ]),
        ),
      })),
    ),
  beaver: (life) =>
    JSON.stringify({
      habits: life.map(({ name, marks }) => ({
        name,
        period: { period_type: 'D', period_count: 1, target_count: 1 },
        records: marks.map(({ date, done }) => ({ day: date, done })),
      })),
    }),
};

/** An entry made on this phone. */
export function anEntry(date, status, changes = {}) {
  const updatedAt = date * 86_400_000;
  return { date, status, count: null, note: '', source: 'manual', updatedAt, ...changes };
}
