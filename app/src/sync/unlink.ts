import { nextStamp } from '@crews/core';
import type { Transaction } from '../store/transaction';
import { dropQueued, enqueue } from './outbox';
import { CREW_CACHES, habitOfCrew, LINKS, UNSENT_PHOTOS } from './records';

/** Leaves a solo habit with all its history where the crew's was. */
export function unlink(tx: Transaction, crewId: string): void {
  const habit = habitOfCrew(tx.habits(), crewId);
  if (habit) tx.putHabit({ ...habit, crewId: null, updatedAt: nextStamp(tx.now, habit.updatedAt) });
  tx.deleteRecord(LINKS, crewId);
  for (const cache of CREW_CACHES) tx.deleteRecord(cache, crewId);
}

/** For a crew that the account is no longer in, so nothing of theirs can be sent to it. */
export function forgetCrew(tx: Transaction, userId: string, crewId: string): void {
  // People report and then leave. The report is ahead of the leaving in the outbox, so it arrives.
  dropQueued(
    tx,
    ({ action, ...queued }) =>
      queued.userId === userId && action.input.crewId === crewId && action.name !== 'report',
  );
  for (const [photoId, unsent] of tx.records(UNSENT_PHOTOS))
    if (unsent.userId === userId && unsent.crewId === crewId)
      tx.deleteRecord(UNSENT_PHOTOS, photoId);
  unlink(tx, crewId);
}

/** Takes effect on the phone at once, and on the server when the outbox gets there. */
export function quitCrew(tx: Transaction, crewId: string, name: 'leaveCrew' | 'deleteCrew'): void {
  const link = tx.record(LINKS, crewId);
  if (!link) return unlink(tx, crewId);
  forgetCrew(tx, link.userId, crewId);
  enqueue(tx, link.userId, { name, input: { crewId } });
}
