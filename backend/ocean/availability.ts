import { sql } from 'kysely';
import type { Tx } from '../context/transaction';
import { ADRIFT, isAnchored, isFree, keptApartFrom } from './eligibility';
import { endHold, UNHELD, type Hold } from './holds';

/** Locks, in id order, the adrift bottles that these members wrote or hold. */
export async function lockBottlesOf(tx: Tx, memberIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from bottles b
    where (author_id = any(${memberIds}::uuid[]) or held_by = any(${memberIds}::uuid[])) and ${ADRIFT}
    order by id
    for no key update`.execute(tx.db);
  return rows.map(({ id }) => id);
}

/**
 * Brings the ocean in line with these members' standing: anchors or frees their bottles, and ends,
 * with a refund, every hold that can no longer lead to a conversation. Call it, with the members
 * locked, after any change to their status, trust, blocks or conversation.
 */
export async function settleBottles(tx: Tx, memberIds: string[]): Promise<void> {
  const bottleIds = await lockBottlesOf(tx, memberIds);
  if (bottleIds.length === 0) return;

  const { rows: changed } = await sql<{ author_id: string }>`
    update bottles b set anchored = not anchored
    where id = any(${bottleIds}::uuid[]) and author_id = any(${memberIds}::uuid[])
      and anchored <> ${isAnchored(sql.ref('b.author_id'))}
    returning author_id`.execute(tx.db);
  for (const authorId of new Set(changed.map((bottle) => bottle.author_id))) {
    tx.tell(authorId, { type: 'bottles.changed' });
  }

  const holder = sql.ref('b.held_by');
  const { rows: hopeless } = await sql<Hold>`
    select id as "bottleId", held_by as "finderId" from bottles b
    where id = any(${bottleIds}::uuid[]) and held_until > ${tx.now}
      and (anchored or not ${isFree(holder)} or author_id in ${keptApartFrom(holder)})
    order by held_by`.execute(tx.db);
  for (const hold of hopeless) await endHold(tx, hold, 'lost');
}

/**
 * Sends an opened bottle back out with its first expiry date, unless its author has kept it out.
 * Follow it with `settleBottles`.
 */
export async function refloatBottle(tx: Tx, bottleId: string): Promise<void> {
  const bottle = await tx.db
    .updateTable('bottles')
    .set({ state: sql`case when kept_out then 'removed' else 'drifting' end` })
    .where('id', '=', bottleId)
    .where('state', '=', 'opened')
    .returning('author_id')
    .executeTakeFirst();
  if (bottle) tx.tell(bottle.author_id, { type: 'bottles.changed' });
}

/** Takes a bottle out of the ocean for good. Whoever holds it gets their pickup back. */
export async function removeBottle(tx: Tx, bottleId: string): Promise<void> {
  const bottle = await tx.db
    .selectFrom('bottles')
    .select(['author_id', 'held_by', 'held_until'])
    .where('id', '=', bottleId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!bottle) return;

  if (bottle.held_by && bottle.held_until && bottle.held_until > tx.now) {
    await endHold(tx, { bottleId, finderId: bottle.held_by }, 'lost');
  }
  await tx.db
    .updateTable('bottles')
    .set({ state: 'removed', ...UNHELD })
    .where('id', '=', bottleId)
    .execute();
  tx.tell(bottle.author_id, { type: 'bottles.changed' });
}
