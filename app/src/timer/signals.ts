import { closureOf, ruleOn } from '@crews/core';
import { milestonesOf, reachedAt } from '@crews/core/timer';
import { z } from 'zod';
import { joinPhrases } from '../i18n/describe';
import type { Words } from '../i18n/words';
import type { PhoneBase } from '../phone';
import type { LocalNotification } from '../reminders/notifications';
import type { Store } from '../store/store';
import { entryOn } from '../store/tracked';
import { TIMERS } from './timers';

export const signalDataSchema = z.object({ type: z.literal('timer'), habitId: z.string() });

/** What the running timers will reach after this instant, the soonest first. */
export function timerSignals(store: Store, { t }: Words, after: number): LocalNotification[] {
  return [...store.records(TIMERS).get()]
    .flatMap(([habitId, timer]) => {
      const tracked = store.tracked(habitId).get();
      const { day, runningSince } = timer;
      if (!tracked || runningSince === null || closureOf(tracked.habit, day, day)) return [];
      const milestones = milestonesOf(ruleOn(tracked.habit.goals, day), entryOn(tracked, day));
      return milestones.map((milestone) => ({
        id: `timer.${milestone.name}.${habitId}`,
        title: tracked.habit.name,
        body: t(`timer.reached.${milestone.name}`),
        channel: 'timer',
        at: reachedAt(timer, milestone),
        data: { type: 'timer', habitId },
      }));
    })
    .filter(({ at }) => at > after)
    .sort((a, b) => a.at - b.at);
}

/** In the foreground the app signals by itself: on the second, and with no permission. */
export function announceSignals({ ports, store, words, cue }: PhoneBase): () => void {
  const timers = store.records(TIMERS);
  let ticking: ReturnType<typeof setInterval> | undefined;

  function follow() {
    clearInterval(ticking);
    const running = [...timers.get().values()].some(({ runningSince }) => runningSince !== null);
    if (!running || !ports.active.get()) return;
    let seen = ports.clock.now();
    ticking = setInterval(() => {
      const coming = timerSignals(store, words.get(), seen);
      seen = ports.clock.now();
      const signal = coming.filter(({ at }) => at <= seen).at(-1);
      if (!signal) return;
      ports.haptics('success');
      cue.set({ toast: { text: joinPhrases(signal.title, signal.body) } });
    }, 1000);
  }

  follow();
  const stops = [timers.subscribe(follow), ports.active.subscribe(follow)];
  return () => {
    clearInterval(ticking);
    for (const stop of stops) stop();
  };
}
