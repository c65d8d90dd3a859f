import type { Day } from './days';
import type { Status } from './entry';

/** One letter a day from `from` on. Days outside the string are unmarked. */
export interface History {
  from: Day;
  letters: string;
}

export const STATUS_LETTERS = {
  full: 'F',
  minimum: 'm',
  rest: 'r',
  missed: 'x',
  unmarked: '.',
} as const satisfies Record<Status, string>;

export const NO_HISTORY: History = { from: 0, letters: '' };

export function statusOn({ from, letters }: History, day: Day): Status {
  switch (letters.charAt(day - from)) {
    case 'F':
      return 'full';
    case 'm':
      return 'minimum';
    case 'r':
      return 'rest';
    case 'x':
      return 'missed';
    default:
      return 'unmarked';
  }
}

/** Lays `part` over a history, which grows at either end as needed. */
export function overlay(history: History, part: History): History {
  if (history.letters === '') return part;
  const from = Math.min(history.from, part.from);
  const at = part.from - from;
  const letters = ('.'.repeat(history.from - from) + history.letters).padEnd(at, '.');
  return {
    from,
    letters: letters.slice(0, at) + part.letters + letters.slice(at + part.letters.length),
  };
}

export function withStatus(history: History, day: Day, status: Status): History {
  return overlay(history, { from: day, letters: STATUS_LETTERS[status] });
}

export function historyOf(entries: readonly { date: Day; status: Status }[]): History {
  if (entries.length === 0) return NO_HISTORY;
  const from = entries.reduce((first, { date }) => Math.min(first, date), Infinity);
  const to = entries.reduce((last, { date }) => Math.max(last, date), from);
  const letters = new Array<string>(to - from + 1).fill('.');
  for (const { date, status } of entries) letters[date - from] = STATUS_LETTERS[status];
  return { from, letters: letters.join('') };
}

export function firstMarkedDay({ from, letters }: History): Day | null {
  const index = letters.search(/[^.]/);
  return index < 0 ? null : from + index;
}

export function hasMarksBefore(history: History, day: Day): boolean {
  return (firstMarkedDay(history) ?? day) < day;
}

export function countMarks({ letters }: History): number {
  return letters.replace(/\./g, '').length;
}
