import { PHOTO_SIZES, type PhotoSize } from '@crews/contract';
import pLimit from 'p-limit';
import { variable, type Watched } from '../store/watched';
import { unlessRefused } from '../sync/catchUpPhotos';
import type { Crews } from '../sync/startCrews';
import { keepOnly, type Folder } from './photoFiles';
import type { ShownPhoto } from './shown';

export const cachedName = (photoId: string, size: PhotoSize) => `${photoId}-${size}.jpg`;

/** Copies of the photos that the user may see, and of no others. */
export function createCache(folder: Folder, crews: Crews, shown: Watched<readonly ShownPhoto[]>) {
  const files = variable<ReadonlyMap<string, string>>(new Map());
  const onDisk = pLimit(1);
  // Apart, so that a story never waits for a week of thumbnails.
  const lanes = { full: pLimit(2), thumbnail: pLimit(3) };
  const loading = new Map<string, Promise<void>>();
  const shows = (photoId: string) => shown.get().some(({ id }) => id === photoId);
  let listed = false;

  const prune = () =>
    onDisk(async () => {
      const names = shown
        .get()
        .flatMap(({ id }) => PHOTO_SIZES.map((size) => cachedName(id, size)));
      const kept = await keepOnly(folder, names);
      listed = true;
      const known = files.get();
      if (kept.size !== known.size || [...kept.keys()].some((name) => !known.has(name)))
        files.set(kept);
    });

  const put = (photoId: string, size: PhotoSize, jpeg: Uint8Array) =>
    onDisk(async () => {
      // It may have been reported, or the user have signed out, while it was on its way.
      if (!shows(photoId)) return;
      const name = cachedName(photoId, size);
      const uri = await folder.write(name, jpeg);
      files.set(new Map(files.get()).set(name, uri));
    });

  async function download({ crewId, id: photoId }: ShownPhoto, size: PhotoSize) {
    if (!listed) await prune();
    if (files.get().has(cachedName(photoId, size)) || !shows(photoId)) return;
    const jpeg = await crews
      .asAccount(({ client }) => client.photoFile({ crewId, photoId, size }))
      .catch(unlessRefused('photoNotFound', 'crewNotFound'));
    if (jpeg) await put(photoId, size, jpeg);
  }

  return {
    /** Each copy's address, by its `cachedName`. */
    files: files as Watched<ReadonlyMap<string, string>>,
    prune,
    put,
    /** Resolves once the copy is there, or the server has said that there is none to be had. */
    load(photo: ShownPhoto, size: PhotoSize): Promise<void> {
      const name = cachedName(photo.id, size);
      const loaded =
        loading.get(name) ?? lanes[size](download, photo, size).finally(() => loading.delete(name));
      loading.set(name, loaded);
      return loaded;
    },
  };
}

export type PhotoCache = ReturnType<typeof createCache>;
