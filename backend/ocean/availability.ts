import { max } from 'date-fns';
import { sql } from 'kysely';
import type { Tx } from '../context/transaction';
import type { Row } from '../database/tables';
import { addNotices } from '../notices/notices';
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
 * locked, after any change to their status, trust, blocks or conversation. `at` is when the change
 * fell due, if that was before a job came to it.
 */
export async function settleBottles(tx: Tx, memberIds: string[], at = tx.now): Promise<void> {
  const bottleIds = await lockBottlesOf(tx, memberIds);
  if (bottleIds.length === 0) return;

  const { rows: changed } = await sql<{ author_id: string }>`
    update bottles b set anchored = not anchored, announce_at = greatest(announce_at, ${at})
    where id = any(${bottleIds}::uuid[]) and author_id = any(${memberIds}::uuid[])
      and anchored <> (hidden or ${isAnchored(sql.ref('b.author_id'))})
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
export async function refloatBottle(tx: Tx, bottleId: string, at = tx.now): Promise<void> {
  const bottle = await tx.db
    .updateTable('bottles')
    .set({
      state: sql`case
        when kept_out then 'removed' when expires_at <= ${tx.now} then 'expired' else 'drifting'
      end`,
      announce_at: sql`greatest(announce_at, ${at})`,
    })
    .where('id', '=', bottleId)
    .where('state', '=', 'opened')
    .returning(['author_id as memberId', 'state', 'expires_at'])
    .executeTakeFirst();
  if (!bottle) return;

  const { memberId, state, expires_at } = bottle;
  tx.tell(memberId, { type: 'bottles.changed' });
  if (state === 'expired') {
    await addNotices(tx, [{ memberId, kind: 'bottle_expired', at: max([at, expires_at]) }]);
  }
}

/** Undoes `refloatBottle`, for a conversation that opens again. */
export async function recallBottle(tx: Tx, bottleId: string): Promise<void> {
  const bottle = await lockBottle(tx, bottleId);
  if (bottle?.state === 'drifting' || bottle?.state === 'held') await takeOut(tx, bottle, 'opened');
  else if (bottle?.state === 'opened') {
    // Another conversation has spent it since, so this one must not send it out again.
    await tx.db.updateTable('bottles').set({ kept_out: true }).where('id', '=', bottleId).execute();
  }
}

/** Takes a bottle out of the ocean for good. */
export async function removeBottle(tx: Tx, bottleId: string): Promise<void> {
  const bottle = await lockBottle(tx, bottleId);
  if (bottle) await takeOut(tx, bottle, 'removed');
}

/** Keeps a bottle from being found, or lets it be again. Its author must be locked. */
export async function setBottleHidden(tx: Tx, bottleId: string, hidden: boolean): Promise<void> {
  const bottle = await tx.db
    .updateTable('bottles')
    .set({ hidden })
    .where('id', '=', bottleId)
    .where('hidden', '<>', hidden)
    .returning('author_id')
    .executeTakeFirst();
  if (bottle) await settleBottles(tx, [bottle.author_id]);
}

function lockBottle({ db }: Tx, bottleId: string): Promise<Row<'bottles'> | undefined> {
  return db
    .selectFrom('bottles')
    .selectAll()
    .where('id', '=', bottleId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Whoever holds it gets their pickup back. */
async function takeOut(tx: Tx, bottle: Row<'bottles'>, state: 'opened' | 'removed'): Promise<void> {
  if (bottle.held_by && bottle.held_until && bottle.held_until > tx.now) {
    await endHold(tx, { bottleId: bottle.id, finderId: bottle.held_by }, 'lost');
  }
  await tx.db
    .updateTable('bottles')
    .set({ state, ...UNHELD })
    .where('id', '=', bottle.id)
    .execute();
  tx.tell(bottle.author_id, { type: 'bottles.changed' });
}
