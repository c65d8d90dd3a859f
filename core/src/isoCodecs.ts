import { z } from 'zod';
import { dayOf, parseIsoDate, toIsoDate, type Span } from './days';

/** Bounds every date that comes from outside, and with it every walk over a history. */
export const KNOWN_DAYS: Span = { from: dayOf(1970, 1, 1), to: dayOf(2199, 12, 31) };

/** `YYYY-MM-DD` in files and on the wire, a `Day` in memory. */
export const isoDay = z.codec(
  z.string().meta({ format: 'date' }),
  z.int('dateInvalid').min(KNOWN_DAYS.from, 'dateInvalid').max(KNOWN_DAYS.to, 'dateInvalid'),
  { decode: (text) => parseIsoDate(text) ?? NaN, encode: toIsoDate },
);

/** An ISO timestamp in files and on the wire, epoch milliseconds in memory. */
export const isoInstant = z.codec(z.iso.datetime({ offset: true }), z.int().min(0), {
  decode: (text) => Date.parse(text),
  encode: (instant) => new Date(instant).toISOString(),
});
