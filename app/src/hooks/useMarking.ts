import {
  isBreakGoal,
  isMeasured,
  ruleOn,
  type Day,
  type Entry,
  type Habit,
  type MarkAction,
} from '@crews/core';
import { markDay, undoMark, type Marked } from '../commands/mark';
import { describeProgress } from '../i18n/describe';
import type { Words } from '../i18n/words';
import { useToast } from '../ui/Toast';
import { useAttempt } from './useAttempt';
import { usePhone } from './usePhone';
import { useWords } from './useWords';

function describeSaved(words: Words, { name, goals }: Habit, { date, status, count }: Entry) {
  const goal = ruleOn(goals, date);
  const counting = status === (goal.type === 'limit' ? 'full' : 'unmarked');
  const stepping =
    goal.type === 'count' && goal.step !== null && count !== goal.target && count !== goal.minimum;
  if (isMeasured(goal) && count !== null && (counting || stepping)) {
    return words.t('mark.saved.progress', { name, progress: describeProgress(words, goal, count) });
  }
  if (isBreakGoal(goal) && status === 'full') return words.t('mark.saved.kept', { name });
  if (isBreakGoal(goal) && status === 'missed') return words.t('mark.saved.slipped', { name });
  return words.t(`mark.saved.${status}`, { name });
}

export function useMarking() {
  const { store, usage } = usePhone();
  const words = useWords();
  const toast = useToast();
  const attempt = useAttempt();

  function offerUndo(habit: Habit, marked: Marked) {
    if (marked.after === marked.before) return;
    usage.count('dayMarked');
    toast({
      text: describeSaved(words, habit, marked.after),
      action: { label: words.t('common.undo'), run: () => attempt(() => undoMark(store, marked)) },
    });
  }

  const mark = (habit: Habit, day: Day, action: MarkAction) =>
    attempt(async () => offerUndo(habit, await markDay(store, { habitId: habit.id, day, action })));

  return { mark, offerUndo };
}
