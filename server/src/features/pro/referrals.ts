import { DAY_MS, REFERRAL } from '@crews/contract';
import type { Db } from '../../db/connection';
import { readUser, type User } from '../account/queries';
import { accountChanged, announce } from '../live/notices';
import { proOf } from './standing';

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
    const { grantsLeft, until } = await proOf(tx, user, now);
    if (grantsLeft === 0) continue;
    const proUntil = Math.max(now, until ?? now) + REFERRAL.days * DAY_MS;
    await tx.updateTable('users').set({ proUntil }).where('id', '=', user.id).execute();
    await tx.insertInto('referralGrants').values({ userId: user.id, at: now }).execute();
    await announce(tx, [accountChanged(user.id)]);
  }
}
