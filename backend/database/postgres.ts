import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../platform/errors';
import { preparingDialect, types } from './dialect';
import type { Engine, Listener } from './engine';

const RELISTEN_MS = 500;

export async function openPostgres(url: string, log: Logger): Promise<Engine> {
  const config: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    types,
  };

  // A connection that breaks emits `error`, which would end the process if nobody listened.
  const noteBreak = (err: Error): void => log.warn({ err }, 'database connection lost');
  // Compiling a query takes some 200 ms, far more than it saves on any of ours.
  const pool = new pg.Pool({ ...config, onConnect: (client) => client.query('set jit = off') });
  pool.on('connect', (client) => client.on('error', noteBreak));
  pool.on('error', () => {});
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Can't reach DATABASE_URL: ${error.message || error.code}.`);
  });

  let listening: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen(channel: string, listener: Listener): Promise<void> {
    const client = (listening = new pg.Client(config));
    client.on('error', noteBreak);
    client.on('notification', ({ payload = '' }) => listener.onPayload(payload));
    client.once('end', () => {
      if (closed) return;
      listener.onLost();
      // A failed attempt ends its client too, and so schedules the next one.
      retry = setTimeout(() => listen(channel, listener).catch(noteBreak), RELISTEN_MS);
    });
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    listener.onRestored();
  }

  return {
    dialect: preparingDialect(pool),
    listen,
    async close() {
      closed = true;
      clearTimeout(retry);
      await listening?.end();
    },
  };
}
