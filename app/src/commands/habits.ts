import {
  canBecome,
  editHabit,
  hasEnded,
  hasFreeSlot,
  isClockWrong,
  newHabit,
  nextOrder,
  nextStamp,
  pauseHabit,
  regrade,
  resumeHabit,
  ruleOn,
  runningPause,
  sameRule,
  takesSlot,
  closureOf,
  type Day,
  type Draft,
  type Habit,
  type Weekday,
} from '@crews/core';
import type { Reader, Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { applyMark } from './mark';
import { keepWithinPlan, PLAN } from './plan';
import { Refusal, requireHabit } from './refusal';
import { quitCrew } from '../sync/unlink';

/** Changes to habits are dated from today, so a wrong clock would rewrite their past. */
export function changeHabits<Result>(
  store: Store,
  change: (tx: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  return store.write(async (tx) => {
    if (isClockWrong(tx.today)) throw new Refusal('clockWrong');
    const result = await change(tx);
    keepWithinPlan(tx);
    return result;
  });
}

/** Stores a change that the user made, stamped so that it wins over older backups. */
export function putEdited(tx: Transaction, habit: Habit): void {
  tx.putHabit({ ...habit, updatedAt: nextStamp(tx.now, habit.updatedAt) });
}

export function requireFreeSlot(tx: Reader): void {
  if (!hasFreeSlot(tx.habits(), tx.slot(PLAN), tx.today)) throw new Refusal('noFreeSlot');
}

export function addHabit(
  store: Store,
  draft: Draft,
  id: string,
  weekStart: Weekday,
): Promise<void> {
  return changeHabits(store, (tx) => {
    requireFreeSlot(tx);
    const order = nextOrder(tx.habits());
    tx.putHabit(newHabit(draft, { id, order, weekStart, start: tx.today, now: tx.now }));
  });
}

/** Stores new rules for a habit, and judges today's mark by them. */
export async function putRules(tx: Transaction, habit: Habit): Promise<void> {
  const { today } = tx;
  const before = ruleOn(requireHabit(tx, habit.id).goals, today);
  const after = ruleOn(habit.goals, today);
  putEdited(tx, habit);
  if (sameRule(before, after) || closureOf(habit, today, today)) return;
  const entry = await tx.entry(habit.id, today);
  const action = { type: 'set', mark: regrade(entry, before, after) } as const;
  await applyMark(tx, { habitId: habit.id, day: today, source: entry.source, action });
}

export function updateHabit(store: Store, id: string, draft: Draft): Promise<void> {
  return changeHabits(store, (tx) => {
    const [habit, marks] = [requireHabit(tx, id), tx.history(id)];
    if (hasEnded(habit, tx.today)) throw new Refusal('completed');
    if (!canBecome(habit, draft.kind, marks, tx.today)) throw new Refusal('kindSettled');
    const edited = editHabit(habit, draft, marks, tx.today);
    // A crew's rules change only through its admin.
    const { kind, end, goals, schedules } = habit.crewId ? habit : edited;
    return putRules(tx, { ...edited, kind, end, goals, schedules });
  });
}

/** `until` is the last paused day; null pauses until the user resumes. */
export function pauseHabits(
  store: Store,
  ids: readonly string[],
  until: Day | null,
): Promise<void> {
  return changeHabits(store, (tx) => {
    if (until !== null && until < tx.today) throw new Refusal('endInPast');
    for (const id of ids) putEdited(tx, pauseHabit(requireHabit(tx, id), 'user', tx.today, until));
  });
}

export function resumeHabits(store: Store, ids: readonly string[]): Promise<void> {
  return changeHabits(store, (tx) => {
    for (const habit of ids.map((id) => requireHabit(tx, id))) {
      if (runningPause(habit.pauses, 'user', tx.today)) {
        putEdited(tx, resumeHabit(habit, 'user', tx.today));
      }
    }
  });
}

function leaveItsCrew(tx: Transaction, id: string): void {
  const { crewId } = requireHabit(tx, id);
  if (crewId) quitCrew(tx, crewId, 'leaveCrew');
}

export function archiveHabit(store: Store, id: string): Promise<void> {
  return changeHabits(store, (tx) => {
    leaveItsCrew(tx, id);
    putEdited(tx, pauseHabit(requireHabit(tx, id), 'archive', tx.today, null));
  });
}

export function unarchiveHabit(store: Store, id: string): Promise<void> {
  return changeHabits(store, (tx) => {
    const habit = resumeHabit(requireHabit(tx, id), 'archive', tx.today);
    if (takesSlot(habit, tx.today)) requireFreeSlot(tx);
    putEdited(tx, { ...habit, order: nextOrder(tx.habits()) });
  });
}

export function deleteHabit(store: Store, id: string): Promise<void> {
  return changeHabits(store, (tx) => {
    leaveItsCrew(tx, id);
    tx.deleteHabit(id);
  });
}
