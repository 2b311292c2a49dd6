import { isAnyOf } from '@reduxjs/toolkit';
import { i18n } from '../i18n/i18n';
import { appResumed, isServerEvent, sessionStarted } from './events';
import { refreshMe, selectMe } from './me';
import { oceanRestored, ownBottlesReceived, type Draft } from './ocean';
import {
  findBottle,
  loadOwnBottles,
  lookAtOcean,
  openBottle,
  returnBottle,
  throwDraft,
} from './ocean-requests';
import type { Listen } from './store';
import { toastShown } from './toast';

const SAVED_DRAFT = 'ocean.draft';
const SAVED_INTRODUCED = 'ocean.introduced';

export function oceanListeners(listen: Listen): void {
  rememberOcean(listen);

  const reconnected = isAnyOf(appResumed, isServerEvent('ready'));

  listen({
    predicate: (action, state) => reconnected(action) && selectMe(state)?.onboarding === 'complete',
    effect(_, { dispatch }) {
      void dispatch(lookAtOcean());
      void dispatch(loadOwnBottles());
    },
  });

  listen({
    matcher: isAnyOf(
      throwDraft.settled,
      isServerEvent('bottles.changed', 'conversation.opened', 'conversation.closed'),
    ),
    effect: (_, { dispatch }) => void dispatch(loadOwnBottles()),
  });

  // A refusal means that the app's picture was stale, and a lost answer that it may be.
  listen({
    matcher: isAnyOf(
      throwDraft.settled,
      findBottle.rejected,
      openBottle.rejected,
      returnBottle.rejected,
    ),
    effect: (_, { dispatch }) => void dispatch(refreshMe()),
  });

  listen({
    actionCreator: ownBottlesReceived,
    effect(_, { dispatch, getState, getOriginalState }) {
      const before = getOriginalState().ocean.own;
      const bottles = getState().ocean.own;
      if (!before || !bottles) return;
      const stateOf = (id: string) => before.find((bottle) => bottle.id === id)?.state;

      if (bottles.some(({ id }) => !stateOf(id))) void dispatch(refreshMe());
      if (bottles.some(({ id, state }) => state === 'opened' && stateOf(id) === 'drifting')) {
        dispatch(toastShown(i18n.t('ocean:answered')));
      }
    },
  });
}

function rememberOcean(listen: Listen): void {
  listen({
    actionCreator: sessionStarted,
    async effect(_, { dispatch, extra: { storage } }) {
      const [draft, introduced] = await Promise.all([
        storage.get<Draft>(SAVED_DRAFT),
        storage.get<boolean>(SAVED_INTRODUCED),
      ]);
      dispatch(oceanRestored({ draft, firstVisit: !introduced }));
    },
  });

  listen({
    predicate: (_, state, before) => state.ocean.draft !== before.ocean.draft,
    effect: (_, { getState, extra }) => extra.storage.set(SAVED_DRAFT, getState().ocean.draft),
  });

  listen({
    predicate: (_, state, before) => before.ocean.firstVisit && !state.ocean.firstVisit,
    effect: (_, { extra }) => extra.storage.set(SAVED_INTRODUCED, true),
  });
}
