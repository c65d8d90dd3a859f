export const safety = `
  alter table users add banned boolean not null default false;

  create table blocks (
    user_id uuid not null references users on delete cascade,
    blocked_id uuid not null references users on delete cascade,
    primary key (user_id, blocked_id)
  );
  create index on blocks (blocked_id);

  -- Outlives its target and its crew, so that deleting them hides nothing from the operator.
  create table reports (
    id bigint generated always as identity primary key,
    crew_id uuid not null,
    kind text not null,
    target_id uuid not null,
    accused_id uuid not null references users on delete cascade,
    reporter_id uuid references users on delete set null,
    reason text not null,
    state text not null default 'open',
    escalated boolean not null default false,
    at instant not null
  );
  create unique index on reports (crew_id, kind, target_id, reporter_id) where state = 'open';
  create index on reports (reporter_id, target_id);
  create index on reports (accused_id);
`;
