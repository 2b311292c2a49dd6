import { sql, type Expression } from 'kysely';
import type { Database } from '../database/tables';
import { inBatches } from '../platform/batches';
import type { Scope } from './transaction';

interface Ask {
  now: Date;
  ids: string[];
}

/**
 * A read by ids, such as a member's. Outside a transaction, those that arrive together share one
 * query, so that a node keeps up when every app reconnects at once.
 */
export function sharedRead<Row>(
  query: (now: Date, ...ids: Expression<string>[]) => Expression<unknown>,
): (scope: Scope, ...ids: string[]) => Promise<Row[]> {
  async function answer(db: Database, asks: Ask[]): Promise<Map<Ask, Row[]>> {
    const { now, ids } = asks.reduce((latest, ask) => (ask.now > latest.now ? ask : latest));
    const columns = ids.map((_, at) => sql.ref<string>(`asked_id_${at}`));
    // The `select` hides a list's length from the planner, which would otherwise plan each anew.
    const lists = ids.map((_, at) => sql`(select ${asks.map((ask) => ask.ids[at])}::uuid[])`);
    const { rows } = await sql<Row & { place: number }>`
      select place, found.*
      from unnest(${sql.join(lists)}) with ordinality as asked (${sql.join(columns)}, place),
        lateral (${query(now, ...columns)}) as found`.execute(db);

    const found = asks.map((): Row[] => []);
    for (const { place, ...row } of rows) found[place - 1]?.push(row as Row);
    return new Map(asks.map((ask, at) => [ask, found[at] ?? []]));
  }

  const batches = new WeakMap<Database, (asks: Ask[]) => Promise<Map<Ask, Row[]>>>();

  return async ({ db, now }, ...ids) => {
    const alone = (asks: Ask[]): Promise<Map<Ask, Row[]>> => answer(db, asks);
    if (!db.isTransaction && !batches.has(db)) batches.set(db, inBatches(alone));
    const ask = { now, ids };
    return (await (batches.get(db) ?? alone)([ask])).get(ask) ?? [];
  };
}
