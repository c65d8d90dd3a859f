import { z } from 'zod';
import type { Day } from './days';
import { isoDay } from './isoCodecs';

export interface Change<Rule> {
  from: Day;
  rule: Rule;
}

/** A rule and its changes, oldest first. The past keeps the rule that it was lived under. */
export type Dated<Rule> = [Change<Rule>, ...Change<Rule>[]];

export function datedSchema<Rule extends z.ZodType>(rule: Rule) {
  const change = z.object({ from: isoDay, rule });
  return z.tuple([change], change).refine((changes) => {
    const days = (changes as { from: Day }[]).map(({ from }) => from);
    return days.every((day, index) => day > (days[index - 1] ?? -Infinity));
  }, 'datesOutOfOrder');
}

function changeOn<Rule>(dated: Dated<Rule>, day: Day): Change<Rule> {
  for (let index = dated.length - 1; index > 0; index--) {
    const change = dated[index];
    if (change && change.from <= day) return change;
  }
  return dated[0];
}

export function ruleOn<Rule>(dated: Dated<Rule>, day: Day): Rule {
  return changeOn(dated, day).rule;
}

/** The newest change, which may still lie ahead. */
export function latestChange<Rule>(dated: Dated<Rule>): Change<Rule> {
  return changeOn(dated, Infinity);
}

/** Rules are flat records, so their sorted keys make a canonical form. */
export function sameRule(a: object, b: object): boolean {
  return JSON.stringify(a, Object.keys(a).sort()) === JSON.stringify(b, Object.keys(b).sort());
}

/** Applies `rule` from a day on, in place of any change on or after that day. */
export function withRule<Rule extends object>(
  dated: Dated<Rule>,
  from: Day,
  rule: Rule,
): Dated<Rule> {
  const [first, ...later] = dated;
  if (from <= first.from) return [{ from: first.from, rule }];
  const earlier: Dated<Rule> = [first, ...later.filter((change) => change.from < from)];
  return sameRule(latestChange(earlier).rule, rule) ? earlier : [...earlier, { from, rule }];
}

/** The rules of `past` before a day, and those of `next` from that day on. */
export function continueWith<Rule extends object>(
  past: Dated<Rule>,
  next: Dated<Rule>,
  day: Day,
): Dated<Rule> {
  return next
    .filter(({ from }) => from > day)
    .reduce(
      (dated, { from, rule }) => withRule(dated, from, rule),
      withRule(past, day, ruleOn(next, day)),
    );
}
