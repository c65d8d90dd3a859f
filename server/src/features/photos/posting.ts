import { api, DAY_MS, PHOTO, Refusal, type Photo } from '@crews/contract';
import type { Day } from '@crews/core';
import { isNewAction } from '../../actions';
import type { Db } from '../../db/connection';
import type { Route } from '../../http/router';
import type { Services } from '../../services';
import { todaysOnEarth } from '../../todays';
import { memberIdsOf, readMembership } from '../crews/queries';
import { queuePushes } from '../push/delivery';
import type { Viewing } from '../safety/visibility';
import { reencode, type EncodedPhoto } from './encoding';
import { storeFiles } from './files';
import { readPhoto, tellViewers } from './queries';

/** Adds the row of a photo whose files are stored, and tells the crew. */
export async function addPhoto(
  tx: Db,
  author: Viewing,
  { date, createdAt }: Pick<Photo, 'date' | 'createdAt'>,
  { width, height }: EncodedPhoto,
): Promise<Photo> {
  const { crewId, userId, photoId: id } = author;
  const expiresAt = createdAt + PHOTO.lifeDays * DAY_MS;
  const row = { id, userId, date, width, height, createdAt, expiresAt };
  await tx
    .insertInto('photos')
    .values({ ...row, crewId })
    .execute();
  const photo = { ...row, reactions: [], commentCount: 0 };
  await tellViewers(tx, author, { type: 'photoPosted', crewId, photo });
  return photo;
}

/** Whether the author has posted under this id before, whatever has become of that photo. */
async function isRepeat(db: Db, { userId, photoId }: Viewing): Promise<boolean> {
  const { own, taken } = await db
    .selectNoFrom(({ exists, selectFrom }) => [
      exists(
        selectFrom('actions').select('id').where('userId', '=', userId).where('id', '=', photoId),
      ).as('own'),
      exists(selectFrom('photos').select('id').where('id', '=', photoId)).as('taken'),
    ])
    .executeTakeFirstOrThrow();
  if (taken && !own) throw new Refusal('photoIdTaken');
  return Boolean(own);
}

/** An upload that failed may be tried again for as long as its photo would have lasted. */
async function requireOpenDay(db: Db, author: Viewing, date: Day, now: number): Promise<void> {
  const { from, to } = todaysOnEarth(now);
  if (date < (await readMembership(db, author)).joinedOn) throw new Refusal('beforeJoin');
  if (date < from - PHOTO.lifeDays || date > to) throw new Refusal('dayClosed');
}

export function postingRoutes(route: Route, services: Services): void {
  const { db, throttle, jobs } = services;

  route(api.postPhoto, async ({ input, caller: { userId }, now, change }) => {
    const { crewId, photoId, date } = input;
    const author = { crewId, userId, photoId };
    if (await isRepeat(db, author)) return { photo: await readPhoto(db, author, now) };
    await requireOpenDay(db, author, date, now);
    await throttle.spend('photosPerAccount', userId, 'photoLimit');
    const files = await reencode(input.jpeg);

    const posted = storeFiles(services, author, files, (attach) =>
      change(async (tx) => {
        if (!(await isNewAction(tx, userId, photoId, now))) return null;
        const photo = await addPhoto(tx, author, { date, createdAt: now }, files);
        await attach(tx);
        const others = (await memberIdsOf(tx, crewId)).filter((id) => id !== userId);
        const pushes = others.map((to) => ({ type: 'photo', crewId, photoId, to }) as const);
        await queuePushes(tx, jobs, pushes, { senderId: userId, expiresAt: now + DAY_MS });
        return photo;
      }),
    );
    try {
      return { photo: await posted };
    } catch (error) {
      // Retrying through our outage must not use up the author's day.
      await throttle.refund('photosPerAccount', userId);
      throw error;
    }
  });
}
