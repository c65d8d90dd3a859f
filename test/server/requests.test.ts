import { once } from 'node:events';
import { api, MAX_BODY_BYTES, RATES } from '@crews/contract';
import { createDb, createPool } from '@crews/server/db/connection';
import { through } from '@crews/server/jobs/queues';
import { expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { listen } from './sockets';
import { soundInputs } from './soundInputs';
import { act, newCrew, outcome, tally, times, useWorld } from './world';

const world = useWorld();

const NASTY = [
  null,
  {},
  [[[]]],
  -1,
  1e308,
  '',
  'a\0b',
  '\ud800',
  '2027-02-30',
  '9999-12-31T23:59:59Z',
  "'; --",
];

/** Copies of a value, each with one part at any depth replaced. */
function* spoiled(value) {
  yield* NASTY;
  if (typeof value !== 'object' || value === null) return;
  for (const [key, part] of Object.entries(value)) {
    for (const bad of spoiled(part)) yield Object.assign(structuredClone(value), { [key]: bad });
  }
}

test('bad input in any field of any endpoint is never a server fault', async () => {
  for (const [name, { method, path, body }] of Object.entries(api)) {
    if (!body) continue;
    const crew = await world.crew();
    const [admin, member] = crew.people;
    const input = (await soundInputs(crew, member))(name);
    const sound = body.encode(input);
    const headers = { authorization: `Bearer ${admin.token}`, 'content-type': 'application/json' };
    for (const bad of spoiled(sound)) {
      const text = JSON.stringify(bad).replace(sound.actionId, act().actionId);
      const reply = await world.server.http.inject({
        method,
        url: path.replace(/:(\w+)/g, (_, param) => input[param]),
        headers,
        body: text,
      });
      expect(['ok', 'invalidRequest', ...(api[name].errors ?? [])], `${name} ${text}`).toContain(
        reply.statusCode === 200 ? 'ok' : reply.json().code,
      );
    }
  }
});

test.each([
  ['broken JSON', { body: '{"name":' }, 400, { code: 'invalidRequest' }],
  [
    'deep nesting',
    { body: '['.repeat(30_000) + ']'.repeat(30_000) },
    400,
    { code: 'invalidRequest' },
  ],
  ['a large body', { body: `"${'x'.repeat(MAX_BODY_BYTES)}"` }, 413, { code: 'tooLarge' }],
  [
    'a long name',
    { body: { name: 'x'.repeat(31) } },
    400,
    { fields: [{ path: 'name', problem: 'textTooLong' }] },
  ],
  [
    'an unknown zone',
    { body: { timeZone: 'Mars/Olympus' } },
    400,
    { fields: [{ problem: 'zoneUnknown' }] },
  ],
  ['an unknown path', { method: 'GET', url: '/v1/nothing' }, 404, { code: 'routeNotFound' }],
  ['a broken path', { method: 'GET', url: '/v1/crews/%zz/board' }, 400, { code: 'invalidRequest' }],
  ['a broken id', { method: 'GET', url: '/v1/crews/7/board' }, 400, { code: 'invalidRequest' }],
])('%s gets a stable code, with the usual headers', async (_, request, status, refusal) => {
  const { token } = await world.signIn();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const reply = await world.server.http.inject({
    method: 'PATCH',
    url: '/v1/account',
    headers,
    ...request,
  });
  expect([reply.statusCode, reply.json()]).toMatchObject([status, refusal]);
  expect(reply.headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
    'strict-transport-security': expect.any(String),
    'x-content-type-options': 'nosniff',
    'x-request-id': expect.stringMatching(/^[\da-f-]{36}$/),
  });
});

test("requests are limited per account, and one person's flood leaves their neighbour alone", async () => {
  const [flooder, neighbour] = await times(2, async () =>
    world.phone((await world.signIn()).token, world.server, '192.0.2.1'),
  );
  const { max } = RATES.requests;
  const outcomes = [];
  while (outcomes.length <= max) outcomes.push(await outcome(flooder.board(newCrew())));
  expect(tally(outcomes)).toEqual({ crewNotFound: max, rateLimited: 1 });
  expect([await outcome(flooder.account()), await outcome(neighbour.account())]).toEqual([
    'rateLimited',
    'ok',
  ]);
});

test.each([
  [[], 1],
  [['192.0.2.0/24'], undefined],
])('a forwarded address counts only from a trusted proxy: %j', async (TRUSTED_PROXIES, limited) => {
  const { http } = await world.otherServer({ config: { TRUSTED_PROXIES } });
  const replies = await times(RATES.requests.max + 1, (index) =>
    http.inject({
      url: '/v1/account',
      remoteAddress: '192.0.2.9',
      headers: { 'x-forwarded-for': `198.51.100.${index % 2}` },
    }),
  );
  expect(tally(replies.map(({ statusCode }) => statusCode))[429]).toBe(limited);
});

test('a connection left in a failed transaction is not handed out again', async () => {
  const db = createDb(createPool(world.database.url, 1));
  onTestFinished(() => db.destroy());
  // The job queue's upkeep sends whole transactions in this way.
  await expect(through(db).executeSql('begin; select 1 / 0; commit')).rejects.toThrow('by zero');
  expect((await through(db).executeSql('select 1 as one')).rows).toEqual([{ one: 1 }]);
});

test('the log holds no token, code, email or typed text, even from errors that quote them', async () => {
  world.log.length = 0;
  const {
    crewId,
    code,
    people: [admin],
  } = await world.crew();
  await listen(world.server, admin, crewId);
  await world.server.http.inject({ url: `/join/${code}?token=${admin.token}` });
  await once(new WebSocket(`${world.server.url}/v1/sign-in?code=${code}`), 'error');

  let subject;
  const mailer = {
    send: async (mail) =>
      Promise.reject(new Error(`550\n    at ${mail.to} ${(subject = mail.subject)}`)),
  };
  const phone = world.phone(null, await world.otherServer({ mailer }));
  expect(await outcome(phone.sendEmailCode({ email: admin.email, language: 'en' }))).toBe(
    'signInUnavailable',
  );
  await world.pool.query(`alter table crews add check (name <> 'Private words')`);
  expect(await outcome(admin.editCrew(act({ crewId, name: 'Private words' })))).toBe('serverFault');

  const log = world.log.join('');
  expect(log).toContain('"route":"/v1/crews/:crewId","status":500');
  expect(log).toContain('"type":"DatabaseError","code":"23514","frames":["at ');
  for (const secret of [
    admin.token,
    code,
    subject,
    '@example.com',
    'Private words',
    'Bookworms',
    'Member 0',
  ]) {
    expect(log).not.toContain(secret);
  }
});
