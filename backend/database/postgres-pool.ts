import pg from 'pg';
import type { Logger } from 'pino';
import type { Pool } from './dialect';

/** Heartbeats in a row at which PostgreSQL wasn't working on a query that it hasn't answered. */
const BEATS_UNTIL_STUCK = 4;

/**
 * A pool whose callers don't wait for a database that has stopped answering. There is no limit on
 * a query's time, so a migration or a bulk load lasts as long as PostgreSQL is working on it.
 */
export class WatchedPool implements Pool {
  private readonly pool: pg.Pool;
  private readonly processIds = new WeakMap<pg.ClientBase, number | undefined>();
  private readonly queries = new Set<{ client: pg.ClientBase; idleBeats: number }>();
  private readonly waiting = new Set<(error: Error) => void>();
  private outage: Error | null = null;

  constructor(config: pg.ClientConfig, log: Logger) {
    this.pool = new pg.Pool({ ...config, onConnect: (client) => this.prepare(client) });
    // A connection that breaks emits `error`, which would end the process if nobody listened.
    this.pool.on('connect', (client) =>
      client.on('error', (err) => log.warn({ err }, 'database connection lost')),
    );
    this.pool.on('error', () => {});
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

  watch<Result>(client: pg.ClientBase, answer: Promise<Result>): Promise<Result> {
    const query = { client, idleBeats: 0 };
    this.queries.add(query);
    return answer.finally(() => this.queries.delete(query));
  }

  /** Asks over another connection which queries are being worked on, and fails those that aren't. */
  async failStuckQueries(witness: pg.Client): Promise<void> {
    const queries = [...this.queries];
    const { rows } = await witness.query<{ pid: number }>(
      `select pid from unnest($1::int[]) as asked, pg_stat_get_activity(asked)
       where state not like 'idle%'`,
      [queries.flatMap(({ client }) => this.processIds.get(client) ?? [])],
    );
    for (const query of queries.filter((unanswered) => this.queries.has(unanswered))) {
      const isWorkedOn = rows.some(({ pid }) => pid === this.processIds.get(query.client));
      query.idleBeats = isWorkedOn ? 0 : query.idleBeats + 1;
      if (query.idleBeats >= BEATS_UNTIL_STUCK) cut(query.client, new Error('a query got lost'));
    }
  }

  /** Fails every caller, waiting or to come, until `resume`. */
  suspend(outage: Error): void {
    this.outage = outage;
    for (const reject of this.waiting) reject(outage);
    this.waiting.clear();
    for (const { client } of this.queries) cut(client, outage);
  }

  resume(): void {
    this.outage = null;
  }

  end(): Promise<void> {
    return this.pool.end();
  }

  private async prepare(client: pg.ClientBase): Promise<void> {
    // Compiling a query takes some 200 ms, far more than it saves on any of ours.
    const setUp = `select set_config('jit', 'off', false), pg_backend_pid() as pid`;
    const { rows } = await this.watch(client, client.query<{ pid: number }>(setUp));
    this.processIds.set(client, rows[0]?.pid);
  }
}

/** Unlike `end`, this needs no answer from the other side. */
export function cut(client: pg.ClientBase, reason?: Error): void {
  (client as pg.Client).connection.stream.destroy(reason);
}
