import type { Entry } from '../entry';

/** Without case, accents or width. Turkish has a dotless i, whose capital is the plain I. */
function fold(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replace(/ı/g, 'i');
}

function termsOf(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}

/** Folds the notes once, and returns a search for those with every word of a query, newest first. */
export function noteSearch(entries: readonly Entry[]): (query: string) => Entry[] {
  const notes = entries.filter(({ note }) => note !== '').reverse();
  let folded: string[] | undefined;
  return (query) => {
    const terms = termsOf(query);
    if (terms.length === 0) return notes;
    folded ??= notes.map(({ note }) => fold(note));
    return notes.filter((_, index) => terms.every((term) => folded?.[index]?.includes(term)));
  };
}

/** A note in pieces, of which every second one is a word that the query found. */
export function splitAtMatches(note: string, query: string): string[] {
  const terms = termsOf(query);
  if (terms.length === 0) return [note];
  const pieces = [];
  let end = 0;
  for (const { 0: word, index } of note.matchAll(/[^\s\p{P}]+/gu)) {
    if (!terms.some((term) => fold(word).includes(term))) continue;
    pieces.push(note.slice(end, index), word);
    end = index + word.length;
  }
  return [...pieces, note.slice(end)];
}
