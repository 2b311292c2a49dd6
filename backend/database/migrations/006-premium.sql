create table subscriptions (
  user_id uuid primary key references users on delete cascade,
  product_id text not null,
  -- Follows the clock by a job. Quotas go by `expires_at`, and never wait for it.
  state text not null check (state in ('active', 'grace', 'expired')),
  expires_at timestamptz not null,
  -- The latest one, which Restore gives back.
  receipt text
);

-- Each receipt counts once, for one member.
create table receipts (
  receipt text primary key,
  user_id uuid not null references users on delete cascade,
  product_id text not null,
  redeemed_at timestamptz not null
);
create index on receipts (user_id);
