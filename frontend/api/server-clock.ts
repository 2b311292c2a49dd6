export interface ServerClock {
  /** The server's time, in milliseconds since the epoch. */
  now(): number;
  sync(serverTime: string): void;
}

/** Runs on the monotonic clock from the server's last word, so a wrong phone clock can't skew it. */
export function createServerClock(): ServerClock {
  let offset = Date.now() - performance.now();

  return {
    now: () => performance.now() + offset,
    sync(serverTime) {
      const time = Date.parse(serverTime);
      if (!Number.isNaN(time)) offset = time - performance.now();
    },
  };
}
