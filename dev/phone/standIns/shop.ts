import type { Clock } from '@crews/app/src/ports';
import type { Offer, Purchases, Receipt, StoreEvent } from '@crews/app/src/pro/purchases';
import type { Variable } from '@crews/app/src/store/watched';
import { DAY_MS } from '@crews/contract/zones';
import { isSubscription, type Product } from '@crews/core/entitlement';

const OFFERS: Offer[] = [
  { productId: 'pro_monthly', price: '$2.99', amount: 2.99 },
  { productId: 'pro_yearly', price: '$19.99', amount: 19.99 },
  { productId: 'pro_lifetime', price: '$49.99', amount: 49.99 },
];

const BILLING_GRACE_MS = 16 * DAY_MS;

export const SHEET_ANSWERS = ['paid', 'pending', 'cancelled', 'failed', 'notAllowed'] as const;

/** `expiresAt` stays null for as long as it renews. */
type Sale = Omit<Receipt, 'finish'> & { finished: boolean };

export interface ShopState {
  platform: Purchases['platform'];
  reachable: boolean;
  /** How the next payment sheet ends. */
  answer: (typeof SHEET_ANSWERS)[number];
  sale: Sale | null;
}

export const NEW_SHOP: ShopState = { platform: 'ios', reachable: true, answer: 'paid', sale: null };

/** An app store with one customer. It needs no browser, so tests on Node shop here too. */
export function createShop(state: Variable<ShopState>, clock: Pick<Clock, 'now'>) {
  const listeners = new Set<(event: StoreEvent) => void>();
  const send = (event: StoreEvent) => listeners.forEach((listener) => listener(event));
  const set = (changes: Partial<ShopState>) => state.set({ ...state.get(), ...changes });

  function periodEnd({ productId, purchasedAt, expiresAt }: Sale): number | null {
    if (expiresAt !== null || !isSubscription(productId)) return expiresAt;
    const end = new Date(purchasedAt);
    do end.setUTCMonth(end.getUTCMonth() + (productId === 'pro_yearly' ? 12 : 1));
    while (end.getTime() <= clock.now());
    return end.getTime();
  }

  function receipts(): Receipt[] {
    const { sale, platform } = state.get();
    if (!sale) return [];
    const { finished, ...sold } = sale;
    const receipt = { ...sold, finish: async () => amend(() => ({ finished: true })) };
    if (platform === 'ios') return sale.pending ? [] : [{ ...receipt, expiresAt: periodEnd(sale) }];
    // Google Play gives no dates, and lists only what is in force.
    const ended = (sale.graceUntil ?? sale.expiresAt ?? Infinity) <= clock.now();
    if (ended || sale.refundedAt !== null) return [];
    return [{ ...receipt, expiresAt: null, graceUntil: null }];
  }

  function amend(changes: (sale: Sale) => Partial<Sale>) {
    const { sale } = state.get();
    if (sale) set({ sale: { ...sale, ...changes(sale) } });
  }

  function announce() {
    if (state.get().reachable) for (const receipt of receipts()) send({ receipt });
  }

  function sell(productId: Product, pending = false) {
    set({
      sale: {
        productId,
        pending,
        token: crypto.randomUUID(),
        purchasedAt: Math.max(0, clock.now()),
        renews: isSubscription(productId),
        expiresAt: null,
        graceUntil: null,
        refundedAt: null,
        finished: false,
      },
    });
  }

  async function reach<Reply>(reply: () => Reply): Promise<Reply> {
    if (!state.get().reachable) throw new Error('The store cannot be reached');
    return reply();
  }

  const control = (changes: (sale: Sale) => Partial<Sale>) => () => {
    amend(changes);
    announce();
  };

  const endNow = (graceMs: number | null) =>
    control(({ productId }) => {
      const expiresAt = clock.now();
      const graceUntil = graceMs && expiresAt + graceMs;
      return isSubscription(productId) ? { renews: false, expiresAt, graceUntil } : {};
    });

  const controls = {
    state,
    set,
    buy(productId: Product) {
      sell(productId);
      announce();
    },
    /** Completes a purchase and tells nobody, as when the app is closed. */
    buyUnheard: (productId: Product) => sell(productId),
    approve: control(() => ({ pending: false, purchasedAt: clock.now() })),
    cancelRenewal: control((sale) => ({ renews: false, expiresAt: periodEnd(sale) })),
    expire: endNow(null),
    enterGrace: endNow(BILLING_GRACE_MS),
    refund: control(() => ({ renews: false, refundedAt: clock.now() })),
  };

  const purchases: Purchases = {
    platform: state.get().platform,
    offers: () => reach(() => OFFERS),
    listed: () => reach(receipts),
    restore: () => reach(() => true),
    manage: () => reach(() => undefined),
    async request(productId) {
      const { reachable, answer, platform } = state.get();
      if (!reachable) return send({ setback: 'unreachable' });
      if (answer !== 'paid' && answer !== 'pending') return send({ setback: answer });
      sell(productId, answer === 'pending');
      if (answer === 'pending' && platform === 'ios') send({ setback: 'pending' });
      announce();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  return { purchases, controls };
}
