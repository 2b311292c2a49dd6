import pg from 'pg';
import type { Logger } from 'pino';
import type { Pool } from './dialect';

/** In milliseconds, where 0 is no limit. PostgreSQL enforces them. */
export interface TimeLimits {
  statement_timeout: number;
  lock_timeout: number;
  idle_in_transaction_session_timeout: number;
}

/** Set on each connection, whatever the server's own configuration says. */
const SESSION = {
  // The driver can read no other style of date.
  DateStyle: 'ISO',
  // The locking rules count on each statement seeing what has been committed.
  default_transaction_isolation: 'read committed',
  // Compiling a query takes some 200 ms, far more than it saves on any of ours.
  jit: 'off',
};

/** A connection that is still silent this long after PostgreSQL's own limit is dead. */
const MARGIN_MS = 2000;

/** A pool whose callers don't wait long for a query, a lock, or a database that has gone silent. */
export class PostgresPool implements Pool {
  private readonly pool: pg.Pool;
  private readonly inUse = new Set<pg.ClientBase>();
  private readonly waiting = new Set<(error: Error) => void>();
  private outage: Error | null = null;

  constructor(config: pg.ClientConfig, limits: TimeLimits, log: Logger) {
    this.pool = new pg.Pool({
      ...config,
      query_timeout: limits.statement_timeout && limits.statement_timeout + MARGIN_MS,
      // Not as start-up parameters, which a pooler refuses.
      onConnect: (client) =>
        client.query('select set_config(key, value, false) from json_each_text($1)', [
          { ...SESSION, ...limits },
        ]),
    });
    // A connection that breaks emits `error`, which would end the process if nobody listened.
    this.pool.on('connect', (client) =>
      client.on('error', (err) => log.warn({ err }, 'database connection lost')),
    );
    this.pool.on('error', () => {});
    this.pool.on('acquire', (client) => this.inUse.add(client));
    this.pool.on('release', (_error, client) => this.inUse.delete(client));
  }

  connect(): Promise<pg.PoolClient> {
    return new Promise((resolve, reject) => {
      if (this.outage) throw this.outage;
      this.pool.connect((error, client) => {
        if (!this.waiting.delete(reject)) client?.release();
        else if (client) resolve(client);
        else reject(error);
      });
      this.waiting.add(reject);
    });
  }

  /** Fails every caller, waiting or to come, until `resume`. */
  suspend(outage: Error): void {
    this.outage = outage;
    for (const reject of this.waiting) reject(outage);
    this.waiting.clear();
    for (const client of this.inUse) cut(client, outage);
  }

  resume(): void {
    this.outage = null;
  }

  end(): Promise<void> {
    return this.pool.end();
  }
}

/** Unlike `end`, this needs no answer from the other side. */
export function cut(client: pg.ClientBase, reason?: Error): void {
  (client as pg.Client).connection.stream.destroy(reason);
}
