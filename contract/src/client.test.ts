import { expect, test, vi } from 'vitest';
import { createClient } from './client';
import { isTemporary } from './errors';

const id = '3b241101-e2bb-4255-8caf-4136c566a962';
const entry = {
  date: 20858,
  status: 'full',
  count: 2.5,
  updatedAt: 0,
  note: 'private',
  source: 'health',
};
const onTheWire = {
  date: '2027-02-09',
  status: 'full',
  count: 2.5,
  updatedAt: '1970-01-01T00:00:00.000Z',
};

const answering = (status, body) =>
  vi.fn(
    async () => new Response(typeof body === 'string' ? body : JSON.stringify(body), { status }),
  );
const clientWith = (fetch, options = {}) =>
  createClient({ baseUrl: 'https://crews.example/', fetch, token: async () => 't', ...options });

test('a request carries only what the contract names, in its wire form', async () => {
  const fetch = answering(200, { ...onTheWire, revision: 1 });
  expect(await clientWith(fetch).mark({ crewId: id, actionId: id, ...entry })).toMatchObject({
    date: 20858,
    updatedAt: 0,
  });
  const [url, { method, headers, body }] = fetch.mock.calls[0];
  expect([method, url, headers.authorization]).toEqual([
    'PUT',
    `https://crews.example/v1/crews/${id}/days`,
    'Bearer t',
  ]);
  expect(JSON.parse(body)).toEqual({ actionId: id, ...onTheWire });
});

test('a public request carries no token, and a hopeless one is not sent', async () => {
  const fetch = answering(200, { methods: [] });
  await expect(clientWith(fetch).previewInvite({ code: 'short' })).rejects.toMatchObject({
    details: { fields: [{ path: 'code', problem: 'inviteInvalid' }] },
  });
  await expect(clientWith(fetch, { token: () => null }).account()).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  await clientWith(fetch).signInMethods();
  expect(fetch.mock.calls.map(([, { headers }]) => headers)).toEqual([{}]);
});

test("a photo travels as its bytes, and a hotel's login page is not taken for one", async () => {
  const jpeg = Uint8Array.of(0xff, 0xd8, 0xff, 0);
  const photo = { crewId: id, photoId: id, date: 20858, size: 'full', jpeg };
  const fetch = answering(200, { photo: null });
  await clientWith(fetch).postPhoto(photo);
  expect(fetch.mock.calls[0]).toMatchObject([
    `https://crews.example/v1/crews/${id}/days/2027-02-09/photos/${id}`,
    { body: jpeg, headers: { 'content-type': 'image/jpeg' } },
  ]);
  expect(await clientWith(async () => new Response(jpeg)).photoFile(photo)).toEqual(jpeg);
  await expect(clientWith(answering(200, '<html>')).photoFile(photo)).rejects.toMatchObject({
    reason: 'foreignReply',
  });
});

const stalledBody = async (_, { signal }) => ({
  ok: true,
  text: () => new Promise((_, reject) => signal.addEventListener('abort', reject)),
});

test.each([
  ['no network', () => Promise.reject(new TypeError()), { reason: 'network' }, true],
  ['a reply that stalls', stalledBody, { reason: 'timeout' }, true],
  ["a hotel's login page", answering(200, '<html>'), { reason: 'foreignReply' }, true],
  ["a proxy's own 404", answering(404, { message: 'no route' }), { reason: 'foreignReply' }, true],
  ['a server fault', answering(500, { code: 'serverFault' }), { code: 'serverFault' }, true],
  [
    'a rate limit',
    answering(429, { code: 'rateLimited', retryAfterMs: 9 }),
    { details: { retryAfterMs: 9 } },
    true,
  ],
  ['a refusal', answering(404, { code: 'crewNotFound' }), { code: 'crewNotFound' }, false],
])('%s is told apart', async (_, fetch, expected, temporary) => {
  const error = await clientWith(fetch, { timeoutMs: 5 })
    .board({ crewId: id })
    .catch((error) => error);
  expect([error, isTemporary(error)]).toMatchObject([expected, temporary]);
});
