import { toIsoDate, type Day } from '../days';
import { shorten } from './wording';

/** `line` is the row as a spreadsheet numbers it, and null in a file that has no rows. */
export interface Place {
  line: number | null;
  value: string;
}

/** What was left out. docs/import.md explains each code. */
export type SkipCode =
  | 'dateUnreadable'
  | 'dateInFuture'
  | 'valueUnreadable'
  | 'recordUnreadable'
  | 'habitUnreadable'
  | 'habitDeleted'
  | 'markWithoutHabit'
  | 'duplicateDay'
  | 'amountTooLarge'
  | 'column'
  | 'extraCells'
  | 'historyMissing'
  | 'historyAveraged'
  | 'description'
  | 'category'
  | 'reminder';

/** What was changed or guessed to make it fit. */
export type AdjustCode =
  | 'nameMissing'
  | 'nameShortened'
  | 'unitShortened'
  | 'noteShortened'
  | 'scheduleUnknown'
  | 'scheduleRounded'
  | 'targetGuessed'
  | 'targetMadeDaily'
  | 'limitMadeDaily'
  | 'restDaysAdded'
  | 'keptDaysAdded'
  | 'marksEstimated'
  | 'readAsThousands'
  | 'readAsDecimal'
  | 'xReadAsDone'
  | 'xReadAsMissed';

export interface Remark<Code> {
  code: Code;
  count: number;
  /** The first few. */
  places: Place[];
}

const MAX_PLACES = 10;
const MAX_VALUE = 80;

export function placeOf(value: string, line: number | null = null): Place {
  return { line, value: shorten(value, MAX_VALUE) };
}

/** One remark for each code, so that ten thousand bad rows still make a short list. */
export class Remarks<Code> {
  readonly list: Remark<Code>[] = [];

  add(code: Code, value?: string, line: number | null = null): void {
    let remark = this.list.find((known) => known.code === code);
    if (!remark) this.list.push((remark = { code, count: 0, places: [] }));
    remark.count++;
    if (value !== undefined && remark.places.length < MAX_PLACES) {
      remark.places.push(placeOf(value, line));
    }
  }

  addDays(code: Code, days: readonly Day[]): void {
    days.forEach((day, index) => this.add(code, index < MAX_PLACES ? toIsoDate(day) : undefined));
  }
}
