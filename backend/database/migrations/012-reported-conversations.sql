-- The conversation that a report reads in place. It is null once `case_messages` has a copy.
alter table cases add column conversation_id uuid references conversations;
create index on cases (conversation_id) where conversation_id is not null;
