import { colorOfRgb } from '../colors';
import type { Reading } from '../reading';
import { checkLimit, refuse } from '../refusals';
import type { Description } from '../sourceHabit';
import { datedRows, type DatedRow } from '../table/datedRows';
import { plainNumber } from '../table/numbers';
import {
  cellOf,
  columnOf,
  decodeText,
  findHeader,
  openingsOf,
  parseRows,
  parseTable,
  requiredColumn,
  type Row,
  type Table,
} from '../table/table';
import { markWordOf } from '../vocabulary';
import { keyword } from '../wording';
import { listZip, unzip } from './unzip';
import { addLoopHabit, recordLoopColumn } from './values';

/** Headings that only Loop's Habits.csv has, in one version or another. */
export const HABIT_LIST_HEADINGS = [
  'NumRepetitions',
  'Interval',
  'FrequencyNumerator',
  'FrequencyDenominator',
];

const WORKBOOK_PART = /^(xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;
const MARK_HEADINGS = ['Date', 'Value', 'Notes'];
/** A row of about 16 bytes is decoded, split, dated in two passes and recorded. */
const WORK_PER_BYTE = 1 / 4;

function describe(table: Table, row: Row): Description {
  const cell = (heading: string) => cellOf(row, columnOf(table, heading));
  return {
    name: cellOf(row, requiredColumn(table, 'Name')),
    archived: markWordOf(cell('Archived?')) === 'full',
    color: colorOfRgb(parseInt(cell('Color').slice(1), 16)),
    unit: cell('Unit'),
    atMost: keyword(cell('Target Type')) === 'atmost',
    demand: {
      target: plainNumber(cell('Target Value')),
      times: plainNumber(cell('FrequencyNumerator') || cell('NumRepetitions')),
      days: plainNumber(cell('FrequencyDenominator') || cell('Interval')),
    },
    extras: { description: cell('Description') || cell('Question'), category: cell('Category') },
  };
}

/** One folder's Checkmarks.csv, which has had a header only since Loop 2.3.1. */
async function readMarks(bytes: Uint8Array, reading: Reading): Promise<DatedRow[]> {
  const text = await decodeText(bytes, reading.progress);
  const rows = await parseRows(text, /[,;\t]/.exec(text)?.[0] ?? ',', reading.progress);
  if (rows[0] && keyword(cellOf(rows[0], 0)) === 'date') rows.shift();
  return datedRows({ header: { line: 0, cells: MARK_HEADINGS }, rows }, 0, reading, true);
}

export async function readLoopZip(bytes: Uint8Array, reading: Reading): Promise<void> {
  const listed = listZip(bytes);
  const paths = [...listed.keys()];
  const listPath = paths.find((path) => /(^|\/)Habits\.csv$/i.test(path));
  if (listPath === undefined) {
    refuse({ code: paths.some((path) => WORKBOOK_PART.test(path)) ? 'saveAsCsv' : 'unrecognised' });
  }

  // An export that was unpacked and zipped again lies one folder down.
  const root = listPath.slice(0, -'Habits.csv'.length);
  const folders = paths.flatMap((path) => {
    const found = /^(\d+)(?: [^/]*)?\/Checkmarks\.csv$/i.exec(path.slice(root.length));
    return found && path.startsWith(root) ? [{ path, position: Number(found[1]) }] : [];
  });
  checkLimit('tooManyHabits', folders.length);
  const wanted = new Set([listPath, ...folders.map(({ path }) => path)]);
  const sizes = new Map([...listed].filter(([path]) => wanted.has(path)));
  const files = await unzip(bytes, sizes, reading.progress);
  const contentOf = (path: string) => files.get(path) ?? new Uint8Array();
  const size = [...sizes.values()].reduce((sum, each) => sum + each);
  reading.progress.begin('marks', size * WORK_PER_BYTE);

  const text = await decodeText(contentOf(listPath), reading.progress);
  const start = findHeader(openingsOf(text), HABIT_LIST_HEADINGS);
  const table = await parseTable(text, start ?? refuse({ code: 'unrecognised' }), reading);
  for (const row of table.rows) {
    const type = keyword(cellOf(row, columnOf(table, 'Type')));
    const numeric = type === '' ? undefined : type === 'numerical';
    const habit = addLoopHabit(describe(table, row), numeric ?? false, reading);
    // Folder names lose their non-ASCII letters, so only the number can be trusted.
    const position = plainNumber(cellOf(row, requiredColumn(table, 'Position')));
    const index = folders.findIndex((folder) => folder.position === position);
    const [folder] = index < 0 ? [] : folders.splice(index, 1);
    if (folder) {
      const rows = await readMarks(contentOf(folder.path), reading);
      await recordLoopColumn(habit, rows, { values: 1, notes: 2, numeric }, reading);
    } else habit.skipped.add('historyMissing');
  }
  for (const { path } of folders) reading.skipped.add('markWithoutHabit', path);
}
