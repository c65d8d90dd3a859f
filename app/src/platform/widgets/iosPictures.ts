import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';
import type { Scheme } from '../../ui/palette';
import type { WidgetName } from '../../widgets/catalogue';
import type { Inks } from '../../widgets/inks';
import { drawingOf, svgOf, type Picture } from '../../widgets/pictures';
import type { Thumbnail } from '../../widgets/scene';
import { writeWhole } from '../writeWhole';
import { drawingPng, photoPng } from './bitmaps';

/**
 * One widget's images, for one refresh. The extension cannot draw paths, and reads files only from
 * the app group's folder. A file is named after its content, so only what has changed is drawn.
 */
export function pictureFolder(widget: WidgetName, inks: Record<Scheme, Inks>) {
  // Of the app group, only its caches stay out of the phone's backup, as a crew's photos must.
  const folder = new Directory(
    widgetsDirectory,
    widget === 'crew' ? '../Library/Caches/crew' : widget,
  );
  folder.create({ idempotent: true, intermediates: true });
  const used = new Set<string>();
  const known = new Map<string, Record<Scheme, string>>();

  async function fileOf(content: string, draw: () => string | null): Promise<string> {
    // Waiting here also lets the app answer a touch between two pictures.
    const name = `${await digestStringAsync(CryptoDigestAlgorithm.SHA256, content)}.png`;
    used.add(name);
    const file = new File(folder, name);
    const png = file.exists ? null : draw();
    if (png !== null) writeWhole(folder, name, png, { encoding: 'base64' });
    return file.uri;
  }

  function fileUnder(scheme: Scheme, image: Picture | Thumbnail): Promise<string> {
    if ('uri' in image) return fileOf(image.id, () => photoPng(image.uri));
    const drawing = drawingOf(image);
    return fileOf(svgOf(drawing, inks[scheme]), () => drawingPng(drawing, inks[scheme]));
  }

  return {
    async filesOf(image: Picture | Thumbnail): Promise<Record<Scheme, string>> {
      const key = JSON.stringify(image);
      const files = known.get(key) ?? {
        light: await fileUnder('light', image),
        dark: await fileUnder('dark', image),
      };
      known.set(key, files);
      return files;
    },

    deleteUnused(): void {
      for (const file of folder.list()) if (!used.has(file.name)) file.delete();
    },
  };
}
