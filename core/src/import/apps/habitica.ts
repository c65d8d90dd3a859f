import { monthSpan, toIsoDate, type Day } from '../../days';
import type { Reading } from '../reading';
import type { SourceHabit } from '../sourceHabit';
import { datedRows } from '../table/datedRows';
import { timeIn } from '../table/dateSpellings';
import { plainNumber } from '../table/numbers';
import { cellOf, requiredColumn, type Table } from '../table/table';
import { keyword, nameKey, remembering } from '../wording';

interface Score {
  day: Day;
  time: number;
  value: number;
  line: number;
}

/** Habitica folds history that is older than this into one average for each month or year. */
const DETAILED_DAYS = 60;

function isAverage(scores: readonly Score[], index: number, day: Day, newest: Day): boolean {
  if (newest - day <= DETAILED_DAYS) return false;
  const before = scores[index - 1]?.day ?? -Infinity;
  const after = scores[index + 1]?.day ?? Infinity;
  return after - before > 28 && before < monthSpan(day).from && after > monthSpan(day).to;
}

/** The file holds a running score, so a rise is taken for a tick and a fall for a miss. */
function recordScores(habit: SourceHabit, scores: Score[], newest: Day): void {
  // A daily loses its points on the morning after.
  const lag = habit.description.recordsMisses ? 1 : 0;
  scores.sort((a, b) => a.day - b.day || a.time - b.time || a.line - b.line);
  scores.forEach(({ day, value, line }, index) => {
    const previous = scores[index - 1]?.value ?? 0;
    if (isAverage(scores, index, day, newest)) {
      habit.skipped.add('historyAveraged', toIsoDate(day), line);
    } else if (value > previous) habit.record(day, { status: 'full' }, '', line);
    else if (value < previous) habit.record(day - lag, { status: 'missed' }, '', line);
  });
}

export async function readHabitica(table: Table, reading: Reading): Promise<void> {
  const names = requiredColumn(table, 'Task Name');
  const ids = requiredColumn(table, 'Task ID');
  const types = requiredColumn(table, 'Task Type');
  const dates = requiredColumn(table, 'Date');
  const values = requiredColumn(table, 'Value');
  const keyOf = remembering(nameKey);
  const scores = new Map<SourceHabit, Score[]>();
  let newest = -Infinity;

  reading.adjusted.add('marksEstimated');
  reading.adjusted.add('scheduleUnknown');
  await reading.progress.each(await datedRows(table, dates, reading), (row) => {
    const { day, line } = row;
    const name = cellOf(row, names);
    const key = keyOf(cellOf(row, ids) || name);
    const habit = reading.habitOf(key, () => ({
      name,
      key,
      recordsMisses: keyword(cellOf(row, types)) === 'daily',
    }));
    if (!scores.has(habit)) scores.set(habit, []);
    const value = plainNumber(cellOf(row, values));
    if (Number.isNaN(value)) habit.unreadable(cellOf(row, values), line);
    else scores.get(habit)?.push({ day, time: timeIn(cellOf(row, dates)), value, line });
    if (day > newest && day <= reading.today + 1) newest = day;
  });
  for (const [habit, own] of scores) {
    recordScores(habit, own, newest);
    await reading.progress.spend(own.length);
  }
  // A row that changes no score is no mark, but shows that the old app saw its day.
  reading.newest = newest;
}
