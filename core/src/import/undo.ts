import type { HabitWithEntries } from '../backup/format';
import type { Day } from '../days';
import { nextStamp, NO_MARK, sameMark, type Entry } from '../entry';
import type { Habit } from '../habit';
import { rulesSince } from './demands';
import type { HabitImport } from './importPlan';
import type { Moment } from './preview';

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

function isUntouched(entry: Entry, written: Entry | undefined): boolean {
  return (
    entry.source === 'import' &&
    entry.updatedAt === written?.updatedAt &&
    entry.note === written.note &&
    sameMark(entry, written)
  );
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
 * marked or shared with a crew, and then starts with its first remaining day.
 */
export function undoImport(
  imported: readonly HabitImport[],
  here: readonly HabitWithEntries[],
  { today, now }: Moment,
): HabitUndo[] {
  const byId = new Map(here.map((local) => [local.habit.id, local]));

  return imported.flatMap((step): HabitUndo[] => {
    const local = byId.get(step.habit.id);
    if (!local) return [];
    const { habit, entries } = local;
    const written = new Map(step.entries.map((entry) => [entry.date, entry]));
    const replaced = new Map(step.replaced.map((entry) => [entry.date, entry]));
    const remove: Day[] = [];
    const restore: Entry[] = [];
    let firstKept = Infinity;
    for (const entry of entries) {
      const former = replaced.get(entry.date);
      if (!isUntouched(entry, written.get(entry.date))) {
        const isBlank = sameMark(entry, NO_MARK) && entry.note === '';
        if (!isBlank) firstKept = Math.min(firstKept, entry.date);
      } else if (former) restore.push(former);
      else remove.push(entry.date);
    }

    if (step.change === 'added' && firstKept === Infinity && habit.crewId === null) {
      return [{ habit, change: 'removed', remove, restore }];
    }
    const start = Math.min(firstKept, step.formerStart ?? today);
    if (start <= habit.start || habit.kind === 'challenge') {
      return [{ habit, change: 'kept', remove, restore }];
    }
    return [{ habit: startingOn(habit, start, now), change: 'updated', remove, restore }];
  });
}
