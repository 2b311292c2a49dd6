import { createSelector } from '@reduxjs/toolkit';
import { countUnread, EMPTY_THREAD, partnerName, type Thread } from '../chat/thread';
import type { RootState } from './store';

export const selectThread = (state: RootState, id: string): Thread =>
  state.conversation.threads[id] ?? EMPTY_THREAD;

export const selectCurrentId = (state: RootState): string | null => state.conversation.currentId;

export const selectCurrentThread = (state: RootState): Thread =>
  selectThread(state, selectCurrentId(state) ?? '');

export const selectDraft = ({ conversation: { draft } }: RootState, id: string): string =>
  draft?.conversationId === id ? draft.text : '';

export interface CurrentConversation {
  conversationId: string;
  /** The alias, or the first name after a reveal. Null until the conversation has been fetched. */
  name: string | null;
  unread: number;
  /** The conversation is over and the member is free, but hasn't closed its view yet. */
  partnerLeft: boolean;
}

/** What the Ocean's banner leads to, if anything. */
export const selectCurrentConversation: (state: RootState) => CurrentConversation | null =
  createSelector([selectCurrentId, selectCurrentThread], (conversationId, thread) => {
    const { summary } = thread;
    if (!conversationId || (summary?.state === 'closed' && !summary.partnerLeft)) return null;
    return {
      conversationId,
      name: summary && partnerName(summary),
      unread: countUnread(thread),
      partnerLeft: summary?.partnerLeft ?? false,
    };
  });
