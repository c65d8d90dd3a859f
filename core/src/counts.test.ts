import { expect, test } from 'vitest';
import { parseCount } from './counts';

const SIGNS = {
  en: { decimal: '.', group: ',' },
  de: { decimal: ',', group: '.' },
  fr: { decimal: ',', group: '\u202f' },
  ar: { decimal: '٫', group: '٬' },
};

test.each([
  ['en', ' 20 ', 20],
  ['en', '2.5', 2.5],
  ['en', '.5', 0.5],
  ['en', '2,5', 2.5],
  ['en', '10,000', 10_000],
  ['en', '1.234', 1.234],
  ['en', '1,234.5', 1234.5],
  ['en', '1,00,000', 100_000],
  ['en', '-3', -3],
  ['en', '１２', 12],
  ['de', '2,6', 2.6],
  ['de', '2.5', 2.5],
  ['de', '10.000', 10_000],
  ['de', '1.234,5', 1234.5],
  ['de', '0.125', 0.125],
  ['fr', '10 000', 10_000],
  ['fr', '10.000', NaN],
  ['ar', '۱۲', 12],
  ['ar', '٢٫٥', 2.5],
  ['en', '', NaN],
  ['en', 'ten', NaN],
  ['en', '1e3', NaN],
  ['en', '0x10', NaN],
  ['en', '1.2.3', NaN],
  ['en', '1.234.567', NaN],
  ['en', '2 5', NaN],
])('in %s, "%s" reads as %d', (locale, typed, count) => {
  expect(parseCount(typed, SIGNS[locale])).toBe(count);
});
