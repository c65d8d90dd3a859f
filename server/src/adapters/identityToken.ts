import { Refusal } from '@crews/contract';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

export const identityClaims = z.object({
  sub: z.string().min(1),
  email: z.string().toLowerCase().nullable().default(null),
  /** Apple sends it as a boolean or as a string. */
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});

/** These say that the token is bad. Any other failure is one of fetching the provider's keys. */
const TOKEN_FAULTS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
  z.ZodError,
];

export function identityTokenReader<Claims>(
  keys: JWTVerifyGetKey,
  expected: { issuer: string[]; audience: string[] },
  claims: z.ZodType<Claims>,
) {
  return async (token: string, now: number): Promise<Claims> => {
    try {
      const { payload } = await jwtVerify(token, keys, {
        ...expected,
        algorithms: ['RS256'],
        requiredClaims: ['exp'],
        currentDate: new Date(now),
        clockTolerance: '1 minute',
      });
      return claims.parse(payload);
    } catch (error) {
      throw TOKEN_FAULTS.some((fault) => error instanceof fault)
        ? new Refusal('identityInvalid')
        : error;
    }
  };
}
