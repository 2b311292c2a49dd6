import type { Conversation } from '@bottle/protocol/conversations';
import { useEffect, useState } from 'react';
import type { Thread } from '../../chat/thread';
import { useConversationOwner } from '../../store/hooks';

/** Tells the owner how far the member has read. `seqOnScreen` is the lowest message in view, or 0. */
export function useReading(
  conversation: Conversation,
  thread: Thread,
  looking: boolean,
  seqOnScreen: number,
): void {
  const owner = useConversationOwner();
  useEffect(() => {
    if (looking) owner.markRead(conversation.id, seqOnScreen);
  }, [conversation, looking, owner, seqOnScreen, thread]);
}

/** The message that "New messages" stands above. The line stays there while they are being read. */
export function useFirstNewSeq(
  { unread, readSeq }: Conversation,
  looking: boolean,
): number | undefined {
  const [firstNewSeq, setFirstNewSeq] = useState(unread > 0 ? readSeq + 1 : undefined);
  const [unreadBefore, setUnreadBefore] = useState(unread);
  if (unread !== unreadBefore) {
    setUnreadBefore(unread);
    // A single message that arrives under the member's eyes needs no line.
    if (unreadBefore === 0 && (unread > 1 || !looking)) setFirstNewSeq(readSeq + 1);
  }
  return firstNewSeq;
}
