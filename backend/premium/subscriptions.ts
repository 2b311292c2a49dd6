import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '../database/transaction';
import { daysAfter } from '../server/calendar';

/** SQL for whether a member has Premium at `now`, whether or not a job has run. */
export function hasPremium(memberId: string, now: Date): RawBuilder<boolean> {
  return sql`exists (
    select from subscriptions
    where user_id = ${memberId} and state <> 'expired' and expires_at > ${now}
  )`;
}

/** Premium for a member made by the local controls. */
export async function grantLocalPremium({ db, now }: Scope, memberId: string): Promise<void> {
  await db
    .insertInto('subscriptions')
    .values({
      user_id: memberId,
      product_id: 'premium.yearly',
      state: 'active',
      expires_at: daysAfter(now, 365),
    })
    .execute();
}
