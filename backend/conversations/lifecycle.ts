import { sql } from 'kysely';
import { randomInt } from 'node:crypto';
import type { Tx } from '../database/transaction';
import { notifyAway } from '../notifications/notify';
import { refloatBottle, settleBottles } from '../ocean/availability';
import type { CloseReason } from './tables';

export interface Pairing {
  bottleId: string;
  authorId: string;
  finderId: string;
}

/** Both members must be locked. */
export async function startConversation(tx: Tx, pairing: Pairing): Promise<string> {
  const { bottleId, authorId, finderId } = pairing;
  const authorAlias = randomAlias();
  let finderAlias = randomAlias();
  while (finderAlias === authorAlias) finderAlias = randomAlias();

  const { id: conversationId } = await tx.db
    .insertInto('conversations')
    .values({
      bottle_id: bottleId,
      user_a: authorId,
      user_b: finderId,
      alias_a: authorAlias,
      alias_b: finderAlias,
      created_at: tx.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  tx.tell(authorId, { type: 'conversation.opened', conversationId });
  tx.tell(finderId, { type: 'conversation.opened', conversationId });
  await settleBottles(tx, [authorId, finderId]);
  await notifyAway(tx, [{ memberId: authorId, kind: 'bottle_answered', conversationId }]);
  return conversationId;
}

function randomAlias(): string {
  return `Wave #${randomInt(1000, 10_000)}`;
}

export interface Closing {
  conversationId: string;
  /** The member who leaves, reports or is sanctioned. The other one is told that they left. */
  memberId: string;
  reason: CloseReason;
}

/** Frees both members. Call `lockWithPartners` first. Closing a closed one does nothing. */
export async function closeConversation(tx: Tx, closing: Closing): Promise<void> {
  const { conversationId, memberId, reason } = closing;
  const dropPending = (flag: string) =>
    sql<'none'>`case when revealed_at is null then 'none' else ${sql.ref(flag)} end`;

  const closed = await tx.db
    .updateTable('conversations')
    .set({
      state: 'closed',
      closed_by: memberId,
      close_reason: reason,
      closed_at: tx.now,
      reveal_a: dropPending('reveal_a'),
      reveal_b: dropPending('reveal_b'),
    })
    .where('id', '=', conversationId)
    .where('state', '=', 'active')
    .returning(['bottle_id as bottleId', 'user_a as authorId', 'user_b as finderId'])
    .executeTakeFirst();
  if (!closed) return;

  const { bottleId, authorId, finderId } = closed;
  const reportedByFinder = reason === 'reported' && memberId === finderId;
  if (bottleId && !reportedByFinder && !(await hasWritten(tx, conversationId, finderId))) {
    await refloatBottle(tx, bottleId);
  }

  tx.tell(memberId === authorId ? finderId : authorId, { type: 'partner.left', conversationId });
  tx.tell(authorId, { type: 'conversation.closed', conversationId });
  tx.tell(finderId, { type: 'conversation.closed', conversationId });
  await settleBottles(tx, [authorId, finderId]);
}

async function hasWritten(tx: Tx, conversationId: string, memberId: string): Promise<boolean> {
  const message = await tx.db
    .selectFrom('messages')
    .select('seq')
    .where('conversation_id', '=', conversationId)
    .where('sender_id', '=', memberId)
    .limit(1)
    .executeTakeFirst();
  return message !== undefined;
}
