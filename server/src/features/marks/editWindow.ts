import { DAY_MS } from '@crews/contract';
import type { Day } from '@crews/core';
import { todaysOnEarth } from '../../todays';

const MAX_CLOCK_LEAD_MS = DAY_MS;

/**
 * Whether the date was today or yesterday somewhere at the moment of the tap. The phone has judged
 * it in its own zone, and the server cannot know where an offline phone was.
 */
export function wasOpenAtTap(
  { date, updatedAt }: { date: Day; updatedAt: number },
  now: number,
): boolean {
  const earliest = todaysOnEarth(Math.min(updatedAt, now)).from - 1;
  const latest = todaysOnEarth(Math.min(updatedAt, now + MAX_CLOCK_LEAD_MS)).to;
  return date >= earliest && date <= latest;
}
