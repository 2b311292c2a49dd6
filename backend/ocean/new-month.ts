import { FREE_PLAN, PREMIUM_PLAN } from '@bottle/protocol/limits';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Context } from '../context/context';
import type { Hooks } from '../context/hooks';
import { transact, type Tx } from '../context/transaction';
import { addNotices, dropNotices } from '../notices/notices';
import { hoursAfter, zurichDay } from '../platform/calendar';
import { hasPremium, isPremiumForAll } from '../premium/subscriptions';
import { isFree } from './eligibility';
import { monthStart } from './quotas';

/** Hours after midnight on the 1st. */
const DAYTIME = { from: 9, until: 20 };

const BATCH = 1000;

/**
 * Deletes the quotas of past months. In the daytime of the 1st, whoever used up last month's
 * bottles is told of the new one as their row goes, which is what makes it happen once.
 */
export async function startNewMonth(context: Context): Promise<void> {
  while ((await transact(context, closeBatch)) === BATCH);
}

async function closeBatch(tx: Tx): Promise<number> {
  const { db, now, context } = tx;
  const start = monthStart(now);
  const morning = hoursAfter(start, DAYTIME.from);
  if (now < morning) return 0;

  const isDaytime = now < hoursAfter(start, DAYTIME.until);
  const lastEvening = new Date(start.getTime() - 1);
  const member = sql.ref<string>('q.user_id');
  const hadPremium = sql`${isPremiumForAll(context.settings, lastEvening)} or ${hasPremium(member, lastEvening)}`;
  const isToBeTold = sql`(${isDaytime} and month = ${zurichDay(lastEvening).month} and bottles_used >= case
    when ${hadPremium} then ${sql.lit(PREMIUM_PLAN.bottlesPerMonth)}
    else ${sql.lit(FREE_PLAN.bottlesPerMonth)}
  end)`;

  // The row of a member who is talking stays, so that they are told if they are free by evening.
  const { rows } = await sql<{ memberId: string; isTold: boolean }>`
    delete from quotas q where (user_id, month) in (
      select user_id, month from quotas q
      where month < ${zurichDay(now).month} and (not ${isToBeTold} or ${isFree(member)})
      limit ${sql.lit(BATCH)} for update skip locked
    )
    returning user_id as "memberId", ${isToBeTold} and not ${hasThrown(member, now)} as "isTold"
  `.execute(db);
  const told = rows.filter(({ isTold }) => isTold);
  await addNotices(
    tx,
    told.map(({ memberId }) => ({ memberId, kind: 'new_bottle', at: morning })),
  );
  return rows.length;
}

/** Drops the notice of a member who has begun a conversation or thrown since it was stored. */
export async function recheckNewBottle(
  tx: Tx,
  { memberId, notices }: Hooks['noticesDue'],
): Promise<void> {
  if (!notices.some(({ kind }) => kind === 'new_bottle')) return;
  const { rows } = await sql`
    select where ${isFree(memberId)} and not ${hasThrown(memberId, tx.now)}`.execute(tx.db);
  if (rows.length === 0) await dropNotices(tx, [memberId], ['new_bottle']);
}

function hasThrown(member: string | Expression<string>, now: Date): RawBuilder<boolean> {
  return sql`exists (
    select from quotas where user_id = ${member} and month = ${zurichDay(now).month} and bottles_used > 0
  )`;
}
