import type { Status } from '../../entry';
import type { Reading } from '../reading';
import { datedRows } from '../table/datedRows';
import { cellOf, columnOf, requiredColumn, type Table } from '../table/table';
import { keyword, nameKey, remembering } from '../wording';
import { writtenMarks } from './writtenMarks';

function statusOf(entryType: string): Status | undefined {
  const word = keyword(entryType);
  if (word.startsWith('completed')) return 'full';
  if (word.startsWith('missed')) return 'missed';
  return word.startsWith('skipped') ? 'rest' : undefined;
}

export async function readStreaks(table: Table, reading: Reading): Promise<void> {
  const ids = requiredColumn(table, 'task_id');
  const titles = requiredColumn(table, 'title');
  const notes = columnOf(table, 'notes');
  const headings = { status: 'entry_type', amount: 'quantity' };
  const markOf = await writtenMarks(table, headings, statusOf, reading);
  const rows = await datedRows(table, requiredColumn(table, 'entry_date'), reading);
  const keyOf = remembering(nameKey);

  reading.adjusted.add('scheduleUnknown');
  await reading.progress.each(rows, (row) => {
    const id = keyOf(cellOf(row, ids));
    const name = cellOf(row, titles);
    // Ids are short and may start again on another phone, so alone they could match a stranger.
    const describe = () => ({ name, key: `${id} ${keyOf(name)}`, recordsMisses: true });
    const habit = reading.habitOf(id || keyOf(name), describe);
    habit.record(row.day, markOf(row, habit), cellOf(row, notes), row.line);
  });
}
