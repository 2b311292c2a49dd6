import type { Conversation } from '@bottle/protocol/conversations';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { getConversation } from '../../api/conversations';
import { selectListed, updateListed } from './history';
import { server } from '../server';
import type { AppDispatch, RootState } from '../store';

export const conversationApi = server.injectEndpoints({
  endpoints: (build) => ({
    conversation: build.query<Conversation, string>({
      query: (id) => (http) => getConversation(http, id),
      providesTags: (_summary, _error, id) => [{ type: 'Conversation', id }],
      // Once nothing shows it, History's row stands for it.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useConversationQuery } = conversationApi;

const selectorOf = weakMapMemoize((id: string) =>
  conversationApi.endpoints.conversation.select(id),
);
const selectQuery = (state: RootState, id: string) => selectorOf(id)(state);

/** The server's latest word on one conversation. */
export const selectSummary = (state: RootState, id: string): Conversation | null =>
  selectQuery(state, id).data ?? selectListed(state)?.find((row) => row.id === id) ?? null;

export const refreshSummary =
  (id: string) =>
  (dispatch: AppDispatch): void =>
    void dispatch(server.util.invalidateTags([{ type: 'Conversation', id }]));

/** Applies what has just become certain. An answer on its way may be older, and is asked for again. */
export const changeSummary =
  (id: string, change: (summary: Conversation) => Conversation) =>
  (dispatch: AppDispatch, getState: () => RootState): void => {
    const { isLoading, isUninitialized } = selectQuery(getState(), id);
    const summary = selectSummary(getState(), id);
    if (isLoading) dispatch(refreshSummary(id));
    if (!summary) return;

    const value = change(summary);
    dispatch(updateListed(value));
    if (isUninitialized) return;
    dispatch(
      conversationApi.util.upsertQueryEntries([{ endpointName: 'conversation', arg: id, value }], {
        ignoreEarlierFetches: true,
        keepRequestState: true,
      }),
    );
  };
