-- Who is connected, and where. A crash of the database ends every socket, so neither is logged.
create unlogged table nodes (
  id uuid primary key,
  seen_at timestamptz not null
);

create unlogged table sockets (
  id uuid primary key,
  node_id uuid not null,
  user_id uuid not null,
  session_id uuid not null
);
create index on sockets (user_id);
