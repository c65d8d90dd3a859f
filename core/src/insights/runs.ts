import { ruleOn } from '../dated';
import { daysOf, type Day, type Span } from '../days';
import type { Timetable } from '../habit';
import { statusOn, type History } from '../history';
import type { Period } from '../periods';
import { isWeekly } from '../schedule';
import { streakOf, type Streak } from '../streak';
import { throughWeekOf } from './tally';

/** How often a run would have ended under a stricter rule, and went on instead. */
export interface Saves {
  /** Stretches that held two zeros in a row, had their minimum days been zeros. */
  minimum: number;
  /** Single zeros. */
  forgiven: number;
}

export interface Runs {
  /** The highest that the streak stood. `days` compares habits of different units. */
  peak: { count: number; unit: Streak['unit']; days: number };
  saves: Saves;
}

function restsOnMinimum(timetable: Timetable, history: History, hit: Period, today: Day): boolean {
  if (!hit.weekly) return statusOn(history, hit.from) === 'minimum';
  const schedule = ruleOn(timetable.schedules, hit.from);
  const full = daysOf(hit).filter((day) => day <= today && statusOn(history, day) === 'full');
  return isWeekly(schedule) && full.length < schedule.timesPerWeek;
}

/** What the streak did during a span. A save counts once the run has grown again after it. */
export function runsOf(timetable: Timetable, history: History, span: Span, today: Day): Runs {
  const saves = { minimum: 0, forgiven: 0 };
  const pending = { minimum: 0, forgiven: 0 };
  const peak = { days: 0, weeks: 0 };
  let alive = false;
  let hardInARow = 0;

  const lived = throughWeekOf(timetable, span.to);
  const { unit } = streakOf(lived, history, today, null, (period, after) => {
    const { verdict } = period;
    if (verdict === 'open') return;
    const hard =
      verdict === 'zero' || (verdict === 'hit' && restsOnMinimum(lived, history, period, today));
    hardInARow = alive && hard ? hardInARow + 1 : 0;
    alive = after.since !== null;
    if (hardInARow === 2) pending.minimum++;
    if (verdict === 'zero') pending.forgiven++;

    const lastDay = Math.min(period.to, today);
    if (verdict === 'hit' && lastDay >= span.from && lastDay <= span.to) {
      saves.minimum += pending.minimum;
      saves.forgiven += pending.forgiven;
      peak.days = Math.max(peak.days, after.days);
      peak.weeks = Math.max(peak.weeks, after.weeks);
    }
    if (verdict === 'hit' || !alive) pending.minimum = pending.forgiven = 0;
  });
  return { peak: { count: peak[unit], unit, days: peak.days }, saves };
}
