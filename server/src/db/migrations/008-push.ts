export const push = `
  alter table memberships add muted boolean not null default false;

  create table devices (
    device_token text primary key,
    session_id uuid not null unique references sessions on delete cascade,
    registration_id uuid not null,
    platform text not null,
    sandbox boolean not null,
    registered_at instant not null
  );
  create index on devices (registration_id);
`;
