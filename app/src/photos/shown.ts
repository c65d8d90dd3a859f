import type { BoardMember } from '@crews/contract';
import { isoInstant } from '@crews/core';
import { z } from 'zod';
import { defineCollection } from '../store/records';
import type { Store } from '../store/store';
import { OUTBOX, pendingIn } from '../sync/outbox';
import { photosAfter } from '../sync/photoLists';
import { ACCOUNT, BOARDS, PHOTOS, type CachedPhoto } from '../sync/records';

/** By photo id, for as long as the photo lasts. */
export const SEEN_PHOTOS = defineCollection(
  'seenPhotos',
  z.object({ photoId: z.string(), userId: z.string(), expiresAt: isoInstant }),
);

export interface ShownPhoto extends CachedPhoto {
  crewId: string;
  author: BoardMember;
  own: boolean;
  seen: boolean;
}

/** All that the user may see now, in every crew: the latest day first, and each day as it went. */
export function shownPhotos(store: Store, now: number): ShownPhoto[] {
  const me = store.slot(ACCOUNT).get()?.id ?? '';
  const seenPhotos = store.records(SEEN_PHOTOS).get();
  return [...store.records(PHOTOS).get()]
    .flatMap(([crewId, cached]) => {
      const members = store.record(BOARDS, crewId).get()?.members;
      const pending = pendingIn(store.records(OUTBOX).get(), me, crewId);
      return photosAfter(cached, me, pending, now).flatMap((photo) => {
        const author = members?.find(({ userId }) => userId === photo.userId);
        if (!author || author.blocked || photo.expiresAt <= now) return [];
        const own = photo.userId === me;
        return {
          ...photo,
          crewId,
          author,
          own,
          seen: own || seenPhotos.get(photo.id)?.userId === me,
        };
      });
    })
    .sort((a, b) => b.date - a.date || a.createdAt - b.createdAt);
}

export function unseenFirst(photos: readonly ShownPhoto[]): ShownPhoto[] {
  return [...photos.filter(({ seen }) => !seen), ...photos.filter(({ seen }) => seen)];
}

/** The photo that was asked for, then the unseen ones, then the rest from there on. */
export function playOrder(photos: readonly ShownPhoto[], photoId?: string): ShownPhoto[] {
  const at = photos.findIndex(({ id }) => id === photoId);
  const first = photos[at];
  if (!first) return unseenFirst(photos);
  return [first, ...unseenFirst([...photos.slice(at + 1), ...photos.slice(0, at)])];
}

export function markSeen(store: Store, { id: photoId, expiresAt }: ShownPhoto): Promise<void> {
  return store.write((tx) => {
    const userId = tx.slot(ACCOUNT)?.id;
    if (userId) tx.putRecord(SEEN_PHOTOS, photoId, { photoId, userId, expiresAt });
  });
}

/** An expired photo's comments and reactions leave the phone too, with no word from the server. */
export async function forgetExpired(store: Store, now: number): Promise<void> {
  const lasts = ({ expiresAt }: { expiresAt: number }) => expiresAt > now;
  const lists = [...store.records(PHOTOS).get().values()];
  if ([...lists.flat(), ...store.records(SEEN_PHOTOS).get().values()].every(lasts)) return;
  await store.write((tx) => {
    for (const [crewId, photos] of tx.records(PHOTOS))
      tx.putRecord(PHOTOS, crewId, photos.filter(lasts));
    for (const [id, seen] of tx.records(SEEN_PHOTOS))
      if (!lasts(seen)) tx.deleteRecord(SEEN_PHOTOS, id);
  });
}
