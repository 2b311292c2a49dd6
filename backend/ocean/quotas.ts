import { FREE_PLAN, PREMIUM_PLAN } from '@bottle/protocol/limits';
import { tz } from '@date-fns/tz';
import { startOfMonth } from 'date-fns/startOfMonth';
import { sql, type RawBuilder } from 'kysely';
import type { Hooks } from '../context/hooks';
import { sharedRead } from '../context/shared-read';
import type { Scope, Tx } from '../context/transaction';
import { ZONE, zurichDay } from '../platform/calendar';
import { hasPremium, isPremiumForAll } from '../premium/subscriptions';

export interface QuotaLeft {
  isPremium: boolean;
  bottlesLeft: number;
  pickupsLeft: number;
  findsLeft: number;
  bottlesRefillAt: Date;
  pickupsRefillAt: Date;
}

interface Usage {
  premium: boolean;
  bottles: number | null;
  pickups: number | null;
  finds: number | null;
}

const readUsage = sharedRead<Usage>((now, member) => {
  const { day, month, start } = zurichDay(now);
  // A bottle that expires while it is held gives its pickup back, and no job records that.
  const expiredInHand = sql`(
    select count(*) from finds
    where finder_id = ${member} and found_at >= ${start} and outcome = 'held' and expires_at <= ${now}
  )`;
  return sql`
    select ${hasPremium(member, now)} as premium,
      max(bottles_used) as bottles,
      max(pickups_used) filter (where pickups_day = ${day}) - ${expiredInHand} as pickups,
      max(finds_used) filter (where pickups_day = ${day}) as finds
    from quotas
    where user_id = ${member} and month = ${month}`;
});

export async function readQuota(
  scope: Scope & Pick<Tx, 'context'>,
  memberId: string,
): Promise<QuotaLeft> {
  const { nextDay, nextMonth } = zurichDay(scope.now);
  const [used] = await readUsage(scope, memberId);
  const isPremium = used?.premium || isPremiumForAll(scope.context.settings, scope.now);
  const plan = isPremium ? PREMIUM_PLAN : FREE_PLAN;
  // Someone whose Premium ended may have used more than the free plan gives.
  const left = (limit: number, spent?: number | null): number => Math.max(0, limit - (spent ?? 0));
  return {
    isPremium,
    bottlesLeft: left(plan.bottlesPerMonth, used?.bottles),
    pickupsLeft: left(plan.pickupsPerDay, used?.pickups),
    findsLeft: left(plan.findsPerDay, used?.finds),
    bottlesRefillAt: nextMonth,
    pickupsRefillAt: nextDay,
  };
}

export async function countThrow({ db, now }: Tx, memberId: string): Promise<void> {
  await sql`
    insert into quotas as q (user_id, month, bottles_used)
    values (${memberId}, ${zurichDay(now).month}, 1)
    on conflict (user_id, month) do update set bottles_used = q.bottles_used + 1`.execute(db);
}

/**
 * Whether taking back the bottle `b` would give its author a bottle back: nobody has found it, it
 * was thrown this month, and they have had no other refund today.
 */
export function isRefundable(now: Date): RawBuilder<boolean> {
  const { day, month } = zurichDay(now);
  return sql`(b.times_found = 0 and b.created_at >= ${monthStart(now)} and exists (
    select from quotas
    where user_id = b.author_id and month = ${month} and bottles_used > 0
      and refund_day is distinct from ${day}
  ))`;
}

export async function refundThrow({ db, now }: Tx, memberId: string): Promise<void> {
  const { day, month } = zurichDay(now);
  await sql`
    update quotas set bottles_used = bottles_used - 1, refund_day = ${day}
    where user_id = ${memberId} and month = ${month}`.execute(db);
}

/** The 1st at 00:00 in Zurich. */
export function monthStart(now: Date): Date {
  return new Date(startOfMonth(now, { in: tz(ZONE) }).getTime());
}

export async function spendPickup(
  { db, now }: Tx,
  memberId: string,
  { countsAsFind }: { countsAsFind: boolean },
): Promise<void> {
  const { day, month } = zurichDay(now);
  await sql`
    insert into quotas as q (user_id, month, pickups_day, pickups_used, finds_used)
    values (${memberId}, ${month}, ${day}, 1, ${Number(countsAsFind)})
    on conflict (user_id, month) do update set
      pickups_day = ${day},
      pickups_used = case when q.pickups_day = ${day} then q.pickups_used + 1 else 1 end,
      finds_used = excluded.finds_used + case when q.pickups_day = ${day} then q.finds_used else 0 end
  `.execute(db);
}

/** Goes back to the day it was spent on, so a hold across midnight earns no extra pickup. */
export async function refundPickup({ db }: Tx, memberId: string, foundAt: Date): Promise<void> {
  await sql`
    update quotas set pickups_used = pickups_used - 1
    where user_id = ${memberId} and pickups_day = ${zurichDay(foundAt).day}`.execute(db);
}

/** Gives back one of the day's finds, which throwing a bottle back normally doesn't. */
export async function refundFind({ db }: Tx, memberId: string, foundAt: Date): Promise<void> {
  await sql`
    update quotas set finds_used = finds_used - 1
    where user_id = ${memberId} and pickups_day = ${zurichDay(foundAt).day}`.execute(db);
}

/** Deleting an account and rejoining earns no new bottle or pickup. */
export async function restoreQuota(
  { db }: Tx,
  { memberId, quota }: Hooks['memberRejoined'],
): Promise<void> {
  if (!quota) return;
  await db
    .insertInto('quotas')
    .values({ ...quota, user_id: memberId })
    .execute();
}
