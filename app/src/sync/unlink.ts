import { nextStamp, type Habit } from '@crews/core';
import type { Transaction } from '../store/transaction';
import { dropQueued, enqueue } from './outbox';
import { ACCOUNT, CREW_CACHES, FORMER_HABITS, habitOfCrew, LINKS, UNSENT_PHOTOS } from './records';

/** Leaves a solo habit with all its history where the crew's was. */
export function unlink(tx: Transaction, crewId: string): void {
  const [habit, link] = [habitOfCrew(tx.habits(), crewId), tx.record(LINKS, crewId)];
  if (habit) tx.putHabit({ ...habit, crewId: null, updatedAt: nextStamp(tx.now, habit.updatedAt) });
  if (habit && link) tx.putRecord(FORMER_HABITS, `${link.userId} ${crewId}`, habit.id);
  tx.deleteRecord(LINKS, crewId);
  for (const cache of CREW_CACHES) tx.deleteRecord(cache, crewId);
}

export function formerHabit(tx: Transaction, userId: string, crewId: string): Habit | undefined {
  const habit = tx.habit(tx.record(FORMER_HABITS, `${userId} ${crewId}`) ?? '');
  return habit?.crewId === null ? habit : undefined;
}

/** Whoever signs in must not mark, or leave, the crews of someone who used this phone before. */
export function unlinkOthers(tx: Transaction, userId: string): void {
  for (const [crewId, link] of tx.records(LINKS)) if (link.userId !== userId) unlink(tx, crewId);
}

function dropUnsentPhotos(tx: Transaction, userId: string, crewId: string): void {
  for (const [photoId, unsent] of tx.records(UNSENT_PHOTOS)) {
    if (unsent.userId === userId && unsent.crewId === crewId)
      tx.deleteRecord(UNSENT_PHOTOS, photoId);
  }
}

/** For a crew that the account is no longer in, so nothing of theirs can be sent to it. */
export function forgetCrew(tx: Transaction, userId: string, crewId: string): void {
  dropQueued(
    tx,
    ({ action, ...queued }) =>
      queued.userId === userId && action.input.crewId === crewId && action.name !== 'report',
  );
  dropUnsentPhotos(tx, userId, crewId);
  unlink(tx, crewId);
}

/**
 * Takes effect on the phone at once, and on the server after what is ahead of it in the outbox.
 * Signed out, it only frees the habit: a leave must not lie in wait for some later sign-in.
 */
export function quitCrew(tx: Transaction, crewId: string, name: 'leaveCrew' | 'deleteCrew'): void {
  const userId = tx.record(LINKS, crewId) && tx.slot(ACCOUNT)?.id;
  unlink(tx, crewId);
  if (!userId) return;
  dropUnsentPhotos(tx, userId, crewId);
  enqueue(tx, userId, { name, input: { crewId } });
}
