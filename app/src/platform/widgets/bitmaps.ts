import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
} from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import type { Inks } from '../../widgets/inks';
import type { Drawing } from '../../widgets/pictures';

const PIXELS_PER_POINT = 3;
const PHOTO_PIXELS = 150;

/** A PNG in base 64. It is drawn on the processor, since iOS keeps the GPU from the background. */
function png(width: number, height: number, draw: (canvas: SkCanvas) => void): string {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error('There is no memory for a widget picture');
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const encoded = image.encodeToBase64(ImageFormat.PNG);
  image.dispose();
  surface.dispose();
  return encoded;
}

export function drawingPng({ width, height, shapes }: Drawing, inks: Inks): string {
  return png(width * PIXELS_PER_POINT, height * PIXELS_PER_POINT, (canvas) => {
    canvas.clear(Skia.Color('transparent'));
    canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
    const paint = Skia.Paint();
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    for (const [d, ink, stroke] of shapes) {
      paint.setColor(Skia.Color(inks[ink]));
      paint.setStyle(stroke ? PaintStyle.Stroke : PaintStyle.Fill);
      paint.setStrokeWidth(stroke ?? 0);
      const path = Skia.Path.MakeFromSVGString(d);
      if (path) canvas.drawPath(path, paint);
    }
  });
}

/**
 * The middle of a photo as a small square: a large image blanks an iOS widget, and Android's
 * library stretches an oblong one. Null when the file is gone or is no image.
 */
export function photoPng(uri: string): string | null {
  try {
    const photo = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(new File(uri).bytesSync()));
    if (!photo) return null;
    const side = Math.min(photo.width(), photo.height());
    const from = Skia.XYWHRect((photo.width() - side) / 2, (photo.height() - side) / 2, side, side);
    const to = Skia.XYWHRect(0, 0, PHOTO_PIXELS, PHOTO_PIXELS);
    return png(PHOTO_PIXELS, PHOTO_PIXELS, (canvas) =>
      canvas.drawImageRectOptions(photo, from, to, FilterMode.Linear, MipmapMode.Linear),
    );
  } catch {
    return null;
  }
}
