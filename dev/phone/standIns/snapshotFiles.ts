import type { SnapshotFiles } from '@crews/app/src/snapshots/snapshotFiles';

declare global {
  interface FileSystemFileHandle {
    move(name: string): Promise<void>;
  }
}

async function folder() {
  const disk = await navigator.storage.getDirectory();
  return disk.getDirectoryHandle('snapshots', { create: true });
}

const fileOf = async (name: string, create = false) =>
  (await folder()).getFileHandle(name, { create });

/** On the origin's private disk, all of which a reset clears. */
export const snapshotFiles: SnapshotFiles = {
  async list() {
    const names = [];
    for await (const name of (await folder()).keys()) names.push(name);
    return names;
  },
  read: async (name) => (await (await fileOf(name)).getFile()).text(),
  async append(name, data) {
    const file = await fileOf(name, true);
    const { size } = await file.getFile();
    const stream = await file.createWritable({ keepExistingData: true });
    await stream.write({ type: 'write', position: size, data });
    await stream.close();
  },
  rename: async (name, newName) => (await fileOf(name)).move(newName),
  remove: async (name) => (await folder()).removeEntry(name),
};
