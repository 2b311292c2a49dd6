import { activeConversationId } from '../conversations/active';
import { closeConversation } from '../conversations/lifecycle';
import type { Tx } from '../database/transaction';
import type { StoredSanction } from '../members/tables';
import { settleBottles } from '../ocean/availability';

/** Suspends or bans a member. Call `lockWithPartners` first. A suspension never softens a ban. */
export async function sanction(
  tx: Tx,
  memberId: string,
  status: 'suspended' | 'banned',
  why: StoredSanction,
): Promise<void> {
  await tx.db
    .updateTable('users')
    .set({ status, sanction: why })
    .where('id', '=', memberId)
    .where('status', 'in', ['active', 'suspended'])
    .execute();

  const conversationId = await activeConversationId(tx, memberId);
  if (conversationId)
    await closeConversation(tx, { conversationId, memberId, reason: 'moderation' });
  else await settleBottles(tx, [memberId]);
  tx.disconnect(memberId);
}
