import type { Conversation, ConversationPage } from '@bottle/protocol/conversations';
import { createSelector } from '@reduxjs/toolkit';
import { getConversations } from '../../api/conversations';
import { refetch, type Refetch } from '../refetch';
import { server, type Query } from '../server';
import type { AppDispatch, RootState } from '../store';

export const historyApi = server.injectEndpoints({
  endpoints: (build) => ({
    history: build.infiniteQuery<ConversationPage, void, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: ({ nextCursor }) => nextCursor,
      },
      query:
        ({ pageParam }) =>
        (http) =>
          getConversations(http, pageParam || undefined),
      // Nothing joins the list during a conversation, which spares each reconnection a call.
      providesTags: (list) =>
        list?.pages[0]?.conversations[0]?.state === 'active' ? [] : ['History'],
    }),
  }),
});

export const { useHistoryInfiniteQuery } = historyApi;

const selectHistoryQuery = historyApi.endpoints.history.select();

/** Newest first, the active one included. Undefined until the server has answered. */
export const selectListed: (state: RootState) => Conversation[] | undefined = createSelector(
  [(state: RootState) => selectHistoryQuery(state).data],
  (list) => list?.pages.flatMap((page) => page.conversations),
);

export const refreshHistory = (): Refetch<unknown> =>
  refetch(historyApi.endpoints.history as unknown as Query<unknown>);

export const updateListed =
  (conversation: Conversation) =>
  (dispatch: AppDispatch): void =>
    void dispatch(
      historyApi.util.updateQueryData('history', undefined, ({ pages }) => {
        const row = pages
          .flatMap((page) => page.conversations)
          .find(({ id }) => id === conversation.id);
        if (row) Object.assign(row, conversation);
      }),
    );

export const removeListed =
  (id: string) =>
  (dispatch: AppDispatch): void => {
    dispatch(
      historyApi.util.updateQueryData('history', undefined, ({ pages }) => {
        for (const page of pages)
          page.conversations = page.conversations.filter((row) => row.id !== id);
      }),
    );
    void dispatch(refreshHistory());
  };
