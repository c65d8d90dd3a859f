import { calendarDate, dayOf, type Day } from '../days';
import { Progress, type OnProgress } from './progress';
import { checkLimit, IMPORT_LIMITS, type Answers } from './refusals';
import { Remarks, type AdjustCode, type SkipCode } from './remarks';
import { SourceHabit, type Description } from './sourceHabit';

/** One pass over one file: what each format's reader is given, and what it has found. */
export class Reading {
  readonly today: Day;
  readonly oldestAllowed: Day;
  readonly answers: Answers;
  readonly progress: Progress;
  readonly habits: SourceHabit[] = [];
  readonly skipped = new Remarks<SkipCode>();
  readonly adjusted = new Remarks<AdjustCode>();
  /** The newest day with a record, which is as close as most files come to saying their age. */
  newest: Day = -Infinity;
  private readonly groups = new Map<string, SourceHabit>();
  private marks = 0;

  constructor(today: Day, answers: Answers, onProgress: OnProgress | undefined) {
    const { year, month, date } = calendarDate(today);
    this.today = today;
    this.oldestAllowed = dayOf(year - IMPORT_LIMITS.tooManyYears, month, date);
    this.answers = answers;
    this.progress = new Progress(onProgress);
  }

  addHabit(description: Description): SourceHabit {
    checkLimit('tooManyHabits', this.habits.length + 1);
    const habit = new SourceHabit(description, this);
    this.habits.push(habit);
    return habit;
  }

  /** For files with a row per mark, where a habit's first row introduces it. */
  habitOf(group: string, describe: () => Description): SourceHabit {
    let habit = this.groups.get(group);
    if (!habit) this.groups.set(group, (habit = this.addHabit(describe())));
    return habit;
  }

  countMarks(added: number): void {
    checkLimit('tooManyMarks', (this.marks += added));
  }
}
