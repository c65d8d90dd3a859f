import { parseIsoDate, toIsoDate } from '@crews/core';
import { expect, test } from 'vitest';
import { instantOf, isTimeZone, localTime } from './zones';

test.each([
  ['2027-06-10T22:00:00Z', 'America/Los_Angeles', '2027-06-10', 15 * 60],
  ['2027-06-10T23:00:00Z', 'Europe/London', '2027-06-11', 0],
  ['2027-11-07T05:30:00Z', 'America/New_York', '2027-11-07', 90],
  ['2027-11-07T06:30:00Z', 'America/New_York', '2027-11-07', 90],
  ['2027-01-01T18:14:59Z', 'Asia/Kathmandu', '2027-01-01', 1439],
  ['1970-01-01T00:00:00Z', 'America/New_York', '1969-12-31', 19 * 60],
])('%s in %s is %s', (instant, zone, date, minute) => {
  const local = localTime(Date.parse(instant), zone);
  expect([toIsoDate(local.day), local.minute]).toEqual([date, minute]);
});

test.each([
  ['an ordinary time', '2027-01-07', 8 * 60, 'Asia/Tokyo', '2027-01-06T23:00:00Z'],
  ['a repeated time', '2027-11-07', 90, 'America/New_York', '2027-11-07T05:30:00Z'],
  ['a time after the change', '2027-11-07', 8 * 60, 'America/New_York', '2027-11-07T13:00:00Z'],
  ['a skipped time', '2027-03-14', 150, 'America/New_York', '2027-03-14T07:30:00Z'],
])('the instant of %s', (_, date, minute, zone, instant) => {
  expect(instantOf(parseIsoDate(date), minute, zone)).toBe(Date.parse(instant));
});

test('a zone name is known or it is not', () => {
  expect(['Europe/Berlin', 'Mars/Olympus', ''].map(isTimeZone)).toEqual([true, false, false]);
});
