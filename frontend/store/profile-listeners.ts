import { isServerEvent } from './events';
import { loadProfile, selectProfile } from './profile';
import type { Listen } from './store';

/** A moderator's decision on a photo is the one change that the member doesn't make themselves. */
export function profileListeners(listen: Listen): void {
  listen({
    matcher: isServerEvent('ready', 'me.changed'),
    effect(_, { dispatch, getState }) {
      if (selectProfile(getState())?.photoInReview) void dispatch(loadProfile());
    },
  });
}
