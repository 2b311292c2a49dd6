-- Recognises the key that this database's hashes and encrypted data were made with.
alter table installation add column key_check text;

create table last_mail_failure (
  only_row boolean primary key default true check (only_row),
  failed_at timestamptz not null,
  cause text not null,
  -- The mail server is at fault, and has taken no mail since.
  ongoing boolean not null
);
