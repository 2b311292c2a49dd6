import type { Message, MessagesQuery } from '@bottle/protocol/conversations';
import { MESSAGE_PAGE } from '@bottle/protocol/limits';
import type { Scope } from '../context/transaction';
import type { Row } from '../database/tables';
import { visibleConversation, type Participant } from './sides';

export type MessageRow = Row<'messages'>;

/** The sender's id never leaves the server, and their `clientId` goes to them alone. */
export function messageSeenBy(row: MessageRow, memberId: string): Message {
  const mine = row.sender_id === memberId;
  return {
    id: row.id,
    seq: row.seq,
    mine,
    clientId: mine ? row.client_id : undefined,
    text: row.text,
    caution: (!mine && row.caution) || undefined,
    help: (mine && row.help) || undefined,
    createdAt: row.created_at.toISOString(),
  };
}

/** One page, oldest first: the first ones past `after`, or else the last ones short of `before`. */
export async function listMessages(
  scope: Scope,
  participant: Participant,
  { after, before }: MessagesQuery,
): Promise<Message[]> {
  const { id } = await visibleConversation(scope, participant);
  let query = scope.db.selectFrom('messages').selectAll().where('conversation_id', '=', id);
  if (after !== undefined) query = query.where('seq', '>', after);
  if (before !== undefined) query = query.where('seq', '<', before);

  const rows = await query
    .orderBy('seq', after === undefined ? 'desc' : 'asc')
    .limit(MESSAGE_PAGE)
    .execute();
  return rows.sort((a, b) => a.seq - b.seq).map((row) => messageSeenBy(row, participant.memberId));
}
