import { sql } from 'kysely';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { ADRIFT } from './eligibility';

// No rule waits for these: they keep the indexes small and tell authors that their bottle expired.

const BATCH = 1000;

export async function sweepExpiredBottles(context: Context): Promise<void> {
  while ((await transact(context, expireBatch)) === BATCH);
}

async function expireBatch(tx: Tx): Promise<number> {
  const { rows } = await sql<{ author_id: string }>`
    update bottles set state = 'expired', held_by = null, held_until = null
    where id = any(array(
      select id from bottles b where ${ADRIFT} and expires_at <= ${tx.now}
      limit ${BATCH} for no key update skip locked
    ))
    returning author_id`.execute(tx.db);
  for (const { author_id } of rows) tx.tell(author_id, { type: 'bottles.changed' });
  return rows.length;
}
