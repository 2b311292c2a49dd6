import type { Me, ServerConfig } from '@bottle/protocol/me';
import type { Quota } from '@bottle/protocol/ocean';
import { createAction } from '@reduxjs/toolkit';
import type { Failure } from '../../api/failure';
import { getConfig, getMe } from '../../api/session';
import { refetch, type Refetch } from '../refetch';
import { failureOf, server } from '../server';
import type { RootState } from '../store';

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
export const mePatched = createAction<Partial<Me>>('me/patched');

export const refreshMe = (): Refetch<Me> => refetch(meApi.endpoints.me);

const selectMeQuery = meApi.endpoints.me.select();
const selectConfigQuery = meApi.endpoints.config.select();

export const selectMe = (state: RootState): Me | null => selectMeQuery(state).data ?? null;

export const selectMeFailure = (state: RootState): Failure | null =>
  failureOf(selectMeQuery(state).error);

export const selectQuota = (state: RootState): Quota | null => selectMe(state)?.quota ?? null;

export const selectConfig = (state: RootState): ServerConfig | null =>
  selectConfigQuery(state).data ?? null;

export const selectIsLocal = (state: RootState): boolean => selectConfig(state)?.mode === 'local';
