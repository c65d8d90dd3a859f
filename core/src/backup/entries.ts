import type { z } from 'zod';
import { MAX_COUNT } from '../counts';
import { toIsoDate, type Day } from '../days';
import { entrySchema, SOURCES, STATUSES, type Entry } from '../entry';
import { isoDay } from '../isoCodecs';

// Entries are nearly all of an export, and without a JIT their schema takes seconds over them.

type WrittenEntry = z.input<typeof entrySchema>;

/** Writes what `entrySchema` would. It remembers the dates, which every habit of a file repeats. */
export function entryWriter(): (entry: Entry) => WrittenEntry {
  const dates = new Map<Day, string>();
  return ({ date: day, status, count, source, updatedAt, note, notedAt }) => {
    let date = dates.get(day);
    if (date === undefined) dates.set(day, (date = toIsoDate(day)));
    return {
      date,
      status,
      count,
      source,
      updatedAt: new Date(updatedAt).toISOString(),
      note,
      notedAt: notedAt === undefined ? undefined : new Date(notedAt).toISOString(),
    };
  };
}

const UTC_STAMP = /^.{10}T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

/** Reads a mark with no note, spelled as the app writes it. Null leaves the item to `entrySchema`. */
export function plainEntryReader(): (item: unknown) => Entry | null {
  const days = new Map<string, Day | null>();
  function dayOf(text: string): Day | null {
    let day = days.get(text);
    if (day === undefined) days.set(text, (day = isoDay.safeParse(text).data ?? null));
    return day;
  }

  return (item) => {
    if (!item) return null;
    const { date: text, status, count, source, updatedAt, note, notedAt } = item as WrittenEntry;
    const date = dayOf(text);
    const isPlain =
      date !== null &&
      note === '' &&
      notedAt === undefined &&
      STATUSES.includes(status) &&
      SOURCES.includes(source) &&
      (count === null || (typeof count === 'number' && count >= 0 && count <= MAX_COUNT)) &&
      typeof updatedAt === 'string' &&
      UTC_STAMP.test(updatedAt) &&
      dayOf(updatedAt.slice(0, 10)) !== null;
    return isPlain ? { date, status, count, source, updatedAt: Date.parse(updatedAt), note } : null;
  };
}
