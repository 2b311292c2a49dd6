-- A mailbox is also left by changing address, so one account can have left several.
alter table standings
  drop constraint standings_user_id_key,
  drop constraint standings_user_id_fkey,
  add foreign key (user_id) references users on delete cascade;
alter table standings rename column deleted_at to left_at;
create index on standings (user_id);

-- A suspension used to lapse after 90 days, even while its case was unsettled.
update standings
set status = 'suspended',
  sanction = jsonb_build_object('reason', suspends, 'note', null, 'automatic', true)
from users former
join users subject using (mailbox_id)
join cases on subject_id = subject.id
where former.id = standings.user_id and standings.status = 'active'
  and suspends is not null and state in ('open', 'escalated');

-- Those suspensions, and the sanctions that waited for a conversation to end, must reach the live
-- accounts of their mailboxes. That closes conversations and moves bottles, which takes the
-- server's rules: see `server/finish-upgrade.ts`.
update installation set upgrade_pending = true
where exists (
  select from users
  where sanction_waits or status = 'active' and mailbox_id in (
    select mailbox_id from standings join users former on former.id = user_id
    where standings.status = 'suspended'
  )
);
alter table users drop column sanction_waits;
alter table users rename column awaited to awaiting_return;

alter table sign_in_codes
  drop constraint sign_in_codes_audience_check,
  add check (audience in ('member', 'moderator', 'new_address')),
  -- A keyed hash of who asked for it: a network, or a signed-in member.
  add column asker text not null default '',
  -- The tries that other askers have at it, apart from its own.
  add column spare_tries int not null default 2,
  -- For a new address: the session that may confirm it.
  add column session_id uuid references sessions on delete cascade;
create index on sign_in_codes (session_id);

-- A keyed hash, by which a mailbox's counts are erased with its account.
alter table sign_in_attempts add column mailbox text;
create index on sign_in_attempts (mailbox);

alter table passkeys add column last_used_at timestamptz;

-- Encrypted pictures don't compress, so trying only costs time.
alter table face_frames alter column picture set storage external;
