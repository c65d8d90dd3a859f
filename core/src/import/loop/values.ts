import type { Day } from '../../days';
import type { Reading } from '../reading';
import type { Description, SourceHabit, SourceMark } from '../sourceHabit';
import type { DatedRow } from '../table/datedRows';
import { wholeNumber } from '../table/numbers';
import { cellOf } from '../table/table';
import { keyword, remembering } from '../wording';

/** Loop's codes for a day. Anything greater is an amount in thousandths. */
export const CODES = { unknown: -1, no: 0, yesauto: 1, yesmanual: 2, skip: 3 };
const WORDS = new Map(Object.entries(CODES));

/** A code or an amount as a CSV file spells it, or NaN. */
export function loopValueOf(text: string): number {
  return WORDS.get(keyword(text)) ?? wholeNumber(text);
}

/** A yes/no habit has `numeric` off, and its target and unit are leftovers. */
export function addLoopHabit(found: Description, numeric: boolean, reading: Reading): SourceHabit {
  const { target, times, days } = found.demand ?? {};
  if (!numeric) {
    return reading.addHabit({ ...found, unit: null, atMost: false, demand: { times, days } });
  }
  // Loop's target is for the whole period. A share of a limit would turn allowed days into slips.
  const spansDays = Boolean(target) && (days ?? 1) > 1;
  const daily = spansDays && !found.atMost ? (target ?? 0) / (days ?? 1) : target;
  const habit = reading.addHabit({ ...found, demand: { target: daily, times, days } });
  if (spansDays) {
    habit.adjusted.add(found.atMost ? 'limitMadeDaily' : 'targetMadeDaily', `${target}/${days}`);
  }
  return habit;
}

export function loopMark(
  habit: SourceHabit,
  numeric: boolean,
  day: Day,
  value: number,
): SourceMark {
  switch (value) {
    case CODES.unknown:
      return {};
    case CODES.yesauto:
      // No completion: Loop fills these in on the days that the frequency lets off.
      habit.excused.add(day);
      return {};
    case CODES.yesmanual:
      return { status: 'full' };
    case CODES.skip:
      return { status: 'rest' };
    default:
      if (numeric) return { amount: value / 1000 };
      return value === CODES.no ? { status: 'missed' } : habit.unreadable(String(value));
  }
}

/** Records one column of a CSV file. Where `numeric` is not stated, an amount gives it away. */
export async function recordLoopColumn(
  habit: SourceHabit,
  rows: readonly DatedRow[],
  { values, notes = -1, numeric }: { values: number; notes?: number; numeric?: boolean },
  { progress }: Reading,
): Promise<void> {
  const read = remembering(loopValueOf);
  const counted = numeric ?? rows.some((row) => read(cellOf(row, values)) > CODES.skip);
  await progress.each(rows, (row) => {
    const text = cellOf(row, values);
    const value = text === '' ? CODES.unknown : read(text);
    const mark = Number.isNaN(value)
      ? habit.unreadable(text, row.line)
      : loopMark(habit, counted, row.day, value);
    habit.record(row.day, mark, notes < 0 ? '' : cellOf(row, notes), row.line);
  });
}
