-- Side A wrote the bottle and side B found it. `alias_a` is the name that B sees.
create table conversations (
  id uuid primary key default gen_random_uuid(),
  bottle_id uuid references bottles on delete set null,
  user_a uuid not null references users,
  user_b uuid not null references users,
  alias_a text not null,
  alias_b text not null,
  state text not null default 'active' check (state in ('active', 'closed')),
  closed_by uuid references users,
  close_reason text check (close_reason in ('left', 'reported', 'moderation')),
  closed_at timestamptz,
  reveal_a text not null default 'none' check (reveal_a in ('none', 'requested')),
  reveal_b text not null default 'none' check (reveal_b in ('none', 'requested')),
  revealed_at timestamptz,
  -- Whether that side has ever asked: only its first request notifies the other.
  asked_a boolean not null default false,
  asked_b boolean not null default false,
  hidden_a boolean not null default false,
  hidden_b boolean not null default false,
  message_count int not null default 0,
  created_at timestamptz not null,
  check (user_a <> user_b)
);
create index on conversations (user_a, user_b);
create index on conversations (user_b, user_a);
create index on conversations (bottle_id);
create index history_a on conversations (user_a, created_at, id) where not hidden_a;
create index history_b on conversations (user_b, created_at, id) where not hidden_b;

-- The primary key is the guarantee of one active conversation for each member.
create table active_members (
  user_id uuid primary key references users,
  conversation_id uuid not null references conversations on delete cascade,
  partner_id uuid not null
);
create index on active_members (conversation_id);

create function track_active_members() returns trigger language plpgsql as $$
begin
  delete from active_members where conversation_id = new.id;
  if new.state = 'active' then
    insert into active_members
    values (new.user_a, new.id, new.user_b), (new.user_b, new.id, new.user_a);
  end if;
  return null;
end $$;

create trigger track_active_members
after insert or update of state, user_a, user_b on conversations
for each row execute function track_active_members();

-- Accepted messages only: one that is sending lives on the phone, and a rejected one in its case.
create table messages (
  id uuid not null default gen_random_uuid(),
  conversation_id uuid not null references conversations on delete cascade,
  seq int not null,
  sender_id uuid not null,
  client_id text collate "C" not null,
  text text not null,
  created_at timestamptz not null,
  primary key (conversation_id, seq),
  unique (conversation_id, sender_id, client_id)
);

-- A member's profile as it was at the reveal, for their partner in that conversation.
create table cards (
  conversation_id uuid not null references conversations on delete cascade,
  owner_id uuid not null references users on delete cascade,
  first_name text not null,
  age int not null,
  bio text not null,
  social_links text[] not null,
  photo bytea not null,
  primary key (conversation_id, owner_id)
);
create index on cards (owner_id);
