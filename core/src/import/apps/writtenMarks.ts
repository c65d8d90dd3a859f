import type { Status } from '../../entry';
import type { Reading } from '../reading';
import type { SourceHabit, SourceMark } from '../sourceHabit';
import { numberReaderOf } from '../table/numbers';
import { cellOf, columnOf, requiredColumn, type Row, type Table } from '../table/table';
import { remembering } from '../wording';

/** Reads the rows of an app that writes a status word, and perhaps an amount beside it. */
export async function writtenMarks(
  table: Table,
  headings: { status: string; amount: string },
  statusOf: (word: string) => Status | undefined,
  reading: Reading,
): Promise<(row: Row, habit: SourceHabit) => SourceMark> {
  const statuses = requiredColumn(table, headings.status);
  const amounts = columnOf(table, headings.amount);
  const readStatus = remembering(statusOf);
  const readNumber = await numberReaderOf(table, amounts, reading);
  return (row, habit) => {
    const status = readStatus(cellOf(row, statuses));
    if (!status) return habit.unreadable(cellOf(row, statuses), row.line);
    const text = cellOf(row, amounts);
    const amount = text === '' ? null : readNumber(text, row.line);
    return { status, ...(Number.isNaN(amount) ? habit.unreadable(text, row.line) : { amount }) };
  };
}
