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

-- NOTIFY takes under 8,000 bytes, and one transaction's payloads arrive together and in order.
-- Each part says how many follow, which also keeps PostgreSQL from folding equal parts into one.
create function notify_in_parts(channel text, content text) returns void language plpgsql as $$
declare
  bytes bytea := convert_to(content, 'UTF8');
  size constant int := 5700;
  last int := (length(bytes) - 1) / size;
begin
  for part in 0..last loop
    perform pg_notify(
      channel, (last - part) || ':' || encode(substr(bytes, part * size + 1, size), 'base64')
    );
  end loop;
end $$;
