import { isoInstant } from '@crews/core';
import { z } from 'zod';
import { done, type Endpoint } from '../endpoint';
import { EMAIL_CODE } from '../limits';
import { accountSchema, localeSchema } from './account';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: 'emailInvalid', abort: true })
  .regex(z.regexes.email, 'emailInvalid');

export const emailCodeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${EMAIL_CODE.digits}}$`), 'codeInvalid');

const signInMethodSchema = z.enum(['apple', 'google', 'email']);
const providerToken = z.string().min(1).max(8192);

const sessionSchema = z.object({
  token: z.string(),
  /** From then on the app should call `renewSession`. */
  renewAfter: isoInstant,
});

export const signedInSchema = z.object({ session: sessionSchema, account: accountSchema });

export type SignInMethod = z.output<typeof signInMethodSchema>;
export type Session = z.output<typeof sessionSchema>;
export type SignedIn = z.output<typeof signedInSchema>;

export const signInEndpoints = {
  signInMethods: {
    summary: 'The ways to sign in that this server offers',
    method: 'GET',
    path: '/v1/sign-in',
    access: 'public',
    reply: z.object({ methods: z.array(signInMethodSchema) }),
  },
  appleNonce: {
    summary: 'A single-use nonce, to hand to Apple as it is',
    method: 'POST',
    path: '/v1/sign-in/apple/nonce',
    access: 'public',
    reply: z.object({ nonce: z.string() }),
    errors: ['methodNotOffered'],
  },
  signInWithApple: {
    summary: "Trade Apple's identity token and authorization code for a session",
    method: 'POST',
    path: '/v1/sign-in/apple',
    access: 'public',
    body: localeSchema.extend({ identityToken: providerToken, authorizationCode: providerToken }),
    reply: signedInSchema,
    errors: ['identityInvalid', 'accountBanned', 'methodNotOffered', 'signInUnavailable'],
  },
  signInWithGoogle: {
    summary: "Trade Google's identity token for a session",
    method: 'POST',
    path: '/v1/sign-in/google',
    access: 'public',
    body: localeSchema.extend({ identityToken: providerToken }),
    reply: signedInSchema,
    errors: ['identityInvalid', 'accountBanned', 'methodNotOffered', 'signInUnavailable'],
  },
  sendEmailCode: {
    summary: 'Email a sign-in code, which replaces any earlier one',
    method: 'POST',
    path: '/v1/sign-in/email/code',
    access: 'public',
    body: localeSchema.pick({ language: true }).extend({ email: emailSchema }),
    reply: done,
    errors: ['methodNotOffered', 'signInUnavailable'],
  },
  signInWithEmail: {
    summary: 'Trade an emailed code for a session',
    method: 'POST',
    path: '/v1/sign-in/email',
    access: 'public',
    body: localeSchema.extend({ email: emailSchema, code: emailCodeSchema }),
    reply: signedInSchema,
    errors: ['codeWrong', 'codeExpired', 'accountBanned', 'methodNotOffered'],
  },
  renewSession: {
    summary: 'A fresh token for this session. The old one stays good, so a lost reply is harmless',
    method: 'POST',
    path: '/v1/session/renewal',
    access: 'account',
    reply: sessionSchema,
  },
  signOut: {
    summary: 'End this session',
    method: 'DELETE',
    path: '/v1/session',
    access: 'account',
    reply: done,
  },
} as const satisfies Record<string, Endpoint>;
