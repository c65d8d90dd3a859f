import { File, type Directory } from 'expo-file-system';

/** Half a file must never bear the name, or it would pass for the whole. The name must be free. */
export function writeWhole(folder: Directory, name: string, ...content: Parameters<File['write']>) {
  const draft = new File(folder, 'draft');
  draft.create({ overwrite: true });
  draft.write(...content);
  draft.rename(name);
}
