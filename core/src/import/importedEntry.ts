import type { Day } from '../days';
import type { Entry, Mark, Status } from '../entry';

export const MS_PER_DAY = 86_400_000;

/**
 * An imported entry is stamped before its day began anywhere, so whatever is marked here is later
 * and wins every merge: an import's, a restore's or a crew's. One that holds no mark from the file
 * is a moment earlier still, and so gives way when a newer file has a mark for that day.
 */
function stampOf(date: Day, recorded: boolean): number {
  return (date - 1) * MS_PER_DAY - (recorded ? 0 : 1);
}

export function importedEntry(date: Day, { status, count }: Mark, note: string): Entry {
  const updatedAt = stampOf(date, status !== 'unmarked');
  return { date, status, count, note, source: 'import', updatedAt };
}

/**
 * A mark that the file only implies, laid over what it does say about the day. It takes that entry's
 * stamp, or the same file would bring the entry back.
 */
export function impliedEntry(date: Day, status: Status, said?: Entry): Entry {
  const updatedAt = said?.updatedAt || stampOf(date, false);
  return { count: null, note: '', ...said, date, status, source: 'import', updatedAt };
}

/** Whether the mark is as an import wrote it. Any change here gives it a later stamp. */
export function hasImportedMark({ date, source, updatedAt }: Entry): boolean {
  return source === 'import' && updatedAt <= stampOf(date, true);
}

export function isImplied({ date, status, updatedAt }: Entry): boolean {
  return status !== 'unmarked' && updatedAt === stampOf(date, false);
}

export function byDate(a: Entry, b: Entry): number {
  return a.date - b.date;
}
