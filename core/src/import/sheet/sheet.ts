import { isFromLoop, readCheckmarks } from '../loop/checkmarks';
import type { Reading } from '../reading';
import { checkLimit, refuse } from '../refusals';
import { datedRows, type DatedRow } from '../table/datedRows';
import { numberReader, type ReadNumber } from '../table/numbers';
import { cellOf, widthOf, type Table } from '../table/table';
import { headingOf } from '../vocabulary';
import { noteUnused, surveyColumns, unitIn, type Column } from './columns';
import type { SheetStart } from './header';
import { readRowPerMark, rolesOf } from './rowPerMark';
import { spellMark, typedMarks } from './typedMarks';

/** Turns a sheet with a row per habit into one with a column per habit and the dates first. */
function transpose({ delimiter, header, rows }: Table): Table {
  checkLimit('tooManyHabits', rows.length);
  const width = rows.reduce((widest, row) => Math.max(widest, widthOf(row)), widthOf(header));
  const turned = Array.from({ length: width }, (_, column) => ({
    line: header.line,
    cells: [header, ...rows].map((row) => cellOf(row, column)),
  })).filter((row) => widthOf(row) > 0);
  const names =
    turned.find((row) => headingOf(cellOf(row, 0)) === 'habit') ??
    turned.find(({ cells }) => cells.slice(1, 3).some((cell) => spellMark(cell) === null)) ??
    refuse({ code: 'unrecognised' });
  return { delimiter, header: names, rows: turned.filter((row) => row !== names) };
}

/** Returns the columns that it used. `lines` gives the line of each where the sheet was turned. */
async function readColumnPerHabit(
  rows: readonly DatedRow[],
  columns: readonly Column[],
  lines: readonly number[],
  readNumber: ReadNumber,
  reading: Reading,
): Promise<(Column | undefined)[]> {
  const habits = columns.filter(
    ({ name, heading, holds }) =>
      name !== '' &&
      heading !== 'bookkeeping' &&
      heading !== 'date' &&
      (holds === 'marks' || (holds === 'nothing' && !heading)),
  );
  // A note beside several habits belongs to none of them.
  const notes = columns.find(
    ({ heading, holds }) => habits.length === 1 && heading === 'note' && holds === 'text',
  );
  for (const column of habits) {
    const habit = reading.addHabit({ name: column.name, unit: unitIn(column) });
    const markOf = typedMarks(habit, column.tally.keys(), readNumber);
    await reading.progress.each(rows, (row) => {
      const line = lines[column.index] ?? row.line;
      const mark = markOf(cellOf(row, column.index), line);
      habit.record(row.day, mark, notes && cellOf(row, notes.index), line);
    });
  }
  return [...habits, notes];
}

/** Reads a table that no app's headings claim. */
export async function readSheet(
  written: Table,
  layout: SheetStart['dates'],
  reading: Reading,
): Promise<'spreadsheet' | 'loopCheckmarks'> {
  if (written.rows.length === 0) refuse({ code: 'noHabits' });
  const turned = layout === 'across';
  const table = turned ? transpose(written) : written;
  const dates = turned ? 0 : layout;
  const surveyed = await surveyColumns(table, reading);
  if (!turned && isFromLoop(table, surveyed, reading)) {
    await readCheckmarks(table, reading);
    return 'loopCheckmarks';
  }

  const rows = await datedRows(table, dates, reading);
  const columns = surveyed.filter(({ index }) => index !== dates);
  const samples = columns.flatMap(({ holds, numbers }) => (holds === 'marks' ? numbers : []));
  const readNumber = numberReader(samples, table.delimiter, reading);
  const roles = turned ? undefined : rolesOf(columns);
  const lines = turned ? [written.header, ...written.rows].map(({ line }) => line) : [];
  if (roles) await readRowPerMark(rows, roles, readNumber, reading);
  const used = roles
    ? Object.values(roles)
    : await readColumnPerHabit(rows, columns, lines, readNumber, reading);
  noteUnused(
    columns.filter((column) => !used.includes(column)),
    table.header.line,
    reading,
  );
  reading.adjusted.add('scheduleUnknown');
  return 'spreadsheet';
}
