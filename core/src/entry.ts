import { z } from 'zod';
import { countSchema } from './counts';
import type { Day } from './days';
import { isoDay, isoInstant } from './isoCodecs';
import { optionalText } from './text';

export const STATUSES = ['full', 'minimum', 'rest', 'missed', 'unmarked'] as const;
export type Status = (typeof STATUSES)[number];

export const SOURCES = ['manual', 'health', 'timer', 'import'] as const;
export type Source = (typeof SOURCES)[number];

export const MAX_NOTE = 2000;
export const noteSchema = optionalText(MAX_NOTE);

/** All that is known about one habit on one day. A cleared mark keeps its entry and its stamp. */
export const entrySchema = z.object({
  date: isoDay,
  status: z.enum(STATUSES),
  count: countSchema.nullable(),
  source: z.enum(SOURCES),
  /** When the mark last changed; 0 on a day that has only ever had a note. */
  updatedAt: isoInstant,
  note: noteSchema,
  /** A note has its own stamp, so that writing one never outranks a mark made elsewhere. */
  notedAt: isoInstant.optional(),
});

export type Entry = z.output<typeof entrySchema>;
export type Mark = Pick<Entry, 'status' | 'count'>;

export const NO_MARK: Mark = { status: 'unmarked', count: null };

export function blankEntry(date: Day): Entry {
  return { date, status: 'unmarked', count: null, source: 'manual', updatedAt: 0, note: '' };
}

export function showedUp(status: string): status is 'full' | 'minimum' {
  return status === 'full' || status === 'minimum';
}

export function sameMark(a: Mark, b: Mark): boolean {
  return a.status === b.status && a.count === b.count;
}

/** Later than the stamp that it replaces, even when the clock has been set back. */
export function nextStamp(now: number, replaced = 0): number {
  return Math.max(now, replaced + 1);
}
