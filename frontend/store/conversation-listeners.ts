import { MESSAGE_PAGE } from '@bottle/protocol/limits';
import { isAnyOf } from '@reduxjs/toolkit';
import { retryDelay } from '../chat/backoff';
import { createOutbox, type Outbox } from '../chat/outbox';
import { newestSeq, type Thread } from '../chat/thread';
import {
  conversationDeleted,
  conversationEnded,
  conversationRestored,
  messageDiscarded,
  messageWritten,
  outboxChanged,
  pageReceived,
  refreshFailed,
  type Draft,
  type SavedThread,
} from './conversation';
import { selectCurrentId, selectCurrentThread, selectThread } from './conversation-selectors';
import { refreshConversation } from './conversation-thunks';
import { appResumed, isServerEvent, sessionStarted } from './events';
import { mePatched, selectMe } from './me';
import { selectIsConnected } from './session';
import type { Listen } from './store';

const SAVED_THREAD = 'conversation';
const SAVED_DRAFT = 'conversation-draft';

export function conversationListeners(listen: Listen): void {
  keepOnDevice(listen);
  keepUpToDate(listen);
  runOutbox(listen);
}

/** The current conversation and the draft are there after a restart, with or without a connection. */
function keepOnDevice(listen: Listen): void {
  listen({
    actionCreator: sessionStarted,
    async effect(_, { dispatch, extra: { storage } }) {
      const [saved, draft] = await Promise.all([
        storage.get<SavedThread>(SAVED_THREAD).catch(() => null),
        storage.get<Draft>(SAVED_DRAFT).catch(() => null),
      ]);
      dispatch(conversationRestored({ saved, draft }));
    },
  });

  listen({
    predicate: (_, state, before) =>
      state.conversation.restored && selectCurrentThread(state) !== selectCurrentThread(before),
    effect(_, { getState, extra: { storage } }) {
      const id = selectCurrentId(getState());
      if (!id) return storage.remove(SAVED_THREAD);
      return storage.set(SAVED_THREAD, { id, thread: lastPageOf(selectThread(getState(), id)) });
    },
  });

  listen({
    predicate: (_, state, before) => state.conversation.draft !== before.conversation.draft,
    effect: (_, { getState, extra }) =>
      extra.storage.set(SAVED_DRAFT, getState().conversation.draft),
  });
}

function lastPageOf(thread: Thread): Thread {
  return {
    ...thread,
    messages: thread.messages.slice(-MESSAGE_PAGE),
    hasOlder: thread.hasOlder || thread.messages.length > MESSAGE_PAGE,
    failure: null,
  };
}

const mayHaveMissedEvents = isAnyOf(conversationRestored, appResumed, isServerEvent('ready'));
const changesState = isServerEvent('reveal.state', 'conversation.closed', 'partner.left');

function keepUpToDate(listen: Listen): void {
  listen({
    predicate: (action, state, before) =>
      state.conversation.restored &&
      (mayHaveMissedEvents(action) || selectCurrentId(state) !== selectCurrentId(before)),
    effect(_, { dispatch, getState }) {
      const id = selectCurrentId(getState());
      if (id) void dispatch(refreshConversation(id));
    },
  });

  listen({
    matcher: changesState,
    effect: ({ payload }, { dispatch }) =>
      void dispatch(refreshConversation(payload.conversationId)),
  });

  // While the socket is down, its next `ready` is the retry.
  let failures = 0;
  listen({ actionCreator: pageReceived, effect: () => void (failures = 0) });
  listen({
    actionCreator: refreshFailed,
    async effect({ payload: { id } }, { dispatch, getState, delay, extra }) {
      if (id !== selectCurrentId(getState()) || !selectIsConnected(getState())) return;
      await delay(retryDelay(failures++));
      if (extra.lifetime.aborted || !selectThread(getState(), id).failure) return;
      void dispatch(refreshConversation(id));
    },
  });

  listen({
    actionCreator: conversationEnded,
    effect({ payload: id }, { dispatch, getState }) {
      if (selectMe(getState())?.activeConversationId === id) {
        dispatch(mePatched({ activeConversationId: null }));
      }
      void dispatch(refreshConversation(id));
    },
  });
}

function runOutbox(listen: Listen): void {
  let outbox: Outbox;

  listen({
    actionCreator: sessionStarted,
    effect(_, { dispatch, getState, extra }) {
      outbox = createOutbox({
        ...extra,
        newestSeq: (id) => newestSeq(selectThread(getState(), id)),
        onChange: (entries) => dispatch(outboxChanged(entries)),
      });
    },
  });
  listen({ actionCreator: messageWritten, effect: ({ payload }) => outbox.add(payload) });
  listen({
    actionCreator: messageDiscarded,
    effect: ({ payload }) => outbox.remove(({ clientId }) => clientId === payload),
  });
  listen({
    actionCreator: conversationDeleted,
    effect: ({ payload }) => outbox.remove(({ conversationId }) => conversationId === payload),
  });
  // A message that the server lists has arrived, even if its acknowledgement never did.
  listen({
    actionCreator: pageReceived,
    effect: ({ payload: { messages } }) =>
      outbox.remove((entry) => messages.some(({ clientId }) => clientId === entry.clientId)),
  });
}
