import { DAY_MS, localTime, REFERRAL, REPORTS_KEPT_DAYS, SESSION, USAGE } from '@crews/contract';
import { revokeAppleTokens } from './features/account/deletion';
import { deleteLooseFiles } from './features/photos/files';
import type { Services } from './services';

const CHEERS_KEPT_DAYS = 14;

const EXPIRING = [
  'photos',
  'sessions',
  'emailCodes',
  'appleNonces',
  'throttles',
  'replacedPurchases',
] as const;

const KEPT_MS = [
  // As long as a phone can stay away and still be signed in.
  ['actions', SESSION.lifeMs],
  ['departures', SESSION.lifeMs],
  ['referralGrants', REFERRAL.windowMs],
  ['reports', REPORTS_KEPT_DAYS * DAY_MS],
] as const;

const KEPT_DAYS = [
  ['reactions', CHEERS_KEPT_DAYS],
  ['nudges', CHEERS_KEPT_DAYS],
  ['usageCounts', USAGE.keptDays],
  ['crashes', USAGE.keptDays],
] as const;

/** Deletes what has served its time. Any number of processes may run it at once. */
export async function sweep(services: Services): Promise<void> {
  const { db, clock } = services;
  const now = clock.now();
  const today = localTime(now, 'UTC').day;
  for (const table of EXPIRING) await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  for (const [table, ms] of KEPT_MS) {
    await db
      .deleteFrom(table)
      .where('at', '<=', now - ms)
      .execute();
  }
  for (const [table, days] of KEPT_DAYS) {
    await db
      .deleteFrom(table)
      .where('date', '<=', today - days)
      .execute();
  }
  await revokeAppleTokens(services, await db.selectFrom('appleRevocations').selectAll().execute());
  await deleteLooseFiles(services);
}
