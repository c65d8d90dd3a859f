export const cheers = `
  create table reactions (
    crew_id uuid not null,
    date calendar_day not null,
    receiver_id uuid not null,
    sender_id uuid not null,
    emoji text,
    updated_at instant not null,
    primary key (crew_id, date, receiver_id, sender_id),
    foreign key (crew_id, receiver_id) references memberships on delete cascade,
    foreign key (crew_id, sender_id) references memberships on delete cascade
  );

  -- A nudge outlasts its sender's membership, or leaving and rejoining would buy another.
  create table nudges (
    crew_id uuid not null,
    date calendar_day not null,
    receiver_id uuid not null,
    sender_id uuid not null references users on delete cascade,
    at instant not null,
    primary key (crew_id, date, receiver_id, sender_id),
    foreign key (crew_id, receiver_id) references memberships on delete cascade
  );
  create index on nudges (sender_id);
`;
