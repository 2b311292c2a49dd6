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

-- Every week that ended by this instant has been judged.
create table clean_week_progress (
  only_row boolean primary key default true check (only_row),
  judged_until timestamptz not null
);

create table clean_weeks_due (
  event_key text not null,
  user_id uuid not null,
  primary key (event_key, user_id)
);

-- A week's activity is read once, when it ends. Block ranges cost a write next to nothing.
create index on messages using brin (created_at);
create index on bottles using brin (created_at);

create table cases (
  id uuid primary key default gen_random_uuid(),
  kind text not null
    check (kind in ('report', 'flag', 'rejection', 'verification', 'photo', 'age', 'low_trust')),
  subject_id uuid not null references users on delete cascade,
  -- The reporter, or the subject's partner.
  other_id uuid references users on delete set null,
  suspected_minor boolean not null default false,
  score real not null default 0,
  -- Suspected minors, then what somebody is waiting on, then what the content check found.
  urgency int not null generated always as (
    case when suspected_minor then 0 when kind = 'flag' then 2 when kind = 'rejection' then 3 else 1 end
  ) stored,
  -- The suspension that this case justifies until it is settled.
  suspends text check (suspends in ('age_check', 'low_trust')),
  evidence jsonb not null,
  state text not null default 'open'
    check (state in ('open', 'escalated', 'actioned', 'dismissed')),
  -- What the moderator wrote to the member.
  note text,
  escalation jsonb,
  created_at timestamptz not null
);
create index on cases (subject_id);
create index on cases (other_id);
create index cases_queue on cases (state, urgency, score desc, created_at, id)
where state in ('open', 'escalated');

-- A case keeps its own copies, so that deleting an account destroys no evidence. Seq 0 is the bottle.
create table case_messages (
  case_id uuid not null references cases on delete cascade,
  seq int not null,
  by_subject boolean not null,
  text text not null,
  created_at timestamptz not null,
  primary key (case_id, seq)
);

create table case_identities (
  case_id uuid primary key references cases on delete cascade,
  email text,
  birth_date date,
  country text,
  first_name text,
  bio text,
  social_links text[],
  photo bytea
);

-- A report outlives its case and what it is about, so that it can't be made twice.
create table reports (
  id uuid primary key default gen_random_uuid(),
  case_id uuid unique references cases on delete set null,
  reporter_id uuid not null references users on delete cascade,
  target_id uuid not null references users on delete cascade,
  conversation_id uuid,
  bottle_id uuid,
  reason text not null check (reason in ('minor', 'harassment', 'sexual', 'scam', 'other')),
  text text not null,
  state text not null default 'open' check (state in ('open', 'actioned', 'dismissed')),
  bad_faith boolean not null default false,
  created_at timestamptz not null,
  check ((conversation_id is null) <> (bottle_id is null)),
  unique (reporter_id, conversation_id),
  unique (reporter_id, bottle_id)
);
create index on reports (target_id);

create table warnings (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  rule text,
  note text not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index on warnings (user_id);

create table moderator_sessions (
  token_hash bytea primary key,
  email text not null,
  expires_at timestamptz not null
);

-- It can never be erased, so it holds ids and no member's words.
create table moderation_log (
  id bigint generated always as identity primary key,
  moderator text not null,
  action text not null,
  case_id uuid,
  member_id uuid not null,
  created_at timestamptz not null
);
create index on moderation_log (case_id, id);
create index on moderation_log (member_id, id);

create function refuse_log_change() returns trigger language plpgsql as $$
begin
  raise exception 'The moderation log is append-only';
end $$;

create trigger append_only
before update or delete on moderation_log
for each statement execute function refuse_log_change();
