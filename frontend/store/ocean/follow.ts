import { i18n } from '../../i18n/i18n';
import { followQuery } from '../follow-query';
import { saveOnDevice } from '../save-on-device';
import type { Tools } from '../services';
import { selectHasJoined } from '../session/me';
import { toastShown } from '../toast';
import { onChange } from '../watch';
import { oceanApi, selectOwnBottles } from './queries';
import { draftChangedElsewhere, draftRestored, endingShown, introRestored } from './slice';

export function followOcean(tools: Tools): void {
  const { dispatch } = tools;
  const { ocean, ownBottles } = oceanApi.endpoints;

  void followQuery(tools, ocean, { saveAs: 'ocean.view', from: selectHasJoined });
  void followQuery(tools, ownBottles, {
    saveAs: 'ocean.own',
    from: selectHasJoined,
    staleAt: ({ bottles }) =>
      bottles.filter(({ state }) => state === 'drifting').map(({ expiresAt }) => expiresAt),
  });

  void saveOnDevice(tools, 'ocean.draft', {
    select: (state) => state.ocean.draft,
    restore: (draft) => draft && dispatch(draftRestored(draft)),
    // Else a second window would still offer to throw a text that has left.
    adopt: (draft) => dispatch(draftChangedElsewhere(draft)),
  });
  void saveOnDevice(tools, 'ocean.introduced', {
    select: (state) => state.ocean.introduced,
    restore: (introduced) => dispatch(introRestored(introduced ?? false)),
  });
  void saveOnDevice(tools, 'ocean.endingSeen', {
    select: (state) => state.ocean.endingSeen,
    restore: (foundAt) => foundAt && dispatch(endingShown(foundAt)),
  });

  onChange(tools, selectOwnBottles, (bottles, before) => {
    const wasDrifting = (id: string) =>
      before?.find((bottle) => bottle.id === id)?.state === 'drifting';
    if (bottles?.some(({ id, state }) => state === 'opened' && wasDrifting(id))) {
      dispatch(toastShown(i18n.t('ocean:opened')));
    }
  });
}
