import { DAY_MS } from '@crews/contract/zones';
import { sameRule } from '@crews/core';
import {
  afterSignOut,
  decidingPurchase,
  type AccountPro,
  type Entitlement,
  type Product,
  type Purchase,
} from '@crews/core/entitlement';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import type { PhoneBase } from '../phone';
import { variable, type Watched } from '../store/watched';
import type { ThemeName } from '../ui/themes';
import type { Proof, Receipt, StoreEvent } from './purchases';
import { GROUNDS, settlePlan, type News } from './settlePlan';

const STORE_TIMEOUT = { milliseconds: 10_000 };

/** For work that nobody waits for. What fails is done again at the next look. */
const ignore = () => undefined;

const isSame = (a: Purchase, b: Purchase | null) =>
  a.productId === b?.productId && a.purchasedAt === b.purchasedAt;

type RestoreListener = (proof: Proof | null) => unknown;

/** Keeps `PLAN` true: at the start, on each foreground, on the store's events and when time is up. */
export function startPro({ ports, store, words, cue }: PhoneBase) {
  const { purchases, clock, active } = ports;
  const proof = variable<Proof | null>(null);
  const pending = variable(false);
  const restoreListeners = new Set<RestoreListener>();
  // One at a time, so that an old answer never lands on a newer one, and so that nothing ends Pro
  // before the store has had its chance to tell of a renewal.
  const queue = pLimit(1);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  /** The purchase that the user began here. iOS lists none that waits for approval. */
  let begun: 'open' | 'pending' | null = null;
  /** A purchase that the store has sent, until its list catches up. */
  let unlisted: Receipt | null = null;

  async function settle(news: News): Promise<Entitlement> {
    const now = clock.now();
    const entitlement = await settlePlan(store, news);
    clearTimeout(timer);
    if (entitlement.plan === 'pro' && !stopped) {
      const ends = [entitlement.until, store.slot(GROUNDS).get().purchase?.expiresAt];
      const waits = ends.map((end) => (end ?? now) - now).filter((wait) => wait > 0);
      timer = setTimeout(look, Math.min(DAY_MS, ...waits));
    }
    return entitlement;
  }

  /** Resolves to whether the store answered. */
  async function askStore(sent?: Receipt): Promise<boolean> {
    const listed = await pTimeout(purchases.listed(), STORE_TIMEOUT).catch(() => null);
    if (stopped) return false;
    if (sent && !sent.pending) unlisted = sent;
    const receipts = [...(unlisted ? [unlisted] : []), ...(listed ?? [])];
    if (listed?.some((it) => !it.pending && isSame(it, unlisted))) unlisted = null;

    const paid = receipts.filter((receipt) => !receipt.pending);
    const { source } = await settle(({ purchase, unreachableSince }, now) => {
      if (listed) return { purchase: decidingPurchase(paid), unreachableSince: null };
      const known = purchase && !isSame(purchase, unlisted) ? [purchase] : [];
      return {
        purchase: decidingPurchase([...paid, ...known]),
        unreachableSince: sent ? now : (unreachableSince ?? now),
      };
    });

    const deciding = source === 'purchase' ? decidingPurchase(paid) : null;
    if (deciding || source !== 'purchase') showProof(deciding);
    if (deciding && begun) {
      begun = null;
      ports.haptics('success');
      cue.set({ toast: { text: words.get().t('pro.welcome') } });
    }
    pending.set(!deciding && (begun === 'pending' || paid.length < receipts.length));
    // Only now that it is on disk: the store repeats a purchase until it is finished.
    for (const receipt of paid) {
      if (receipt === deciding || receipt === sent) receipt.finish().catch(ignore);
    }
    return listed !== null;
  }

  function showProof(receipt: Receipt | null) {
    if (!receipt) return proof.set(null);
    const next = {
      platform: purchases.platform,
      productId: receipt.productId,
      token: receipt.token,
    };
    if (!sameRule(next, proof.get() ?? {})) proof.set(next);
  }

  const refresh = () => queue(askStore);

  function look() {
    if (queue.pendingCount === 0) refresh().catch(ignore);
  }

  function hear(event: StoreEvent) {
    if ('receipt' in event) return void queue(askStore, event.receipt).catch(ignore);
    const { setback } = event;
    if (begun !== 'open') return;
    begun = setback === 'pending' ? 'pending' : null;
    if (setback === 'pending') pending.set(true);
    if (setback === 'cancelled') return;
    const error = setback !== 'owned' && setback !== 'pending';
    cue.set({ toast: { text: words.get().t(`pro.setbacks.${setback}`), error } });
  }

  const lookIfActive = () => active.get() && look();
  const stops = [
    purchases.subscribe(hear),
    active.subscribe(lookIfActive),
    clock.onJump(lookIfActive),
    store.today.subscribe(look),
  ];
  look();

  return {
    /** The purchase in force from this phone's store. Null until the store has answered. */
    proof: proof as Watched<Proof | null>,
    /** A payment waits for approval, such as a parent's or a bank's. */
    pending: pending as Watched<boolean>,
    /** Shown in place of the stored theme while a preview is open. */
    triedTheme: variable<ThemeName | null>(null),

    /** Asks the store now, and resolves once the plan agrees with its answer. */
    refresh,

    offers: () => pTimeout(purchases.offers(), STORE_TIMEOUT),

    async buy(productId: Product): Promise<void> {
      begun = 'open';
      await purchases.request(productId);
      // For something already owned, the store sends no receipt.
      await refresh();
    },

    async restore(): Promise<'restored' | 'nothing' | 'unreachable' | 'cancelled'> {
      const fetched = await purchases.restore().catch(() => null);
      if (fetched === false) return 'cancelled';
      const answered = await refresh();
      if (!answered || (!fetched && !proof.get())) return 'unreachable';
      await Promise.allSettled([...restoreListeners].map(async (tell) => tell(proof.get())));
      return proof.get() ? 'restored' : 'nothing';
    },

    /** Fires when the user has pressed Restore, which waits for what the listener returns. */
    onRestore(listener: RestoreListener): () => void {
      restoreListeners.add(listener);
      return () => void restoreListeners.delete(listener);
    },

    /** Takes what the server says of the signed-in account, in place of what it said before. */
    recordAccount: (account: AccountPro) => queue(settle, () => ({ account })),

    forgetAccount: () =>
      queue(() => settle(({ account }, now) => ({ account: afterSignOut(account, now) }))),

    stop() {
      stopped = true;
      clearTimeout(timer);
      for (const stop of stops) stop();
    },
  };
}
