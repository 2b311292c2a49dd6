import type { Conversation } from '@bottle/protocol/conversations';
import type { Hooks } from '../context/hooks';
import type { Tx } from '../context/transaction';
import { activeConversationId } from '../members/active-conversation';
import type { Outgoing } from '../notices/outgoing';
import type { Remark } from '../notices/words';
import { listOwnBottles } from '../ocean/own-bottles';
import { findConversation, listConversations } from './views';

/** Checks each notice of a conversation against how things stand now, and chooses its words. */
export async function updateOutgoingNotices(
  tx: Tx,
  { memberId, notices }: Hooks['noticesDue'],
): Promise<void> {
  const ids = new Set(notices.flatMap(({ conversationId }) => conversationId ?? []));
  if (ids.size === 0) return;
  const activeId = await activeConversationId(tx, memberId);
  const currentId = activeId ?? (await listConversations(tx, memberId)).conversations[0]?.id;

  for (const conversationId of ids) {
    const conversation = await findConversation(tx, { conversationId, memberId });
    for (const notice of notices.filter((each) => each.conversationId === conversationId)) {
      notice.stale = !conversation || !isStillTrue(notice, conversation, tx.now);
      if (!conversation || notice.stale) continue;
      notice.isEarlier = conversationId !== currentId;
      await chooseWords(tx, memberId, notice, conversation, activeId === null);
    }
  }
}

function isStillTrue({ kind, afterSeq }: Outgoing, conversation: Conversation, now: Date): boolean {
  const { state, readSeq, unread, myTurn, closesAt, offerLeaveAt } = conversation;
  if (afterSeq !== null && afterSeq < readSeq) return false;
  switch (kind) {
    case 'reopened':
      return state === 'active';
    case 'closed':
    case 'closed_for_silence':
      return state === 'closed';
    case 'revealed':
      return conversation.card !== null;
    case 'reveal_asked':
      return conversation.reveal === 'asked';
    case 'reminder':
      return myTurn && (closesAt ? new Date(closesAt) > now : unread > 0);
    case 'unanswered':
      return offerLeaveAt !== null && new Date(offerLeaveAt) <= now;
    default:
      return true;
  }
}

async function chooseWords(
  tx: Tx,
  memberId: string,
  notice: Outgoing,
  conversation: Conversation,
  isFree: boolean,
): Promise<void> {
  const { closesAt, bottle, messageCount, reveal } = conversation;
  if (notice.kind === 'reminder' && closesAt) {
    notice.wording = messageCount === 0 ? 'first_word' : 'closing_soon';
    notice.deadline = new Date(closesAt);
  }
  if (notice.kind === 'unanswered' && bottle?.fate === 'drifts') {
    notice.remarks.push('bottleWouldDrift');
  }
  if (notice.kind === 'closed' || notice.kind === 'closed_for_silence') {
    // An opening isn't notified, so this author may never have known of the conversation.
    if (bottle && messageCount === 0 && reveal !== 'revealed') notice.wording = 'nobody_wrote';
    else if (notice.isEarlier) notice.wording = 'earlier_closed';
    if (bottle?.fate === 'drifts')
      notice.remarks.push(...(await whereBottleIs(tx, memberId, bottle.id)));
    if (isFree) notice.remarks.push('free');
  }
}

/** Nothing is said of a bottle that waits for another reason than its author's absence. */
async function whereBottleIs(tx: Tx, authorId: string, bottleId: string): Promise<Remark[]> {
  const bottle = (await listOwnBottles(tx, authorId)).find(({ id }) => id === bottleId);
  if (!bottle || bottle.waitsFor) return [];
  return [bottle.anchored ? 'bottleWaits' : 'bottleDrifts'];
}
