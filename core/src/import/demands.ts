import { ruleOn, withRule, type Dated } from '../dated';
import type { Day, Span, Weekday } from '../days';
import type { Entry, Status } from '../entry';
import { MAX_UNIT_NAME, type Goal, type MeasuredGoal } from '../goal';
import { EVERY_N_DAYS, TIMES_PER_WEEK, type Schedule } from '../schedule';
import type { Demand, SourceHabit } from './sourceHabit';
import { unitOf } from './vocabulary';
import { oneLine, shorten } from './wording';

/** The rules from a day on, with the first of them dated that day. */
export function rulesSince<Rule>(dated: Dated<Rule>, start: Day): Dated<Rule> {
  return [{ from: start, rule: ruleOn(dated, start) }, ...dated.filter(({ from }) => from > start)];
}

/** Each demand with the days that it held for. The last one has no end. */
export function erasOf({ demands }: SourceHabit, start: Day): (Demand & Span)[] {
  return rulesSince(demands, start).map(({ from, rule }, index, all) => ({
    ...rule,
    from,
    to: (all[index + 1]?.from ?? Infinity) - 1,
  }));
}

function translate<Rule extends object>(
  source: SourceHabit,
  start: Day,
  ruleOf: (era: Demand & Span) => Rule,
): Dated<Rule> {
  return erasOf(source, start)
    .map((era): Dated<Rule> => [{ from: era.from, rule: ruleOf(era) }])
    .reduce((dated, [{ from, rule }]) => withRule(dated, from, rule));
}

function measureOf(source: SourceHabit): Pick<MeasuredGoal, 'unit' | 'unitName'> {
  const word = oneLine(source.description.unit ?? '');
  const unit = word === '' ? 'none' : unitOf(word);
  if (unit) return { unit, unitName: '' };
  const unitName = shorten(word, MAX_UNIT_NAME);
  if (unitName !== word) source.adjusted.add('unitShortened', word);
  return { unit: 'custom', unitName };
}

function leastCount(entries: readonly Entry[], status: Status, { from, to }: Span): number | null {
  let least = Infinity;
  for (const entry of entries) {
    if (entry.status === status && entry.count && entry.date >= from && entry.date <= to) {
      least = Math.min(least, entry.count);
    }
  }
  return least === Infinity ? null : least;
}

/** Many apps write a tick as an amount of 1, which makes no habit a counted one. */
export function isCounted(source: SourceHabit, entries: readonly Entry[]): boolean {
  return (
    Boolean(source.description.unit || source.description.atMost) ||
    source.demands.some(({ rule }) => rule.target !== 0 && rule.target !== 1) ||
    entries.some(({ count }) => count && count !== 1)
  );
}

/** A missing target or minimum is the least that earned it, so each count agrees with its status. */
export function goalsOf(source: SourceHabit, entries: readonly Entry[], start: Day): Dated<Goal> {
  if (!isCounted(source, entries)) return [{ from: start, rule: { type: 'check' } }];
  const measure = measureOf(source);
  return translate(source, start, (era): Goal => {
    if (source.description.atMost) {
      return era.target === 0 ? { type: 'stop' } : { type: 'limit', ...measure, limit: era.target };
    }
    const target = era.target || (leastCount(entries, 'full', era) ?? 1);
    if (era.target === 0) source.adjusted.add('targetGuessed', String(target));
    const least = leastCount(entries, 'minimum', era);
    const minimum = least !== null && least < target ? least : null;
    return { type: 'count', ...measure, target, minimum, step: null };
  });
}

/** `done` holds the full and minimum days, oldest first. */
export function schedulesOf(
  source: SourceHabit,
  done: readonly Day[],
  start: Day,
  weekStart: Weekday,
): Dated<Schedule> {
  return translate(source, start, ({ times, days, from, to }): Schedule => {
    if (times >= days) return { type: 'daily' };
    const noteRounding = () => source.adjusted.add('scheduleRounded', `${times}/${days}`);
    if (times === 1 && days !== 7) {
      const everyN = Math.min(days, EVERY_N_DAYS.max);
      if (everyN !== days) noteRounding();
      // Other apps count from the last time, so our fixed rhythm is laid through that day.
      const last = done.reduce((latest, day) => (day > latest && day <= to ? day : latest), from);
      return { type: 'everyNDays', everyN, startDate: from + ((last - from) % everyN) };
    }
    const timesPerWeek = Math.max(TIMES_PER_WEEK.min, Math.round((times / days) * 7));
    if (timesPerWeek * days !== times * 7) noteRounding();
    if (timesPerWeek > TIMES_PER_WEEK.max) return { type: 'daily' };
    return { type: 'timesPerWeek', timesPerWeek, weekStart };
  });
}
