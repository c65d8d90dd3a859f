import { z } from 'zod';
import { isoInstant } from './isoCodecs';

/** The same ids in both stores. */
export const PRODUCTS = ['pro_monthly', 'pro_yearly', 'pro_lifetime'] as const;
export type Product = (typeof PRODUCTS)[number];

export const isSubscription = (product: Product) => product !== 'pro_lifetime';

/** How long Pro outlasts a renewal that nobody could be asked about. */
export const GRACE_MS = 7 * 24 * 60 * 60 * 1000;

const purchaseSchema = z.object({
  productId: z.enum(PRODUCTS),
  purchasedAt: isoInstant,
  /** The end of the paid time. Google Play tells a phone none: it stops listing the purchase. */
  expiresAt: isoInstant.nullable(),
  renews: z.boolean(),
  /** A payment failed, and the store keeps the subscription going until then. */
  graceUntil: isoInstant.nullable(),
  refundedAt: isoInstant.nullable(),
});
export type Purchase = z.output<typeof purchaseSchema>;

const accountProSchema = z.object({
  /** One that the server verified, perhaps from another platform. A null `until` is for life. */
  purchase: z.object({ until: isoInstant.nullable(), renews: z.boolean() }).nullable(),
  referralUntil: isoInstant.nullable(),
  /** Null while nobody is signed in. */
  grantsLeft: z.int().min(0).nullable(),
});
export type AccountPro = z.output<typeof accountProSchema>;

/** What the store and the server last said. Time passing changes none of it. */
export const groundsSchema = z.object({
  purchase: purchaseSchema.nullable(),
  /** The first time that the store failed to answer since it last did. */
  unreachableSince: isoInstant.nullable(),
  account: accountProSchema,
});
export type Grounds = z.output<typeof groundsSchema>;

export const NO_GROUNDS: Grounds = {
  purchase: null,
  unreachableSince: null,
  account: { purchase: null, referralUntil: null, grantsLeft: null },
};

const SOURCES = ['purchase', 'account', 'referral'] as const;
type Source = (typeof SOURCES)[number];

export type Entitlement =
  /** `until` is null while no end is in sight. */
  | { plan: 'pro'; source: Source; until: number | null }
  /** `endedAt` is null if there never was Pro, or its end is not known. */
  | { plan: 'free'; source: null; endedAt: number | null };

const NEVER = -Infinity;
const finite = (instant: number) => (Number.isFinite(instant) ? instant : null);
const withGrace = (end: number, renews: boolean) => (renews ? end + GRACE_MS : end);

function endOf(purchase: Purchase, unreachableSince: number | null): number {
  const { productId, expiresAt, graceUntil, renews } = purchase;
  if (!isSubscription(productId)) return Infinity;
  if (expiresAt === null) return (unreachableSince ?? Infinity) + GRACE_MS;
  return Math.max(withGrace(expiresAt, renews), graceUntil ?? NEVER);
}

export function entitlementOf(grounds: Grounds, now: number): Entitlement {
  const { purchase, unreachableSince, account } = grounds;
  const refundedAt = purchase?.refundedAt ?? Infinity;
  const ends = {
    purchase: purchase ? Math.min(endOf(purchase, unreachableSince), refundedAt) : NEVER,
    account: account.purchase
      ? withGrace(account.purchase.until ?? Infinity, account.purchase.renews)
      : NEVER,
    referral: account.referralUntil ?? NEVER,
  };
  // A refund has happened, even if this phone's clock has not got there yet.
  if (refundedAt < Infinity) ends.purchase = Math.min(ends.purchase, now);

  const source = SOURCES.find((it) => ends[it] > now);
  return source
    ? { plan: 'pro', source, until: finite(ends[source]) }
    : { plan: 'free', source: null, endedAt: finite(Math.max(...Object.values(ends))) };
}

/** The one that counts among all that a store lists: a lifetime, or else the latest subscription. */
export function decidingPurchase<Listed extends Purchase>(
  listed: readonly Listed[],
): Listed | null {
  const latestFirst = [...listed].sort((a, b) => b.purchasedAt - a.purchasedAt);
  return (
    latestFirst.find((it) => !isSubscription(it.productId) && it.refundedAt === null) ??
    latestFirst.find((it) => isSubscription(it.productId)) ??
    latestFirst[0] ??
    null
  );
}

/** Referral days were earned, so they stay. The account's purchase leaves with it, after the grace. */
export function afterSignOut({ purchase, referralUntil }: AccountPro, now: number): AccountPro {
  const until = Math.min(purchase?.until ?? Infinity, now + GRACE_MS);
  return { purchase: purchase && { until, renews: false }, referralUntil, grantsLeft: null };
}
