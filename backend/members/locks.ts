import { sql } from 'kysely';
import type { Tx } from '../context/transaction';

/** Makes one member's requests take turns. Foreign keys to the row are not held up. */
export async function lockMember(tx: Tx, memberId: string): Promise<void> {
  await sql`select from users where id = ${memberId} for no key update`.execute(tx.db);
}

/**
 * Locks members and whoever they are talking with, in id order. Anything that may start or close
 * a conversation, block someone, or change a status or a trust score begins with this.
 */
export async function lockWithPartners(tx: Tx, memberIds: string[]): Promise<void> {
  await sql`
    select from users
    where id = any(${memberIds}::uuid[] || array(
      select partner_id from active_members where user_id = any(${memberIds}::uuid[])
    ))
    order by id
    for no key update`.execute(tx.db);
}
