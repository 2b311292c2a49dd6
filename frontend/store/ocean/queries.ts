import type { OceanView, OwnBottle, OwnBottles } from '@bottle/protocol/ocean';
import type { Failure } from '../../api/failure';
import { getOcean, getOwnBottles } from '../../api/ocean';
import { failureOf, server } from '../server';
import type { RootState } from '../store';

export const oceanApi = server.injectEndpoints({
  endpoints: (build) => ({
    ocean: build.query<OceanView, void>({ query: () => getOcean, providesTags: ['Ocean'] }),
    ownBottles: build.query<OwnBottles, void>({
      query: () => getOwnBottles,
      providesTags: ['OwnBottles'],
    }),
  }),
});

export const { useOwnBottlesQuery } = oceanApi;

const selectOceanQuery = oceanApi.endpoints.ocean.select();
const selectOwnBottlesQuery = oceanApi.endpoints.ownBottles.select();

export const selectOcean = (state: RootState): OceanView | null =>
  selectOceanQuery(state).data ?? null;

export const selectOceanFailure = (state: RootState): Failure | null =>
  failureOf(selectOceanQuery(state).error);

/** Newest first. */
export const selectOwnBottles = (state: RootState): OwnBottle[] | null =>
  selectOwnBottlesQuery(state).data?.bottles ?? null;
