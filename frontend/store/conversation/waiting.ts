import type { Conversation } from '@bottle/protocol/conversations';
import { createSelector } from '@reduxjs/toolkit';
import { partnerName } from '../../chat/summary';
import { selectConversation, selectCurrentId, selectThread } from './selectors';
import { selectListed } from './history';
import { selectMe } from '../session/me';
import type { RootState } from '../store';

export interface Waiting {
  conversationId: string;
  /** The alias, or the first name after a reveal. Null until the conversation has been fetched. */
  name: string | null;
  /** Why it is over. The member is free, but hasn't closed its view yet. */
  closed: 'partner_left' | 'silence' | null;
  /** In a closed conversation, these are a goodbye. */
  unread: number;
  myTurn: boolean;
  askedToReveal: boolean;
  closingUnseen: boolean;
  taken: boolean;
  bottle: Conversation['bottle'];
}

/** The active conversation, else the latest. Null if there is none, undefined until that is known. */
export function selectLatestConversationId(state: RootState): string | null | undefined {
  const listed = selectListed(state);
  const latestId = selectMe(state)?.activeConversationId ?? listed?.[0]?.id;
  return latestId ?? selectCurrentId(state) ?? (listed && null);
}

function selectCurrent(state: RootState): Conversation | null {
  const id = selectCurrentId(state);
  return id ? selectConversation(state, id) : null;
}

/** What the Ocean's banner leads to, if anything, and what waits there. */
export const selectWaiting: (state: RootState) => Waiting | null = createSelector(
  [selectCurrentId, selectCurrent],
  (conversationId, summary): Waiting | null => {
    const silence = summary?.closedForSilence ? 'silence' : null;
    const closed = summary?.partnerLeft ? 'partner_left' : silence;
    if (!conversationId || (summary?.state === 'closed' && !closed)) return null;
    return {
      conversationId,
      name: summary && partnerName(summary),
      closed,
      unread: summary?.unread ?? 0,
      myTurn: summary?.myTurn ?? false,
      askedToReveal: summary?.reveal === 'asked',
      closingUnseen: summary?.closingUnseen ?? false,
      taken: summary?.taken ?? false,
      bottle: summary?.bottle ?? null,
    };
  },
);

/** The number on a badge. Looking always clears it, so it never presses for an answer. */
export function selectWaitingCount(state: RootState): number {
  const waiting = selectWaiting(state);
  if (!waiting) return 0;
  const { conversationId, unread, askedToReveal, closingUnseen } = waiting;
  const requestUnseen =
    askedToReveal && selectThread(state, conversationId).milestoneSeen !== 'asked';
  return unread || Number(requestUnseen || closingUnseen);
}
