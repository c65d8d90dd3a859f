import type { Day } from '../../days';
import type { Reading } from '../reading';
import { ask, DATE_ORDERS, type DateOrder } from '../refusals';
import { placeOf, type Place } from '../remarks';
import { remembering } from '../wording';
import { spellDate, type Readings } from './dateSpellings';
import { cellOf, noteExtraCells, widthOf, type Row, type Table } from './table';

export interface DatedRow extends Row {
  day: Day;
}

type Unsettled = Readings & Place;

function spread(dates: readonly Unsettled[], order: DateOrder): number {
  const days = dates.flatMap((date) => date[order] ?? []);
  return days.reduce((a, b) => Math.max(a, b)) - days.reduce((a, b) => Math.min(a, b));
}

function runsDayByDay(dates: readonly Unsettled[], order: DateOrder): boolean {
  const days = dates.map((date) => date[order] ?? NaN);
  return days.every((day, index) => Math.abs(day - (days[index - 1] ?? day + 1)) === 1);
}

function possibleOrders(dates: readonly Unsettled[], dayByDay: boolean): DateOrder[] {
  let orders = DATE_ORDERS.filter((order) => dates.some((date) => date[order] !== null));
  const narrow = (fits: (order: DateOrder) => boolean) => {
    const left = orders.filter(fits);
    if (left.length > 0) orders = left;
  };
  narrow((order) => dates.every((date) => date[order] !== null));
  // 13/01/25 could be in 2013, but then the days of one month would be scattered over the years.
  const tightest = Math.min(...orders.map((order) => spread(dates, order)));
  narrow((order) => order !== 'yearFirst' || spread(dates, order) === tightest);
  if (dayByDay) narrow((order) => runsDayByDay(dates, order));
  // No country writes the month first between dots.
  if (dates.every(({ value, dayFirst }) => dayFirst !== null && /\d\. ?\d+\./.test(value))) {
    narrow((order) => order !== 'monthFirst');
  }
  return orders;
}

function settleOrder(dates: readonly Unsettled[], reading: Reading, dayByDay: boolean): DateOrder {
  const orders = possibleOrders(dates, dayByDay);
  const [first = 'dayFirst'] = orders;
  const disputed = dates.filter((date) => orders.some((order) => date[order] !== date[first]));
  const example =
    disputed.find((date) => orders.every((order) => date[order] !== null)) ?? disputed[0];
  if (!example) return first;
  const options = orders.map((answer) => ({ answer, day: example[answer] }));
  return (
    orders.find((order) => order === reading.answers.dateOrder) ??
    ask({ code: 'dateOrder', ...placeOf(example.value, example.line), options })
  );
}

/**
 * The rows that have a date, with the others listed as left out. The whole column decides between
 * day and month, or else the user is asked. `dayByDay` says that the file has a row for every day.
 */
export async function datedRows(
  { header, rows }: Pick<Table, 'header' | 'rows'>,
  column: number,
  reading: Reading,
  dayByDay = false,
): Promise<DatedRow[]> {
  const spell = remembering(spellDate);
  const width = Math.max(widthOf(header), column + 1);
  const unsettled = new Map<string, Unsettled>();
  const spelled: ReturnType<typeof spell>[] = [];
  await reading.progress.each(rows, (row) => {
    const value = cellOf(row, column);
    const date = spell(value);
    spelled.push(date);
    if (date !== null && typeof date !== 'number' && !unsettled.has(value)) {
      unsettled.set(value, { ...date, value, line: row.line });
    }
  });

  const order = settleOrder([...unsettled.values()], reading, dayByDay);
  const dated: DatedRow[] = [];
  let index = 0;
  await reading.progress.each(rows, (row) => {
    const date = spelled[index++];
    const day = typeof date === 'number' ? date : (date?.[order] ?? null);
    if (day === null) return reading.skipped.add('dateUnreadable', cellOf(row, column), row.line);
    noteExtraCells(row, width, reading);
    dated.push({ line: row.line, cells: row.cells, day });
  });
  return dated;
}
