import { isAnyOf } from '@reduxjs/toolkit';
import { meApi, mePatched, refreshMe, selectMe } from './me';
import type { Listen } from './store';
import { attemptEnded } from './verification';

const POLL_MS = 2000;

/** The socket brings the decision. Asking as well keeps a member whose socket is down moving. */
export function verificationListeners(listen: Listen): void {
  listen({
    matcher: isAnyOf(
      meApi.endpoints.me.matchFulfilled,
      meApi.endpoints.me.matchRejected,
      mePatched,
    ),
    async effect(_, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      if (selectMe(getState())?.verification !== 'pending') return;
      dispatch(attemptEnded());
      await delay(POLL_MS);
      void dispatch(refreshMe());
    },
  });
}
