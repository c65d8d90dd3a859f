import { MAX_COUNT, roundCount } from '../counts';
import { latestChange, ruleOn, withRule, type Dated } from '../dated';
import { dayOf, toIsoDate, type Day } from '../days';
import { MAX_NOTE, NO_MARK, sameMark, type Entry, type Mark, type Status } from '../entry';
import type { HabitColor } from '../habit';
import type { Setup } from './csvExport';
import { importedEntry } from './importedEntry';
import type { Reading } from './reading';
import { checkLimit, IMPORT_LIMITS, refuse } from './refusals';
import { placeOf, Remarks, type AdjustCode, type SkipCode } from './remarks';
import { shorten, storable } from './wording';

/** What the old app asked for: `target` a day (0 for none), on `times` days out of `days`. */
export interface Demand {
  target: number;
  times: number;
  days: number;
}

/** Any field may be absent or null, as it is in the files. */
type Sparse<Fields> = { [Key in keyof Fields]?: Fields[Key] | null };

export type Description = Sparse<{
  name: string;
  /** Tells the habit apart in every later export. Without one, its name has to. */
  key: string;
  color: HabitColor;
  archived: boolean;
  unit: string;
  /** The target is a limit, which makes this a break habit. */
  atMost: boolean;
  demand: Sparse<Demand>;
  /** The old app judges a week or month only once it is over. */
  judgedAtPeriodEnd: boolean;
  /** The old app writes down every miss, so a day with no record was not due. */
  recordsMisses: boolean;
  /** What the habit had in the old app that has no place here. */
  extras: Sparse<Record<'description' | 'category' | 'reminder', string | boolean>>;
}>;

/** With no status, the amount is judged against the day's target. */
export interface SourceMark {
  status?: Status;
  amount?: number | null;
}

const RANKS: Record<Status, number> = { unmarked: 0, missed: 1, rest: 2, minimum: 3, full: 4 };

/** A phone that lost its clock dates marks in 1970, and one of those must not refuse the file. */
const LOST_CLOCK = { from: dayOf(1969, 12, 31), to: dayOf(1970, 12, 31) };

function demandOf({ target, times, days }: Sparse<Demand>): Demand {
  const whole = (value?: number | null) => Math.min(MAX_COUNT, Math.max(1, Math.round(value || 1)));
  return {
    target: Math.min(MAX_COUNT, Math.max(0, roundCount(target || 0))),
    times: whole(times),
    days: whole(days),
  };
}

function isBetter(mark: Mark, than: Mark): boolean {
  return (RANKS[mark.status] - RANKS[than.status] || (mark.count ?? 0) - (than.count ?? 0)) > 0;
}

/** A habit as the old app kept it. The rules that hold for every format's marks are here. */
export class SourceHabit {
  readonly description: Description;
  readonly entries = new Map<Day, Entry>();
  /** Days that the old app did not hold against the streak. */
  readonly excused = new Set<Day>();
  /** Days that the file calls done, whatever their amount. */
  readonly ticked = new Set<Day>();
  readonly skipped = new Remarks<SkipCode>();
  readonly adjusted = new Remarks<AdjustCode>();
  demands: Dated<Demand>;
  /** Only this app's own CSV has one. */
  setup: Setup | null = null;
  private readonly reading: Reading;
  private changes = 0;

  constructor(description: Description, reading: Reading) {
    this.description = description;
    this.reading = reading;
    this.demands = [{ from: -Infinity, rule: demandOf(description.demand ?? {}) }];
    for (const code of ['description', 'category', 'reminder'] as const) {
      const extra = description.extras?.[code];
      if (extra) this.skipped.add(code, extra === true ? undefined : extra);
    }
  }

  /** Changes come oldest first, each before the marks that it judges. */
  demandFrom(day: Day, demand: Sparse<Demand>): void {
    const rule = demandOf(demand);
    const { target, times, days } = latestChange(this.demands).rule;
    if (rule.target === target && rule.times === times && rule.days === days) return;
    checkLimit('tooManyGoalChanges', ++this.changes);
    this.demands = withRule(this.demands, Math.min(day, this.reading.today), rule);
  }

  record(day: Day, source: SourceMark, note?: string | null, line: number | null = null): void {
    const mark = this.judge(day, source, line);
    const text = note ? storable(note) : '';
    if ((sameMark(mark, NO_MARK) && text === '') || !this.accepts(day, line)) return;
    if (source.status === 'full') this.ticked.add(day);
    const earlier = this.entries.get(day);
    if (!earlier) this.reading.countMarks(1);
    else if (!sameMark(earlier, mark) && RANKS[earlier.status] > 0 && RANKS[mark.status] > 0) {
      this.skipped.add('duplicateDay', toIsoDate(day), line);
    }
    const kept = text === '' ? (earlier?.note ?? '') : this.fitNote(day, earlier?.note, text, line);
    const best = earlier && !isBetter(mark, earlier) ? earlier : mark;
    this.entries.set(day, importedEntry(day, best, kept));
    if (day > this.reading.newest) this.reading.newest = day;
  }

  /** Lists a value that means nothing, and gives a mark that leaves room for the day's note. */
  unreadable(value: string, line: number | null = null): SourceMark {
    this.skipped.add('valueUnreadable', value, line);
    return {};
  }

  private fitNote(
    day: Day,
    earlier: string | undefined,
    text: string,
    line: number | null,
  ): string {
    if (earlier?.includes(text)) return earlier;
    const whole = earlier ? `${earlier}\n${text}` : text;
    const fitted = earlier && earlier.length >= MAX_NOTE - 1 ? earlier : shorten(whole, MAX_NOTE);
    if (fitted !== whole) this.adjusted.add('noteShortened', toIsoDate(day), line);
    return fitted;
  }

  private accepts(day: Day, line: number | null): boolean {
    // Tomorrow may have begun where the file was written.
    if (day > this.reading.today + 1) this.skipped.add('dateInFuture', toIsoDate(day), line);
    else if (day >= this.reading.oldestAllowed) return true;
    else if (day >= LOST_CLOCK.from && day <= LOST_CLOCK.to) {
      this.skipped.add('dateUnreadable', toIsoDate(day), line);
    } else {
      const limit = IMPORT_LIMITS.tooManyYears;
      refuse({ code: 'tooManyYears', limit, ...placeOf(toIsoDate(day), line) });
    }
    return false;
  }

  private judge(day: Day, { status, amount = null }: SourceMark, line: number | null): Mark {
    if (amount !== null && amount < 0) this.unreadable(String(amount), line);
    if (amount === null || amount < 0) return { status: status ?? 'unmarked', count: null };
    const count = roundCount(amount);
    if (count > MAX_COUNT) this.skipped.add('amountTooLarge', String(amount), line);
    return { status: status ?? this.statusOf(day, count), count: count > MAX_COUNT ? null : count };
  }

  private statusOf(day: Day, count: number): Status {
    const { target } = ruleOn(this.demands, day);
    if (this.description.atMost) return count <= target ? 'full' : 'missed';
    if (count === 0) return 'missed';
    return count >= target ? 'full' : 'minimum';
  }
}
