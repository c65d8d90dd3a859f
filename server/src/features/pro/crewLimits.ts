import { localTime, Refusal, type Membership } from '@crews/contract';
import { allowanceOf, hasEnded, type Plan } from '@crews/core';
import type { User } from '../account/queries';
import { planOf } from './standing';

/** Refuses one crew more than the plan allows. A finished challenge takes no place. */
export function requireRoomInPlan(
  user: User,
  memberships: Membership[],
  wish: 'start' | 'join',
  now: number,
): void {
  const today = localTime(now, user.timeZone).day;
  const running = memberships.filter(({ crew }) => !hasEnded(crew.habit, today));
  const own = running.filter(({ founder }) => founder).length;

  function allows(plan: Plan): boolean {
    const { ownCrews, joinedCrews } = allowanceOf(plan);
    if (wish === 'start') return own < ownCrews;
    // After a lapse, the crew that one started is the free plan's one crew.
    return running.length - Math.min(own, ownCrews) < joinedCrews;
  }

  if (!allows(planOf(user, now))) throw new Refusal(allows('pro') ? 'proRequired' : 'crewLimit');
}
