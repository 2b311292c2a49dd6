import { useEffect, useRef } from 'react';
import { oceanApi } from '../../store/ocean-queries';

const POLL_EVERY_MS = 20_000;

/** No event tells of other people's bottles, so the sea is asked about for as long as it is in view. */
export function useOceanPolling(inView: boolean): void {
  const { refetch } = oceanApi.endpoints.ocean.useQuerySubscription(undefined, {
    pollingInterval: inView ? POLL_EVERY_MS : 0,
  });
  const wasAway = useRef(false);

  useEffect(() => {
    if (inView && wasAway.current) void refetch();
    wasAway.current = !inView;
  }, [inView, refetch]);
}
