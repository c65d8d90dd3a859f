import type { Departure } from '@crews/contract';
import type { Seat } from '../../access';
import type { Db } from '../../db/connection';
import { memberIdsOf } from '../crews/queries';
import { announce, crewChanged, toUser } from '../live/notices';

export function departuresOf(db: Db, userId: string): Promise<Departure[]> {
  return db
    .selectFrom('departures')
    .select(['crewId', 'reason', 'at'])
    .where('userId', '=', userId)
    .orderBy('at')
    .execute();
}

/** Tells these people's phones, now or when they are back, and ends their subscriptions. */
export async function recordDepartures(
  tx: Db,
  userIds: string[],
  departure: Departure,
): Promise<void> {
  await tx
    .insertInto('departures')
    .values(userIds.map((userId) => ({ userId, ...departure })))
    .execute();
  await announce(
    tx,
    userIds.map((userId) => toUser(userId, { type: 'departed', ...departure })),
  );
}

/** Takes a member out of a locked crew, with their days, if they are in it. */
export async function depart(
  tx: Db,
  seat: Seat,
  reason: Departure['reason'],
  now: number,
): Promise<void> {
  const { crewId, userId } = seat;
  const gone = await tx
    .deleteFrom('memberships')
    .where((eb) => eb.and(seat))
    .executeTakeFirst();
  if (!gone.numDeletedRows) return;
  await recordDepartures(tx, [userId], { crewId, reason, at: now });

  const [senior] = await memberIdsOf(tx, crewId);
  if (senior === undefined) {
    await tx.deleteFrom('crews').where('id', '=', crewId).execute();
  } else {
    await tx
      .updateTable('crews')
      .set({ adminId: senior })
      .where((eb) => eb.and({ id: crewId, adminId: userId }))
      .execute();
    await announce(tx, [crewChanged(crewId)]);
  }
}

export async function removeMember(tx: Db, seat: Seat, now: number): Promise<void> {
  await depart(tx, seat, 'removed', now);
  // By their departure, so that leaving a moment before the admin's tap does not dodge it.
  await tx
    .insertInto('removals')
    .columns(['crewId', 'userId'])
    .expression(
      tx
        .selectFrom('departures')
        .innerJoin('crews', 'crews.id', 'departures.crewId')
        .select(['crewId', 'userId'])
        .where((eb) => eb.and(seat)),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
