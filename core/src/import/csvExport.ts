import Papa from 'papaparse';
import type { z } from 'zod';
import type { HabitWithEntries } from '../backup/format';
import { ruleOn } from '../dated';
import { toIsoDate } from '../days';
import { NO_MARK, sameMark } from '../entry';
import { isMeasured, type Goal } from '../goal';
import { byOrder, habitSchema } from '../habit';
import { byDate } from './importedEntry';
import { remembering } from './wording';

const HEADINGS = ['Habit', 'Date', 'Status', 'Count', 'Unit', 'Note', 'Habit ID', 'Setup'];

/** The rules that the marks were made under. A habit's first row holds them, as JSON. */
export const setupSchema = habitSchema.pick({
  kind: true,
  color: true,
  start: true,
  end: true,
  weekStart: true,
  goals: true,
  schedules: true,
  pauses: true,
  reminders: true,
});

export type Setup = z.output<typeof setupSchema>;

/** Text that gets a leading apostrophe. Text that looks guarded gets one more, to come back whole. */
const FORMULA = /^'*[=+\-@＝＋－＠]/;

/** Without it Excel reads the file in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

export function withoutFormulaGuard(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

function unitWord(goal: Goal): string {
  if (!isMeasured(goal) || goal.unit === 'none') return '';
  return goal.unit === 'custom' ? goal.unitName : goal.unit;
}

/** Only typed text goes through Papa, which without a JIT takes seconds over every cell of a file. */
function cellOf(text: string): string {
  return text && Papa.unparse([[text]], { escapeFormulae: FORMULA });
}

function linesOf({ habit, entries }: HabitWithEntries): string {
  const [name, unitCell] = [cellOf(habit.name), remembering(cellOf)];
  const marks = entries
    .filter((entry) => !sameMark(entry, NO_MARK) || entry.note !== '')
    .sort(byDate)
    .map(({ date, status, count, note }) => {
      const unit = count === null ? '' : unitCell(unitWord(ruleOn(habit.goals, date)));
      return [toIsoDate(date), status, count, unit, cellOf(note)].join();
    });
  if (marks.length === 0) marks.push(',,,,');
  const setup = cellOf(JSON.stringify(setupSchema.encode(habit)));
  return marks
    .map((mark, index) => `${name},${mark},${habit.id},${index === 0 ? setup : ''}\r\n`)
    .join('');
}

/** A row per mark, and one with no date for a habit that has no marks. Save it as UTF-8. */
export function writeCsv(habits: readonly HabitWithEntries[]): string {
  const blocks = [...habits].sort((a, b) => byOrder(a.habit, b.habit)).map(linesOf);
  return `${BYTE_ORDER_MARK}${HEADINGS.join()}\r\n${blocks.join('')}`;
}
