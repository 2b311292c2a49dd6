import { MESSAGES_KEPT_DAYS, STANDING_KEPT_DAYS } from '@bottle/protocol/retention';
import { sql } from 'kysely';
import { eraseSignIn } from '../accounts/erasure';
import { activeConversationId } from '../conversations/active';
import { closeConversation } from '../conversations/lifecycle';
import type { Tx } from '../database/transaction';
import { lockWithPartners } from '../members/locks';
import { eraseModerationData } from '../moderation/personal-data';
import { settleBottles } from '../ocean/availability';
import { UNHELD } from '../ocean/holds';
import { daysAfter } from '../server/calendar';
import { eraseFaceAndProfile } from '../verification/review';
import { keepStanding } from './standing';

const OWNED_TABLES = ['quotas', 'subscriptions', 'receipts'] as const;

/** Leaves an emptied row in `users`, which partners' conversations still point to. */
export async function deleteMember(tx: Tx, memberId: string): Promise<void> {
  await lockWithPartners(tx, [memberId]);
  const { email, status, sanction } = await tx.db
    .selectFrom('users')
    .select(['email', 'status', 'sanction'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  if (status === 'deleted' || email === null) return;

  // Before the member's hold ends, whose refund would hand a pickup to their next account.
  await keepStanding(tx, { id: memberId, email, status, sanction });
  await emptyAccount(tx, memberId);

  // Either way, holds on the member's bottles end with a refund, and so does their own.
  const conversationId = await activeConversationId(tx, memberId);
  if (conversationId) await closeConversation(tx, { conversationId, memberId, reason: 'left' });
  else await settleBottles(tx, [memberId]);

  await eraseSignIn(tx, memberId, email);
  await eraseBelongings(tx, memberId);
  await tx.db.deleteFrom('mail_queue').where('recipient', '=', email).execute();
  await tx.db
    .insertInto('erasures')
    .values([
      { user_id: memberId, part: 'messages', due_at: daysAfter(tx.now, MESSAGES_KEPT_DAYS) },
      { user_id: memberId, part: 'trust', due_at: daysAfter(tx.now, STANDING_KEPT_DAYS) },
    ])
    .execute();
}

/** All that goes at once. Running it again catches what a request still under way wrote. */
export async function eraseBelongings(tx: Tx, memberId: string): Promise<void> {
  await sql`
    delete from cards where conversation_id in (
      select id from conversations where user_a = ${memberId} or user_b = ${memberId}
    )`.execute(tx.db);
  await eraseBottles(tx, memberId);
  await eraseFaceAndProfile(tx, memberId);
  await eraseModerationData(tx, memberId);

  for (const table of OWNED_TABLES) {
    await tx.db.deleteFrom(table).where('user_id', '=', memberId).execute();
  }
  await tx.db
    .deleteFrom('blocks')
    .where((where) => where('blocker_id', '=', memberId).or('blocked_id', '=', memberId))
    .execute();
}

async function emptyAccount({ db, now }: Tx, memberId: string): Promise<void> {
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
      sanction: null,
      mail_notifications: false,
      is_sample: false,
      created_at: now,
      deleted_at: now,
    })
    .where('id', '=', memberId)
    .execute();
}

/** A bottle that somebody found stays as an empty row, so that they are told it is out of reach. */
async function eraseBottles({ db }: Tx, memberId: string): Promise<void> {
  await db
    .deleteFrom('bottles')
    .where('author_id', '=', memberId)
    .where('times_found', '=', 0)
    .execute();
  await db
    .updateTable('bottles')
    .set({ text: '', state: 'removed', ...UNHELD })
    .where('author_id', '=', memberId)
    .execute();
  // A hold that had lapsed, and that no job has swept yet.
  await db
    .updateTable('bottles')
    .set({ state: 'drifting', ...UNHELD })
    .where('held_by', '=', memberId)
    .execute();
  await db.deleteFrom('finds').where('finder_id', '=', memberId).execute();
}
