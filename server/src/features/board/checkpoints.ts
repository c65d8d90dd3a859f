import { BOARD_DAYS, memberTimetable, type BoardMember, type CrewHabit } from '@crews/contract';
import { checkpointOf, historyOf, type Checkpoint, type Day } from '@crews/core';
import { sql } from 'kysely';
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

/** Leaves out a member who is busy, or has moved on from the revision that theirs was worked out at. */
export async function saveCheckpoints(
  db: Db,
  crewId: string,
  checkpoints: { revision: number; checkpoint: Checkpoint }[],
): Promise<void> {
  if (checkpoints.length === 0) return;
  await sql`
    with unchanged as (
      select m.user_id, later.checkpoint
      from json_to_recordset(${JSON.stringify(checkpoints)}) later (revision bigint, checkpoint jsonb)
      join memberships m using (revision)
      where m.crew_id = ${crewId}
      for no key update of m skip locked
    )
    update memberships m set checkpoint = unchanged.checkpoint
    from unchanged where (m.crew_id, m.user_id) = (${crewId}, unchanged.user_id)`.execute(db);
}
