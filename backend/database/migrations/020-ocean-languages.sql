alter table bottles
  -- An ISO 639-1 code, or 'und' (undetermined) for a bottle thrown before languages were told.
  add column language text not null default 'und',
  -- A spent bottle never drifts again.
  add column spent boolean not null default false,
  -- Each closing after which it drifted again.
  add column returned_at timestamptz[] not null default '{}',
  -- Why a moderator removed it. Null if its author did.
  add column removed_for text,
  -- Taking it back gave its author the month's bottle back.
  add column refunded boolean not null default false,
  -- It asks for money, codes or papers, so its reader is shown a line of caution.
  add column caution boolean not null default false,
  -- It speaks of ending one's life, so its author is shown where to get help.
  add column help boolean not null default false;

create index bottles_afloat_by_language on bottles (language, slot)
where state in ('drifting', 'held') and not anchored;

-- Until now, three messages from each side spent a bottle. Those stay spent.
update bottles b set spent = true
where exists (
    select from conversations
    where bottle_id = b.id and (revealed_at is not null or (sent_a >= 3 and sent_b >= 3))
  )
  or (state = 'opened' and not exists (
    select from conversations where bottle_id = b.id and state = 'active'
  ));

update bottles b set returned_at = array(
  select closed_at from conversations c
  where bottle_id = b.id and closed_at < b.expires_at
    and (
      (not b.spent and not b.kept_out)
      or exists (select from conversations where bottle_id = b.id and created_at > c.created_at)
    )
  order by closed_at
)
where id in (select bottle_id from conversations);

-- A revealed bottle could drift again. It leaves the sea, and whoever holds it gets their pickup back.
with lost as (
  update finds f set outcome = 'lost'
  from bottles b
  where b.spent and b.held_until > now() and f.bottle_id = b.id and f.finder_id = b.held_by
  returning f.finder_id, f.found_at
)
update quotas set pickups_used = greatest(0, pickups_used - 1)
from lost
where user_id = lost.finder_id and pickups_day = (lost.found_at at time zone 'Europe/Zurich')::date;

update bottles set state = 'opened', held_by = null, held_until = null
where spent and state in ('drifting', 'held');

update bottles b set removed_for = coalesce(c.evidence ->> 'rule', c.evidence ->> 'reason', 'other')
from cases c, unnest(c.removed_bottles) as removed
where b.id = removed and b.state = 'removed' and b.text <> '';

-- The finder couldn't read it, and so isn't counted in `bottles.times_found`.
alter table finds add column unreadable boolean not null default false;
create index finds_to_purge on finds (found_at) where outcome <> 'opened';

-- The last day on which taking a bottle back gave its quota back.
alter table quotas add column refund_day date;
create index on quotas (month);

-- The bottle of the latest call, which counts toward that bottle's calls for the hour.
alter table watches add column called_for uuid;
create index on watches (called_for);

create table skipped_languages (
  user_id uuid not null references users on delete cascade,
  language text not null,
  primary key (user_id, language)
);
