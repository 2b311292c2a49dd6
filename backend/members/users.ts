import type { Language } from '@bottle/protocol/languages';
import { TRUST } from '@bottle/protocol/limits';
import type { VerificationState } from '@bottle/protocol/me';
import type { RetakeReason } from '@bottle/protocol/verification';
import { sql, type Insertable } from 'kysely';
import { runHook } from '../context/hooks';
import type { Scope, Tx } from '../context/transaction';
import type { Tables } from '../database/tables';
import { dropBlocksBy } from './blocks';

// The writers of `users` that other topics call.

type NewUser = Partial<Insertable<Tables['users']>> & { email: string };

/** Gives the new member's id, or null if the address has an account. */
export async function createUser({ db, now }: Scope, user: NewUser): Promise<string | null> {
  const created = await db
    .insertInto('users')
    .values({ ...user, trust_score: user.trust_score ?? TRUST.start, created_at: now })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return created?.id ?? null;
}

export async function setEmail(tx: Tx, memberId: string, email: string): Promise<void> {
  await tx.db.updateTable('users').set({ email }).where('id', '=', memberId).execute();
  tx.tell(memberId, { type: 'me.changed' });
}

export async function setBirthDate({ db }: Tx, memberId: string, birthDate: string): Promise<void> {
  await db.updateTable('users').set({ birth_date: birthDate }).where('id', '=', memberId).execute();
}

export async function setVerification(
  tx: Tx,
  memberId: string,
  verification: VerificationState,
  retake: RetakeReason | null = null,
): Promise<void> {
  await tx.db
    .updateTable('users')
    .set({ verification, retake })
    .where('id', '=', memberId)
    .execute();
  tx.tell(memberId, { type: 'me.changed' });
}

/** Changes the ones that are given. Answers with nothing if the account is gone. */
export async function setPreferences(
  { db }: Scope,
  memberId: string,
  { language, mail }: { language?: Language; mail?: boolean },
): Promise<{ language: Language; email: string } | undefined> {
  return db
    .updateTable('users')
    .set(({ ref }) => ({
      language: language ?? ref('language'),
      mail_notifications: mail ?? ref('mail_notifications'),
    }))
    .where('id', '=', memberId)
    .where('status', '<>', 'deleted')
    .returning(['language', 'email'])
    .$narrowType<{ email: string }>()
    .executeTakeFirst();
}

export async function setTrustScores(
  { db }: Tx,
  scores: { memberId: string; score: number }[],
): Promise<void> {
  const ids = scores.map(({ memberId }) => memberId);
  await sql`
    update users
    set trust_score = (${scores.map(({ score }) => score)}::int[])[array_position(${ids}::uuid[], id)]
    where id = any(${ids}::uuid[])`.execute(db);
}

/** Removes an account that never passed the age gate. */
export async function dropDraftAccount(tx: Tx, memberId: string): Promise<void> {
  // A decision about a former account lands on the draft, and must still count after it has gone.
  const { rows } = await sql`select from trust_changes where user_id = ${memberId}`.execute(tx.db);
  if (rows.length > 0) return runHook(tx, 'draftNeedsDeletion', memberId);

  await dropBlocksBy(tx, memberId);
  await tx.db.deleteFrom('users').where('id', '=', memberId).execute();
  tx.disconnect(memberId);
}

/** Removes those of these accounts that stopped before the age gate, and have no session left. */
export async function dropAbandonedDrafts(tx: Tx, memberIds: string[]): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select id from users
    where id = any(${memberIds}::uuid[]) and birth_date is null and status = 'active'
      and not exists (select from sessions where user_id = users.id)
    order by id for update`.execute(tx.db);
  for (const { id } of rows) await dropDraftAccount(tx, id);
}

/** Leaves an emptied row, which partners' conversations still point to. */
export async function emptyAccount({ db, now }: Tx, memberId: string): Promise<void> {
  await db
    .updateTable('users')
    .set({
      status: 'deleted',
      email: null,
      birth_date: null,
      country: null,
      language: 'en',
      verification: 'none',
      retake: null,
      face_declined: false,
      sanction: null,
      age_check_since: null,
      mail_notifications: false,
      absent: false,
      awaiting_return: false,
      is_sample: false,
      created_at: now,
      deleted_at: now,
    })
    .where('id', '=', memberId)
    .execute();
}

/** Has the age check of any of these members count from an earlier instant. */
export async function backdateAgeCheck(
  { db }: Tx,
  memberIds: string[],
  since: Date,
): Promise<void> {
  await db
    .updateTable('users')
    .set({ age_check_since: since })
    .where('id', 'in', memberIds)
    .where('age_check_since', '>', since)
    .execute();
}
