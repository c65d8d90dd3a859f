import pLimit from 'p-limit';
import { variable, type Watched } from './store/watched';

/** Long enough for a mark's animation, or the first screen, to have the thread to itself. */
const DELAY_MS = 600;

/** Work that follows changes from a distance: one run at a time, and many requests make one run. */
export function chore(work: () => Promise<void>, active: Watched<boolean>) {
  const queue = pLimit(1);
  const failed = variable(false);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let next: Promise<void> | undefined;
  let stopped = false;

  async function run() {
    next = undefined;
    if (stopped) return;
    try {
      await work();
      failed.set(false);
    } catch {
      failed.set(true);
    }
  }

  function now(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    return (next ??= queue(run));
  }

  return {
    /** Whether the last run failed. The next one starts afresh. */
    failed: failed as Watched<boolean>,
    /** Resolves after a run that began later than this call. */
    now,
    soon(): void {
      // Timers stand still in the background, and the process may not live to see one fire.
      if (active.get()) timer ??= setTimeout(now, DELAY_MS);
      else void now();
    },
    stop(): void {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
