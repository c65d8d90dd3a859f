import { DAY_MS, HOUR_MS, MINUTE_MS } from '@crews/contract';
import { decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { LOCALE, outcome, tally, times, useWorld } from './world';

const world = useWorld();

async function tokenOf(provider, email, claims) {
  return world.auth.mint(provider, email, { ...(await world.phone().appleNonce()), ...claims });
}

function present(provider, identityToken) {
  const method = provider === 'apple' ? 'signInWithApple' : 'signInWithGoogle';
  return world.phone()[method]({ ...LOCALE, identityToken, authorizationCode: 'code' });
}

async function codeFor(email, phone = world.phone()) {
  await phone.sendEmailCode({ email, language: 'en' });
  return world.mailbox.lastCode(email.trim().toLowerCase());
}

const enter = (email, code, phone = world.phone()) =>
  phone.signInWithEmail({ ...LOCALE, email, code });
const other = (code) => (code === '000000' ? '000001' : '000000');

async function accountId(method, email, claims) {
  const { account } = await (method === 'email'
    ? enter(email, await codeFor(email))
    : present(method, await tokenOf(method, email, claims)));
  return account.id;
}

describe('identity tokens', () => {
  test.each(['apple', 'google'])('%s: only a sound token gives a session', async (provider) => {
    const email = `${provider}@example.com`;
    const { session, account } = await present(provider, await tokenOf(provider, email));
    expect(decodeJwt(session.token)).toMatchObject({ sub: account.id, email });
    expect(account).toMatchObject({
      name: null,
      termsAcceptedAt: null,
      pro: { plan: 'free', grantsLeft: 4 },
    });

    const claims = decodeJwt(await tokenOf(provider, email));
    const signed = (alg, key) =>
      new SignJWT(claims).setProtectedHeader({ alg, kid: 'dev' }).sign(key);
    const unsound = {
      'another key': signed('RS256', (await generateKeyPair('RS256')).privateKey),
      'a shared secret': signed('HS256', Buffer.from(world.auth.keySet.keys[0].n)),
      unsigned: new UnsecuredJWT(claims).encode(),
      'another app': tokenOf(provider, email, { aud: 'com.other' }),
      'another issuer': tokenOf(provider === 'apple' ? 'google' : 'apple', email),
      expired: tokenOf(provider, email, { exp: world.now / 1000 - 120 }),
      everlasting: tokenOf(provider, email, { exp: undefined }),
      'no subject': tokenOf(provider, email, { sub: undefined }),
      'our own session': session.token,
      noise: 'noise',
    };
    for (const [flaw, token] of Object.entries(unsound)) {
      expect(await outcome(present(provider, await token)), flaw).toBe('identityInvalid');
    }
  });

  test("Apple's nonce must be ours, fresh and unused", async () => {
    const stale = await world.phone().appleNonce();
    world.now += HOUR_MS;
    const used = await tokenOf('apple', 'n@example.com');
    await present('apple', used);
    const flawed = [{ nonce: undefined }, { nonce: 'mine' }, stale].map((it) =>
      tokenOf('apple', 'n@example.com', it),
    );
    for (const token of [used, ...flawed]) {
      expect(await outcome(present('apple', await token))).toBe('identityInvalid');
    }
  });

  test('methods are one account only where the provider vouches for the email', async () => {
    const owner = await accountId('email', ' Pat@Firm.example ');
    const email = 'pat@firm.example';
    expect(await accountId('google', email, { iss: 'accounts.google.com' })).toBe(owner);
    expect(await accountId('apple', 'PAT@firm.example', { sub: 'a', email_verified: true })).toBe(
      owner,
    );
    expect(await accountId('apple', email, { sub: 'a', email: undefined })).toBe(owner);
    expect(await accountId('apple', email, { sub: 'b', email_verified: 'false' })).not.toBe(owner);
    expect(await accountId('google', email, { sub: 'a', hd: undefined })).not.toBe(owner);
    expect(await accountId('google', email, { sub: 'b', email_verified: false })).not.toBe(owner);

    const gmail = await accountId('google', 'pat@gmail.com', { hd: undefined });
    expect(await accountId('email', 'pat@gmail.com')).toBe(gmail);
    const squatter = await accountId('google', 'later@firm.example', { hd: undefined });
    expect(await accountId('email', 'later@firm.example')).not.toBe(squatter);
    const nameless = await times(2, (sub) =>
      accountId('apple', '', { sub: `school${sub}`, email: undefined }),
    );
    expect(new Set(nameless).size).toBe(2);
  });

  test('first sign-ins at the same moment make one account', async () => {
    const ids = await times(6, (index) =>
      accountId(index % 2 ? 'apple' : 'google', 'twin@example.com'),
    );
    expect(new Set(ids).size).toBe(1);
  });
});

describe('the emailed code', () => {
  test('is stored as a hash, works once, and only the newest for ten minutes', async () => {
    const email = 'once@example.com';
    const first = await codeFor(email);
    expect(await world.dump()).not.toMatch(new RegExp(`\\b${first}\\b|${email}`));
    const second = await codeFor(email);
    expect(await outcome(enter(email, first === second ? other(first) : first))).toBe('codeWrong');
    expect(await outcome(enter('else@example.com', second))).toBe('codeExpired');
    world.now += 10 * MINUTE_MS - 1;
    expect(tally(await times(3, () => outcome(enter(email, second)))).ok).toBe(1);

    const late = await codeFor(email);
    world.now += 10 * MINUTE_MS;
    expect(await outcome(enter(email, late))).toBe('codeExpired');
  });

  test('allows five tries, also in parallel', async () => {
    const code = await codeFor('tries@example.com');
    const tries = await times(9, () => outcome(enter('tries@example.com', other(code))));
    expect(tally(tries)).toEqual({ codeWrong: 5, codeExpired: 4 });
    expect(await outcome(enter('tries@example.com', code))).toBe('codeExpired');
  });

  test('is limited per address and per client, across processes', async () => {
    const sent = [];
    for (let hour = 0; hour < 3; hour++, world.now += HOUR_MS) {
      sent.push(tally(await times(7, () => outcome(codeFor('busy@example.com')))).ok);
    }
    expect(sent).toEqual([5, 5, undefined]);

    const servers = [world.server, await world.otherServer()];
    const client = (index) => world.phone(null, servers[index % 2], `2001:db8:ffff::${index}`);
    const asked = await times(22, (index) =>
      outcome(codeFor(`${index}@example.com`, client(index))),
    );
    expect(tally(asked)).toEqual({ ok: 20, rateLimited: 2 });
    const tried = await times(62, (index) =>
      outcome(enter('x@example.com', '000000', client(index))),
    );
    expect(tally(tried)).toEqual({ codeExpired: 60, rateLimited: 2 });
  });

  test('is offered only by a server that can send mail', async () => {
    const phone = world.phone(null, await world.otherServer({ mailer: undefined }));
    expect(await phone.signInMethods()).toEqual({ methods: ['apple', 'google'] });
    expect(await outcome(codeFor('a@example.com', phone))).toBe('methodNotOffered');
  });
});

describe('a session', () => {
  test('lasts as long as it is renewed', async () => {
    const idle = await world.signIn();
    let active = await world.signIn();
    for (let round = 0; round < 3; round++) {
      world.now += 179 * DAY_MS;
      await world.server.sweep();
      active = world.phone((await active.renewSession()).token);
    }
    expect([await outcome(active.account()), await outcome(idle.account())]).toEqual([
      'ok',
      'unauthenticated',
    ]);
  });

  test('ends at sign-out, with all its tokens, on that phone only', async () => {
    const phone = await world.signIn();
    const tablet = await world.signIn(phone.email);
    const renewed = world.phone((await phone.renewSession()).token);
    await phone.signOut();
    const outcomes = await Promise.all(
      [phone, renewed, tablet].map((it) => outcome(it.renewSession())),
    );
    expect(outcomes).toEqual(['unauthenticated', 'unauthenticated', 'ok']);
  });

  test('outlasts a change of the secret if it is renewed before the old one is dropped', async () => {
    const [old, next] = [world.server.services.config.SESSION_SECRET, 'n'.repeat(32)];
    const serverWith = (SESSION_SECRET, ...OTHER_SESSION_SECRETS) =>
      world.otherServer({ config: { SESSION_SECRET, OTHER_SESSION_SECRETS } });
    const [prepared, switched] = [await serverWith(old, next), await serverWith(next, old)];
    const servers = [prepared, switched, await serverWith(next)];
    const answersTo = ({ token }) =>
      Promise.all(servers.map((server) => outcome(world.phone(token, server).account())));

    const person = await world.signIn();
    const renewed = await world.phone(person.token, switched).renewSession();
    expect(await answersTo(person)).toEqual(['ok', 'ok', 'unauthenticated']);
    expect(await answersTo(renewed)).toEqual(['ok', 'ok', 'ok']);
    const code = await codeFor(person.email, world.phone(null, switched));
    expect(await outcome(enter(person.email, code, world.phone(null, prepared)))).toBe('ok');
  });
});
