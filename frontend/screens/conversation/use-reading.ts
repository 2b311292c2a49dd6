import type { Conversation } from '@bottle/protocol/conversations';
import { useEffect } from 'react';
import { lastUnbrokenSeq, type Thread } from '../../chat/thread';
import { useInView } from '../../sea/use-in-view';
import { useAppDispatch } from '../../store/hooks';
import { markRead } from '../../store/conversation/reading';

export interface Reader {
  conversation: Conversation;
  thread: Thread;
  /** The thread has every message that the server has. */
  caughtUp: boolean;
  /** A window lies over the messages. */
  covered: boolean;
}

/** `seqOnScreen` is that of the lowest message in view, or 0. */
export function useReading(
  { conversation, thread, caughtUp, covered }: Reader,
  seqOnScreen: number,
): void {
  const dispatch = useAppDispatch();
  const looking = useInView() && !covered;

  useEffect(() => {
    if (!looking) return;
    const last = lastUnbrokenSeq(thread);
    // A deleted account's messages are erased, so the last one may be short of the count.
    const atEnd = caughtUp && conversation.state === 'closed' && seqOnScreen >= last;
    dispatch(
      markRead(conversation.id, atEnd ? conversation.messageCount : Math.min(seqOnScreen, last)),
    );
  }, [caughtUp, conversation, dispatch, looking, seqOnScreen, thread]);
}
