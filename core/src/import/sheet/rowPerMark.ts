import type { Reading } from '../reading';
import type { SourceHabit } from '../sourceHabit';
import type { DatedRow } from '../table/datedRows';
import type { ReadNumber } from '../table/numbers';
import { cellOf } from '../table/table';
import { nameKey, remembering } from '../wording';
import { unitIn, type Column } from './columns';
import { typedMarks } from './typedMarks';

export type Roles = { habit: Column } & Partial<
  Record<'status' | 'amount' | 'unit' | 'target' | 'note', Column>
>;

/** What each column is for, if one of them names a habit in each row. */
export function rolesOf(columns: readonly Column[]): Roles | undefined {
  const headed = (heading: Column['heading']) => columns.find((it) => it.heading === heading);
  const unknown = (holds: Column['holds']) =>
    columns.filter((column) => !column.heading && column.holds === holds);
  const [marks, texts] = [unknown('marks'), unknown('text')];
  const [status, amount] = [headed('status'), headed('amount')];
  // Many columns of marks are habits themselves, and an "Activity" beside them is a remark.
  if (marks.length > 2 && !status && !amount) return undefined;
  const habit =
    columns.find(({ heading, holds }) => heading === 'habit' && holds === 'text') ??
    (marks.length === 0 && texts.length === 1 && (status ?? amount) ? texts[0] : undefined);
  return (
    habit && {
      habit,
      status: status ?? marks.find(({ numbers }) => numbers.length === 0),
      amount: amount ?? marks.find((it) => it.numbers.length > 0 && (!status || unitIn(it))),
      unit: headed('unit'),
      target: headed('target'),
      note: headed('note'),
    }
  );
}

function cell(row: DatedRow, column: Column | undefined): string {
  return column ? cellOf(row, column.index) : '';
}

async function recordRows(
  habit: SourceHabit,
  rows: DatedRow[],
  roles: Roles,
  readNumber: ReadNumber,
  { progress }: Reading,
): Promise<void> {
  const texts = new Set<string>();
  await progress.each(rows, (row) => {
    texts.add(cell(row, roles.status)).add(cell(row, roles.amount));
    if (cell(row, roles.amount) !== '') habit.description.unit ||= cell(row, roles.unit);
  });
  const hasAmounts = rows.some((row) => cell(row, roles.amount) !== '');
  if (roles.amount && hasAmounts) habit.description.unit ||= unitIn(roles.amount);
  const markOf = typedMarks(habit, texts, readNumber);

  if (roles.target) rows.sort((a, b) => a.day - b.day || a.line - b.line);
  let hasTarget = false;
  await progress.each(rows, (row) => {
    const { day, line } = row;
    const target = markOf(cell(row, roles.target), line).amount;
    if (target) {
      habit.demandFrom(hasTarget ? day : -Infinity, { target });
      hasTarget = true;
    }
    const amount = cell(row, roles.amount);
    // In a log that gives no outcome or amount, the row itself says that it was done.
    const status = roles.status || hasAmounts ? cell(row, roles.status) : 'done';
    const mark = { ...(amount && markOf(amount, line)), ...(status && markOf(status, line)) };
    habit.record(day, mark, cell(row, roles.note), line);
  });
}

export async function readRowPerMark(
  rows: readonly DatedRow[],
  roles: Roles,
  readNumber: ReadNumber,
  reading: Reading,
): Promise<void> {
  const keyOf = remembering(nameKey);
  const grouped = new Map<SourceHabit, DatedRow[]>();
  await reading.progress.each(rows, (row) => {
    const name = cell(row, roles.habit);
    if (name === '') {
      return reading.skipped.add('markWithoutHabit', row.cells.join(' ').trim(), row.line);
    }
    const habit = reading.habitOf(keyOf(name), () => ({ name }));
    if (!grouped.has(habit)) grouped.set(habit, []);
    grouped.get(habit)?.push(row);
  });
  for (const [habit, own] of grouped) await recordRows(habit, own, roles, readNumber, reading);
}
