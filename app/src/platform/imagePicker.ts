import { PHOTO } from '@crews/contract';
import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { Camera } from '../photos/camera';

const QUALITY = 0.85;

/** It saves from decoded pixels, which are upright and carry no metadata. */
async function reencode(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  // A large photo takes hundreds of megabytes, which cannot wait for the garbage collector.
  const held: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    held.push(image);
    const { width, height } = image;
    if (Math.max(width, height) > PHOTO.side) {
      image = await context
        .resize(width > height ? { width: PHOTO.side } : { height: PHOTO.side })
        .renderAsync();
      held.push(image);
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY, base64: true });
  } finally {
    for (const each of held) each.release();
  }
}

/** Both libraries leave a copy behind, the picker's with its location. `discard` deletes one. */
export function cameraWith(discard: (uri: string) => void): Camera {
  return {
    async pick(source) {
      // The system's own photo picker needs no permission.
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
      const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      return (await launch({ mediaTypes: 'images' })).assets?.[0] ?? null;
    },

    async prepare(picked) {
      const { uri, base64 } = await reencode(picked.uri).finally(() => discard(picked.uri));
      discard(uri);
      if (!base64) throw new Error('The photo was not encoded');
      return toByteArray(base64);
    },
  };
}
