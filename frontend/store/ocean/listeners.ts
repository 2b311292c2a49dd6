import { isAnyOf } from '@reduxjs/toolkit';
import { i18n } from '../../i18n/i18n';
import { sessionStarted } from '../events';
import { selectMe } from '../session/me';
import { draftChangedElsewhere, oceanRestored, type Draft, type SavedOcean } from './slice';
import { oceanApi, selectOwnBottles } from './queries';
import { refetchWhenDue } from '../refetch-timers';
import { keepOnDevice } from '../saved-query';
import type { Listen, RootState } from '../store';
import { toastShown } from '../toast';

export function oceanListeners(listen: Listen): void {
  const { ocean, ownBottles } = oceanApi.endpoints;
  const allowed = (state: RootState) => selectMe(state)?.onboarding === 'complete';

  rememberOcean(listen);
  keepOnDevice(listen, ocean, { key: 'ocean.view', allowed });
  keepOnDevice(listen, ownBottles, { key: 'ocean.own', allowed });
  refetchWhenDue(listen, ocean);
  refetchWhenDue(listen, ownBottles, ({ bottles }) =>
    bottles.filter(({ state }) => state === 'drifting').map(({ expiresAt }) => expiresAt),
  );

  listen({
    matcher: ownBottles.matchFulfilled,
    effect({ payload: { bottles } }, { dispatch, getOriginalState }) {
      const before = selectOwnBottles(getOriginalState());
      const wasDrifting = (id: string) =>
        before?.find((bottle) => bottle.id === id)?.state === 'drifting';
      if (!bottles.some(({ id, state }) => state === 'opened' && wasDrifting(id))) return;
      dispatch(toastShown(i18n.t('ocean:opened')));
    },
  });
}

const comesFromStorage = isAnyOf(oceanRestored, draftChangedElsewhere);

function rememberOcean(listen: Listen): void {
  listen({
    actionCreator: sessionStarted,
    async effect(_, { dispatch, extra }) {
      // Else a second window would still offer to throw a text that has left.
      const adopt = (draft: Draft) => dispatch(draftChangedElsewhere(draft));
      extra.storage.follow('ocean.draft', adopt, extra.lifetime);

      const read = <Key extends keyof SavedOcean>(key: Key) =>
        extra.storage.get<SavedOcean[Key]>(`ocean.${key}`).catch(() => null);
      const [draft, introduced, endingSeen] = await Promise.all([
        read('draft'),
        read('introduced'),
        read('endingSeen'),
      ]);
      dispatch(
        oceanRestored({
          draft: draft ?? { text: '', attempt: null },
          introduced: introduced ?? false,
          endingSeen,
        }),
      );
    },
  });

  for (const key of ['draft', 'introduced', 'endingSeen'] as const) {
    listen({
      predicate: (action, state, before) =>
        state.ocean[key] !== before.ocean[key] && !comesFromStorage(action),
      effect: (_, { getState, extra }) => extra.storage.set(`ocean.${key}`, getState().ocean[key]),
    });
  }
}
