alter table conversations
  -- What has happened besides messages that this side hasn't seen.
  add column news_a text check (news_a in ('asked', 'revealed', 'closed')),
  add column news_b text check (news_b in ('asked', 'revealed', 'closed')),
  -- This side has blocked the other.
  add column blocked_a boolean not null default false,
  add column blocked_b boolean not null default false,
  -- The reminder counts from here, where that is later than `turn_since`.
  add column remind_from timestamptz,
  -- When the side that owed the next message last asked for the reveal, which is a sign of life.
  add column turn_asked_at timestamptz,
  -- The `turn_seq` of the last message whose writer was told that it has no answer.
  add column unanswered_told_seq int not null default 0;

update conversations set
  news_a = case
    when closing_unseen_a then 'closed' when reveal_b = 'requested' and revealed_at is null then 'asked'
  end,
  news_b = case
    when closing_unseen_b then 'closed' when reveal_a = 'requested' and revealed_at is null then 'asked'
  end
where closing_unseen_a or closing_unseen_b or state = 'active';
alter table conversations drop column closing_unseen_a, drop column closing_unseen_b;

update conversations set blocked_a = true from blocks where (blocker_id, blocked_id) = (user_a, user_b);
update conversations set blocked_b = true from blocks where (blocker_id, blocked_id) = (user_b, user_a);

-- A finder who has written nothing has 24 hours from the author's first message.
update conversations c set turn_since = greatest(turn_since, m.created_at)
from messages m
where c.state = 'active' and c.sent_b = 0 and m.conversation_id = c.id and m.seq = 1;

-- The job works out each conversation's next deadline again.
update conversations set check_at = turn_since where state = 'active' and check_at is null;

-- Null for no. The reader is shown a line of caution; the writer, where to get help.
alter table messages add column caution boolean, add column help boolean;

-- A conversation is under way once both have revealed, so nobody is reminded to start it.
delete from notices where kind = 'first_word';
-- A reminder's words are chosen as it goes out.
update notices set kind = 'reminder' where kind = 'closing_soon';

-- Checking this key took a fifth of the time of storing a message, and can't fail: messages are only
-- inserted under their conversation's lock. The trigger keeps what the key did on deletion.
alter table messages drop constraint messages_conversation_id_fkey;

create function delete_messages() returns trigger language plpgsql as $$
begin
  delete from messages where conversation_id = old.id;
  return null;
end $$;

create trigger delete_messages after delete on conversations
for each row execute function delete_messages();
