import { dayOf, type Day } from '@crews/core';

/** Where instants meet dates. The app and the server share it, so they agree on anyone's today. */

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export interface LocalTime {
  day: Day;
  /** Minutes since midnight, as the wall clock shows them. */
  minute: number;
  /** Minutes ahead of UTC. */
  utcOffset: number;
}

/** Clocks change only on a quarter of an hour, so one reading holds for the whole quarter. */
const QUARTER_MS = 15 * MINUTE_MS;

const zones = new Map<string, { format: Intl.DateTimeFormat; quarter: number; offset: number }>();

function zoneOf(timeZone: string) {
  // Zone names ignore case, and every spelling of one must not get an entry of its own.
  const key = timeZone.toLowerCase();
  let zone = zones.get(key);
  if (!zone) {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    zone = { format, quarter: NaN, offset: 0 };
    zones.set(key, zone);
  }
  return zone;
}

export function isTimeZone(name: string): boolean {
  try {
    zoneOf(name);
    return true;
  } catch {
    return false;
  }
}

function utcOffsetAt(instant: number, timeZone: string): number {
  const zone = zoneOf(timeZone);
  const quarter = Math.floor(instant / QUARTER_MS) * QUARTER_MS;
  if (zone.quarter !== quarter) {
    const parts = zone.format.formatToParts(quarter);
    const part = (type: string) => Number(parts.find((it) => it.type === type)?.value);
    const day = dayOf(part('year'), part('month'), part('day'));
    zone.offset = (day * 24 + part('hour')) * 60 + part('minute') - quarter / MINUTE_MS;
    zone.quarter = quarter;
  }
  return zone.offset;
}

/** The zone is always passed in: on Hermes, `Date` keeps the old one after the phone travels. */
export function localTime(instant: number, timeZone: string): LocalTime {
  const utcOffset = utcOffsetAt(instant, timeZone);
  const wall = instant + utcOffset * MINUTE_MS;
  const day = Math.floor(wall / DAY_MS);
  return { day, minute: Math.floor((wall - day * DAY_MS) / MINUTE_MS), utcOffset };
}

/** A time that happens twice gives the first; one that the clocks skip moves on with them. */
export function instantOf(day: Day, minute: number, timeZone: string): number {
  const wall = day * DAY_MS + minute * MINUTE_MS;
  const before = wall - utcOffsetAt(wall - DAY_MS, timeZone) * MINUTE_MS;
  const after = wall - utcOffsetAt(wall + DAY_MS, timeZone) * MINUTE_MS;
  const shows = (instant: number) => instant + utcOffsetAt(instant, timeZone) * MINUTE_MS === wall;
  return shows(before) || !shows(after) ? before : after;
}
