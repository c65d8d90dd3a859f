import { z } from 'zod';
import { defineSlot } from '../store/records';

export const PAPER_NAMES = ['a4', 'letter'] as const;
export type PaperName = (typeof PAPER_NAMES)[number];

/** In points. */
export const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} satisfies Record<PaperName, object>;

/** Null until the user chooses. */
export const CHOSEN_PAPER = defineSlot('paper', z.enum(PAPER_NAMES).nullable(), null);

/** The countries that print on Letter, by Unicode's CLDR. */
const LETTER_REGION = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)\b/;

export function usualPaper(locale: string): PaperName {
  return LETTER_REGION.test(locale) ? 'letter' : 'a4';
}
