import pLimit from 'p-limit';
import { PLAN } from '../commands/plan';
import { SETTINGS } from '../commands/settings';
import type { PhoneBase } from '../phone';
import type { Watched } from '../store/watched';
import type { CrewGlance } from './glance';
import { APPLIED_TAPS, applyTaps } from './taps';
import { timelineOf } from './timeline';

/** Nobody sees a widget while the app is in front, so it waits until the user pauses. */
const QUIET_MS = 1500;

/** Keeps the widgets in step with the store, and turns their taps into marks. */
export function startWidgets(
  { ports, store, words }: PhoneBase,
  glance: Watched<CrewGlance | null>,
) {
  const { widgets, active, clock } = ports;
  const queue = pLimit(1);
  let waiting: Promise<void> | undefined;
  let quiet: ReturnType<typeof setTimeout> | undefined;
  let expiry: ReturnType<typeof setTimeout> | undefined;
  let behind = false;
  let stopped = false;

  /** Taps that cannot be saved stay in the widget, for the next time. */
  const takeTaps = () =>
    widgets
      .taps()
      .then((taps) => applyTaps(store, taps))
      .catch(() => undefined);

  async function redraw() {
    await takeTaps();
    // Whatever changes from here on needs another turn.
    waiting = undefined;
    behind = false;
    clearTimeout(quiet);
    clearTimeout(expiry);
    if (stopped) return;
    const timeline = timelineOf({
      ...store.moment(),
      habits: store.habits.get().flatMap(({ id }) => store.tracked(id).get() ?? []),
      plan: store.slot(PLAN).get(),
      settings: store.slot(SETTINGS).get(),
      applied: store.slot(APPLIED_TAPS).get(),
      crew: glance.get(),
      words: words.get(),
    });
    // The timeline takes an expired photo off the widget, but only a refresh deletes its copy.
    const [, next] = timeline.crew;
    if (next) expiry = setTimeout(now, next.at - clock.now());
    await widgets.show(timeline);
  }

  const redrawOnce = () => (waiting ??= queue(redraw));

  /** A failure leaves the widgets as they were, and the next change or wake tries again. */
  function now() {
    redrawOnce().catch(() => undefined);
  }

  function later() {
    clearTimeout(quiet);
    quiet = setTimeout(now, QUIET_MS);
  }

  function onChange() {
    behind = true;
    // In the background, timers stop.
    if (active.get()) later();
    else now();
  }

  function onWake() {
    void queue(takeTaps);
    onChange();
  }

  const watched = [store.today, store.slot(PLAN), store.slot(SETTINGS), words, glance];
  const subscriptions = [
    ...watched.map(({ subscribe }) => subscribe(onChange)),
    store.onHabitsOrMarks(onChange),
    // iOS tells that the app is leaving a moment before it is in the background, and time is short.
    active.subscribe(() => (behind ? now() : onWake())),
    clock.onJump(onChange),
    widgets.onTap(onWake),
  ];
  void queue(takeTaps);
  later();

  return {
    /** For work with no screen. Resolves once the widgets show every tap and mark made before it. */
    refresh: () => queue(takeTaps).then(redrawOnce),

    stop() {
      stopped = true;
      clearTimeout(quiet);
      clearTimeout(expiry);
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
