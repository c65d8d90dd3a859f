export const photos = `
  create table photos (
    id uuid primary key,
    crew_id uuid not null,
    user_id uuid not null,
    date calendar_day not null,
    width integer not null,
    height integer not null,
    created_at instant not null,
    expires_at instant not null,
    hidden boolean not null default false,
    foreign key (crew_id, user_id) references memberships on delete cascade
  );
  create index on photos (crew_id, user_id);
  create index on photos (expires_at);

  -- Written before a photo's files and deleted after them, so no crash loses track of one.
  create table photo_files (
    id uuid primary key,
    crew_id uuid not null,
    posted_as uuid references photos on delete set null,
    held_until instant not null
  );
  create index on photo_files (posted_as);

  create table photo_reactions (
    photo_id uuid not null references photos on delete cascade,
    crew_id uuid not null,
    user_id uuid not null,
    emoji text,
    updated_at instant not null,
    primary key (photo_id, user_id),
    foreign key (crew_id, user_id) references memberships on delete cascade
  );
  create index on photo_reactions (crew_id, user_id);

  create table comments (
    id uuid primary key,
    place bigint generated always as identity,
    photo_id uuid not null references photos on delete cascade,
    crew_id uuid not null,
    user_id uuid not null,
    text text not null,
    created_at instant not null,
    hidden boolean not null default false,
    foreign key (crew_id, user_id) references memberships on delete cascade
  );
  create index on comments (photo_id);
  create index on comments (crew_id, user_id);
`;
