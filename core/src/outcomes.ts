import { ruleOn } from './dated';
import { daysOf, type Day, type Span } from './days';
import { showedUp, type Status } from './entry';
import { standingOf, type Habit, type Timetable } from './habit';
import { statusOn, type History } from './history';
import { isPausedOn } from './pauses';
import { isWeekly, offersDay } from './schedule';

/** How one day stands, as rings draw it and screens name it. */
export type Outcome =
  | Exclude<Status, 'unmarked'>
  /** A scheduled day that passed with no mark. */
  | 'lapsed'
  | 'paused'
  | 'unscheduled'
  /** Today, due and not yet marked. */
  | 'open'
  | 'upcoming'
  /** Before the start, or after a challenge's end. */
  | 'outside';

export function outcomeOn(timetable: Timetable, history: History, day: Day, today: Day): Outcome {
  if (day < timetable.start || day > (timetable.end ?? Infinity)) return 'outside';
  const status = day > today ? 'unmarked' : statusOn(history, day);
  if (status !== 'unmarked') return status;
  const schedule = ruleOn(timetable.schedules, day);
  if (!offersDay(schedule, day)) return 'unscheduled';
  if (day > today) return 'upcoming';
  if (isPausedOn(timetable.pauses, day)) return 'paused';
  if (day === today) return 'open';
  return isWeekly(schedule) ? 'unscheduled' : 'lapsed';
}

export function outcomesIn(
  timetable: Timetable,
  history: History,
  span: Span,
  today: Day,
): Outcome[] {
  return daysOf(span).map((day) => outcomeOn(timetable, history, day, today));
}

/** Whether the habit asks for attention on this day, marked or not. */
export function isDueOn(timetable: Timetable, day: Day): boolean {
  return (
    day >= timetable.start &&
    day <= (timetable.end ?? Infinity) &&
    offersDay(ruleOn(timetable.schedules, day), day) &&
    !isPausedOn(timetable.pauses, day)
  );
}

export interface Attendance {
  /** Full and minimum days. */
  done: number;
  /** Those, the zero days and an open today. */
  due: number;
}

export function attendanceOf(outcomes: readonly Outcome[]): Attendance {
  const done = outcomes.filter(showedUp).length;
  const owed = outcomes.filter((it) => it === 'missed' || it === 'lapsed' || it === 'open');
  return { done, due: done + owed.length };
}

/** A challenge's ring closes when its last day is done, or at the latest when that day has closed. */
export function hasClosedRing(habit: Habit, history: History, today: Day): boolean {
  if (habit.end === null || today < habit.end) return false;
  return showedUp(statusOn(history, habit.end)) || standingOf(habit, today) === 'completed';
}
