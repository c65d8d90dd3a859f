import { parseCount } from '../../counts';
import { dayOf, existingDay, type Day } from '../../days';
import type { DateOrder } from '../refusals';
import { monthOf } from '../vocabulary';
import { plainNumber } from './numbers';

/** The day that three bare numbers make in each order. */
export type Readings = Record<DateOrder, Day | null>;

const MAX_DATE_LENGTH = 64;
const SERIAL_ZERO = dayOf(1899, 12, 30);
/** Outside these a number is more likely a count than a date. */
const SERIAL_DAYS = { from: dayOf(1990, 1, 1), to: dayOf(2099, 12, 31) };
const ISO = /^(\d{4})-(\d\d)-(\d\d)(?:$|[T ]\d\d?:)/;
const TIME = /(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\b)?(?:\D{0,4}[+-][\d:]+)?/i;

function dayFrom(year: string, month: string | number, date: string): Day | null {
  const whole = (digits: string) =>
    Number(digits) || parseCount(digits, { decimal: '.', group: ',' });
  if ((year.length !== 2 && year.length !== 4) || date.length > 2) return null;
  const century = year.length === 4 ? 0 : whole(year) < 70 ? 2000 : 1900;
  return existingDay(century + whole(year), whole(String(month)), whole(date));
}

/** 20250131, or a spreadsheet's count of days. */
function dayOfNumber(number: number): Day | null {
  const digits = String(Math.floor(number));
  if (/^\d{8}$/.test(digits))
    return dayFrom(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
  const day = SERIAL_ZERO + Math.floor(number);
  return day >= SERIAL_DAYS.from && day <= SERIAL_DAYS.to ? day : null;
}

/** The date as written: a time and a zone beside it move nothing. Null when it is no date. */
export function spellDate(cell: string): Day | Readings | null {
  const iso = ISO.exec(cell);
  if (iso) return existingDay(Number(iso[1]), Number(iso[2]), Number(iso[3]));
  if (cell.length > MAX_DATE_LENGTH) return null;
  const number = plainNumber(cell);
  if (!Number.isNaN(number)) return dayOfNumber(number);

  const text = cell.normalize('NFKC').replace(TIME, ' ');
  const [a, b, c, extra] = text.match(/\p{Nd}+/gu) ?? [];
  if (a === undefined || b === undefined || extra !== undefined) return null;
  if (c === undefined) {
    // The name nearest the last number, since a weekday can look like a month (mardi, Pazar).
    const words = text.slice(0, text.lastIndexOf(b)).match(/\p{L}+/gu) ?? [];
    const month = words.map(monthOf).filter(Boolean).pop() ?? 0;
    return a.length === 4 ? dayFrom(a, month, b) : dayFrom(b, month, a);
  }
  if (a.length === 4) return dayFrom(a, b, c);
  if (b.length === 3 && c.length === 3) return dayOfNumber(Number(a + b + c));
  const readings = {
    dayFirst: dayFrom(c, b, a),
    monthFirst: dayFrom(c, a, b),
    yearFirst: dayFrom(a, b, c),
  };
  return Object.values(readings).some((day) => day !== null) ? readings : null;
}

/** The time of day in a date cell, as a fraction of the day. */
export function timeIn(cell: string): number {
  const parts = TIME.exec(cell);
  if (!parts) return plainNumber(cell) % 1 || 0;
  const [, hours, minutes, seconds = 0, half] = parts;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return (hour * 3600 + Number(minutes) * 60 + Number(seconds)) / 86_400;
}
