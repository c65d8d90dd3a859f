import { subtle } from 'node:crypto';
import { SESSION, type Session } from '@crews/contract';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Caller } from '../../access';
import { acceptedSecrets, keyedHash, type Secrets } from '../../keyedHash';
import type { Clock } from '../../ports';

interface Payload {
  sub: string;
  sid: string;
  exp: number;
}

export type SessionTokens = ReturnType<typeof createSessionTokens>;

/** Given bytes, jose would import them anew for each token. */
function keyOf(secret: string) {
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  return subtle.importKey('raw', keyedHash(secret, 'sessionTokens'), hmac, false, [
    'sign',
    'verify',
  ]);
}

export function createSessionTokens(secrets: Secrets, clock: Clock) {
  const signingKey = keyOf(secrets.SESSION_SECRET);
  const acceptedKeys = acceptedSecrets(secrets).map(keyOf);
  // Only the signature check is remembered. The session itself is looked up on every request.
  const checked = new LRUCache<string, Caller & { expiresAt: number }>({ max: 20_000 });

  async function check(token: string) {
    const options = { algorithms: ['HS256'], currentDate: new Date(clock.now()) };
    for (const key of acceptedKeys) {
      const verified = await jwtVerify<Payload>(token, await key, options).catch(() => null);
      if (!verified) continue;
      const { sub, sid, exp } = verified.payload;
      const claims = { userId: sub, sessionId: sid, expiresAt: exp * 1000 };
      checked.set(token, claims);
      return claims;
    }
    return null;
  }

  return {
    async issue({ userId, sessionId }: Caller, email: string | null): Promise<Session> {
      const now = clock.now();
      const token = await new SignJWT({ email, sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(userId)
        .setIssuedAt(new Date(now))
        .setExpirationTime(new Date(now + SESSION.lifeMs))
        .sign(await signingKey);
      return { token, renewAfter: now + SESSION.renewAfterMs };
    },

    async verify(token: string): Promise<Caller | null> {
      const claims = checked.get(token) ?? (await check(token));
      return claims && claims.expiresAt > clock.now() ? claims : null;
    },
  };
}
