import { sql } from 'kysely';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { addNotices } from '../notices/notices';
import { daysAfter } from '../platform/calendar';
import { ADRIFT } from './eligibility';

// No rule waits for these. They keep the tables small, and tell authors that their bottle expired.

const BATCH = 1000;
/** A month longer than a bottle can be reported, so that a late report is told that it is late. */
const FINDS_KEPT_DAYS = 60;

export async function sweepExpiredBottles(context: Context): Promise<void> {
  while ((await transact(context, expireBatch)) === BATCH);
}

async function expireBatch(tx: Tx): Promise<number> {
  const { rows } = await sql<{ memberId: string; at: Date }>`
    update bottles set state = 'expired', held_by = null, held_until = null
    where id = any(array(
      select id from bottles b where ${ADRIFT} and expires_at <= ${tx.now}
      limit ${BATCH} for no key update skip locked
    ))
    returning author_id as "memberId", expires_at as at`.execute(tx.db);
  for (const { memberId } of rows) tx.tell(memberId, { type: 'bottles.changed' });
  await addNotices(
    tx,
    rows.map((bottle) => ({ ...bottle, kind: 'bottle_expired' })),
  );
  return rows.length;
}

/**
 * Deletes each find whose bottle can neither come round again nor be reported. One that opened a
 * conversation stays, because opening it again must give the same answer.
 */
export async function purgeOldFinds({ db, clock }: Context): Promise<void> {
  const before = daysAfter(clock.now(), -FINDS_KEPT_DAYS);
  const purge = sql`
    delete from finds where (finder_id, bottle_id) in (
      select finder_id, bottle_id from finds where outcome <> 'opened' and found_at < ${before}
      limit ${sql.lit(BATCH)} for update skip locked
    )`;
  while (Number((await purge.execute(db)).numAffectedRows) === BATCH);
}
