import type { Conversation, News } from '@bottle/protocol/conversations';
import type { ServerEvent } from '@bottle/protocol/socket';

/** How far the member has read, and the news that they were shown there. */
export interface ReadMark {
  seq: number;
  news: News | null;
}

export function partnerName({ card, alias }: Conversation): string {
  return card?.firstName ?? alias;
}

export function afterReading(summary: Conversation, { seq, news }: ReadMark): Conversation {
  const readSeq = Math.max(summary.readSeq, Math.min(seq, summary.messageCount));
  const unread = summary.messageCount - readSeq;
  return { ...summary, readSeq, unread, news: summary.news === news ? null : summary.news };
}

/** The summary as an event leaves it. Hearing the event twice changes nothing more. */
export function afterEvent(summary: Conversation, event: ServerEvent): Conversation {
  if ('conversation' in event) return event.conversation;
  if (event.type === 'conversation.read') {
    return { ...afterReading(summary, { seq: event.seq, news: null }), news: event.news };
  }
  if (!('messageCount' in event) || event.message.seq <= summary.messageCount) return summary;

  const { seq, mine } = event.message;
  // Sending counts as reading.
  return mine
    ? { ...summary, messageCount: seq, readSeq: seq, unread: 0, news: null, myTurn: false }
    : {
        ...summary,
        messageCount: seq,
        unread: seq - summary.readSeq,
        myTurn: true,
        offerLeaveAt: null,
      };
}
