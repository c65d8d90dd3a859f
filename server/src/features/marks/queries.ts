import { DAYS_PER_PAGE, type api, type OwnPauses, type Reply } from '@crews/contract';
import type { Day } from '@crews/core';
import type { Seat } from '../../access';
import { winningStamp } from '../../actions';
import type { Db } from '../../db/connection';
import { STREAK_CHANGED } from '../board/checkpoints';
import { readMembership } from '../crews/queries';
import { announce, crewChanged } from '../live/notices';

export const DAY_COLUMNS = ['d.date', 'd.status', 'd.count', 'd.updatedAt', 'd.revision'] as const;

function daysOfSeat(db: Db, seat: Seat) {
  return db
    .selectFrom('crewDays as d')
    .select(DAY_COLUMNS)
    .where((eb) => eb.and(seat));
}

export function readDay(db: Db, seat: Seat, date: Day) {
  return daysOfSeat(db, seat).where('date', '=', date).executeTakeFirst();
}

export async function daysAfter(
  db: Db,
  seat: Seat,
  cursor: number,
): Promise<Reply<typeof api.ownDays>> {
  // Read before the days, so that every revision up to it is among them.
  const { cursor: latest } = await readMembership(db, seat);
  // A cursor that was never given out is from before the database was restored from a backup.
  const after = cursor > latest ? 0 : cursor;
  const days = await daysOfSeat(db, seat)
    .where('revision', '>', after)
    .orderBy('revision')
    .limit(DAYS_PER_PAGE)
    .execute();
  const reached = days.at(-1)?.revision ?? after;
  const more = days.length === DAYS_PER_PAGE;
  return { days, more, cursor: more ? reached : Math.max(reached, latest) };
}

export async function writePauses(tx: Db, seat: Seat, sent: OwnPauses, now: number): Promise<void> {
  const { joinedOn, pauses } = await readMembership(tx, seat);
  const pausesUpdatedAt = winningStamp(sent.updatedAt, pauses, now);
  if (pausesUpdatedAt === null) return;
  const sinceJoining = sent.spans
    .filter(({ to }) => to === null || to >= joinedOn)
    .map(({ from, to }) => ({ from: Math.max(from, joinedOn), to }));
  await tx
    .updateTable('memberships')
    .set({ ...STREAK_CHANGED, pauses: JSON.stringify(sinceJoining), pausesUpdatedAt })
    .where((eb) => eb.and(seat))
    .execute();
  await announce(tx, [crewChanged(seat.crewId)]);
}
