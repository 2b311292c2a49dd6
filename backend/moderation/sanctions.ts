import { activeConversationId } from '../conversations/active';
import { closeConversation } from '../conversations/lifecycle';
import type { Tx } from '../database/transaction';
import type { StoredSanction } from '../members/tables';
import { settleBottles } from '../ocean/availability';
import { mailStanding } from './letters';
import { readStanding, writeStanding } from './standing';

/**
 * Suspends or bans a member. Call `lockWithPartners` first. Nothing replaces a ban, and an automatic
 * suspension replaces nothing, or dismissing its case would undo an earlier decision.
 */
export async function sanction(
  tx: Tx,
  memberId: string,
  status: 'suspended' | 'banned',
  why: StoredSanction,
): Promise<void> {
  const before = await readStanding(tx, memberId);
  if (before.status === 'banned' || (before.status === 'suspended' && why.automatic)) return;
  await writeStanding(tx, memberId, { status, sanction: why });

  const conversationId = await activeConversationId(tx, memberId);
  if (conversationId)
    await closeConversation(tx, { conversationId, memberId, reason: 'moderation' });
  else await settleBottles(tx, [memberId]);
  tx.disconnect(memberId);
  await mailStanding(tx, memberId, { status, sanction: why });
}
