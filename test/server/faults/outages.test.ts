import { randomUUID } from 'node:crypto';
import { mkdir, symlink, unlink } from 'node:fs/promises';
import { createServer } from 'node:http2';
import { dirname, join } from 'node:path';
import { DAY_MS, MAX_MEMBERS, RATES } from '@crews/contract';
import { aroundAll, expect, inject, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../database';
import { serveLocally } from '../localServices';
import { JPEG } from '../pictures';
import { gather } from '../stage/crowd';
import { addCrews } from '../stage/population';
import { onStage } from '../stage/stage';
import { act, outcome, tally } from '../world';
import { proxyTo } from './databaseProxy';
import { LONG, PATIENTLY, TEST_MS } from './length';
import { underLoad } from './load';

const onFreshStage = (work) => onStage(work, () => createTestDatabase(inject('template')));
const fault = (name, work) => test(name, work, TEST_MS);

/** `steady` is one process that lives through all that happens on the shared stage. */
let stage, steady;
aroundAll(
  (runTests) =>
    onFreshStage(async (fresh) => {
      [stage, steady] = [fresh, await fresh.serve()];
      await runTests();
    }),
  TEST_MS,
);

const today = () => Math.floor(Date.now() / DAY_MS);
const photoIn = ({ crewId }) => ({ crewId, photoId: randomUUID(), date: today(), jpeg: JPEG });

fault('a killed process takes no acknowledged write or event with it', async () => {
  const servers = [await stage.serve(), steady];
  const load = await underLoad(stage.pool, servers);
  for (let kills = LONG ? 10 : 1; kills > 0; kills--) {
    await servers[0].stop('SIGKILL');
    servers.shift();
    await load.progress();
    if (kills > 1) servers.unshift(await stage.serve());
  }
  await load.expectNothingLost();
  expect([...load.errors].filter((error) => error !== 'network')).toEqual([]);
});

fault('a process cut off from PostgreSQL says so, and recovers', async () => {
  const proxy = await proxyTo(stage.database.url);
  const impatient = LONG ? {} : { DATABASE_TIMEOUT_SECONDS: '2' };
  const server = await stage.serve({ DATABASE_URL: proxy.url, ...impatient });
  // The other one goes on taking marks, which this one's sockets do not hear of.
  const load = await underLoad(stage.pool, [server, steady]);
  const [member] = load.bystanders;
  const phone = server.phone(member.token);
  const mark = () =>
    phone.mark(act({ ...member, date: today(), status: 'rest', count: 0, updatedAt: Date.now() }));
  const answers = () =>
    Promise.all([mark(), phone.board(member), phone.renewSession()].map(outcome));

  for (let round = 0; round < (LONG ? 2 : 1); round++) {
    for (const how of ['refused', 'dropped']) {
      proxy.cut(how);
      expect(tally(await answers()), how).toEqual({ serverFault: 3 });
      await expect.poll(server.state, PATIENTLY).toBe('databaseAway');
      expect((await fetch(`${server.url}/health/live`)).status).toBe(200);
      expect(await server.metrics()).toContain('crews_database_up 0');
      proxy.mend();
      await expect.poll(server.state, PATIENTLY).toBe('ready');
      await expect.poll(answers, { ...PATIENTLY, interval: 500 }).toEqual(['ok', 'ok', 'ok']);
      await load.progress();
    }
  }
  await load.expectNothingLost();
  expect([...load.errors]).toEqual(['serverFault']);
});

fault('a full photo folder refuses only photos, until there is room', async () => {
  const load = await underLoad(stage.pool, [steady]);
  const [author] = load.bystanders;
  const phone = steady.phone(author.token);
  const [earlier, photo] = [photoIn(author), photoIn(author)];
  await phone.postPhoto(earlier);

  // Every write to this device fails as on a full disk, here after the first of the two files.
  const file = `crews/${photo.crewId}/${photo.photoId}.thumbnail.jpg`;
  const full = join(stage.database.photoFolder, file);
  await mkdir(dirname(full), { recursive: true });
  await symlink('/dev/full', full);
  for (let tries = 0; tries <= RATES.photosPerAccount.max; tries++) {
    expect(await outcome(phone.postPhoto(photo))).toBe('storageUnavailable');
  }
  await load.progress();
  expect((await phone.photos(author)).photos).toMatchObject([{ id: earlier.photoId }]);
  expect(await outcome(phone.photoFile({ ...earlier, size: 'full' }))).toBe('ok');

  await unlink(full);
  await phone.postPhoto(photo);
  expect(await outcome(phone.photoFile({ ...photo, size: 'thumbnail' }))).toBe('ok');
  await load.expectNothingLost();
  expect([...load.errors]).toEqual([]);
});

fault('a stalled push gateway holds up nothing, and gets every push afterwards', () =>
  onFreshStage(async ({ pool, release, serve }) => {
    const received = new Set();
    let stalled = true;
    const gateway = await serveLocally(({ url }) => {
      if (stalled) return new Promise(() => {});
      received.add(url.split('/').at(-1));
      return [200];
    }, createServer);
    const entry = await release.standInMain();
    const server = await serve({ PUSH_GATEWAY: gateway.origin }, entry);
    const load = await underLoad(pool, [server]);

    const authors = new Map(load.bystanders.map((member) => [member.crewId, member]));
    const receivers = load.bystanders.filter((member) => authors.get(member.crewId) !== member);
    for (const { token, userId } of receivers) {
      const device = {
        registrationId: userId,
        deviceToken: userId,
        platform: 'ios',
        sandbox: false,
      };
      await server.phone(token).registerDevice(device);
    }
    for (const author of authors.values())
      await server.phone(author.token).postPhoto(photoIn(author));
    await expect.poll(server.metrics, PATIENTLY).toContain('platform="ios",outcome="retry"');
    await load.progress();

    stalled = false;
    const withoutWaiting = async () => {
      await pool.query(`update pgboss.job set start_after = now() where state = 'created'`);
      return received;
    };
    await expect.poll(withoutWaiting, PATIENTLY).toEqual(new Set(receivers.map((it) => it.userId)));
    await load.expectNothingLost();
    expect([...load.errors]).toEqual([]);
  }),
);

const SOCKETS = LONG ? 10_000 : 300;

fault(`${SOCKETS} sockets reconnect at once, and no request fails`, async () => {
  const members = await addCrews(stage.pool, { crews: SOCKETS / MAX_MEMBERS, days: 1, seed: 1 });
  const doomed = await stage.serve();
  const servers = [doomed];
  const heard = { ready: 0, subscribed: 0, mark: 0 };
  const crowd = gather(members, servers, ({ type }) => heard[type]++);
  onTestFinished(crowd.leave);
  await crowd.nextComplete();
  const load = await underLoad(stage.pool, [steady]);

  servers[0] = steady;
  await Promise.all([crowd.nextComplete(), doomed.stop('SIGKILL')]);
  for (const member of members.filter((_, place) => place % MAX_MEMBERS === 0)) {
    const mark = { ...member, date: today(), status: 'full', count: 1, updatedAt: Date.now() };
    await steady.phone(member.token).mark(act(mark));
  }
  await expect
    .poll(() => heard, PATIENTLY)
    .toEqual({ ready: 2 * SOCKETS, subscribed: 2 * SOCKETS, mark: SOCKETS });
  await load.expectNothingLost();
  expect([...load.errors]).toEqual([]);
});
