import type { Me } from '@bottle/protocol/me';
import { sessionStarted } from './events';
import { meApi, mePatched, refreshMe, selectMe } from './me';
import type { Listen } from './store';

const SAVED_ME = 'me';

export function meListeners(listen: Listen): void {
  // The last known member lets the app open without a connection.
  listen({
    actionCreator: sessionStarted,
    async effect(_, { dispatch, getState, extra }) {
      const value = await extra.storage.get<Me>(SAVED_ME);
      if (value && !selectMe(getState())) {
        dispatch(meApi.util.upsertQueryEntries([{ endpointName: 'me', arg: undefined, value }]));
      }
      void dispatch(meApi.endpoints.me.initiate(undefined, { forceRefetch: true }));
    },
  });
  listen({
    matcher: meApi.endpoints.me.matchFulfilled,
    effect: ({ payload }, { extra }) => extra.storage.set(SAVED_ME, payload),
  });
  listen({
    actionCreator: mePatched,
    effect({ payload }, { dispatch }) {
      dispatch(meApi.util.updateQueryData('me', undefined, (me) => ({ ...me, ...payload })));
      void dispatch(refreshMe());
    },
  });
}
