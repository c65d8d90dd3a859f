import type { Status } from '../../entry';
import type { SourceHabit, SourceMark } from '../sourceHabit';
import { anyNumber, type ReadNumber } from '../table/numbers';
import { markWordOf, unitOf } from '../vocabulary';
import { keyword, remembering } from '../wording';

type Word = NonNullable<ReturnType<typeof markWordOf>>;

/** A word, or a number with perhaps a unit, as in `20 min` or `$5`. */
type Typed = Word | { digits: string; unit: string } | null;

const MAX_MARK_LENGTH = 40;
const AMOUNT = /^(\p{Sc})?(.*\p{Nd})\s*(\p{Sc}|\p{L}[\p{L}\p{M}]*)?\.?$/u;

export function spellMark(text: string): Typed {
  if (text.length > MAX_MARK_LENGTH) return null;
  const word = markWordOf(text);
  if (word) return word;
  const [, currency, digits = '', after = ''] = AMOUNT.exec(text) ?? [];
  return Number.isNaN(anyNumber(digits)) ? null : { digits, unit: currency ?? after };
}

/** An x is a tick, unless it is the only other thing beside a proper one, as in ✓ x ✓ or ○ × ○. */
function meaningOfX(habit: SourceHabit, typed: ReadonlySet<Typed>): Status {
  if (!typed.has('x') || !typed.has('tick')) return 'full';
  const opposed = !typed.has('full') && !typed.has('missed');
  habit.adjusted.add(opposed ? 'xReadAsMissed' : 'xReadAsDone');
  return opposed ? 'missed' : 'full';
}

/** Reads the cells of one habit, given all the `texts` that they hold. */
export function typedMarks(
  habit: SourceHabit,
  texts: Iterable<string>,
  readNumber: ReadNumber,
): (text: string, line: number) => SourceMark {
  const spell = remembering(spellMark);
  // Without an English plural's ending, so that 1 glass and 2 glasses agree.
  const unitKey = remembering((unit) => unitOf(unit) ?? keyword(unit).replace(/e?s+(es)?$|e$/, ''));
  const x = meaningOfX(habit, new Set([...texts].map(spell)));
  return (text, line) => {
    const typed = spell(text);
    if (typed === null) return habit.unreadable(text, line);
    if (typed === 'x') return { status: x };
    if (typeof typed === 'string') return { status: typed === 'tick' ? 'full' : typed };
    if (typed.unit !== '') {
      habit.description.unit ||= typed.unit;
      // One hour among minutes is not one minute, but it is a day done.
      if (unitKey(typed.unit) !== unitKey(habit.description.unit)) {
        return { ...habit.unreadable(text, line), status: 'full' };
      }
    }
    return { amount: readNumber(typed.digits, line) };
  };
}
