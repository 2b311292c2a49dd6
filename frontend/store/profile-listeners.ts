import { isAnyOf } from '@reduxjs/toolkit';
import { loadProfile, selectProfile } from './profile';
import type { Listen } from './store';

const REVIEW_POLL_MS = 20_000;

/** A photo may wait for a moderator during set-up, when there is no socket to bring the news. */
export function profileListeners(listen: Listen): void {
  listen({
    matcher: isAnyOf(loadProfile.fulfilled, loadProfile.rejected),
    async effect(_, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      if (!selectProfile(getState())?.photoInReview) return;
      await delay(REVIEW_POLL_MS);
      void dispatch(loadProfile());
    },
  });
}
