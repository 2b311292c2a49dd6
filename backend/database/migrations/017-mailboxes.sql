alter table passkeys add column last_used_at timestamptz;
