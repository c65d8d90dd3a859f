import { z } from 'zod';
import type { Day } from './days';
import type { Timetable } from './habit';
import type { History } from './history';
import { forEachPeriod, type Period } from './periods';
import { isWeekly } from './schedule';

export interface Streak {
  current: number;
  best: number;
  unit: 'days' | 'weeks';
  /** The first day of the current run. */
  since: Day | null;
  /** The forgiven zero is spent, and leaving today unmarked would end the run. */
  atRisk: boolean;
}

/**
 * The count as it stood after the day `through`, so that a streak costs the same at any age. It is
 * a cache: drop it when the timetable, or a mark on or before that day, changes.
 */
export const checkpointSchema = z.object({
  through: z.number(),
  days: z.number(),
  weeks: z.number(),
  bestDays: z.number(),
  bestWeeks: z.number(),
  /** Zero periods in a row at the end. */
  zeros: z.number(),
  since: z.number().nullable(),
});

export type Checkpoint = z.output<typeof checkpointSchema>;

/** Today and yesterday can change, and a flight west can bring back two more dates. */
const UNSETTLED_DAYS = 4;

function resume(timetable: Timetable, before: Day, checkpoint?: Checkpoint | null): Checkpoint {
  if (checkpoint && checkpoint.through < before) return { ...checkpoint };
  const through = timetable.start - 1;
  return { through, days: 0, weeks: 0, bestDays: 0, bestWeeks: 0, zeros: 0, since: null };
}

function count(run: Checkpoint, period: Period): void {
  run.through = period.to;
  if (period.verdict === 'hit') {
    run.zeros = 0;
    run.since ??= period.from;
    run.days += period.done;
    if (run.days > run.bestDays) run.bestDays = run.days;
    if (period.weekly && ++run.weeks > run.bestWeeks) run.bestWeeks = run.weeks;
  } else if (period.verdict === 'excused') {
    run.zeros = 0;
  } else if (period.verdict === 'zero' && ++run.zeros >= 2) {
    run.days = run.weeks = 0;
    run.since = null;
  }
}

function hasOnlyBeenWeekly({ start, schedules }: Timetable, today: Day): boolean {
  return schedules.every(({ from, rule }, index) => {
    const replacedOn = schedules[index + 1]?.from ?? Infinity;
    return isWeekly(rule) || from > Math.max(today, start) || replacedOn <= start;
  });
}

/**
 * Full and minimum days (or hit weeks) since the last two zeros in a row. With a checkpoint from
 * before today, `history` need only hold the days after it. `observe` sees each period with the
 * count after it, which is how a streak explains itself.
 */
export function streakOf(
  timetable: Timetable,
  history: History,
  today: Day,
  checkpoint?: Checkpoint | null,
  observe?: (period: Period, after: Readonly<Checkpoint>) => void,
): Streak {
  const run = resume(timetable, today, checkpoint);
  let atRisk = false;
  forEachPeriod(timetable, history, run.through + 1, today, (period) => {
    count(run, period);
    atRisk = period.needsToday && run.zeros === 1 && run.days > 0;
    observe?.(period, run);
  });
  return hasOnlyBeenWeekly(timetable, today)
    ? { current: run.weeks, best: run.bestWeeks, unit: 'weeks', since: run.since, atRisk }
    : { current: run.days, best: run.bestDays, unit: 'days', since: run.since, atRisk };
}

/** Counts the periods that marking can no longer change. */
export function checkpointOf(
  timetable: Timetable,
  history: History,
  today: Day,
  earlier?: Checkpoint | null,
): Checkpoint {
  const settled = today - UNSETTLED_DAYS;
  const run = resume(timetable, settled + 1, earlier);
  forEachPeriod(timetable, history, run.through + 1, today, (period) => {
    if (period.to <= settled) count(run, period);
  });
  return run;
}
