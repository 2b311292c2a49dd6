import type { Subscription, SubscriptionState } from '@bottle/protocol/premium';
import { GRACE_DAYS } from '@bottle/protocol/products';
import { sql, type RawBuilder } from 'kysely';
import type { Scope, Tx } from '../context/transaction';
import { daysAfter } from '../platform/calendar';

/** Out of reach of any jump of the local clock. */
const FOR_GOOD = new Date('9999-01-01T00:00:00Z');

/** SQL for whether a member has Premium at `now`, whether or not a job has run. */
export function hasPremium(memberId: string, now: Date): RawBuilder<boolean> {
  return sql`exists (
    select from subscriptions where user_id = ${memberId} and ${stateAt(now)} <> 'expired'
  )`;
}

export async function readSubscription(
  { db, now }: Scope,
  memberId: string,
): Promise<Subscription | null> {
  const row = await db
    .selectFrom('subscriptions')
    .select(['product_id as productId', stateAt(now).as('state'), 'expires_at', 'receipt'])
    .where('user_id', '=', memberId)
    .executeTakeFirst();
  if (!row) return null;

  const { expires_at: expiresAt, ...rest } = row;
  return { ...rest, expiresAt: expiresAt.toISOString() };
}

/** Premium for a member made by the local controls. */
export async function grantLocalPremium({ db }: Scope, memberId: string): Promise<void> {
  await db
    .insertInto('subscriptions')
    .values({
      user_id: memberId,
      product_id: 'premium.given',
      state: 'active',
      expires_at: FOR_GOOD,
    })
    .execute();
}

/** Records the state that the clock has reached, and tells open apps. */
export async function ageSubscriptions(tx: Tx): Promise<void> {
  const { rows } = await sql<{ user_id: string }>`
    update subscriptions set state = ${stateAt(tx.now)}
    where user_id = any(array(
      select user_id from subscriptions
      where (state = 'active' and expires_at <= ${tx.now})
        or (state = 'grace' and expires_at <= ${daysAfter(tx.now, -GRACE_DAYS)})
      for no key update skip locked
    ))
    returning user_id`.execute(tx.db);
  for (const { user_id } of rows) tx.tell(user_id, { type: 'me.changed' });
}

function stateAt(now: Date): RawBuilder<SubscriptionState> {
  return sql`case
    when expires_at > ${now} then 'active'
    when expires_at > ${daysAfter(now, -GRACE_DAYS)} then 'grace'
    else 'expired'
  end`;
}
