import { sql } from 'kysely';
import type { Tx } from '../context/transaction';
import { refuseUnlessActive, type AccountStatus } from './status-refusals';

/**
 * Every action that a member asks for begins here. The route's guard checked their status before
 * the transaction, and a deletion or a sanction may have committed since, so it is checked again
 * under the lock. Takes the locks of `lockWithPartners`, for the member and for any `others`.
 */
export async function lockActiveMember(
  tx: Tx,
  memberId: string,
  others: string[] = [],
): Promise<void> {
  const locked = await lockWithPartners(tx, [memberId, ...others]);
  refuseUnlessActive(
    tx.context.settings,
    locked.find(({ id }) => id === memberId),
  );
}

/** Locks one member whatever their status, for a job or a moderator. Foreign keys aren't held up. */
export async function lockMember(tx: Tx, memberId: string): Promise<void> {
  await sql`select from users where id = ${memberId} for no key update`.execute(tx.db);
}

/**
 * Locks members and whoever they are talking with, in id order. Anything that may start or close
 * a conversation, block someone, or change a status or a trust score needs these locks.
 */
export async function lockWithPartners(
  tx: Tx,
  memberIds: string[],
): Promise<(AccountStatus & { id: string })[]> {
  const { rows } = await sql<AccountStatus & { id: string }>`
    select id, status, sanction from users
    where id = any(${memberIds}::uuid[] || array(
      select partner_id from active_members where user_id = any(${memberIds}::uuid[])
    ))
    order by id
    for no key update`.execute(tx.db);
  return rows;
}
