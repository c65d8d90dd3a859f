import { PHOTO, Refusal, startsAsJpeg, type PhotoSize } from '@crews/contract';
import pLimit from 'p-limit';
import sharp from 'sharp';

export type EncodedPhoto = Record<PhotoSize, Buffer> & { width: number; height: number };

// No picture comes twice, so the cache would only hold memory.
sharp.cache(false);

/** Each further one at a time costs about 100 MB, which glibc does not give back. */
const inTurn = pLimit(1);

function fitted(jpeg: Uint8Array, side: number) {
  return sharp(jpeg)
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 82 })
    .timeout({ seconds: 20 })
    .toBuffer({ resolveWithObject: true });
}

function unreadable(cause: unknown): never {
  throw new Refusal('photoInvalid', {}, { cause });
}

/** New files from the pixels alone, upright, so that no client can store a location. */
export async function reencode(jpeg: Uint8Array): Promise<EncodedPhoto> {
  // sharp picks its decoder by these bytes, and would take SVG and others too.
  if (!startsAsJpeg(jpeg)) throw new Refusal('photoInvalid');
  const header = await sharp(jpeg, { limitInputPixels: false }).metadata().catch(unreadable);
  if (header.width * header.height > PHOTO.maxPixels) throw new Refusal('tooLarge');
  return inTurn(async () => {
    const { data: full, info } = await fitted(jpeg, PHOTO.side).catch(unreadable);
    const { data: thumbnail } = await fitted(full, PHOTO.thumbnailSide);
    return { full, thumbnail, width: info.width, height: info.height };
  });
}
