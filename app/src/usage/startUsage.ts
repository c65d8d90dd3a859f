import {
  api,
  isTemporary,
  MINUTE_MS,
  USAGE,
  type ScreenName,
  type UsageEvent,
} from '@crews/contract';
import type { z } from 'zod';
import { chore } from '../chore';
import { SETTINGS } from '../commands/settings';
import type { PhoneBase } from '../phone';
import { defineSlot } from '../store/records';
import type { Sessions } from '../sync/session';
import { crashOf } from './crashOf';

const batchSchema = api.sendUsage.body.pick({ events: true, screens: true, crashes: true });
type Batch = z.output<typeof batchSchema>;

const UNSENT = defineSlot('unsentUsage', batchSchema.nullable(), null);

const SEND_EVERY_MS = 5 * MINUTE_MS;

function sum<Name extends string>(
  a: Partial<Record<Name, number>>,
  b: Partial<Record<Name, number>> = {},
) {
  const total = { ...a };
  for (const name in b) total[name] = Math.min(USAGE.maxCount, (a[name] ?? 0) + (b[name] ?? 0));
  return total;
}

function merged(batch: Batch | null, more: Partial<Batch>): Batch {
  return {
    events: sum(batch?.events ?? {}, more.events),
    screens: sum(batch?.screens ?? {}, more.screens),
    crashes: [...(batch?.crashes ?? []), ...(more.crashes ?? [])].slice(-USAGE.maxCrashes),
  };
}

/** Counts in memory, stores the counts when the app leaves the screen, and sends them in batches. */
export function startUsage(
  { ports: { active, diagnostics }, store }: PhoneBase,
  { anonymous }: Pick<Sessions, 'anonymous'>,
) {
  const isOn = () => store.slot(SETTINGS).get().analyticsOn;
  let counted: Batch | null = null;
  let screen: ScreenName | null = null;

  function add(more: Partial<Batch>) {
    if (isOn()) counted = merged(counted, more);
  }

  async function keep() {
    const more = counted;
    counted = null;
    if (isOn() ? !more : !store.slot(UNSENT).get()) return;
    await store
      .write((tx) =>
        tx.putSlot(
          UNSENT,
          tx.slot(SETTINGS).analyticsOn && more ? merged(tx.slot(UNSENT), more) : null,
        ),
      )
      // Lost counts are not worth an error on the screen.
      .catch(() => undefined);
  }

  const sending = chore(async () => {
    if (!store.slot(UNSENT).get()) return;
    const batch = await store.write((tx) => {
      const unsent = tx.slot(UNSENT);
      tx.putSlot(UNSENT, null);
      return unsent;
    });
    if (!batch || !isOn()) return;
    const { appVersion, platform } = diagnostics;
    await anonymous.sendUsage({ ...batch, appVersion, platform }).catch((error: unknown) => {
      if (isTemporary(error)) add(batch);
      return keep();
    });
  }, active);

  async function crash(error: unknown) {
    add({ crashes: [crashOf(error, screen)] });
    await keep();
    sending.soon();
  }

  const count = (event: UsageEvent) => add({ events: { [event]: 1 } });

  let wasActive = false;
  function follow() {
    if (active.get() && !wasActive) {
      count('appOpened');
      sending.soon();
    } else void keep();
    wasActive = active.get();
  }

  follow();
  const timer = setInterval(() => keep().then(sending.now), SEND_EVERY_MS);
  const stops = [
    active.subscribe(follow),
    store.slot(SETTINGS).subscribe(keep),
    diagnostics.onUncaught(crash),
  ];

  return {
    count,
    crash,
    show(name: ScreenName) {
      if (name !== screen) add({ screens: { [name]: 1 } });
      screen = name;
    },
    stop() {
      clearInterval(timer);
      sending.stop();
      for (const stop of stops) stop();
    },
  };
}
