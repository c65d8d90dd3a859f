import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { createClient } from '@crews/contract';
import { adaptersOf } from '@crews/server/adapters/fromSettings';
import { smtpMailer } from '@crews/server/adapters/smtp';
import { readSettings } from '@crews/server/config';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createDevClient } from '../../dev/server/devApi';
import { createTestDatabase } from './database';
import { pemOf } from './localServices';
import { certificateChain } from './localStores';
import { PRODUCTION_ENTRY, startProcess } from './processes';
import { listen } from './sockets';
import { LOCALE, outcome, SITE, times } from './world';

async function startSmtp() {
  const inbox = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, accept) {
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      accept();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  return { inbox, url: `smtp://127.0.0.1:${smtp.server.address().port}` };
}

test('two processes start together on an empty database, and sign someone in by SMTP', async () => {
  const smtp = await startSmtp();
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const servers = await times(2, async () => {
    const server = await startProcess(PRODUCTION_ENTRY, {
      DATABASE_URL: database.url,
      SESSION_SECRET: 'p'.repeat(32),
      SMTP_URL: smtp.url,
      SMTP_REQUIRE_TLS: 'false',
      MAIL_FROM: 'Crews <hello@example.com>',
    });
    onTestFinished(server.stop);
    return server;
  });
  let token = null;
  const [first, second] = servers.map(({ url }) =>
    createClient({ baseUrl: url, fetch, token: () => token }),
  );

  expect(await first.signInMethods()).toEqual({ methods: ['email'] });
  await first.sendEmailCode({ email: 'ana@example.com', language: 'sv-SE' });
  const [{ to, source }] = smtp.inbox;
  const code = /^Subject: (\d{6}) is your Habit Tracker Crews code/m.exec(source)[1];
  expect(to).toEqual(['ana@example.com']);
  expect(source).toMatch(/From: Crews <hello@example.com>[^]*within 10 minutes/);
  ({ token } = (
    await second.signInWithEmail({ ...LOCALE, email: 'ana@example.com', code })
  ).session);

  const socket = await listen(servers[0], { token });
  await second.editProfile({ name: 'Ana' });
  await socket.next('accountChanged');
  expect(await outcome(createDevClient({ baseUrl: servers[0].url, fetch }).clock())).toBe(
    'routeNotFound',
  );
  expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);
}, 60_000);

test('a code is not mailed in the clear unless the setting says so', async () => {
  const { url, inbox } = await startSmtp();
  const mailer = smtpMailer({ SMTP_URL: url, MAIL_FROM: 'hello@example.com' });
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
  await expect(startProcess(PRODUCTION_ENTRY, {})).rejects.toThrow(
    /Exit 1[^]*DATABASE_URL is missing[^]*SESSION_SECRET is missing[^]*Nobody could sign in/,
  );
  const halfSet = {
    DATABASE_URL: 'crews',
    SESSION_SECRET: 'short',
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
