import { REFERRAL, type Pro, type VerifiedPurchase } from '@crews/contract';
import { GRACE_MS } from '@crews/core/entitlement';
import type { Db } from '../../db/connection';
import type { User } from '../account/queries';

/** The store is asked once a renewal is due, so only its silence leads into the grace. */
const endOf = ({ until, renews }: VerifiedPurchase) =>
  (until ?? Infinity) + (renews ? GRACE_MS : 0);

/** Those that were in force when their store last answered. */
export function purchasesOf(db: Db, userId: string): Promise<VerifiedPurchase[]> {
  return db
    .selectFrom('purchases')
    .select(['platform', 'productId', 'until', 'renews'])
    .where((eb) => eb.and({ userId, inForce: true }))
    .execute();
}

/** The one place where the server decides who has Pro. */
export async function proOf(db: Db, user: User, now: number): Promise<Pro> {
  const grants = await db
    .selectFrom('referralGrants')
    .select('at')
    .where('userId', '=', user.id)
    .where('at', '>', now - REFERRAL.windowMs)
    .orderBy('at')
    .execute();
  const [purchase = null] = (await purchasesOf(db, user.id))
    .filter((it) => endOf(it) > now)
    .sort((a, b) => endOf(b) - endOf(a));
  const referralUntil = user.proUntil;
  return {
    plan: purchase || (referralUntil ?? 0) > now ? 'pro' : 'free',
    until: purchase
      ? purchase.until && Math.max(purchase.until, referralUntil ?? 0)
      : referralUntil,
    purchase,
    referralUntil,
    grants: grants.map(({ at }) => at),
    grantsLeft: Math.max(0, REFERRAL.grants - grants.length),
  };
}
