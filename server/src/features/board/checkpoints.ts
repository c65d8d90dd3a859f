import { BOARD_DAYS, memberTimetable, type BoardMember, type CrewHabit } from '@crews/contract';
import { checkpointOf, historyOf, type Checkpoint, type Day } from '@crews/core';
import { sql } from 'kysely';
import type { Seat } from '../../access';
import type { Db } from '../../db/connection';

/** To be set on a membership whose timetable or past has changed. */
export const STREAK_CHANGED = { checkpoint: null, revision: sql<number>`nextval('revisions')` };

/** The last day that the member's checkpoint has counted. */
export function countedThrough({ checkpoint, joinedOn }: BoardMember): Day {
  return checkpoint?.through ?? joinedOn - 1;
}

/** A later checkpoint, once the stored one has fallen behind the days that the board shows anyway. */
export function laterCheckpoint(habit: CrewHabit, member: BoardMember): Checkpoint | null {
  const { today, days, checkpoint } = member;
  if (countedThrough(member) >= today - BOARD_DAYS) return null;
  const later = checkpointOf(memberTimetable(habit, member), historyOf(days), today, checkpoint);
  return later.through > countedThrough(member) ? later : null;
}

/** Does nothing if the member has moved on from the revision at which it was worked out. */
export async function saveCheckpoint(
  db: Db,
  asRead: Seat & { revision: number },
  checkpoint: Checkpoint,
): Promise<void> {
  await db
    .updateTable('memberships')
    .set({ checkpoint: JSON.stringify(checkpoint) })
    .where((eb) => eb.and(asRead))
    .execute();
}
