import type { api, CrewDay, Input } from '@crews/contract';
import type { Pool } from 'pg';
import type { Caller } from '../../access';

/**
 * The server's hottest path, so it is one prepared statement, which Kysely cannot make.
 *
 * Updating the membership locks it, so a member's revisions commit in order and a cursor skips none.
 * A repeated mark loses by its stamp, unless that stamp was cut back: only those ids are noted.
 */
const WRITE_MARK = `
  with seat as (
    update memberships m
    set revision = nextval('revisions'),
        checkpoint = case when (m.checkpoint -> 'through')::int < $5 then m.checkpoint end
    from crews c
    where m.crew_id = $1 and m.user_id = $2 and c.id = $1
      and exists (select from sessions where id = $3)
      and not exists (select from actions where user_id = $2 and id = $4)
      and $5::int between m.joined_on and coalesce((c.habit ->> 'end')::int, $5)
    returning m.revision, c.habit ->> 'kind' = 'break' as hides_count
  ), cut as (
    insert into actions (user_id, id, at) select $2, $4, $8::bigint from seat where $9
    on conflict do nothing
    returning id
  )
  insert into crew_days as d (crew_id, user_id, date, status, count, updated_at, revision)
  select $1, $2, $5, $6, case when not hides_count then $7::float8 end, $8, revision
  from seat where not $9 or exists (select from cut)
  on conflict (crew_id, user_id, date) do update
  set status = excluded.status, count = excluded.count, revision = excluded.revision,
      updated_at = greatest(excluded.updated_at, d.updated_at + $9::int)
  where $9 or (excluded.updated_at, excluded.status, coalesce(excluded.count, -1))
            > (d.updated_at, d.status, coalesce(d.count, -1))
  returning date, status, count, updated_at as "updatedAt", revision
`;

/** The row as written, or nothing when the mark lost or may not be made. */
export async function writeMark(
  pool: Pool,
  { userId, sessionId }: Caller,
  { crewId, actionId, date, status, count, updatedAt }: Input<typeof api.mark>,
  now: number,
): Promise<CrewDay | undefined> {
  const isCut = updatedAt > now;
  const stamp = isCut ? now : updatedAt;
  const values = [crewId, userId, sessionId, actionId, date, status, count, stamp, isCut];
  const { rows } = await pool.query<CrewDay>({ name: 'write-mark', text: WRITE_MARK, values });
  return rows[0];
}
