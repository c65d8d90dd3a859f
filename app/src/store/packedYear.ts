import {
  dayOf,
  MAX_COUNT,
  noteSchema,
  SOURCES,
  spanLength,
  STATUS_LETTERS,
  statusOn,
  yearSpan,
  type Day,
  type Entry,
  type History,
  type Status,
} from '@crews/core';
import { parseJson } from './json';

/**
 * One habit's year in one row. `statuses` has a letter for each day. `details` has a line for each
 * day, `updatedAt,count,source,notedAt,note`, with stamps in base 36, the note as JSON, and empty
 * fields for the usual values. A damaged line spoils no other day.
 */
export interface PackedYear {
  year: number;
  statuses: string;
  details: string;
}

const LAST_STAMP = Date.UTC(9999, 0);

export function emptyYear(year: number): PackedYear {
  return { year, statuses: '', details: '' };
}

export function historyOfYear({ year, statuses }: Omit<PackedYear, 'details'>): History {
  const span = yearSpan(year);
  const length = spanLength(span);
  return { from: span.from, letters: statuses.slice(0, length).padEnd(length, '.') };
}

function packLine({ updatedAt, count, source, notedAt, note }: Entry): string {
  const mark = `${updatedAt.toString(36)},${count ?? ''},${source === 'manual' ? '' : source}`;
  if (note === '' && notedAt === undefined) return mark;
  return `${mark},${notedAt?.toString(36) ?? ''},${JSON.stringify(note)}`;
}

function unpackStamp(text: string): number {
  const stamp = parseInt(text, 36);
  return stamp > 0 && stamp < LAST_STAMP ? stamp : 0;
}

export function unpackLine(line: string, date: Day, status: Status): Entry {
  const [updatedAt = '', counted, source, notedAt, ...note] = line.split(',');
  const count = counted ? Number(counted) : NaN;
  const entry: Entry = {
    date,
    status,
    count: count >= 0 && count <= MAX_COUNT ? count : null,
    source: (source && SOURCES.find((known) => known === source)) || 'manual',
    updatedAt: unpackStamp(updatedAt),
    note: note.length === 0 ? '' : (noteSchema.safeParse(parseJson(note.join())).data ?? ''),
  };
  if (notedAt) entry.notedAt = unpackStamp(notedAt);
  return entry;
}

export function lineOf(details: string, year: number, day: Day): string {
  const index = day - dayOf(year, 1, 1);
  return details.split('\n', index + 1)[index] ?? '';
}

export function unpackDay(packed: PackedYear, day: Day): Entry {
  const status = statusOn(historyOfYear(packed), day);
  return unpackLine(lineOf(packed.details, packed.year, day), day, status);
}

/** The days that have an entry, in order. */
export function unpackYear(packed: PackedYear): Entry[] {
  const marks = historyOfYear(packed);
  const lines = packed.details.split('\n');
  const entries = [];
  for (let index = 0; index < marks.letters.length; index++) {
    const line = lines[index] ?? '';
    const status = statusOn(marks, marks.from + index);
    if (line || status !== 'unmarked') entries.push(unpackLine(line, marks.from + index, status));
  }
  return entries;
}

/** A null entry empties its day. */
export function withDays(
  packed: PackedYear,
  days: readonly (readonly [Day, Entry | null])[],
): PackedYear {
  const { from, letters } = historyOfYear(packed);
  const statuses = letters.split('');
  const lines = packed.details.split('\n');
  for (const [day, entry] of days) {
    statuses[day - from] = STATUS_LETTERS[entry?.status ?? 'unmarked'];
    lines[day - from] = entry ? packLine(entry) : '';
  }
  return { year: packed.year, statuses: statuses.join(''), details: lines.join('\n') };
}
