import type { Reading } from '../reading';
import { ask, refuse } from '../refusals';
import { placeOf } from '../remarks';
import type { Column } from '../sheet/columns';
import { datedRows } from '../table/datedRows';
import { spellDate } from '../table/dateSpellings';
import { cellOf, columnOf, widthOf, type Row, type Table } from '../table/table';
import { CODES, loopValueOf, recordLoopColumn } from './values';

const OWN_WORD = /^(yes[ _]?(manual|auto)$|entry\(timestamp)/i;
const SCORE = /^[01][.,]\d{4}$/;
const LEAST_LIKELY_AMOUNT = 100;

/** Whether the first rows could be consecutive days, newest first, in any reading of the dates. */
function runsBackwards({ rows }: Table, dates: number): boolean {
  const readings = rows.slice(0, 5).map((row) => {
    const date = spellDate(cellOf(row, dates));
    return typeof date === 'number' ? [date] : Object.values(date ?? {});
  });
  return readings
    .slice(1)
    .every((days, index) => days.some((day) => readings[index]?.includes(Number(day) + 1)));
}

/**
 * Tells Loop's Checkmarks.csv from someone's own sheet, which has the same shape. It matters,
 * because to Loop 1 is no tick and 5000 is five.
 */
export function isFromLoop(table: Table, surveyed: readonly Column[], reading: Reading): boolean {
  const dates = columnOf(table, 'Date');
  const columns = surveyed.filter(({ index }) => index !== dates);
  const texts = columns.flatMap(({ tally }) => [...tally.keys()]);
  if (dates < 0 || texts.length === 0) return false;
  if (texts.every((text) => SCORE.test(text))) refuse({ code: 'useWholeZip' });
  if (texts.some((text) => OWN_WORD.test(text))) return true;

  // Loop fills every cell, and fills in a 1 only around a 2.
  const counts = columns.map(countLoopValues).filter((count) => count > 0);
  const marked = columns.filter(({ holds }) => holds === 'marks').length;
  const cells = Math.max(counts.length, marked, 1) * table.rows.length;
  const share = counts.reduce((sum, count) => sum + count, 0) / cells;
  const codes = new Set(texts.map(loopValueOf));
  if (codes.has(CODES.yesauto) && !codes.has(CODES.yesmanual)) return false;
  if (codes.has(CODES.unknown)) return share >= 0.75;
  if (share < 1 || !runsBackwards(table, dates)) return false;
  const endsInComma = table.header.cells.length > widthOf(table.header);
  const hasTicks = codes.has(CODES.yesmanual);
  if (endsInComma === hasTicks) return hasTicks;
  return reading.answers.fromLoop ?? ask({ code: 'fromLoop' });
}

/** How many of a column's cells Loop could have written, going by those that were tallied. */
function countLoopValues({ tally, filled }: Column): number {
  let tallied = 0;
  let fitting = 0;
  for (const [text, count] of tally) {
    const value = loopValueOf(text);
    const isCode = value >= CODES.unknown && value <= CODES.skip;
    tallied += count;
    if (isCode || value >= LEAST_LIKELY_AMOUNT) fitting += count;
  }
  return fitting && (fitting * filled) / tallied;
}

/** Loop 2.0 wrote `Entry(timestamp=…, value=2)`, and the comma parts it into two cells. */
function withBareValues(row: Row): Row {
  if (!row.cells.some((cell) => cell.includes('='))) return row;
  const cells = row.cells
    .filter((cell) => !/^\s*entry\([^)]*$/i.test(cell))
    .map((cell) => /value=(-?\d+)/i.exec(cell)?.[1] ?? cell);
  return { line: row.line, cells };
}

/** Older versions leave a comma in a name unquoted. The space after it shows where to mend it. */
function mendNames({ header, delimiter, rows }: Table): Row {
  const width = rows.reduce((widest, row) => Math.max(widest, widthOf(row)), 0);
  if (widthOf(header) <= width) return header;
  const cells: string[] = [];
  for (const cell of header.cells.slice(0, widthOf(header))) {
    cells.push(cell.startsWith(' ') && cells.length > 1 ? `${cells.pop()},${cell}` : cell);
  }
  if (cells.length === width) return { line: header.line, cells };
  return refuse({ code: 'columnsUnclear', ...placeOf(header.cells.join(delimiter), header.line) });
}

export async function readCheckmarks(table: Table, reading: Reading): Promise<void> {
  // One habit's own Checkmarks.csv has its name only on the folder around it.
  if (columnOf(table, 'Value') === 1 && columnOf(table, 'Notes') === 2) {
    refuse({ code: 'useWholeZip' });
  }
  const bare: Row[] = [];
  await reading.progress.each(table.rows, (row) => bare.push(withBareValues(row)));
  const header = mendNames({ ...table, rows: bare });
  const dates = columnOf({ header }, 'Date');
  const rows = await datedRows({ header, rows: bare }, dates, reading, true);

  reading.adjusted.add('scheduleUnknown');
  for (let values = 0; values < widthOf(header); values++) {
    if (values === dates) continue;
    const name = cellOf(header, values);
    if (rows.some((row) => !Number.isNaN(loopValueOf(cellOf(row, values))))) {
      await recordLoopColumn(reading.addHabit({ name }), rows, { values }, reading);
    } else if (name !== '') reading.skipped.add('column', name, header.line);
  }
}
