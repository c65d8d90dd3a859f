import { isProfileComplete, localTime, Refusal } from '@crews/contract';
import type { Day } from '@crews/core';
import type { Seat } from '../../access';
import type { Db } from '../../db/connection';
import { lockCrew } from '../../db/locks';
import { readUser } from '../account/queries';
import { membershipsOf } from '../crews/queries';
import { accountChanged, announce, crewChanged } from '../live/notices';
import { requireRoomInPlan } from '../pro/crewLimits';
import { rewardFirstJoin } from '../pro/referrals';
import { newInviteCode, readInvite, whyClosed } from './invites';

export async function takeSeat(
  tx: Db,
  seat: Seat,
  terms: { joinedOn: Day; founder: boolean },
): Promise<void> {
  await tx
    .insertInto('memberships')
    .values({ ...seat, ...terms, inviteCode: newInviteCode() })
    .execute();
  await tx
    .deleteFrom('departures')
    .where((eb) => eb.and(seat))
    .execute();
  await announce(tx, [crewChanged(seat.crewId), accountChanged(seat.userId)]);
}

/** The joiner's and the inviter's accounts must be locked. */
export async function joinByInvite(tx: Db, seat: Seat, code: string, now: number): Promise<void> {
  await lockCrew(tx, seat.crewId);
  // Read again under the lock: the code may have been replaced, or the last place taken.
  const { crew, inviterId } = await readInvite(tx, code);
  const memberships = await membershipsOf(tx, seat.userId);
  if (memberships.some((held) => held.crew.id === crew.id)) return;

  const user = await readUser(tx, seat.userId);
  if (!isProfileComplete(user)) throw new Refusal('profileIncomplete');
  const removal = await tx
    .selectFrom('removals')
    .select('userId')
    .where((eb) => eb.and(seat))
    .executeTakeFirst();
  if (removal) throw new Refusal('removedFromCrew');
  const today = localTime(now, user.timeZone).day;
  const closed = whyClosed(crew, today);
  if (closed) throw new Refusal(closed);
  // Last, so that nobody buys Pro for a crew that would still turn them away.
  await requireRoomInPlan(tx, user, memberships, 'join', now);

  await takeSeat(tx, seat, { joinedOn: today, founder: false });
  await rewardFirstJoin(tx, user, inviterId, now);
}
