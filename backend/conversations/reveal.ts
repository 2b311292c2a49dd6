import type { Tx } from '../context/transaction';
import { lockActiveMember } from '../members/locks';
import { addNotices, dropNotices, setNoticesPaused } from '../notices/notices';
import { spendBottle } from '../ocean/availability';
import { Refusal } from '../platform/errors';
import { keepCard } from './cards';
import { noticeTo } from './notices';
import { ownConversation, type Participant } from './sides';
import { viewConversation } from './views';

export interface RevealRequest extends Participant {
  requested: boolean;
}

/** Asks for the reveal, accepts it or withdraws. Of requests and leaves that race, the first wins. */
export async function setReveal(tx: Tx, request: RevealRequest): Promise<void> {
  const { conversationId, memberId, requested } = request;
  await lockActiveMember(tx, memberId);
  const before = await ownConversation(tx, request);
  if (before.state === 'closed') {
    throw new Refusal('conversation_closed', 'This conversation is closed.');
  }

  const { mine, theirs } = before;
  const flag = requested ? 'requested' : 'none';
  if (before.revealed_at || before[`reveal_${mine}`] === flag) {
    return tellReveal(tx, request);
  }

  const partnerId = before[`user_${theirs}`];
  const isMutual = requested && before[`reveal_${theirs}`] === 'requested';
  const after = await tx.db
    .updateTable('conversations')
    .set(`reveal_${mine}`, flag)
    .set(`asked_${mine}`, true)
    .set(`news_${mine}`, null)
    .set(`news_${theirs}`, isMutual ? 'revealed' : requested ? 'asked' : null)
    .set('revealed_at', isMutual ? tx.now : null)
    .$if(requested && before.turn === mine, (update) => update.set('turn_asked_at', tx.now))
    .where('id', '=', conversationId)
    .returningAll()
    .executeTakeFirstOrThrow();

  if (isMutual) {
    if (after.bottle_id) await spendBottle(tx, after.bottle_id);
    await keepCard(tx, request);
    await keepCard(tx, { conversationId, memberId: partnerId });
    await dropNotices(tx, [memberId, partnerId], ['reveal_asked']);
    await addNotices(tx, [noticeTo(after, theirs, 'revealed')]);
  } else {
    // However often a member asks and withdraws, the partner has the one notice.
    const notice = noticeTo(after, theirs, 'reveal_asked');
    if (before[`asked_${mine}`]) await setNoticesPaused(tx, notice, !requested);
    else await addNotices(tx, [notice]);
  }
  await tellReveal(tx, request);
  await tellReveal(tx, { conversationId, memberId: partnerId });
}

async function tellReveal(tx: Tx, participant: Participant): Promise<void> {
  const conversation = await viewConversation(tx, participant);
  const { id: conversationId, reveal, card } = conversation;
  tx.tell(participant.memberId, {
    type: 'reveal.state',
    conversationId,
    reveal,
    card,
    conversation,
  });
}
