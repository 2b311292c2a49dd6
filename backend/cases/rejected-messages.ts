import { sql } from 'kysely';
import type { Scope, Tx } from '../context/transaction';
import type { Row } from '../database/tables';
import type { Case } from './tables';

export type RejectedMessage = Row<'rejected_messages'>;

/** Notes where in its conversation a rejected message was first sent, in case of a report. */
export async function keepRejectedMessage(
  { db, now }: Tx,
  message: Pick<RejectedMessage, 'sender_id' | 'conversation_id' | 'text' | 'rule'>,
): Promise<void> {
  const count = sql<number>`(
    select message_count from conversations where id = ${message.conversation_id}
  )`;
  await db
    .insertInto('rejected_messages')
    .values({ ...message, after_seq: count, created_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Resending a rejected text costs no trust, so without a limit a member could store any number. */
const MOST_SHOWN = 200;

/** What a reported member tried to send in the reported conversation, oldest first. */
export async function rejectedMessagesOf(
  { db }: Scope,
  { kind, subject_id, evidence: { conversationId } }: Case,
): Promise<RejectedMessage[]> {
  if (kind !== 'report' || !conversationId) return [];
  return db
    .selectFrom('rejected_messages')
    .selectAll()
    .where('sender_id', '=', subject_id)
    .where('conversation_id', '=', conversationId)
    .orderBy('id')
    .limit(MOST_SHOWN)
    .execute();
}
