import { isSubscription, PRODUCTS, type Product } from '@crews/core/entitlement';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductOrSubscription,
  type Purchase,
  type PurchaseAndroid,
  type PurchaseIOS,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { Offer, Purchases, Receipt, Setback, StoreEvent } from '../pro/purchases';

/** Each platform leaves the other's fields out. */
type EitherPurchase = Purchase & Omit<Partial<PurchaseIOS & PurchaseAndroid>, 'transactionId'>;

type Failure = { code?: string };

const SETBACKS: Partial<Record<string, Setback>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.AlreadyOwned]: 'owned',
  [ErrorCode.BillingUnavailable]: 'notAllowed',
  [ErrorCode.IapNotAvailable]: 'notAllowed',
  [ErrorCode.InitConnection]: 'unreachable',
  [ErrorCode.NetworkError]: 'unreachable',
  [ErrorCode.ServiceDisconnected]: 'unreachable',
  [ErrorCode.ServiceError]: 'unreachable',
  [ErrorCode.ServiceTimeout]: 'unreachable',
};

const listeners = new Set<(event: StoreEvent) => void>();

const setbackOf = (error: Failure) => ({ setback: SETBACKS[error.code ?? ''] ?? 'failed' });

function receiptOf(purchase: EitherPurchase): Receipt | null {
  const { purchaseState, purchaseToken, renewalInfoIOS: renewal } = purchase;
  const productId = PRODUCTS.find((id) => id === purchase.productId);
  if (!productId || !purchaseToken) return null;
  if (purchaseState === 'unknown' || purchase.isSuspendedAndroid) return null;
  // StoreKit's times have fractions of a millisecond.
  const instant = (time?: number | null) => (time ? Math.round(time) : null);
  return {
    productId,
    token: purchaseToken,
    pending: purchaseState === 'pending',
    purchasedAt: Math.round(purchase.transactionDate),
    expiresAt: instant(purchase.expirationDateIOS),
    renews: renewal ? renewal.willAutoRenew && !renewal.isInBillingRetry : purchase.isAutoRenewing,
    graceUntil: instant(renewal?.gracePeriodExpirationDate),
    refundedAt: instant(purchase.revocationDateIOS),
    async finish() {
      if (!purchase.isAcknowledgedAndroid) await finishTransaction({ purchase });
    },
  };
}

/** On Android a product's own price may be a trial's. The base plan is the offer with one phase. */
function basePlanOf(product: ProductOrSubscription | undefined) {
  if (product?.platform !== 'android' || product.type !== 'subs') return undefined;
  return product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

// Android's connection can drop at any time, and connecting while connected changes nothing.
async function products(skus: readonly Product[]): Promise<ProductOrSubscription[]> {
  await initConnection();
  return (await fetchProducts({ skus: [...skus], type: 'all' })) ?? [];
}

async function records(): Promise<EitherPurchase[]> {
  await initConnection();
  // Those past their expiry tell of a grace period, and of when Pro ended.
  return getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
}

async function openPaymentSheet(sku: Product): Promise<void> {
  const offerToken = basePlanOf((await products([sku]))[0])?.offerTokenAndroid;
  const google = { skus: [sku], ...(offerToken && { subscriptionOffers: [{ sku, offerToken }] }) };
  const request = { apple: { sku }, google };
  await requestPurchase({ request, type: isSubscription(sku) ? 'subs' : 'in-app' });
}

export const purchases: Purchases = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',

  async offers() {
    const sold = await products(PRODUCTS);
    return PRODUCTS.flatMap((productId): Offer[] => {
      const product = sold.find(({ id }) => id === productId);
      const billed = basePlanOf(product) ?? product;
      if (!billed?.displayPrice) return [];
      return [{ productId, price: billed.displayPrice, amount: billed.price ?? null }];
    });
  },

  listed: async () => (await records()).flatMap((purchase) => receiptOf(purchase) ?? []),

  request: (productId) =>
    openPaymentSheet(productId).catch((error: Failure) =>
      listeners.forEach((listener) => listener(setbackOf(error))),
    ),

  async restore() {
    await initConnection();
    return restorePurchases().then(
      () => true,
      (error: Failure) => (error.code === ErrorCode.UserCancelled ? false : Promise.reject(error)),
    );
  },

  async manage() {
    const subscription = (await records()).find(({ productId }) =>
      PRODUCTS.some((id) => id === productId && isSubscription(id)),
    );
    await deepLinkToSubscriptions({
      skuAndroid: subscription?.productId,
      packageNameAndroid: subscription?.packageNameAndroid,
    });
  },

  subscribe(listener) {
    listeners.add(listener);
    const subscriptions = [
      purchaseUpdatedListener((purchase) => {
        const receipt = receiptOf(purchase);
        if (receipt) listener({ receipt });
      }),
      purchaseErrorListener((error) => listener(setbackOf(error))),
    ];
    return () => {
      listeners.delete(listener);
      for (const subscription of subscriptions) subscription.remove();
    };
  },
};
