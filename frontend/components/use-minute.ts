import { useSyncExternalStore } from 'react';
import { useServerClock } from '../store/hooks';
import { MINUTE, SELDOM } from './time-left';

/** The server's time, to the minute. Its component renders again as that changes. */
export function useMinute(): number {
  const clock = useServerClock();
  return useSyncExternalStore(SELDOM, () => Math.floor(clock.now() / MINUTE) * MINUTE);
}
