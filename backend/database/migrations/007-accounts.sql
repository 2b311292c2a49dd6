create table sign_in_codes (
  token_hash bytea primary key,
  audience text not null check (audience in ('member', 'moderator')),
  email text not null,
  code_hash text not null,
  tries_left int not null,
  language text not null,
  country text,
  expires_at timestamptz not null
);
create index on sign_in_codes (email);

-- Counted here, not in memory, so that the limits hold across nodes and restarts.
create table sign_in_attempts (
  key text primary key,
  count int not null,
  expires_at timestamptz not null
);

create table passkeys (
  id text primary key,
  user_id uuid not null references users on delete cascade,
  public_key bytea not null,
  counter bigint not null,
  created_at timestamptz not null
);
create index on passkeys (user_id);

create table passkey_challenges (
  challenge text primary key,
  -- Set when the challenge is for adding a passkey, and null when it is for signing in.
  user_id uuid references users on delete cascade,
  expires_at timestamptz not null
);
create index on passkey_challenges (user_id);

create index users_drafts on users (id) where birth_date is null and status = 'active';
