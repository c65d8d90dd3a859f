import { MINUTE_MS, PHOTO_SIZES, Refusal, type PhotoSize } from '@crews/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/connection';
import type { Services } from '../../services';
import type { EncodedPhoto } from './encoding';

/** Far longer than the storage is given to answer. */
const HOLD_MS = 5 * MINUTE_MS;
const DELETED_AT_ONCE = 200;

export type Keeping = Pick<Services, 'db' | 'clock' | 'photoStorage'>;

interface Filed {
  crewId: string;
  photoId: string;
}

function keyOf({ crewId, photoId }: Filed, size: PhotoSize): string {
  return `crews/${crewId}/${photoId}${size === 'full' ? '' : '.thumbnail'}.jpg`;
}

export function asStorageOutage(cause: unknown): never {
  throw new Refusal('storageUnavailable', {}, { cause });
}

export async function readPhotoFile({ photoStorage }: Keeping, photo: Filed, size: PhotoSize) {
  const bytes = await photoStorage.get(keyOf(photo, size)).catch(asStorageOutage);
  if (!bytes) throw new Refusal('photoNotFound');
  return bytes;
}

/** One upload at a time may write under an id, and none over a photo that is posted. */
async function hold(db: Db, { crewId, photoId }: Filed, now: number): Promise<void> {
  const heldUntil = now + HOLD_MS;
  const held = await db
    .insertInto('photoFiles')
    .values({ id: photoId, crewId, heldUntil })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ heldUntil })
        .where('photoFiles.crewId', '=', crewId)
        .where('photoFiles.postedAs', 'is', null)
        .where('photoFiles.heldUntil', '<=', now),
    )
    .returning('id')
    .executeTakeFirst();
  // An earlier try is still under way, or has just finished. The next one will be told which.
  if (!held) throw new Refusal('rateLimited', { retryAfterMs: 1000 });
}

/**
 * Stores the files and then has `post` add their row, in a transaction that also calls `attach`.
 * Wherever this stops short, `deleteLooseFiles` finds what it left.
 */
export async function storeFiles<Result>(
  { db, clock, photoStorage }: Keeping,
  photo: Filed,
  files: EncodedPhoto,
  post: (attach: (tx: Db) => Promise<unknown>) => Promise<Result>,
): Promise<Result> {
  const now = clock.now();
  await hold(db, photo, now);
  const release = (tx: Db, postedAs: string | null) =>
    tx
      .updateTable('photoFiles')
      .set({ postedAs, heldUntil: 0 })
      .where((eb) => eb.and({ id: photo.photoId, heldUntil: now + HOLD_MS }))
      .returning('id');
  try {
    for (const size of PHOTO_SIZES) {
      await photoStorage.put(keyOf(photo, size), files[size]).catch(asStorageOutage);
    }
    return await post((tx) => release(tx, photo.photoId).executeTakeFirstOrThrow());
  } catch (error) {
    await release(db, null).execute();
    throw error;
  }
}

/** Deletes the files whose photo is gone or never came. Any number of processes may run it. */
export async function deleteLooseFiles({ db, clock, photoStorage }: Keeping): Promise<void> {
  const deleteSome = async (tx: Db) => {
    const loose = tx
      .selectFrom('photoFiles')
      .select('id')
      .where('postedAs', 'is', null)
      .where('heldUntil', '<=', clock.now())
      .limit(DELETED_AT_ONCE)
      .forUpdate()
      .skipLocked();
    const photos = await tx
      .deleteFrom('photoFiles')
      .where('id', '=', sql<string>`any(array${loose})`)
      .returning(['crewId', 'id as photoId'])
      .execute();
    const keys = photos.flatMap((photo) => PHOTO_SIZES.map((size) => keyOf(photo, size)));
    // Before the commit, so that the rows come back if this fails.
    if (keys.length > 0) await photoStorage.remove(keys);
    return photos.length;
  };
  while ((await db.transaction().execute(deleteSome)) === DELETED_AT_ONCE);
}
