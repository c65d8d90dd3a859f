import { localTime, Refusal, type Nudge, type Reaction } from '@crews/contract';
import type { Day } from '@crews/core';
import type { Seat } from '../../access';
import type { Db } from '../../db/connection';
import type { CheerKey } from '../../db/tables';
import { noBlockBetween } from '../safety/visibility';

const PARTIES = ['senderId as from', 'receiverId as to', 'date'] as const;

const reactions = (db: Db) => db.selectFrom('reactions').select([...PARTIES, 'emoji', 'updatedAt']);
const nudges = (db: Db) => db.selectFrom('nudges').select([...PARTIES, 'at']);

export function readReaction(db: Db, key: CheerKey): Promise<Reaction | undefined> {
  return reactions(db)
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

export function reactionsSince(db: Db, { crewId, userId }: Seat, first: Day): Promise<Reaction[]> {
  return reactions(db)
    .where('crewId', '=', crewId)
    .where('date', '>=', first)
    .where('emoji', 'is not', null)
    .where((eb) => noBlockBetween(userId, eb.ref('senderId')))
    .orderBy('updatedAt')
    .execute();
}

export function readNudge(db: Db, key: CheerKey): Promise<Nudge | undefined> {
  return nudges(db)
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

/** A nudge is between two people, so these are only the ones that the member sent or received. */
export function nudgesSince(db: Db, { crewId, userId }: Seat, first: Day): Promise<Nudge[]> {
  return nudges(db)
    .where('crewId', '=', crewId)
    .where('date', '>=', first)
    .where((eb) => eb.or({ senderId: userId, receiverId: userId }))
    .where((eb) => noBlockBetween(userId, eb.ref('senderId')))
    .orderBy('at')
    .execute();
}

export async function readReceiver(db: Db, { crewId, receiverId }: CheerKey, now: number) {
  const member = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['joinedOn', 'pauses', 'timeZone'])
    .where((eb) => eb.and({ crewId, userId: receiverId }))
    .executeTakeFirstOrThrow(() => new Refusal('memberNotFound'));
  return { ...member, today: localTime(now, member.timeZone).day };
}
