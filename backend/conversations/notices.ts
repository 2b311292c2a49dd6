import type { Notice, ReadPosition } from '../notices/notices';
import type { NoticeKind } from '../notices/tables';
import type { ConversationRow } from './sides';
import type { Side } from './tables';

export const SIDES: Side[] = ['a', 'b'];
export const MESSAGE_NOTICES: NoticeKind[] = ['bottle_answered', 'message'];

/** A notice of something that happened after the conversation's latest message. */
export function noticeTo(row: ConversationRow, side: Side, kind: NoticeKind, at?: Date): Notice {
  const memberId = row[`user_${side}`];
  return { memberId, kind, at, conversationId: row.id, afterSeq: row.message_count };
}

/**
 * The notice that the row holds for unread messages. Sending counts as reading, so only the side
 * whose turn it is can have any. Only the first notice of an unread stretch is mailed.
 */
export function unreadNotice(row: ConversationRow, at: Date): Notice {
  const read = row[`read_${row.turn}`];
  const isNewStretch = row.noticed_seq <= read;
  const isFirstAnswer = isNewStretch && row.turn === 'a' && row.message_count - read === row.sent_b;
  return {
    ...noticeTo(row, row.turn, isFirstAnswer ? 'bottle_answered' : 'message', at),
    afterSeq: read,
    channels: isNewStretch ? ['push', 'mail'] : ['push'],
  };
}

export function readPositions(row: ConversationRow): ReadPosition[] {
  return SIDES.map((side) => positionOf(row, side, row[`read_${side}`]));
}

/** The read position of a side that has seen all messages and all news. It drops all their notices. */
export function seenEverything(row: ConversationRow, side: Side): ReadPosition {
  return positionOf(row, side, row.message_count + 1);
}

function positionOf(row: ConversationRow, side: Side, seq: number): ReadPosition {
  return { memberId: row[`user_${side}`], conversationId: row.id, seq };
}
