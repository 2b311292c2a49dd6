import type { RevealState } from '@bottle/protocol/conversations';
import type { Scope, Tx } from '../context/transaction';
import type { Row } from '../database/tables';
import { notFound } from '../platform/errors';
import type { Side } from './tables';

export type ConversationRow = Row<'conversations'>;

/** A member's place in a conversation. */
export interface Participant {
  conversationId: string;
  memberId: string;
}

export interface Sides {
  mine: Side;
  theirs: Side;
}

export function sidesOf(row: Pick<ConversationRow, 'user_a'>, memberId: string): Sides {
  return row.user_a === memberId ? { mine: 'a', theirs: 'b' } : { mine: 'b', theirs: 'a' };
}

export function revealSeenBy(
  row: Pick<ConversationRow, 'revealed_at' | 'reveal_a' | 'reveal_b'>,
  { mine, theirs }: Sides,
): RevealState {
  if (row.revealed_at) return 'revealed';
  if (row[`reveal_${mine}`] === 'requested') return 'waiting';
  return row[`reveal_${theirs}`] === 'requested' ? 'asked' : 'none';
}

/** A conversation of this member's, hidden or not. Anyone else's doesn't exist. */
export function ownConversation(
  scope: Scope,
  participant: Participant,
): Promise<ConversationRow & Sides> {
  return readOwn(scope, participant, false);
}

/** As `ownConversation`, and messages wait until the transaction ends. */
export function lockConversation(
  tx: Tx,
  participant: Participant,
): Promise<ConversationRow & Sides> {
  return readOwn(tx, participant, true);
}

async function readOwn(
  { db }: Scope,
  { conversationId, memberId }: Participant,
  lock: boolean,
): Promise<ConversationRow & Sides> {
  const row = await db
    .selectFrom('conversations')
    .selectAll()
    .where('id', '=', conversationId)
    .where((where) => where('user_a', '=', memberId).or('user_b', '=', memberId))
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(notFound);
  return { ...row, ...sidesOf(row, memberId) };
}

export async function visibleConversation(
  scope: Scope,
  participant: Participant,
): Promise<ConversationRow & Sides> {
  const conversation = await ownConversation(scope, participant);
  if (conversation[`hidden_${conversation.mine}`]) throw notFound();
  return conversation;
}
