import { Refusal, type ErrorCode, type Photo } from '@crews/contract';
import { changePhotos, withComments, withoutPhoto } from './photoLists';
import { PHOTOS, type CachedPhoto } from './records';
import type { Visit } from './session';

export interface OnPhoto {
  crewId: string;
  photoId: string;
}

/** For `catch`: these refusals give null, and any other failure stays one. */
export const unlessRefused =
  (...codes: ErrorCode[]) =>
  (error: unknown): null => {
    if (error instanceof Refusal && codes.includes(error.code)) return null;
    throw error;
  };

async function readComments({ client }: Visit, photo: OnPhoto) {
  const reply = await client.comments(photo).catch(unlessRefused('photoNotFound'));
  return reply?.comments ?? null;
}

export async function catchUpComments(visit: Visit, { crewId, photoId }: OnPhoto): Promise<void> {
  const comments = await readComments(visit, { crewId, photoId });
  await visit.write((tx) =>
    changePhotos(tx, crewId, (photos) =>
      comments ? withComments(photos, photoId, comments) : withoutPhoto(photos, photoId),
    ),
  );
}

export async function catchUpPhotos(visit: Visit, crewId: string): Promise<void> {
  const cached = visit.store.record(PHOTOS, crewId).get();

  /** Those that the phone holds are kept true. The rest are read when someone looks. */
  async function commentsOf({ id, commentCount }: Photo) {
    if (commentCount === 0) return [];
    const known = cached?.find((it) => it.id === id)?.comments;
    if (!known?.length) return null;
    return known.length === commentCount ? known : readComments(visit, { crewId, photoId: id });
  }

  const photos: CachedPhoto[] = [];
  for (const photo of (await visit.client.photos({ crewId })).photos)
    photos.push({ ...photo, comments: await commentsOf(photo) });
  await visit.write((tx) => changePhotos(tx, crewId, () => photos));
}
