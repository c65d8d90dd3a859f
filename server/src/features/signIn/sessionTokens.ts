import { SESSION, type Session } from '@crews/contract';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Caller } from '../../access';
import { keyedHash } from '../../keyedHash';
import type { Clock } from '../../ports';

export type SessionTokens = ReturnType<typeof createSessionTokens>;

export function createSessionTokens(secret: string, clock: Clock) {
  const key = keyedHash(secret, 'sessionTokens');
  // Only the signature check is remembered. The session itself is looked up on every request.
  const checked = new LRUCache<string, Caller & { expiresAt: number }>({ max: 20_000 });

  async function check(token: string) {
    try {
      const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(token, key, {
        algorithms: ['HS256'],
        currentDate: new Date(clock.now()),
      });
      const claims = { userId: payload.sub, sessionId: payload.sid, expiresAt: payload.exp * 1000 };
      checked.set(token, claims);
      return claims;
    } catch {
      return null;
    }
  }

  return {
    async issue({ userId, sessionId }: Caller, email: string | null): Promise<Session> {
      const now = clock.now();
      const token = await new SignJWT({ email, sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(userId)
        .setIssuedAt(new Date(now))
        .setExpirationTime(new Date(now + SESSION.lifeMs))
        .sign(key);
      return { token, renewAfter: now + SESSION.renewAfterMs };
    },

    async verify(token: string): Promise<Caller | null> {
      const claims = checked.get(token) ?? (await check(token));
      return claims && claims.expiresAt > clock.now() ? claims : null;
    },
  };
}
