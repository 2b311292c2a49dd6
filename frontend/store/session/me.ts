import { FREE_PLAN } from '@bottle/protocol/limits';
import type { Me, ServerConfig } from '@bottle/protocol/me';
import type { Quota } from '@bottle/protocol/ocean';
import type { Failure } from '../../errors/failure';
import { getConfig, getMe } from '../../api/session';
import { followQuery } from '../follow-query';
import { refetch, type Refetch } from '../refetch';
import { failureOf, server } from '../server';
import type { Tools } from '../services';
import type { AppDispatch, RootState } from '../store';

export const meApi = server.injectEndpoints({
  endpoints: (build) => ({
    me: build.query<Me, void>({ query: () => getMe, providesTags: ['Me'] }),
    config: build.query<ServerConfig, void>({
      query: () => getConfig,
      // Asked again only until it has been answered.
      providesTags: (config) => (config ? [] : ['Config']),
    }),
  }),
});

/** Applies what an answer has just made certain, ahead of the refetch that follows. */
export const mePatched =
  (changes: Partial<Me>) =>
  (dispatch: AppDispatch): void => {
    dispatch(meApi.util.updateQueryData('me', undefined, (me) => ({ ...me, ...changes })));
    void dispatch(refreshMe());
  };

export const refreshMe = (): Refetch<Me> => refetch(meApi.endpoints.me);

const selectMeQuery = meApi.endpoints.me.select();
const selectConfigQuery = meApi.endpoints.config.select();

export const selectMe = (state: RootState): Me | null => selectMeQuery(state).data ?? null;

export const selectHasJoined = (state: RootState): boolean =>
  selectMe(state)?.onboarding === 'complete';

export const selectMeFailure = (state: RootState): Failure | null =>
  failureOf(selectMeQuery(state).error);

export const selectQuota = (state: RootState): Quota | null => selectMe(state)?.quota ?? null;

export const selectConfig = (state: RootState): ServerConfig | null =>
  selectConfigQuery(state).data ?? null;

export const selectIsLocal = (state: RootState): boolean => selectConfig(state)?.mode === 'local';

export function followMe(tools: Tools): void {
  void followQuery(tools, meApi.endpoints.me, {
    saveAs: 'me',
    upgrade,
    staleAt: ({ quota, heldBottle }) => [
      quota.pickupsRefillAt,
      quota.bottlesRefillAt,
      heldBottle?.heldUntil,
    ],
  });
}

function upgrade(saved: Me): Me {
  const { quota, heldBottle, endedHold = null, watching = false } = saved;
  return {
    ...saved,
    quota: { ...quota, findsLeft: quota.findsLeft ?? FREE_PLAN.findsPerDay },
    heldBottle: heldBottle && { ...heldBottle, seenBefore: heldBottle.seenBefore ?? false },
    endedHold,
    watching,
  };
}
