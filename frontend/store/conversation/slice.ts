import type { Conversation } from '@bottle/protocol/conversations';
import type { ServerEvent } from '@bottle/protocol/socket';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Failure } from '../../errors/failure';
import type { Page } from '../../chat/catch-up';
import type { Outgoing } from '../../chat/outbox';
import type { SavedThread } from '../../chat/saved-thread';
import { afterEvent, afterReading, type ReadMark } from '../../chat/summary';
import { EMPTY_THREAD, mergeMessages, type Thread } from '../../chat/thread';
import type { RootState } from '../store';

export interface Draft {
  conversationId: string;
  text: string;
}

type ConversationEvent = ServerEvent & { conversationId: string };

interface ConversationState {
  /** The active conversation, or one that closed unasked and whose view the member has yet to close. */
  currentId: string | null;
  /** The last one whose view they closed. */
  endedId: string | null;
  /** The only copy of each summary. History lists their ids. */
  summaries: Record<string, Conversation>;
  threads: Record<string, Thread>;
  /** A mirror of `chat/outbox.ts`, for the screen. */
  outbox: Outgoing[];
  draft: Draft | null;
}

const initialState: ConversationState = {
  currentId: null,
  endedId: null,
  summaries: {},
  threads: {},
  outbox: [],
  draft: null,
};

function threadOf(state: ConversationState, id: string): Thread {
  return (state.threads[id] ??= { ...EMPTY_THREAD });
}

function release(state: ConversationState, id: string): void {
  if (state.currentId === id) state.currentId = null;
}

/** Keeps the server's word, less what the member has read since. */
function keepSummary(state: ConversationState, summary: Conversation): void {
  const { id, partnerLeft, closedForSilence } = summary;
  const read = state.threads[id]?.unsentRead;
  const next = read ? afterReading(summary, read) : summary;
  state.summaries[id] = copyWithStructuralSharing(state.summaries[id], next);
  if (summary.state === 'closed' && !partnerLeft && !closedForSilence) release(state, id);
}

export const conversationSlice = createSlice({
  name: 'conversation',
  initialState,
  reducers: {
    conversationRestored(state, { payload }: PayloadAction<SavedThread>) {
      state.threads[payload.id] = payload.thread;
      state.currentId ??= payload.id;
      if (payload.summary) keepSummary(state, payload.summary);
    },
    conversationFollowed(state, { payload: id }: PayloadAction<string>) {
      state.currentId = id;
    },
    /** A page of History. It may be older than what the current conversation's events have said. */
    summariesListed(state, { payload }: PayloadAction<Conversation[]>) {
      for (const summary of payload) {
        if (summary.id !== state.currentId || !state.summaries[summary.id])
          keepSummary(state, summary);
      }
    },
    caughtUp(
      state,
      { payload }: PayloadAction<{ id: string; summary?: Conversation; page: Page | null }>,
    ) {
      const thread = threadOf(state, payload.id);
      thread.failure = null;
      if (payload.summary) keepSummary(state, payload.summary);
      if (!payload.page) return;
      const { messages, replaces, ...learnt } = payload.page;
      const replaced = new Set(replaces);
      const kept = thread.messages.filter((message) => !replaced.has(message.id));
      Object.assign(thread, learnt, { messages: mergeMessages(kept, messages) });
      if (thread.messages[0]?.seq === 1) thread.hasOlder = false;
    },
    catchUpFailed(state, { payload }: PayloadAction<{ id: string; failure: Failure }>) {
      threadOf(state, payload.id).failure = payload.failure;
    },
    eventReceived(state, { payload: event }: PayloadAction<ConversationEvent>) {
      const summary =
        'conversation' in event ? event.conversation : state.summaries[event.conversationId];
      if (event.type === 'conversation.opened') state.currentId = event.conversationId;
      if (summary) keepSummary(state, afterEvent(summary, event));
      if (!('messageCount' in event)) return;

      const thread = threadOf(state, event.conversationId);
      const { id, seq } = event.message;
      // Another message in a known one's place: the server has gone back to a backup.
      if (thread.messages.some((known) => known.seq === seq && known.id !== id))
        thread.checkedSeq = null;
      thread.messages = mergeMessages(thread.messages, [event.message]);
    },
    /** With a null mark, the server has heard. */
    readChanged(
      state,
      { payload: { id, mark } }: PayloadAction<{ id: string; mark: ReadMark | null }>,
    ) {
      threadOf(state, id).unsentRead = mark;
      const summary = state.summaries[id];
      if (summary) keepSummary(state, summary);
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
      delete state.summaries[id];
      state.threads[id] = { ...EMPTY_THREAD, failure: { code: 'not_found' } };
      release(state, id);
    },
    draftChanged(state, { payload }: PayloadAction<Draft | null>) {
      state.draft = payload;
    },
    outboxChanged(state, { payload }: PayloadAction<Outgoing[]>) {
      state.outbox = payload;
    },
  },
});

export const { cardSeen, conversationEnded, draftChanged } = conversationSlice.actions;

export const selectCurrentId = (state: RootState): string | null => state.conversation.currentId;

export const selectSummary = (state: RootState, id: string | null): Conversation | null =>
  state.conversation.summaries[id ?? ''] ?? null;

export const selectThread = (state: RootState, id: string | null): Thread =>
  state.conversation.threads[id ?? ''] ?? EMPTY_THREAD;

export const selectDraft = ({ conversation: { draft } }: RootState, id: string): string =>
  draft?.conversationId === id ? draft.text : '';
