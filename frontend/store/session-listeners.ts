import { isAnyOf } from '@reduxjs/toolkit';
import { appResumed, sessionStarted, socketChanged } from './events';
import { refreshMe } from './me';
import type { Listen } from './store';

/** A call that ends the session, such as deleting the account, gets this long to say so itself. */
const OWN_ANSWER_MS = 500;

export function sessionListeners(listen: Listen): void {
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
