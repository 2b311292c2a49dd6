import type { HeldBottle } from '@bottle/protocol/ocean';
import { sql, type RawBuilder } from 'kysely';
import type { Tx } from '../context/transaction';
import { REACHABLE, findableBy, REACHABLE_LANGUAGES, skippedBy, thrownBackBy } from './eligibility';

export interface Drawn extends Pick<HeldBottle, 'id' | 'text' | 'language' | 'caution'> {
  authorId: string;
  expiresAt: Date;
  thrownBack: boolean;
  /** Whether this finder is among its times found. */
  counted: boolean;
}

/** The languages in reach that a finder doesn't skip, and the slots that their bottles lie between. */
interface Reach {
  languages: string[];
  first: number;
  last: number;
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
  const reach = await readReach(tx, finderId);
  if (!reach) return undefined;

  const { languages, first, last } = reach;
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
  const readable = sql<boolean>`b.language = any(${languages}::text[])`;
  return lockFirst(tx, finderId, readable, sql`${thrownBack}, random()`);
}

async function readReach({ db }: Tx, finderId: string): Promise<Reach | undefined> {
  const { rows } = await sql<Reach>`
    select array_agg(language) as languages, min(first) as first, max(last) as last
    from ${REACHABLE_LANGUAGES} as afloat, lateral (${slotsOf(sql`afloat.language`)}) as slots
    where language <> all(${skippedBy(finderId)}) and language is not null
    having count(*) > 0`.execute(db);
  return rows[0];
}

/** With `=` in place of `>=`, the planner could walk the index by slot, past every other language. */
function slotsOf(language: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`select
    (select slot from bottles b where ${REACHABLE} and b.language >= ${language}
      order by b.language, slot limit 1) as first,
    (select slot from bottles b where ${REACHABLE} and b.language <= ${language}
      order by b.language desc, slot desc limit 1) as last`;
}

export async function lockFirst(
  { db, now }: Tx,
  finderId: string,
  among: RawBuilder<boolean>,
  order: RawBuilder<unknown>,
): Promise<Drawn | undefined> {
  const { rows } = await sql<Drawn>`
    select b.id, b.text, nullif(b.language, 'und') as language, b.caution,
      b.author_id as "authorId", b.expires_at as "expiresAt", ${thrownBackBy(finderId)} as "thrownBack",
      exists (
        select from finds where finder_id = ${finderId} and bottle_id = b.id and not unreadable
      ) as counted
    from bottles b
    where ${among} and ${findableBy(finderId, now)}
    order by ${order}
    limit 1
    for no key update skip locked`.execute(db);
  return rows[0];
}
