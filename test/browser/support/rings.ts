import { PNG } from 'pngjs';

/** Where a day's slice is within a ring's box, at a share of the radius. */
async function slicePoint(ring, date, days, radius) {
  const { width } = await ring.boundingBox();
  const angle = ((date - 0.5) / days) * 2 * Math.PI;
  return {
    x: (width / 2) * (1 + radius * Math.sin(angle)),
    y: (width / 2) * (1 - radius * Math.cos(angle)),
  };
}

export async function tapSlice(ring, date, days = 31) {
  await ring.click({ position: await slicePoint(ring, date, days, 0.8) });
}

/** Colour belongs to the habits; everything else is close to grey. */
function isColored(data, pixel) {
  const channels = data.subarray(pixel * 4, pixel * 4 + 3);
  return Math.max(...channels) - Math.min(...channels) > 60;
}

/** What was really painted for a day of a Month ring: `full`, `half` or `empty`. */
export async function paintedSlice(ring, date, days = 31) {
  const { data, width } = PNG.sync.read(await ring.screenshot());
  const [inner, outer] = await Promise.all(
    [0.7, 0.9].map(async (radius) => {
      const { x, y } = await slicePoint(ring, date, days, radius);
      return isColored(data, Math.round(y) * width + Math.round(x));
    }),
  );
  if (outer) return 'full';
  return inner ? 'half' : 'empty';
}

/** The share of a drawing that has a habit's colour. A lost canvas gives 0. */
export async function paintedShare(drawing) {
  const { data, width, height } = PNG.sync.read(await drawing.screenshot());
  let colored = 0;
  for (let pixel = 0; pixel < width * height; pixel++) if (isColored(data, pixel)) colored++;
  return colored / (width * height);
}

/** The first point of a drawing that has a habit's colour. */
export async function paintedSpot(drawing) {
  const { data, width, height } = PNG.sync.read(await drawing.screenshot());
  for (let pixel = 0; pixel < width * height; pixel++)
    if (isColored(data, pixel)) return { x: (pixel % width) + 1, y: Math.floor(pixel / width) + 1 };
}
