import type { Tx } from '../database/transaction';
import { lockWithPartners } from '../members/locks';
import { Refusal } from '../server/errors';
import { closeConversation } from './lifecycle';
import { ownConversation, type Seat } from './sides';

export async function leaveConversation(tx: Tx, seat: Seat): Promise<void> {
  await lockWithPartners(tx, [seat.memberId]);
  await ownConversation(tx, seat);
  await closeConversation(tx, { ...seat, reason: 'left' });
}

/** Takes a closed conversation out of one member's History. The partner keeps theirs. */
export async function hideConversation(tx: Tx, seat: Seat): Promise<void> {
  const { id, state, mine } = await ownConversation(tx, seat);
  if (state === 'active') {
    throw new Refusal('conversation_active', 'Leave this conversation before deleting it.');
  }
  await tx.db
    .updateTable('conversations')
    .set(`hidden_${mine}`, true)
    .where('id', '=', id)
    .execute();
}
