import { sharedFrom, type HabitHere } from '../backup/here';
import type { Day } from '../days';
import { blankEntry, nextStamp, NO_MARK, sameMark, type Entry } from '../entry';
import type { Habit } from '../habit';
import { statusOn } from '../history';
import { rulesSince } from './demands';
import { hasImportedMark } from './importedEntry';
import type { Moment } from './preview';
import type { Receipt } from './receipt';

/** What Undo writes for one habit. */
export interface HabitUndo {
  habit: Habit;
  /** A `removed` habit goes with all its entries. An `updated` one starts later again. */
  change: 'removed' | 'updated' | 'kept';
  /** Days whose entries are deleted. */
  remove: Day[];
  /** Entries that are written back. */
  restore: Entry[];
}

/** The mark and the note each go back, unless changed since. Null when nothing is left. */
function takenBack(entry: Entry, replaced: Entry | undefined): Entry | null {
  const [marked, noted] = [!hasImportedMark(entry), entry.notedAt !== undefined];
  if (!marked && !noted) return replaced ?? null;
  const former = replaced ?? blankEntry(entry.date);
  const { status, count, source, updatedAt } = marked ? entry : former;
  return { ...(noted ? entry : former), status, count, source, updatedAt };
}

function startingOn(habit: Habit, start: Day, now: number): Habit {
  return {
    ...habit,
    start,
    goals: rulesSince(habit.goals, start),
    schedules: rulesSince(habit.schedules, start),
    pauses: habit.pauses.filter(({ to }) => (to ?? Infinity) >= start),
    updatedAt: nextStamp(now, habit.updatedAt),
  };
}

/**
 * Takes back what an import wrote and nobody has touched since. An added habit stays if it has been
 * marked, noted or shared with a crew, and then starts with its first remaining day.
 */
export function undoImport(
  receipts: readonly Receipt[],
  here: readonly HabitHere[],
  { today, now }: Moment,
): HabitUndo[] {
  const byId = new Map(here.map((local) => [local.habit.id, local]));

  return receipts.flatMap(({ habitId, formerStart, written, replaced }): HabitUndo[] => {
    const local = byId.get(habitId);
    if (!local) return [];
    const { habit, entries } = local;
    const firstShared = sharedFrom(local, formerStart ?? habit.start);
    const former = new Map(replaced.map((entry) => [entry.date, entry]));
    const remove: Day[] = [];
    const restore: Entry[] = [];
    let firstKept = Infinity;
    for (const entry of entries) {
      const { date } = entry;
      const wasWritten = date < firstShared && statusOn(written, date) === 'full';
      const kept = wasWritten ? takenBack(entry, former.get(date)) : entry;
      if (!kept) remove.push(date);
      else if (wasWritten) restore.push(kept);
      if (kept && !(sameMark(kept, NO_MARK) && kept.note === '')) {
        firstKept = Math.min(firstKept, date);
      }
    }

    if (formerStart === null && firstKept === Infinity && habit.crewId === null) {
      return [{ habit, change: 'removed', remove, restore }];
    }
    const start = Math.min(firstKept, firstShared, formerStart ?? today);
    if (start <= habit.start || habit.kind === 'challenge') {
      return [{ habit, change: 'kept', remove, restore }];
    }
    return [{ habit: startingOn(habit, start, now), change: 'updated', remove, restore }];
  });
}
