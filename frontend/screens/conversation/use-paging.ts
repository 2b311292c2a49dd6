import type { Message } from '@bottle/protocol/conversations';
import { MESSAGE_PAGE } from '@bottle/protocol/limits';
import { useMemo, useState } from 'react';
import type { Failure } from '../../api/failure';
import { loadOlderMessages } from '../../store/conversation-thunks';
import { useRequest } from '../../store/hooks';

interface Paging {
  shown: Message[];
  /** Null at the start of the conversation. */
  older: { show: () => void; busy: boolean; failure: Failure | null } | null;
}

/**
 * Shows the last page first, however many messages an earlier visit or a catch-up has left in the
 * store. Older pages come from the store, and then from the server.
 */
export function usePaging(id: string, messages: Message[], hasOlder: boolean): Paging {
  const { run, busy, failure } = useRequest(loadOlderMessages);
  const [firstSeq, setFirstSeq] = useState(() => messages.at(-MESSAGE_PAGE)?.seq ?? 1);
  const shown = useMemo(() => messages.filter(({ seq }) => seq >= firstSeq), [messages, firstSeq]);
  const inStore = shown.length < messages.length;

  function show(): void {
    setFirstSeq((shown[0]?.seq ?? 1) - MESSAGE_PAGE);
    if (!inStore) void run(id);
  }

  return { shown, older: inStore || hasOlder ? { show, busy, failure } : null };
}
