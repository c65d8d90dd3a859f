export const crews = `
  -- Days since 1970-01-01, as in core. No driver can shift it by a zone.
  create domain calendar_day as integer;

  create table crews (
    id uuid primary key,
    name text not null,
    color text not null,
    admin_id uuid not null references users,
    habit jsonb not null
  );
  create index on crews (admin_id);

  create table memberships (
    crew_id uuid not null references crews on delete cascade,
    user_id uuid not null references users,
    seniority bigint generated always as identity,
    joined_on calendar_day not null,
    founder boolean not null,
    invite_code text not null unique,
    primary key (crew_id, user_id)
  );
  create index on memberships (user_id);

  create table removals (
    crew_id uuid not null references crews on delete cascade,
    user_id uuid not null references users on delete cascade,
    primary key (crew_id, user_id)
  );
  create index on removals (user_id);

  -- Outlives the crew, so that a phone that was away can be told what happened.
  create table departures (
    user_id uuid not null references users on delete cascade,
    crew_id uuid not null,
    reason text not null,
    at instant not null,
    primary key (user_id, crew_id)
  );

  create table actions (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    at instant not null,
    primary key (user_id, id)
  );
  create index on actions (at);
`;
