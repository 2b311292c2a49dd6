import type { Tx } from '../context/transaction';
import { dropSeenNotices } from '../notices/notices';
import { MESSAGE_NOTICES, pastTheEnd } from './notices';
import { lockConversation, type Participant } from './sides';

/**
 * Moves a member's read position forward. Reading to the end also counts as seeing whatever came
 * after the last message: a request to reveal, the reveal, or the closing.
 */
export async function markRead(tx: Tx, participant: Participant, upTo: number): Promise<void> {
  const row = await lockConversation(tx, participant);
  const { id, mine } = row;
  const seq = Math.min(upTo, row.message_count);
  const hasMoved = seq > row[`read_${mine}`];
  let update = tx.db.updateTable('conversations').where('id', '=', id).set(`read_${mine}`, seq);

  if (seq === row.message_count) {
    await dropSeenNotices(tx, [pastTheEnd(row, mine)]);
    if (!hasMoved && !row[`closing_unseen_${mine}`]) return;
    update = update.set(`closing_unseen_${mine}`, false);
    if (hasMoved) update = update.set('notice_from', null);
  } else {
    if (!hasMoved) return;
    const dropped = await dropSeenNotices(tx, [{ ...participant, seq }]);
    const wasUnmailed = dropped.some(
      ({ kind, channel }) => channel === 'mail' && MESSAGE_NOTICES.includes(kind),
    );
    // What hadn't gone out yet starts again from the first message that is still unread.
    if (wasUnmailed) update = update.set('noticed_seq', seq);
    if (wasUnmailed || (row.notice_from && row.state === 'active')) {
      const firstUnread = tx.db
        .selectFrom('messages')
        .select('created_at')
        .where('conversation_id', '=', id)
        .where('seq', '=', seq + 1);
      update = update.set({ notice_from: firstUnread, check_at: tx.now });
    }
  }

  await update.execute();
  tx.tell(participant.memberId, { type: 'conversation.read', conversationId: id, seq });
}
