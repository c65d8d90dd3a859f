import { localTime, MINUTE_MS } from '@crews/contract/zones';
import { isClockWrong, isDueOn, isoDay, skippedDate, type Sighting } from '@crews/core';
import { z } from 'zod';
import type { Clock } from '../ports';
import { defineSlot } from '../store/records';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { keepWithinPlan } from './plan';

const LAST_SIGHTING = defineSlot(
  'lastSighting',
  z.object({ day: isoDay, utcOffset: z.number() }).nullable(),
  null,
);

/** What a new day or a new zone changes in the store. */
function enterDay(tx: Transaction, sighting: Sighting): void {
  const last = tx.slot(LAST_SIGHTING);
  const skipped = last && skippedDate(last, sighting);
  for (const habit of tx.habits()) {
    tx.advanceCheckpoint(habit.id);
    if (skipped !== null && isDueOn(habit, skipped)) {
      const pause = { from: skipped, to: skipped, reason: 'travel' } as const;
      tx.putHabit({ ...habit, pauses: [...habit.pauses, pause] });
    }
  }
  // A challenge that has just ended frees its slot.
  keepWithinPlan(tx);
  tx.putSlot(LAST_SIGHTING, sighting);
}

/**
 * Keeps `store.today` true. It looks on each full minute rather than once at midnight, because the
 * system does not tell a running app that its zone or its clock was changed.
 */
export function followClock(store: Store, clock: Clock): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function look() {
    const now = clock.now();
    const { day, utcOffset } = localTime(now, clock.timeZone());
    clearTimeout(timer);
    timer = setTimeout(look, MINUTE_MS - (now % MINUTE_MS));

    const last = store.slot(LAST_SIGHTING).get();
    if (!isClockWrong(day) && (last?.day !== day || last.utcOffset !== utcOffset)) {
      // A failure leaves the sighting as it was, so the next look tries again.
      store.write((tx) => enterDay(tx, { day, utcOffset })).catch(() => undefined);
    }
    store.today.set(day);
  }

  look();
  const unsubscribe = clock.onJump(look);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
