create table uptime (
  only_row boolean primary key default true check (only_row),
  -- When a node last said that it was running.
  seen_at timestamptz,
  -- The end of the latest outage of over an hour.
  recovered_at timestamptz
);
-- No node has said so yet, so the latest sign of life stands in for it.
insert into uptime (seen_at)
select greatest(
  (select max(last_used_at) from sessions),
  (select max(turn_since) from conversations where state = 'active'),
  (select morning from moderator_digest)
);

alter table last_mail_failure
  -- Set while the mail server is at fault, and has taken no mail since.
  add column down_since timestamptz,
  -- The end of its latest outage of over an hour.
  add column recovered_at timestamptz;
update last_mail_failure set down_since = failed_at where ongoing;
alter table last_mail_failure drop column ongoing;

-- A row holds either a finished mail, or the name of the function that writes it as it is sent.
alter table mail_queue
  add column composer text,
  -- The mail server refused what this mail says, so its reader's later mail doesn't wait for it.
  add column content_refused boolean not null default false,
  alter column subject drop not null,
  alter column text drop not null,
  alter column headers drop not null,
  add check (num_nulls(subject, text, headers) = case when composer is null then 0 else 3 end),
  add unique (recipient, composer);
create index on mail_queue ((composer is null), due_at);

alter table notice_mailings drop column failures, drop column claimed_until;

-- Members whose address, the mail server says, doesn't exist.
create table dead_addresses (
  user_id uuid primary key references users on delete cascade,
  refused_at timestamptz not null
);

-- Deleting a member follows this key, and would otherwise read every conversation.
create index on conversations (closed_by) where closed_by is not null;
