import * as iap from 'expo-iap';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { purchases } from './purchases';

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('expo-iap', async () => ({
  // The package's root needs a phone, but its error codes do not.
  ...(await import('expo-iap/build/types.js')),
  deepLinkToSubscriptions: vi.fn(),
  fetchProducts: vi.fn(async () => []),
  finishTransaction: vi.fn(),
  getAvailablePurchases: vi.fn(),
  initConnection: vi.fn(async () => true),
  purchaseErrorListener: vi.fn(() => ({ remove() {} })),
  purchaseUpdatedListener: vi.fn(() => ({ remove() {} })),
  requestPurchase: vi.fn(),
  restorePurchases: vi.fn(async () => {}),
}));

beforeEach(() => void vi.resetAllMocks());

const refusal = (code) => Object.assign(new Error(code), { code });
const common = { productId: 'pro_monthly', purchaseState: 'purchased', isAutoRenewing: true };
const apple = (changes) => ({
  ...common,
  store: 'apple',
  purchaseToken: 'a.signed.transaction',
  transactionDate: 1000.4,
  expirationDateIOS: 2000.4,
  renewalInfoIOS: { willAutoRenew: true },
  ...changes,
});
const google = (changes) => ({
  ...common,
  store: 'google',
  purchaseToken: 'play-token',
  transactionDate: 1000,
  packageNameAndroid: 'app.crews',
  isAcknowledgedAndroid: false,
  ...changes,
});

const offer = (offerTokenAndroid, displayPrice, price, phases) => ({
  offerTokenAndroid,
  displayPrice,
  price,
  pricingPhasesAndroid: { pricingPhaseList: Array(phases).fill({}) },
});
const PLAY_YEARLY = {
  id: 'pro_yearly',
  platform: 'android',
  type: 'subs',
  displayPrice: 'Free',
  price: 0,
  subscriptionOffers: [offer('trial', 'Free', 0, 2), offer('base', '19,99 €', 19.99, 1)],
};

function listen() {
  const events = [];
  onTestFinished(purchases.subscribe((event) => events.push(event)));
  return events;
}

test('offers carry the billed price, and leave out what the store does not sell', async () => {
  const lifetime = { id: 'pro_lifetime', type: 'in-app', displayPrice: '49,99 €' };
  iap.fetchProducts.mockResolvedValueOnce([lifetime, PLAY_YEARLY]).mockResolvedValueOnce(null);
  expect(await purchases.offers()).toEqual([
    { productId: 'pro_yearly', price: '19,99 €', amount: 19.99 },
    { productId: 'pro_lifetime', price: '49,99 €', amount: null },
  ]);
  expect(await purchases.offers()).toEqual([]);
});

const retrying = { willAutoRenew: true, isInBillingRetry: true, gracePeriodExpirationDate: 3000 };

test.each([
  ['renewing', apple(), [{ purchasedAt: 1000, expiresAt: 2000, renews: true, pending: false }]],
  ['cancelled', apple({ renewalInfoIOS: { willAutoRenew: false } }), [{ renews: false }]],
  ['in grace', apple({ renewalInfoIOS: retrying }), [{ renews: false, graceUntil: 3000 }]],
  ['refunded', apple({ revocationDateIOS: 1500 }), [{ refundedAt: 1500 }]],
  ['from Play', google(), [{ token: 'play-token', expiresAt: null, refundedAt: null }]],
  ['pending', google({ purchaseState: 'pending' }), [{ pending: true }]],
  ['in an unknown state', google({ purchaseState: 'unknown' }), []],
  ['suspended', google({ isSuspendedAndroid: true }), []],
  ['of something else', google({ productId: 'coins' }), []],
])('reads a purchase that is %s', async (_, purchase, receipts) => {
  iap.getAvailablePurchases.mockResolvedValue([purchase]);
  expect(await purchases.listed()).toMatchObject(receipts);
  const events = listen();
  iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
  expect(events.map(({ receipt }) => receipt)).toMatchObject(receipts);
});

test('a purchase is finished unconsumed, and not a second time', async () => {
  iap.getAvailablePurchases.mockResolvedValue([google(), google({ isAcknowledgedAndroid: true })]);
  for (const receipt of await purchases.listed()) await receipt.finish();
  expect(iap.finishTransaction).toHaveBeenCalledExactlyOnceWith({ purchase: google() });
});

test('a subscription is requested with its base plan, and a lifetime without', async () => {
  iap.fetchProducts.mockResolvedValueOnce([PLAY_YEARLY]);
  await purchases.request('pro_yearly');
  await purchases.request('pro_lifetime');
  const request = (sku, more) => ({ apple: { sku }, google: { skus: [sku], ...more } });
  const subscriptionOffers = [{ sku: 'pro_yearly', offerToken: 'base' }];
  expect(iap.requestPurchase.mock.calls.flat()).toEqual([
    { type: 'subs', request: request('pro_yearly', { subscriptionOffers }) },
    { type: 'in-app', request: request('pro_lifetime') },
  ]);
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'owned'],
  ['network-error', 'unreachable'],
  ['billing-unavailable', 'notAllowed'],
  ['sku-not-found', 'failed'],
  [undefined, 'failed'],
])('the error %s means %s, as a rejection and as an event', async (code, setback) => {
  const events = listen();
  iap.requestPurchase.mockRejectedValue(refusal(code));
  await purchases.request('pro_monthly');
  iap.purchaseErrorListener.mock.lastCall[0]({ code });
  expect(events).toEqual([{ setback }, { setback }]);
});

test('a failed connection is not an empty list, and is tried again', async () => {
  iap.initConnection.mockRejectedValueOnce(refusal('init-connection'));
  iap.getAvailablePurchases.mockResolvedValue([google()]);
  await expect(purchases.listed()).rejects.toThrow('init-connection');
  await purchases.manage();
  expect(iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: 'pro_monthly',
    packageNameAndroid: 'app.crews',
  });
});

test('backing out of a restore is no failure', async () => {
  iap.restorePurchases
    .mockRejectedValueOnce(refusal('user-cancelled'))
    .mockRejectedValueOnce(refusal('sync-error'));
  expect(await purchases.restore()).toBe(false);
  await expect(purchases.restore()).rejects.toThrow('sync-error');
  expect(await purchases.restore()).toBe(true);
});
