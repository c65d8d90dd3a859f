import { instantOf, localTime } from '@crews/contract/zones';
import { daysOf, type Day, type HealthSource, type Span } from '@crews/core';
import { sleepByDay, workoutsByDay } from '@crews/core/health/minutes';
import type { Health } from './health';

const MINUTES_BY_DAY = { sleep: sleepByDay, workouts: workoutsByDay };

/** Each day's steps or minutes. A day with none is left out: it may only be hidden from us. */
export async function readDays(
  health: Health,
  source: HealthSource,
  span: Span,
  timeZone: string,
): Promise<[Day, number][]> {
  const during = (from: Day, to: Day) => ({
    start: instantOf(from, 0, timeZone),
    end: instantOf(to + 1, 0, timeZone),
  });
  let counts = new Map<Day, number>();
  if (source !== 'steps') {
    // A night or a workout can reach over either end of the span.
    const parts = await health[source](during(span.from - 1, span.to + 1));
    counts = MINUTES_BY_DAY[source](parts, (instant) => localTime(instant, timeZone).day);
  } else if ((await health.steps(during(span.from, span.to))) > 0) {
    for (const day of daysOf(span)) {
      counts.set(day, Math.round(await health.steps(during(day, day))));
    }
  }
  return [...counts].filter(([day, count]) => count > 0 && day >= span.from && day <= span.to);
}
