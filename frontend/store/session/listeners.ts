import { isAnyOf } from '@reduxjs/toolkit';
import { getMe } from '../../api/session';
import { appResumed, sessionStarted, socketChanged } from '../events';
import { refreshMe } from './me';
import type { Listen } from '../store';

/** A call that ends the session, such as deleting the account, gets this long to say so itself. */
const OWN_ANSWER_MS = 500;

export function sessionListeners(listen: Listen): void {
  listen({
    matcher: isAnyOf(sessionStarted, appResumed),
    effect: (_, { extra }) => extra.socket.wake(),
  });

  listen({
    actionCreator: appResumed,
    effect: (_, { extra }) => extra.signOuts.send(),
  });

  // A refusal brings the sanction up to date, and an answer means that it has been lifted.
  listen({
    actionCreator: appResumed,
    async effect(_, { getState, extra }) {
      if (!getState().session.sanction) return;
      const me = await getMe(extra.http).catch(() => null);
      if (me) await extra.account.resume({ sample: me.isSample });
    },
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
