import { Refusal, type ReportTarget } from '@crews/contract';
import { sql, type Expression } from 'kysely';
import type { Seat } from '../../access';
import type { Db } from '../../db/connection';

// The one place that says what a member may see of the others.

type Id = string | Expression<string>;

/** A member looking at one of their crew's photos. */
export interface Viewing extends Seat {
  photoId: string;
}

export function noBlockBetween(one: Id, other: Id) {
  return sql<boolean>`not exists (
    select from blocks b
    where (b.user_id, b.blocked_id) in ((${one}, ${other}), (${other}, ${one}))
  )`;
}

function notReportedBy(viewer: Id, kind: ReportTarget['kind'], target: Id) {
  return sql<boolean>`not exists (
    select from reports own
    where (own.reporter_id, own.kind, own.target_id) = (${viewer}, ${kind}, ${target})
  )`;
}

/** Of the photo `p`. */
export const photoIsLive = (now: number) => sql<boolean>`(not p.hidden and p.expires_at > ${now})`;

/** Of the photo `p`, while it is live. */
export function photoShowsTo(viewer: Id) {
  return sql<boolean>`(
    ${noBlockBetween(viewer, sql`p.user_id`)} and ${notReportedBy(viewer, 'photo', sql`p.id`)}
  )`;
}

/** Of the comment `c`, where its photo shows. */
export function commentShowsTo(viewer: Id) {
  return sql<boolean>`(
    not c.hidden
    and ${noBlockBetween(viewer, sql`c.user_id`)} and ${notReportedBy(viewer, 'comment', sql`c.id`)}
  )`;
}

export function livePhotos(db: Db, crewId: string, now: number) {
  return db.selectFrom('photos as p').where('p.crewId', '=', crewId).where(photoIsLive(now));
}

export async function requirePhoto(
  db: Db,
  { crewId, userId, photoId }: Viewing,
  now: number,
  orElse: Expression<boolean> = sql.lit(false),
): Promise<void> {
  await livePhotos(db, crewId, now)
    .select('p.id')
    .where('p.id', '=', photoId)
    .where((eb) => eb.or([photoShowsTo(userId), orElse]))
    .executeTakeFirstOrThrow(() => new Refusal('photoNotFound'));
}

/** The members who must not hear of what this one does, in the crew or on one of its photos. */
export async function shieldedFrom(db: Db, actor: Seat | Viewing): Promise<string[]> {
  const member = sql<string>`m.user_id`;
  const seesPhoto =
    'photoId' in actor
      ? sql`exists (select from photos p where p.id = ${actor.photoId} and ${photoShowsTo(member)})`
      : sql.lit(true);
  const rows = await db
    .selectFrom('memberships as m')
    .select('m.userId')
    .where('m.crewId', '=', actor.crewId)
    .where(sql<boolean>`not (${noBlockBetween(member, actor.userId)} and ${seesPhoto})`)
    .execute();
  return rows.map(({ userId }) => userId);
}
