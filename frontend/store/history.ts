import type { Conversation, ConversationPage } from '@bottle/protocol/conversations';
import { createSlice } from '@reduxjs/toolkit';
import { deleteConversation, getConversations } from '../api/conversations';
import type { Failure } from '../api/failure';
import { conversationDeleted, summaryReceived } from './conversation';
import { createThunk, type AppThunk } from './thunk';

interface HistoryState {
  /** Closed conversations, newest first. Null until the first answer. */
  conversations: Conversation[] | null;
  nextCursor: string | null;
  /** The one request whose answer counts. */
  requestId: string | null;
  failure: Failure | null;
  /** So that an answer already on its way can't bring them back. */
  deletedIds: string[];
}

const initialState: HistoryState = {
  conversations: null,
  nextCursor: null,
  requestId: null,
  failure: null,
  deletedIds: [],
};

interface Stretch {
  /** Continues the list from here. Without it, the list is replaced. */
  cursor?: string;
  atLeast?: number;
}

export const loadHistory: AppThunk<ConversationPage, Stretch> = createThunk(
  'history/load',
  async ({ cursor, atLeast = 1 }, { extra }) => {
    const conversations: Conversation[] = [];
    let nextCursor = cursor ?? null;
    do {
      const page = await getConversations(extra.http, nextCursor ?? undefined);
      conversations.push(...page.conversations.filter(({ state }) => state === 'closed'));
      nextCursor = page.nextCursor;
    } while (nextCursor && conversations.length < atLeast);
    return { conversations, nextCursor };
  },
);

/** Asks for as many as are shown, so that the member keeps their place in the list. */
export const reloadHistory: AppThunk = createThunk(
  'history/reload',
  async (_, { dispatch, getState }) => {
    await dispatch(loadHistory({ atLeast: getState().history.conversations?.length || 1 }));
  },
);

export const deleteFromHistory: AppThunk<void, string> = createThunk(
  'history/delete',
  async (id, { dispatch, extra }) => {
    await deleteConversation(extra.http, id);
    dispatch(conversationDeleted(id));
  },
);

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(loadHistory.pending, (state, { meta }) => {
        state.requestId = meta.requestId;
        state.failure = null;
      })
      .addCase(loadHistory.fulfilled, (state, { payload, meta }) => {
        if (meta.requestId !== state.requestId) return;
        const kept = meta.arg.cursor ? (state.conversations ?? []) : [];
        const added = payload.conversations.filter(({ id }) => !state.deletedIds.includes(id));
        state.conversations = [...kept, ...added];
        state.nextCursor = payload.nextCursor;
        state.requestId = null;
      })
      .addCase(loadHistory.rejected, (state, { error, meta }) => {
        if (meta.requestId !== state.requestId) return;
        state.failure = error;
        state.requestId = null;
      })
      .addCase(summaryReceived, (state, { payload }) => {
        const listed = state.conversations?.find(({ id }) => id === payload.id);
        if (listed) Object.assign(listed, payload);
      })
      .addCase(conversationDeleted, (state, { payload }) => {
        state.deletedIds.push(payload);
        state.conversations &&= state.conversations.filter(({ id }) => id !== payload);
      }),
});
