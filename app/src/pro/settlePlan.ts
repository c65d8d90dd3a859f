import { localTime } from '@crews/contract/zones';
import { isClockWrong, isoInstant } from '@crews/core';
import {
  entitlementOf,
  groundsSchema,
  NO_GROUNDS,
  type Entitlement,
  type Grounds,
} from '@crews/core/entitlement';
import { z } from 'zod';
import { keepWithinPlan, PLAN } from '../commands/plan';
import { defineSlot } from '../store/records';
import type { Store } from '../store/store';
import { keepLockedDays } from './lockedDays';

/** It holds no token: a proof of purchase is always fetched from the store. */
export const GROUNDS = defineSlot('entitlement', groundsSchema, NO_GROUNDS);

/** When the plan was last worked out from the grounds. */
export const SETTLED_AT = defineSlot('planSettledAt', isoInstant.nullable(), null);

/** Pro has ended, and the user has not yet put away the notice that says so. */
export const LAPSE_UNREAD = defineSlot('lapseUnread', z.boolean(), false);

export type News = (known: Grounds, now: number) => Partial<Grounds>;

/** Stores what was learned, and in the same write brings the plan and the habits in line. */
export function settlePlan(store: Store, news: News): Promise<Entitlement> {
  return store.write((tx) => {
    const dayOf = (instant: number) => localTime(instant, tx.timeZone).day;
    const lastAt = tx.slot(SETTLED_AT);
    const clockWrong = isClockWrong(tx.today);
    // Time stands still for a phone that has lost its clock.
    const now = clockWrong ? (lastAt ?? 0) : tx.now;

    const grounds = { ...tx.slot(GROUNDS), ...news(tx.slot(GROUNDS), now) };
    const entitlement = entitlementOf(grounds, now);
    const { plan } = entitlement;
    if (plan !== tx.slot(PLAN)) tx.putSlot(LAPSE_UNREAD, plan === 'free');
    tx.putSlot(GROUNDS, grounds);
    tx.putSlot(PLAN, plan);
    if (clockWrong) return entitlement;

    keepLockedDays(tx, plan, dayOf(lastAt ?? now));
    // The lock goes back to the end of Pro, but not over days on which the app still gave it.
    const endedAt = (plan === 'free' ? entitlement.endedAt : null) ?? 0;
    keepWithinPlan(tx, dayOf(Math.min(now, Math.max(endedAt, lastAt ?? now))));
    tx.putSlot(SETTLED_AT, now);
    return entitlement;
  });
}

export function dismissLapse(store: Store): Promise<void> {
  return store.write((tx) => tx.putSlot(LAPSE_UNREAD, false));
}
