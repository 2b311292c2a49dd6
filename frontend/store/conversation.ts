import type { Conversation, Message, MessagesQuery } from '@bottle/protocol/conversations';
import { MESSAGE_PAGE } from '@bottle/protocol/limits';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../api/failure';
import type { Outgoing, Written } from '../chat/outbox';
import { EMPTY_THREAD, mergeMessages, newestSeq, type Thread } from '../chat/thread';
import { isServerEvent } from './events';
import { meApi, mePatched } from './me';

export interface Draft {
  conversationId: string;
  text: string;
}

export interface SavedThread {
  id: string;
  thread: Thread;
}

interface ConversationState {
  /** The active conversation, or one that the partner left and the member has yet to close. */
  currentId: string | null;
  threads: Record<string, Thread>;
  /** A mirror of `chat/outbox.ts`, for the screen. */
  outbox: Outgoing[];
  draft: Draft | null;
  restored: boolean;
}

const initialState: ConversationState = {
  currentId: null,
  threads: {},
  outbox: [],
  draft: null,
  restored: false,
};

export const messageWritten = createAction<Written>('conversation/messageWritten');

/** Takes a refused message, by its `clientId`, out of the outbox. */
export const messageDiscarded = createAction<string>('conversation/messageDiscarded');

function threadOf(state: ConversationState, id: string): Thread {
  return (state.threads[id] ??= { ...EMPTY_THREAD });
}

function release(state: ConversationState, id: string): void {
  if (state.currentId === id) state.currentId = null;
}

function close(thread: Thread): void {
  thread.revision += 1;
  if (!thread.summary) return;
  thread.summary.state = 'closed';
  if (thread.summary.reveal !== 'revealed') thread.summary.reveal = 'none';
}

function follow(state: ConversationState, activeId: string | null | undefined): void {
  if (activeId && state.threads[activeId]?.summary?.state !== 'closed') state.currentId = activeId;
}

export const conversationSlice = createSlice({
  name: 'conversation',
  initialState,
  reducers: {
    conversationRestored(
      state,
      { payload }: PayloadAction<{ saved: SavedThread | null; draft: Draft | null }>,
    ) {
      state.restored = true;
      state.draft ??= payload.draft;
      if (!payload.saved) return;
      state.threads[payload.saved.id] = payload.saved.thread;
      state.currentId ??= payload.saved.id;
    },
    refreshStarted(state, { payload: id }: PayloadAction<string>) {
      const thread = threadOf(state, id);
      thread.revision += 1;
      thread.failure = null;
    },
    refreshFailed(state, { payload }: PayloadAction<{ id: string; failure: Failure }>) {
      threadOf(state, payload.id).failure = payload.failure;
    },
    summaryReceived(state, { payload: summary }: PayloadAction<Conversation>) {
      const thread = threadOf(state, summary.id);
      const messageCount = Math.max(summary.messageCount, newestSeq(thread));
      thread.summary = { ...summary, messageCount };
      if (summary.state === 'closed' && !summary.partnerLeft) release(state, summary.id);
    },
    pageReceived(
      state,
      { payload }: PayloadAction<{ id: string; query: MessagesQuery; messages: Message[] }>,
    ) {
      const { id, query, messages } = payload;
      const thread = threadOf(state, id);
      thread.messages = mergeMessages(thread.messages, messages);
      if (query.after === undefined) {
        thread.hasOlder = messages.length === MESSAGE_PAGE && thread.messages[0]?.seq !== 1;
      }
      // New to this device: what the member has answered elsewhere, they have read.
      if (!thread.loaded) thread.readSeq = messages.findLast(({ mine }) => mine)?.seq ?? 0;
      thread.loaded = true;
    },
    messagesSeen(state, { payload: id }: PayloadAction<string>) {
      const thread = threadOf(state, id);
      thread.readSeq = newestSeq(thread);
    },
    revealExplained(state, { payload: id }: PayloadAction<string>) {
      threadOf(state, id).revealExplained = true;
    },
    cardSeen(state, { payload: id }: PayloadAction<string>) {
      threadOf(state, id).cardSeen = true;
    },
    /** The member left, reported, or closed the view of a conversation that the partner left. */
    conversationEnded(state, { payload: id }: PayloadAction<string>) {
      close(threadOf(state, id));
      release(state, id);
      if (state.draft?.conversationId === id) state.draft = null;
    },
    conversationDeleted(state, { payload: id }: PayloadAction<string>) {
      state.threads[id] = { ...EMPTY_THREAD, failure: { code: 'not_found' } };
      release(state, id);
    },
    draftChanged(state, { payload }: PayloadAction<Draft>) {
      state.draft = payload;
    },
    /** A refused message returns to the input, ahead of anything typed since. */
    messageTakenBack(state, { payload }: PayloadAction<Draft>) {
      const typed = state.draft?.conversationId === payload.conversationId && state.draft.text;
      state.draft = typed ? { ...payload, text: `${payload.text}\n${typed}` } : payload;
    },
    outboxChanged(state, { payload }: PayloadAction<Outgoing[]>) {
      state.outbox = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(messageWritten, (state) => {
        state.draft = null;
      })
      .addCase(mePatched, (state, { payload }) => follow(state, payload.activeConversationId))
      .addMatcher(meApi.endpoints.me.matchFulfilled, (state, { payload }) =>
        follow(state, payload.activeConversationId),
      )
      .addMatcher(isServerEvent('conversation.opened'), (state, { payload }) =>
        follow(state, payload.conversationId),
      )
      .addMatcher(isServerEvent('message.accepted', 'message.received'), (state, { payload }) => {
        const thread = threadOf(state, payload.conversationId);
        thread.messages = mergeMessages(thread.messages, [payload.message]);
        if (!thread.summary) return;
        thread.summary.messageCount = Math.max(thread.summary.messageCount, payload.messageCount);
      })
      .addMatcher(isServerEvent('reveal.state'), (state, { payload }) => {
        const thread = threadOf(state, payload.conversationId);
        thread.revision += 1;
        if (!thread.summary) return;
        thread.summary.reveal = payload.reveal;
        thread.summary.card = payload.card;
      })
      .addMatcher(isServerEvent('conversation.closed', 'partner.left'), (state, { payload }) => {
        const thread = threadOf(state, payload.conversationId);
        close(thread);
        if (thread.summary && payload.type === 'partner.left') thread.summary.partnerLeft = true;
      }),
});

export const {
  cardSeen,
  conversationDeleted,
  conversationEnded,
  conversationRestored,
  draftChanged,
  messagesSeen,
  messageTakenBack,
  outboxChanged,
  pageReceived,
  refreshFailed,
  refreshStarted,
  revealExplained,
  summaryReceived,
} = conversationSlice.actions;
