import type { ServerEvent } from '@bottle/protocol/socket';
import { appResumed, serverEvent } from './events';
import { OPENED_OR_CLOSED, server, TAGS, type Tag } from './server';
import type { Listen } from './store';

/** What each event of the socket makes stale. */
const STALE_AFTER: Partial<Record<ServerEvent['type'], Tag[]>> = {
  ready: [...TAGS],
  'me.changed': ['Me'],
  'hold.lost': ['Me', 'Ocean'],
  'bottles.changed': ['Me', 'OwnBottles', 'Conversation'],
  'conversation.opened': OPENED_OR_CLOSED,
  'conversation.closed': OPENED_OR_CLOSED,
};

export function serverListeners(listen: Listen): void {
  listen({
    actionCreator: serverEvent,
    effect({ payload }, { dispatch }) {
      const tags = STALE_AFTER[payload.type];
      if (tags) dispatch(server.util.invalidateTags(tags));
    },
  });
  listen({
    actionCreator: appResumed,
    effect: (_, { dispatch }) => void dispatch(server.util.invalidateTags([...TAGS])),
  });
}
