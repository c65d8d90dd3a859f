import { z } from 'zod';
import { datedSchema, latestChange, type Dated } from './dated';
import type { Day, Span } from './days';
import { goalFaults, storedGoalSchema } from './goal';
import { isoDay, isoInstant } from './isoCodecs';
import { pauseSchema, runningPause, type PausedSpan } from './pauses';
import { scheduleSchema, weekdaySchema, weekdaysSchema, type Schedule } from './schedule';
import { requiredText } from './text';

export const MAX_HABIT_NAME = 40;
export const MAX_REMINDERS = 10;

export const HABIT_KINDS = ['build', 'break', 'challenge'] as const;
export type HabitKind = (typeof HABIT_KINDS)[number];

/** Names, not values: each theme gives them a light and a dark shade. */
export const HABIT_COLORS = [
  'coral',
  'teal',
  'indigo',
  'amber',
  'violet',
  'green',
  'rose',
  'sky',
] as const;
export type HabitColor = (typeof HABIT_COLORS)[number];

export const HEALTH_SOURCES = ['steps', 'sleep', 'workouts'] as const;
export type HealthSource = (typeof HEALTH_SOURCES)[number];

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'timeInvalid');

export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

const reminderSchema = z.object({ time: timeOfDaySchema, weekdays: weekdaysSchema });
export type Reminder = z.output<typeof reminderSchema>;

/** One shape for the phone's store and the export file. */
export const habitSchema = z.object({
  id: z.guid(),
  name: requiredText(MAX_HABIT_NAME),
  kind: z.enum(HABIT_KINDS),
  color: z.enum(HABIT_COLORS),
  order: z.int(),
  start: isoDay,
  /** A challenge's last day. */
  end: isoDay.nullable(),
  weekStart: weekdaySchema,
  goals: datedSchema(storedGoalSchema),
  schedules: datedSchema(scheduleSchema),
  pauses: z.array(pauseSchema),
  reminders: z.array(reminderSchema).max(MAX_REMINDERS),
  health: z.object({ source: z.enum(HEALTH_SOURCES), since: isoDay }).nullable(),
  crewId: z.guid().nullable(),
  createdAt: isoInstant,
  updatedAt: isoInstant,
});

export type Habit = z.output<typeof habitSchema>;

/** The part of a habit that decides which days count. A crew member has one too. */
export interface Timetable {
  start: Day;
  end: Day | null;
  schedules: Dated<Schedule>;
  pauses: readonly PausedSpan[];
}

/** `locked` is over the plan's limit. Only an `active` habit can be marked. */
export type Standing = 'active' | 'locked' | 'archived' | 'completed';

/** Derived from the dates, so a clock that ran ahead cannot finish a challenge for good. */
export function standingOf(habit: Habit, today: Day): Standing {
  if (runningPause(habit.pauses, 'archive', Infinity)) return 'archived';
  if (hasEnded(habit, today)) return 'completed';
  return runningPause(habit.pauses, 'plan', Infinity) ? 'locked' : 'active';
}

/** A challenge's last day stays editable as yesterday, and then it is over. */
export function hasEnded({ end }: Pick<Timetable, 'end'>, today: Day): boolean {
  return end !== null && today > end + 1;
}

/** Whether the habit is on Today and counts towards the plan's limit. */
export function takesSlot(habit: Habit, today: Day): boolean {
  const standing = standingOf(habit, today);
  return standing === 'active' || standing === 'locked';
}

/** Month and Year show a habit in the time that it was kept, archived since or not. */
export function wasKeptDuring(habit: Habit, span: Span): boolean {
  if (habit.start > span.to || (habit.end ?? Infinity) < span.from) return false;
  return !habit.pauses.some(
    ({ reason, from, to }) =>
      reason === 'archive' && from < span.from && (to ?? Infinity) >= span.to,
  );
}

export function hasFaultyGoal(habit: Habit): boolean {
  return goalFaults(latestChange(habit.goals).rule).length > 0;
}

export function byOrder(a: Habit, b: Habit): number {
  return a.order - b.order || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
}

export function nextOrder(habits: readonly Habit[]): number {
  return habits.reduce((next, habit) => Math.max(next, habit.order + 1), 0);
}

/** The colour that the fewest of these habits have. */
export function freshColor(habits: readonly Pick<Habit, 'color'>[]): HabitColor {
  const uses = (color: HabitColor) => habits.filter((habit) => habit.color === color).length;
  return HABIT_COLORS.reduce((best, color) => (uses(color) < uses(best) ? color : best));
}
