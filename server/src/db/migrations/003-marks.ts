export const marks = `
  -- One sequence for all, so that a cursor stays good when its owner leaves and joins again.
  create sequence revisions;

  -- Each mark rewrites its member's row. Spare room in the page keeps that out of the indexes.
  alter table memberships
    set (fillfactor = 70),
    add revision bigint not null default nextval('revisions'),
    add pauses jsonb not null default '[]',
    add pauses_updated_at instant not null default 0,
    add checkpoint jsonb;

  -- In the order that settles a tie.
  create type day_status as enum ('unmarked', 'missed', 'rest', 'minimum', 'full');

  create table crew_days (
    crew_id uuid not null,
    user_id uuid not null,
    date calendar_day not null,
    status day_status not null,
    count double precision,
    updated_at instant not null,
    revision bigint not null,
    primary key (crew_id, user_id, date),
    foreign key (crew_id, user_id) references memberships on delete cascade
  );
  create index on crew_days (user_id, revision);
`;
