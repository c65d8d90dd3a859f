import type { Folder, PhotoFiles } from '@crews/app/src/photos/photoFiles';
import { upload } from '@crews/app/src/platform/upload';

/** A folder in the browser's private file system, beside the database. */
function folderAt(path: string): Folder {
  const addresses = new Map<string, string>();
  const open = async () =>
    (await navigator.storage.getDirectory()).getDirectoryHandle(path, { create: true });
  const fileOf = async (name: string) => (await (await open()).getFileHandle(name)).getFile();

  function addressOf(name: string, content: Blob): string {
    const address = addresses.get(name) ?? URL.createObjectURL(content);
    addresses.set(name, address);
    return address;
  }

  return {
    async list() {
      const files = new Map<string, string>();
      for await (const name of (await open()).keys()) {
        const file = await fileOf(name);
        // A reload in the middle of a write leaves an empty one.
        if (file.size > 0) files.set(name, addressOf(name, file));
      }
      return files;
    },
    read: (name) =>
      fileOf(name).then(
        async (file) => new Uint8Array(await file.arrayBuffer()),
        () => null,
      ),
    async write(name, bytes) {
      const content = new Blob([new Uint8Array(bytes)]);
      const handle = await (await open()).getFileHandle(name, { create: true });
      await content.stream().pipeTo(await handle.createWritable());
      return addressOf(name, content);
    },
    async remove(name) {
      await (await open()).removeEntry(name);
      addresses.delete(name);
    },
  };
}

export const photoFiles: PhotoFiles = {
  cached: folderAt('cached-photos'),
  unsent: folderAt('unsent-photos'),
  upload,
};
