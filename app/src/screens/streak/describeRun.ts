import { isWeekly, ruleOn, yearOf, type Day, type Habit } from '@crews/core';
import type { Explanation, Step } from '@crews/core/insights/explanation';
import type { Words } from '../../i18n/words';

/** Whether the rules speak of days done, weeks completed or days kept. */
export function termsOn(habit: Habit, day: Day): 'days' | 'weeks' | 'break' {
  if (isWeekly(ruleOn(habit.schedules, day))) return 'weeks';
  return habit.kind === 'break' ? 'break' : 'days';
}

/** "Thursday 21 January", or for a week "18 Jan to 24 Jan". Another year is named. */
export function describeDates(
  { t, format }: Words,
  { from, to, weekly }: Step,
  today: Day,
): string {
  const thisYear = yearOf(to) === yearOf(today);
  if (!weekly) return format.date(from, thisYear ? 'day' : 'dayWithYear');
  return t('challenge.dates', {
    from: format.date(from, 'short'),
    to: format.date(to, thisYear ? 'short' : 'dated'),
  });
}

/** Where the run began and why there, in whole sentences. */
export function describeOrigin(
  { t, format }: Words,
  habit: Habit,
  { began, lastEnd }: Explanation,
): string[] {
  const sentences: string[] = [];
  if (began) {
    const date = format.date(began.from, 'dated');
    sentences.push(t(`run.began.${began.weekly ? 'weeks' : 'days'}`, { date }));
  }
  if (!lastEnd) return [...sentences, t('run.unbroken')];
  const [first, second] = lastEnd;
  const terms = first.weekly === second.weekly ? termsOn(habit, first.from) : 'mixed';
  return [...sentences, t(`run.ended.${terms}`)];
}
