import type { Day, Span } from '../days';
import { showedUp } from '../entry';
import type { Timetable } from '../habit';
import { statusOn, type History } from '../history';
import { streakOf, type Streak } from '../streak';

/** What a day or a week did to the streak. */
export type Effect =
  | 'began'
  | 'counted'
  | 'forgiven'
  /** The two zeros in a row that ended a run. */
  | 'firstZero'
  | 'secondZero'
  /** A zero with no run to end. */
  | 'idle'
  | 'excused'
  | 'open'
  /** Done on a day that was not scheduled. */
  | 'extra';

export interface Step extends Span {
  weekly: boolean;
  /** Its full and minimum days. */
  done: number;
  effect: Effect;
  /** The streak after it, in either unit. */
  days: number;
  weeks: number;
}

export interface Explanation {
  streak: Streak;
  /** Oldest first. */
  steps: Step[];
  /** The first step of the current run. */
  began: Step | null;
  /** The zeros that the current run has survived. */
  forgiven: Step[];
  /** The zeros that last ended a run. The first still holds that run's length. */
  lastEnd: [Step, Step] | null;
}

/** Labels what `streakOf` reports as it counts. No rule is applied a second time here. */
export function explainStreak(timetable: Timetable, history: History, today: Day): Explanation {
  const told: Omit<Explanation, 'streak'> = { steps: [], began: null, forgiven: [], lastEnd: null };
  let previous: Step | undefined;

  function addExtrasThrough(last: Day) {
    const { to = timetable.start - 1, days = 0, weeks = 0 } = previous ?? {};
    for (let day = to + 1; day <= last; day++) {
      if (!showedUp(statusOn(history, day))) continue;
      told.steps.push({ from: day, to: day, weekly: false, done: 1, effect: 'extra', days, weeks });
    }
  }

  const streak = streakOf(timetable, history, today, null, (period, { since, days, weeks }) => {
    const { from, to, weekly, done, verdict } = period;
    addExtrasThrough(from - 1);
    const step: Step = { from, to, weekly, done, effect: 'idle', days, weeks };
    if (since === from) {
      step.effect = 'began';
      told.began = step;
    } else if (verdict !== 'zero') {
      step.effect = verdict === 'hit' ? 'counted' : verdict;
    } else if (since !== null) {
      step.effect = 'forgiven';
      told.forgiven.push(step);
    } else if (told.began && previous) {
      previous.effect = 'firstZero';
      step.effect = 'secondZero';
      told.lastEnd = [previous, step];
      told.began = null;
      told.forgiven = [];
    }
    told.steps.push(step);
    previous = step;
  });
  addExtrasThrough(Math.min(today, timetable.end ?? today));
  return { streak, ...told };
}
