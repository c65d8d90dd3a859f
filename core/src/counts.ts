import { z } from 'zod';

export const MAX_COUNT = 1_000_000;

export const countSchema = z
  .number('countInvalid')
  .min(0, 'countNegative')
  .max(MAX_COUNT, 'countTooLarge');

/** Three decimals, so that ten steps of 0.1 reach a target of 1. */
export function roundCount(count: number): number {
  return Math.round(count * 1000) / 1000;
}

export interface NumberSigns {
  decimal: string;
  group: string;
}

/** The zero of each script whose digits a phone keyboard can type. */
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0, 0xff10,
];

const ASCII_SIGNS: Record<string, string> = {
  '٫': '.',
  '٬': ',',
  '．': '.',
  '，': ',',
  '−': '-',
  '’': ' ',
  "'": ' ',
};

/** Digits and number signs of any script, as their ASCII twins. */
export function toAscii(text: string): string {
  return text.replace(/\s/g, ' ').replace(/[^\d., ]/g, (sign) => {
    const code = sign.charCodeAt(0);
    const zero = ZEROS.find((first) => code >= first && code <= first + 9);
    return zero === undefined ? (ASCII_SIGNS[sign] ?? sign) : String(code - zero);
  });
}

/**
 * Reads a number as it is typed in a locale, or NaN. Keypads often offer only the "wrong" decimal
 * sign, so that is taken too, unless it could as well be grouping thousands.
 */
export function parseCount(typed: string, signs: NumberSigns): number {
  const text = toAscii(typed.trim());
  const grouped = /^(-?[1-9]\d{0,2}([., ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/.exec(text);
  if (grouped) {
    const [, whole = '', sign = '', fraction = '0'] = grouped;
    if (sign === ' ' || sign === toAscii(signs.group)) {
      return roundCount(Number(`${whole.split(sign).join('')}.${fraction}`));
    }
    if (sign !== toAscii(signs.decimal)) return NaN;
  }
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(text) ? roundCount(Number(text.replace(',', '.'))) : NaN;
}
