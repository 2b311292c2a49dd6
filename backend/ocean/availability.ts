import type { RemovalReason } from '@bottle/protocol/ocean';
import { max } from 'date-fns/max';
import { sql, type Updateable } from 'kysely';
import type { Tx } from '../context/transaction';
import type { Row, Tables } from '../database/tables';
import { keptApartFrom } from '../members/kept-apart';
import { addNotices } from '../notices/notices';
import { ADRIFT, isAnchored, isFree } from './eligibility';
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
 * locked, after any change to their status, trust, blocks or conversation. A job that runs late
 * passes the time of the change as `at`, so that watchers aren't told later still.
 */
export async function updateBottleAvailability(
  tx: Tx,
  memberIds: string[],
  at = tx.now,
): Promise<void> {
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

/** For a mutual reveal. The bottle never drifts again, since somebody knows its author's face. */
export async function spendBottle(tx: Tx, bottleId: string): Promise<void> {
  const bottle = await tx.db
    .updateTable('bottles')
    .set({ spent: true })
    .where('id', '=', bottleId)
    .returning('author_id')
    .executeTakeFirst();
  if (bottle) tx.tell(bottle.author_id, { type: 'bottles.changed' });
}

/**
 * For a conversation that closed at `at`: sends its bottle back out with its first expiry date.
 * Follow it with `updateBottleAvailability`.
 */
export async function returnBottleToSea(tx: Tx, bottleId: string, at = tx.now): Promise<void> {
  const bottle = await lockBottle(tx, bottleId);
  if (bottle?.state !== 'opened' || bottle.spent) return;

  const { author_id: memberId, expires_at, kept_out } = bottle;
  const state = kept_out ? 'removed' : expires_at <= tx.now ? 'expired' : 'drifting';
  await tx.db
    .updateTable('bottles')
    .set({
      state,
      announce_at: max([bottle.announce_at, at]),
      returned_at:
        !kept_out && at < expires_at ? sql`returned_at || ${at}::timestamptz` : undefined,
    })
    .where('id', '=', bottleId)
    .execute();

  tx.tell(memberId, { type: 'bottles.changed' });
  if (state === 'expired') {
    await addNotices(tx, [{ memberId, kind: 'bottle_expired', at: max([at, expires_at]) }]);
  }
}

/** Undoes `returnBottleToSea`, for a conversation that opens again. */
export async function recallBottle(tx: Tx, bottleId: string): Promise<void> {
  const bottle = await lockBottle(tx, bottleId);
  if (bottle?.state === 'drifting' || bottle?.state === 'held') {
    await takeOut(tx, bottle, { state: 'opened' });
  }
}

/** A moderator takes a bottle out of the ocean. One that its author took back stays as it is. */
export async function removeBottle(
  tx: Tx,
  bottleId: string,
  reason: RemovalReason = 'other',
): Promise<void> {
  const bottle = await lockBottle(tx, bottleId);
  if (bottle && bottle.state !== 'removed') {
    await takeOut(tx, bottle, { state: 'removed', removed_for: reason });
  }
}

/** Undoes `removeBottle`. Its author must be locked. */
export async function restoreBottle(tx: Tx, bottleId: string): Promise<void> {
  const bottle = await tx.db
    .updateTable('bottles')
    .set({
      removed_for: null,
      state: sql`case
        when spent or exists (
          select from conversations where bottle_id = bottles.id and state = 'active'
        ) then 'opened'
        when kept_out then 'removed'
        when expires_at <= ${tx.now} then 'expired'
        else 'drifting'
      end`,
      announce_at: tx.now,
    })
    .where('id', '=', bottleId)
    .where('removed_for', 'is not', null)
    .returning('author_id')
    .executeTakeFirst();
  if (!bottle) return;
  tx.tell(bottle.author_id, { type: 'bottles.changed' });
  await updateBottleAvailability(tx, [bottle.author_id]);
}

/** Keeps a bottle from being found, or lets it be again. Its author must be locked. */
export async function setBottleAwaitsReview(
  tx: Tx,
  bottleId: string,
  hidden: boolean,
): Promise<void> {
  const bottle = await tx.db
    .updateTable('bottles')
    .set({ hidden })
    .where('id', '=', bottleId)
    .where('hidden', '<>', hidden)
    .returning('author_id')
    .executeTakeFirst();
  if (!bottle) return;
  tx.tell(bottle.author_id, { type: 'bottles.changed' });
  await updateBottleAvailability(tx, [bottle.author_id]);
}

function lockBottle({ db }: Tx, bottleId: string): Promise<Row<'bottles'> | undefined> {
  return db
    .selectFrom('bottles')
    .selectAll()
    .where('id', '=', bottleId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Takes a locked bottle out of the sea. Whoever holds it gets their pickup back. */
export async function takeOut(
  tx: Tx,
  bottle: Row<'bottles'>,
  change: Updateable<Tables['bottles']> & { state: 'opened' | 'removed' },
): Promise<void> {
  if (bottle.held_by && bottle.held_until && bottle.held_until > tx.now) {
    await endHold(tx, { bottleId: bottle.id, finderId: bottle.held_by }, 'lost');
  }
  await tx.db
    .updateTable('bottles')
    .set({ ...change, ...UNHELD })
    .where('id', '=', bottle.id)
    .execute();
  tx.tell(bottle.author_id, { type: 'bottles.changed' });
}
