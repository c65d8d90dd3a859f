import { z } from 'zod';
import { countSchema } from './counts';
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
  note: noteSchema,
  source: z.enum(SOURCES),
  updatedAt: isoInstant,
});

export type Entry = z.output<typeof entrySchema>;
export type Mark = Pick<Entry, 'status' | 'count'>;

export const NO_MARK: Mark = { status: 'unmarked', count: null };

export function showedUp(status: string): status is 'full' | 'minimum' {
  return status === 'full' || status === 'minimum';
}

export function sameMark(a: Mark, b: Mark): boolean {
  return a.status === b.status && a.count === b.count;
}

/** Later than the stamp that it replaces, even when the clock has been set back. */
export function nextStamp(now: number, replaced: { updatedAt: number } | null): number {
  return Math.max(now, (replaced?.updatedAt ?? -1) + 1);
}
