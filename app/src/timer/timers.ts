import { closureOf, isClockWrong, ruleOn } from '@crews/core';
import { isTimed, timerSchema, withRunning, type Timer } from '@crews/core/timer';
import { applyMark, undoMark, type Marked } from '../commands/mark';
import { Refusal, requireHabit } from '../commands/refusal';
import { defineCollection } from '../store/records';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';

/** By habit id. */
export const TIMERS = defineCollection('timers', timerSchema);

/** Reading a timer by a wrong clock would throw its time away. */
function timerOf(tx: Transaction, habitId: string): Timer | undefined {
  if (isClockWrong(tx.today)) throw new Refusal('clockWrong');
  return tx.record(TIMERS, habitId);
}

export function startTimer(store: Store, habitId: string): Promise<void> {
  return store.write((tx) => {
    if (timerOf(tx, habitId)) return;
    const closure = closureOf(requireHabit(tx, habitId), tx.today, tx.today);
    if (closure) throw new Refusal(closure);
    tx.putRecord(TIMERS, habitId, { day: tx.today, bankedMs: 0, runningSince: tx.now });
  });
}

/** Pauses or resumes. */
export function setTimerRunning(store: Store, habitId: string, running: boolean): Promise<void> {
  return store.write((tx) => {
    const timer = timerOf(tx, habitId);
    if (timer) tx.putRecord(TIMERS, habitId, withRunning(timer, running, tx.now));
  });
}

export interface Stopped {
  timer: Timer;
  marked: Marked;
}

/** The minutes arrive and the timer goes in one write. Null when it has been stopped already. */
export function stopTimer(store: Store, habitId: string, minutes: number): Promise<Stopped | null> {
  return store.write(async (tx) => {
    const timer = timerOf(tx, habitId);
    if (!timer) return null;
    const { day } = timer;
    if (!isTimed(ruleOn(requireHabit(tx, habitId).goals, day))) {
      throw new Error('The day is not counted in minutes');
    }
    const action = { type: 'add', amount: minutes } as const;
    const marked = await applyMark(tx, { habitId, day, tappedOn: day, source: 'timer', action });
    tx.deleteRecord(TIMERS, habitId);
    return { timer: withRunning(timer, false, tx.now), marked };
  });
}

/** Takes the minutes back, and leaves them on a paused timer. */
export async function undoStop(store: Store, { timer, marked }: Stopped): Promise<void> {
  await undoMark(store, marked);
  await store.write((tx) => {
    if (!tx.record(TIMERS, marked.habitId)) tx.putRecord(TIMERS, marked.habitId, timer);
  });
}

export function discardTimer(store: Store, habitId: string): Promise<void> {
  return store.write((tx) => tx.deleteRecord(TIMERS, habitId));
}

/** Those of deleted habits. */
export async function dropOrphanTimers(store: Store): Promise<void> {
  for (const habitId of store.records(TIMERS).get().keys()) {
    if (!store.tracked(habitId).get()) await discardTimer(store, habitId);
  }
}
