import { readBackup } from '../backup/format';
import type { Weekday } from '../days';
import { isClockWrong } from '../editWindow';
import { beaverHabits, readBeaver } from './apps/beaver';
import { readCrewsCsv } from './apps/crewsCsv';
import { readHabitBull } from './apps/habitBull';
import { readHabitica } from './apps/habitica';
import { readHabitKit } from './apps/habitKit';
import { haboHabits, readHabo } from './apps/habo';
import { fieldOf, listOf, parseJson } from './apps/json';
import { readStreaks } from './apps/streaks';
import { readTableHabit } from './apps/tableHabit';
import { readLoopBackup, type OpenDatabase } from './loop/backup';
import { HABIT_LIST_HEADINGS, readLoopZip } from './loop/zip';
import { previewOf, type ImportFormat, type ImportPreview, type Moment } from './preview';
import { BYTES_PER_WORK, type OnProgress } from './progress';
import { Reading } from './reading';
import { checkLimit, Halt, refuse, type Answers, type Question, type Refusal } from './refusals';
import { findSheetHeader } from './sheet/header';
import { readSheet } from './sheet/sheet';
import { decodeText, findHeader, openingsOf, parseTable } from './table/table';

export interface ImportOptions extends Moment {
  /** The device's, for weekly schedules. */
  weekStart: Weekday;
  openDatabase: OpenDatabase;
  answers?: Answers;
  onProgress?: OnProgress;
}

export type ImportResult =
  { preview: ImportPreview } | { question: Question } | { refusal: Refusal };

const CSV_APPS = [
  { format: 'crewsCsv', read: readCrewsCsv, headings: ['Habit ID', 'Setup'] },
  { format: 'habitica', read: readHabitica, headings: ['Task ID', 'Task Type'] },
  { format: 'streaks', read: readStreaks, headings: ['task_id', 'entry_type', 'entry_date'] },
  {
    format: 'habitBull',
    read: readHabitBull,
    headings: ['HabitCategory', 'CalendarDate', 'CommentText'],
  },
] as const;

const PASSES_OVER_ROWS = 4;

async function readCsv(text: string, reading: Reading): Promise<ImportFormat> {
  const openings = openingsOf(text);
  for (const { format, read, headings } of CSV_APPS) {
    const start = findHeader(openings, headings);
    if (!start) continue;
    const table = await parseTable(text, start, reading);
    reading.progress.begin('marks', table.rows.length * PASSES_OVER_ROWS);
    await read(table, reading);
    return format;
  }
  if (findHeader(openings, HABIT_LIST_HEADINGS)) refuse({ code: 'useWholeZip' });
  const start = findSheetHeader(openings) ?? refuse({ code: 'unrecognised' });
  return readSheet(await parseTable(text, start, reading), start.dates, reading);
}

/** Restore knows its own file by the first fields, even when the rest is cut off. */
function opensBackup(opening: string): boolean {
  const result = readBackup(opening);
  return opening.includes('"version"') && !('fault' in result && result.fault.reason === 'foreign');
}

async function readJson(text: string, reading: Reading): Promise<ImportFormat> {
  const file = parseJson(text) ?? refuse({ code: 'damagedJson' });
  const format = fieldOf(file, 'format');
  if (typeof format === 'string' && opensBackup(JSON.stringify({ format, version: 1 }))) {
    refuse({ code: 'useRestore' });
  }
  const have = (items: unknown[], key: string) =>
    items.some((item) => fieldOf(item, key) !== undefined);
  const hasHabits = Array.isArray(fieldOf(file, 'habits'));
  const apps = [
    { format: 'habitKit', read: readHabitKit, fits: hasHabits && have([file], 'completions') },
    { format: 'tableHabit', read: readTableHabit, fits: have(listOf(file, 'habits'), 'freq_type') },
    { format: 'habo', read: readHabo, fits: have(haboHabits(file), 'twoDayRule') },
    { format: 'beaver', read: readBeaver, fits: have(beaverHabits(file), 'records') },
  ] as const;
  const app = apps.find(({ fits }) => fits);
  if (!app) {
    refuse({
      code: hasHabits && listOf(file, 'habits').length === 0 ? 'noHabits' : 'unrecognised',
    });
  }
  await app.read(file, reading);
  return app.format;
}

async function readBytes(
  bytes: Uint8Array,
  openDatabase: OpenDatabase,
  reading: Reading,
): Promise<ImportFormat> {
  const opening = String.fromCharCode(...bytes.subarray(0, 100));
  // Before the size, since Restore takes larger files.
  if (opensBackup(opening)) refuse({ code: 'useRestore' });
  checkLimit('tooManyBytes', bytes.length);
  if (opening.startsWith('SQLite format 3\0')) {
    await readLoopBackup(bytes, openDatabase, reading);
    return 'loopBackup';
  }
  if (opening.startsWith('PK\x03\x04')) {
    await readLoopZip(bytes, reading);
    return 'loopZip';
  }
  if (opening.startsWith('\xD0\xCF\x11\xE0')) refuse({ code: 'saveAsCsv' });

  reading.progress.begin('text', (2 * bytes.length) / BYTES_PER_WORK);
  const text = await decodeText(bytes, reading.progress);
  if (!/\S/.test(text)) refuse({ code: 'empty' });
  return /^\s*(\{|\[\s*([[{\]]|$))/.test(text) ? readJson(text, reading) : readCsv(text, reading);
}

/** Habits whose every mark was unreadable would arrive as names with no history. */
function refuseIfNothingCame({ habits, skipped }: Reading): void {
  if (habits.some(({ entries }) => entries.size > 0)) return;
  const place = [skipped, ...habits.map((habit) => habit.skipped)]
    .flatMap(({ list }) => list)
    .find(({ code }) => code.endsWith('Unreadable') || code === 'dateInFuture' || code === 'column')
    ?.places[0];
  if (place) refuse({ code: 'nothingReadable', ...place });
  if (habits.length === 0) refuse({ code: 'noHabits' });
}

/**
 * Recognises a file by its content and reads it, changing nothing. After a question, call it again
 * with the answer. It rejects only with an error that `onProgress` threw, which is how to cancel.
 */
export async function readImport(bytes: Uint8Array, options: ImportOptions): Promise<ImportResult> {
  const { today, now, weekStart, openDatabase, answers = {}, onProgress } = options;
  if (isClockWrong(today)) return { refusal: { code: 'clockWrong' } };
  const reading = new Reading(today, answers, onProgress);
  try {
    const format = await readBytes(bytes, openDatabase, reading);
    refuseIfNothingCame(reading);
    return { preview: await previewOf(format, reading, now, weekStart) };
  } catch (error) {
    if (error instanceof Halt) return error.result;
    throw error;
  }
}
