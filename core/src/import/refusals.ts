import type { Day } from '../days';
import type { Place } from './remarks';

const MEGABYTE = 1024 * 1024;

/** Each limit, under the code of its refusal. Fifty habits over ten years make 182,500 marks. */
export const IMPORT_LIMITS = {
  tooManyBytes: 50 * MEGABYTE,
  tooManyUnpackedBytes: 50 * MEGABYTE,
  tooManyHabits: 500,
  tooManyMarks: 1_000_000,
  /** For one habit. */
  tooManyGoalChanges: 500,
  /** From the oldest mark to today. */
  tooManyYears: 40,
};

type SizeLimit = Exclude<keyof typeof IMPORT_LIMITS, 'tooManyYears'>;

export type Refusal =
  | { code: 'empty' | 'unrecognised' | 'notUtf8' | 'noHabits' | 'clockWrong' }
  | { code: 'damagedJson' | 'damagedZip' | 'damagedDatabase' }
  /** This app's own JSON export, which Restore reads. */
  | { code: 'useRestore' }
  /** An Excel, Numbers or OpenDocument workbook. */
  | { code: 'saveAsCsv' }
  /** A file out of Loop's zip that means nothing alone. */
  | { code: 'useWholeZip' }
  | ({ code: 'brokenRow' | 'columnMissing' | 'columnsUnclear' | 'nothingReadable' } & Place)
  | { code: SizeLimit; limit: number }
  | ({ code: 'tooManyYears'; limit: number } & Place);

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The code of a question is the key of its answer. */
export type Question =
  | ({ code: 'dateOrder'; options: { answer: DateOrder; day: Day | null }[] } & Place)
  /** Bare numbers, which may be Loop's codes (2 is a tick, 1 is not) or someone's counts. */
  | { code: 'fromLoop' };

export interface Answers {
  dateOrder?: DateOrder;
  fromLoop?: boolean;
}

/** Ends a reading from any depth. `readImport` turns it into its result. */
export class Halt extends Error {
  readonly result: { refusal: Refusal } | { question: Question };

  constructor(result: Halt['result']) {
    super('The import cannot go on');
    this.result = result;
  }
}

export function refuse(refusal: Refusal): never {
  throw new Halt({ refusal });
}

export function ask(question: Question): never {
  throw new Halt({ question });
}

export function checkLimit(code: SizeLimit, size: number): void {
  if (size > IMPORT_LIMITS[code]) refuse({ code, limit: IMPORT_LIMITS[code] });
}
