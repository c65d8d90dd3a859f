import { fromByteArray } from 'base64-js';

/** Files go by name, since iOS moves the app's folders. An address holds for one run of the app. */
export interface Folder {
  /** Each file's address, by its name. */
  list(): Promise<Map<string, string>>;
  /** Null when there is no such file. */
  read(name: string): Promise<Uint8Array | null>;
  /** All or nothing. Resolves to the file's address. */
  write(name: string, bytes: Uint8Array): Promise<string>;
  remove(name: string): Promise<void>;
}

export interface PhotoFiles {
  /** The system may empty it at any time. */
  cached: Folder;
  unsent: Folder;
  /** Reports the part that has left, from 0 to 1. Rejects with `Unreachable` if no answer comes. */
  upload(
    request: { url: string; method: string; headers: Record<string, string> },
    jpeg: Uint8Array,
    onProgress: (part: number) => void,
  ): Promise<{ ok: boolean; text: string }>;
}

/** Resolves to the files that stay. */
export async function keepOnly(folder: Folder, names: string[]): Promise<Map<string, string>> {
  const [files, wanted] = [await folder.list(), new Set(names)];
  for (const name of files.keys()) {
    if (wanted.has(name)) continue;
    await folder.remove(name);
    files.delete(name);
  }
  return files;
}

/** For showing a photo that is in no file. */
export function dataUriOf(jpeg: Uint8Array): string {
  return `data:image/jpeg;base64,${fromByteArray(jpeg)}`;
}
