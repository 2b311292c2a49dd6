import type { Conversation } from '@bottle/protocol/conversations';
import { createSelector } from '@reduxjs/toolkit';
import { partnerName } from '../../chat/summary';
import { selectMe } from '../session/me';
import type { RootState } from '../store';
import { selectHistory, selectNewest } from './history';
import { selectCurrentId, selectSummary } from './slice';

type Shown = 'unread' | 'myTurn' | 'news' | 'closesAt' | 'offerLeaveAt' | 'bottle';

export interface Waiting extends Pick<Conversation, Shown> {
  conversationId: string;
  /** The alias, or the first name after a reveal. Null until the conversation has been fetched. */
  name: string | null;
  /** Why it is over. The member is free, but hasn't closed its view yet. */
  closed: 'partner_left' | 'silence' | null;
  askedToReveal: boolean;
}

/** The active conversation, else the latest. Null if there is none, undefined until that is known. */
export function selectLatestConversationId(state: RootState): string | null | undefined {
  const newest = selectNewest(state);
  const id = selectMe(state)?.activeConversationId ?? newest?.id ?? selectCurrentId(state);
  return id ?? (newest === undefined ? undefined : null);
}

/** What the Ocean's banner leads to, if anything, and what waits there. */
export const selectWaiting: (state: RootState) => Waiting | null = createSelector(
  [selectCurrentId, (state: RootState) => selectSummary(state, selectCurrentId(state))],
  (conversationId, summary): Waiting | null => {
    if (!conversationId) return null;
    const silence = summary?.closedForSilence ? 'silence' : null;
    return {
      conversationId,
      name: summary && partnerName(summary),
      closed: summary?.partnerLeft ? 'partner_left' : silence,
      unread: summary?.unread ?? 0,
      myTurn: summary?.myTurn ?? false,
      askedToReveal: summary?.reveal === 'asked',
      news: summary?.news ?? null,
      closesAt: summary?.closesAt ?? null,
      offerLeaveAt: summary?.offerLeaveAt ?? null,
      bottle: summary?.bottle ?? null,
    };
  },
);

/** Looking always clears it, so a badge never presses for an answer. */
const countOf = ({ unread, news }: Pick<Conversation, 'unread' | 'news'>): number =>
  unread || Number(news !== null);

/** The number on the Ocean's tab. */
export function selectWaitingCount(state: RootState): number {
  const waiting = selectWaiting(state);
  return waiting ? countOf(waiting) : 0;
}

/** The number on History's tab: goodbyes and closings to which the Ocean no longer leads. */
export const selectHistoryCount: (state: RootState) => number = createSelector(
  [selectHistory, selectCurrentId],
  (history = [], currentId) =>
    history.reduce(
      (sum, past) =>
        sum + (past.id === currentId ? 0 : Number(past.news === 'closed') && countOf(past)),
      0,
    ),
);
