import { attendanceOf, HABIT_COLORS, monthSpan, type Habit, type Weekday } from '@crews/core';
import type { Recap } from '@crews/core/insights/recap';
import { byWeekday, rateOf, strongest, tallyOf } from '@crews/core/insights/tally';
import { averageOf, type Total } from '@crews/core/insights/totals';
import { describeAmount, joinPhrases } from '../../i18n/describe';
import type { Words } from '../../i18n/words';
import type { StoryCard } from '../../ui/story/StoryPlayer';
import { describePercent, describeRate } from '../insights/describeFigures';
import { monthBar, RateBars, weekdayBar, type Bar } from '../insights/RateBars';
import type { PosterContent } from './Poster';
import { HabitsArt, MinimumArt, RingsArt, StreakArt, TotalsArt } from './PosterArt';

export const MOST_TOTALS = 3;
const MOST_HABITS = 6;

export interface Telling {
  words: Words;
  recap: Recap;
  /** Set for the recap of a whole year. */
  year: number | null;
  totals: readonly (Total & { habit: Habit })[];
  weekStart: Weekday;
}

export type RecapCard = StoryCard & PosterContent;

/** With no colour of its own, a card gets a free one. `spoken` is what only its art says. */
type Told = Omit<PosterContent, 'color'> & Partial<PosterContent> & { spoken?: string[] };

function cover({ words: { t, format }, recap: { habits, outcomes, rate }, year }: Telling): Told {
  const voice = habits.every(({ habit }) => habit.kind === 'break') ? 'break' : 'build';
  const alone = habits.length === 1;
  return {
    color: alone ? habits[0].habit.color : undefined,
    lead: t(`recap.showedUp.${voice}`),
    headline: format.number(attendanceOf(outcomes).done),
    detail: alone
      ? t('recap.ofDue', { percent: rate.percent ?? 0 })
      : joinPhrases(
          t('recap.marks', { count: rate.done }),
          t('recap.habits', { count: habits.length }),
        ),
    art: <RingsArt outcomes={outcomes} year={year} />,
  };
}

function steadiest({ words, recap: { habits }, year }: Telling): Told | null {
  if (habits.length === 1) return null;
  const [{ habit, outcomes, rate }] = habits;
  return {
    color: habit.color,
    lead: words.t('recap.steadiest'),
    headline: habit.name,
    detail: joinPhrases(describePercent(words, rate), describeRate(words, rate)),
    art: <RingsArt outcomes={outcomes} year={year} />,
  };
}

function streak({ words: { t }, recap }: Telling): Told | null {
  const { habit, peak } = recap.longest;
  if (peak.count < 2) return null;
  return {
    lead: t('recap.longest'),
    headline: t(`run.length.${peak.unit}`, { count: peak.count }),
    detail: habit.name,
    art: <StreakArt count={peak.count} />,
  };
}

function amounts({ words, totals }: Telling): Told | null {
  const { t, format } = words;
  const [first, second] = totals;
  if (!first) return null;
  const { goal, most } = first;
  const lines = totals.slice(0, MOST_TOTALS).map((total) => ({
    name: total.habit.name,
    amount: describeAmount(words, total.goal, total.sum),
  }));
  if (!second) {
    lines.push(
      { name: t('insights.average'), amount: describeAmount(words, goal, averageOf(first)) },
      {
        name: t('insights.most', { date: format.date(most.day, 'short') }),
        amount: describeAmount(words, goal, most.count),
      },
    );
  }
  return {
    lead: t('recap.totals'),
    spoken: lines.map(({ name, amount }) => t('insights.named', { name, value: amount })),
    art: <TotalsArt totals={lines} />,
  };
}

function strongestBar({ format }: Words, lead: string, bars: Bar[]): Told | null {
  const best = strongest(bars);
  return best ? { lead, headline: format.capital(best.name), art: <RateBars bars={bars} /> } : null;
}

function month({ words, recap: { habits, span }, year }: Telling): Told | null {
  if (year === null) return null;
  const grades = habits.map((each) => each.grades);
  const bars = Array.from({ length: 12 }, (_, offset) => {
    const days = monthSpan(span.from, offset);
    const bar = monthBar(words, days, rateOf(tallyOf(grades, days)));
    return { ...bar, name: words.format.date(days.from, 'month') };
  });
  return strongestBar(words, words.t('recap.month'), bars);
}

function weekday({ words, recap: { habits, span }, weekStart }: Telling): Told | null {
  const grades = habits.map((each) => each.grades);
  const bars = byWeekday(grades, span, weekStart).map((day) => weekdayBar(words, day));
  return strongestBar(words, words.t('recap.weekday'), bars);
}

function hardDays({ words: { t, format }, recap: { habits, rate } }: Telling): Told | null {
  if (rate.minimum === 0) return null;
  const count = habits.reduce((sum, { saves }) => sum + saves.minimum, 0);
  return {
    lead: t('recap.minimum'),
    headline: format.number(rate.minimum),
    detail: count > 0 ? t('recap.saved', { count }) : t('recap.littleCounts'),
    art: <MinimumArt />,
  };
}

function together({ words, recap: { habits }, year }: Telling): Told | null {
  if (habits.length === 1) return null;
  const shown = habits.slice(0, MOST_HABITS);
  return {
    color: null,
    lead: words.t(shown.length < habits.length ? 'recap.top' : 'recap.together'),
    spoken: shown.map(({ habit: { name }, rate }) =>
      words.t('insights.named', { name, value: describeRate(words, rate) }),
    ),
    art: <HabitsArt habits={shown} year={year} />,
  };
}

const CARDS = { cover, steadiest, streak, amounts, month, weekday, hardDays, together };

/** The cards that have something true and good to say. */
export function recapCards(telling: Telling): RecapCard[] {
  const taken = telling.recap.habits[0].habit.color;
  const free = HABIT_COLORS.filter((color) => color !== taken);
  return Object.entries(CARDS).flatMap(([key, tell]) => {
    const told = tell(telling);
    if (!told) return [];
    const { color = free.shift() ?? taken, spoken = [], ...content } = told;
    const label = [told.lead, told.headline, told.detail, ...spoken].filter(Boolean).join(', ');
    return { ...content, key, label, color };
  });
}
