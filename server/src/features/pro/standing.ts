import { REFERRAL, type Pro } from '@crews/contract';
import type { Plan } from '@crews/core';
import type { Db } from '../../db/connection';
import type { User } from '../account/queries';

/** The one place where the server decides who has Pro. */
export function planOf({ proUntil }: User, now: number): Plan {
  return proUntil !== null && proUntil > now ? 'pro' : 'free';
}

export async function proOf(db: Db, user: User, now: number): Promise<Pro> {
  const grants = await db
    .selectFrom('referralGrants')
    .select('at')
    .where('userId', '=', user.id)
    .where('at', '>', now - REFERRAL.windowMs)
    .orderBy('at')
    .execute();
  return {
    plan: planOf(user, now),
    until: user.proUntil,
    grants: grants.map(({ at }) => at),
    grantsLeft: Math.max(0, REFERRAL.grants - grants.length),
  };
}
