import { MINUTE_MS } from '@crews/contract/zones';
import { chore } from '../chore';
import { PLAN } from '../commands/plan';
import type { Words } from '../i18n/words';
import type { PhoneBase } from '../phone';
import { variable, type Watched } from '../store/watched';
import { announceSignals } from '../timer/signals';
import { dropOrphanTimers, TIMERS } from '../timer/timers';
import { defineKinds } from './content';
import { dailyReminderOf, forgetLapse } from './daily';
import type { Permission } from './notifications';
import { dismissAnswered, replan } from './replan';
import { followResponses } from './responses';

/** Keeps reminders and the timers' signals true. They share the system's few places. */
export function startReminders(phone: PhoneBase) {
  const { store, words } = phone;
  const { notifications, active, clock } = phone.ports;
  const permission = variable<Permission | null>(null);
  const daily = dailyReminderOf(store);
  let definedIn: Words | undefined;
  let plannedZone = clock.timeZone();

  async function define() {
    const current = words.get();
    if (definedIn !== current) await defineKinds(notifications, current);
    definedIn = current;
  }

  const planning = chore(async () => {
    plannedZone = clock.timeZone();
    permission.set(await notifications.permission());
    const permitted = permission.get() === 'granted';
    if (permitted) await define();
    await replan(phone, permitted);
    await dismissAnswered(phone);
    await forgetLapse(store);
    await dropOrphanTimers(store);
  }, active);

  const sources = [store.today, store.slot(PLAN), store.records(TIMERS), daily, words];
  const stops = [
    ...sources.map((source) => source.subscribe(planning.soon)),
    store.onHabitsOrMarks(planning.soon),
    clock.onJump(planning.soon),
    active.subscribe(planning.now),
    followResponses(phone),
    announceSignals(phone),
    planning.stop,
  ];
  // The system does not tell a running app that its zone has changed.
  const watch = setInterval(() => {
    if (clock.timeZone() !== plannedZone || planning.failed.get()) planning.soon();
  }, MINUTE_MS);
  planning.soon();

  return {
    /** For reminders and pushes alike. Null until the system has answered. */
    permission: permission as Watched<Permission | null>,
    /** Call it when a feature that notifies is used. It asks only if the system still would. */
    async askPermission(): Promise<void> {
      if ((await notifications.permission()) === 'askable') {
        await define();
        await notifications.ask();
      }
      await planning.now();
    },
    daily,
    failed: planning.failed,
    replan: planning.now,
    stop() {
      clearInterval(watch);
      for (const stop of stops) stop();
    },
  };
}
