import type { Me } from '@bottle/protocol/me';
import { isAnyOf } from '@reduxjs/toolkit';
import { appResumed, isServerEvent, sessionStarted, socketChanged } from './events';
import { loadConfig, mePatched, meReceived, refreshMe } from './session';
import type { Listen } from './store';

const SAVED_ME = 'me';

/** A call that ends the session, such as deleting the account, gets this long to say so itself. */
const OWN_ANSWER_MS = 500;

const changesMe = isAnyOf(
  sessionStarted,
  appResumed,
  mePatched,
  isServerEvent(
    'ready',
    'me.changed',
    'conversation.opened',
    'conversation.closed',
    'partner.left',
    'hold.lost',
  ),
);

export function sessionListeners(listen: Listen): void {
  listen({
    matcher: changesMe,
    effect(_, { dispatch, getState }) {
      const { token, config } = getState().session;
      if (token) void dispatch(refreshMe());
      if (!config) void dispatch(loadConfig());
    },
  });

  // The last known member lets the app open without a connection.
  listen({
    actionCreator: sessionStarted,
    async effect(_, { dispatch, getState, extra }) {
      const me = await extra.storage.get<Me>(SAVED_ME);
      if (me && !getState().session.me) dispatch(meReceived({ me, turn: 0 }));
    },
  });
  listen({
    actionCreator: meReceived,
    effect: ({ payload }, { extra }) => extra.storage.set(SAVED_ME, payload.me),
  });

  listen({
    matcher: isAnyOf(sessionStarted, appResumed),
    effect: (_, { extra }) => extra.socket.wake(),
  });

  // Neither a close code nor a refused handshake says why. `GET /me` does, and signs out if it must.
  listen({
    actionCreator: socketChanged,
    async effect({ payload: status }, { delay, dispatch, getOriginalState, extra }) {
      const refused = status === 'waiting' && getOriginalState().session.socket === 'connecting';
      if (!refused && status !== 'ended') return;
      await delay(OWN_ANSWER_MS);
      await dispatch(refreshMe());
      if (extra.socket.status() === 'ended') extra.socket.wake();
    },
  });
}
