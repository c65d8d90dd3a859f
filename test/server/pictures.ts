import sharp from 'sharp';

export const plain = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const JPEG = await plain(16, 12).jpeg().toBuffer();
