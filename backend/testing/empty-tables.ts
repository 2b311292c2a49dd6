import { sql } from 'kysely';
import type { LocalServer } from '../local/start';

/**
 * Empties a running server's database, which is far quicker than starting another. Deleting is
 * quicker again than truncating, but after a test with many rows it would leave large files.
 */
export async function emptyTables(server: LocalServer) {
  await server.idle();
  await sql`
    do $$
    declare
      tables regclass[] := array(
        select quote_ident(tablename)::regclass from pg_tables
        where schemaname = 'public' and tablename not like 'kysely%' and tablename <> 'installation'
      );
      name regclass;
    begin
      if exists (select from unnest(tables) as t where pg_relation_size(t) > 200000) then
        execute 'truncate ' || array_to_string(tables, ', ');
      else
        -- Turns off foreign keys, so that the order doesn't matter.
        set local session_replication_role = replica;
        foreach name in array tables loop execute 'delete from ' || name; end loop;
      end if;
    end $$`.execute(server.context.db);
}
