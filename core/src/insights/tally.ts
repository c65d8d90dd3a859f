import { ruleOn } from '../dated';
import { weekdayOf, weekSpan, type Day, type Span, type Weekday } from '../days';
import { showedUp } from '../entry';
import type { Habit, Timetable } from '../habit';
import type { History } from '../history';
import { outcomeOn, outcomesIn, type Outcome } from '../outcomes';
import { runningPause } from '../pauses';
import { forEachPeriod } from '../periods';
import { isWeekly } from '../schedule';

/** Days by how they went. Rest, paused and unscheduled days, and an open today, are in none. */
export interface Tally {
  full: number;
  minimum: number;
  missed: number;
  /** Owed, and never marked. */
  lapsed: number;
  /** The days off that a weekly schedule allows. */
  spare: number;
}

/** What each day from `from` on adds to a tally. */
export interface Grades {
  from: Day;
  days: (keyof Tally | null)[];
}

const NOT_DONE: readonly Outcome[] = ['missed', 'lapsed', 'unscheduled'];

/** The days that a habit has been kept: up to today, or to when it ended or was archived. */
export function lifeOf({ start, end, pauses }: Habit, today: Day): Span {
  const archived = runningPause(pauses, 'archive', Infinity);
  return { from: start, to: Math.min(today, end ?? today, archived?.from ?? today) };
}

/** Spares a walk through the years after `day`, and keeps the week that holds it whole. */
export function throughWeekOf(timetable: Timetable, day: Day): Timetable {
  return { ...timetable, end: Math.min(timetable.end ?? Infinity, day + 6) };
}

/**
 * A week of "3 times" has four days to spare, and only the empty days after those are owed. So a
 * week has owed days exactly when the streak calls it a zero, and each belongs to one month.
 */
export function gradesOf(timetable: Timetable, history: History, span: Span, today: Day): Grades {
  const days: Grades['days'] = outcomesIn(timetable, history, span, today).map((outcome) =>
    showedUp(outcome) ? outcome : null,
  );
  forEachPeriod(throughWeekOf(timetable, span.to), history, span.from, today, (period) => {
    if (!period.weekly && period.verdict !== 'zero') return;
    const schedule = ruleOn(timetable.schedules, period.from);
    let spare = isWeekly(schedule) ? 7 - schedule.timesPerWeek : 0;
    for (let day = period.from; day <= Math.min(period.to, span.to); day++) {
      const outcome = outcomeOn(timetable, history, day, today);
      if (!NOT_DONE.includes(outcome)) continue;
      const owed = outcome === 'missed' ? 'missed' : 'lapsed';
      if (day >= span.from) days[day - span.from] = spare > 0 ? 'spare' : owed;
      spare--;
    }
  });
  return { from: span.from, days };
}

function tallyEvery(step: number, all: readonly Grades[], span: Span): Tally {
  const tally = { full: 0, minimum: 0, missed: 0, lapsed: 0, spare: 0 };
  for (const { from, days } of all) {
    for (let day = span.from; day <= span.to; day += step) {
      const grade = days[day - from];
      if (grade) tally[grade]++;
    }
  }
  return tally;
}

/** Of one habit, or of several together. */
export function tallyOf(all: readonly Grades[], span: Span): Tally {
  return tallyEvery(1, all, span);
}

/** Full and minimum days, out of the days that could have been. */
export interface Rate {
  full: number;
  minimum: number;
  done: number;
  of: number;
  /** Null when nothing was due. Only a clean sheet is 100, and only an empty one is 0. */
  percent: number | null;
}

export function rateOf({ full, minimum, missed, lapsed }: Tally): Rate {
  const done = full + minimum;
  const of = done + missed + lapsed;
  const rounded = Math.max(Math.round((100 * done) / of), Math.sign(done));
  const percent = of === 0 ? null : Math.min(rounded, done < of ? 99 : 100);
  return { full, minimum, done, of, percent };
}

/** Here a day off counts like any empty day, or a weekly habit's misses would all fall on Sunday. */
export function byWeekday(all: readonly Grades[], span: Span, weekStart: Weekday) {
  const first = weekSpan(span.from, weekStart).from;
  return Array.from({ length: 7 }, (_, index) => {
    const day = first + index;
    const tally = tallyEvery(7, all, { from: day < span.from ? day + 7 : day, to: span.to });
    const rate = rateOf({ ...tally, lapsed: tally.lapsed + tally.spare });
    return { weekday: weekdayOf(day), rate };
  });
}

/** The one with the highest rate; undefined when it is shared or has no rival. */
export function strongest<Item extends { rate: Rate }>(items: readonly Item[]): Item | undefined {
  const share = ({ rate }: Item) => rate.percent ?? 0;
  const [first, second] = items
    .filter(({ rate }) => rate.of > 0)
    .sort((a, b) => share(b) - share(a));
  return first && second && share(first) > share(second) ? first : undefined;
}
