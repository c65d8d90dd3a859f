import type { PhotoSize } from '@crews/contract';
import { useQuery } from '@tanstack/react-query';
import { cachedName } from '../photos/cache';
import type { ShownPhoto } from '../photos/shown';
import { usePhone } from './usePhone';
import { useWatched } from './useWatched';

export function usePhotos(crewId: string): ShownPhoto[] {
  return useWatched(usePhone().photos.shown).filter((photo) => photo.crewId === crewId);
}

/** The address of the phone's copy, which is fetched if there is none, and again when back online. */
export function usePhotoFile(photo: ShownPhoto, size: PhotoSize) {
  const { photos, crews } = usePhone();
  const uri = useWatched(photos.cache.files).get(cachedName(photo.id, size));
  const { status } = useQuery({
    queryKey: ['photoFile', photo.id, size, useWatched(crews.reachable)],
    queryFn: () => photos.cache.load(photo, size).then(() => null),
    enabled: !uri,
  });
  return { uri, status };
}
