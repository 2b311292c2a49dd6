import { sql } from 'kysely';
import type { Tx } from '../context/transaction';
import { block } from '../members/blocks';
import type { Hooks } from '../context/hooks';
import { lockActiveMember } from '../members/locks';
import { accountsOf, lockPeople } from '../members/mailboxes';
import { removeCards } from './card-removal';
import { closeConversation } from './closing';
import { visibleConversation, type Participant } from './sides';
import type { CloseReason } from './tables';
import { tellSummary } from './views';

/** Blocks the partner of any conversation in the member's History, with no report. */
export async function blockPartner(tx: Tx, participant: Participant): Promise<void> {
  const { memberId } = participant;
  const row = await visibleConversation(tx, participant);
  const partnerId = row[`user_${row.theirs}`];
  await lockPeople(tx, [memberId, partnerId]);
  await lockActiveMember(tx, memberId);
  await blockAndLeave(tx, memberId, partnerId, 'left');
}

/**
 * Blocks someone, and closes the conversation with them if there is one, under any account of
 * theirs. Call `lockPeople` first.
 */
export async function blockAndLeave(
  tx: Tx,
  memberId: string,
  blockedId: string,
  reason: CloseReason,
): Promise<void> {
  const talking = await tx.db
    .selectFrom('active_members')
    .select('conversation_id as conversationId')
    .where('user_id', '=', memberId)
    .where('partner_id', 'in', accountsOf(blockedId))
    .executeTakeFirst();
  if (talking) await closeConversation(tx, { ...talking, memberId, reason });
  await block(tx, memberId, blockedId);
}

/** Marks the pair's conversations for the blocker, and takes the blocker's card from the other. */
export async function applyBlock(
  tx: Tx,
  { blockerId, blockedId }: Hooks['memberBlocked'],
): Promise<void> {
  const { rows } = await sql<{ conversationId: string }>`
    update conversations
    set blocked_a = blocked_a or user_a = ${blockerId}, blocked_b = blocked_b or user_b = ${blockerId}
    where (user_a, user_b) in ((${blockerId}, ${blockedId}), (${blockedId}, ${blockerId}))
    returning id as "conversationId"`.execute(tx.db);
  for (const { conversationId } of rows) {
    await tellSummary(tx, 'conversation.changed', { conversationId, memberId: blockerId });
  }
  await removeCards(tx, blockedId, sql`owner_id = ${blockerId}`);
}
