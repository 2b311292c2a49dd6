import type { OceanView, OwnBottle, OwnBottles } from '@bottle/protocol/ocean';
import type { Failure } from '../../errors/failure';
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

/** An answer older than this, as after a night in the background, says nothing about the sea now. */
const FRESH_FOR_MS = 60_000;

/** Whether the app holds only a saved or an old view of the ocean, and is waiting for a new one. */
export function selectIsLooking(state: RootState): boolean {
  const { isLoading, startedTimeStamp = 0, fulfilledTimeStamp = 0 } = selectOceanQuery(state);
  return !state.ocean.looked || (isLoading && startedTimeStamp - fulfilledTimeStamp > FRESH_FOR_MS);
}

export const selectOceanFailure = (state: RootState): Failure | null =>
  failureOf(selectOceanQuery(state).error);

/** Newest first. */
export const selectOwnBottles = (state: RootState): OwnBottle[] | null =>
  selectOwnBottlesQuery(state).data?.bottles ?? null;
