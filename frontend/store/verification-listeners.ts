import type { VerificationState } from '@bottle/protocol/me';
import { isAnyOf } from '@reduxjs/toolkit';
import { mePatched, meReceived, refreshMe, selectMe } from './session';
import type { Listen } from './store';
import { attemptEnded } from './verification';

const POLL_MS: Partial<Record<VerificationState, number>> = { pending: 1000, review: 20_000 };

/** The socket opens only after onboarding, so a decision has to be asked for. */
export function verificationListeners(listen: Listen): void {
  listen({
    matcher: isAnyOf(meReceived, mePatched, refreshMe.rejected),
    async effect(_, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      const wait = POLL_MS[selectMe(getState())?.verification ?? 'none'];
      if (wait === undefined) return;
      dispatch(attemptEnded());
      await delay(wait);
      void dispatch(refreshMe());
    },
  });
}
