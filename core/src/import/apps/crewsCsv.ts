import { latestChange } from '../../dated';
import { fitsKind } from '../../editing';
import { STATUSES } from '../../entry';
import { setupSchema, withoutFormulaGuard, type Setup } from '../csvExport';
import type { Reading } from '../reading';
import { checkLimit } from '../refusals';
import { datedRows } from '../table/datedRows';
import { cellOf, columnOf, requiredColumn, type Row, type Table } from '../table/table';
import { markWordOf } from '../vocabulary';
import { nameKey, remembering } from '../wording';
import { parseJson } from './json';
import { writtenMarks } from './writtenMarks';

function readSetup(text: string): Setup | null {
  const setup = setupSchema.safeParse(parseJson(text)).data;
  if (!setup || !fitsKind(setup.kind, latestChange(setup.goals).rule, setup.end)) return null;
  const { goals, schedules, pauses } = setup;
  checkLimit('tooManyGoalChanges', Math.max(goals.length, schedules.length, pauses.length));
  return setup;
}

/** This app's own CSV, perhaps sorted, filtered or added to in a spreadsheet. */
export async function readCrewsCsv(table: Table, reading: Reading): Promise<void> {
  const names = requiredColumn(table, 'Habit');
  const dates = requiredColumn(table, 'Date');
  const statuses = requiredColumn(table, 'Status');
  const notes = columnOf(table, 'Note');
  const ids = columnOf(table, 'Habit ID');
  const setups = columnOf(table, 'Setup');
  const statusOf = (word: string) => STATUSES.find((status) => status === markWordOf(word));
  const markOf = await writtenMarks(
    table,
    { status: 'Status', amount: 'Count' },
    statusOf,
    reading,
  );

  const keyOf = remembering(nameKey);
  const idsByName = new Map<string, string>();
  const habitOf = (row: Row) => {
    const name = withoutFormulaGuard(cellOf(row, names));
    // A row that someone typed in has a name and no id.
    const key = keyOf(cellOf(row, ids)) || (idsByName.get(keyOf(name)) ?? keyOf(name));
    return reading.habitOf(key, () => {
      idsByName.set(keyOf(name), key);
      return { name, key };
    });
  };

  const rows: Row[] = [];
  await reading.progress.each(table.rows, (row) => {
    const setup = cellOf(row, setups);
    if (setup === '' || cellOf(row, dates) + cellOf(row, statuses) !== '') rows.push(row);
    if (setup === '') return;
    const habit = habitOf(row);
    habit.setup ??= readSetup(setup);
    if (!habit.setup) habit.unreadable(setup, row.line);
  });
  await reading.progress.each(await datedRows({ ...table, rows }, dates, reading), (row) => {
    const habit = habitOf(row);
    habit.record(row.day, markOf(row, habit), withoutFormulaGuard(cellOf(row, notes)), row.line);
  });

  for (const { setup, entries, adjusted } of reading.habits) {
    if (!setup) adjusted.add('scheduleUnknown');
    else for (const day of entries.keys()) setup.start = Math.min(setup.start, day);
  }
}
