import fc from 'fast-check';
import { expect, test } from 'vitest';
import { monthSpan, parseIsoDate, toIsoDate, weekdayOf, weekSpan } from './days';

test('dates and weekdays agree with the built-in calendar', () => {
  fc.assert(
    fc.property(fc.integer({ min: -30_000, max: 90_000 }), (day) => {
      const date = new Date(day * 86_400_000);
      expect(toIsoDate(day)).toBe(date.toISOString().slice(0, 10));
      expect(parseIsoDate(toIsoDate(day))).toBe(day);
      expect(weekdayOf(day)).toBe(date.getUTCDay() || 7);
    }),
    { numRuns: 3000 },
  );
});

test.each(['2027-02-29', '2100-02-29', '2027-13-01', '2027-00-10', '2027-1-1', '٢٠٢٧-01-01'])(
  '%s is no date',
  (text) => {
    expect(parseIsoDate(text)).toBeNull();
  },
);

test('months and weeks cross the turn of the year', () => {
  const ends = (span) => [span.from, span.to].map(toIsoDate);
  const day = parseIsoDate('2027-12-31');
  expect(ends(monthSpan(day, 2))).toEqual(['2028-02-01', '2028-02-29']);
  expect(ends(monthSpan(day, -12))).toEqual(['2026-12-01', '2026-12-31']);
  expect(ends(weekSpan(day, 7))).toEqual(['2027-12-26', '2028-01-01']);
});
