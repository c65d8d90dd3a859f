import { DAY_MS, HOUR_MS } from '@crews/contract';
import type { Span } from '@crews/core';

/** The dates that it is somewhere at this instant, from UTC−12 to UTC+14. */
export function todaysOnEarth(instant: number): Span {
  return {
    from: Math.floor((instant - 12 * HOUR_MS) / DAY_MS),
    to: Math.floor((instant + 14 * HOUR_MS) / DAY_MS),
  };
}
