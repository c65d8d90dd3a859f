import type { Membership, Report } from '@crews/contract';
import type { Transaction } from '../store/transaction';
import { changeBoard, withPending } from './boards';
import type { CrewAction } from './outbox';
import { changePhotos, photosAfter } from './photoLists';
import { BLOCKED, MEMBERSHIPS, REPORTS } from './records';

export type Person = Report['person'];

export function blockedAfter(cached: Person[], pending: readonly CrewAction[]): Person[] {
  return pending.reduce((people, { name, input }) => {
    if (name !== 'block' && name !== 'unblock') return people;
    const others = people.filter(({ userId }) => userId !== input.userId);
    return name === 'block' ? [...others, input] : others;
  }, cached);
}

export function reportsAfter(cached: Report[], pending: readonly CrewAction[]): Report[] {
  return cached.filter(
    ({ targetId }) =>
      !pending.some(({ name, input }) => name === 'settleReport' && input.targetId === targetId),
  );
}

export function mutedAfter({ muted }: Membership, pending: readonly CrewAction[]): boolean {
  return pending.find((action) => action.name === 'muteCrew')?.input.muted ?? muted;
}

/** Caches what a sent action showed while pending, so that nothing comes back until the next read. */
export function keepEffect(tx: Transaction, userId: string, action: CrewAction): void {
  const sent = [action];
  tx.putSlot(BLOCKED, blockedAfter(tx.slot(BLOCKED), sent));
  for (const [crewId, membership] of tx.records(MEMBERSHIPS)) {
    if ((action.input.crewId ?? crewId) !== crewId) continue;
    tx.putRecord(MEMBERSHIPS, crewId, { ...membership, muted: mutedAfter(membership, sent) });
    tx.putRecord(REPORTS, crewId, reportsAfter(tx.record(REPORTS, crewId) ?? [], sent));
    changeBoard(tx, crewId, (board) => withPending(board, userId, sent));
    changePhotos(tx, crewId, (photos) => photosAfter(photos, userId, sent, tx.now));
  }
}
