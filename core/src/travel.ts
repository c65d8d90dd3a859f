import type { Day } from './days';

/** The phone's date, and its zone's distance from UTC in minutes, when the app last looked. */
export interface Sighting {
  day: Day;
  utcOffset: number;
}

const HALF_A_DAY = 12 * 60;

/**
 * The date that a traveller never had. The app is closed in the air, so all it sees is a date that
 * went missing while the clock jumped ahead by half a day or more, as it does across the date line.
 */
export function skippedDate(before: Sighting, after: Sighting): Day | null {
  const jumped = after.utcOffset - before.utcOffset >= HALF_A_DAY;
  return jumped && after.day - before.day >= 2 ? after.day - 1 : null;
}
