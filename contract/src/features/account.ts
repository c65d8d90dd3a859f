import { HABIT_COLORS, isoInstant, requiredText } from '@crews/core';
import { PRODUCTS } from '@crews/core/entitlement';
import { z } from 'zod';
import { done, idSchema, type Endpoint } from '../endpoint';
import { MAX_DISPLAY_NAME } from '../limits';
import { isTimeZone } from '../zones';

export const colorSchema = z.enum(HABIT_COLORS);
export const displayNameSchema = requiredText(MAX_DISPLAY_NAME);

/** What the phone reports by itself. */
export const localeSchema = z.object({
  timeZone: z.string().max(64, { abort: true }).refine(isTimeZone, 'zoneUnknown'),
  language: z.string().regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$/),
});

export const platformSchema = z.enum(['ios', 'android']);
export const productSchema = z.enum(PRODUCTS);

const bought = z.object({ platform: platformSchema, productId: productSchema });

/** As its store last described it. A null `until` is for life. */
const purchaseSchema = bought.extend({ until: isoInstant.nullable(), renews: z.boolean() });

export const proSchema = z.object({
  plan: z.enum(['free', 'pro']),
  /** When the Pro that the server knows of ends, or ended. With Pro, null is for life. */
  until: isoInstant.nullable(),
  purchase: purchaseSchema.nullable(),
  /** When the referral days end, or ended. They wait for a subscription's paid time to pass. */
  referralUntil: isoInstant.nullable(),
  /** The referral grants of the last twelve months, oldest first. */
  grants: z.array(isoInstant),
  grantsLeft: z.int(),
});

export const accountSchema = z.object({
  id: idSchema,
  /** Apple may withhold it. */
  email: z.string().nullable(),
  name: z.string().nullable(),
  color: colorSchema,
  timeZone: z.string(),
  language: z.string(),
  termsAcceptedAt: isoInstant.nullable(),
  pro: proSchema,
});

export type Locale = z.output<typeof localeSchema>;
export type Platform = z.output<typeof platformSchema>;
export type VerifiedPurchase = z.output<typeof purchaseSchema>;
export type Pro = z.output<typeof proSchema>;
export type Account = z.output<typeof accountSchema>;

/** Starting or joining a crew needs a complete profile. */
export function isProfileComplete(account: Pick<Account, 'name' | 'termsAcceptedAt'>): boolean {
  return account.name !== null && account.termsAcceptedAt !== null;
}

export const accountEndpoints = {
  account: {
    summary: "The caller's profile and Pro standing",
    method: 'GET',
    path: '/v1/account',
    access: 'account',
    reply: accountSchema,
  },
  editProfile: {
    summary: 'Change the fields that are given',
    method: 'PATCH',
    path: '/v1/account',
    access: 'account',
    body: localeSchema
      .extend({ name: displayNameSchema, color: colorSchema, acceptTerms: z.literal(true) })
      .partial(),
    reply: accountSchema,
  },
  verifyPurchase: {
    summary: 'Check a purchase with its store, and tie it to this account',
    method: 'POST',
    path: '/v1/account/purchase',
    access: 'account',
    body: bought.extend({
      /** Apple's signed transaction, or Google's purchase token. */
      token: z.string().regex(/^[ -~]{1,16384}$/),
      /** Takes the purchase from another account that holds it. */
      restore: z.boolean(),
    }),
    reply: proSchema,
    errors: ['purchaseInvalid', 'purchaseTaken', 'storeUnavailable', 'methodNotOffered'],
  },
  deleteAccount: {
    summary: 'Leave every crew, end every session and erase the person',
    method: 'DELETE',
    path: '/v1/account',
    access: 'account',
    reply: done,
  },
} as const satisfies Record<string, Endpoint>;
