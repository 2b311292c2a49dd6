import type { Tx } from '../context/transaction';
import { lockWithPartners } from '../members/locks';
import { addNotices, dropNotices, setNoticesPaused } from '../notices/notices';
import { Refusal } from '../platform/errors';
import { cardsShownTo, keepCard } from './cards';
import { noticeTo } from './notices';
import {
  ownConversation,
  revealSeenBy,
  sidesOf,
  type ConversationRow,
  type Participant,
} from './sides';

export interface RevealRequest extends Participant {
  requested: boolean;
}

/** Asks for the reveal, accepts it or withdraws. Of requests and leaves that race, the first wins. */
export async function setReveal(tx: Tx, request: RevealRequest): Promise<void> {
  const { conversationId, memberId, requested } = request;
  await lockWithPartners(tx, [memberId]);
  const before = await ownConversation(tx, request);
  if (before.state === 'closed') {
    throw new Refusal('conversation_closed', 'This conversation is closed.');
  }

  const { mine, theirs } = before;
  const flag = requested ? 'requested' : 'none';
  if (before.revealed_at || before[`reveal_${mine}`] === flag) {
    return tellReveal(tx, before, memberId);
  }

  const partnerId = before[`user_${theirs}`];
  const isMutual = requested && before[`reveal_${theirs}`] === 'requested';
  const after = await tx.db
    .updateTable('conversations')
    .set(`reveal_${mine}`, flag)
    .set(`asked_${mine}`, true)
    .set('revealed_at', isMutual ? tx.now : null)
    .where('id', '=', conversationId)
    .returningAll()
    .executeTakeFirstOrThrow();

  if (isMutual) {
    await keepCard(tx, request);
    await keepCard(tx, { conversationId, memberId: partnerId });
    await dropNotices(tx, [memberId, partnerId], ['reveal_asked', 'closing_soon']);
    await addNotices(tx, [noticeTo(after, theirs, 'revealed')]);
  } else {
    // However often a member asks and withdraws, the partner has the one notice.
    const notice = noticeTo(after, theirs, 'reveal_asked');
    if (before[`asked_${mine}`]) await setNoticesPaused(tx, notice, !requested);
    else await addNotices(tx, [notice]);
  }
  await tellReveal(tx, after, memberId);
  await tellReveal(tx, after, partnerId);
}

async function tellReveal(tx: Tx, row: ConversationRow, memberId: string): Promise<void> {
  const cards = await cardsShownTo(tx, memberId, row.revealed_at ? [row.id] : []);
  tx.tell(memberId, {
    type: 'reveal.state',
    conversationId: row.id,
    reveal: revealSeenBy(row, sidesOf(row, memberId)),
    card: cards.get(row.id) ?? null,
  });
}
