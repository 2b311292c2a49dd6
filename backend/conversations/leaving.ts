import type { Tx } from '../context/transaction';
import { lockActiveMember } from '../members/locks';
import { dropSeenNotices } from '../notices/notices';
import { Refusal } from '../platform/errors';
import { closeConversation } from './closing';
import { seenEverything } from './notices';
import { ownConversation, type Participant } from './sides';

export async function leaveConversation(tx: Tx, participant: Participant): Promise<void> {
  await lockActiveMember(tx, participant.memberId);
  await ownConversation(tx, participant);
  await closeConversation(tx, { ...participant, reason: 'left' });
}

/** Takes a closed conversation out of one member's History. The partner keeps theirs. */
export async function hideConversation(tx: Tx, participant: Participant): Promise<void> {
  await lockActiveMember(tx, participant.memberId);
  const row = await ownConversation(tx, participant);
  const { id, state, mine } = row;
  if (state === 'active') {
    throw new Refusal('conversation_active', 'Leave this conversation before deleting it.');
  }
  await tx.db
    .updateTable('conversations')
    .set(`hidden_${mine}`, true)
    .where('id', '=', id)
    .execute();
  await dropSeenNotices(tx, [seenEverything(row, mine)]);
}
