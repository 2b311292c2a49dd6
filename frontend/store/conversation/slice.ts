import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Page } from '../../chat/catch-up';
import type { Outgoing } from '../../chat/outbox';
import type { SavedThread } from '../../chat/saved-thread';
import type { ReadMark } from '../../chat/summary';
import { EMPTY_THREAD, mergeMessages, type Thread } from '../../chat/thread';
import { isServerEvent } from '../events';

export interface Draft {
  conversationId: string;
  text: string;
}

interface ConversationState {
  /** The active conversation, or one that closed unasked and whose view the member has yet to close. */
  currentId: string | null;
  /** The last one whose view they closed. */
  endedId: string | null;
  threads: Record<string, Thread>;
  /** A mirror of `chat/outbox.ts`, for the screen. */
  outbox: Outgoing[];
  draft: Draft | null;
  restored: boolean;
}

const initialState: ConversationState = {
  currentId: null,
  endedId: null,
  threads: {},
  outbox: [],
  draft: null,
  restored: false,
};

export const messageWritten = createAction<Draft>('conversation/messageWritten');

/** Takes a refused message, by its `clientId`, out of the outbox. */
export const messageDiscarded = createAction<string>('conversation/messageDiscarded');

function threadOf(state: ConversationState, id: string): Thread {
  return (state.threads[id] ??= { ...EMPTY_THREAD });
}

function release(state: ConversationState, id: string): void {
  if (state.currentId === id) state.currentId = null;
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
    conversationFollowed(state, { payload: id }: PayloadAction<string>) {
      state.currentId = id;
    },
    pageReceived(state, { payload }: PayloadAction<Page & { id: string }>) {
      const { id, messages, replaces, ...learnt } = payload;
      const thread = threadOf(state, id);
      const replaced = new Set(replaces);
      const kept = thread.messages.filter((message) => !replaced.has(message.id));
      Object.assign(thread, learnt, { messages: mergeMessages(kept, messages) });
    },
    conversationRead(
      state,
      { payload }: PayloadAction<{ id: string; mark: ReadMark; late?: boolean }>,
    ) {
      const thread = threadOf(state, payload.id);
      thread.unsentRead = payload.mark;
      thread.milestoneSeen = payload.mark.milestone ?? thread.milestoneSeen;
    },
    readSent(state, { payload: id }: PayloadAction<string>) {
      threadOf(state, id).unsentRead = null;
    },
    cardSeen(state, { payload: id }: PayloadAction<string>) {
      threadOf(state, id).cardSeen = true;
    },
    /** The member left, reported, or closed the view of a conversation that had closed. */
    conversationEnded(state, { payload: id }: PayloadAction<string>) {
      release(state, id);
      state.endedId = id;
      if (state.draft?.conversationId === id) state.draft = null;
    },
    conversationDeleted(state, { payload: id }: PayloadAction<string>) {
      delete state.threads[id];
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
      .addMatcher(isServerEvent('message.accepted', 'message.received'), (state, { payload }) => {
        const thread = threadOf(state, payload.conversationId);
        const { id, seq } = payload.message;
        // Another message in a known one's place: the server has gone back to a backup.
        if (thread.messages.some((known) => known.seq === seq && known.id !== id))
          thread.checkedSeq = null;
        thread.messages = mergeMessages(thread.messages, [payload.message]);
      }),
});

export const {
  cardSeen,
  conversationDeleted,
  conversationEnded,
  conversationFollowed,
  conversationRead,
  conversationRestored,
  draftChanged,
  messageTakenBack,
  outboxChanged,
  pageReceived,
  readSent,
} = conversationSlice.actions;
