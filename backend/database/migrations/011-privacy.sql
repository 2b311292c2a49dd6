-- What outlives a deleted account, so that rejoining with the same address is no escape.
create table standings (
  address_hash text primary key,
  -- The emptied rows of `users` that had this address, oldest first. The last holds the trust score.
  former_ids uuid[] not null,
  successor_id uuid references users on delete set null,
  status text not null check (status in ('active', 'suspended', 'banned')),
  sanction jsonb,
  quota jsonb,
  deleted_at timestamptz not null
);
create index on standings using gin (former_ids);
create index on standings (successor_id);

-- Deleted accounts whose messages and trust score are still to be erased.
create table erasures (
  user_id uuid not null references users on delete cascade,
  part text not null check (part in ('messages', 'trust')),
  due_at timestamptz not null,
  primary key (user_id, part)
);
create index on erasures (due_at);
