import { REFERRAL, SESSION } from '@crews/contract';
import { revokeAppleTokens } from './features/account/deletion';
import type { Services } from './services';
import { todaysOnEarth } from './todays';

const CHEERS_KEPT_DAYS = 14;

/** Deletes what has served its time. Any number of processes may run it at once. */
export async function sweep(services: Services): Promise<void> {
  const { db, clock } = services;
  const now = clock.now();
  for (const table of ['sessions', 'emailCodes', 'appleNonces', 'throttles'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  // As long as a phone can stay away and still be signed in.
  for (const table of ['actions', 'departures'] as const) {
    await db
      .deleteFrom(table)
      .where('at', '<=', now - SESSION.lifeMs)
      .execute();
  }
  for (const table of ['reactions', 'nudges'] as const) {
    await db
      .deleteFrom(table)
      .where('date', '<', todaysOnEarth(now).from - CHEERS_KEPT_DAYS)
      .execute();
  }
  await db
    .deleteFrom('referralGrants')
    .where('at', '<=', now - REFERRAL.windowMs)
    .execute();
  await revokeAppleTokens(services, await db.selectFrom('appleRevocations').selectAll().execute());
}
