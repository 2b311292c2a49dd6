import type { Conversation } from '@bottle/protocol/conversations';
import { createSelector } from '@reduxjs/toolkit';
import { afterReading } from '../../chat/summary';
import { EMPTY_THREAD, type Thread } from '../../chat/thread';
import { selectSummary } from './queries';
import type { RootState } from '../store';

export const selectThread = (state: RootState, id: string): Thread =>
  state.conversation.threads[id] ?? EMPTY_THREAD;

export const selectCurrentId = (state: RootState): string | null => state.conversation.currentId;

export const selectDraft = ({ conversation: { draft } }: RootState, id: string): string =>
  draft?.conversationId === id ? draft.text : '';

/** The server's summary, less what the member has read since. */
export const selectConversation: (state: RootState, id: string) => Conversation | null =
  createSelector(
    [selectSummary, (state: RootState, id: string) => selectThread(state, id).unsentRead],
    (summary, read) => (summary && read ? afterReading(summary, read) : summary),
  );
