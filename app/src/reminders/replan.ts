import { localTime } from '@crews/contract/zones';
import { isClockWrong, type Day } from '@crews/core';
import { awaitsMark, planReminders } from '@crews/core/reminders/planner';
import { PLAN } from '../commands/plan';
import type { PhoneBase } from '../phone';
import type { Store } from '../store/store';
import { timerSignals } from '../timer/signals';
import { reminderDataSchema, reminderNotification } from './content';
import { dailyReminderOf } from './daily';
import { MAX_PENDING, type LocalNotification } from './notifications';

/** However many timers run, most of the room stays with the reminders. */
const MAX_SIGNALS = 16;

function everyHabit(store: Store) {
  return store.habits.get().flatMap(({ id }) => store.tracked(id).get() ?? []);
}

export function openHabitIds(store: Store, day: Day): string[] {
  return everyHabit(store).flatMap((lived) => (awaitsMark(lived, day) ? lived.habit.id : []));
}

function wantedNotifications({ store, words }: PhoneBase): LocalNotification[] {
  const { now, timeZone } = store.moment();
  const signals = timerSignals(store, words.get(), now).slice(0, MAX_SIGNALS);
  const wishes = {
    habits: everyHabit(store),
    plan: store.slot(PLAN).get(),
    daily: dailyReminderOf(store).get(),
  };
  const planned = planReminders(wishes, localTime(now, timeZone), MAX_PENDING - signals.length);
  return [...signals, ...planned.map((it) => reminderNotification(words.get(), it, timeZone))];
}

function fingerprintOf({ at, title, body, buttons }: LocalNotification): string {
  return JSON.stringify([at, title, body, buttons]);
}

/** Makes the system's notifications agree with the store, touching only those that differ. */
export async function replan(phone: PhoneBase, permitted: boolean): Promise<void> {
  const { notifications } = phone.ports;
  // What was scheduled under the right date is better than anything planned from a wrong one.
  if (isClockWrong(phone.store.moment().today)) return;

  const pending = await notifications.pending();
  const missing = new Map(wantedNotifications(phone).map((it) => [it.id, it]));
  const stale = [];
  for (const { id, fingerprint } of pending) {
    const wanted = missing.get(id);
    if (wanted && fingerprintOf(wanted) === fingerprint) missing.delete(id);
    else if (!wanted || !permitted) stale.push(id);
  }
  // Cancelling comes first, so that the system's limit is never passed on the way.
  await Promise.all(stale.map((id) => notifications.cancel(id)));
  if (!permitted) return;
  const scheduled = await Promise.allSettled(
    Array.from(missing.values(), (it) => notifications.schedule(it, fingerprintOf(it))),
  );
  for (const result of scheduled) if (result.status === 'rejected') throw result.reason;
}

/** Takes away the reminders on show that have nothing left to ask for. */
export async function dismissAnswered({ ports, store }: PhoneBase): Promise<void> {
  for (const { id, data } of await ports.notifications.shown()) {
    const reminder = reminderDataSchema.safeParse(data).data;
    if (!reminder) continue;
    const open = openHabitIds(store, reminder.day);
    const asks = reminder.habitId ? open.includes(reminder.habitId) : open.length > 0;
    if (!asks) await ports.notifications.dismiss(id);
  }
}
