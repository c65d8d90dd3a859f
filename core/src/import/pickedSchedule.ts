import { WEEKDAYS, daysOf, weekdayOf, weekSpan, type Day, type Weekday } from '../days';
import { showedUp } from '../entry';
import { historyOf } from '../history';
import { EVERY_N_DAYS, TIMES_PER_WEEK, type Schedule } from '../schedule';
import { streakOf } from '../streak';
import { daysOff, restDaysFor, withRestDays } from './keepStreak';
import type { HabitPreview } from './preview';
import { Remarks, type AdjustCode } from './remarks';

const DAILY: Schedule = { type: 'daily' };

/** A habit's rhythm changes over the years, and the streak hangs on the latest one. */
const RECENT_DAYS = 12 * 7;
const FEWEST_DAYS = 14;
const FEWEST_MARKS = 4;

/** The share of a pattern that must hold. */
const MOSTLY = 0.75;

function doneDays({ beforeRests }: HabitPreview): Day[] {
  return beforeRests.entries.filter(({ status }) => showedUp(status)).map(({ date }) => date);
}

function shareOf<Item>(items: readonly Item[], holds: (item: Item) => boolean): number {
  return items.filter(holds).length / Math.max(items.length, 1);
}

function quantileOf(values: readonly number[], share: number): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length * share)] ?? 0;
}

/** Each day of the week is either usual or rare. */
function onWeekdays(days: readonly Day[], done: ReadonlySet<Day>): Schedule | null {
  const rateOn = (weekday: Weekday) =>
    shareOf(
      days.filter((day) => weekdayOf(day) === weekday),
      (day) => done.has(day),
    );
  const weekdays = WEEKDAYS.filter((weekday) => rateOn(weekday) > 0.2);
  const fits = weekdays.length % 7 > 0 && weekdays.every((weekday) => rateOn(weekday) > 0.6);
  return fits ? { type: 'weekdays', weekdays } : null;
}

function atIntervals(done: readonly Day[], startDate: Day): Schedule | null {
  const gaps = done.slice(1).map((day, index) => day - (done[index] ?? day));
  const everyN = quantileOf(gaps, 0.5);
  const fits =
    everyN >= EVERY_N_DAYS.min &&
    everyN <= EVERY_N_DAYS.max &&
    shareOf(gaps, (gap) => gap === everyN) >= MOSTLY;
  return fits ? { type: 'everyNDays', everyN, startDate } : null;
}

/** Whole weeks hold about the same number, which a daily habit that is often missed does not. */
function byTheWeek(
  days: readonly Day[],
  done: ReadonlySet<Day>,
  weekStart: Weekday,
): Schedule | null {
  const counts = days
    .slice(0, -6)
    .filter((day) => weekdayOf(day) === weekStart)
    .map((first) => daysOf(weekSpan(first, weekStart)).filter((day) => done.has(day)).length);
  const times = quantileOf(counts, 0.2);
  const fits =
    counts.length >= 3 &&
    times >= TIMES_PER_WEEK.min &&
    times < TIMES_PER_WEEK.max &&
    shareOf(counts, (count) => count === times || count === times + 1) >= MOSTLY;
  return fits ? { type: 'timesPerWeek', timesPerWeek: times, weekStart } : null;
}

/** The schedule that the latest marks keep to. With too few, or no pattern, it is daily. */
export function suggestSchedule(incoming: HabitPreview): Schedule {
  const { kind, weekStart } = incoming.habit;
  const all = doneDays(incoming);
  const [first = 0, last = 0] = [all[0], all[all.length - 1]];
  const days = daysOf({ from: Math.max(first, last - RECENT_DAYS + 1), to: last });
  if (kind === 'break' || all.length < FEWEST_MARKS || days.length < FEWEST_DAYS) return DAILY;

  const done = new Set(all.slice(-RECENT_DAYS));
  const isKeptDaily = shareOf(days.slice(-FEWEST_DAYS), (day) => done.has(day)) > 0.8;
  return (
    onWeekdays(days, done) ??
    atIntervals(all.slice(-13), last) ??
    (isKeptDaily ? null : byTheWeek(days, done, weekStart)) ??
    DAILY
  );
}

function frequencyOf(schedule: Schedule): { times: number; days: number } {
  if (schedule.type === 'timesPerWeek') return { times: schedule.timesPerWeek, days: 7 };
  return { times: 1, days: schedule.type === 'everyNDays' ? schedule.everyN : 1 };
}

/** The habit as it would have been read, had its file named this schedule. */
export function withSchedule(incoming: HabitPreview, picked: Schedule, today: Day): HabitPreview {
  const { start } = incoming.habit;
  const done = doneDays(incoming);
  const last = done[done.length - 1] ?? start;
  const rule =
    picked.type === 'everyNDays'
      ? { ...picked, startDate: start + ((last - start) % picked.everyN) }
      : picked;
  const habit: HabitPreview['habit'] = { ...incoming.habit, schedules: [{ from: start, rule }] };

  const found = incoming.beforeRests.entries;
  const era = { ...frequencyOf(rule), from: start, to: today };
  const excused = new Set([...incoming.beforeRests.excused, ...daysOff(era, done, today)]);
  const rests = excused.size > 0 ? restDaysFor(habit, found, (day) => excused.has(day), today) : [];
  const entries = withRestDays(found, rests);
  const added = new Remarks<AdjustCode>();
  added.addDays('restDaysAdded', rests);
  return {
    ...incoming,
    habit,
    entries,
    streak: streakOf(habit, historyOf(entries), today),
    beforeRests: { entries: found, excused },
    adjusted: [...incoming.adjusted.filter(({ code }) => code !== 'restDaysAdded'), ...added.list],
  };
}
