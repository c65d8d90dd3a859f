import { Directory, File, Paths } from 'expo-file-system';
import type { Folder, PhotoFiles } from '../photos/photoFiles';
import { upload } from './upload';
import { writeWhole } from './writeWhole';

function folderAt(directory: Directory): Folder {
  return {
    list: async () =>
      new Map(directory.exists ? directory.list().map(({ name, uri }) => [name, uri]) : []),
    async read(name) {
      const file = new File(directory, name);
      return file.exists ? file.bytes() : null;
    },
    async write(name, bytes) {
      const file = new File(directory, name);
      directory.create({ idempotent: true });
      if (!file.exists) writeWhole(directory, name, bytes);
      return file.uri;
    },
    remove: async (name) => new File(directory, name).delete(),
  };
}

/** The rules for the phone's own backup rely on these two places. */
export const photoFiles: PhotoFiles = {
  cached: folderAt(new Directory(Paths.cache, 'photos')),
  unsent: folderAt(new Directory(Paths.document, 'unsent-photos')),
  upload,
};
