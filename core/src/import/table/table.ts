import Papa from 'papaparse';
import { BYTES_PER_WORK, type Progress } from '../progress';
import type { Reading } from '../reading';
import { checkLimit, refuse } from '../refusals';
import { placeOf } from '../remarks';
import { keyword } from '../wording';

export interface Row {
  line: number;
  /** As written, spaces included. */
  cells: string[];
}

export interface Table {
  delimiter: string;
  header: Row;
  rows: Row[];
}

/** Text is decoded and split a slice at a time, and no row may be longer than one. */
const SLICE = 256 * 1024;
const CELLS_PER_MARK = 15;
const OPENING_ROWS = 40;
const MAX_APP_COLUMNS = 30;

export function cellOf(row: Row, column: number): string {
  return row.cells[column]?.trim() ?? '';
}

/** The number of cells up to the last that holds anything. */
export function widthOf({ cells }: Row): number {
  let width = cells.length;
  while (width > 0 && cells[width - 1]?.trim() === '') width--;
  return width;
}

/** The column under this heading, or -1, where every cell is empty. */
export function columnOf({ header }: Pick<Table, 'header'>, heading: string): number {
  const wanted = keyword(heading);
  return header.cells.findIndex((cell) => keyword(cell) === wanted);
}

export function requiredColumn(table: Table, heading: string): number {
  const column = columnOf(table, heading);
  if (column < 0) refuse({ code: 'columnMissing', ...placeOf(heading, table.header.line) });
  return column;
}

export async function decodeText(bytes: Uint8Array, progress: Progress): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  for (let from = 0; from < bytes.length; from += SLICE) {
    const chunk = bytes.subarray(from, from + SLICE);
    try {
      parts.push(decoder.decode(chunk, { stream: from + SLICE < bytes.length }));
    } catch {
      refuse({ code: 'notUtf8' });
    }
    await progress.spend(chunk.length / BYTES_PER_WORK);
  }
  return parts.join('');
}

/** Cells are trimmed, so a line feed serves for Windows' line ends too, and for a mix of both. */
function newlineOf(text: string): '\r' | '\n' {
  return /\r*\n|\r/.exec(text.slice(0, SLICE))?.[0] === '\r' ? '\r' : '\n';
}

/** The first rows under each delimiter that a spreadsheet may have used, to find the header in. */
export function openingsOf(text: string): Pick<Table, 'delimiter' | 'rows'>[] {
  const opening = text.slice(0, SLICE);
  const newline = newlineOf(opening);
  return ['\t', ';', ','].map((sign) => {
    // A quote opens a cell only right after the delimiter, so a space before it must be part of that.
    const unquoted = opening.replace(/"[^"]*"/g, '"');
    const spaced = unquoted.includes(`${sign} "`) && !new RegExp(`${sign}\\S`).test(unquoted);
    const delimiter = spaced ? `${sign} ` : sign;
    const { data } = Papa.parse<string[]>(opening, { delimiter, newline, preview: OPENING_ROWS });
    const rows = data.map((cells, index) => ({ line: index + 1, cells }));
    return { delimiter, rows: rows.filter((row) => widthOf(row) > 0) };
  });
}

/** Every row that holds anything. A stray quote swallows the rows after it, so it is refused. */
export async function parseRows(
  text: string,
  delimiter: string,
  progress: Progress,
): Promise<Row[]> {
  const newline = newlineOf(text);
  const rows: Row[] = [];
  let line = 0;
  let widest = 0;
  for (let from = 0; from < text.length;) {
    const slice = text.slice(from, from + SLICE);
    const parsed: Papa.ParseStepResult<string[]>[] = [];
    Papa.parse<string[]>(slice, { delimiter, newline, step: (row) => parsed.push(row) });
    // The slice's last row is cut short, so the next slice begins with it.
    const isLast = from + SLICE >= text.length;
    if (!isLast) parsed.pop();
    const used = isLast ? slice.length : parsed[parsed.length - 1]?.meta.cursor;
    if (!used) refuse({ code: 'brokenRow', ...placeOf(slice, line + 1) });

    for (const { data: cells, errors } of parsed) {
      const row = { line: ++line, cells };
      if (errors.length > 0) refuse({ code: 'brokenRow', ...placeOf(cells.join(delimiter), line) });
      if (widthOf(row) === 0) continue;
      rows.push(row);
      if (cells.length > widest) widest = cells.length;
    }
    checkLimit('tooManyMarks', rows.length * Math.max(1, widest / CELLS_PER_MARK));
    // Excel may write out every empty row of its sheet, which has just over a million.
    checkLimit('tooManyMarks', line / 2);
    from += used;
    await progress.spend(used / BYTES_PER_WORK);
  }
  return rows;
}

/** Titles and other rows above the header are no part of the table. */
export async function parseTable(
  text: string,
  { delimiter, header }: Omit<Table, 'rows'>,
  { progress }: Reading,
): Promise<Table> {
  const rows = await parseRows(text, delimiter, progress);
  return { delimiter, header, rows: rows.filter(({ line }) => line > header.line) };
}

/** Lists what a row holds beyond the last heading, as an unquoted comma leaves there. */
export function noteExtraCells(row: Row, width: number, { skipped }: Reading): void {
  if (row.cells.length > width && widthOf(row) > width) {
    skipped.add('extraCells', row.cells.slice(width).join(' ').trim(), row.line);
  }
}

/** The first row with at least two of these headings, so that one lost column can be named. */
export function findHeader(
  openings: ReturnType<typeof openingsOf>,
  headings: readonly string[],
): Omit<Table, 'rows'> | undefined {
  const wanted = new Set(headings.map(keyword));
  const isHeader = ({ cells }: Row) =>
    cells.slice(0, MAX_APP_COLUMNS).filter((cell) => wanted.has(keyword(cell))).length >= 2;
  for (const { delimiter, rows } of openings) {
    const header = rows.find(isHeader);
    if (header) return { delimiter, header };
  }
  return undefined;
}
