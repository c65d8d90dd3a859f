export const purchases = `
  create table purchases (
    platform text not null,
    reference text not null,
    user_id uuid not null references users on delete cascade,
    product_id text not null,
    in_force boolean not null,
    until instant,
    renews boolean not null,
    asked_at instant not null,
    primary key (platform, reference)
  );
  create index on purchases (user_id);

  create table replaced_purchases (
    reference text primary key,
    expires_at instant not null
  );
`;
