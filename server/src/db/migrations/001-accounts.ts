export const accounts = `
  -- Epoch milliseconds by the server's clock. As a number, it cannot be mixed up with now().
  create domain instant as bigint;

  create table users (
    id uuid primary key default gen_random_uuid(),
    email text,
    name text,
    color text not null,
    time_zone text not null,
    language text not null,
    terms_accepted_at instant
  );

  create table identities (
    method text not null,
    subject text not null,
    user_id uuid not null references users on delete cascade,
    refresh_token text,
    primary key (method, subject)
  );
  create index on identities (user_id);

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    expires_at instant not null
  );
  create index on sessions (user_id);
  create index on sessions (expires_at);

  create table email_codes (
    email_hash bytea primary key,
    code_hash bytea not null,
    tries integer not null,
    expires_at instant not null
  );

  create table apple_nonces (
    nonce text primary key,
    expires_at instant not null
  );

  create table apple_revocations (
    refresh_token text primary key
  );

  create table throttles (
    key bytea primary key,
    spent integer not null,
    expires_at instant not null
  );
`;
