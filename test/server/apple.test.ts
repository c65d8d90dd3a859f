import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { appleSignIn } from '@crews/server/adapters/apple';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import { FAKE_AUDIENCE } from '../../dev/fakeAuth';
import { LOCALE, outcome, useWorld } from './world';

const world = useWorld();

/** The real adapter against a local server that answers as Apple documents. A code is an email. */
async function withLocalApple() {
  const { privateKey, publicKey } = await generateKeyPair('ES256', { extractable: true });
  const apple = { down: false, revoked: [] };

  async function answer(path, form) {
    if (apple.down) return [503, {}];
    if (path === '/auth/keys') return [200, world.auth.keySet];
    const expected = {
      issuer: 'TEAM',
      subject: form.get('client_id'),
      audience: 'https://appleid.apple.com',
    };
    const options = {
      ...expected,
      currentDate: new Date(world.now),
      requiredClaims: ['iat', 'exp'],
    };
    const secret = await jwtVerify(form.get('client_secret'), publicKey, options).catch(() => null);
    if (secret?.protectedHeader.kid !== 'KEY') return [400, { error: 'invalid_client' }];
    if (path === '/auth/revoke') {
      apple.revoked.push([form.get('token_type_hint'), form.get('token')]);
      return [200];
    }
    const code = form.get('grant_type') === 'authorization_code' ? form.get('code') : '';
    if (!code.includes('@')) return [400, { error: 'invalid_grant' }];
    return [200, { refresh_token: `r-${code[0]}`, id_token: await world.auth.mint('apple', code) }];
  }

  const local = createServer(async (request, response) => {
    const [status, body] = await answer(request.url, new URLSearchParams(await text(request)));
    response.writeHead(status).end(JSON.stringify(body));
  });
  await once(local.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void local.close());

  const settings = {
    APPLE_BUNDLE_ID: FAKE_AUDIENCE,
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: await exportPKCS8(privateKey),
  };
  const server = await world.otherServer({
    apple: appleSignIn(settings, `http://127.0.0.1:${local.address().port}`),
  });

  async function signIn(email, authorizationCode = email) {
    const phone = world.phone(null, server);
    const identityToken = await world.auth.mint('apple', email, await phone.appleNonce());
    const { session } = await phone.signInWithApple({
      ...LOCALE,
      identityToken,
      authorizationCode,
    });
    return world.phone(session.token, server);
  }
  return { apple, server, signIn };
}

test("a bad code, or someone else's, is refused, and an outage is told apart", async () => {
  const { apple, signIn } = await withLocalApple();
  apple.down = true;
  expect(await outcome(signIn('a@example.com')), 'no keys').toBe('signInUnavailable');
  apple.down = false;
  expect(await outcome(signIn('a@example.com', 'spent'))).toBe('identityInvalid');
  expect(await outcome(signIn('a@example.com', 'b@example.com'))).toBe('identityInvalid');
  apple.down = true;
  expect(await outcome(signIn('a@example.com')), 'no exchange').toBe('signInUnavailable');
});

test('deleting an account revokes its Apple token, later if Apple is away', async () => {
  const { apple, server, signIn } = await withLocalApple();
  const [first, second] = [await signIn('a@example.com'), await signIn('b@example.com')];
  await first.deleteAccount();
  expect(apple.revoked.splice(0)).toEqual([['refresh_token', 'r-a']]);

  apple.down = true;
  await second.deleteAccount();
  expect(await outcome(second.account())).toBe('unauthenticated');
  apple.down = false;
  await server.sweep();
  await server.sweep();
  expect(apple.revoked).toEqual([['refresh_token', 'r-b']]);
});
