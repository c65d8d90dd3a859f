import { daysOf, spanLength, type Day, type Span } from '../days';
import { wasKeptDuring, type Habit } from '../habit';
import type { History } from '../history';
import { outcomesIn, type Outcome } from '../outcomes';
import { runsOf, type Runs } from './runs';
import { gradesOf, rateOf, tallyOf, type Grades, type Rate } from './tally';

export interface HabitRecap extends Runs {
  habit: Habit;
  outcomes: Outcome[];
  grades: Grades;
  rate: Rate;
}

export interface Recap {
  span: Span;
  /** Those with a day to show, the steadiest first. */
  habits: [HabitRecap, ...HabitRecap[]];
  /** The best that each day saw, in any habit. */
  outcomes: Outcome[];
  /** Of all those habits together. */
  rate: Rate;
  /** The one whose streak stood highest. */
  longest: HabitRecap;
}

const BEST_FIRST: readonly Outcome[] = [
  'full',
  'minimum',
  'open',
  'upcoming',
  'rest',
  'missed',
  'lapsed',
  'paused',
];

/** Two imagined misses a month keep one day out of one from beating thirty out of thirty-one. */
function steadiness({ rate }: HabitRecap, span: Span): number {
  return rate.done / (rate.of + Math.max(2, spanLength(span) / 15));
}

/** A month, a year or a challenge in figures. Null when it has no full or minimum day. */
export function recapOf(
  lives: readonly { habit: Habit; history: History }[],
  span: Span,
  today: Day,
): Recap | null {
  const habits = lives
    .filter(({ habit }) => wasKeptDuring(habit, span))
    .map(({ habit, history }): HabitRecap => {
      const grades = gradesOf(habit, history, span, today);
      return {
        habit,
        grades,
        outcomes: outcomesIn(habit, history, span, today),
        rate: rateOf(tallyOf([grades], span)),
        ...runsOf(habit, history, span, today),
      };
    })
    .filter(({ rate }) => rate.done > 0)
    .sort((a, b) => steadiness(b, span) - steadiness(a, span));
  const [steadiest, ...others] = habits;
  if (!steadiest) return null;

  const grades = habits.map((each) => each.grades);
  const bestOn = (index: number) =>
    BEST_FIRST.find((best) => habits.some(({ outcomes }) => outcomes[index] === best));
  return {
    span,
    habits: [steadiest, ...others],
    outcomes: daysOf(span).map((_, index) => bestOn(index) ?? 'unscheduled'),
    rate: rateOf(tallyOf(grades, span)),
    longest: habits.reduce((best, each) => (each.peak.days > best.peak.days ? each : best)),
  };
}
