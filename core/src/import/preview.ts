import { v5 as uuidFromName } from 'uuid';
import type { HabitWithEntries } from '../backup/format';
import type { Day, Weekday } from '../days';
import { showedUp, type Entry } from '../entry';
import { freshColor, habitSchema, MAX_HABIT_NAME, type Habit } from '../habit';
import { historyOf } from '../history';
import { streakOf, type Streak } from '../streak';
import type { Setup } from './csvExport';
import { goalsOf, isCounted, schedulesOf } from './demands';
import { byDate, isImplied } from './importedEntry';
import { excusedDays, restDaysFor, withRestDays } from './keepStreak';
import type { Reading } from './reading';
import type { AdjustCode, Remark, SkipCode } from './remarks';
import type { SourceHabit } from './sourceHabit';
import { nameKey, oneLine, shorten, storable } from './wording';

export type ImportFormat =
  | 'loopBackup'
  | 'loopZip'
  | 'loopCheckmarks'
  | 'habitBull'
  | 'habitKit'
  | 'streaks'
  | 'tableHabit'
  | 'habo'
  | 'beaver'
  | 'habitica'
  | 'crewsCsv'
  | 'spreadsheet';

interface Remarked {
  skipped: Remark<SkipCode>[];
  adjusted: Remark<AdjustCode>[];
}

export interface HabitPreview extends HabitWithEntries, Remarked {
  /** The full and minimum days that the file records. */
  completedDays: number;
  /** The first and last day that the file says anything about. */
  first: Day | null;
  last: Day | null;
  streak: Streak;
  /** For `planImport`, since a habit that is here already may need its rest days elsewhere. */
  beforeRests: { entries: Entry[]; excused: ReadonlySet<Day> };
  /** What the file does not state, and a habit that is here already can lend. */
  lacks: { unit: boolean; target: boolean };
  /** The days that are full under any target. */
  ticked: ReadonlySet<Day>;
}

/** Its own remarks are those that concern no one habit. */
export interface ImportPreview extends Remarked {
  format: ImportFormat;
  habits: HabitPreview[];
}

export interface Moment {
  today: Day;
  now: number;
}

type Birth = Pick<Habit, 'id' | 'order' | 'color' | 'weekStart' | 'createdAt'>;

const ID_NAMESPACE = '0c3f6f0e-7d0b-4c56-9a53-5f1f4d1e8b27';
const MAX_KEY = 200;

/** The same habit gets the same id from every export, so it is found again after a rename here. */
function idMaker(format: ImportFormat): (source: SourceHabit) => string {
  const repeats = new Map<string, number>();
  return ({ description }) => {
    const key = shorten(description.key || nameKey(description.name ?? ''), MAX_KEY);
    const repeat = repeats.get(key) ?? 0;
    repeats.set(key, repeat + 1);
    const isOwnId = format === 'crewsCsv' && habitSchema.shape.id.safeParse(key).success;
    if (isOwnId && repeat === 0) return key;
    return uuidFromName(JSON.stringify([format, key, repeat]), ID_NAMESPACE);
  };
}

function nameOf(source: SourceHabit, order: number): string {
  const whole = (source.setup ? storable : oneLine)(source.description.name ?? '');
  const name = shorten(whole, MAX_HABIT_NAME);
  if (name !== whole) source.adjusted.add('nameShortened', whole);
  if (name === '') source.adjusted.add('nameMissing');
  return name || `#${order + 1}`;
}

function setupOf(
  source: SourceHabit,
  entries: readonly Entry[],
  done: readonly Day[],
  { color, weekStart }: Birth,
  today: Day,
): Setup {
  const { atMost, archived } = source.description;
  const start = Math.min(entries[0]?.date ?? today, today);
  // No file says when a habit was archived. Its marks end about then.
  const putAway = Math.min((entries[entries.length - 1]?.date ?? today) + 1, today);
  return {
    kind: atMost ? 'break' : 'build',
    color: source.description.color ?? color,
    start,
    end: null,
    weekStart,
    goals: goalsOf(source, entries, start),
    schedules: schedulesOf(source, done, start, weekStart),
    pauses: archived ? [{ from: putAway, to: null, reason: 'archive' }] : [],
    reminders: [],
  };
}

function lacksOf({ setup, description, demands }: SourceHabit, onlyTicks: boolean) {
  if (setup) return { unit: false, target: false };
  const hasTarget = description.atMost || demands.some(({ rule }) => rule.target > 0);
  return { unit: !description.unit, target: onlyTicks || !hasTarget };
}

function previewHabit(source: SourceHabit, birth: Birth, reading: Reading): HabitPreview {
  const { today } = reading;
  const found = [...source.entries.values()].sort(byDate);
  const onlyTicks = !source.setup && !isCounted(source, found);
  if (onlyTicks) for (const entry of found) entry.count = null;
  const recorded = found.filter((entry) => !isImplied(entry));
  const done = recorded.filter(({ status }) => showedUp(status)).map(({ date }) => date);
  const habit: Habit = {
    ...birth,
    name: nameOf(source, birth.order),
    ...(source.setup ?? setupOf(source, found, done, birth, today)),
    health: null,
    crewId: null,
    updatedAt: birth.createdAt,
  };

  const excused = excusedDays(source, done, reading);
  const rests = excused.size > 0 ? restDaysFor(habit, found, (day) => excused.has(day), today) : [];
  reading.countMarks(rests.length);
  source.adjusted.addDays('restDaysAdded', rests);
  const entries = withRestDays(found, rests);
  return {
    habit,
    entries,
    completedDays: done.length,
    first: recorded[0]?.date ?? null,
    last: recorded[recorded.length - 1]?.date ?? null,
    streak: streakOf(habit, historyOf(entries), today),
    beforeRests: { entries: found, excused },
    lacks: lacksOf(source, onlyTicks),
    ticked: source.ticked,
    skipped: source.skipped.list,
    adjusted: source.adjusted.list,
  };
}

export async function previewOf(
  format: ImportFormat,
  reading: Reading,
  now: number,
  weekStart: Weekday,
): Promise<ImportPreview> {
  // Even a habit with few marks may have years of days to walk.
  const workOf = ({ entries }: SourceHabit) => Math.max(entries.size, 500);
  const work = reading.habits.reduce((sum, source) => sum + workOf(source), 0);
  reading.progress.begin('habits', work);
  const habits: HabitPreview[] = [];
  const idOf = idMaker(format);
  for (const source of reading.habits) {
    const color = freshColor(habits.map(({ habit }) => habit));
    const birth = { id: idOf(source), order: habits.length, color, weekStart, createdAt: now };
    habits.push(previewHabit(source, birth, reading));
    await reading.progress.spend(workOf(source));
  }
  return { format, habits, skipped: reading.skipped.list, adjusted: reading.adjusted.list };
}
