import type { Status } from '../../entry';
import type { SourceHabit, SourceMark } from '../sourceHabit';
import { plainNumber } from '../table/numbers';
import { cellOf, type Row } from '../table/table';
import { remembering } from '../wording';

/** Reads the rows of an app that writes a status word, and perhaps an amount beside it. */
export function writtenMarks(
  statuses: number,
  statusOf: (word: string) => Status | undefined,
  amounts: number,
): (row: Row, habit: SourceHabit) => SourceMark {
  const readStatus = remembering(statusOf);
  const readAmount = remembering((text) => (text === '' ? null : plainNumber(text)));
  return (row, habit) => {
    const status = readStatus(cellOf(row, statuses));
    if (!status) return habit.unreadable(cellOf(row, statuses), row.line);
    const amount = readAmount(cellOf(row, amounts));
    if (!Number.isNaN(amount)) return { status, amount };
    return { ...habit.unreadable(cellOf(row, amounts), row.line), status };
  };
}
