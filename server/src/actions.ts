import { nextStamp } from '@crews/core';
import type { Db } from './db/connection';

/** Notes an outbox action as carried out. False when it had been before. */
export async function isNewAction(
  tx: Db,
  userId: string,
  id: string,
  now: number,
): Promise<boolean> {
  const noted = await tx
    .insertInto('actions')
    .values({ userId, id, at: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return noted !== undefined;
}

/**
 * The stamp with which a state replaces the stored one, or null when the stored one stands. A stamp
 * from the future is cut back to now, which makes it the latest.
 */
export function winningStamp(
  sent: number,
  stored: { updatedAt: number } | null,
  now: number,
): number | null {
  if (sent > now) return nextStamp(now, stored?.updatedAt);
  return sent > (stored?.updatedAt ?? -1) ? sent : null;
}
