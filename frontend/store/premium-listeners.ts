import { isServerEvent } from './events';
import { loadOffer, selectOffer } from './premium';
import type { Listen } from './store';

export function premiumListeners(listen: Listen): void {
  // A purchase on another device, or the end of the paid month.
  listen({
    matcher: isServerEvent('me.changed'),
    effect(_, { dispatch, getState }) {
      if (selectOffer(getState())) void dispatch(loadOffer());
    },
  });
}
