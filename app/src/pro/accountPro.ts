import { isTemporary } from '@crews/contract';
import { describeError } from '../i18n/describeError';
import type { PhoneBase } from '../phone';
import { ACCOUNT } from '../sync/records';
import type { Crews } from '../sync/startCrews';
import { GROUNDS } from './settlePlan';
import type { startPro } from './startPro';

/** Hands this phone's purchase to the signed-in account, and the account's Pro to this phone. */
export function connectAccountPro(
  { ports, store, words, cue }: PhoneBase,
  pro: ReturnType<typeof startPro>,
  crews: Crews,
) {
  const account = store.slot(ACCOUNT);
  /** The account and proof on which the server has given its verdict. */
  let judged: string | undefined;

  async function handOver(restore = false): Promise<void> {
    const pair = () => `${account.get()?.id} ${pro.proof.get()?.token}`;
    if (!account.get() || !pro.proof.get() || (judged === pair() && !restore)) return;
    await crews.inTurn(async ({ client, write }) => {
      const proof = pro.proof.get();
      if (!proof || (judged === pair() && !restore)) return;
      judged = pair();
      const standing = await client
        .verifyPurchase({ ...proof, restore })
        .catch((error: unknown) => {
          if (isTemporary(error)) judged = undefined;
          throw error;
        });
      await write((tx) => {
        const current = tx.slot(ACCOUNT);
        if (current) tx.putSlot(ACCOUNT, { ...current, pro: standing });
      });
    });
  }

  /** A refusal shows when something needs Pro; a failure is tried again at the next foreground. */
  const offerProof = () => handOver().catch(() => undefined);

  async function followAccount() {
    const standing = account.get()?.pro;
    const known = store.slot(GROUNDS).get().account;
    if (!standing) return known.grantsLeft !== null && pro.forgetAccount();
    const { purchase, referralUntil, grantsLeft } = standing;
    // This phone's own store knows of a refund before the server has had reason to ask.
    const elsewhere =
      purchase && purchase.platform !== ports.purchases.platform
        ? { until: purchase.until, renews: purchase.renews }
        : null;
    const next = { purchase: elsewhere, referralUntil, grantsLeft };
    return JSON.stringify(next) !== JSON.stringify(known) && pro.recordAccount(next);
  }

  function onAccount() {
    followAccount().catch(() => undefined);
    void offerProof();
  }

  const stops = [
    account.subscribe(onAccount),
    pro.proof.subscribe(offerProof),
    crews.reachable.subscribe(offerProof),
    ports.active.subscribe(offerProof),
    pro.onRestore(() =>
      handOver(true).catch((error: unknown) =>
        cue.set({ toast: { text: describeError(words.get(), error), error: true } }),
      ),
    ),
  ];
  onAccount();

  return { offerProof, stop: () => stops.forEach((stop) => stop()) };
}
