import { nextStamp } from '@crews/core';
import type { Transaction } from '../store/transaction';
import { dropQueued, enqueue } from './outbox';
import { BOARDS, habitOfCrew, LINKS, MEMBERSHIPS } from './records';

/** Leaves a solo habit with all its history where the crew's was. */
export function unlink(tx: Transaction, crewId: string): void {
  const habit = habitOfCrew(tx.habits(), crewId);
  if (habit) tx.putHabit({ ...habit, crewId: null, updatedAt: nextStamp(tx.now, habit.updatedAt) });
  tx.deleteRecord(LINKS, crewId);
  tx.deleteRecord(MEMBERSHIPS, crewId);
  tx.deleteRecord(BOARDS, crewId);
}

/** For a crew that the account is no longer in, so nothing of theirs can be sent to it. */
export function forgetCrew(tx: Transaction, userId: string, crewId: string): void {
  dropQueued(tx, (queued) => queued.userId === userId && queued.action.input.crewId === crewId);
  unlink(tx, crewId);
}

/** Takes effect on the phone at once, and on the server when the outbox gets there. */
export function quitCrew(tx: Transaction, crewId: string, name: 'leaveCrew' | 'deleteCrew'): void {
  const link = tx.record(LINKS, crewId);
  if (!link) return unlink(tx, crewId);
  forgetCrew(tx, link.userId, crewId);
  enqueue(tx, link.userId, { name, input: { crewId } });
}
