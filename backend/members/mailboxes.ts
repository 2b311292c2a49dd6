// One person is one mailbox, however its address is spelled. A mailbox gets one live account, and
// `users.mailbox_id` links it to the ones that its person had before. Some older mailboxes have
// several live accounts. Any account of a person stands for all of them here.
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Scope, Tx } from '../context/transaction';
import type { Database, Tables } from '../database/tables';
import { lockWithPartners } from './locks';

/** An address without its `+tag`, and for Gmail without its dots, at one domain. */
export async function mailboxOf({ db }: Scope, email: string): Promise<string> {
  const { mailbox } = await db
    .selectNoFrom(sql<string>`mailbox_of(${email})`.as('mailbox'))
    .executeTakeFirstOrThrow();
  return mailbox;
}

/** The query for the account that an address opens: the one spelled so, else its mailbox's oldest. */
export function accountAt(
  db: Database,
  email: string,
): SelectQueryBuilder<Tables, 'users', { id: string; email: string; birth_date: string | null }> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'birth_date'])
    .where(sql<boolean>`mailbox_of(email) = mailbox_of(${email})`)
    .$narrowType<{ email: string }>()
    .orderBy(sql`email = ${email}`, 'desc')
    .orderBy('created_at')
    .limit(1);
}

/** Makes those who want one mailbox take turns. Two spellings have no row in common to lock. */
export async function lockAddress({ db }: Tx, email: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(mailbox_of(${email}), 0))`.execute(db);
}

/** In SQL: every account of this member's person, live or deleted. */
export function accountsOf(memberId: string): RawBuilder<string> {
  return sql`(
    select id from users where mailbox_id = (select mailbox_id from users where id = ${memberId})
  )`;
}

/**
 * The account that a decision about this one applies to: itself if it is live, or else the same
 * person's oldest live account, or else the last that they deleted.
 */
export async function currentAccountOf({ db }: Scope, memberId: string): Promise<string> {
  const { rows } = await sql<{ id: string }>`
    select id from users where id in ${accountsOf(memberId)}
    order by deleted_at desc nulls first, id = ${memberId} desc, created_at
    limit 1`.execute(db);
  return rows[0]?.id ?? memberId;
}

/** As `lockWithPartners`, for every account of these members. Rejoining has to wait for it too. */
export async function lockPeople(tx: Tx, memberIds: string[]): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select id from users
    where mailbox_id = any(array(select mailbox_id from users where id = any(${memberIds}::uuid[])))
  `.execute(tx.db);
  await lockWithPartners(
    tx,
    rows.map(({ id }) => id),
  );
}
