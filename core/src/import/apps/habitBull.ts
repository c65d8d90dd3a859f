import type { Reading } from '../reading';
import { datedRows } from '../table/datedRows';
import { numberReaderOf } from '../table/numbers';
import { cellOf, columnOf, requiredColumn, type Table } from '../table/table';
import { keyword, nameKey, remembering } from '../wording';

/** A cleared day holds the lowest 32-bit number, rounded in one way or another. */
const CLEARED = -2_000_000_000;

export async function readHabitBull(table: Table, reading: Reading): Promise<void> {
  const names = requiredColumn(table, 'HabitName');
  const values = requiredColumn(table, 'Value');
  const descriptions = columnOf(table, 'HabitDescription');
  const categories = columnOf(table, 'HabitCategory');
  const comments = columnOf(table, 'CommentText');
  const rows = await datedRows(table, requiredColumn(table, 'CalendarDate'), reading);
  const readNumber = await numberReaderOf(table, values, reading);
  const [keyOfName, keyOfText] = [remembering(nameKey), remembering(keyword)];

  reading.adjusted.add('scheduleUnknown');
  await reading.progress.each(rows, (row) => {
    const name = cellOf(row, names);
    const description = cellOf(row, descriptions);
    const category = cellOf(row, categories);
    // The file has no ids, so these are all that parts two habits of one name.
    const group = `${keyOfName(name)}\n${keyOfText(description)}\n${keyOfText(category)}`;
    const habit = reading.habitOf(group, () => ({ name, extras: { description, category } }));
    const value = cellOf(row, values);
    const amount = readNumber(value, row.line);
    const mark = Number.isNaN(amount)
      ? habit.unreadable(value, row.line)
      : { amount: amount < CLEARED ? null : amount };
    habit.record(row.day, mark, cellOf(row, comments), row.line);
  });
}
