import { isBreakGoal, ruleOn, showedUp, type Day } from '@crews/core';
import { z } from 'zod';
import { markDay, undoMark, type Marked, type MarkRequest } from '../commands/mark';
import { joinPhrases } from '../i18n/describe';
import { describeError } from '../i18n/describeError';
import type { Destination } from '../navigation/routes';
import type { PhoneBase } from '../phone';
import { defineSlot } from '../store/records';
import { signalDataSchema } from '../timer/signals';
import type { Toast } from '../ui/Toast';
import { reminderDataSchema } from './content';
import type { NotificationResponse } from './notifications';
import { openHabitIds } from './replan';

/** Android reports the tap that launched the app again when it restarts it from Recents. */
const ANSWERED = defineSlot('answeredNotifications', z.array(z.string()), []);
const REMEMBERED_ANSWERS = 50;

const TODAY: Destination = { name: 'Tabs', params: { screen: 'Today' } };

const dataSchema = z.discriminatedUnion('type', [reminderDataSchema, signalDataSchema]);

function markedToast({ store, words, cue }: PhoneBase, marked: Marked): Toast | undefined {
  const { t, format } = words.get();
  const habit = store.tracked(marked.habitId).get()?.habit;
  if (!habit) return undefined;
  const { date, status } = marked.after;
  const breaks = isBreakGoal(ruleOn(habit.goals, date));
  const kept = status === 'full' ? 'kept' : 'slipped';
  const saved = t(`mark.saved.${breaks ? kept : status}`, { name: habit.name });
  const undo = () =>
    undoMark(store, marked).catch((error: unknown) =>
      cue.set({ toast: { text: describeError(words.get(), error), error: true } }),
    );
  return {
    text: joinPhrases(saved, date !== marked.tappedOn && format.date(date, 'day')),
    action: marked.after === marked.before ? undefined : { label: t('common.undo'), run: undo },
  };
}

async function mark(phone: PhoneBase, request: MarkRequest): Promise<void> {
  const words = phone.words.get();
  const toast = await markDay(phone.store, request).then(
    (marked) => markedToast(phone, marked),
    (error: unknown) => ({ text: describeError(words, error), error: true }),
  );
  phone.cue.set({ open: TODAY, toast });
}

/** Opens the day that the reminder was for, which after midnight is no longer the one on Today. */
function open({ store, words, cue }: PhoneBase, day: Day, named: string | undefined): void {
  const { today } = store.moment();
  const habitId = named ?? (day === today - 1 ? openHabitIds(store, day)[0] : undefined);
  if (habitId) return cue.set({ open: { name: 'HabitDay', params: { habitId, day } } });
  const toast = day < today - 1 ? { text: words.get().t('refusal.past') } : undefined;
  cue.set({ open: TODAY, toast });
}

/** Acts once on each tap on a reminder or a timer's signal, and leaves all others alone. */
export function followResponses(phone: PhoneBase): () => void {
  const { store, cue } = phone;
  const { notifications } = phone.ports;
  const answered = new Set(store.slot(ANSWERED).get());

  async function answer(response: NotificationResponse) {
    const data = dataSchema.safeParse(response.data).data;
    if (!data) return;
    const { id, key, button } = response;
    notifications.settle(response);
    if (answered.has(key)) return;
    answered.add(key);

    if (data.type === 'timer') {
      cue.set({ open: { name: 'Timer', params: { habitId: data.habitId } } });
    } else if (data.habitId && button && showedUp(button)) {
      const action = { type: 'reach', status: button } as const;
      await mark(phone, { habitId: data.habitId, day: data.day, action });
    } else {
      open(phone, data.day, data.habitId);
    }
    // The user has had their answer, and a failure to tidy up after it is nothing to them.
    await Promise.allSettled([
      store.write((tx) => tx.putSlot(ANSWERED, [...answered].slice(-REMEMBERED_ANSWERS))),
      notifications.dismiss(id),
    ]);
  }

  return notifications.onResponse(answer);
}
