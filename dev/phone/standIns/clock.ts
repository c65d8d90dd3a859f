import { clock as real } from '@crews/app/src/platform/clock';
import type { Clock } from '@crews/app/src/ports';
import { remembered } from '../remembered';

const TRUE_TIME = { aheadMs: 0, zone: null };

const shift = remembered<{ aheadMs: number; zone: string | null }>('clock', TRUE_TIME);

/** The real clock, moved by the panel. It keeps ticking. */
export const clock = {
  now: () => real.now() + shift.get().aheadMs,
  timeZone: () => shift.get().zone ?? real.timeZone(),
  onJump(listener) {
    const stops = [real.onJump(listener), shift.subscribe(listener)];
    return () => stops.forEach((stop) => stop());
  },
} satisfies Clock;

export const clockControls = {
  setTime: (instant: number) => shift.set({ ...shift.get(), aheadMs: instant - real.now() }),
  setZone: (zone: string) => shift.set({ ...shift.get(), zone }),
  reset: () => shift.set(TRUE_TIME),
};
