import type { Day } from '../days';
import { union, type Interval } from './intervals';

const HOUR_MS = 3_600_000;

/** Sleep that starts this long before midnight is the start of the coming night. */
const EVENING_MS = 6 * HOUR_MS;

type DayAt = (instant: number) => Day;

/** Parts less than `gap` apart make one night or one workout, which is never split between days. */
function minutesByDay(parts: readonly Interval[], gap: number, dayOf: (whole: Interval) => Day) {
  const wholes: (Interval & { ms: number })[] = [];
  for (const { start, end } of union(parts)) {
    const last = wholes.at(-1);
    if (last && start - last.end < gap) Object.assign(last, { end, ms: last.ms + end - start });
    else wholes.push({ start, end, ms: end - start });
  }
  const totals = new Map<Day, number>();
  for (const whole of wholes) {
    const day = dayOf(whole);
    totals.set(day, (totals.get(day) ?? 0) + whole.ms);
  }
  return new Map(Array.from(totals, ([day, ms]) => [day, Math.round((60 * ms) / HOUR_MS)]));
}

/** A night belongs to the morning on which it ends, even when it is read before it is over. */
export function sleepByDay(asleep: readonly Interval[], dayAt: DayAt): Map<Day, number> {
  return minutesByDay(asleep, HOUR_MS, ({ start, end }) =>
    dayAt(Math.max(end, start + EVENING_MS)),
  );
}

/** A workout belongs to the day on which it starts. */
export function workoutsByDay(moving: readonly Interval[], dayAt: DayAt): Map<Day, number> {
  return minutesByDay(moving, HOUR_MS / 4, ({ start }) => dayAt(start));
}
