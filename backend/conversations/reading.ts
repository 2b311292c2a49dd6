import type { ReadRequest } from '@bottle/protocol/conversations';
import type { Tx } from '../context/transaction';
import { lockActiveMember } from '../members/locks';
import { dropSeenNotices } from '../notices/notices';
import { MESSAGE_NOTICES, seenEverything } from './notices';
import { lockConversation, type Participant } from './sides';

/**
 * Moves a member's read position forward. Reading to the end also counts as seeing the news, unless
 * the request names other news: a delayed read must not mark a later reveal or closing as seen.
 */
export async function markRead(tx: Tx, participant: Participant, read: ReadRequest): Promise<void> {
  await lockActiveMember(tx, participant.memberId);
  const row = await lockConversation(tx, participant);
  const { id, mine } = row;
  const seq = Math.min(read.seq, row.message_count);
  const isAtEnd = seq === row.message_count;
  const hasMoved = seq > row[`read_${mine}`];
  const unseen = row[`news_${mine}`];
  const sawAll = isAtEnd && (read.news === undefined || !unseen || read.news === unseen);
  const news = sawAll ? null : unseen;
  if (!hasMoved && !sawAll) return;

  const position = sawAll ? seenEverything(row, mine) : { ...participant, seq };
  const dropped = await dropSeenNotices(tx, [position]);
  if (!hasMoved && !unseen) return;

  let update = tx.db
    .updateTable('conversations')
    .where('id', '=', id)
    .set(`read_${mine}`, seq)
    .set(`news_${mine}`, news);
  if (isAtEnd && hasMoved) update = update.set('notice_from', null);
  if (!isAtEnd) {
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
  tx.tell(participant.memberId, { type: 'conversation.read', conversationId: id, seq, news });
}
