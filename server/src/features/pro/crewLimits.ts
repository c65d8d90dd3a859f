import { localTime, Refusal, type Membership } from '@crews/contract';
import { allowanceOf, hasEnded, type Plan } from '@crews/core';
import type { Db } from '../../db/connection';
import type { User } from '../account/queries';
import { proOf } from './standing';

/** Refuses one crew more than the plan allows. A finished challenge takes no place. */
export async function requireRoomInPlan(
  tx: Db,
  user: User,
  memberships: Membership[],
  wish: 'start' | 'join',
  now: number,
): Promise<void> {
  const today = localTime(now, user.timeZone).day;
  const running = memberships.filter(({ crew }) => !hasEnded(crew.habit, today));
  const own = running.filter(({ founder }) => founder).length;

  function allows(plan: Plan): boolean {
    const { ownCrews, joinedCrews } = allowanceOf(plan);
    if (wish === 'start') return own < ownCrews;
    // After a lapse, the crew that one started is the free plan's one crew.
    return running.length - Math.min(own, ownCrews) < joinedCrews;
  }

  const { plan } = await proOf(tx, user, now);
  if (!allows(plan)) throw new Refusal(allows('pro') ? 'proRequired' : 'crewLimit');
}
