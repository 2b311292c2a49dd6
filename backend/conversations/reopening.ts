import type { Tx } from '../context/transaction';
import { lockWithPartners } from '../members/locks';
import { addNotices, dropNotices } from '../notices/notices';
import { lockBottlesOf, recallBottle, updateBottleAvailability } from '../ocean/availability';
import { isFree } from '../ocean/eligibility';
import { noticeTo, SIDES } from './notices';
import type { ConversationRow } from './sides';
import { tellSummary } from './views';

/** The conversation that a suspension closed since this member's began, if any. Both get locked. */
export async function lockClosedBySuspension(
  tx: Tx,
  memberId: string,
  suspendedAt: Date,
): Promise<ConversationRow | undefined> {
  const row = await tx.db
    .selectFrom('conversations')
    .selectAll()
    .where((where) => where('user_a', '=', memberId).or('user_b', '=', memberId))
    .where('close_reason', '=', 'moderation')
    .where('closed_at', '>=', suspendedAt)
    .orderBy('closed_at', 'desc')
    .executeTakeFirst();
  if (row) await lockWithPartners(tx, [row.user_a, row.user_b]);
  return row;
}

/** Undoes a closing if both locked members are free, and neither has blocked the other. */
export async function reopenConversation(tx: Tx, closed: ConversationRow): Promise<void> {
  const { id: conversationId, user_a, user_b } = closed;
  const row = await tx.db
    .updateTable('conversations')
    .set({
      state: 'active',
      closed_by: null,
      close_reason: null,
      closed_at: null,
      news_a: null,
      news_b: null,
      hidden_a: false,
      hidden_b: false,
      // Closing dropped any request to reveal, so the next one is news again.
      asked_a: false,
      asked_b: false,
      // Closing made a notice of the unread messages.
      notice_from: null,
      noticed_seq: closed.notice_from ? closed.message_count : closed.noticed_seq,
      // Nobody could write meanwhile, so silence counts from now.
      turn_since: tx.now,
      reminded: false,
      check_at: tx.now,
    })
    .where('id', '=', conversationId)
    .where(isFree(user_a))
    .where(isFree(user_b))
    .where('blocked_a', '=', false)
    .where('blocked_b', '=', false)
    .returningAll()
    .executeTakeFirst();
  if (!row) return;

  const members = [user_a, user_b];
  await lockBottlesOf(tx, members);
  if (row.bottle_id) await recallBottle(tx, row.bottle_id);
  await updateBottleAvailability(tx, members);
  for (const memberId of members) {
    await tellSummary(tx, 'conversation.opened', { conversationId, memberId });
  }
  await dropNotices(tx, members, ['closed']);
  await addNotices(
    tx,
    SIDES.map((side) => noticeTo(row, side, 'reopened')),
  );
}
