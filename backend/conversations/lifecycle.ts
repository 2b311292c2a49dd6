import { sql } from 'kysely';
import type { Tx } from '../context/transaction';
import { activeConversationId } from '../members/active-conversation';
import type { ShutOut } from '../members/hooks';
import { refloatBottle, settleBottles } from '../ocean/availability';
import type { CloseReason } from './tables';

export interface Closing {
  conversationId: string;
  /** The member who leaves, reports or is sanctioned. The other one is told that they left. */
  memberId: string;
  reason: CloseReason;
}

/** Frees both members. Call `lockWithPartners` first. Closing a closed one does nothing. */
export async function closeConversation(tx: Tx, closing: Closing): Promise<void> {
  const { conversationId, memberId, reason } = closing;
  const dropPending = (flag: string) =>
    sql<'none'>`case when revealed_at is null then 'none' else ${sql.ref(flag)} end`;

  const closed = await tx.db
    .updateTable('conversations')
    .set({
      state: 'closed',
      closed_by: memberId,
      close_reason: reason,
      closed_at: tx.now,
      reveal_a: dropPending('reveal_a'),
      reveal_b: dropPending('reveal_b'),
    })
    .where('id', '=', conversationId)
    .where('state', '=', 'active')
    .returning(['bottle_id as bottleId', 'user_a as authorId', 'user_b as finderId'])
    .executeTakeFirst();
  if (!closed) return;

  const { bottleId, authorId, finderId } = closed;
  const reportedByFinder = reason === 'reported' && memberId === finderId;
  if (bottleId && !reportedByFinder && !(await hasWritten(tx, conversationId, finderId))) {
    await refloatBottle(tx, bottleId);
  }

  tx.tell(memberId === authorId ? finderId : authorId, { type: 'partner.left', conversationId });
  tx.tell(authorId, { type: 'conversation.closed', conversationId });
  tx.tell(finderId, { type: 'conversation.closed', conversationId });
  await settleBottles(tx, [authorId, finderId]);
}

/** To the partner, a deleted account has simply left. */
export async function closeForShutOut(tx: Tx, { memberId, cause }: ShutOut): Promise<void> {
  const conversationId = await activeConversationId(tx, memberId);
  const reason = cause === 'sanction' ? 'moderation' : 'left';
  if (conversationId) await closeConversation(tx, { conversationId, memberId, reason });
}

async function hasWritten(tx: Tx, conversationId: string, memberId: string): Promise<boolean> {
  const message = await tx.db
    .selectFrom('messages')
    .select('seq')
    .where('conversation_id', '=', conversationId)
    .where('sender_id', '=', memberId)
    .limit(1)
    .executeTakeFirst();
  return message !== undefined;
}
