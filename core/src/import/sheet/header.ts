import { spellDate } from '../table/dateSpellings';
import { plainNumber } from '../table/numbers';
import { cellOf, widthOf, type openingsOf, type Row, type Table } from '../table/table';
import { headingOf } from '../vocabulary';

export interface SheetStart extends Omit<Table, 'rows'> {
  /** The column of dates, or `across` when the header itself holds them. */
  dates: number | 'across';
}

type Rule = (header: Row, below: readonly Row[]) => SheetStart['dates'] | undefined;

/** Dates lie at an edge of a sheet, and a header can be years wide. */
const EDGE_COLUMNS = 10;

function edgeColumns(row: Row): number[] {
  const width = widthOf(row);
  return [...row.cells.keys()].filter(
    (column) => column < EDGE_COLUMNS || (column < width && column >= width - EDGE_COLUMNS),
  );
}

function isDate(row: Row, column: number): boolean {
  return spellDate(cellOf(row, column)) !== null;
}

/** Under no heading that says so, 45000 is more likely steps than a date. */
function isSpelledDate(row: Row, column: number): boolean {
  return isDate(row, column) && Number.isNaN(plainNumber(cellOf(row, column)));
}

function countDates(row: Row): number {
  return edgeColumns(row).filter((column) => isSpelledDate(row, column)).length;
}

function dateHeadings(header: Row): number[] {
  if (countDates(header) > 0) return [];
  return edgeColumns(header).filter((column) => headingOf(cellOf(header, column)) === 'date');
}

const namedDates: Rule = (header, below) =>
  dateHeadings(header).find((column) => below.some((row) => isDate(row, column)));

const datesAcross: Rule = (header, below) =>
  countDates(header) > 1 && below.every((row) => countDates(row) === 0) ? 'across' : undefined;

const unnamedDates: Rule = (header, below) => {
  const [next] = below;
  if (!next || countDates(header) > 0) return undefined;
  return edgeColumns(header).find(
    (column) =>
      isSpelledDate(next, column) &&
      below.filter((row) => isSpelledDate(row, column)).length > below.length / 2,
  );
};

/** Leads to a refusal that quotes the first date, which helps more than "unrecognised". */
const unreadableDates: Rule = (header) => dateHeadings(header).pop();

/** Finds the header of someone's own sheet below any titles, by the surest sign that there is. */
export function findSheetHeader(openings: ReturnType<typeof openingsOf>): SheetStart | undefined {
  for (const rule of [namedDates, datesAcross, unnamedDates, unreadableDates]) {
    for (const { delimiter, rows } of openings) {
      for (const [index, header] of rows.entries()) {
        const dates = widthOf(header) > 1 ? rule(header, rows.slice(index + 1)) : undefined;
        if (dates !== undefined) return { delimiter, header, dates };
      }
    }
  }
  return undefined;
}
