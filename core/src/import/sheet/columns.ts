import type { Reading } from '../reading';
import { checkLimit } from '../refusals';
import { cellOf, widthOf, type Table } from '../table/table';
import { headingOf, unitOf } from '../vocabulary';
import { spellMark } from './typedMarks';

export interface Column {
  index: number;
  name: string;
  heading: ReturnType<typeof headingOf>;
  /** How often each text occurs, for the first so many different ones. */
  tally: Map<string, number>;
  /** The cells that hold anything, tallied or not. */
  filled: number;
  holds: 'nothing' | 'marks' | 'text';
  /** The digits of the numbers in the tally. */
  numbers: string[];
}

const MAX_TALLIED = 300;
/** Room for the dates, notes and totals beside a sheet's habits. */
const OTHER_COLUMNS = 20;

/** What each column holds, since a heading alone cannot say whether "Activity" is a habit. */
export async function surveyColumns({ header, rows }: Table, reading: Reading): Promise<Column[]> {
  const width = widthOf(header);
  checkLimit('tooManyHabits', width - OTHER_COLUMNS);
  reading.progress.begin('marks', rows.length * (2 * width + 2));
  const tallies = Array.from({ length: width }, () => ({
    tally: new Map<string, number>(),
    filled: 0,
  }));
  await reading.progress.each(
    rows,
    (row) =>
      tallies.forEach((column, index) => {
        const text = cellOf(row, index);
        if (text === '') return;
        const count = column.tally.get(text) ?? 0;
        if (count > 0 || column.tally.size < MAX_TALLIED) column.tally.set(text, count + 1);
        column.filled++;
      }),
    width,
  );

  const columns: Column[] = [];
  for (const [index, { tally, filled }] of tallies.entries()) {
    const numbers: string[] = [];
    let lead = 0;
    for (const [text, count] of tally) {
      const typed = spellMark(text);
      lead += typed === null ? -count : count;
      if (typed !== null && typeof typed === 'object') numbers.push(typed.digits);
    }
    const name = cellOf(header, index);
    const holds = tally.size === 0 ? 'nothing' : lead >= 0 ? 'marks' : 'text';
    columns.push({ index, name, heading: headingOf(name), tally, filled, holds, numbers });
    await reading.progress.spend(tally.size);
  }
  return columns;
}

/** The unit in a heading such as `Run (km)` or `Minutes`, for a column with amounts. */
export function unitIn({ name, numbers }: Column): string | undefined {
  if (numbers.every((digits) => digits === '0' || digits === '1')) return undefined;
  return /[([](\p{L}{1,20})\.?[)\]]$/u.exec(name.normalize('NFKC'))?.[1] ?? unitOf(name);
}

export function noteUnused(columns: readonly Column[], line: number, reading: Reading): void {
  for (const { name, holds, tally } of columns) {
    const [firstCell = ''] = tally.keys();
    if (holds !== 'nothing') reading.skipped.add('column', name || firstCell, line);
  }
}
