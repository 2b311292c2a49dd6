create table subscriptions (
  user_id uuid primary key references users on delete cascade,
  product_id text not null,
  state text not null check (state in ('active', 'grace', 'expired')),
  expires_at timestamptz not null
);
