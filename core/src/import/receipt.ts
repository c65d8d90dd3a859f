import { z } from 'zod';
import { entrySchema } from '../entry';
import { historyOf } from '../history';
import { isoDay } from '../isoCodecs';
import type { HabitImport } from './join';

/** All that Undo needs to know of one habit's import. It is small enough to be stored. */
export const receiptSchema = z.object({
  habitId: z.string(),
  /** Null for a habit that the import added. */
  formerStart: isoDay.nullable(),
  /** A history in which each day that was written is full. */
  written: z.object({ from: z.int(), letters: z.string() }),
  replaced: z.array(entrySchema),
});

export type Receipt = z.output<typeof receiptSchema>;

export function receiptOf({ habit, formerStart, entries, replaced }: HabitImport): Receipt {
  const written = historyOf(entries.map(({ date }) => ({ date, status: 'full' })));
  return { habitId: habit.id, formerStart, written, replaced };
}
