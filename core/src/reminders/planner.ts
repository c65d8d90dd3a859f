import { ruleOn } from '../dated';
import { weekdayOf, type Day } from '../days';
import { minuteOfDay, standingOf, takesSlot, type Habit } from '../habit';
import type { History } from '../history';
import { outcomeOn } from '../outcomes';
import { periodOn } from '../periods';
import { allowanceOf, type Plan } from '../plan';
import { isWeekly } from '../schedule';
import { streakOf, type Checkpoint } from '../streak';

/** How many days of reminders wait for someone who stops opening the app. */
export const REMINDING_DAYS = 21;

/** Those days are looked for this far ahead, so that reminders come back after a long pause. */
const HORIZON_DAYS = 120;

export interface Lived {
  habit: Habit;
  history: History;
  checkpoint?: Checkpoint | null;
}

interface Call {
  minute: number;
  /** The open habits that it speaks of. */
  habits: Lived[];
}

export interface PlannedReminder extends Call {
  day: Day;
  /** The first of them whose streak will hang on that day. */
  atRisk: Habit | undefined;
}

export interface ReminderWishes {
  habits: readonly Lived[];
  plan: Plan;
  /** The time of the one reminder for the whole app. */
  daily: string | null;
}

/** Due and unmarked. A weekly habit asks for nothing more once its week is made. */
export function awaitsMark({ habit, history }: Lived, day: Day): boolean {
  if (outcomeOn(habit, history, day, day) !== 'open') return false;
  if (standingOf(habit, day) !== 'active') return false;
  return (
    !isWeekly(ruleOn(habit.schedules, day)) || periodOn(habit, history, day, day)?.verdict !== 'hit'
  );
}

/** Once Pro has ended, the earliest of the habits' own reminders serves as the daily one. */
export function inheritedTime(habits: readonly Habit[], plan: Plan, today: Day): string | null {
  if (allowanceOf(plan).reminders) return null;
  const times = habits
    .filter((habit) => takesSlot(habit, today))
    .flatMap(({ reminders }) => reminders.map(({ time }) => time));
  return times.sort()[0] ?? null;
}

function merged(minute: number, calls: readonly Call[]): Call {
  return { minute, habits: [...new Set(calls.flatMap(({ habits }) => habits))] };
}

/** Drops no habit: first those at one time share a reminder, then all that come late in the day. */
function squeeze(calls: Call[], room: number): Call[] {
  if (calls.length <= room) return calls;
  const minutes = [...new Set(calls.map(({ minute }) => minute))].slice(0, room);
  return minutes.map((from, index) => {
    const until = minutes[index + 1] ?? Infinity;
    return merged(
      from,
      calls.filter(({ minute }) => minute >= from && minute < until),
    );
  });
}

/** Gives a day's reminders in the order of their times, with no regard for room. */
function callsFor({ habits, plan, daily }: ReminderWishes): (day: Day) => Call[] {
  const reminded = allowanceOf(plan).reminders
    ? habits.filter(({ habit }) => habit.reminders.length > 0)
    : [];
  const own = reminded.flatMap((lived) => {
    const { reminders } = lived.habit;
    return Array.from(new Set(reminders.map(({ time }) => time)), (time) => ({
      lived,
      minute: minuteOfDay(time),
      weekdays: reminders.flatMap((it) => (it.time === time ? it.weekdays : [])),
    }));
  });
  own.sort((a, b) => a.minute - b.minute);

  return (day) => {
    const weekday = weekdayOf(day);
    const open = new Set((daily ? habits : reminded).filter((lived) => awaitsMark(lived, day)));
    const due = own.filter(({ lived, weekdays }) => open.has(lived) && weekdays.includes(weekday));
    const calls = due.map(({ lived, minute }) => ({ minute, habits: [lived] }));
    if (daily === null) return calls;
    const minute = minuteOfDay(daily);
    for (const call of due) if (call.minute === minute) open.delete(call.lived);
    if (open.size > 0) calls.push({ minute, habits: [...open] });
    return calls.sort((a, b) => a.minute - b.minute);
  };
}

/**
 * At most `room` reminders after `now`, in order, for a future in which nothing more is marked.
 * Each day keeps one, and the nearest days get the rest of the room.
 */
export function planReminders(
  wishes: ReminderWishes,
  now: { day: Day; minute: number },
  room: number,
): PlannedReminder[] {
  const callsOn = callsFor(wishes);
  const days = [];
  const wanted = Math.min(REMINDING_DAYS, room);
  for (let day = now.day; day <= now.day + HORIZON_DAYS && days.length < wanted; day++) {
    const calls = callsOn(day).filter(({ minute }) => day > now.day || minute > now.minute);
    if (calls.length > 0) days.push({ day, calls });
  }

  // With no more marks, a streak that has ended stays so and need not be counted again.
  const ended = new Set<Habit>();
  function isAtRisk({ habit, history, checkpoint }: Lived, day: Day): boolean {
    if (ended.has(habit)) return false;
    const streak = streakOf(habit, history, day, checkpoint);
    if (streak.since === null) ended.add(habit);
    return streak.atRisk;
  }

  let spare = room - days.length;
  return days.flatMap(({ day, calls }) => {
    const kept = squeeze(calls, spare + 1);
    spare -= kept.length - 1;
    return kept.map((call) => ({
      ...call,
      day,
      atRisk: call.habits.find((lived) => isAtRisk(lived, day))?.habit,
    }));
  });
}
