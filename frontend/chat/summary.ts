import type { Conversation } from '@bottle/protocol/conversations';
import type { ServerEvent } from '@bottle/protocol/socket';

/** What follows the last message. The server takes a read to the end as having seen it. */
export type Milestone = 'asked' | 'revealed' | 'closed';

export interface ReadMark {
  seq: number;
  /** Null if there was none, or the member hadn't read that far. */
  milestone: Milestone | null;
}

export function partnerName({ card, alias }: Conversation): string {
  return card?.firstName ?? alias;
}

export function milestoneOf({ state, closingUnseen, reveal }: Conversation): Milestone | null {
  if (state === 'closed') return closingUnseen ? 'closed' : null;
  return reveal === 'asked' || reveal === 'revealed' ? reveal : null;
}

/** The member's own bottle, if closing the conversation now would send it out again. */
export function bottleThatWouldDrift(
  { state, taken, bottle }: Conversation,
  now: number,
): string | null {
  if (state === 'closed' || taken || bottle?.state !== 'opened' || bottle.keptOut) return null;
  return Date.parse(bottle.expiresAt) > now ? bottle.id : null;
}

export function afterReading(summary: Conversation, { seq, milestone }: ReadMark): Conversation {
  const unread = Math.min(summary.unread, Math.max(0, summary.messageCount - seq));
  const closingUnseen = summary.closingUnseen && (milestone !== 'closed' || unread > 0);
  return { ...summary, unread, closingUnseen };
}

export function afterClosing(summary: Conversation): Conversation {
  const reveal = summary.reveal === 'revealed' ? 'revealed' : 'none';
  return { ...summary, state: 'closed', reveal, myTurn: false, closesAt: null };
}

/** As much as the event makes certain. Hearing it twice changes nothing more. */
export function afterEvent(summary: Conversation, event: ServerEvent): Conversation {
  switch (event.type) {
    case 'message.accepted':
    case 'message.received': {
      const { seq, mine } = event.message;
      if (seq <= summary.messageCount) return summary;
      const unread = mine ? 0 : summary.unread + seq - summary.messageCount;
      return { ...summary, messageCount: seq, unread, myTurn: !mine };
    }
    case 'conversation.read':
      return afterReading(summary, { seq: event.seq, milestone: milestoneOf(summary) });
    case 'reveal.state':
      return { ...summary, reveal: event.reveal, card: event.card };
    case 'partner.left':
      if (summary.partnerLeft) return summary;
      return { ...afterClosing(summary), partnerLeft: true, closingUnseen: true };
    case 'conversation.closed':
      return afterClosing(summary);
    default:
      return summary;
  }
}
