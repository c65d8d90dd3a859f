import { localTime, MAX_MEMBERS, SESSION } from '@crews/contract';
import { newCrewHabit } from '@crews/server/features/crews/habit';
import { createSessionTokens } from '@crews/server/features/signIn/sessionTokens';

export const SESSION_SECRET = 'only tests and benchmarks know this secret';

export const HABIT = {
  name: 'Read',
  kind: 'build',
  end: null,
  goal: { type: 'count', unit: 'pages', unitName: '', target: 20, minimum: 2, step: null },
  schedule: { type: 'daily' },
} as const;

/**
 * Adds full crews whose members have marked each of the last `days` days, and signs them in. Gives
 * one member in every `oneIn`, crew by crew, the admin first.
 */
export async function addCrews(pool, { crews, days, seed, oneIn = 1 }) {
  const now = Date.now();
  const start = localTime(now, 'UTC').day - days + 1;
  const { rows } = await pool.query(
    `with crew as materialized (
       select gen_random_uuid() as crew_id, c from generate_series(1, $1::int) c
     ), seat as materialized (
       select *, gen_random_uuid() as user_id, gen_random_uuid() as session_id
       from crew, generate_series(1, ${MAX_MEMBERS}) m
     ), users as (
       insert into users (id, name, color, time_zone, language)
       select user_id, 'Member ' || m, 'teal', 'UTC', 'en' from seat
     ), sessions as (
       insert into sessions select session_id, user_id, ${now + SESSION.lifeMs} from seat
     ), crews as (
       insert into crews select crew_id, 'Crew', 'teal', user_id, $2 from seat where m = 1
     ), memberships as (
       insert into memberships (crew_id, user_id, joined_on, founder, invite_code)
       select crew_id, user_id, ${start}, m = 1, lpad(nextval('revisions')::text, 10, '0')
       from seat order by c, m
     ), days as (
       insert into crew_days
       select crew_id, user_id, day,
         ('{full,full,full,full,full,minimum,rest,missed}'::day_status[])
           [1 + (hashtext(concat_ws(' ', $3::text, c, m, day)) & 7)],
         20, day * 86400000::bigint, 0
       from seat, generate_series(${start}, ${start + days - 1}) day order by day
     )
     select crew_id as "crewId", user_id as "userId", session_id as "sessionId" from seat
     where (c * ${MAX_MEMBERS} + m) % ${oneIn} = 0 order by c, m`,
    [crews, newCrewHabit(HABIT, 1, start), seed],
  );
  const tokens = createSessionTokens({ SESSION_SECRET, OTHER_SESSION_SECRETS: [] }, Date);
  return Promise.all(
    rows.map(async (member) => {
      const { token } = await tokens.issue(member, 'member@example.com');
      return {
        ...member,
        token,
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      };
    }),
  );
}
