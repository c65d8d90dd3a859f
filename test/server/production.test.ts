import { execFile } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { RATES } from '@crews/contract';
import { adaptersOf } from '@crews/server/adapters/fromSettings';
import { smtpMailer } from '@crews/server/adapters/smtp';
import { readSettings } from '@crews/server/config';
import { expect, onTestFinished, test } from 'vitest';
import { devApi } from '../../dev/server/devApi';
import { createTestDatabase } from './database';
import { pemOf } from './localServices';
import { certificateChain } from './localStores';
import { listen } from './sockets';
import { addCrews } from './stage/population';
import { startProcess } from './stage/processes';
import { buildRelease } from './stage/release';
import { startSmtp } from './stage/smtp';
import { onStage } from './stage/stage';
import { LOCALE, SITE, tally, times } from './world';

const onEmptyStage = (name, work) => test(name, () => onStage(work, createTestDatabase), 90_000);

onEmptyStage(
  'two compiled processes start together, and sign someone in by SMTP',
  async (stage) => {
    const smtp = await startSmtp();
    onTestFinished(smtp.close);
    const servers = await times(2, () => stage.serve({ ...smtp.settings, GOOGLE_CLIENT_IDS: '' }));
    const [first, second] = servers;
    const email = 'ana@example.com';

    expect(await first.phone().signInMethods()).toEqual({ methods: ['email'] });
    await first.phone().sendEmailCode({ email, language: 'sv-SE' });
    const source = expect.stringMatching(/From: Crews <hello@example.com>[^]*within 10 minutes/);
    expect(smtp.inbox).toEqual([{ to: [email], source }]);
    const { session } = await second
      .phone()
      .signInWithEmail({ ...LOCALE, email, code: smtp.lastCode() });
    const socket = await listen(first, session);
    await second.phone(session.token).editProfile({ name: 'Ana' });
    await socket.next('accountChanged');

    for (const { method, path } of [...Object.values(devApi), { path: '/metrics' }]) {
      const reply = await fetch(first.url + path, { method });
      expect(await reply.json(), path).toEqual({ code: 'routeNotFound' });
    }
    expect((await first.metrics()).split('\n')).toEqual(
      expect.arrayContaining([
        'crews_sockets 1',
        'crews_request_seconds_count{method="POST",route="/v1/sign-in/email/code",status="200"} 1',
        expect.stringMatching(/^process_resident_memory_bytes \d+/),
      ]),
    );

    const { max } = RATES.wrongInvitesPerClient;
    const guess = async (index) =>
      (await fetch(`${servers[index % 2].url}/join/AAAAAAAAAA`, { method: 'HEAD' })).status;
    expect(tally(await times(max + 2, guess))).toEqual({ 404: max, 429: 2 });

    const command = [join(stage.release.folder, 'operator.js'), 'erase', email];
    const { stdout } = await promisify(execFile)(process.execPath, command, {
      env: stage.settings,
    });
    expect([stdout, await socket.closed]).toEqual(['The account is deleted.\n', 4401]);
  },
);

onEmptyStage(
  'a process that is told to stop turns unready, and finishes its requests',
  async (stage) => {
    const server = await stage.serve({ DRAIN_SECONDS: '2' });
    const [member] = await addCrews(stage.pool, { crews: 1, days: 1, seed: 1 });
    const socket = await listen(server, member);
    const slow = request(`${server.url}/v1/account`, {
      method: 'PATCH',
      headers: { ...member.headers, expect: '100-continue' },
      agent: new Agent({ keepAlive: true }),
    });
    await once(slow, 'continue');
    expect(await server.state()).toBe('ready');

    const exit = server.stop();
    await expect.poll(server.state).toBe('draining');
    server.stop();
    await socket.closed;
    const [reply] = await once(slow.end('{"name":"Late"}'), 'response');
    expect([reply.resume().statusCode, await exit]).toEqual([200, 0]);
    const lines = server
      .log()
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(lines.filter(({ msg }) => msg === 'request')).toMatchObject([
      { reqId: reply.headers['x-request-id'], route: '/v1/account', status: 200 },
    ]);
  },
);

test('a code is not mailed in the clear unless the setting says so', async () => {
  const { settings, inbox, close } = await startSmtp();
  onTestFinished(close);
  const mailer = smtpMailer({ ...settings, SMTP_REQUIRE_TLS: undefined });
  await expect(mailer.send({ to: 'a@example.com', subject: '1', text: '1' })).rejects.toMatchObject(
    { code: 'ETLS' },
  );
  expect(inbox).toEqual([]);
});

test('both push senders and both stores are built from their settings', async () => {
  const key = pemOf(generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey);
  const account = JSON.stringify({
    project_id: 'p',
    client_email: 'a@example.com',
    private_key: key,
  });
  const { settings } = readSettings({
    ...SITE,
    ...{ DATABASE_URL: 'postgres://localhost/unused', SESSION_SECRET: 'p'.repeat(32) },
    ...{
      GOOGLE_CLIENT_IDS: 'id',
      APPLE_TEAM_ID: 'T',
      APPLE_BUNDLE_ID: 'a.b',
      ANDROID_PACKAGE: 'a.b',
    },
    ...{ APNS_KEY_ID: 'K', APNS_PRIVATE_KEY: key, APP_STORE_PRIVATE_KEY: key },
    ...{ APP_STORE_APP_ID: '12', APP_STORE_ISSUER_ID: 'I', APP_STORE_KEY_ID: 'K' },
    ...{ FCM_SERVICE_ACCOUNT: account, PLAY_SERVICE_ACCOUNT: account },
    APP_STORE_ROOT_CERTIFICATES: (await certificateChain()).root.toString('base64'),
  });
  const both = { ios: expect.any(Object), android: expect.any(Object) };
  expect(await adaptersOf(settings)).toMatchObject({
    apple: undefined,
    pushSenders: both,
    stores: both,
  });
});

test('the production entry names each missing setting', async () => {
  const release = await buildRelease();
  onTestFinished(release.remove);
  await expect(startProcess(release.main, {})).rejects.toThrow(
    /Exit 1[^]*DATABASE_URL is missing[^]*SESSION_SECRET is missing[^]*Nobody could sign in/,
  );
  const halfSet = {
    DATABASE_URL: 'crews',
    SESSION_SECRET: 'short',
    OTHER_SESSION_SECRETS: `${'p'.repeat(32)},`,
    PORT: 'x',
    APPLE_KEY_ID: 'K',
    APPLE_TEAM_ID: '',
    MAIL_FROM: 'a',
    OPERATOR_NAME: 'Us',
    APNS_KEY_ID: 'K',
    PLAY_SERVICE_ACCOUNT: '{}',
  };
  expect(readSettings(halfSet).problems).toEqual([
    'DATABASE_URL must look like postgres://user:password@host/database.',
    'SESSION_SECRET must have at least 32 characters.',
    'OTHER_SESSION_SECRETS must have at least 32 characters.',
    'PORT must be a whole number from 0 to 65535.',
    'CONTACT_EMAIL is missing.',
    'APPLE_BUNDLE_ID is missing.',
    'APPLE_TEAM_ID is missing.',
    'APPLE_PRIVATE_KEY is missing.',
    'SMTP_URL is missing.',
    'APNS_PRIVATE_KEY is missing.',
    'ANDROID_PACKAGE is missing.',
    "PLAY_SERVICE_ACCOUNT must be the text of a service account's JSON key.",
  ]);
});
