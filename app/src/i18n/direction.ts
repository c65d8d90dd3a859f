export type Direction = 'ltr' | 'rtl';

/** Hebrew, Arabic and their neighbours. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Both keep their order anyway, and a chat app would take a mark for part of the link. */
const NUMBER_OR_LINK = /^([\d\s.,]*|https?:\S+)$/;

export function directionOf(text: string): Direction {
  return RIGHT_TO_LEFT.test(text) ? 'rtl' : 'ltr';
}

/** Puts text that runs against its surroundings between Unicode's isolates, to keep its order. */
export function setApart(text: string, around: Direction): string {
  return directionOf(text) === around || NUMBER_OR_LINK.test(text) ? text : `\u2068${text}\u2069`;
}

/** For what was copied out of a sentence. */
export function withoutIsolates(text: string): string {
  return text.replace(/[\u2068\u2069]/g, '');
}
