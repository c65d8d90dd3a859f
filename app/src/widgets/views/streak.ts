import { outcomeOn, ruleOn, type Day, type Streak } from '@crews/core';
import { describeOutcome, describeStreak, joinPhrases } from '../../i18n/describe';
import type { Words } from '../../i18n/words';
import { links } from '../../navigation/links';
import { streakOn, type Tracked } from '../../store/tracked';
import type { Picture } from '../pictures';
import { caption, column, FILL, row, scene, spoken, text, type Scene, type Size } from '../scene';
import type { Notice } from './notice';

/** The Lock Screen has no room for a notice, so its notices take this shape too. */
export interface StreakView {
  type: 'streak';
  title: string;
  detail: string;
  link: string;
  /** For the round widget: the number, and the word or two under it. */
  figure?: string;
  short: string;
  today?: { circle: Picture; state: string };
}

const lengthInDays = ({ current, unit }: Streak) => current * (unit === 'weeks' ? 7 : 1);

/** The longest running streak. Takes at least one habit. */
export function streakView(words: Words, habits: readonly Tracked[], day: Day): StreakView {
  const { tracked, streak } = habits
    .map((tracked) => ({ tracked, streak: streakOn(tracked, day) }))
    .reduce((best, next) => (lengthInDays(next.streak) > lengthInDays(best.streak) ? next : best));
  const { habit, history } = tracked;
  const outcome = outcomeOn(habit, history, day, day);
  return {
    type: 'streak',
    title: describeStreak(words, streak),
    detail: habit.name,
    link: links.habitDay(habit.id, day),
    figure: words.format.number(streak.current),
    short: words.t(`streak.${streak.unit}.unit`, { count: streak.current }),
    today: {
      circle: { shape: 'circle', ink: 'ink', outcome },
      state: describeOutcome(words, ruleOn(habit.goals, day), outcome),
    },
  };
}

export function forLockScreen({ action, body, link }: Notice): StreakView {
  return { type: 'streak', title: action, detail: body, link, short: action };
}

export function streakScene(view: StreakView, { width, height }: Size): Scene {
  const { title, detail, link, figure, short, today } = view;
  const press = { label: spoken(title, detail), link };
  const snug = { padX: 4, padY: 0, centred: true };
  if (height < 40) return scene(press, snug, text('footnote', joinPhrases(title, detail)));
  if (width === height) {
    return figure === undefined
      ? scene(press, snug, { ...text('footnote', short), lines: 2 })
      : scene(press, snug, text(figure.length > 3 ? 'headline' : 'title2', figure), caption(short));
  }
  return scene(
    press,
    snug,
    row(
      { ...FILL, gap: 8 },
      today && { type: 'picture', picture: today.circle, size: 28 },
      column(
        { width: 'fill' },
        text('footnote', title),
        { ...text('caption2', detail), lines: 2 },
        today && caption(today.state),
      ),
    ),
  );
}
