import { Refusal, type Departure } from '@crews/contract';
import type { Db } from '../../db/connection';
import { lockCrew } from '../../db/locks';
import type { Tables } from '../../db/tables';
import type { Services } from '../../services';
import { announce } from '../live/notices';
import { depart } from '../members/departures';
import { crewIdsOf } from './queries';

type Revocation = Tables['appleRevocations'];

/** The account must be locked. */
export async function leaveEveryCrew(
  tx: Db,
  userId: string,
  reason: Departure['reason'],
  now: number,
): Promise<void> {
  for (const crewId of await crewIdsOf(tx, userId)) {
    await lockCrew(tx, crewId);
    await depart(tx, { crewId, userId }, reason, now);
  }
}

/** Returns the Apple tokens to revoke. They are queued, so that Apple being away loses none. */
export async function eraseAccount(tx: Db, userId: string, now: number): Promise<Revocation[]> {
  await leaveEveryCrew(tx, userId, 'left', now);
  const revocations = await tx
    .insertInto('appleRevocations')
    .columns(['refreshToken'])
    .expression(
      tx
        .selectFrom('identities')
        .select('refreshToken')
        .where('userId', '=', userId)
        .where('refreshToken', 'is not', null),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .execute();
  await tx.deleteFrom('users').where('id', '=', userId).execute();
  await announce(tx, [{ kind: 'signedOut', userId }]);
  return revocations;
}

export async function revokeAppleTokens(
  { db, apple, clock, logger }: Services,
  revocations: Revocation[],
): Promise<void> {
  if (!apple) return;
  for (const { refreshToken } of revocations) {
    try {
      await apple.revoke(refreshToken, clock.now());
    } catch (err) {
      // A refusal says that the token is dead already. After an outage, the sweep tries again.
      if (!(err instanceof Refusal)) return logger.warn({ err }, 'Apple token not revoked yet');
    }
    await db.deleteFrom('appleRevocations').where('refreshToken', '=', refreshToken).execute();
  }
}
