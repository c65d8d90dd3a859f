import { isoDay, isPausedOn, runningPause, type Day, type Plan, type Span } from '@crews/core';
import { z } from 'zod';
import { defineCollection } from '../store/records';
import type { Transaction } from '../store/transaction';

/** By habit: locked days that lay in the future when it was unlocked. */
const SET_ASIDE = defineCollection('lockedDays', z.array(z.object({ from: isoDay, to: isoDay })));

/**
 * Keeps locked days paused when the clock goes back, so that they never turn into zero days.
 * Nothing tells whether the clock is wrong now or was wrong before. So the days that unlocking
 * drops are set aside: they return if the clock jumps over them, and not if they are lived.
 */
export function keepLockedDays(tx: Transaction, plan: Plan, lastDay: Day): void {
  const { today } = tx;
  for (const habit of tx.habits()) {
    const { id, pauses } = habit;
    const lock = runningPause(pauses, 'plan', Infinity);
    const aside = tx.record(SET_ASIDE, id) ?? [];
    const ahead = aside.filter(({ to }) => to >= today);
    const owed: Span[] = aside
      .filter(({ to }) => to < today && to > lastDay)
      .map(({ from, to }) => ({ from: Math.max(from, lastDay), to }));

    if (lock && plan === 'pro') {
      for (const { reason, from, to } of pauses) {
        const span = { from, to: to ?? lastDay - 1 };
        if (reason === 'plan' && span.to >= Math.max(from, today)) ahead.push(span);
      }
    } else if (lock && !isPausedOn(pauses, today)) {
      // The lock is dated in the future, yet it already holds.
      owed.push({ from: Math.min(lastDay + 1, today), to: today });
    }

    if (ahead.length > 0) tx.putRecord(SET_ASIDE, id, ahead);
    else if (aside.length > 0) tx.deleteRecord(SET_ASIDE, id);
    if (owed.length > 0) {
      const locks = owed.map((span) => ({ ...span, reason: 'plan' as const }));
      tx.putHabit({ ...habit, pauses: [...pauses, ...locks] });
    }
  }
}
