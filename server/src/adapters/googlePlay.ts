import { productSchema, Refusal } from '@crews/contract';
import { isoInstant } from '@crews/core';
import { z } from 'zod';
import type { PlaySettings } from '../config';
import type { Store, Term } from '../ports';
import { googleApi } from './googleApi';
import { ServiceError } from './serviceError';

const API = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';

/** It becomes part of an address, and must have only one spelling there. */
const TOKEN = /^\w[\w.-]{0,2000}$/;

/** Made up, another app's, or over for more than 60 days. */
const UNKNOWN_TOKEN = [400, 404, 410];

/** A cancelled one lasts until its paid time is over. */
const IN_FORCE = /^SUBSCRIPTION_STATE_(ACTIVE|IN_GRACE_PERIOD|CANCELED)$/;
const PURCHASED = 0;

const oneTimeSchema = z.object({ purchaseState: z.number(), productId: z.string().optional() });

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: isoInstant.optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

function lifetimeTerm(reply: unknown): Term | null {
  const { purchaseState, productId = 'pro_lifetime' } = oneTimeSchema.parse(reply);
  if (purchaseState !== PURCHASED || productId !== 'pro_lifetime') return null;
  return { paid: { productId, until: null, renews: false } };
}

function subscriptionTerm(reply: unknown, now: number): Term | null {
  const { subscriptionState, linkedPurchaseToken, lineItems } = subscriptionSchema.parse(reply);
  if (!IN_FORCE.test(subscriptionState)) return null;
  for (const { expiryTime: until = 0, autoRenewingPlan, ...item } of lineItems) {
    const productId = productSchema.safeParse(item.productId).data;
    const renews = autoRenewingPlan?.autoRenewEnabled ?? false;
    // One that renews stays active past its time while Google collects the payment.
    if (productId && (renews || until > now)) {
      return { paid: { productId, until, renews }, replaces: linkedPurchaseToken };
    }
  }
  return null;
}

export function googlePlay(settings: PlaySettings, transport = fetch): Store {
  const call = googleApi(settings.PLAY_SERVICE_ACCOUNT, 'androidpublisher', transport);
  return {
    async saleOf({ productId, token }) {
      if (!TOKEN.test(token)) throw new Refusal('purchaseInvalid');
      return { productId, reference: token };
    },

    async termOf({ productId, reference }, now) {
      const forLife = productId === 'pro_lifetime';
      const shelf = forLife ? `products/${productId}` : 'subscriptionsv2';
      const { status, data } = await call(
        `${API}/${settings.ANDROID_PACKAGE}/purchases/${shelf}/tokens/${reference}`,
      );
      if (UNKNOWN_TOKEN.includes(status)) return null;
      if (status !== 200) throw new ServiceError('Google Play', status);
      return forLife ? lifetimeTerm(data) : subscriptionTerm(data, now);
    },
  };
}
