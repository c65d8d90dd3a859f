import { isoDay } from '@crews/core';
import { receiptSchema } from '@crews/core/import/receipt';
import { z } from 'zod';
import { defineSlot } from '../store/records';

/** After that the history has become the user's own, and one slip must not remove it. */
export const UNDO_DAYS = 30;

/** The last import that changed anything, until it is undone. */
export const LAST_IMPORT = defineSlot(
  'lastImport',
  z.object({ day: isoDay, receipts: z.array(receiptSchema) }).nullable(),
  null,
);
