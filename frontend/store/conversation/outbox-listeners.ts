import { randomUUID } from 'expo-crypto';
import { createOutbox, type Outbox } from '../../chat/outbox';
import {
  conversationDeleted,
  messageDiscarded,
  messageWritten,
  outboxChanged,
  pageReceived,
} from './slice';
import { selectSummary } from './queries';
import { sessionStarted } from '../events';
import type { Listen } from '../store';

export function outboxListeners(listen: Listen): void {
  let outbox: Outbox;

  listen({
    actionCreator: sessionStarted,
    effect(_, { dispatch, getState, extra }) {
      outbox = createOutbox({
        ...extra,
        newestSeq: (id) => selectSummary(getState(), id)?.messageCount ?? 0,
        onChange: (entries) => dispatch(outboxChanged(entries)),
      });
    },
  });
  listen({
    actionCreator: messageWritten,
    effect({ payload }, { extra }) {
      const writtenAt = new Date(extra.clock.now()).toISOString();
      outbox.add({ ...payload, clientId: randomUUID(), writtenAt });
    },
  });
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
