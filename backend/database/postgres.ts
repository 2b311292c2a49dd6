import type pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../platform/errors';
import { preparingDialect, types } from './dialect';
import type { Engine } from './engine';
import { keepListening } from './postgres-listener';
import { WatchedPool } from './postgres-pool';

export async function openPostgres(url: string, log: Logger): Promise<Engine> {
  const config: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    types,
  };

  const pool = new WatchedPool(config, log);
  const first = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Can't reach DATABASE_URL: ${error.message || error.code}.`);
  });
  first.release();

  const closing = new AbortController();
  let listening: Promise<void> | undefined;

  return {
    dialect: preparingDialect(pool),
    // A node that can't listen yet starts all the same, and fails its health check until it can.
    listen: (channel, listener) =>
      new Promise((onFirstAttempt) => {
        const { signal } = closing;
        listening = keepListening({ config, channel, listener, pool, log, signal, onFirstAttempt });
      }),
    async close() {
      closing.abort();
      await listening;
    },
  };
}
