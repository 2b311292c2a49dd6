import { sql, type RawBuilder } from 'kysely';
import type { Scope, Tx } from '../context/transaction';
import { lockWithPartners } from './locks';

// One person is one mailbox, however its address is spelled (`mailbox_of` in SQL). They may have
// several accounts, live or deleted, and any of them stands for all here.

export function accountsOf(memberId: string): RawBuilder<string> {
  return sql`(
    select id from users where mailbox_id = (select mailbox_id from users where id = ${memberId})
  )`;
}

/**
 * The account that answers for a member today: their own, or else the oldest live one, so that a
 * throwaway can't take its place, or else the last to be deleted.
 */
export async function currentAccountOf({ db }: Scope, memberId: string): Promise<string> {
  const { rows } = await sql<{ id: string }>`
    select id from users where id in ${accountsOf(memberId)}
    order by deleted_at desc nulls first, id = ${memberId} desc, created_at
    limit 1`.execute(db);
  return rows[0]?.id ?? memberId;
}

/** As `lockWithPartners`, for every account of these members. A new one waits for the commit. */
export async function lockMailboxes(tx: Tx, memberIds: string[]): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select id from users
    where mailbox_id = any(array(select mailbox_id from users where id = any(${memberIds}::uuid[])))
  `.execute(tx.db);
  await lockWithPartners(
    tx,
    rows.map(({ id }) => id),
  );
}
