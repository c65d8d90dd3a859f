import { createHash } from 'node:crypto';
import { HOUR_MS } from '@crews/contract';
import { APPLE_ISSUER, appleVerifier } from '@crews/server/adapters/apple';
import { GOOGLE_ISSUER, googleSignIn } from '@crews/server/adapters/google';
import type { AppleSignIn, Clock } from '@crews/server/ports';
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';

export const FAKE_AUDIENCE = 'dev.crews.app';

const HEADER = { alg: 'RS256', kid: 'dev' };

/** One pair for the process, so that its servers accept each other's tokens. */
let keyPair: ReturnType<typeof generateKeyPair> | undefined;

export type FakeAuth = Awaited<ReturnType<typeof createFakeAuth>>;

/**
 * Stands in for Apple and Google: it signs tokens of their shape for any email, and hands the real
 * verifiers its own key set.
 */
export async function createFakeAuth(clock: Clock) {
  const { publicKey, privateKey } = await (keyPair ??= generateKeyPair(HEADER.alg));
  const keySet = { keys: [{ ...(await exportJWK(publicKey)), ...HEADER }] };
  const keys = createLocalJWKSet(keySet);

  const apple: AppleSignIn = {
    verify: appleVerifier(FAKE_AUDIENCE, keys),
    exchange: async (_, subject) => `refresh-${subject}`,
    revoke: async () => {},
  };

  /** Both providers vouch for the email, so every method opens the same account. */
  function mint(provider: 'apple' | 'google', email: string, claims: JWTPayload = {}) {
    const particulars = {
      apple: { iss: APPLE_ISSUER, email_verified: 'true', is_private_email: 'false' },
      google: { iss: GOOGLE_ISSUER, email_verified: true, hd: email.split('@')[1] },
    };
    return new SignJWT({
      ...particulars[provider],
      sub: createHash('sha256').update(`${provider}:${email}`).digest('hex'),
      aud: FAKE_AUDIENCE,
      email,
      iat: Math.floor(clock.now() / 1000),
      exp: Math.floor((clock.now() + HOUR_MS) / 1000),
      ...claims,
    })
      .setProtectedHeader(HEADER)
      .sign(privateKey);
  }

  return { apple, google: googleSignIn([FAKE_AUDIENCE], keys), mint, keySet };
}
