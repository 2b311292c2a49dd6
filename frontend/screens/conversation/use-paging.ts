import type { Message } from '@bottle/protocol/conversations';
import { MESSAGE_PAGE } from '@bottle/protocol/limits';
import { useMemo, useState } from 'react';
import type { Failure } from '../../api/failure';
import type { Thread } from '../../chat/thread';
import { failureOf } from '../../store/server';
import { useLoadOlderMutation } from '../../store/conversation/thread';

interface Paging {
  shown: Message[];
  /** Null at the start of the conversation. */
  older: { show: () => void; busy: boolean; failure: Failure | null } | null;
}

/**
 * Shows the last page first, however many messages an earlier visit or a catch-up has left in the
 * store. Older pages come from the store, and then from the server.
 */
export function usePaging(id: string, { messages, hasOlder }: Thread): Paging {
  const [loadOlder, { isLoading: busy, error }] = useLoadOlderMutation();
  const failure = failureOf(error);
  const lastPageSeq = messages.at(-MESSAGE_PAGE)?.seq ?? 1;
  const [askedSeq, setAskedSeq] = useState(lastPageSeq);
  const firstSeq = Math.min(askedSeq, lastPageSeq);
  const shown = useMemo(() => messages.filter(({ seq }) => seq >= firstSeq), [messages, firstSeq]);
  const inStore = shown.length < messages.length;

  function show(): void {
    setAskedSeq((shown[0]?.seq ?? 1) - MESSAGE_PAGE);
    if (!inStore) void loadOlder(id);
  }

  return { shown, older: inStore || hasOlder ? { show, busy, failure } : null };
}
