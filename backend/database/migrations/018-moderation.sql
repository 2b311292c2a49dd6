alter table cases drop column urgency;
alter table cases
  drop constraint cases_kind_check,
  add check (kind in (
    'report', 'flag', 'rejection', 'verification', 'photo', 'age', 'second_look', 'low_trust'
  )),
  add column urgency int not null generated always as (
    case
      when suspends = 'age_check' then 0
      when suspected_minor then 1
      when evidence ->> 'rule' = 'distress' then 2
      when kind = 'report' then 3
      when kind = 'rejection' and evidence ->> 'rule' in ('threat', 'sextortion') then 3
      when kind = 'flag' and evidence ->> 'rule' = 'scam' then 4
      when kind = 'flag' then 5
      when kind = 'rejection' then 6
      when kind = 'second_look' then 7
      else 4
    end
  ) stored,
  -- What its decision took down, which reversing it puts back.
  add column removed_bottles uuid[] not null default '{}',
  add column removed_bio text;
create index cases_queue on cases (state, urgency, score desc, created_at, id)
where state in ('open', 'escalated');

-- Whether a reported conversation's bottle was removed wasn't stored, so that one stays as it is.
update cases set removed_bottles = array[(evidence ->> 'bottleId')::uuid]
where state = 'actioned' and evidence ? 'bottleId';
update cases set removed_bio = evidence ->> 'text'
where state = 'actioned' and kind = 'flag' and evidence ->> 'source' = 'bio';

-- A case of flags can hold lines of several conversations, told apart by the partner. It is null
-- for the one conversation of any other case.
alter table case_messages add column partner_id uuid, drop constraint case_messages_pkey;
create unique index on case_messages (case_id, seq, coalesce(partner_id, case_id));
create index on case_messages (partner_id) where partner_id is not null;
update case_messages set partner_id = coalesce(other_id, unknown)
from (select id, other_id, gen_random_uuid() as unknown from cases where kind = 'flag') as flags
where flags.id = case_id;

-- A reason can be reported again after a decision.
alter table reports
  -- How often its author has added words to it.
  add column additions int not null default 0,
  drop constraint reports_reporter_id_conversation_id_reason_key,
  drop constraint reports_reporter_id_bottle_id_reason_key;
create index on reports (reporter_id);

-- What a decision causes names its case, so that reversing the decision can undo it.
alter table trust_changes
  add column case_id uuid,
  -- A reversed change stays in the member's history, and its event may count again.
  add column reversed boolean not null default false,
  drop constraint trust_changes_user_id_event_key_key;
create unique index on trust_changes (user_id, event_key) where not reversed;
create index on trust_changes (user_id, id);
create index on trust_changes (case_id) where case_id is not null;

alter table warnings add column case_id uuid;

update trust_changes set case_id = substring(event_key from 'case:(.*)')::uuid
where event_key like 'case:%' or event_key like 'overturned:case:%';
update trust_changes set reversed = true
where case_id in (select case_id from trust_changes where event_key like 'overturned:case:%')
  and reason <> 'bad_faith_report';

-- The rest of a decision's work bears the instant of its line in the log.
create temporary table decided on commit drop as
select case_id, log.created_at, account.id as user_id
from moderation_log log
join users subject on subject.id = member_id
join users account on account.mailbox_id = subject.mailbox_id
where case_id is not null and action in ('dismiss', 'confirm', 'warn', 'reinstate');
update trust_changes set case_id = decided.case_id from decided
where reason in ('rejection_overturned', 'reinstated')
  and (trust_changes.user_id, trust_changes.created_at) = (decided.user_id, decided.created_at);
update warnings set case_id = decided.case_id from decided
where (warnings.user_id, warnings.created_at) = (decided.user_id, decided.created_at);

-- The case that a moderator has open, so that a colleague is given another.
alter table moderator_sessions add column case_id uuid, add column case_opened_at timestamptz;
