import { DAY_MS, REFERRAL } from '@crews/contract';
import type { Db } from '../../db/connection';
import { readUser, type User } from '../account/queries';
import { accountChanged, announce } from '../live/notices';
import { proOf, purchasesOf } from './standing';

/** The end of the subscribed time, behind which referral days wait. */
async function paidUntil(tx: Db, userId: string): Promise<number | null> {
  const ends = (await purchasesOf(tx, userId)).flatMap(({ until }) => until ?? []);
  return ends.length > 0 ? Math.max(...ends) : null;
}

async function setReferralEnd(tx: Db, userId: string, proUntil: number): Promise<void> {
  await tx.updateTable('users').set({ proUntil }).where('id', '=', userId).execute();
}

/** Rewards both sides of a person's first join. Both accounts must be locked. */
export async function rewardFirstJoin(
  tx: Db,
  joiner: User,
  inviterId: string,
  now: number,
): Promise<void> {
  if (joiner.hasJoined) return;
  await tx.updateTable('users').set({ hasJoined: true }).where('id', '=', joiner.id).execute();
  for (const user of [joiner, await readUser(tx, inviterId)]) {
    const { grantsLeft, referralUntil } = await proOf(tx, user, now);
    if (grantsLeft === 0) continue;
    const from = Math.max(now, referralUntil ?? 0, (await paidUntil(tx, user.id)) ?? 0);
    await setReferralEnd(tx, user.id, from + REFERRAL.days * DAY_MS);
    await tx.insertInto('referralGrants').values({ userId: user.id, at: now }).execute();
    await announce(tx, [accountChanged(user.id)]);
  }
}

/**
 * Call it before changing a locked account's purchases, and what it returns afterwards. Unspent
 * referral days then follow the paid time: a renewal swallows none, and a refund leaves no more.
 */
export async function setAsideReferralDays(tx: Db, userId: string, now: number) {
  const { proUntil } = await readUser(tx, userId);
  const before = (await paidUntil(tx, userId)) ?? now;
  const unspent = (proUntil ?? 0) - before;
  return async (): Promise<void> => {
    if (unspent <= 0) return;
    const after = (await paidUntil(tx, userId)) ?? Math.min(before, now);
    await setReferralEnd(tx, userId, after + unspent);
  };
}
