import { Refusal, type Locale, type Membership } from '@crews/contract';
import { keepWithinPlan } from '../commands/plan';
import { catchUpPhotos, unlessRefused } from './catchUpPhotos';
import { followMembership, linkHabit, takeDays } from './crewHabit';
import { isPending } from './outbox';
import { ACCOUNT, BLOCKED, BOARDS, FAREWELLS, LINKS, MEMBERSHIPS, REPORTS } from './records';
import type { Visit } from './session';
import { forgetCrew } from './unlink';

/** Reports the phone's zone and language, and keeps the account that comes back. */
export async function catchUpAccount({ client, write }: Visit, locale: Locale): Promise<void> {
  const account = await client.editProfile(locale);
  await write((tx) => tx.putSlot(ACCOUNT, account));
}

export async function catchUpBlocks({ client, write }: Visit): Promise<void> {
  const { people } = await client.blockedPeople();
  await write((tx) => tx.putSlot(BLOCKED, people));
}

/** Brings the phone's crews, with their habits, rules and own days, into line with the server. */
export async function catchUpCrews(visit: Visit, newId: () => string): Promise<void> {
  const { client, userId, write } = visit;
  const { memberships, departures, openReports } = await client.memberships();

  await write(async (tx) => {
    for (const { crewId } of tx.habits()) {
      if (crewId === null || memberships.some(({ crew }) => crew.id === crewId)) continue;
      const name = tx.record(LINKS, crewId)?.crewName;
      const reason = departures.find((it) => it.crewId === crewId)?.reason ?? 'left';
      if (name && reason !== 'left') tx.putRecord(FAREWELLS, crewId, { name, reason });
      forgetCrew(tx, userId, crewId);
    }
    for (const membership of memberships) {
      const crewId = membership.crew.id;
      const quitting =
        isPending(tx, userId, 'leaveCrew', { crewId }) ||
        isPending(tx, userId, 'deleteCrew', { crewId });
      if (!quitting) await linkHabit(tx, userId, membership, { fresh: newId() });
    }
    keepWithinPlan(tx);
  });

  for (const membership of memberships) {
    // Days first: new rules judge today's mark again, and that must be the newest mark.
    await catchUpDays(visit, membership);
    await write((tx) => tx.record(LINKS, membership.crew.id) && followMembership(tx, membership));
    await catchUpReports(visit, membership.crew.id, membership.crew.id in openReports);
  }
}

async function catchUpReports({ client, store, write }: Visit, crewId: string, anyOpen: boolean) {
  const queue =
    anyOpen &&
    (await client.moderationQueue({ crewId }).catch(unlessRefused('adminOnly', 'crewNotFound')));
  if (queue)
    await write(
      (tx) => tx.record(MEMBERSHIPS, crewId) && tx.putRecord(REPORTS, crewId, queue.reports),
    );
  else if (store.record(REPORTS, crewId).get())
    await write((tx) => tx.deleteRecord(REPORTS, crewId));
}

async function catchUpDays(
  { client, store, userId, write }: Visit,
  membership: Membership,
): Promise<void> {
  const crewId = membership.crew.id;
  let cursor = store.record(LINKS, crewId).get()?.cursor ?? membership.cursor;
  let more = cursor !== membership.cursor;
  // A server that was restored from a backup is behind the phone.
  if (cursor > membership.cursor) cursor = 0;
  while (more) {
    const page = await client.ownDays({ crewId, cursor });
    ({ cursor, more } = page);
    await write(async (tx) => {
      await takeDays(tx, userId, crewId, page.days);
      const link = tx.record(LINKS, crewId);
      if (link) tx.putRecord(LINKS, crewId, { ...link, cursor: page.cursor });
    });
  }
}

/** With its photos. False when the account turns out not to be in the crew any more. */
export async function catchUpBoard(visit: Visit, crewId: string): Promise<boolean> {
  const { client, store, write } = visit;
  if (!store.record(MEMBERSHIPS, crewId).get()) return true;
  try {
    const board = await client.board({ crewId });
    await write((tx) => tx.record(MEMBERSHIPS, crewId) && tx.putRecord(BOARDS, crewId, board));
    await catchUpPhotos(visit, crewId);
    return true;
  } catch (error) {
    if (error instanceof Refusal && error.code === 'crewNotFound') return false;
    throw error;
  }
}
