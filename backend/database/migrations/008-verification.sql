-- One row for each member who has consented. Pictures and templates in this file are encrypted.
create table face_checks (
  user_id uuid primary key references users on delete cascade,
  consented_at timestamptz not null,
  -- The order last asked for, until an attempt uses it up.
  steps text[],
  failed_attempts int not null default 0,
  -- Keyed hashes of the frames of failed attempts.
  spent_frames text[] not null default '{}',
  -- Held during a review too, so that approving needs no model. It counts only once passed.
  template bytea
);

-- Frames waiting for the models. Any node may decide them, and deciding deletes them.
create table face_attempts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null unique references face_checks on delete cascade,
  steps text[] not null,
  created_at timestamptz not null
);

create table face_frames (
  attempt_id uuid not null references face_attempts on delete cascade,
  position int not null,
  picture bytea not null,
  primary key (attempt_id, position)
);

-- What a moderator looks at. It outlives the account for as long as its case is undecided.
create table case_pictures (
  case_id uuid not null references cases on delete cascade,
  position int not null,
  label text not null,
  picture bytea not null,
  primary key (case_id, position)
);

create table photo_reviews (
  user_id uuid primary key references users on delete cascade,
  -- Since the last accepted photo or moderator's decision.
  mismatches int not null,
  case_id uuid references cases on delete set null
);
create index on photo_reviews (case_id);
