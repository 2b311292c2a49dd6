-- A device belongs to its session, so signing out stops its pushes.
create table devices (
  push_token text primary key,
  user_id uuid not null references users on delete cascade,
  session_id uuid not null unique references sessions on delete cascade,
  platform text not null check (platform in ('ios', 'android', 'web')),
  created_at timestamptz not null
);
create index on devices (user_id);

-- Mail that the mail server hasn't taken yet.
create table mail_queue (
  id bigint generated always as identity primary key,
  recipient text not null,
  subject text not null,
  text text not null,
  headers jsonb not null,
  attempts int not null default 1,
  due_at timestamptz not null,
  -- By the database's own clock, the only one that all nodes share.
  claimed_until timestamptz
);
