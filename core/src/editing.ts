import { z } from 'zod';
import { latestChange, ruleOn, sameRule, withRule, type Dated } from './dated';
import { weekSpan, type Day, type Weekday } from './days';
import { goalSchema, isBreakGoal, type Goal } from './goal';
import { habitSchema, HEALTH_SOURCES, type Habit, type HabitKind } from './habit';
import { hasMarksBefore, type History } from './history';
import { endPause, startPause, type PauseReason } from './pauses';
import { isWeekly, scheduleSchema, type Schedule } from './schedule';

export const CHALLENGE_LENGTHS = [21, 30, 66, 75, 100] as const;

/** A challenge's ring has a slice for each day, and more would be too thin to see. */
export const MAX_CHALLENGE_DAYS = 366;

export function fitsKind(kind: HabitKind, goal: Goal, end: Day | null): boolean {
  return isBreakGoal(goal) === (kind === 'break') && (end !== null) === (kind === 'challenge');
}

/** What the Editor collects. An end date that is not being changed may lie in the past. */
export function draftSchema(today: Day, edited?: Pick<Habit, 'start' | 'end'>) {
  return habitSchema
    .pick({ name: true, kind: true, color: true, reminders: true })
    .extend({
      goal: goalSchema,
      schedule: scheduleSchema,
      end: z
        .int('dateInvalid')
        .max((edited?.start ?? today) + MAX_CHALLENGE_DAYS - 1, 'endTooFar')
        .refine((end) => end >= today || end === edited?.end, 'endInPast')
        .nullable(),
      healthSource: z.enum(HEALTH_SOURCES).nullable(),
    })
    .refine(({ kind, goal, end }) => fitsKind(kind, goal, end), { path: ['kind'] });
}

export type Draft = z.output<ReturnType<typeof draftSchema>>;

/** Done or not, every day. It lacks only a name. */
export const PLAIN_DRAFT: Draft = {
  name: '',
  kind: 'build',
  color: 'coral',
  goal: { type: 'check' },
  schedule: { type: 'daily' },
  end: null,
  reminders: [],
  healthSource: null,
};

export function draftOf(habit: Habit): Draft {
  const { name, kind, color, reminders, end } = habit;
  return {
    name,
    kind,
    color,
    reminders,
    end,
    goal: latestChange(habit.goals).rule,
    schedule: latestChange(habit.schedules).rule,
    healthSource: habit.health?.source ?? null,
  };
}

export interface Birth {
  id: string;
  order: number;
  start: Day;
  weekStart: Weekday;
  now: number;
}

export function newHabit(draft: Draft, { now, ...birth }: Birth): Habit {
  const { goal, schedule, healthSource, ...plain } = draft;
  return {
    ...birth,
    ...plain,
    goals: [{ from: birth.start, rule: goal }],
    schedules: [{ from: birth.start, rule: schedule }],
    pauses: [],
    health: healthSource && { source: healthSource, since: birth.start },
    crewId: null,
    createdAt: now,
    updatedAt: now,
  };
}

/**
 * Applies a schedule from today. A week is judged as a whole, so a change to or from a weekly
 * schedule waits for next week, unless nothing has been marked yet.
 */
export function reschedule(
  schedules: Dated<Schedule>,
  schedule: Schedule,
  today: Day,
  hasEarlierMarks: boolean,
): Dated<Schedule> {
  const isWanted = (rule: Schedule) => sameRule(starting(rule, today), starting(schedule, today));
  if (isWanted(latestChange(schedules).rule)) return schedules;
  const current = ruleOn(schedules, today);
  const withoutPending = withRule(schedules, today + 1, current);
  if (isWanted(current)) return withoutPending;
  const weekly = [current, schedule].find(isWeekly);
  const from = weekly && hasEarlierMarks ? weekSpan(today, weekly.weekStart).to + 1 : today;
  // A longer or shorter gap counts on from the last due day.
  const lastDue =
    current.type === 'everyNDays' ? from - ((from - current.startDate) % current.everyN) : from;
  return withRule(withoutPending, from, starting(schedule, lastDue));
}

function starting(schedule: Schedule, startDate: Day): Schedule {
  return schedule.type === 'everyNDays' ? { ...schedule, startDate } : schedule;
}

/** Another kind would read the same marks in another way, so the past settles which it is. */
export function canBecome(habit: Habit, kind: HabitKind, history: History, today: Day): boolean {
  return kind === habit.kind || !hasMarksBefore(history, today);
}

export function editHabit(habit: Habit, draft: Draft, history: History, today: Day): Habit {
  const { goal, schedule, healthSource, ...plain } = draft;
  const sameGoal = sameRule(latestChange(habit.goals).rule, goal);
  const sameSource = healthSource === (habit.health?.source ?? null);
  return {
    ...habit,
    ...plain,
    goals: sameGoal ? habit.goals : withRule(habit.goals, today, goal),
    schedules: reschedule(habit.schedules, schedule, today, hasMarksBefore(history, today)),
    health: sameSource ? habit.health : healthSource && { source: healthSource, since: today },
  };
}

export function pauseHabit(habit: Habit, reason: PauseReason, from: Day, to: Day | null): Habit {
  return { ...habit, pauses: startPause(habit.pauses, { from, to, reason }) };
}

export function resumeHabit(habit: Habit, reason: PauseReason, today: Day): Habit {
  return { ...habit, pauses: endPause(habit.pauses, reason, today) };
}
