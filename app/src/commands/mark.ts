import { instantOf } from '@crews/contract/zones';
import {
  closureOf,
  decideMark,
  nextStamp,
  noteSchema,
  ruleOn,
  sameMark,
  type Day,
  type Entry,
  type MarkAction,
  type Source,
} from '@crews/core';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { Refusal, requireHabit } from './refusal';
import { shareMark } from '../sync/outbox';

export interface MarkRequest {
  habitId: string;
  /** The day that the user saw. */
  day: Day;
  action: MarkAction;
  source?: Source;
  /** The day of the tap, when it is applied later. The edit window is judged by it. */
  tappedOn?: Day;
}

export interface Marked {
  habitId: string;
  tappedOn: Day;
  before: Entry;
  /** The same object as `before` when nothing changed. */
  after: Entry;
}

/** The one way in which a mark is made. */
export async function applyMark(tx: Transaction, request: MarkRequest): Promise<Marked> {
  const { habitId, day, action, source = 'manual', tappedOn = tx.today } = request;
  const habit = requireHabit(tx, habitId);
  const closure = closureOf(habit, day, tappedOn);
  if (closure) throw new Refusal(closure);

  const before = await tx.entry(habitId, day);
  const mark = decideMark(ruleOn(habit.goals, day), before, action);
  if (sameMark(mark, before)) return { habitId, tappedOn, before, after: before };

  // A mark that is applied late is stamped within the day of its tap.
  const tappedAt = tappedOn < tx.today ? instantOf(tappedOn + 1, 0, tx.timeZone) - 1 : tx.now;
  const updatedAt = nextStamp(tappedAt, before.updatedAt);
  const after = { ...before, status: mark.status, count: mark.count, source, updatedAt };
  await tx.putEntries(habitId, [after]);
  shareMark(tx, habit, after);
  return { habitId, tappedOn, before, after };
}

export function markDay(store: Store, request: MarkRequest): Promise<Marked> {
  return store.write((tx) => applyMark(tx, request));
}

export function undoMark(store: Store, { habitId, tappedOn, before }: Marked): Promise<Marked> {
  const action = { type: 'set', mark: before } as const;
  // Undo is no manual clearing: a day that was untouched is left for health data to fill.
  const untouched = before.updatedAt === 0 && store.tracked(habitId).get()?.habit.health;
  const source = untouched ? 'health' : before.source;
  return markDay(store, { habitId, tappedOn, day: before.date, source, action });
}

/** Habit Day's Save. A note can go on any day; a mark obeys the edit window. */
export function saveDay(
  store: Store,
  {
    habitId,
    day,
    action,
    note,
  }: Pick<MarkRequest, 'habitId' | 'day'> & { action?: MarkAction; note?: string },
): Promise<Marked | undefined> {
  return store.write(async (tx) => {
    if (note !== undefined) {
      const entry = await tx.entry(requireHabit(tx, habitId).id, day);
      const notedAt = nextStamp(tx.now, entry.notedAt);
      await tx.putEntries(habitId, [{ ...entry, note: noteSchema.parse(note), notedAt }]);
    }
    return action && applyMark(tx, { habitId, day, action });
  });
}
