import { BOARD_DAYS } from '@crews/contract';
import type { Checkpoint, Day } from '@crews/core';
import { sql, type NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Seat } from '../../access';
import type { Db } from '../../db/connection';
import { DAY_COLUMNS } from '../marks/queries';

/** Each member with the days that the board shows or their checkpoint has yet to count. */
export function readMembers(db: Db, { crewId, userId }: Seat, earliestToday: Day) {
  // One that reaches into today was made while the server's clock ran ahead.
  const checkpoint = sql<Checkpoint | null>`
    case when (m.checkpoint -> 'through')::int < ${earliestToday} then m.checkpoint end`;
  const lastUnneeded = sql<Day>`
    least(coalesce((${checkpoint} -> 'through')::int, -1), ${earliestToday - BOARD_DAYS})`;
  return db
    .selectFrom('memberships as m')
    .innerJoin('users as u', 'u.id', 'm.userId')
    .select(['m.userId', 'u.name', 'u.color', 'u.timeZone', 'm.joinedOn', 'm.pauses', 'm.revision'])
    .select((eb) => [
      checkpoint.as('checkpoint'),
      sql<boolean>`m.user_id in (select blocked_id from blocks where user_id = ${userId})`.as(
        'blocked',
      ),
      jsonArrayFrom(
        eb
          .selectFrom('crewDays as d')
          .select(DAY_COLUMNS)
          .whereRef('d.crewId', '=', 'm.crewId')
          .whereRef('d.userId', '=', 'm.userId')
          .where('d.date', '>', lastUnneeded)
          .orderBy('d.date'),
      ).as('days'),
    ])
    .where('m.crewId', '=', crewId)
    .orderBy('m.seniority')
    .$narrowType<{ name: NotNull }>()
    .execute();
}
