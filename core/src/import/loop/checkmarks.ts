import type { Reading } from '../reading';
import { ask, checkLimit, refuse } from '../refusals';
import { placeOf } from '../remarks';
import { datedRows } from '../table/datedRows';
import { spellDate } from '../table/dateSpellings';
import { cellOf, columnOf, widthOf, type Row, type Table } from '../table/table';
import { keyword } from '../wording';
import { CODES, loopValueOf, recordLoopColumn } from './values';

/** How often each text occurs in a column. */
type Tally = ReadonlyMap<string, number>;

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
export function isFromLoop(table: Table, tallies: readonly Tally[], reading: Reading): boolean {
  const dates = columnOf(table, 'Date');
  const cells = tallies.flatMap((tally, column) => (column === dates ? [] : [...tally]));
  if (dates < 0 || cells.length === 0) return false;
  if (cells.every(([text]) => SCORE.test(text))) refuse({ code: 'useWholeZip' });
  if (cells.some(([text]) => OWN_WORD.test(text))) return true;

  const codes = new Set<number>();
  let fitting = 0;
  let columns = 0;
  tallies.forEach((tally, column) => {
    const values = [...tally].map(([text, count]) => ({ value: codeOf(text), count }));
    if (column === dates || values.every(({ value }) => Number.isNaN(value))) return;
    columns++;
    for (const { value, count } of values) {
      codes.add(value);
      const isCode = value >= CODES.unknown && value <= CODES.skip;
      if (isCode || value >= LEAST_LIKELY_AMOUNT) fitting += count;
    }
  });
  // Loop fills every cell, and fills in a 1 only around a 2.
  const share = fitting / (columns * table.rows.length);
  if (codes.has(CODES.yesauto) && !codes.has(CODES.yesmanual)) return false;
  if (codes.has(CODES.unknown)) return share >= 0.75;
  if (share < 1 || !runsBackwards(table, dates)) return false;
  const endsInComma = table.header.cells.length > widthOf(table.header);
  const hasTicks = codes.has(CODES.yesmanual);
  if (endsInComma === hasTicks) return hasTicks;
  return reading.answers.fromLoop ?? ask({ code: 'fromLoop' });
}

/** People type "no" and "skip" too, so of Loop's words only UNKNOWN speaks for it. */
function codeOf(text: string): number {
  return /^(no|skip)$/.test(keyword(text)) ? NaN : loopValueOf(text);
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
function mendNames({ header, delimiter }: Table, width: number): Row {
  if (widthOf(header) <= width) return header;
  const cells: string[] = [];
  for (const cell of header.cells.slice(0, widthOf(header))) {
    cells.push(cell.startsWith(' ') && cells.length > 1 ? `${cells.pop()},${cell}` : cell);
  }
  if (cells.length !== width) {
    refuse({ code: 'columnsUnclear', ...placeOf(header.cells.join(delimiter), header.line) });
  }
  return { line: header.line, cells };
}

export async function readCheckmarks(table: Table, reading: Reading): Promise<void> {
  // One habit's own Checkmarks.csv has its name only on the folder around it.
  if (columnOf(table, 'Value') === 1 && columnOf(table, 'Notes') === 2) {
    refuse({ code: 'useWholeZip' });
  }
  const bare: Row[] = [];
  await reading.progress.each(table.rows, (row) => bare.push(withBareValues(row)));
  const width = bare.reduce((widest, row) => Math.max(widest, widthOf(row)), 0);
  checkLimit('tooManyHabits', width - 1);
  const header = mendNames(table, width);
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
