/**
 * A day is a Gregorian calendar date, held as the number of days since 1970-01-01. It has no zone
 * and no length, so travel and clock changes cannot move it. Everything here is integer arithmetic:
 * `Date` is several times slower on Hermes and invites a detour through a timestamp.
 */
export type Day = number;

/** ISO numbering: Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Both ends are included. */
export interface Span {
  from: Day;
  to: Day;
}

export interface CalendarDate {
  year: number;
  month: number;
  date: number;
}

const DAYS_FROM_MARCH_OF_YEAR_0 = 719_468;

/** A month outside 1 to 12 rolls over into the neighbouring years. */
export function dayOf(year: number, month: number, date: number): Day {
  // Counting years from March puts the leap day last, where it shifts nothing.
  const months = year * 12 + month - 3;
  const y = Math.floor(months / 12);
  const leapDays = Math.floor(y / 4) - Math.floor(y / 100) + Math.floor(y / 400);
  const sinceMarch = Math.floor((153 * (months - y * 12) + 2) / 5);
  return y * 365 + leapDays + sinceMarch + date - 1 - DAYS_FROM_MARCH_OF_YEAR_0;
}

export function yearOf(day: Day): number {
  const guess = 1970 + Math.floor(day / 365.2425);
  if (day < dayOf(guess, 1, 1)) return guess - 1;
  return day < dayOf(guess + 1, 1, 1) ? guess : guess + 1;
}

export function calendarDate(day: Day): CalendarDate {
  const year = yearOf(day);
  const guess = Math.floor((day - dayOf(year, 1, 1)) / 31) + 1;
  const month = day < dayOf(year, guess + 1, 1) ? guess : guess + 1;
  return { year, month, date: day - dayOf(year, month, 1) + 1 };
}

export function weekdayOf(day: Day): Weekday {
  return ((((day % 7) + 10) % 7) + 1) as Weekday;
}

export function weekSpan(day: Day, weekStart: Weekday): Span {
  const from = day - ((weekdayOf(day) - weekStart + 7) % 7);
  return { from, to: from + 6 };
}

/** The month that holds `day`, or the one `offset` months away from it. */
export function monthSpan(day: Day, offset = 0): Span {
  const { year, month } = calendarDate(day);
  return { from: dayOf(year, month + offset, 1), to: dayOf(year, month + offset + 1, 1) - 1 };
}

export function yearSpan(year: number): Span {
  return { from: dayOf(year, 1, 1), to: dayOf(year, 12, 31) };
}

export function spanLength(span: Span): number {
  return span.to - span.from + 1;
}

/** The day of the span that is closest to `day`. */
export function nearestDay(span: Span, day: Day): Day {
  return Math.min(span.to, Math.max(span.from, day));
}

export function daysOf(span: Span): Day[] {
  return Array.from({ length: spanLength(span) }, (_, index) => span.from + index);
}

export function toIsoDate(day: Day): string {
  const { year, month, date } = calendarDate(day);
  const pad = (part: number, width: number) => String(part).padStart(width, '0');
  return `${pad(year, 4)}-${pad(month, 2)}-${pad(date, 2)}`;
}

/** Like `dayOf`, but null for a date that the calendar does not have. */
export function existingDay(year: number, month: number, date: number): Day | null {
  const day = dayOf(year, month, date);
  return month >= 1 && month <= 12 && date >= 1 && day < dayOf(year, month + 1, 1) ? day : null;
}

export function parseIsoDate(text: string): Day | null {
  const parts = /^(\d{4})-(\d\d)-(\d\d)$/.exec(text);
  return parts && existingDay(Number(parts[1]), Number(parts[2]), Number(parts[3]));
}
