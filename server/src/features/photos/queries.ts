import type { Photo } from '@crews/contract';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Seat } from '../../access';
import type { Db } from '../../db/connection';
import { announce, toCrew, type CrewMessage } from '../live/notices';
import {
  commentShowsTo,
  livePhotos,
  noBlockBetween,
  photoShowsTo,
  shieldedFrom,
  type Viewing,
} from '../safety/visibility';

function photosSeenBy(db: Db, { crewId, userId }: Seat, now: number) {
  return livePhotos(db, crewId, now)
    .where(photoShowsTo(userId))
    .select(['p.id', 'p.userId', 'p.date', 'p.createdAt', 'p.expiresAt', 'p.width', 'p.height'])
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom('photoReactions as r')
          .select(['r.userId as from', 'r.emoji', 'r.updatedAt'])
          .whereRef('r.photoId', '=', 'p.id')
          .where('r.emoji', 'is not', null)
          .where((reaction) => noBlockBetween(userId, reaction.ref('r.userId')))
          .orderBy('r.updatedAt'),
      ).as('reactions'),
      eb
        .selectFrom('comments as c')
        .select((comments) => comments.fn.countAll<number>().as('count'))
        .whereRef('c.photoId', '=', 'p.id')
        .where(commentShowsTo(userId))
        .$asScalar()
        .$notNull()
        .as('commentCount'),
    ]);
}

export function readPhotos(db: Db, seat: Seat, now: number): Promise<Photo[]> {
  return photosSeenBy(db, seat, now).orderBy('p.createdAt').orderBy('p.id').execute();
}

export async function readPhoto(db: Db, viewing: Viewing, now: number): Promise<Photo | null> {
  const photo = photosSeenBy(db, viewing, now).where('p.id', '=', viewing.photoId);
  return (await photo.executeTakeFirst()) ?? null;
}

/** Tells those who can see both the photo and the one who acted on it. */
export async function tellViewers(tx: Db, actor: Viewing, message: CrewMessage): Promise<void> {
  await announce(tx, [toCrew(message, await shieldedFrom(tx, actor))]);
}
