import type { api, CrewDay, Input } from '@crews/contract';
import { CompiledQuery } from 'kysely';
import type { Caller } from '../../access';
import type { Db } from '../../db/connection';
import { inGroups } from '../../db/inGroups';
import { CHANNEL, NOTICES_PER_PAYLOAD } from '../live/notices';

/**
 * Writes a list of marks, checking each one's session and membership, and returns those that won.
 *
 * A mark holds its member's row, so a member's revisions commit in order and a cursor skips none.
 * It is left out when that row is busy, or taken by another mark of the list, so nobody waits for a
 * stranger. A stamp that is cut back becomes the latest. A repeat would then not lose by its stamp,
 * so the ids of those marks are noted.
 *
 * The crews are told in the same commit, so a process that dies leaves no board behind. Commits that
 * notify queue for one lock in PostgreSQL, which a whole list takes only once.
 */
const WRITE_MARKS = `
  with allowed as materialized (
    select sent.*, seat.hides_count
    from json_to_recordset($1) as sent (
      place int, crew_id uuid, user_id uuid, session_id uuid, action_id uuid,
      date int, status day_status, count float8, stamp bigint, is_cut boolean
    ), lateral (
      select m.joined_on, (c.habit ->> 'end')::int as ends_on,
             c.habit ->> 'kind' = 'break' as hides_count
      from memberships m join crews c on c.id = m.crew_id
      where (m.crew_id, m.user_id) = (sent.crew_id, sent.user_id)
        and exists (select from sessions where id = sent.session_id)
        and not exists (select from actions where (user_id, id) = (sent.user_id, sent.action_id))
      for no key update of m skip locked
    ) seat
    where sent.date between seat.joined_on and coalesce(seat.ends_on, sent.date)
  ), revised as (
    update memberships m
    set revision = nextval('revisions'),
        checkpoint = case when (m.checkpoint -> 'through')::int < allowed.date then m.checkpoint end
    from allowed
    where (m.crew_id, m.user_id) = (allowed.crew_id, allowed.user_id)
    returning allowed.*, m.revision
  ), noted as (
    insert into actions (user_id, id, at) select user_id, action_id, stamp from revised where is_cut
    on conflict do nothing
    returning user_id, id as action_id
  ), cut as (
    select revision from revised join noted using (user_id, action_id)
  ), won as (
    insert into crew_days as d (crew_id, user_id, date, status, count, updated_at, revision)
    select crew_id, user_id, date, status, case when not hides_count then count end, stamp, revision
    from revised where not is_cut or revision in (table cut)
    on conflict (crew_id, user_id, date) do update
    set status = excluded.status, count = excluded.count, revision = excluded.revision,
        updated_at =
          greatest(excluded.updated_at, d.updated_at + (excluded.revision in (table cut))::int)
    where (excluded.updated_at, excluded.status, coalesce(excluded.count, -1))
        > (d.updated_at, d.status, coalesce(d.count, -1))
       or excluded.revision in (table cut)
    returning date, status, count, updated_at as "updatedAt", revision
  ), told as (
    select pg_notify('${CHANNEL}', json_agg(json_build_object(
      'kind', 'crew',
      'message', json_build_object('type', 'mark', 'crewId', crew_id, 'userId', user_id, 'day', won)
    ))::text)
    from won join revised using (revision) group by place / ${NOTICES_PER_PAYLOAD}
  )
  -- PostgreSQL runs only as much of a select as is read.
  select revised.place, won.* from won join revised using (revision)
  where (select count(*) from told) > 0
`;

const MAX_GROUP = 200;

export interface SentMark {
  input: Input<typeof api.mark>;
  caller: Caller;
  now: number;
}

function asRecords(marks: SentMark[]): string {
  return JSON.stringify(
    marks.map(({ input, caller, now }, place) => ({
      place,
      crew_id: input.crewId,
      user_id: caller.userId,
      session_id: caller.sessionId,
      action_id: input.actionId,
      date: input.date,
      status: input.status,
      count: input.count,
      stamp: Math.min(input.updatedAt, now),
      is_cut: input.updatedAt > now,
    })),
  );
}

async function writeMarks(db: Db, marks: SentMark[]): Promise<(CrewDay | undefined)[]> {
  const { rows } = await db.executeQuery<CrewDay & { place: number }>(
    CompiledQuery.raw(WRITE_MARKS, [asRecords(marks)]),
  );
  const written = new Map(rows.map((row) => [row.place, row]));
  return marks.map((_, place) => written.get(place));
}

/** Waits for the member's row, and writes the mark unless it loses. */
export async function writeMark(tx: Db, mark: SentMark): Promise<CrewDay | undefined> {
  await tx
    .selectFrom('memberships')
    .select('revision')
    .where((eb) => eb.and({ crewId: mark.input.crewId, userId: mark.caller.userId }))
    .forNoKeyUpdate()
    .execute();
  return (await writeMarks(tx, [mark]))[0];
}

/**
 * A lone mark is written at once. Those that arrive during a write share the next statement and its
 * commit. Gives nothing for a mark that was not written, whatever the reason.
 */
export function groupCommitter(db: Db): (mark: SentMark) => Promise<CrewDay | undefined> {
  return inGroups(MAX_GROUP, (marks: SentMark[]) => writeMarks(db, marks));
}
