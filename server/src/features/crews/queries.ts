import { Refusal, type Crew, type Membership } from '@crews/contract';
import { sql } from 'kysely';
import type { Seat } from '../../access';
import type { Db } from '../../db/connection';

/** The crew of the membership `m`, as a column. */
export const crewOfMembership = sql<Crew>`(
  select to_jsonb(c) || jsonb_build_object(
    'member_count', (select count(*) from memberships where crew_id = c.id)
  )
  from crews c where c.id = m.crew_id
)`.as('crew');

export async function membershipsOf(db: Db, userId: string): Promise<Membership[]> {
  const rows = await db
    .selectFrom('memberships as m')
    .select(['joinedOn', 'founder', 'inviteCode', 'muted', 'pauses', 'pausesUpdatedAt'])
    .select(['revision as cursor', crewOfMembership])
    .where('userId', '=', userId)
    .orderBy('seniority')
    .execute();
  return rows.map(({ pauses, pausesUpdatedAt, ...membership }) => ({
    ...membership,
    pauses: { spans: pauses, updatedAt: pausesUpdatedAt },
  }));
}

export async function readMembership(db: Db, { crewId, userId }: Seat): Promise<Membership> {
  const membership = (await membershipsOf(db, userId)).find(({ crew }) => crew.id === crewId);
  if (!membership) throw new Refusal('crewNotFound');
  return membership;
}

/** The longest-standing first. */
export async function memberIdsOf(db: Db, crewId: string): Promise<string[]> {
  const members = await db
    .selectFrom('memberships')
    .select('userId')
    .where('crewId', '=', crewId)
    .orderBy('seniority')
    .execute();
  return members.map(({ userId }) => userId);
}
