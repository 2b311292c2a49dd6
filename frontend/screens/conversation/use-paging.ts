import type { Conversation, Message } from '@bottle/protocol/conversations';
import { MESSAGE_PAGE } from '@bottle/protocol/limits';
import { useMemo, useState } from 'react';
import type { Failure } from '../../errors/failure';
import type { Thread } from '../../chat/thread';
import { failureOf } from '../../store/server';
import { useLoadOlderMutation } from '../../store/conversation/actions';

interface Paging {
  shown: Message[];
  /** Null at the start of the conversation. */
  older: { show: () => void; busy: boolean; failure: Failure | null } | null;
}

/**
 * Shows the last page first, or all that is unread, however many messages an earlier visit or a catch-up has left in the
 * store. Older pages come from the store, and then from the server.
 */
export function usePaging({ id, readSeq }: Conversation, { messages, hasOlder }: Thread): Paging {
  const [loadOlder, { isLoading: busy, error }] = useLoadOlderMutation();
  const failure = failureOf(error);
  const lastPageSeq = Math.min(messages.at(-MESSAGE_PAGE)?.seq ?? 1, readSeq + 1);
  const [askedSeq, setAskedSeq] = useState(lastPageSeq);
  if (lastPageSeq < askedSeq) setAskedSeq(lastPageSeq);
  const shown = useMemo(() => messages.filter(({ seq }) => seq >= askedSeq), [messages, askedSeq]);
  const inStore = shown.length < messages.length;

  function show(): void {
    setAskedSeq((shown[0]?.seq ?? 1) - MESSAGE_PAGE);
    if (!inStore) void loadOlder(id);
  }

  return { shown, older: inStore || hasOlder ? { show, busy, failure } : null };
}
