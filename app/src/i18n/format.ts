import { DAY_MS, MINUTE_MS } from '@crews/contract/zones';
import { parseCount, weekSpan, type Day, type Weekday } from '@crews/core';

const DATE_STYLES = {
  /** Thursday 21 January */
  day: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thu, 21 Jan 2027 */
  dayWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** 21 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 21/1 */
  digits: { day: 'numeric', month: 'numeric' },
  /** 21 Jan 2027 */
  dated: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayLetter: { weekday: 'narrow' },
  month: { month: 'long' },
  monthWithYear: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export type Format = ReturnType<typeof formatFor>;

export function formatFor(locale: string, uses24HourClock: boolean) {
  const grouped = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const plain = new Intl.NumberFormat(locale, { maximumFractionDigits: 3, useGrouping: false });
  // Hermes on iOS has no formatToParts for numbers, so the signs are read off a sample.
  const [group = ',', decimal = '.'] = grouped
    .format(11_111.1)
    .split(grouped.format(1))
    .filter(Boolean);

  const formats = new Map<string, Intl.DateTimeFormat>();
  function formatUtc(instant: number, name: string, options: Intl.DateTimeFormatOptions): string {
    // Rings are Gregorian, so their titles must be too, whatever calendar the device uses.
    const format =
      formats.get(name) ??
      new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, { ...options, timeZone: 'UTC' });
    formats.set(name, format);
    return format.format(instant);
  }

  const date = (day: Day, style: DateStyle) => formatUtc(day * DAY_MS, style, DATE_STYLES[style]);
  const capital = (text: string) => text.charAt(0).toLocaleUpperCase(locale) + text.slice(1);

  return {
    locale,
    date,
    capital,
    /** A date that starts a line. Within one, many languages write its names in lower case. */
    title: (day: Day, style: DateStyle) => capital(date(day, style)),
    /** "D", or where months are numbered, "12" without its "月". */
    monthLetter: (day: Day) =>
      formatUtc(day * DAY_MS, 'monthLetter', { month: 'narrow' }).replace(/^(\d+)\D+$/, '$1'),
    weekday: (weekday: Weekday, style: Extract<DateStyle, `weekday${string}`>) =>
      date(weekSpan(7, weekday).from, style),
    time: (minuteOfDay: number) =>
      formatUtc(minuteOfDay * MINUTE_MS, 'time', {
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
      }),
    number: (value: number) => grouped.format(value),
    /** A count as the text of a field, which `readCount` turns back into the same number. */
    countField: (count: number | null) => (count === null ? '' : plain.format(count)),
    /** Null for an empty field, NaN for one that is no number. */
    readCount: (typed: string) =>
      typed.trim() === '' ? null : parseCount(typed, { decimal, group }),
  };
}
