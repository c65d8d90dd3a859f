import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { GoogleSignIn } from '../ports';
import { identityClaims, identityTokenReader } from './identityToken';

export const GOOGLE_ISSUER = 'https://accounts.google.com';

export function googleSignIn(
  clientIds: string[],
  keys: JWTVerifyGetKey = createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
): GoogleSignIn {
  const read = identityTokenReader(
    keys,
    { issuer: [GOOGLE_ISSUER, 'accounts.google.com'], audience: clientIds },
    identityClaims.extend({ hd: z.string().optional() }),
  );
  return {
    async verify(token, now) {
      const { sub, email, email_verified, hd } = await read(token, now);
      // Any other address was checked once, and may have changed hands since.
      const vouched = Boolean(email?.endsWith('@gmail.com') || (email_verified && hd));
      return { subject: sub, email, vouched };
    },
  };
}
