import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { fitsLength } from '../text';

/** Far more than any name holds. Normalising a pile of accents takes quadratic time. */
const MAX_NORMALISED = 1000;

/** Without the characters that no name or note may hold. */
export function storable(text: string): string {
  return text.replace(/[^\P{Cc}\t\n\r]|\p{Cs}/gu, '').trim();
}

export function oneLine(text: string): string {
  return storable(text.slice(0, MAX_NORMALISED)).normalize('NFC').replace(/\s+/g, ' ');
}

/** Cuts between characters as a person sees them, and ends with an ellipsis. */
export function shorten(text: string, max: number): string {
  if (fitsLength(text, max)) return text;
  const kept: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (kept.length === max - 1 || !fitsLength(character, 1)) break;
    kept.push(character);
  }
  return `${kept.join('').trimEnd()}…`;
}

/** Equal for two spellings of one habit's name. */
export function nameKey(name: string): string {
  return oneLine(name).toLowerCase();
}

/** A heading or keyword without its case, accents, width, spacing and punctuation. */
export function keyword(text: string): string {
  return text
    .slice(0, MAX_NORMALISED)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(/[\s_.!?:–—-]|\p{M}|\p{Cf}|\p{Emoji_Modifier}/gu, '');
}

const MAX_REMEMBERED = 20_000;

/** Cells repeat, so most of a file is read by looking up an earlier answer. */
export function remembering<Value>(read: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    let value = known.get(text);
    if (value === undefined) {
      value = read(text);
      if (known.size < MAX_REMEMBERED) known.set(text, value);
    }
    return value;
  };
}
