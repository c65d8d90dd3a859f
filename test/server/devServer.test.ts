import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { boardRows, createClient, DAY_MS } from '@crews/contract';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { PostgresAway, startDevServer } from '../../dev/server';
import { reserveDatabase } from './database';
import { LOCALE, outcome, times } from './world';

const database = reserveDatabase();
afterAll(database.drop);

async function start() {
  const server = await startDevServer({ databaseUrl: database.url, seed: true });
  onTestFinished(server.close);
  return {
    ...server,
    phone: (token) => createClient({ baseUrl: server.url, fetch, token: () => token }),
  };
}

test('two dev servers make one database and one demo crew, which a later start tops up', async () => {
  const [first, second] = await times(2, start);
  const invite = await first.dev.demoInvite();
  expect(await second.dev.demoInvite()).toEqual(invite);
  const { nonce } = await first.phone().appleNonce();
  const proof = await first.dev.identityToken({
    provider: 'apple',
    email: 'you@example.com',
    nonce,
  });
  const { token } = (await second.phone().signInWithApple({ ...LOCALE, ...proof })).session;
  await first.phone(token).editProfile({ name: 'You', acceptTerms: true });
  const { crew } = (await first.phone(token).joinCrew(invite)).membership;
  await Promise.all([first.close(), second.close()]);

  const later = await start();
  const { now } = await later.dev.setClock({ now: Date.now() + 20 * DAY_MS });
  await later.dev.demoInvite();
  const board = await later.phone(token).board({ crewId: crew.id });
  const rows = boardRows(board, '', now);
  expect(board.crew).toMatchObject({ name: 'Dawn Patrol', habit: { name: 'Stretch' } });
  expect(rows.map(({ member }) => member.name)).toEqual(['Ana', 'Kenji', 'Lea', 'Sam', 'You']);
  expect([rows[0].showedUp, rows[3].nudge]).toEqual([true, 'possible']);
  expect(rows[0].streak.current).toBeGreaterThan(60);
  expect(board.reactions.length).toBeGreaterThan(5);
  const { photos } = await later.phone(token).photos({ crewId: crew.id });
  expect(photos.map(({ commentCount }) => commentCount).sort()).toEqual([0, 0, 1, 1, 2]);
  await later.dev.runHourlyJob();
  expect(await readdir(join(later.photoFolder, 'crews', crew.id))).toHaveLength(10);
});

test('the dev routes give the emailed code, and grant and end Pro', async () => {
  const { dev, phone } = await start();
  const you = { ...LOCALE, email: 'new@example.com' };
  await dev.grantPro(you);
  await phone().sendEmailCode(you);
  const byCode = await phone().signInWithEmail({ ...you, ...(await dev.lastCode(you)) });
  await dev.endPro(you);
  const byGoogle = await phone().signInWithGoogle({
    ...you,
    ...(await dev.identityToken({ ...you, provider: 'google' })),
  });
  expect(byCode.account.pro.plan).toBe('pro');
  expect(byGoogle.account).toMatchObject({ id: byCode.account.id, pro: { plan: 'free' } });
});

test('it lists its pushes, and believes the stand-in store until Pro is ended', async () => {
  const { dev, phone } = await start();
  const date = Math.floor(Date.now() / DAY_MS) + 30;
  await dev.setClock({ now: (date + 0.5) * DAY_MS });
  const [ana, sam] = await times(2, async (index) => {
    const email = `${['ana', 'sam'][index]}@example.com`;
    const proof = await dev.identityToken({ email, provider: 'google' });
    const { session, account } = await phone().signInWithGoogle({ ...LOCALE, ...proof });
    return { ...phone(session.token), ...account };
  });
  await sam.registerDevice({
    registrationId: randomUUID(),
    platform: 'ios',
    deviceToken: 't',
    sandbox: true,
  });
  const [{ crew }] = (await ana.memberships()).memberships;
  await ana.nudge({ crewId: crew.id, to: sam.id, date });
  await expect
    .poll(dev.pushes)
    .toMatchObject({ pushes: [{ title: 'Dawn Patrol', data: { to: sam.id } }] });

  const proof = { platform: 'ios', productId: 'pro_yearly', token: randomUUID(), restore: false };
  expect(await sam.verifyPurchase(proof)).toMatchObject({ plan: 'pro' });
  await dev.endPro(sam);
  expect(await outcome(sam.verifyPurchase(proof))).toBe('purchaseInvalid');
});

test('only local pages may call it, and they can read its refusals', async () => {
  const { url } = await start();
  const ask = async (method, origin) => {
    const headers = { origin, 'access-control-request-method': 'PATCH' };
    return Object.fromEntries((await fetch(`${url}/v1/account`, { method, headers })).headers);
  };
  expect((await ask('OPTIONS', 'http://localhost:8081'))['access-control-allow-methods']).toContain(
    'PATCH',
  );
  expect(await ask('GET', 'http://127.0.0.1:8082')).toHaveProperty(
    'access-control-allow-origin',
    'http://127.0.0.1:8082',
  );
  expect(await ask('OPTIONS', 'http://localhost.example.com')).not.toHaveProperty(
    'access-control-allow-origin',
  );
});

test('without PostgreSQL it says in one sentence what to set', async () => {
  const silent = createServer((socket) => socket.destroy());
  await once(silent.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void silent.close());
  const databaseUrl = `postgres://me:hush@127.0.0.1:${silent.address().port}/crews`;
  const error = await startDevServer({ databaseUrl }).catch((error) => error);
  expect(error).toBeInstanceOf(PostgresAway);
  expect(error.message).toMatch(
    /^Crews need PostgreSQL, which does not answer at 127.0.0.1:\d+: set DATABASE_URL/,
  );
  expect(error.message).not.toContain('hush');
});
