import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http2';
import { HOUR_MS, MINUTE_MS } from '@crews/contract';
import { apnsSender } from '@crews/server/adapters/apns';
import { fcmSender } from '@crews/server/adapters/fcm';
import { jwtVerify } from 'jose';
import { expect, test } from 'vitest';
import { localGoogle, pemOf, serveLocally } from './localServices';

const NOW = Date.parse('2027-02-09T12:00Z');
const PUSH = {
  device: { deviceToken: 'abc123', sandbox: false },
  title: 'Bookworms',
  text: 'Ana nudged you.',
  data: { type: 'nudge', crewId: 'c', to: 'u' },
  quiet: false,
  expiresAt: NOW + HOUR_MS,
};
const SENT = { kind: 'sent' };

async function localApns(timeoutMs = 10_000) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const apple = { publicKey, requests: [], answer: () => [200] };
  const gateway = (name) =>
    serveLocally((request, body) => {
      apple.requests.push({ name, headers: request.headers, body: JSON.parse(body) });
      return apple.answer(request);
    }, createServer);
  const [production, sandbox] = [await gateway('production'), await gateway('sandbox')];
  const sender = apnsSender(
    {
      APPLE_BUNDLE_ID: 'com.example.crews',
      APPLE_TEAM_ID: 'TEAM',
      APNS_KEY_ID: 'KEY',
      APNS_PRIVATE_KEY: pemOf(privateKey),
    },
    { production: production.origin, sandbox: sandbox.origin, timeoutMs },
  );
  return { apple, sender, connections: production.sockets };
}

test('APNs gets what it documents, over one connection and with one bearer at a time', async () => {
  const { apple, sender, connections } = await localApns();
  expect(
    await Promise.all([sender.send(PUSH, NOW), sender.send(PUSH, NOW + 21 * MINUTE_MS)]),
  ).toEqual([SENT, SENT]);
  await sender.send(
    { ...PUSH, quiet: true, device: { ...PUSH.device, sandbox: true } },
    NOW + 59 * MINUTE_MS,
  );

  const [first, second, third] = apple.requests;
  expect(first).toMatchObject({
    name: 'production',
    headers: {
      ':method': 'POST',
      ':path': '/3/device/abc123',
      'apns-topic': 'com.example.crews',
      'apns-push-type': 'alert',
      'apns-expiration': String(PUSH.expiresAt / 1000),
    },
    body: {
      aps: { alert: { title: PUSH.title, body: PUSH.text }, sound: 'default' },
      body: PUSH.data,
    },
  });
  expect(await jwtVerify(first.headers.authorization.slice(7), apple.publicKey)).toEqual({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', iat: NOW / 1000 },
  });
  expect(
    [second, third].map((it) => it.headers.authorization === first.headers.authorization),
  ).toEqual([true, false]);
  expect([third.name, third.body.aps.sound, connections.length]).toEqual(['sandbox', undefined, 1]);
});

test("each of APNs's errors is told apart", async () => {
  const { apple, sender } = await localApns();
  for (const [status, reason, expected] of [
    [410, 'Unregistered', { kind: 'deadToken', since: 77 }],
    [410, 'ExpiredToken', { kind: 'deadToken', since: 77 }],
    [400, 'BadDeviceToken', { kind: 'refused' }],
    [400, 'DeviceTokenNotForTopic', { kind: 'refused' }],
    [403, 'InvalidProviderToken', { kind: 'refused' }],
    [403, 'ExpiredProviderToken', { kind: 'retry' }],
    [413, 'PayloadTooLarge', { kind: 'refused' }],
    [429, 'TooManyRequests', { kind: 'retry', afterMs: MINUTE_MS }],
    [429, 'TooManyProviderTokenUpdates', { kind: 'retry' }],
    [500, 'InternalServerError', { kind: 'retry', afterMs: 15 * MINUTE_MS }],
    [503, 'Shutdown', { kind: 'retry', afterMs: 15 * MINUTE_MS }],
  ]) {
    apple.answer = () => [status, { reason, timestamp: status === 410 ? 77 : undefined }];
    expect(await sender.send(PUSH, NOW), reason).toMatchObject(expected);
  }
  const bearers = new Set(apple.requests.map(({ headers }) => headers.authorization));
  expect(bearers.size, 'signed anew only when it has expired').toBe(2);
});

test('APNs is connected to again after a GOAWAY, a broken connection and silence', async () => {
  const { apple, sender, connections } = await localApns();
  apple.answer = ({ stream }) => (stream.session.close(), [200]);
  expect(await sender.send(PUSH, NOW)).toEqual(SENT);
  if (!connections[0].closed) await once(connections[0], 'close');
  apple.answer = ({ stream }) => new Promise(() => stream.session.destroy());
  await expect(sender.send(PUSH, NOW)).rejects.toThrow();
  apple.answer = () => [200];
  expect([await sender.send(PUSH, NOW), connections.length]).toEqual([SENT, 3]);

  const silent = await localApns(20);
  silent.apple.answer = () => new Promise(() => {});
  await expect(silent.sender.send(PUSH, NOW)).rejects.toThrow();
});

test('FCM gets what it documents, and each of its errors is told apart', async () => {
  const requests = [];
  let answer = [200, { name: 'projects/crews/messages/1' }];
  const google = await localGoogle('firebase.messaging', (url, body) => {
    requests.push([url, JSON.parse(body)]);
    return answer;
  });
  const sender = fcmSender(google.account, google.transport);
  expect(await sender.send({ ...PUSH, quiet: true }, NOW)).toEqual(SENT);
  const data = {
    title: PUSH.title,
    message: PUSH.text,
    channelId: 'crews-quiet',
    body: JSON.stringify(PUSH.data),
  };
  expect(requests[0]).toEqual([
    'fcm.googleapis.com/v1/projects/crews/messages:send',
    { message: { token: 'abc123', data, android: { priority: 'HIGH', ttl: '3600s' } } },
  ]);

  for (const [code, errorCode, expected, headers] of [
    [404, 'UNREGISTERED', { kind: 'deadToken', since: NOW }],
    [404, undefined, { kind: 'refused' }],
    [400, 'INVALID_ARGUMENT', { kind: 'refused' }],
    [401, 'THIRD_PARTY_AUTH_ERROR', { kind: 'refused' }],
    [403, 'SENDER_ID_MISMATCH', { kind: 'refused' }],
    [429, 'QUOTA_EXCEEDED', { kind: 'retry', afterMs: MINUTE_MS }],
    [429, 'QUOTA_EXCEEDED', { kind: 'retry', afterMs: 90_000 }, { 'retry-after': '90' }],
    [500, 'INTERNAL', { kind: 'retry' }],
    [503, 'UNAVAILABLE', { kind: 'retry' }],
  ]) {
    const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
    answer = [code, { error: { code, details } }, headers];
    expect(await sender.send(PUSH, NOW), errorCode).toMatchObject(expected);
  }
  expect([requests.length, google.grants.length]).toEqual([10, 1]);
});
