import { restoreBackup } from '@crews/app/src/commands/backup';
import { PLAN } from '@crews/app/src/commands/plan';
import { changeSettings } from '@crews/app/src/commands/settings';
import type { Destination } from '@crews/app/src/navigation/routes';
import type { Phone } from '@crews/app/src/phone';
import { GROUNDS } from '@crews/app/src/pro/settlePlan';
import { DAY_MS } from '@crews/contract/zones';
import { DEFAULT_SETTINGS, type Day, type HabitWithEntries, type Plan } from '@crews/core';
import { demoHabits, manyHabits } from '../demo/habits';
import { purchaseControls } from './standIns/purchases';

export type DataControls = ReturnType<typeof dataControls>;

/** Puts data on the phone through the same commands that the screens use. */
export function dataControls(opened: () => Promise<Phone>) {
  const askStore = async () => (await opened()).pro.refresh();

  /** Pro is a lifetime purchase, so that moving the clock does not end it. */
  async function setPlan(plan: Plan) {
    const { pro, store } = await opened();
    purchaseControls.set({ reachable: true });
    if (plan === 'pro') purchaseControls.buy('pro_lifetime');
    else {
      purchaseControls.refund();
      const { account } = store.slot(GROUNDS).get();
      await pro.recordAccount({ ...account, purchase: null, referralUntil: null });
    }
    await askStore();
    if (store.slot(PLAN).get() !== plan) throw new Error(`The plan did not become ${plan}`);
  }

  /** Tells the phone of a referral as the server would. */
  async function giftWeek() {
    const { pro, store } = await opened();
    const { purchase, referralUntil, grantsLeft } = store.slot(GROUNDS).get().account;
    await pro.recordAccount({
      purchase,
      referralUntil: Math.max(referralUntil ?? 0, store.moment().now) + 7 * DAY_MS,
      grantsLeft: Math.max(0, (grantsLeft ?? 4) - 1),
    });
  }

  async function load(habits: HabitWithEntries[]) {
    const backup = { exportedAt: 0, settings: DEFAULT_SETTINGS, habits };
    await restoreBackup((await opened()).store, backup);
  }

  async function loadWithPro(make: (today: Day) => HabitWithEntries[]) {
    await setPlan('pro');
    await load(make((await opened()).store.today.get()));
  }

  const show = async (open: Destination) => (await opened()).cue.set({ open });

  return {
    askStore,
    show,
    setLanguage: async (language: string) => changeSettings((await opened()).store, { language }),
    /** Opens a screen without what it needs. */
    crash: () => show({ name: 'HabitDay', params: undefined as never }),
    setPlan,
    giftWeek,
    load,
    loadDemo: () => loadWithPro(demoHabits),
    loadMany: () => loadWithPro((today) => manyHabits({ habits: 50, years: 10, today, seed: 1 })),
  };
}
