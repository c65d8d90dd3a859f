import { MINUTE_MS } from '@crews/contract';
import { afterEach, expect, test, vi } from 'vitest';
import { act, times, useWorld } from './world';

const world = useWorld();
const gateway = vi.spyOn(world.push, 'answer');
afterEach(() => gateway.mockReset());

/** Brings forward the retries that wait, and gives how many seconds they had to. */
async function hurry() {
  const { rows } = await world.pool.query(`
    update pgboss.job j set start_after = now() from pgboss.job was
    where was.id = j.id and j.name = 'push' and j.state = 'created'
    returning extract(epoch from was.start_after - was.created_on)::int as wait`);
  return rows.map(({ wait }) => wait).sort((a, b) => a - b);
}

test("a nudge and a photo reach each of the others' phones, quietly at night and not when muted", async () => {
  const {
    crewId,
    people: [ana, kenji, lea],
    post,
    tap,
  } = await world.crew({ zones: ['UTC', 'Asia/Tokyo', 'UTC'] });
  const tablet = await world.signIn(lea.email);
  for (const person of [ana, kenji, lea, tablet]) await world.register(person);
  await world.register(kenji, { deviceToken: 'changed' });
  world.at('2027-02-09T13:30Z');
  await times(2, () => ana.nudge(tap(kenji, { to: kenji.id })));
  expect(await world.pushes()).toEqual([
    {
      device: { platform: 'ios', deviceToken: 'changed', sandbox: false },
      title: 'Bookworms',
      text: 'Member 0 nudged you. There is still time for Read today.',
      data: { type: 'nudge', crewId, to: kenji.id },
      quiet: true,
      expiresAt: Date.parse('2027-02-09T15:00Z'),
    },
  ]);

  await kenji.muteCrew(act({ crewId, muted: true }));
  expect((await kenji.memberships()).memberships[0].muted).toBe(true);
  const { photoId } = await post(ana);
  const alert = { quiet: false, data: { type: 'photo', crewId, photoId, to: lea.id } };
  expect(await world.pushes()).toMatchObject([alert, alert]);
});

test('pushes end with a sign-out, also one made offline, and a token has one account', async () => {
  const { people, post } = await world.crew({ zones: Array(5).fill('UTC') });
  const [author, online, offline, former, next] = people;
  await world.register(online);
  await online.signOut();
  await world.phone().forgetDevice(await world.register(offline));
  const shared = await world.register(former);
  await world.register(next, { deviceToken: shared.deviceToken });
  await post(author);
  expect((await world.pushes()).map(({ data }) => data.to)).toEqual([next.id]);
  await world.phone().forgetDevice(shared);
  expect(await world.dump(), 'told late').toContain(shared.deviceToken);
});

test('only a dead token is cleared, and only what may pass is tried again', async () => {
  const answers = {
    dead: async () => ({ kind: 'deadToken', since: world.now }),
    revived: async () => ({ kind: 'deadToken', since: world.now - 1 }),
    ourFault: async () => ({ kind: 'refused', reason: 'InvalidProviderToken' }),
    limited: async () => ({ kind: 'retry', reason: '429', afterMs: MINUTE_MS }),
    unheard: () => Promise.reject(new Error('no answer')),
  };
  const tokens = Object.keys(answers);
  const {
    people: [ana, ...others],
    post,
  } = await world.crew({ zones: Array(6).fill('UTC') });
  await times(5, (index) => world.register(others[index], { deviceToken: tokens[index] }));
  gateway.mockImplementation(({ device }) => answers[device.deviceToken]());
  const tried = async () => (await world.pushes()).map(({ device }) => device.deviceToken).sort();

  const photo = await post(ana);
  expect([await tried(), await hurry()]).toEqual([tokens.toSorted(), [15, 60]]);
  const rows = await world.dump();
  expect(tokens.filter((token) => !rows.includes(`devices(${token},`))).toEqual(['dead']);
  expect(await tried()).toEqual(['limited', 'unheard']);
  await ana.deletePhoto(photo);
  expect([await hurry(), await tried()]).toEqual([[30, 60], []]);
});

test('a stalled gateway holds up no request and no other push, and a nudge expires with its day', async () => {
  const {
    people: [ana, sam],
    tap,
  } = await world.crew();
  await Promise.all([world.register(ana), world.register(sam)]);
  let answer;
  gateway.mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)));
  await ana.nudge(tap(ana, { to: sam.id }));
  await expect.poll(() => world.push.sent.length).toBe(1);
  await sam.nudge(tap(sam, { to: ana.id }));
  await expect.poll(() => world.push.sent.length).toBe(2);

  answer({ kind: 'retry', reason: '503' });
  await world.pushes();
  world.at('2027-02-10T00:00Z');
  expect([await hurry(), await world.pushes()]).toEqual([[15], []]);
});

test("the hour's sweep is one job, however many processes ask for it", async () => {
  await world.phone().appleNonce();
  world.at('2027-02-09T14:00Z');
  await times(3, () => world.server.services.jobs.addHourly('sweep'));
  const { rows } = await world.pool.query(
    `select count(*) from pgboss.job where name = 'sweep' group by singleton_on`,
  );
  expect(rows[0]).toEqual({ count: 1 });
  await world.otherServer();
  await world.jobsDone();
  expect(await world.dump()).not.toContain('apple_nonces');
});
