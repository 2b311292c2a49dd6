-- `absent` anchors a member's bottles. `awaited` makes their next call run the `memberReturned` hook.
alter table users
  add column absent boolean not null default false,
  add column awaited boolean not null default false;

-- Nothing asks any more whether a socket is open.
drop table sockets, nodes;

alter table bottles
  add column kept_out boolean not null default false,
  -- When it may next be announced to watchers.
  add column announce_at timestamptz not null default 'epoch';
-- Left to the sweep, these would mail their authors.
update bottles set state = 'expired', held_by = null, held_until = null
where state in ('drifting', 'held') and expires_at <= now();
-- It now counts people.
update bottles set times_found = greatest(1, (select count(*) from finds where bottle_id = id))
where times_found > 1;
create index bottles_to_announce on bottles (announce_at)
where state in ('drifting', 'held') and not anchored;

-- Set when the bottle expires before the hold would end.
alter table finds add column expires_at timestamptz;
create index on finds (finder_id, found_at);

create table watches (
  user_id uuid primary key references users on delete cascade,
  active boolean not null default true,
  next_call_at timestamptz not null,
  -- Calls since the member was last in the app.
  missed_calls int not null default 0
);
create index on watches (next_call_at);
create index watches_ending on watches (next_call_at) where not active or missed_calls >= 2;

alter table conversations
  drop constraint conversations_close_reason_check,
  add check (close_reason in ('left', 'reported', 'moderation', 'silence')),
  add column sent_a int not null default 0,
  add column sent_b int not null default 0,
  add column read_a int not null default 0,
  add column read_b int not null default 0,
  add column closing_unseen_a boolean not null default false,
  add column closing_unseen_b boolean not null default false,
  -- The side that owes the next message, and the first message that waits for its answer.
  add column turn text not null default 'b' check (turn in ('a', 'b')),
  add column turn_seq int not null default 1,
  -- Silence counts from here: the opening, and after the finder's first word, that message.
  add column turn_since timestamptz not null default now(),
  add column reminded boolean not null default false,
  -- A message's notice is these two, which costs chat no further write. The first is the time of
  -- the oldest unread message that isn't in `notices` yet, and the second the latest that is.
  add column notice_from timestamptz,
  add column noticed_seq int not null default 0,
  -- No later than the next notice, reminder or closing.
  add column check_at timestamptz;

-- Stored messages count as read and cause no reminder, and silence counts from now.
update conversations set read_a = message_count, read_b = message_count, reminded = true,
  turn_since = greatest(now(), created_at), check_at = case when state = 'active' then now() end;
update conversations c
set sent_a = by_a, sent_b = by_b, turn = case when last_a > last_b then 'b' else 'a' end,
  turn_seq = least(last_a, last_b) + 1, turn_since = greatest(turn_since, latest)
from (
  select conversation_id, max(m.created_at) as latest,
    count(*) filter (where sender_id = user_a) as by_a,
    count(*) filter (where sender_id = user_b) as by_b,
    coalesce(max(seq) filter (where sender_id = user_a), 0) as last_a,
    coalesce(max(seq) filter (where sender_id = user_b), 0) as last_b
  from messages m join conversations on conversations.id = conversation_id
  group by conversation_id
) as sent
where c.id = conversation_id;
create index on conversations (check_at) where check_at is not null;

-- What a member hasn't seen, once for each channel that it has yet to go out on.
create table notices (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  channel text not null check (channel in ('push', 'mail')),
  kind text not null,
  conversation_id uuid,
  -- It has been seen once the member's read position is past this.
  after_seq int,
  -- Null while the request to reveal that it tells of is withdrawn.
  due_at timestamptz
);
create index on notices (user_id);
create index on notices (channel, due_at);

create table notice_mailings (
  user_id uuid primary key references users on delete cascade,
  sent_at timestamptz,
  failures int not null default 0,
  -- By the database's own clock, as in `mail_queue`.
  claimed_until timestamptz
);

-- So that the minute's job reads only the subscriptions whose state is due to change.
create index on subscriptions (state, expires_at);
