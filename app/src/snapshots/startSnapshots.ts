import { isClockWrong } from '@crews/core';
import pLimit from 'p-limit';
import { chore } from '../chore';
import type { PhoneBase } from '../phone';
import { variable, type Watched } from '../store/watched';
import type { Reason } from './rotation';
import { listSnapshots, rotateSnapshots, stopIfDiskFull, takeSnapshot } from './shelf';

/** By then the first screen is up, and the marks that the app was opened for are made. */
const SETTLED_MS = 10_000;

/** Takes the day's snapshot once the app has settled, and renews it when the user leaves. */
export function startSnapshots({ ports, store }: Pick<PhoneBase, 'ports' | 'store'>) {
  const inTurn = pLimit(1);
  const isDamaged = (id: string) => store.tracked(id).get()?.damagedBody !== undefined;
  const take = (reason: Reason) => takeSnapshot(ports, store.select, reason, isDamaged);
  const rotations = variable(0);
  const rotate = () => rotateSnapshots(ports).finally(() => rotations.set(rotations.get() + 1));
  let [changes, changesKept] = [0, 0];
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function takeDaily() {
    const [{ today }, changesSeen] = [store.moment(), changes];
    const last = (await listSnapshots(ports)).find(({ reason }) => reason === 'daily');
    if (isClockWrong(today) || (last?.day === today && changesSeen === changesKept)) return;
    await take('daily');
    changesKept = changesSeen;
    await rotate();
  }
  const daily = chore(() => inTurn(takeDaily), ports.active);

  function onceSettled() {
    clearTimeout(timer);
    // A start in the background is for a widget's or a reminder's mark, and has no time to spare.
    if (ports.active.get()) timer = setTimeout(daily.now, SETTLED_MS);
  }

  const stops = [
    store.onHabitsOrMarks(() => changes++),
    store.today.subscribe(onceSettled),
    ports.active.subscribe(() => (ports.active.get() ? onceSettled() : daily.soon())),
    daily.stop,
  ];
  onceSettled();

  return {
    failed: daily.failed,
    /** Counts up when the list of snapshots has changed. */
    rotations: rotations as Watched<number>,
    /** Brings the day's snapshot up to date. */
    renew: daily.now,
    /** Takes a snapshot, then makes the change. Old ones go only if the change succeeds. */
    before: <Result>(reason: 'restore' | 'import', change: () => Promise<Result>) =>
      inTurn(async () => {
        await take(reason).catch(stopIfDiskFull);
        const result = await change();
        await rotate().catch(() => undefined);
        return result;
      }),
    stop() {
      clearTimeout(timer);
      for (const stop of stops) stop();
    },
  };
}
