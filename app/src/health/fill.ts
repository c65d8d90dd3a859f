import { closureOf, isoDay, latestChange, sameRule, type Day, type Habit } from '@crews/core';
import { daysToRead, fitsSource, mayFill } from '@crews/core/health/filling';
import { putEdited } from '../commands/habits';
import { applyMark } from '../commands/mark';
import { defineCollection } from '../store/records';
import type { Store } from '../store/store';
import type { Health } from './health';
import { readDays } from './readDays';

/** By habit id: the last day that has been read since it ended. */
const READ_THROUGH = defineCollection('healthReadThrough', isoDay);

export async function fillHabit(store: Store, health: Health, habit: Habit, linkedOn: Day) {
  const { id: habitId, health: link } = habit;
  const { today, timeZone } = store.moment();
  const span = daysToRead(habit, linkedOn, store.record(READ_THROUGH, habitId).get(), today);
  if (!span || !link) return;
  const counts = await readDays(health, link.source, span, timeZone);
  // A refusal looks the same as no data, so these days stay unread until some is seen.
  if (counts.length === 0) return;

  await store.write(async (tx) => {
    // The habit may have been edited, locked or deleted while the phone was answering.
    const current = tx.habit(habitId);
    if (!current?.health || !sameRule(current.health, link)) return;
    if (closureOf(current, span.to, span.to)) return;
    for (const [day, count] of counts) {
      if (!mayFill(current, link.source, await tx.entry(habitId, day))) continue;
      const action = { type: 'count', count } as const;
      await applyMark(tx, { habitId, day, tappedOn: day, source: 'health', action });
    }
    tx.putRecord(READ_THROUGH, habitId, today - 1);
  });
}

function hasUnfitSource({ health, goals }: Habit): boolean {
  return health !== null && !fitsSource(latestChange(goals).rule, health.source);
}

/** A goal can also change outside the Editor, as when a crew sets it. */
export async function dropUnfitSources(store: Store): Promise<void> {
  if (!store.habits.get().some(hasUnfitSource)) return;
  await store.write((tx) => {
    for (const habit of tx.habits().filter(hasUnfitSource)) {
      putEdited(tx, { ...habit, health: null });
    }
  });
}
