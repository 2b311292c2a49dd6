import { sql, type RawBuilder } from 'kysely';
import type { Tx } from '../context/transaction';
import { AFLOAT, findableBy, thrownBackBy } from './eligibility';

export interface Drawn {
  id: string;
  text: string;
  authorId: string;
  expiresAt: Date;
  /** Null if this finder has never found it. */
  thrownBack: boolean | null;
}

/** Slots tried in each round. The last finds a bottle when 1 slot in 1,000 has one. */
const PROBES = [16, 256, 4096];

/**
 * Locks one of the bottles that a member may find, each with the same chance.
 *
 * Every slot is as likely to be probed as any other, and the choice among the hits is random, so
 * gaps in the numbering favour nobody. Only when every probe misses, and so few bottles are left,
 * are they all read.
 */
export async function drawBottle(tx: Tx, finderId: string): Promise<Drawn | undefined> {
  const { rows } = await sql<{ first: number | null; last: number | null }>`
    select min(slot) as first, max(slot) as last from bottles b where ${AFLOAT}`.execute(tx.db);
  const { first = null, last = null } = rows[0] ?? {};
  if (first === null || last === null) return undefined;

  const span = last - first + 1;
  const thrownBack = thrownBackBy(finderId);
  for (const probes of PROBES.filter((count) => count < span)) {
    const probed = sql<boolean>`b.slot = any(array(
      select ${first}::bigint + floor(random() * ${span})::bigint
      from generate_series(1, ${sql.lit(probes)})
    ))`;
    const hit = await lockFirst(tx, finderId, sql`${probed} and not ${thrownBack}`, sql`random()`);
    if (hit) return hit;
  }
  return lockFirst(tx, finderId, sql`true`, sql`${thrownBack}, random()`);
}

async function lockFirst(
  { db, now }: Tx,
  finderId: string,
  among: RawBuilder<boolean>,
  order: RawBuilder<unknown>,
): Promise<Drawn | undefined> {
  const { rows } = await sql<Drawn>`
    select b.id, b.text, b.author_id as "authorId", b.expires_at as "expiresAt",
      (select thrown_back from finds where finder_id = ${finderId} and bottle_id = b.id) as "thrownBack"
    from bottles b
    where ${among} and ${findableBy(finderId, now)}
    order by ${order}
    limit 1
    for no key update skip locked`.execute(db);
  return rows[0];
}
