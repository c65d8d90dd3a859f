import { createHash } from 'node:crypto';
import { DAY_MS, RATES } from '@crews/contract';
import { expect, test } from 'vitest';
import { act, outcome, SITE, times, useWorld } from './world';

const world = useWorld();

const FINGERPRINT = Array(32).fill('AB').join(':');
const site = {
  ...SITE,
  APPLE_TEAM_ID: 'TEAM',
  APPLE_BUNDLE_ID: 'com.example.crews',
  APP_STORE_APP_ID: 1234,
  ANDROID_PACKAGE: 'com.example.crews',
  ANDROID_CERT_FINGERPRINTS: [FINGERPRINT],
};

test('the association files come from the settings', async () => {
  const { http } = await world.otherServer({ config: { site } });
  const apple = await http.inject('/.well-known/apple-app-site-association');
  const [{ appIDs, components }] = apple.json().applinks.details;
  expect([apple.headers['content-type'], appIDs]).toEqual([
    'application/json; charset=utf-8',
    ['TEAM.com.example.crews'],
  ]);
  expect(components.map((it) => it['/']).join(' ')).toBe(
    '/today /month /year /crews /habit/* /join/* /crew/* /pro/*',
  );
  expect((await http.inject('/.well-known/assetlinks.json')).json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.crews',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
  expect((await world.server.http.inject('/.well-known/assetlinks.json')).statusCode).toBe(404);
});

test('each page is whole in any language, and allows nothing but its own style', async () => {
  const { http } = await world.otherServer({ config: { site } });
  for (const [url, shows, language] of [
    ['/today', 'printed ring', 'sv-SE,sv;q=0.9'],
    ['/habit/1/2027-02-09', 'href="habitcrews://habit/1/2027-02-09"', '*'],
    ['/month', 'https://apps.apple.com/app/id1234', '"><;q='],
    ['/pro/themes', 'details?id=com.example.crews', 'en-GB'],
    ['/privacy', 'After 7 days it is deleted', ''],
    ['/terms', 'mailto:hello@example.com', 'en'],
    ['/delete-account', '<h2>Without the app</h2>', 'en'],
  ]) {
    const { body, headers } = await http.inject({ url, headers: { 'accept-language': language } });
    const style = createHash('sha256')
      .update(/<style>([^]*)<\/style>/.exec(body)[1])
      .digest('base64');
    expect(headers['content-security-policy']).toContain(
      `default-src 'none'; style-src 'sha256-${style}'`,
    );
    expect(body).toContain(shows);
    expect(body).toContain('<html lang="en" dir="ltr">');
    expect(body).not.toMatch(/{{|undefined|<script/);
  }
});

test("an invite's page shows typed text as text, and says when the crew is closed", async () => {
  const markup = '<img src="x">{{name}}';
  const habit = { name: markup, kind: 'challenge', end: world.today() + 20 };
  const {
    crewId,
    code,
    people: [ana],
  } = await world.crew({ zones: ['UTC'], habit });
  await ana.editProfile({ name: markup });
  await ana.editCrew(act({ crewId, name: markup }));
  const open = () => world.server.http.inject(`/join/${code.toLowerCase()}`);
  const { body, headers } = await open();
  expect(body).toContain(`${code.slice(0, 5)}-${code.slice(5)}`);
  expect(body).toContain('&lt;img src=&quot;x&quot;&gt;{{name}} invited you');
  expect(body).not.toContain('<img');
  expect(headers).toMatchObject({ 'referrer-policy': 'no-referrer', 'x-robots-tag': 'noindex' });
  world.now += 30 * DAY_MS;
  expect((await open()).body).toContain('challenge is over');
});

test('wrong codes on the page count against the same limit as in the API', async () => {
  const { code } = await world.crew({ zones: ['UTC'] });
  const remoteAddress = '192.0.2.7';
  const open = (typed) => world.server.http.inject({ url: `/join/${typed}`, remoteAddress });
  const [wrong] = await times(RATES.wrongInvitesPerClient.max, () => open('0000000000'));
  expect([wrong.statusCode, (await open('short')).statusCode]).toEqual([404, 404]);
  expect(await open(code)).toMatchObject({
    statusCode: 429,
    body: expect.not.stringContaining('Bookworms'),
  });
  expect(
    await outcome(world.phone(null, world.server, remoteAddress).previewInvite({ code })),
  ).toBe('rateLimited');
});
