import { STANDING_KEPT_DAYS } from '@bottle/protocol/retention';
import { sql, type RawBuilder } from 'kysely';
import type { Scope, Tx } from '../context/transaction';
import { daysAfter } from '../platform/calendar';
import { notFound } from '../platform/errors';
import { accountsOf } from './mailboxes';
import type { StandingStatus, StoredSanction } from './tables';

export interface Standing {
  status: StandingStatus;
  sanction: StoredSanction | null;
}

export const GOOD_STANDING: Standing = { status: 'active', sanction: null };

/** In SQL: whether a row of `standings` is under 90 days old, so that all of it counts. */
export function isRecent(now: Date): RawBuilder<boolean> {
  return sql`standings.left_at > ${daysAfter(now, -STANDING_KEPT_DAYS)}`;
}

/** In SQL: whether its sanction counts after that. A suspension does while its case is unsettled. */
export const SANCTION_HOLDS_PAST_90_DAYS = sql<boolean>`(
  standings.status = 'banned' or standings.status = 'suspended' and exists (
    select from users former
    join users subject using (mailbox_id)
    join cases on subject_id = subject.id
    where former.id = standings.user_id and suspends is not null and state in ('open', 'escalated')
  )
)`;

/** For a deleted account, the standing that awaits whoever rejoins with its mailbox. */
export async function readStanding(scope: Scope, memberId: string): Promise<Standing> {
  const own = await scope.db
    .selectFrom('users')
    .select(['status', 'sanction'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(notFound);
  if (own.status !== 'deleted') return { status: own.status, sanction: own.sanction };
  const { status, sanction } = await personStanding(scope, memberId);
  return { status, sanction };
}

type MailboxStanding = Standing & { face_declined: boolean };

/** The worst that holds against any account of a member's mailbox. */
export async function personStanding(
  { db, now }: Scope,
  memberId: string,
): Promise<MailboxStanding> {
  const { rows } = await sql<MailboxStanding>`
    select status, sanction, bool_or(face_declined) over () as face_declined
    from (
      select status, sanction, face_declined from users
      where id in ${accountsOf(memberId)} and status <> 'deleted'
      union all
      select status, sanction, face_declined and ${isRecent(now)} from standings
      where user_id in ${accountsOf(memberId)} and (${isRecent(now)} or ${SANCTION_HOLDS_PAST_90_DAYS})
    ) as held
    order by status = 'banned' desc, status = 'suspended' desc
    limit 1`.execute(db);
  return rows[0] ?? { ...GOOD_STANDING, face_declined: false };
}

/**
 * Records for a locked mailbox that its face check is declined, or no longer is, and gives the
 * accounts that this changed. One that has passed a check of its own keeps it.
 */
export async function setFaceDeclined(
  { db }: Tx,
  memberId: string,
  declined: boolean,
): Promise<string[]> {
  await db
    .updateTable('standings')
    .set({ face_declined: declined })
    .where('user_id', 'in', accountsOf(memberId))
    .execute();
  const changed = await db
    .updateTable('users')
    .set({ face_declined: declined })
    .where('id', 'in', accountsOf(memberId))
    .where('status', '<>', 'deleted')
    .where('verification', '<>', 'passed')
    .where('face_declined', '<>', declined)
    .returning('id')
    .execute();
  return changed.map(({ id }) => id);
}
