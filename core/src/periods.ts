import { weekSpan, type Day, type Span } from './days';
import type { Timetable } from './habit';
import { statusOn, type History } from './history';
import { isPausedOn } from './pauses';
import { isWeekly, offersDay, type WeeklySchedule } from './schedule';

export type Verdict = 'hit' | 'zero' | 'excused' | 'open';

/** The unit that a streak counts: one scheduled day, or one week of a weekly schedule. */
export interface Period extends Span {
  weekly: boolean;
  verdict: Verdict;
  /** Its full and minimum days. */
  done: number;
  /** It becomes a zero unless today is marked. */
  needsToday: boolean;
}

function judgeDay(timetable: Timetable, history: History, day: Day, today: Day): Verdict {
  if (day > today) return 'open';
  const status = statusOn(history, day);
  // Marks come before the pause: pausing in the evening must not take back the morning.
  if (status === 'full' || status === 'minimum') return 'hit';
  if (status === 'missed') return 'zero';
  if (status === 'rest' || isPausedOn(timetable.pauses, day)) return 'excused';
  return day === today ? 'open' : 'zero';
}

/** `span` is the part of the week under this schedule; the rest of the week is excused. */
function judgeWeek(
  timetable: Timetable,
  history: History,
  { timesPerWeek }: WeeklySchedule,
  span: Span,
  today: Day,
): Period {
  let done = 0;
  let reachable = 7;
  let todayOpen = false;
  for (let day = span.from; day <= span.to; day++) {
    const verdict = judgeDay(timetable, history, day, today);
    if (verdict === 'hit') done++;
    else if (verdict === 'zero') reachable--;
    else if (verdict === 'open' && day === today) todayOpen = true;
  }
  let verdict: Verdict = span.to < today ? 'excused' : 'open';
  if (done >= timesPerWeek) verdict = 'hit';
  else if (reachable < timesPerWeek) verdict = 'zero';
  const needsToday = verdict === 'open' && todayOpen && reachable === timesPerWeek;
  return { from: span.from, to: span.to, weekly: true, verdict, done, needsToday };
}

/** Visits, oldest first, each period that touches the days from `since` to today. */
export function forEachPeriod(
  timetable: Timetable,
  history: History,
  since: Day,
  today: Day,
  visit: (period: Period) => void,
): void {
  const { start, end, schedules } = timetable;
  schedules.forEach((change, index) => {
    const opens = index === 0 ? start : Math.max(change.from, start);
    const closes = Math.min((schedules[index + 1]?.from ?? Infinity) - 1, end ?? Infinity);
    const last = Math.min(closes, today);
    const weekly = isWeekly(change.rule) ? change.rule : null;
    for (let day = Math.max(opens, since); day <= last; day++) {
      if (weekly) {
        const week = weekSpan(day, weekly.weekStart);
        const span = { from: Math.max(week.from, opens), to: Math.min(week.to, closes) };
        visit(judgeWeek(timetable, history, weekly, span, today));
        day = span.to;
      } else if (offersDay(change.rule, day)) {
        const verdict = judgeDay(timetable, history, day, today);
        const done = verdict === 'hit' ? 1 : 0;
        visit({ from: day, to: day, weekly: false, verdict, done, needsToday: verdict === 'open' });
      }
    }
  });
}

/** The period that holds `day`, if the day is scheduled and has come. */
export function periodOn(
  timetable: Timetable,
  history: History,
  day: Day,
  today: Day,
): Period | undefined {
  const periods: Period[] = [];
  const withinAWeek = { ...timetable, end: Math.min(timetable.end ?? Infinity, day + 6) };
  forEachPeriod(withinAWeek, history, day, today, (period) => periods.push(period));
  return periods.find(({ from }) => from <= day);
}
