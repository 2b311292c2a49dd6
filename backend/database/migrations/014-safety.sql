-- One spelling for every address that reaches a mailbox: no +tag, and for Gmail no dots and one domain.
create function mailbox_of(email text) returns text language sql immutable parallel safe
return regexp_replace(
  case when split_part(email, '@', 2) in ('gmail.com', 'googlemail.com')
    then replace(split_part(email, '@', 1), '.', '') || '@gmail.com'
    else email
  end,
  '^([^+]+)[+][^@]*@', '\1@'
);

alter table users
  -- Shared by every account of one mailbox, and by its deleted ones while their standing is kept.
  add column mailbox_id uuid not null default gen_random_uuid(),
  add column face_declined boolean not null default false,
  -- When an age check locked out a member who was in good standing.
  add column age_check_since timestamptz;
create index on users (mailbox_id);
create index users_by_mailbox on users (mailbox_of(email));

-- A draft now goes with its last session.
delete from users
where birth_date is null and status = 'active'
  and not exists (select from sessions where user_id = users.id);

update users set mailbox_id = shared.id
from (
  select mailbox_of(email) as mailbox, (array_agg(mailbox_id))[1] as id
  from users where email is not null group by 1 having count(*) > 1
) as shared
where mailbox_of(email) = shared.mailbox;
update users set mailbox_id = latest.mailbox_id
from standings s
join users latest on latest.id = coalesce(s.successor_id, s.former_ids[cardinality(s.former_ids)])
cross join unnest(s.former_ids) as former (id)
where users.id = former.id;

update users set face_declined = true
where verification = 'failed' and id in (select user_id from face_checks where failed_attempts >= 3);
update users set age_check_since = first_case.created_at
from (
  select mailbox_id, min(cases.created_at) as created_at
  from cases join users on users.id = subject_id
  where suspends = 'age_check' and state in ('open', 'escalated') group by mailbox_id
) as first_case
where users.mailbox_id = first_case.mailbox_id and sanction ->> 'reason' = 'age_check';

-- New hashes are of the mailbox. Those already here are of the exact address.
alter table standings
  -- The mailbox's latest deleted account, whose emptied row holds the trust score.
  add column user_id uuid unique references users,
  add column face_declined boolean not null default false,
  -- When some of it may lapse. Null while a ban, a sanction or a block holds it.
  add column check_at timestamptz;
update standings set user_id = former_ids[cardinality(former_ids)], check_at = deleted_at;
update standings set status = successor.status, sanction = successor.sanction
from users successor where successor.id = successor_id and successor.status <> 'deleted';
alter table standings
  drop column former_ids, drop column successor_id, alter column user_id set not null;
create index on standings (check_at) where check_at is not null;

insert into blocks (blocker_id, blocked_id, created_at)
select blocker.id, blocked.id, blocks.created_at
from blocks
join users a on a.id = blocker_id
join users blocker on blocker.mailbox_id = a.mailbox_id and blocker.status <> 'deleted'
join users b on b.id = blocked_id
join users blocked on blocked.mailbox_id = b.mailbox_id
on conflict do nothing;

-- A block takes the blocker's card back, and a ban takes every card from the banned.
delete from cards
using conversations c, users viewer
where c.id = conversation_id
  and viewer.id = case owner_id when c.user_a then c.user_b else c.user_a end
  and (
    viewer.status = 'banned'
    or exists (select from blocks where blocker_id = owner_id and blocked_id = viewer.id)
  );

-- Version 0.1 erased a block with the blocked account, and a report doesn't say whether it came
-- with one. Former partners were never to meet again, so each report between them stands for one.
-- It has no date, since the member may never have made it.
alter table blocks alter column created_at drop not null;
insert into blocks (blocker_id, blocked_id)
select reporter_id, target_id
from reports
join users reporter on reporter.id = reporter_id and reporter.status <> 'deleted'
join users target on target.id = target_id and target.status = 'deleted'
join users latest on latest.mailbox_id = target.mailbox_id
join standings on standings.user_id = latest.id and standings.deleted_at >= reports.created_at
where conversation_id is not null
on conflict do nothing;

