create table installation (
  only_row boolean primary key default true check (only_row),
  mode text not null check (mode in ('local', 'production')),
  local_secret text
);

create table users (
  id uuid primary key default gen_random_uuid(),
  -- The address is what a member signs in with. Deleting the account empties it.
  email text unique,
  birth_date date,
  country text check (country in ('CH', 'FR')),
  language text not null default 'en',
  verification text not null default 'none'
    check (verification in ('none', 'pending', 'passed', 'failed', 'review')),
  retake text,
  trust_score int not null check (trust_score between 0 and 100),
  status text not null default 'active'
    check (status in ('active', 'suspended', 'banned', 'deleted')),
  sanction jsonb,
  mail_notifications boolean not null default true,
  is_sample boolean not null default false,
  created_at timestamptz not null,
  deleted_at timestamptz
);
create index users_samples on users (created_at) where is_sample;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (last_used_at);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id, blocker_id);
