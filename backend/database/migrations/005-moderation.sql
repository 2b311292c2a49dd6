create table trust_changes (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  delta int not null,
  score_after int not null,
  reason text not null,
  -- Names the event behind a change, so that it counts once however often it is replayed.
  event_key text not null,
  created_at timestamptz not null,
  unique (user_id, event_key)
);

create table cases (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  subject_id uuid not null references users on delete cascade,
  suspected_minor boolean not null default false,
  score real not null default 0,
  evidence jsonb not null,
  state text not null default 'open',
  created_at timestamptz not null
);
create index on cases (subject_id);
