import { sql } from 'kysely';
import type { LocalServer } from '../local/start';

/** Empties a running server's database, which is far quicker than starting another. */
export async function emptyTables(server: LocalServer) {
  await server.idle();
  await sql`do $$ begin execute (
    select 'truncate ' || string_agg(quote_ident(tablename), ', ') from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%'
      and tablename <> 'installation'
  ); end $$`.execute(server.context.db);
}
