import {
  NO_MARK,
  ruleOn,
  sameMark,
  type Day,
  type Entry,
  type Goal,
  type MarkAction,
} from '@crews/core';
import { z } from 'zod';
import { applyMark } from '../commands/mark';
import { Refusal, requireHabit } from '../commands/refusal';
import { defineSlot } from '../store/records';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';

/** What a circle on the Today widget would mark. */
export interface Offer {
  habitId: string;
  day: Day;
  /** The `updatedAt` of the mark that the circle shows. */
  stamp: number;
}

export interface Tap extends Offer {
  id: string;
  at: number;
  /** The phone's date at that moment. It may be in another zone when the tap is applied. */
  tappedOn: Day;
}

/** The ids of the taps that are marks already, though the widget may still hold them. */
export const APPLIED_TAPS = defineSlot('appliedWidgetTaps', z.array(z.string()), []);

export function unapplied(taps: readonly Tap[], applied: readonly string[]): Tap[] {
  return taps.filter(({ id }) => !applied.includes(id));
}

/** Never a toggle: a widget may be behind the app, and would clear what was just done there. */
export function tapAction(goal: Goal): MarkAction {
  return goal.type === 'count' && goal.step
    ? { type: 'add', amount: goal.step }
    : { type: 'reach', status: 'full' };
}

/** What the user said in the app after the tap stands. A step still adds to a running count. */
function isOverruled(tap: Tap, action: MarkAction, entry: Entry): boolean {
  if (entry.source !== 'manual' || entry.updatedAt <= Math.max(tap.at, tap.stamp)) return false;
  const stopped = entry.status === 'rest' || entry.status === 'missed' || sameMark(entry, NO_MARK);
  return action.type !== 'add' || stopped;
}

async function applyTap(tx: Transaction, tap: Tap): Promise<void> {
  const { habitId, tappedOn } = tap;
  // A widget that has not yet turned past midnight marks the date that it shows.
  const day = tap.day === tappedOn - 1 ? tap.day : tappedOn;
  try {
    const action = tapAction(ruleOn(requireHabit(tx, habitId).goals, day));
    if (isOverruled(tap, action, await tx.entry(habitId, day))) return;
    await applyMark(tx, { habitId, day, tappedOn, action });
  } catch (error) {
    // A habit that has gone or been archived since must not hold up the other taps.
    if (!(error instanceof Refusal)) throw error;
  }
}

/** Takes all the taps that the widget holds. Each counts once, however often it is handed in. */
export async function applyTaps(store: Store, taps: readonly Tap[]): Promise<void> {
  if (unapplied(taps, store.slot(APPLIED_TAPS).get()).length === 0) return;
  const ids = taps.map(({ id }) => id);
  await store.write(async (tx) => {
    for (const tap of unapplied(taps, tx.slot(APPLIED_TAPS))) await applyTap(tx, tap);
    tx.putSlot(APPLIED_TAPS, ids);
  });
}
