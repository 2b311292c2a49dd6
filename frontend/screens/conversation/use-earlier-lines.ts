import { LINES_READ_BACK, type EarlierLine } from '@bottle/protocol/content';
import type { Conversation } from '@bottle/protocol/conversations';
import { useMemo } from 'react';
import { selectThread } from '../../store/conversation/slice';
import { useAppSelector } from '../../store/hooks';

/** The lines that the server will read the next message with, such as the first half of a number. */
export function useEarlierLines({ id, bottleText, bottleIsMine }: Conversation): EarlierLine[] {
  const messages = useAppSelector((state) => selectThread(state, id).messages);
  const outbox = useAppSelector((state) => state.conversation.outbox);

  return useMemo(() => {
    const queued = outbox
      .filter(({ conversationId, state }) => conversationId === id && state === 'sending')
      .map(({ text }) => ({ mine: true, text }));
    const bottle = { mine: bottleIsMine, text: bottleText };
    const lines = [bottle, ...messages, ...queued];
    const lastOf = (mine: boolean) =>
      lines.filter((line) => line.mine === mine).slice(-LINES_READ_BACK);
    const kept = new Set([...lastOf(true), ...lastOf(false)]);
    return lines.filter((line) => kept.has(line));
  }, [bottleIsMine, bottleText, id, messages, outbox]);
}
