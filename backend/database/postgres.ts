import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../platform/errors';
import { isThisMachine } from '../platform/this-machine';
import { preparingDialect, types } from './dialect';
import type { Engine } from './engine';
import { keepListening } from './postgres-listener';
import { PostgresPool, type TimeLimits } from './postgres-pool';

/** A call gets its answer within the 15 seconds that the app waits for one. */
const LIMITS: TimeLimits = {
  statement_timeout: 10_000,
  lock_timeout: 5_000,
  // Frees the locks of a node that froze in mid-transaction.
  idle_in_transaction_session_timeout: 30_000,
};

const NO_LIMITS: TimeLimits = {
  statement_timeout: 0,
  lock_timeout: 0,
  idle_in_transaction_session_timeout: 0,
};

export async function openPostgres(url: string, log: Logger): Promise<Engine> {
  const { config, pool } = await connect(url, log).catch((error: NodeJS.ErrnoException) => {
    const problem = error.message || String(error.code);
    const advice = /SSL|TLS|certificate/.test(problem)
      ? ' Another host needs TLS: name its CA with ?sslmode=verify-full&sslrootcert=<file>, or go without by ?sslmode=disable.'
      : '';
    throw new StartupError(`Can't reach DATABASE_URL: ${problem}.${advice}`);
  });

  const closing = new AbortController();
  let listening: Promise<void> | undefined;

  return {
    dialect: preparingDialect(pool),
    migrationDialect: preparingDialect(new PostgresPool(config, NO_LIMITS, log)),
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

async function connect(
  url: string,
  log: Logger,
): Promise<{ config: pg.ClientConfig; pool: PostgresPool }> {
  const config: pg.ClientConfig = {
    connectionString: url,
    // An `sslmode` in the URL overrides this.
    ssl: isThisMachine(new pg.Client(url).host) ? undefined : true,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    types,
  };
  const [, ownLimit = LIMITS.statement_timeout] = /[?&]statement_timeout=(\d+)/.exec(url) ?? [];
  const pool = new PostgresPool(config, { ...LIMITS, statement_timeout: Number(ownLimit) }, log);
  (await pool.connect()).release();
  return { config, pool };
}
