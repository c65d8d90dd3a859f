import { restoreBackup } from '@crews/app/src/commands/backup';
import { changeHabits } from '@crews/app/src/commands/habits';
import { PLAN } from '@crews/app/src/commands/plan';
import type { Phone } from '@crews/app/src/phone';
import { DEFAULT_SETTINGS, type Day, type HabitWithEntries, type Plan } from '@crews/core';
import { demoHabits, manyHabits } from '../demo/habits';

export type DataControls = ReturnType<typeof dataControls>;

/** Puts data on the phone through the same commands that the screens use. */
export function dataControls(opened: () => Promise<Phone>) {
  async function setPlan(plan: Plan) {
    await changeHabits((await opened()).store, (tx) => tx.putSlot(PLAN, plan));
  }

  async function load(habits: HabitWithEntries[]) {
    const backup = { exportedAt: 0, settings: DEFAULT_SETTINGS, habits };
    await restoreBackup((await opened()).store, backup);
  }

  async function loadWithPro(make: (today: Day) => HabitWithEntries[]) {
    await setPlan('pro');
    await load(make((await opened()).store.today.get()));
  }

  return {
    setPlan,
    load,
    loadDemo: () => loadWithPro(demoHabits),
    loadMany: () => loadWithPro((today) => manyHabits({ habits: 50, years: 10, today, seed: 1 })),
  };
}
