import { parseCount } from '../../counts';
import type { Reading } from '../reading';
import { remembering } from '../wording';
import { cellOf, type Table } from './table';

const POINT = { decimal: '.', group: ',' };
const COMMA = { decimal: ',', group: '.' };
const MAX_NUMBER_LENGTH = 40;

/** 1,234 and 1.234 are each a thousand in one country and about one in another. */
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** A number that a program wrote, so with no thousands signs, or NaN. */
export function plainNumber(text: string): number {
  if (text.length > MAX_NUMBER_LENGTH) return NaN;
  const plain = text.normalize('NFKC').replace('−', '-').replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d\d?)?$/i.test(plain) ? Number(plain) : NaN;
}

/** A number as it is written in either kind of country, or NaN. */
export function anyNumber(text: string, signs = POINT): number {
  if (text.length > MAX_NUMBER_LENGTH) return NaN;
  const other = signs === POINT ? COMMA : POINT;
  const readings = [parseCount(text, signs), parseCount(text, other), plainNumber(text)];
  return readings.find((number) => !Number.isNaN(number)) ?? NaN;
}

/** A number that is known to have no fraction, so that a sign inside it parts thousands. */
export function wholeNumber(text: string): number {
  const number = anyNumber(text, text.includes('.') ? COMMA : POINT);
  return Number.isInteger(number) ? number : NaN;
}

export type ReadNumber = (text: string, line: number) => number;

/**
 * Reads a file's numbers by the decimal sign that its `samples` show. Where they show none the
 * delimiter hints at it, and each number that rests on the hint is listed.
 */
export function numberReader(
  samples: Iterable<string>,
  delimiter: string,
  { adjusted }: Reading,
): ReadNumber {
  const shown = new Set<string>();
  for (const text of samples) {
    const sign = /^-?[\d.,]*([.,])\d+$/.exec(text.slice(0, MAX_NUMBER_LENGTH))?.[1];
    const once = sign && text.indexOf(sign) === text.lastIndexOf(sign);
    if (once && !EITHER_WAY.test(text)) shown.add(sign);
  }
  const certain = shown.size === 1;
  const signs = (certain ? shown.has(',') : delimiter.startsWith(';')) ? COMMA : POINT;
  const read = remembering((text) => anyNumber(text, signs));
  return (text, line) => {
    if (!certain && text.length > 4 && EITHER_WAY.test(text)) {
      adjusted.add(text.includes(signs.group) ? 'readAsThousands' : 'readAsDecimal', text, line);
    }
    return read(text);
  };
}

export async function numberReaderOf(
  table: Table,
  column: number,
  reading: Reading,
): Promise<ReadNumber> {
  const samples = new Set<string>();
  await reading.progress.each(table.rows, (row) => samples.add(cellOf(row, column)));
  return numberReader(samples, table.delimiter, reading);
}
