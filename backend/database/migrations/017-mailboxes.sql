alter table users add column mail_bounced boolean not null default false;
