import { sharedFrom, wasMarked, type HabitHere } from '../backup/here';
import { mergeHabits } from '../backup/merge';
import type { Day } from '../days';
import { nextStamp, NO_MARK, sameMark, type Entry } from '../entry';
import type { Habit } from '../habit';
import { isImplied } from './importedEntry';
import { restDaysFor, withRestDays } from './keepStreak';
import type { HabitPreview, Moment } from './preview';

/** What an import writes for one habit. */
export interface HabitImport {
  habit: Habit;
  /** An `updated` habit now starts earlier. A `kept` one need not be written. */
  change: 'added' | 'updated' | 'kept';
  /** The start before the import, or null for an added habit. */
  formerStart: Day | null;
  entries: Entry[];
  /** The entries here that `entries` complete with a mark or a note. */
  replaced: Entry[];
  /** Days where the file differs from what is here, which stays. */
  conflicts: Day[];
  /** The file's days that are left out because a crew shares them. */
  shared: Day[];
}

function differs(entry: Entry, kept: Entry | undefined): boolean {
  if (isImplied(entry)) return false;
  const marksDiffer = !sameMark(entry, NO_MARK) && !sameMark(entry, kept ?? NO_MARK);
  return marksDiffer || (entry.note !== '' && entry.note !== kept?.note);
}

/** Gives a habit here the file's past. `newest` is the file's last day, for any habit. */
export function join(
  local: HabitHere,
  incoming: HabitPreview,
  newest: Day,
  moment: Moment,
): HabitImport[] {
  const here = new Map(local.entries.map((entry) => [entry.date, entry]));
  const { entries: inFile, excused } = incoming.beforeRests;
  const firstShared = sharedFrom(local);
  const entries = inFile.filter(({ date }) => date < firstShared);
  const offered = {
    // As the older of the two, it lends its past and changes nothing else.
    habit: { ...incoming.habit, id: local.habit.id, updatedAt: 0 },
    entries: entries.map((entry) => {
      const own = here.get(entry.date);
      const lendsOnlyNote = wasMarked(own)
        ? own.source !== 'import'
        : own && sameMark(entry, NO_MARK);
      return lendsOnlyNote ? { ...entry, updatedAt: 0 } : entry;
    }),
  };
  return mergeHabits([local], [offered]).map(({ habit, change, entries: later }) => {
    // What a file implies up to today grows by the day, and that alone is no reason to add more.
    const hasNews = change === 'updated' || later.some((it) => !isImplied(it) || it.date < newest);
    const news = hasNews ? later : [];
    const merged = new Map(news.map((entry) => [entry.date, entry]));
    const canRest = (day: Day) => {
      const own = here.get(day);
      const isOpen = !wasMarked(own) || (merged.get(day) ?? own).updatedAt > own.updatedAt;
      return isOpen && day < firstShared && excused.has(day);
    };
    const all = [...local.entries, ...news];
    const rests = hasNews ? restDaysFor(habit, all, canRest, moment.today) : [];
    const noted = rests.flatMap((day) => here.get(day) ?? []);
    const written = withRestDays([...noted, ...news], rests);
    const leftOut = inFile
      .filter((entry) => differs(entry, merged.get(entry.date) ?? here.get(entry.date)))
      .map(({ date }) => date);
    return {
      habit:
        change === 'kept' ? habit : { ...habit, updatedAt: nextStamp(moment.now, habit.updatedAt) },
      change,
      formerStart: local.habit.start,
      entries: written,
      replaced: written.flatMap(({ date }) => here.get(date) ?? []),
      conflicts: leftOut.filter((day) => day < firstShared),
      shared: leftOut.filter((day) => day >= firstShared),
    };
  });
}
