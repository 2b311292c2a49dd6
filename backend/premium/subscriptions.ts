import type { Subscription, SubscriptionState } from '@bottle/protocol/premium';
import { GRACE_DAYS } from '@bottle/protocol/products';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Scope, Tx } from '../context/transaction';
import { daysAfter, zurichDay } from '../platform/calendar';
import type { Settings } from '../platform/settings';

/** So far ahead that moving the local clock never ends it. */
const FOR_GOOD = new Date('9999-01-01T00:00:00Z');

/** A gift has no payment to wait for, and so no days of grace. */
const GIVEN = 'premium.given';

/** SQL for whether a member's own subscription runs at `now`, whether or not a job has run. */
export function hasPremium(member: Expression<string>, now: Date): RawBuilder<boolean> {
  return sql`exists (
    select from subscriptions where user_id = ${member} and ${stateAt(now)} <> 'expired'
  )`;
}

/** Whether the operator gives every member Premium at `now`. The setting names its last day. */
export function isPremiumForAll({ premiumForAllUntil }: Settings, now: Date): boolean {
  return premiumForAllUntil !== null && zurichDay(now).day <= premiumForAllUntil;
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
export async function grantLocalPremium(tx: Tx, memberId: string): Promise<void> {
  await grantPremium(tx, memberId, FOR_GOOD);
}

/** Gives Premium, or moves the end of a gift. False if that would cut short what was paid for. */
export async function grantPremium(tx: Tx, memberId: string, until: Date): Promise<boolean> {
  const gift = { product_id: GIVEN, state: 'active', expires_at: until, receipt: null } as const;
  const granted = await tx.db
    .insertInto('subscriptions')
    .values({ ...gift, user_id: memberId })
    .onConflict((conflict) =>
      conflict
        .column('user_id')
        .doUpdateSet(gift)
        .where((where) =>
          where('subscriptions.receipt', 'is', null).or('subscriptions.expires_at', '<=', until),
        ),
    )
    .returning('user_id')
    .executeTakeFirst();
  if (granted) tx.tell(memberId, { type: 'me.changed' });
  return granted !== undefined;
}

/** Moves subscriptions whose date has passed to `grace` or `expired`, and tells open apps. */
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
    when expires_at > ${daysAfter(now, -GRACE_DAYS)} and product_id <> ${sql.lit(GIVEN)} then 'grace'
    else 'expired'
  end`;
}
