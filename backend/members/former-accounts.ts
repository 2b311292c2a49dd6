// Leaving a mailbox, by deleting the account or by changing its address, leaves a row in
// `standings` under a keyed hash. Whoever next uses that mailbox is the same person.
import { STANDING_KEPT_DAYS } from '@bottle/protocol/retention';
import { sql } from 'kysely';
import { runHook } from '../context/hooks';
import type { Tx } from '../context/transaction';
import { daysAfter, zurichDay } from '../platform/calendar';
import { accountsOf, lockPeople, mailboxOf } from './mailboxes';
import { likelySpellings } from './spellings';
import { isRecent, personStanding } from './standing';

const BATCH = 500;

/** Stores a locked member's sanction, face check and quota, in case they rejoin with this address. */
export async function keepStanding(tx: Tx, memberId: string, email: string): Promise<void> {
  const { db, now } = tx;
  const { month, nextMonth } = zurichDay(now);
  const quota = await db
    .selectFrom('quotas')
    .select(['month', 'bottles_used', 'pickups_day', 'pickups_used', 'finds_used', 'refund_day'])
    .where('user_id', '=', memberId)
    .where('month', '=', month)
    .executeTakeFirst();
  const kept = {
    ...(await personStanding(tx, memberId)),
    quota: quota ?? null,
    left_at: now,
    check_at: quota ? nextMonth : daysAfter(now, STANDING_KEPT_DAYS),
  };

  // An existing row keeps its `user_id`. This account may be a draft that fails the age gate, and
  // deleting it would take the row along.
  await db
    .insertInto('standings')
    .values({ ...kept, address_hash: hashOf(tx, await mailboxOf(tx, email)), user_id: memberId })
    .onConflict((conflict) => conflict.column('address_hash').doUpdateSet(kept))
    .execute();
}

/**
 * Gives a new account what its person left at this mailbox: a sanction, a declined face check, the
 * trust score and the quota. The row stays, or failing the age gate would wipe the slate.
 */
export async function restoreStanding(tx: Tx, memberId: string, email: string): Promise<void> {
  if (!(await linkToFormerAccounts(tx, memberId, email))) return;

  const standing = await personStanding(tx, memberId);
  const recent = await tx.db
    .selectFrom('standings')
    .select('quota')
    .where('user_id', 'in', accountsOf(memberId))
    .where(isRecent(tx.now))
    .orderBy('left_at', 'desc')
    .executeTakeFirst();
  // The last account to be deleted has the score, unless one that moved away has a lower one.
  const accounts = accountsOf(memberId);
  const score = sql<number>`(
    select min(trust_score) from users
    where id in ${accounts} and id <> ${memberId} and (
      deleted_at is null or deleted_at = (select max(deleted_at) from users where id in ${accounts})
    )
  )`;
  await tx.db
    .updateTable('users')
    .set({
      ...standing,
      trust_score: recent && score,
      verification: standing.face_declined ? 'failed' : undefined,
    })
    .where('id', '=', memberId)
    .execute();
  await runHook(tx, 'memberRejoined', { memberId, quota: recent?.quota ?? null });
}

/** Accounts of this address's mailbox: the one spelled so, other live ones, then those that left. */
export async function accountsAt(tx: Tx, email: string): Promise<string[]> {
  const mailbox = await mailboxOf(tx, email);
  const { rows } = await sql<{ id: string }>`
    select id, case when email = ${email} then 0 else 1 end as place
    from users where mailbox_of(email) = ${mailbox}
    union all
    select user_id, 2 from standings
    where address_hash = any(${hashesOf(tx, email, mailbox)}::text[])
    order by place`.execute(tx.db);
  return rows.map(({ id }) => id);
}

/** Makes an account one person with those that left this mailbox. False if there are none. */
export async function linkToFormerAccounts(
  tx: Tx,
  memberId: string,
  email: string,
): Promise<boolean> {
  const others = (await accountsAt(tx, email)).filter((id) => id !== memberId);
  if (others.length === 0) return false;

  const all = [memberId, ...others];
  await lockPeople(tx, all);
  await sql`
    update users set mailbox_id = (select mailbox_id from users where id = ${others[0]})
    where mailbox_id = any(array(select mailbox_id from users where id = any(${all}::uuid[])))
  `.execute(tx.db);
  return true;
}

/** Links each live account to the deleted ones of its mailbox, which version 0.1 kept apart. */
export async function linkAllToFormerAccounts(tx: Tx): Promise<void> {
  const standings = await tx.db.selectFrom('standings').select('address_hash').execute();
  const kept = new Set(standings.map(({ address_hash }) => address_hash));
  if (kept.size === 0) return;

  let after = '';
  for (;;) {
    const { rows } = await sql<{ id: string; email: string; mailbox: string }>`
      select id, email, mailbox_of(email) as mailbox from users
      where email > ${after} order by email limit ${BATCH}`.execute(tx.db);
    for (const { id, email, mailbox } of rows) {
      if (hashesOf(tx, email, mailbox).some((hash) => kept.has(hash))) {
        await linkToFormerAccounts(tx, id, email);
      }
      after = email;
    }
    if (rows.length < BATCH) return;
  }
}

function hashesOf(tx: Tx, email: string, mailbox: string): string[] {
  return likelySpellings(email, mailbox).map((spelling) => hashOf(tx, spelling));
}

function hashOf({ context }: Tx, address: string): string {
  return context.secrets.fingerprint('standing', address);
}
