export interface ServerClock {
  /** The server's time, in milliseconds since the epoch. */
  now(): number;
  sync(serverTime: string): void;
}

/**
 * Counts on from the server's last word, so a wrong phone clock can't skew it. The monotonic clock
 * stops while a phone sleeps and the wall clock can be set back, so it takes whichever has run further.
 */
export function createServerClock(): ServerClock {
  const mark = (server: number) => ({ server, wall: Date.now(), monotonic: performance.now() });
  let last = mark(Date.now());

  return {
    now: () => last.server + Math.max(Date.now() - last.wall, performance.now() - last.monotonic),
    sync(serverTime) {
      const time = Date.parse(serverTime);
      if (!Number.isNaN(time)) last = mark(time);
    },
  };
}
