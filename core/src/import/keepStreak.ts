import { ruleOn } from '../dated';
import { daysOf, type Day, type Span } from '../days';
import type { Entry } from '../entry';
import type { Timetable } from '../habit';
import { historyOf, statusOn, type History } from '../history';
import { isPausedOn } from '../pauses';
import { forEachPeriod, type Period } from '../periods';
import { isWeekly } from '../schedule';
import { erasOf } from './demands';
import { byDate, impliedEntry } from './importedEntry';
import type { Reading } from './reading';
import type { Demand, SourceHabit } from './sourceHabit';

/**
 * The days off that a frequency allows. Apps place "3 times in 7 days" differently (sliding, or by
 * the calendar), so a day is off when any stretch of that length around it met the demand.
 */
export function daysOff(
  { times, days, from, to }: Omit<Demand, 'target'> & Span,
  done: readonly Day[],
  today: Day,
  judgedAtPeriodEnd?: boolean | null,
): Day[] {
  const off: Day[] = [];
  if (times >= days) return off;
  // Thirty days stand for a month, which may have one more.
  const length = days + Math.floor(days / 30);
  let next = from;
  const excuse = (first: Day, last: Day) => {
    if (last < next) return;
    for (next = Math.max(next, first); next <= Math.min(last, to, today); next++) off.push(next);
  };
  done.forEach((first, index) => {
    const last = done[index + times - 1] ?? Infinity;
    if (last - first < length) excuse(last - length + 1, first + length - 1);
  });
  if (judgedAtPeriodEnd && today - next < length) excuse(next, today);
  return off;
}

/** The days that the old app did not hold against the streak. */
export function excusedDays(
  source: SourceHabit,
  done: readonly Day[],
  { today, newest }: Reading,
): Set<Day> {
  const excused = new Set(source.excused);
  const [start] = done;
  if (start === undefined) return excused;

  const { judgedAtPeriodEnd } = source.description;
  for (const era of erasOf(source, start)) {
    for (const day of daysOff(era, done, today, judgedAtPeriodEnd)) excused.add(day);
  }

  if (source.description.recordsMisses) {
    // A habit that has been silent for over a week was put away, and not waiting for its day.
    const until = Math.min(newest, (done[done.length - 1] ?? start) + 7);
    for (let day = start; day <= until; day++) {
      if (source.entries.get(day)?.status !== 'missed') excused.add(day);
    }
  }
  return excused;
}

/** The fewest rest days that keep a period from being a zero, or null when it cannot be done. */
function restsToExcuse(
  timetable: Timetable,
  history: History,
  period: Period,
  canRest: (day: Day) => boolean,
  today: Day,
): Day[] | null {
  const days = daysOf(period).filter((day) => day <= today && !isPausedOn(timetable.pauses, day));
  const lost = [
    ...days.filter((day) => day < today && statusOn(history, day) === 'unmarked'),
    ...days.filter((day) => statusOn(history, day) === 'missed'),
  ];
  const schedule = ruleOn(timetable.schedules, period.from);
  const needed = isWeekly(schedule) ? lost.length - (7 - schedule.timesPerWeek) : 1;
  const rests = lost.filter(canRest).slice(0, needed);
  return rests.length === needed ? rests : null;
}

/** The days that must become Rest, or our schedule would end a run that the old app kept. */
export function restDaysFor(
  timetable: Timetable,
  entries: readonly Entry[],
  canRest: (day: Day) => boolean,
  today: Day,
): Day[] {
  const history = historyOf(entries);
  const rests: Day[][] = [];
  let zeros: (Day[] | null)[] = [];
  let running = false;
  const closeGap = () => {
    // A lone zero is forgiven as it is.
    if (running && zeros.length > 1) rests.push(zeros.flatMap((days) => days ?? []));
    zeros = [];
  };
  forEachPeriod(timetable, history, timetable.start, today, (period) => {
    if (period.verdict !== 'zero') {
      closeGap();
      running ||= period.verdict === 'hit';
    } else if (running) {
      const days = restsToExcuse(timetable, history, period, canRest, today);
      running = days !== null || zeros[zeros.length - 1] !== null;
      zeros.push(days);
    }
  });
  closeGap();
  return rests.flat();
}

export function withRestDays(entries: Entry[], days: readonly Day[]): Entry[] {
  if (days.length === 0) return entries;
  const dated = new Map(entries.map((entry) => [entry.date, entry]));
  for (const day of days) dated.set(day, impliedEntry(day, 'rest', dated.get(day)));
  return [...dated.values()].sort(byDate);
}
