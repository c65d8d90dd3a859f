export const pro = `
  alter table users
    add pro_until instant,
    add has_joined boolean not null default false;

  create table referral_grants (
    id bigint generated always as identity primary key,
    user_id uuid not null references users on delete cascade,
    at instant not null
  );
  create index on referral_grants (user_id, at);
`;
