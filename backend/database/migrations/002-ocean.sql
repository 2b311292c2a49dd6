create table bottles (
  id uuid primary key default gen_random_uuid(),
  -- Numbers bottles in sequence, so that a fair draw is a few index probes.
  slot bigint generated always as identity,
  author_id uuid not null references users on delete cascade,
  client_id uuid not null,
  text text not null,
  state text not null default 'drifting'
    check (state in ('drifting', 'held', 'opened', 'expired', 'removed')),
  -- True while the author can't be reached. Kept here so that a draw never reads those bottles.
  anchored boolean not null default false,
  held_by uuid references users,
  held_until timestamptz,
  times_found int not null default 0,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  unique (author_id, client_id),
  check ((state = 'held') = (held_by is not null) and (held_by is null) = (held_until is null))
);
create index bottles_afloat on bottles (slot) where state in ('drifting', 'held') and not anchored;
create index bottles_expiry on bottles (expires_at) where state in ('drifting', 'held');
create unique index bottles_one_hold on bottles (held_by) where held_by is not null;

-- How each member's latest hold on each bottle ended.
create table finds (
  finder_id uuid not null references users on delete cascade,
  bottle_id uuid not null references bottles on delete cascade,
  outcome text not null check (outcome in ('held', 'returned', 'opened', 'lost', 'reported')),
  thrown_back boolean not null default false,
  found_at timestamptz not null,
  primary key (finder_id, bottle_id)
);
create index on finds (bottle_id);

create table quotas (
  user_id uuid not null references users on delete cascade,
  month text not null,
  bottles_used int not null default 0 check (bottles_used >= 0),
  pickups_day date,
  pickups_used int not null default 0 check (pickups_used >= 0),
  finds_used int not null default 0,
  primary key (user_id, month)
);
