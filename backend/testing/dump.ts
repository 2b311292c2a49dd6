import { sql } from 'kysely';
import type { Database } from '../database/tables';

/** The tables in which any row, read as text, holds this string. */
export async function tablesHolding(db: Database, text: string) {
  const holding = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`
      select 1 from ${sql.table(name)} as t where strpos(t::text, ${text}) > 0`.execute(db);
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}
