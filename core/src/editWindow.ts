import { dayOf, type Day } from './days';
import { standingOf, type Habit, type Standing } from './habit';
import { KNOWN_DAYS } from './isoCodecs';

/** Why a day is read-only. */
export type Closure =
  Exclude<Standing, 'active'> | 'clockWrong' | 'beforeStart' | 'afterEnd' | 'future' | 'past';

const EARLIEST_TODAY = dayOf(2020, 1, 1);

/** A phone that lost its clock wakes up decades ago. Nothing may be dated by it. */
export function isClockWrong(today: Day): boolean {
  return today < EARLIEST_TODAY || today > KNOWN_DAYS.to;
}

/** Null when `day` can be marked. `today` is the day of the tap, however late it is applied. */
export function closureOf(habit: Habit, day: Day, today: Day): Closure | null {
  if (isClockWrong(today)) return 'clockWrong';
  // A lock that began after the tap takes nothing from it.
  const pauses = habit.pauses.filter(({ from }) => from <= today);
  const standing = standingOf({ ...habit, pauses }, today);
  if (standing !== 'active') return standing;
  if (day < habit.start) return 'beforeStart';
  if (habit.end !== null && day > habit.end) return 'afterEnd';
  if (day > today) return 'future';
  return day < today - 1 ? 'past' : null;
}
