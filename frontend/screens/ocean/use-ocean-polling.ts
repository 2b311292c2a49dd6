import { useEffect, useRef } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { server } from '../../store/server';

const POLL_EVERY_MS = 20_000;

/** No event tells of other people's bottles, so the sea is asked about for as long as it is in view. */
export function useOceanPolling(inView: boolean): void {
  const dispatch = useAppDispatch();
  const wasAway = useRef(false);

  useEffect(() => {
    const poll = () => dispatch(server.util.invalidateTags(['Ocean']));
    if (inView && wasAway.current) poll();
    wasAway.current = !inView;
    if (!inView) return;

    const timer = setInterval(poll, POLL_EVERY_MS);
    return () => clearInterval(timer);
  }, [inView, dispatch]);
}
