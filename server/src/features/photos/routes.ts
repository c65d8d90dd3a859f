import { api } from '@crews/contract';
import { isNewAction, winningStamp } from '../../actions';
import type { Route } from '../../http/router';
import type { Services } from '../../services';
import { isInQueueOf } from '../safety/queue';
import { tellAdminIfReported } from '../safety/verdicts';
import { requirePhoto } from '../safety/visibility';
import { readPhotoFile } from './files';
import { readPhotos, tellViewers } from './queries';

export function photoRoutes(route: Route, services: Services): void {
  const { db, jobs } = services;

  route(api.photos, async ({ input: { crewId }, caller: { userId }, now }) => ({
    photos: await readPhotos(db, { crewId, userId }, now),
  }));

  route(api.photoFile, async ({ input: { size, ...photo }, caller: { userId }, now }) => {
    const viewing = { ...photo, userId };
    await requirePhoto(db, viewing, now, isInQueueOf(db, viewing, now));
    return readPhotoFile(services, photo, size);
  });

  route(api.deletePhoto, ({ input, caller: { userId }, change }) =>
    change(async (tx) => {
      const own = { id: input.photoId, crewId: input.crewId, userId };
      const photo = await tx
        .selectFrom('photos')
        .select('id')
        .where((eb) => eb.and(own))
        .executeTakeFirst();
      if (!photo) return {};
      await tellViewers(tx, { ...input, userId }, { type: 'photoRemoved', ...input });
      await tx.deleteFrom('photos').where('id', '=', photo.id).execute();
      await tellAdminIfReported(tx, input.crewId);
      await jobs.add(tx, 'looseFiles', [{}]);
      return {};
    }),
  );

  route(api.reactToPhoto, ({ input, caller: { userId }, now, change }) =>
    change(async (tx) => {
      const { crewId, photoId, emoji } = input;
      const viewing = { crewId, photoId, userId };
      await requirePhoto(tx, viewing, now);
      const stored = await tx
        .selectFrom('photoReactions')
        .select(['emoji', 'updatedAt'])
        .where((eb) => eb.and(viewing))
        .executeTakeFirst();
      const isNew = await isNewAction(tx, userId, input.actionId, now);
      const updatedAt = isNew ? winningStamp(input.updatedAt, stored ?? null, now) : null;
      if (updatedAt === null) return { from: userId, emoji: null, updatedAt: now, ...stored };

      const state = { emoji, updatedAt };
      await tx
        .insertInto('photoReactions')
        .values({ ...viewing, ...state })
        .onConflict((conflict) => conflict.columns(['photoId', 'userId']).doUpdateSet(state))
        .execute();
      const reaction = { from: userId, ...state };
      await tellViewers(tx, viewing, { type: 'photoReaction', crewId, photoId, ...reaction });
      return reaction;
    }),
  );
}
