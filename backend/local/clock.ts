import type { Clock } from '../platform/clock';

export interface MovableClock extends Clock {
  /** Jumps to an instant, and runs on from there. */
  set(instant: Date): void;
}

export function movableClock(): MovableClock {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set: (instant) => (offset = instant.getTime() - Date.now()),
  };
}
