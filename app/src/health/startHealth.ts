import { MINUTE_MS } from '@crews/contract/zones';
import { allowanceOf, isClockWrong, isoDay, type HealthSource } from '@crews/core';
import { chore } from '../chore';
import { changeHabits } from '../commands/habits';
import { PLAN } from '../commands/plan';
import type { PhoneBase } from '../phone';
import { defineSlot } from '../store/records';
import { variable, type Watched } from '../store/watched';
import { dropUnfitSources, fillHabit } from './fill';

/** The day on which this phone's health store was linked. Like its permission, it stays here. */
export const HEALTH_LINK = defineSlot('healthLink', isoDay.nullable(), null);

const REREAD_MS = 5 * MINUTE_MS;

type Access = readonly HealthSource[] | 'unavailable' | null;

/** Fills in the linked habits while the app is in the foreground. */
export function startHealth({ ports, store }: PhoneBase) {
  const { health, active } = ports;
  const [link, plan] = [store.slot(HEALTH_LINK), store.slot(PLAN)];
  const access = variable<Access>(null);

  const reading = chore(async () => {
    const linkedOn = link.get();
    if (!active.get() || isClockWrong(store.moment().today)) return;
    await dropUnfitSources(store);
    if (linkedOn === null || !allowanceOf(plan.get()).health) return;
    if (!(await health.available())) return access.set('unavailable');
    const readable = await health.readable();
    access.set(readable);
    const fills = store.habits
      .get()
      .filter((habit) => habit.health && readable.includes(habit.health.source))
      .map((habit) => fillHabit(store, health, habit, linkedOn));
    // One source that fails holds up no other.
    await Promise.allSettled(fills);
    await Promise.all(fills);
  }, active);

  const stops = [store.habits, store.today, plan, active].map((it) => it.subscribe(reading.soon));
  const rereading = setInterval(reading.soon, REREAD_MS);
  reading.soon();

  return {
    /** The sources that may be read. Null until the phone has been asked. */
    access: access as Watched<Access>,
    failed: reading.failed,
    read: reading.now,
    /** Asks for these sources, and reads the ones that are allowed from now on. */
    async link(sources: readonly HealthSource[]): Promise<void> {
      if (!(await health.available())) return access.set('unavailable');
      await health.ask(sources);
      await changeHabits(store, (tx) => tx.putSlot(HEALTH_LINK, tx.slot(HEALTH_LINK) ?? tx.today));
      await reading.now();
    },
    unlink: () => store.write((tx) => tx.putSlot(HEALTH_LINK, null)),
    stop() {
      clearInterval(rereading);
      for (const stop of [...stops, reading.stop]) stop();
    },
  };
}
