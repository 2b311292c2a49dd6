import { STANDING_KEPT_DAYS } from '@bottle/protocol/retention';
import { sql } from 'kysely';
import { runHook } from '../context/hooks';
import type { Tx } from '../context/transaction';
import { daysAfter, zurichDay } from '../platform/calendar';
import { spreadBlocks } from './blocks';
import { accountsOf, lockMailboxes } from './mailboxes';
import { likelySpellings } from './spellings';
import { isRecent, mailboxStanding } from './standing';

const BATCH = 500;

/** Remembers, under a keyed hash of the mailbox, what a member must not shed by rejoining. */
export async function keepStanding(tx: Tx, memberId: string, email: string): Promise<void> {
  const { db, now } = tx;
  const { month, nextMonth } = zurichDay(now);
  await joinMailbox(tx, memberId, email);
  const standing = await mailboxStanding(tx, memberId);
  const quota = await db
    .selectFrom('quotas')
    .select(['month', 'bottles_used', 'pickups_day', 'pickups_used', 'finds_used'])
    .where('user_id', '=', memberId)
    .where('month', '=', month)
    .executeTakeFirst();

  await db.deleteFrom('standings').where('user_id', 'in', accountsOf(memberId)).execute();
  await db
    .insertInto('standings')
    .values({
      ...standing,
      address_hash: hashAddress(tx, await mailboxOf(tx, email)),
      user_id: memberId,
      quota: quota ?? null,
      deleted_at: now,
      check_at: quota ? nextMonth : daysAfter(now, STANDING_KEPT_DAYS),
    })
    .execute();
}

/**
 * Gives a new account the sanction, blocks and declined face check of its mailbox, and the trust
 * score and quota that a deleted account left there. The record stays, or dropping the new account
 * at the age gate would wipe the slate.
 */
export async function restoreStanding(tx: Tx, memberId: string, email: string): Promise<void> {
  const { db } = tx;
  // Two spellings that join at once have no row in common yet, and would miss each other.
  await sql`select pg_advisory_xact_lock(hashtextextended(mailbox_of(${email}), 0))`.execute(db);
  if (!(await joinMailbox(tx, memberId, email))) return;

  const standing = await mailboxStanding(tx, memberId);
  const left = await db
    .selectFrom('standings')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['trust_score', 'quota'])
    .where('user_id', 'in', accountsOf(memberId))
    .where(isRecent(tx.now))
    .orderBy('standings.deleted_at', 'desc')
    .executeTakeFirst();
  await db
    .updateTable('users')
    .set({
      ...standing,
      trust_score: left?.trust_score,
      verification: standing.face_declined ? 'failed' : undefined,
    })
    .where('id', '=', memberId)
    .execute();
  await runHook(tx, 'memberRejoined', { memberId, quota: left?.quota ?? null });
}

/** Accounts of this address's mailbox: the one that is spelled so, other live ones, then deleted ones. */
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

/** Links each live account to the deleted ones of its mailbox, which version 0.1 kept apart. */
export async function linkFormerAccounts(tx: Tx): Promise<void> {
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
        await joinMailbox(tx, id, email);
      }
      after = email;
    }
    if (rows.length < BATCH) return;
  }
}

/** Locks an account with the others of its mailbox, and links them. False if it is the only one. */
async function joinMailbox(tx: Tx, memberId: string, email: string): Promise<boolean> {
  const found = await accountsAt(tx, email);
  const otherId = found.find((id) => id !== memberId);
  if (!otherId) return false;

  await lockMailboxes(tx, found);
  await sql`
    update users set mailbox_id = (select mailbox_id from users where id = ${otherId})
    where mailbox_id = any(array(select mailbox_id from users where id = any(${found}::uuid[])))
  `.execute(tx.db);
  await spreadBlocks(tx, memberId);
  return true;
}

async function mailboxOf({ db }: Tx, email: string): Promise<string> {
  const { mailbox } = await db
    .selectNoFrom(sql<string>`mailbox_of(${email})`.as('mailbox'))
    .executeTakeFirstOrThrow();
  return mailbox;
}

function hashesOf(tx: Tx, email: string, mailbox: string): string[] {
  return likelySpellings(email, mailbox).map((spelling) => hashAddress(tx, spelling));
}

function hashAddress({ context }: Tx, address: string): string {
  return context.secrets.fingerprint('standing', address);
}
