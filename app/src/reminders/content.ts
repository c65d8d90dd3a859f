import { instantOf, localTime } from '@crews/contract/zones';
import { isBreakGoal, isoDay, ruleOn, toIsoDate, type Goal } from '@crews/core';
import type { PlannedReminder } from '@crews/core/reminders/planner';
import { z } from 'zod';
import { describeGoal, describeMinimum, describeRescue, joinPhrases } from '../i18n/describe';
import type { Words } from '../i18n/words';
import type { LocalNotification, Notifications } from './notifications';

const NAMED_HABITS = 4;

/** A reminder that speaks of several habits has no `habitId`. */
export const reminderDataSchema = z.object({
  type: z.literal('reminder'),
  day: isoDay,
  habitId: z.string().optional(),
});

/** Gives the system our channels and buttons, in the user's language. */
export async function defineKinds(notifications: Notifications, { t }: Words): Promise<void> {
  await notifications.defineChannel('reminders', t('reminders.title'));
  await notifications.defineChannel('timer', t('timer.title'));
  await notifications.defineButtons('build', [
    { id: 'full', label: t('status.full') },
    { id: 'minimum', label: t('status.minimum') },
  ]);
  await notifications.defineButtons('break', [{ id: 'full', label: t('breakOutcome.full') }]);
}

function describeAsk(words: Words, goal: Goal): string {
  if (isBreakGoal(goal)) return words.t('reminders.askBreak');
  if (goal.type === 'check') return words.t('reminders.askCheck');
  const amount = describeMinimum(words, goal);
  return joinPhrases(describeGoal(words, goal), amount && words.t('goal.minimum', { amount }));
}

function describeSeveral(words: Words, { habits, atRisk, day }: PlannedReminder): string {
  const more = habits.length - NAMED_HABITS;
  const names = joinPhrases(
    ...habits.slice(0, NAMED_HABITS).map(({ habit }) => habit.name),
    more > 0 && words.t('reminders.more', { count: more }),
  );
  if (!atRisk) return names;
  const rescue = describeRescue(words, ruleOn(atRisk.goals, day));
  return `${names}\n${words.t('reminders.atRisk', { name: atRisk.name, rescue })}`;
}

export function reminderNotification(
  words: Words,
  reminder: PlannedReminder,
  timeZone: string,
): LocalNotification {
  const { habits, minute, atRisk } = reminder;
  const day = toIsoDate(reminder.day);
  const id = `reminder.${day}.${minute}`;
  const at = instantOf(reminder.day, minute, timeZone);
  // Read back from the instant, because a time that the clocks skip would never come.
  const timing = { channel: 'reminders', at, wall: localTime(at, timeZone) };
  const habit = habits.length === 1 ? habits[0]?.habit : undefined;
  if (!habit) {
    return {
      ...timing,
      id,
      title: words.t('reminders.open', { count: habits.length }),
      body: describeSeveral(words, reminder),
      data: { type: 'reminder', day },
    };
  }
  const goal = ruleOn(habit.goals, reminder.day);
  return {
    ...timing,
    id: `${id}.${habit.id}`,
    title: habit.name,
    body: atRisk ? describeRescue(words, goal) : describeAsk(words, goal),
    buttons: isBreakGoal(goal) ? 'break' : 'build',
    data: { type: 'reminder', day, habitId: habit.id },
  };
}
