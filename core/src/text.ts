import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** The longest emoji sequences take 15 UTF-16 units; a pile of combining marks is refused. */
const UNITS_PER_CHARACTER = 16;

/** Control characters other than tab and line breaks, and halves of surrogate pairs. */
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

/** Length as a person sees it: a flag or an accented letter is one character. */
export function fitsLength(text: string, max: number): boolean {
  if (text.length <= max) return true;
  return text.length <= max * UNITS_PER_CHARACTER && countGraphemes(text) <= max;
}

export function firstCharacter(text: string): string {
  const [first = ''] = splitGraphemes(text);
  return first;
}

/** Typed text that may be empty. Messages are codes, which the app translates. */
export function optionalText(max: number) {
  return z
    .string()
    .trim()
    .refine((text) => fitsLength(text, max), { error: 'textTooLong', abort: true })
    .refine((text) => !UNSTORABLE.test(text), 'textInvalid');
}

export function requiredText(max: number) {
  return optionalText(max).min(1, 'textEmpty');
}
