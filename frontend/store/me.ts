import type { Me, ServerConfig } from '@bottle/protocol/me';
import type { Quota } from '@bottle/protocol/ocean';
import { createAction } from '@reduxjs/toolkit';
import type { Failure } from '../api/failure';
import { getConfig, getMe } from '../api/session';
import { server } from './server';
import type { AppDispatch, RootState } from './store';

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
export const mePatched = createAction<Partial<Omit<Me, 'quota'>>>('me/patched');

/** Resolves once the server has been asked afresh. An answer that was under way may be stale. */
export const refreshMe =
  () =>
  async (dispatch: AppDispatch): Promise<void> => {
    const running = dispatch(meApi.util.getRunningQueryThunk('me', undefined));
    running?.abort();
    await running;
    await dispatch(
      meApi.endpoints.me.initiate(undefined, { forceRefetch: true, subscribe: false }),
    );
  };

const selectMeQuery = meApi.endpoints.me.select();
const selectConfigQuery = meApi.endpoints.config.select();

export const selectMe = (state: RootState): Me | null => selectMeQuery(state).data ?? null;

export function selectMeFailure(state: RootState): Failure | null {
  const { error } = selectMeQuery(state);
  return error?.code ? (error as Failure) : null;
}

export const selectQuota = (state: RootState): Quota | null => selectMe(state)?.quota ?? null;

export const selectConfig = (state: RootState): ServerConfig | null =>
  selectConfigQuery(state).data ?? null;

export const selectIsLocal = (state: RootState): boolean => selectConfig(state)?.mode === 'local';
