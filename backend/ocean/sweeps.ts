import { sql } from 'kysely';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { addNotices } from '../notices/notices';
import { ADRIFT } from './eligibility';

// No rule waits for this: it keeps the indexes small and tells authors that their bottle expired.

const BATCH = 1000;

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
