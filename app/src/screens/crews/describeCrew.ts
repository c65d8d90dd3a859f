import type { CrewHabit } from '@crews/contract';
import { ruleOn, type Day } from '@crews/core';
import { describeGoal, describeSchedule, joinPhrases } from '../../i18n/describe';
import type { Words } from '../../i18n/words';

/** "Stretch · 10 min · Every day" */
export function describeCrewHabit(
  words: Words,
  habit: Pick<CrewHabit, 'name' | 'goals' | 'schedules'>,
  day: Day,
): string {
  return joinPhrases(
    habit.name,
    describeGoal(words, ruleOn(habit.goals, day)),
    describeSchedule(words, ruleOn(habit.schedules, day)),
  );
}
