import { readdir, readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { JPEG } from '../server/pictures';
import { expect, test } from './support/crewTest';
import { post } from './support/photos';

const GPS = { IFD3: { GPSLatitude: '38/1 42/1 0/1', GPSMapDatum: 'WGS-84' } };
/** The upright picture's quarters are 0 1 over 2 3. This is how each orientation stores them. */
const STORED = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];

function taken(orientation, width, height) {
  const greys = Uint8Array.from(STORED[orientation - 1], (quarter) => quarter * 80);
  return sharp(greys, { raw: { width: 2, height: 2, channels: 1 } })
    .resize(width, height, { kernel: 'nearest', fit: 'fill' })
    .withMetadata({ orientation })
    .withExifMerge(GPS)
    .jpeg()
    .toBuffer();
}

async function inspect(jpeg) {
  const { width, height } = await sharp(jpeg).metadata();
  const greys = await sharp(jpeg).resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer();
  return {
    size: `${width}×${height}`,
    quarters: Array.from(greys, (grey) => Math.round(grey / 80)).join(''),
    tagged: jpeg.includes('WGS-84') || jpeg.includes('Exif'),
  };
}

const choose = (phone, buffer, button = 'Choose from library') =>
  phone.pick(button, { name: 'proof.jpg', mimeType: 'image/jpeg', buffer });

test.describe('posting', () => {
  test.use({ expectedErrors: /net::ERR_FAILED/ });

  test('acceptance 8: a photo taken with location data leaves without it, and is gone after 7 days', async ({
    server,
    boardOf,
  }) => {
    const {
      crewId,
      people: [ana],
    } = await server.crew('Ana', 'Ben');
    // 48 megapixels, padded to the 25 MB of a real one.
    const portrait = Buffer.concat([await taken(6, 8000, 6000)], 25_000_000);
    expect(portrait.includes('WGS-84')).toBe(true);
    const ben = await boardOf('Ben');
    const uploads = [];
    await ben.page.route('**/days/*/photos/*', (route) => void uploads.push(route));

    await ben.press('Post a photo');
    await choose(ben, portrait, 'Take a photo');
    await ben.role('img', 'Your photo').waitFor({ timeout: 60_000 });
    await ben.press('Post photo');
    await expect(ben.role('progressbar', 'Sending your photo')).toBeVisible();
    await expect.poll(() => uploads.length).toBe(1);
    await uploads[0].abort();
    await expect(ben.role('alert')).toHaveText('Photo not sent');

    await ben.page.route('**/days/*/photos/*', (route) => route.abort());
    await Promise.all([
      ben.page.waitForEvent('requestfailed', (it) => it.url().includes('/photos/')),
      ben.restart(),
    ]);
    await ben.tab('Crews');
    await ben.page.unrouteAll();
    await ben.press('Retry');
    await expect(ben.button('Your photo')).toBeVisible();

    const { photos } = await ana.photos({ crewId });
    expect(photos).toHaveLength(1);
    const path = `${server.photoFolder}/crews/${crewId}/${photos[0].id}.jpg`;
    for (const jpeg of [uploads[0].request().postDataBuffer(), await readFile(path)])
      expect(await inspect(jpeg)).toEqual({ size: '1536×2048', quarters: '0123', tagged: false });

    await server.dev.setClock({ now: Date.parse('2027-01-28T09:10Z') });
    await server.dev.runHourlyJob();
    await ben.setTime('2027-01-28T09:10Z');
    await expect(ben.button(/Your photo|earlier days/)).toHaveCount(0);
    await expect(readFile(path)).rejects.toThrow('ENOENT');
  });

  test('all eight orientations leave upright, a broken file leaves not at all, and a photo can be deleted', async ({
    server,
    boardOf,
  }) => {
    const {
      crewId,
      people: [ana],
    } = await server.crew('Ana', 'Ben');
    const ben = await boardOf('Ben', { standIns: { cameraDenied: true } });
    await ben.press('Post a photo', 'Take a photo');
    await expect(ben.button('Open settings')).toBeVisible();
    await choose(ben, Buffer.from('no picture'));
    await expect(ben.heading("Couldn't prepare photo")).toBeVisible();
    await ben.press('Back');

    for (let orientation = 1; orientation <= 8; orientation++) {
      await ben.press('Post a photo');
      await choose(ben, await taken(orientation, ...(orientation < 5 ? [48, 64] : [64, 48])));
      const [upload] = await Promise.all([
        ben.page.waitForRequest('**/days/*/photos/*'),
        ben.press('Post photo'),
      ]);
      expect(await inspect(upload.postDataBuffer())).toEqual({
        size: '48×64',
        quarters: '0123',
        tagged: false,
      });
    }

    await expect(ben.button('Your photo')).toHaveCount(8);
    await ben.setTime('2027-01-22T09:00Z');
    await ben.press('8 photos from earlier days', 'Delete photo');
    await ben.answer('Delete photo');
    await expect.poll(async () => (await ana.photos({ crewId })).photos.length).toBe(7);
  });
});

test('the Crew widget opens a photo, and one that cannot be decoded holds up nothing', async ({
  server,
  boardOf,
}) => {
  const {
    crewId,
    people: [ana, , cat],
  } = await server.crew('Ana', 'Ben', 'Cat');
  const broken = await post(ana, crewId);
  await post(cat, crewId);
  const folder = `${server.photoFolder}/crews/${crewId}`;
  for (const name of await readdir(folder))
    if (name.includes(broken.photoId)) await writeFile(`${folder}/${name}`, JPEG.subarray(0, 12));

  const ben = await boardOf('Ben', { context: { viewport: { width: 1000, height: 900 } } });
  await expect(ben.button('New photo by Ana').locator('svg')).toBeVisible();
  await expect(ben.button('New photo by Cat').locator('img')).toBeAttached();

  await ben.text('Widget previews').click();
  const widget = ben.role('figure', 'crew widget');
  const onWidget = (name) => widget.getByRole('link', { name, exact: true });
  await expect(onWidget('New photo by Cat').locator('.photo')).toBeVisible();
  await expect(onWidget('New photo by Ana').locator('.photo')).toBeHidden();
  await onWidget('New photo by Ana').click();
  await expect(ben.text('This photo cannot be shown.')).toBeVisible();
  await expect(ben.role('img', 'Photo by Cat')).toBeVisible();
  await expect(onWidget('Photo by Cat')).toBeVisible();

  await widget.getByText('Bookworms').click();
  await ben.tab('Settings');
  await ben.press('Sign out');
  await ben.answer('Sign out');
  await expect(widget).toContainText('Join a crew');
});
