import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@crews/contract';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { act, outcome, say, useWorld } from './world';

/** A bucket of the run's own, on the server at `http://key:secret@host:port`. */
async function openBucket(url) {
  const { S3 } = await import('@aws-sdk/client-s3');
  const { s3Storage } = await import('@crews/server/adapters/s3');
  const { origin: endpoint, username: accessKeyId, password: secretAccessKey } = new URL(url);
  const [Bucket, region] = [`crews-test-${randomUUID()}`, 'us-east-1'];
  const credentials = { accessKeyId, secretAccessKey };
  const s3 = new S3({
    endpoint,
    region,
    credentials,
    forcePathStyle: true,
    defaultsMode: 'standard',
  });
  await s3.createBucket({ Bucket });
  const storage = s3Storage({
    S3_BUCKET: Bucket,
    S3_REGION: region,
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  });
  return { storage, close: () => s3.deleteBucket({ Bucket }) };
}

const { TEST_S3_URL } = process.env;

describe.each(['a folder', ...(TEST_S3_URL ? ['S3'] : [])])('photos in %s', (place) => {
  const world = useWorld();

  beforeAll(async () => {
    if (place !== 'S3') return;
    const { storage, close } = await openBucket(TEST_S3_URL);
    Object.assign(world.photoStorage, storage);
    return close;
  });

  async function filesOf({ crewId, photoId }) {
    const keys = ['jpg', 'thumbnail.jpg'].map((end) => `crews/${crewId}/${photoId}.${end}`);
    return (await Promise.all(keys.map(world.photoStorage.get))).filter(Boolean).length;
  }

  function meddle(method) {
    const spy = vi.spyOn(world.photoStorage, method);
    onTestFinished(() => spy.mockRestore());
    return spy;
  }

  test('one stops being served when it expires, and the hourly job leaves nothing of it', async () => {
    const {
      crewId,
      people: [ana, sam],
      post,
    } = await world.crew();
    const sent = await post(ana);
    await sam.postComment(say(sent, 'Lovely'));
    world.now += 7 * DAY_MS - 1;
    await world.server.sweep();
    expect([await outcome(sam.photoFile(sent)), await filesOf(sent)]).toEqual(['ok', 2]);

    world.now += 1;
    expect(await outcome(sam.photoFile(sent))).toBe('photoNotFound');
    expect(await sam.photos({ crewId })).toEqual({ photos: [] });
    meddle('remove').mockRejectedValueOnce(new Error('away'));
    await expect(world.server.sweep()).rejects.toThrow('away');
    await world.server.sweep();
    expect(await filesOf(sent)).toBe(0);
    expect(await world.dump()).not.toMatch(/^(photo|comments)/m);
  });

  test('the files go with their account, their crew and its last member', async () => {
    const {
      crewId,
      people: [ana, sam],
      post,
    } = await world.crew();
    const [hers, his] = [await post(ana), await post(sam)];
    await sam.deleteAccount();
    await world.jobsDone();
    expect([await filesOf(hers), await filesOf(his)]).toEqual([2, 0]);
    await ana.deleteCrew({ crewId });
    await world.jobsDone();
    expect(await filesOf(hers)).toBe(0);

    const lonely = await world.crew({ zones: ['UTC'] });
    const last = await lonely.post(lonely.people[0]);
    await lonely.people[0].leaveCrew(act(lonely));
    await world.server.sweep();
    expect(await filesOf(last)).toBe(0);
  });

  test('an upload that fails or stops half-way leaves nothing, and can be tried again', async () => {
    const {
      crewId,
      people: [ana],
      post,
    } = await world.crew({ zones: ['UTC'] });
    const photo = { crewId, photoId: randomUUID(), size: 'full' };
    const { put } = world.photoStorage;
    const puts = meddle('put');
    puts.mockImplementationOnce(put).mockRejectedValueOnce(new Error('full'));
    expect([await outcome(post(ana, photo)), await filesOf(photo)]).toEqual([
      'storageUnavailable',
      1,
    ]);
    await world.server.sweep();
    expect(await filesOf(photo)).toBe(0);

    // As when the process dies between the files and their row.
    let wake;
    const frozen = new Promise((resolve) => (wake = resolve));
    puts
      .mockImplementationOnce(put)
      .mockImplementationOnce((...file) => put(...file).then(() => frozen));
    const stalled = outcome(post(ana, photo));
    await expect.poll(() => filesOf(photo)).toBe(2);
    await world.server.sweep();
    expect(await filesOf(photo), 'it may still be under way').toBe(2);
    world.now += HOUR_MS;
    await world.server.sweep();
    expect(await filesOf(photo)).toBe(0);
    wake();
    expect(await stalled, 'no row without its files').toBe('serverFault');

    await post(ana, photo);
    meddle('get').mockRejectedValueOnce(new Error('away'));
    expect([await outcome(ana.photoFile(photo)), await outcome(ana.photoFile(photo))]).toEqual([
      'storageUnavailable',
      'ok',
    ]);
    await ana.deletePhoto(photo);
    await expect.poll(() => filesOf(photo)).toBe(0);
  });
});
