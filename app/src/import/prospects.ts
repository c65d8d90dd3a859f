import { hasEnded, historyOf, streakOf, type Streak } from '@crews/core';
import {
  matchHabits,
  planImport,
  withGoalOf,
  withSchedule,
  type HabitHere,
  type HabitImport,
  type HabitPreview,
  type ImportChoice,
  type ImportPreview,
  type Match,
} from '@crews/core/import/index';
import type { Moment } from '../store/transaction';
import { changesAnything } from './commands';

/** What would become of one habit of the file, under one choice. */
export interface Prospect {
  choice: ImportChoice;
  /** Under the picked schedule, if there is one, and the goal of the habit that it joins. */
  incoming: HabitPreview;
  match: Match | undefined;
  step: HabitImport;
  /** With the marks that are here already. */
  streak: Streak;
  hasNews: boolean;
  /** It comes as a habit of its own, and is not a challenge that is over. */
  canBeActive: boolean;
}

export function foreseer(preview: ImportPreview, here: readonly HabitHere[], moment: Moment) {
  const { today } = moment;
  const matches = matchHabits(
    preview,
    here.map(({ habit }) => habit),
  );

  return (choice: ImportChoice): Prospect => {
    const found = preview.habits.find(({ habit }) => habit.id === choice.id);
    const [step] = planImport(preview, [choice], here, moment, matches);
    if (!found || !step) throw new RangeError('The preview has no such habit');
    const own = here.find(({ habit }) => habit.id === step.habit.id)?.entries ?? [];
    const incoming = choice.schedule ? withSchedule(found, choice.schedule, today) : found;
    return {
      choice,
      incoming: step.change === 'added' ? incoming : withGoalOf(step.habit, incoming),
      match: matches.get(choice.id),
      step,
      streak: streakOf(step.habit, historyOf([...own, ...step.entries]), today),
      hasNews: changesAnything(step),
      canBeActive: step.change === 'added' && !hasEnded(step.habit, today),
    };
  };
}
