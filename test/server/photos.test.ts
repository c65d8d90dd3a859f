import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { api, COMMENT, DAY_MS, PHOTO, RATES, requestOf } from '@crews/contract';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { JPEG, plain } from './pictures';
import { listen } from './sockets';
import { act, outcome, say, tally, times, useWorld } from './world';

const world = useWorld();

test('a photo, its comments and its reactions reach the crew live, and go with it', async () => {
  const {
    crewId,
    people: [ana, sam],
    post,
  } = await world.crew();
  const socket = await listen(await world.otherServer(), sam, crewId);
  const sent = await post(ana);
  const { photo } = await socket.next('photoPosted');
  expect(photo).toMatchObject({
    id: sent.photoId,
    userId: ana.id,
    expiresAt: world.now + 7 * DAY_MS,
  });
  expect(await sam.photos({ crewId })).toEqual({ photos: [photo] });

  const [first, second] = [say(sent, '👩‍👩‍👧'.repeat(COMMENT.maxLength)), say(sent, "<b>'; --")];
  await times(2, () => sam.postComment(first));
  expect((await ana.postComment(second)).comments).toMatchObject([
    { userId: sam.id, text: first.text },
    { text: second.text },
  ]);
  await socket.next('commentsChanged');
  await sam.deleteComment(first);
  expect((await sam.postComment(first)).comments, 'a late repeat').toHaveLength(1);

  const [clap, fire] = ['👏', '🔥'].map((emoji) => act({ ...sent, emoji, updatedAt: ++world.now }));
  const reaction = await sam.reactToPhoto(fire);
  expect(await sam.reactToPhoto(clap)).toEqual(reaction);
  expect(await socket.next('photoReaction')).toMatchObject({ photoId: photo.id, ...reaction });
  expect((await ana.photos({ crewId })).photos).toEqual([
    { ...photo, commentCount: 1, reactions: [reaction] },
  ]);
  await sam.reactToPhoto(act({ ...sent, emoji: null, updatedAt: ++world.now }));
  expect((await ana.photos({ crewId })).photos[0].reactions).toEqual([]);

  await times(2, () => ana.deletePhoto(sent));
  expect(await socket.next('photoRemoved')).toMatchObject({ photoId: photo.id });
  expect(await world.dump()).not.toMatch(/^(photos|comments|photo_reactions)\(/m);
});

test('a retry never posts twice, replaces the picture or brings a deleted photo back', async () => {
  const {
    crewId,
    people: [ana, sam],
    post,
  } = await world.crew();
  await world.register(sam);
  const photoId = randomUUID();
  expect(await times(4, () => outcome(post(ana, { photoId })))).toContain('ok');
  const sent = await post(ana, { photoId, jpeg: await plain(40, 40).jpeg().toBuffer() });
  expect((await sam.photos({ crewId })).photos).toHaveLength(1);
  expect(await world.pushes()).toHaveLength(1);
  expect(await outcome(sam.postPhoto(sent))).toBe('photoIdTaken');
  expect(await sharp(await sam.photoFile(sent)).metadata()).toMatchObject({ width: 16 });
  await ana.deletePhoto(sent);
  expect(await ana.postPhoto(sent)).toEqual({ photo: null });
});

test("a photo's address is useless through another crew", async () => {
  const [ours, theirs] = await times(2, () => world.crew({ zones: ['UTC'] }));
  const astray = { ...(await ours.post(ours.people[0])), crewId: theirs.crewId };
  const [stranger] = theirs.people;
  const report = act({ ...astray, kind: 'photo', targetId: astray.photoId, reason: 'spam' });
  expect(await outcome(stranger.report(report))).toBe('nothingToReport');
  expect(await outcome(stranger.photoFile(astray))).toBe('photoNotFound');
  expect(await outcome(stranger.comments(astray))).toBe('photoNotFound');
});

test('all eight orientations come out upright, with no GPS tags', async () => {
  const {
    people: [ana],
    post,
  } = await world.crew({ zones: ['UTC'] });
  // The upright picture's quarters are 0 1 over 2 3. This is how each orientation stores them.
  const stored = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];
  for (const [index, quarters] of stored.entries()) {
    const greys = Uint8Array.from(quarters, (quarter) => quarter * 80);
    const jpeg = await sharp(greys, { raw: { width: 2, height: 2, channels: 1 } })
      .resize(32, 32, { kernel: 'nearest' })
      .withMetadata({ orientation: index + 1 })
      .withExifMerge({ IFD3: { GPSLatitude: '38/1 42/1 0/1', GPSMapDatum: 'WGS-84' } })
      .jpeg()
      .toBuffer();
    expect(jpeg.includes('WGS-84')).toBe(true);
    const sent = await post(ana, { jpeg });
    for (const size of ['full', 'thumbnail']) {
      const file = Buffer.from(await ana.photoFile({ ...sent, size }));
      const seen = await sharp(file).resize(2, 2).greyscale().raw().toBuffer();
      expect(Array.from(seen, (grey) => Math.round(grey / 80)).join('')).toBe('0123');
      expect([file.includes('WGS-84'), file.includes('Exif')]).toEqual([false, false]);
    }
  }
});