-- The rest needs the secret key and the server's rules: see `server/finish-upgrade.ts`.
alter table installation add column upgrade_pending boolean not null default false;
update installation set upgrade_pending = true;
alter table users add column sanction_waits boolean not null default false;
create index users_sanction_waits on users (id) where sanction_waits;

-- Anchors a bottle until a moderator has looked at a report of it.
alter table bottles add column hidden boolean not null default false;

-- A report can come after the hold, which then keeps its own outcome.
alter table finds add column reported boolean not null default false;
update finds set reported = true where outcome = 'reported';

alter table reports
  drop constraint reports_case_id_key,
  drop constraint reports_reporter_id_conversation_id_key,
  drop constraint reports_reporter_id_bottle_id_key,
  add unique (reporter_id, conversation_id, reason),
  add unique (reporter_id, bottle_id, reason),
  -- It suspended its target, and so counts toward its author's daily cap.
  add column suspended boolean not null default false;
create index on reports (case_id);
update reports set suspended = true where reason = 'minor';

alter table cases drop column urgency;
alter table cases
  add column urgency int not null generated always as (
    case
      when suspends = 'age_check' then 0
      when suspected_minor then 1
      when kind = 'report' then 2
      when kind = 'rejection' and evidence ->> 'rule' in ('threat', 'sextortion') then 2
      when kind = 'flag' then 4
      when kind = 'rejection' then 5
      else 3
    end
  ) stored,
  -- Counts changes, so that nobody decides a case on less than it now holds.
  add column revision int not null default 0,
  -- When the moderators are to be mailed about it.
  add column alert_at timestamptz,
  -- Only the content check is ever less than sure.
  alter column score set default 1;
update cases set score = 1 where kind not in ('flag', 'rejection');
create index cases_queue on cases (state, urgency, score desc, created_at, id)
where state in ('open', 'escalated');
create index on cases (alert_at) where alert_at is not null;

alter table case_messages add column flagged boolean not null default false;

-- Each text once for each conversation, so that a report can show it where it was sent.
create table rejected_messages (
  id bigint generated always as identity primary key,
  sender_id uuid not null references users on delete cascade,
  conversation_id uuid not null,
  after_seq int not null,
  text text not null,
  rule text not null,
  created_at timestamptz not null
);
create unique index on rejected_messages (sender_id, conversation_id, md5(text));
insert into rejected_messages (sender_id, conversation_id, after_seq, text, rule, created_at)
select subject_id, (evidence ->> 'conversationId')::uuid,
  (select coalesce(max(seq), 0) from case_messages where case_id = cases.id),
  evidence ->> 'text', evidence ->> 'rule', created_at
from cases
where kind = 'rejection' and evidence ?& array['conversationId', 'text', 'rule']
order by created_at
on conflict do nothing;

-- Which of the member's texts a change is about: its source and its first words.
alter table trust_changes add column text jsonb;
update trust_changes set reason = 'confirmed_flag'
where reason = 'rejection' and event_key like 'case:%';
update trust_changes
set text = jsonb_build_object('source', evidence -> 'source', 'excerpt', left(evidence ->> 'text', 60))
from cases
where reason = 'confirmed_flag' and event_key = 'case:' || cases.id
  and evidence ?& array['source', 'text'];

alter table warnings
  add column kind text not null default 'warning' check (kind in ('warning', 'note'));

alter table moderation_log
  -- The last day of Premium that was granted.
  add column until date,
  -- A keyed hash of the form that was sent, which tells a double click from a second decision.
  add column form_key text;

-- The latest morning whose digest has been dealt with.
create table moderator_digest (
  only_row boolean primary key default true check (only_row),
  morning timestamptz not null
);
-- Upgrading sends no mail: the cases that are waiting go into the next morning's digest.
insert into moderator_digest (morning) select now() where exists (select from cases);
