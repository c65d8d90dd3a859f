import { continueWith } from '../dated';
import { blankEntry, NO_MARK, sameMark, type Entry } from '../entry';
import { nextOrder, type Habit } from '../habit';
import { DEFAULT_SETTINGS, type Settings } from '../settings';
import type { HabitWithEntries } from './format';
import { pausesBefore } from '../pauses';

/** What a restore writes for one habit. */
export interface HabitMerge {
  habit: Habit;
  change: 'added' | 'updated' | 'kept';
  /** Only those that are missing here, or later than the ones here. */
  entries: Entry[];
}

/** Matches by habit id, then by crew. The later habit and the later mark win; nothing is removed. */
export function mergeHabits(
  here: readonly HabitWithEntries[],
  incoming: readonly HabitWithEntries[],
): HabitMerge[] {
  const byId = new Map(here.map((local) => [local.habit.id, local]));
  const byCrew = new Map(here.map((local) => [local.habit.crewId, local]));
  const incomingIds = new Set(incoming.map(({ habit }) => habit.id));
  // New habits go last, so that those in use stay within the plan's limit.
  const firstOrder = nextOrder(here.map(({ habit }) => habit));

  return incoming.map(({ habit, entries }): HabitMerge => {
    const crewTwin = habit.crewId === null ? undefined : byCrew.get(habit.crewId);
    const freeTwin = crewTwin && !incomingIds.has(crewTwin.habit.id) ? crewTwin : undefined;
    const local = byId.get(habit.id) ?? freeTwin;
    if (!local) {
      const crewId = crewTwin ? null : habit.crewId;
      return {
        habit: { ...habit, crewId, order: firstOrder + habit.order },
        change: 'added',
        entries,
      };
    }
    const known = new Map(local.entries.map((entry) => [entry.date, entry]));
    const merged = mergeHabit(local.habit, habit);
    return {
      habit: merged,
      change: merged === local.habit ? 'kept' : 'updated',
      entries: entries.flatMap((entry) => mergeEntry(known.get(entry.date), entry) ?? []),
    };
  });
}

/** The days that a merge only adds to, and those on which it changes or clears a mark or a note. */
export function countDays(here: readonly HabitWithEntries[], merges: readonly HabitMerge[]) {
  const byId = new Map(here.map(({ habit, entries }) => [habit.id, entries]));
  let [addedDays, changedDays] = [0, 0];
  for (const { habit, entries } of merges) {
    const known = new Map(byId.get(habit.id)?.map((entry) => [entry.date, entry]));
    for (const entry of entries) {
      const before = known.get(entry.date) ?? blankEntry(entry.date);
      const [newMark, newNote] = [!sameMark(before, entry), before.note !== entry.note];
      if ((newMark && !sameMark(before, NO_MARK)) || (newNote && before.note !== '')) changedDays++;
      else if (newMark || newNote) addedDays++;
    }
  }
  return { days: addedDays, changedDays };
}

/** Null when the incoming entry has nothing later to offer. */
function mergeEntry(local: Entry | undefined, incoming: Entry): Entry | null {
  if (!local) return incoming;
  const noteStamp = ({ note, notedAt }: Entry) => notedAt ?? (note === '' ? -1 : 0);
  const marked = incoming.updatedAt > local.updatedAt ? incoming : local;
  const noted = noteStamp(incoming) > noteStamp(local) ? incoming : local;
  if (marked === local && noted === local) return null;
  const { status, count, source, updatedAt } = marked;
  return { ...noted, status, count, source, updatedAt };
}

function mergeHabit(local: Habit, incoming: Habit): Habit {
  const { id, order, crewId } = local;
  return incoming.updatedAt > local.updatedAt
    ? withPastOf(local, { ...incoming, id, order, crewId })
    : withPastOf(incoming, local);
}

/** A crew habit that came from the server starts at the join; a backup knows the time before. */
export function withPastOf(older: Habit, habit: Habit): Habit {
  if (older.start >= habit.start) return habit;
  return {
    ...habit,
    start: older.start,
    goals: continueWith(older.goals, habit.goals, habit.start),
    schedules: continueWith(older.schedules, habit.schedules, habit.start),
    pauses: [...pausesBefore(older.pauses, habit.start), ...habit.pauses],
  };
}

/** A choice made on this phone stays; the file fills in what is still at its default. */
export function mergeSettings(here: Settings, incoming: Settings): Settings {
  const chosen = Object.entries(here).filter(
    ([key, value]) => value !== DEFAULT_SETTINGS[key as keyof Settings],
  );
  return { ...incoming, ...Object.fromEntries(chosen) };
}
