import { allowanceOf } from '@crews/core';
import { inheritedTime } from '@crews/core/reminders/planner';
import { z } from 'zod';
import { PLAN } from '../commands/plan';
import { SETTINGS } from '../commands/settings';
import { defineSlot } from '../store/records';
import type { Store } from '../store/store';
import type { Watched } from '../store/watched';

/** The user has switched off the daily reminder that the end of Pro left them with. */
const INHERITED_OFF = defineSlot('inheritedReminderOff', z.boolean(), false);

/** The daily reminder in force: the one that the user set, or else the one inherited from Pro. */
export function dailyReminderOf(store: Store): Watched<string | null> {
  const [settings, plan, off] = [store.slot(SETTINGS), store.slot(PLAN), store.slot(INHERITED_OFF)];
  return {
    get: () =>
      settings.get().dailyReminder ??
      (off.get() ? null : inheritedTime(store.habits.get(), plan.get(), store.today.get())),
    subscribe(listener) {
      const sources = [settings, plan, off, store.habits, store.today];
      const stops = sources.map((source) => source.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
  };
}

export function setDailyReminder(store: Store, time: string | null): Promise<void> {
  return store.write((tx) => {
    const inherits = inheritedTime(tx.habits(), tx.slot(PLAN), tx.today) !== null;
    tx.putSlot(SETTINGS, { ...tx.slot(SETTINGS), dailyReminder: time });
    tx.putSlot(INHERITED_OFF, time === null && inherits);
  });
}

/** Switching the inherited reminder off holds until Pro returns, and not for the lapse after. */
export async function forgetLapse(store: Store): Promise<void> {
  if (store.slot(INHERITED_OFF).get() && allowanceOf(store.slot(PLAN).get()).reminders) {
    await store.write((tx) => tx.putSlot(INHERITED_OFF, false));
  }
}
