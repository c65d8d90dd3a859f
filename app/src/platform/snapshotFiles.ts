import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { SnapshotFiles } from '../snapshots/snapshotFiles';

/** Among the documents, which the system never clears to make room. */
function folder(): Directory {
  const directory = new Directory(Paths.document, 'snapshots');
  directory.create({ idempotent: true });
  return directory;
}

const fileOf = (name: string) => new File(folder(), name);

export const snapshotFiles: SnapshotFiles = {
  list: async () =>
    folder()
      .list()
      .map(({ name }) => name),
  read: async (name) => fileOf(name).text(),
  async append(name, text) {
    const file = fileOf(name);
    if (!file.exists) file.create();
    // `File.write` appends through an iOS call that ends the app on a full disk. A handle throws.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(new TextEncoder().encode(text));
    } finally {
      handle.close();
    }
  },
  rename: async (name, newName) => fileOf(name).rename(newName),
  remove: async (name) => fileOf(name).delete(),
};
