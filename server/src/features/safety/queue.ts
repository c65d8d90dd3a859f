import type { Report } from '@crews/contract';
import { sql, type NotNull } from 'kysely';
import type { Seat } from '../../access';
import type { Db } from '../../db/connection';
import { photoIsLive, type Viewing } from './visibility';

/** Open reports, in the crews of this admin, of what is still there for them to remove. */
function reportsFor(db: Db, adminId: string, now: number) {
  return db
    .selectFrom('reports as r')
    .innerJoin('crews', 'crews.id', 'r.crewId')
    .where('crews.adminId', '=', adminId)
    .where('r.state', '=', 'open').where(sql<boolean>`case r.kind
      when 'photo' then exists (select from photos p where p.id = r.target_id and ${photoIsLive(now)})
      when 'comment' then exists (
        select from comments c join photos p on p.id = c.photo_id
        where c.id = r.target_id and ${photoIsLive(now)}
      )
      else r.target_id <> crews.admin_id and exists (
        select from memberships m where (m.crew_id, m.user_id) = (r.crew_id, r.target_id)
      )
    end`);
}

export function isInQueueOf(db: Db, { userId, photoId }: Viewing, now: number) {
  const reports = reportsFor(db, userId, now)
    .select('r.id')
    .where((eb) => eb.and({ 'r.kind': 'photo', 'r.targetId': photoId }));
  return sql<boolean>`exists ${reports}`;
}

export async function queueLengths(db: Db, adminId: string, now: number) {
  const rows = await reportsFor(db, adminId, now)
    .select(['r.crewId', sql<number>`count(distinct (r.kind, r.target_id))`.as('length')])
    .groupBy('r.crewId')
    .execute();
  return Object.fromEntries(rows.map(({ crewId, length }) => [crewId, length]));
}

export async function readQueue(db: Db, { crewId, userId }: Seat, now: number): Promise<Report[]> {
  const rows = await reportsFor(db, userId, now)
    .innerJoin('users as u', 'u.id', 'r.accusedId')
    .leftJoin('comments', (join) =>
      join.onRef('comments.id', '=', 'r.targetId').on('r.kind', '=', 'comment'),
    )
    .select(['r.kind', 'r.targetId', 'u.id as userId', 'u.name', 'u.color', 'comments.text'])
    .select((eb) => [
      sql<Report['reasons']>`array_agg(r.reason order by r.id)`.as('reasons'),
      eb.fn.min('r.at').as('firstReportedAt'),
    ])
    .where('r.crewId', '=', crewId)
    .groupBy(['r.kind', 'r.targetId', 'u.id', 'comments.id'])
    .orderBy((eb) => eb.fn.min('r.id'))
    .$narrowType<{ name: NotNull }>()
    .execute();
  return rows.map(({ userId, name, color, ...report }) => ({
    ...report,
    person: { userId, name, color },
  }));
}
