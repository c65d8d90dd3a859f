import { createPrivateKey } from 'node:crypto';
import { Refusal } from '@crews/contract';
import { createRemoteJWKSet, decodeJwt, SignJWT, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { AppleSettings } from '../config';
import type { AppleSignIn } from '../ports';
import { identityClaims, identityTokenReader } from './identityToken';
import { ServiceError } from './serviceError';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const TIMEOUT_MS = 5000;

const grantSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const complaintSchema = z.object({ error: z.string() });

export function appleVerifier(bundleId: string, keys: JWTVerifyGetKey): AppleSignIn['verify'] {
  const read = identityTokenReader(
    keys,
    { issuer: [APPLE_ISSUER], audience: [bundleId] },
    identityClaims.extend({ nonce: z.base64url() }),
  );
  return async (token, now) => {
    const { sub, email, email_verified, nonce } = await read(token, now);
    return { subject: sub, email, vouched: email_verified, nonce };
  };
}

export function appleSignIn(settings: AppleSettings, origin = APPLE_ISSUER): AppleSignIn {
  const privateKey = createPrivateKey(settings.APPLE_PRIVATE_KEY);

  async function post(path: string, fields: Record<string, string>, now: number): Promise<string> {
    const secret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
      .setIssuer(settings.APPLE_TEAM_ID)
      .setSubject(settings.APPLE_BUNDLE_ID)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt(new Date(now))
      .setExpirationTime(new Date(now + 300_000))
      .sign(privateKey);
    const response = await fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: settings.APPLE_BUNDLE_ID,
        client_secret: secret,
        ...fields,
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await response.text();
    if (response.ok) return text;
    if (response.status !== 400) throw new ServiceError('Apple', response.status);
    const { error } = complaintSchema.parse(JSON.parse(text));
    throw error === 'invalid_grant'
      ? new Refusal('identityInvalid')
      : new ServiceError('Apple', error);
  }

  return {
    verify: appleVerifier(
      settings.APPLE_BUNDLE_ID,
      createRemoteJWKSet(new URL('/auth/keys', origin)),
    ),

    async exchange(code, subject, now) {
      const text = await post('/auth/token', { grant_type: 'authorization_code', code }, now);
      const grant = grantSchema.parse(JSON.parse(text));
      if (decodeJwt(grant.id_token).sub !== subject) throw new Refusal('identityInvalid');
      return grant.refresh_token;
    },

    async revoke(token, now) {
      await post('/auth/revoke', { token, token_type_hint: 'refresh_token' }, now);
    },
  };
}
