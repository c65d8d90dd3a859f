import { z } from 'zod';
import { WEEKDAYS, weekdayOf, type Day } from './days';
import { isoDay } from './isoCodecs';

export const TIMES_PER_WEEK = { min: 1, max: 6 };
export const EVERY_N_DAYS = { min: 2, max: 30 };

export const weekdaySchema = z.literal(WEEKDAYS);
export const weekdaysSchema = z.array(weekdaySchema).min(1, 'noWeekday').max(7);

export const scheduleSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('daily') }),
  z.object({ type: z.literal('weekdays'), weekdays: weekdaysSchema }),
  z.object({
    type: z.literal('timesPerWeek'),
    timesPerWeek: z.int().min(TIMES_PER_WEEK.min).max(TIMES_PER_WEEK.max),
    weekStart: weekdaySchema,
  }),
  z.object({
    type: z.literal('everyNDays'),
    everyN: z.int().min(EVERY_N_DAYS.min).max(EVERY_N_DAYS.max),
    startDate: isoDay,
  }),
]);

export type Schedule = z.output<typeof scheduleSchema>;
export type WeeklySchedule = Extract<Schedule, { type: 'timesPerWeek' }>;

export function isWeekly(schedule: Schedule): schedule is WeeklySchedule {
  return schedule.type === 'timesPerWeek';
}

/** Whether the schedule offers this day. A weekly one offers every day and demands none. */
export function offersDay(rule: Schedule, day: Day): boolean {
  switch (rule.type) {
    case 'daily':
    case 'timesPerWeek':
      return true;
    case 'weekdays':
      return rule.weekdays.includes(weekdayOf(day));
    case 'everyNDays':
      return (day - rule.startDate) % rule.everyN === 0;
  }
}
