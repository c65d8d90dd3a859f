import { sameRule } from '../dated';
import { nextStamp, sameMark, type Entry } from '../entry';
import type { Habit } from '../habit';
import type { HabitWithEntries } from './format';
import { sharedFrom, wasMarked, type HabitHere } from './here';
import { mergeHabits, withPastOf } from './merge';

/** What is written for one habit, after the merge, to make it as the snapshot has it. */
export interface HabitRewind {
  habit: Habit;
  change: 'updated' | 'kept';
  entries: Entry[];
  /** It differs in days or rules that a crew shares, and those stay. */
  heldByCrew: boolean;
}

/**
 * Puts back what a merge leaves because it was changed later. It is stamped as a new change, so the
 * file that made the replaced one cannot make it again.
 */
export function rewindHabits(
  here: readonly HabitHere[],
  snapshot: readonly HabitWithEntries[],
  now: number,
): HabitRewind[] {
  const byId = new Map(here.map((local) => [local.habit.id, local]));

  return mergeHabits(here, snapshot).flatMap(({ habit, entries: merged }, index): HabitRewind[] => {
    const [local, then] = [byId.get(habit.id), snapshot[index]];
    if (!local || !then) return [];
    const wanted = setUpAs(habit, then.habit);
    const allowed = habit.crewId === null ? wanted : withRulesOf(habit, wanted);
    let heldByCrew = !sameSetup(wanted, allowed);

    const firstShared = sharedFrom(local);
    const days = new Map([...local.entries, ...merged].map((entry) => [entry.date, entry]));
    const entries: Entry[] = [];
    for (const former of then.entries) {
      const current = days.get(former.date) ?? former;
      const noted = withNoteOf(former, current, now);
      const marked = withMarkOf(former, noted, now);
      const entry = former.date < firstShared ? marked : noted;
      if (entry !== marked) heldByCrew = true;
      if (entry !== current) entries.push(entry);
    }

    if (sameSetup(habit, allowed)) return [{ habit, change: 'kept', entries, heldByCrew }];
    const updatedAt = nextStamp(now, habit.updatedAt);
    return [{ habit: { ...allowed, updatedAt }, change: 'updated', entries, heldByCrew }];
  });
}

function withMarkOf(former: Entry, entry: Entry, now: number): Entry {
  if (!wasMarked(former) || sameMark(former, entry)) return entry;
  const { status, count, source } = former;
  return { ...entry, status, count, source, updatedAt: nextStamp(now, entry.updatedAt) };
}

function withNoteOf({ note, notedAt }: Entry, entry: Entry, now: number): Entry {
  if (note === entry.note || (note === '' && notedAt === undefined)) return entry;
  return { ...entry, note, notedAt: nextStamp(now, entry.notedAt) };
}

/** The other pauses record a lapsed plan or a journey, which going back does not undo. */
function isChosen({ reason }: Habit['pauses'][number]): boolean {
  return reason === 'user' || reason === 'archive';
}

function setUpAs(habit: Habit, former: Habit): Habit {
  const { id, order, crewId } = habit;
  const whole = withPastOf(habit, former);
  const pauses = [...whole.pauses.filter(isChosen), ...habit.pauses.filter((it) => !isChosen(it))];
  return { ...whole, id, order, crewId, pauses };
}

function withRulesOf(shared: Habit, habit: Habit): Habit {
  const { kind, start, end, weekStart, goals, schedules, pauses } = shared;
  return { ...habit, kind, start, end, weekStart, goals, schedules, pauses };
}

/** All that a user sets, as flat records. */
function setupOf({ name, kind, color, start, end, weekStart, ...habit }: Habit): object[] {
  return [
    { name, kind, color, start, end, weekStart, ...habit.health },
    ...[...habit.goals, ...habit.schedules].map(({ from, rule }) => ({ from, ...rule })),
    ...habit.pauses.filter(isChosen),
    ...habit.reminders,
  ];
}

function sameSetup(a: Habit, b: Habit): boolean {
  const [these, those] = [setupOf(a), setupOf(b)];
  return these.length === those.length && these.every((it, at) => sameRule(it, those[at] ?? {}));
}
