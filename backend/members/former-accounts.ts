import { STANDING_KEPT_DAYS } from '@bottle/protocol/retention';
import { sql, type RawBuilder } from 'kysely';
import { runHook } from '../context/hooks';
import type { Scope, Tx } from '../context/transaction';
import { daysAfter, zurichDay } from '../platform/calendar';
import type { StandingStatus, StoredSanction } from './tables';

export interface DeletedAccount {
  id: string;
  email: string;
  status: StandingStatus;
  sanction: StoredSanction | null;
}

/** Remembers, under a keyed hash of the address, what a member must not shed by rejoining. */
export async function keepStanding(
  tx: Tx,
  { id, email, status, sanction }: DeletedAccount,
): Promise<void> {
  const quota = await tx.db
    .selectFrom('quotas')
    .select(['month', 'bottles_used', 'pickups_day', 'pickups_used', 'finds_used'])
    .where('user_id', '=', id)
    .where('month', '=', zurichDay(tx.now).month)
    .executeTakeFirst();
  const kept = { status, sanction, quota: quota ?? null, successor_id: null, deleted_at: tx.now };

  await tx.db
    .insertInto('standings')
    .values({ ...kept, address_hash: hashAddress(tx, email), former_ids: [id] })
    .onConflict((conflict) =>
      conflict
        .column('address_hash')
        .doUpdateSet({ ...kept, former_ids: sql`standings.former_ids || excluded.former_ids` }),
    )
    .execute();
}

/**
 * Gives a new account the trust score, quota and sanction that its address left behind. The record
 * stays, or dropping the new account at the age gate would wipe the slate.
 */
export async function restoreStanding(tx: Tx, memberId: string, email: string): Promise<void> {
  const standing = await tx.db
    .updateTable('standings')
    .set({ successor_id: memberId })
    .where('address_hash', '=', hashAddress(tx, email))
    .where(sql<boolean>`not ${hasLapsed(tx.now)}`)
    .returningAll()
    .executeTakeFirst();
  if (!standing) return;

  const { status, sanction, quota, former_ids: formerIds } = standing;
  const trustScore = sql<number>`(select trust_score from users where id = ${formerIds.at(-1)})`;
  await tx.db
    .updateTable('users')
    .set({ status, sanction, trust_score: trustScore })
    .where('id', '=', memberId)
    .execute();
  await runHook(tx, 'memberRejoined', { memberId, quota });
}

/** The account that answers for a member today: their own, or the latest with the same address. */
export async function currentAccountOf({ db }: Scope, memberId: string): Promise<string> {
  const standing = await db
    .selectFrom('standings')
    .select(['successor_id', 'former_ids'])
    .where(belongsTo(memberId))
    .executeTakeFirst();
  return standing?.successor_id ?? standing?.former_ids.at(-1) ?? memberId;
}

/** Every account that one person has had under one address, given any of them. */
export async function accountsOf({ db }: Scope, memberId: string): Promise<string[]> {
  const standing = await db
    .selectFrom('standings')
    .select(['successor_id', 'former_ids'])
    .where((where) => where.or([belongsTo(memberId), where('successor_id', '=', memberId)]))
    .executeTakeFirst();
  if (!standing) return [memberId];
  return [...standing.former_ids, standing.successor_id].filter((id) => id !== null);
}

/** The latest deleted account that had this address, while its standing is kept. */
export async function formerMemberAt(tx: Tx, email: string): Promise<string | null> {
  const standing = await tx.db
    .selectFrom('standings')
    .select('former_ids')
    .where('address_hash', '=', hashAddress(tx, email))
    .executeTakeFirst();
  return standing?.former_ids.at(-1) ?? null;
}

/** What would await a deleted member who rejoined. */
export async function formerStanding(
  { db }: Scope,
  memberId: string,
): Promise<Pick<DeletedAccount, 'status' | 'sanction'> | null> {
  const standing = await db
    .selectFrom('standings')
    .select(['status', 'sanction'])
    .where(belongsTo(memberId))
    .executeTakeFirst();
  return standing ?? null;
}

/** Applies a decision about a deleted account to whoever rejoins with its address. */
export async function amendStanding(
  { db }: Tx,
  memberId: string,
  status: StandingStatus,
  sanction: StoredSanction | null,
): Promise<void> {
  await db
    .updateTable('standings')
    .set({ status, sanction })
    .where(belongsTo(memberId))
    .$if(status === 'suspended', (update) => update.where('status', '<>', 'banned'))
    .execute();
}

export async function dropLapsedStandings({ db, now }: Scope): Promise<void> {
  await db.deleteFrom('standings').where(hasLapsed(now)).execute();
  await db
    .updateTable('standings')
    .set({ quota: null })
    .where(sql<boolean>`quota ->> 'month' < ${zurichDay(now).month}`)
    .execute();
}

/** A ban never lapses, nor does the link to a new account that is still under sanction. */
function hasLapsed(now: Date): RawBuilder<boolean> {
  return sql`(
    standings.deleted_at <= ${daysAfter(now, -STANDING_KEPT_DAYS)}
    and coalesce(
      (select users.status = 'active' from users where id = standings.successor_id),
      standings.status <> 'banned'
    )
  )`;
}

function belongsTo(memberId: string): RawBuilder<boolean> {
  return sql`former_ids @> array[${memberId}::uuid]`;
}

function hashAddress({ context }: Tx, email: string): string {
  return context.secrets.fingerprint('standing', email.trim().toLowerCase());
}