test('one large image: a portrait is shrunk, and what is too large or no whole JPEG is refused', async () => {
  const {
    crewId,
    people: [ana],
    post,
  } = await world.crew({ zones: ['UTC'] });
  const portrait = await plain(2400, 1800).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const sent = await post(ana, { jpeg: portrait, size: 'thumbnail' });
  expect(await sharp(await ana.photoFile(sent)).metadata()).toMatchObject({
    width: 360,
    height: 480,
  });

  const claims48Megapixels = Buffer.from(JPEG);
  claims48Megapixels.writeUInt32BE((8000 << 16) + 6000, JPEG.indexOf('ffc0', 0, 'hex') + 5);
  for (const [fields, refusal] of [
    [{ jpeg: claims48Megapixels }, 'tooLarge'],
    [{ jpeg: Buffer.concat([JPEG], PHOTO.maxBytes + 1) }, 'tooLarge'],
    [{ jpeg: portrait.subarray(0, portrait.length >> 1) }, 'photoInvalid'],
    [{ jpeg: JPEG.subarray(0, 30) }, 'photoInvalid'],
    [{ jpeg: await plain(8, 8).png().toBuffer() }, 'photoInvalid'],
    [{ jpeg: Buffer.from('<svg width="8" height="8"/>') }, 'photoInvalid'],
    [{ jpeg: Buffer.alloc(0) }, 'photoInvalid'],
    [{ date: world.today() + 2 }, 'dayClosed'],
    [{ date: world.today() - 1 }, 'beforeJoin'],
  ]) {
    expect(await outcome(post(ana, fields))).toBe(refusal);
  }
  expect((await ana.photos({ crewId })).photos).toMatchObject([{ width: 1536, height: 2048 }]);
});

test("a stranger's upload, an endless one and a member's fifth at once are refused before they end", async () => {
  const {
    crewId,
    people: [ana],
    post,
  } = await world.crew({ zones: ['UTC'] });
  async function begin({ token }) {
    const input = { crewId, photoId: randomUUID(), date: world.today() };
    const { url, ...options } = await requestOf(api.postPhoto, input, {
      baseUrl: world.server.url,
      token: () => token,
    });
    const upload = request(url, options).on('error', () => {});
    onTestFinished(() => void upload.destroy());
    upload.write(JPEG.subarray(0, 9));
    return upload;
  }
  const statusOf = async (upload) => (await once(upload, 'response'))[0].statusCode;

  expect(await statusOf(await begin(await world.person()))).toBe(404);
  const endless = await begin(ana);
  endless.write(Buffer.alloc(PHOTO.maxBytes));
  expect(await statusOf(endless)).toBe(413);
  const uploads = await times(5, () => begin(ana));
  expect(await Promise.any(uploads.map(statusOf))).toBe(429);
  for (const upload of uploads) upload.destroy();
  await expect.poll(() => outcome(post(ana))).toBe('ok');
});

test("a day's photos and a photo's comments are limited", async () => {
  const {
    people: [ana],
    post,
  } = await world.crew({ zones: ['UTC'] });
  const first = await post(ana);
  for (let count = 1; count < RATES.photosPerAccount.max; count++) await post(ana);
  expect([await outcome(post(ana)), await outcome(ana.postPhoto(first))]).toEqual([
    'photoLimit',
    'ok',
  ]);
  world.now += DAY_MS;
  expect(await outcome(post(ana))).toBe('ok');

  const max = COMMENT.perMemberAndPhoto;
  const comments = await times(max + 1, () => outcome(ana.postComment(say(first, 'Hi'))));
  expect(tally(comments)).toEqual({ ok: max, commentLimit: 1 });
});
