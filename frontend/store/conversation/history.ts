import type { Conversation } from '@bottle/protocol/conversations';
import { CONVERSATION_PAGE } from '@bottle/protocol/limits';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getConversations } from '../../api/conversations';
import { followQuery } from '../follow-query';
import { refetch } from '../refetch';
import { saveOnDevice } from '../save-on-device';
import { server, type Query } from '../server';
import type { Tools } from '../services';
import { selectHasJoined, selectMe } from '../session/me';
import type { RootState } from '../store';
import { onChange } from '../watch';
import { conversationSlice, selectSummary } from './slice';

interface HistoryPage {
  /** Newest first, the active one included. */
  ids: string[];
  nextCursor: string | null;
  startsActive?: boolean;
  fromDevice?: boolean;
}

const { summariesListed } = conversationSlice.actions;

const historyApi = server.injectEndpoints({
  endpoints: (build) => ({
    history: build.infiniteQuery<HistoryPage, void, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      query:
        ({ pageParam }) =>
        async (http, { dispatch }) => {
          const { conversations, nextCursor } = await getConversations(
            http,
            pageParam || undefined,
          );
          dispatch(summariesListed(conversations));
          const startsActive = conversations[0]?.state === 'active';
          return { ids: conversations.map(({ id }) => id), nextCursor, startsActive };
        },
      // Nothing joins the list during a conversation, which spares each reconnection a call.
      providesTags: (list) => (list?.pages[0]?.startsActive ? [] : ['History']),
    }),
  }),
});

export const { useHistoryInfiniteQuery } = historyApi;

const selectQuery = historyApi.endpoints.history.select();
const selectPages = (state: RootState) => selectQuery(state).data?.pages;

/** The closed conversations, newest first. Undefined until they are known. */
export const selectHistory: (state: RootState) => Conversation[] | undefined = createSelector(
  [selectPages, (state: RootState) => state.conversation.summaries],
  (pages, summaries) =>
    pages
      ?.flatMap(({ ids }) => ids.flatMap((id) => summaries[id] ?? []))
      .filter(({ state }) => state === 'closed'),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** The newest conversation. Null if there is none, undefined until the server has said. */
export function selectNewest(state: RootState): Conversation | null | undefined {
  const page = selectPages(state)?.[0];
  return page && !page.fromDevice ? selectSummary(state, page.ids[0] ?? null) : undefined;
}

const selectSaved = createSelector([selectHistory], (list) => list?.slice(0, CONVERSATION_PAGE));

export async function followHistory(tools: Tools): Promise<void> {
  const { dispatch, getState } = tools;
  const query = historyApi.endpoints.history as unknown as Query<unknown>;

  await saveOnDevice(tools, 'history', {
    select: selectSaved,
    restore(saved) {
      if (!saved || selectPages(getState())) return;
      const page = { ids: saved.map(({ id }) => id), nextCursor: null, fromDevice: true };
      const value = { pages: [page], pageParams: [''] };
      dispatch(summariesListed(saved));
      dispatch(
        historyApi.util.upsertQueryEntries([{ endpointName: 'history', arg: undefined, value }]),
      );
    },
  });
  onChange(
    tools,
    (state) => selectMe(state)?.activeConversationId,
    (_, before) => before && dispatch(refetch(query)),
  );
  await followQuery(tools, query, { from: selectHasJoined });
}
