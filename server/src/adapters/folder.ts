import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoStorage } from '../ports';

export function folderStorage(folder: string): PhotoStorage {
  return {
    async put(key, bytes) {
      const path = join(folder, key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path, bytes, { mode: 0o600, flush: true });
    },

    get: (key) =>
      readFile(join(folder, key)).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? null : Promise.reject(error),
      ),

    async remove(keys) {
      for (const key of keys) await rm(join(folder, key), { force: true });
    },
  };
}
