import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Listener } from './engine';
import { cut, type PostgresPool } from './postgres-pool';

const HEARTBEAT_MS = 1000;
const ANSWER_MS = 3000;
const RETRY_MS = 500;

interface Listening {
  config: pg.ClientConfig;
  channel: string;
  listener: Listener;
  pool: PostgresPool;
  log: Logger;
  signal: AbortSignal;
  onFirstAttempt(): void;
}

class NoAnswer extends Error {}

/**
 * Keeps one connection listening until `signal`, and replaces it whatever goes wrong with it. It is
 * also the first to notice that PostgreSQL has gone silent, and then fails the pool's callers.
 */
export async function keepListening(listening: Listening): Promise<void> {
  const { config, listener, log, signal } = listening;
  while (!signal.aborted) {
    const client = new pg.Client({ ...config, application_name: 'bottle listener' });
    try {
      await listenOn(client, listening);
      await inTime(client.end());
    } catch (err) {
      log.warn({ err }, 'not listening to the database');
      cut(client);
      listener.onLost();
      listening.onFirstAttempt();
      await pause(RETRY_MS, signal);
    }
  }
}

async function listenOn(client: pg.Client, listening: Listening): Promise<void> {
  const { channel, listener, pool, signal } = listening;
  // At once, and not at the next heartbeat: open sockets are already missing events.
  client.on('error', listener.onLost);
  client.on('notification', ({ payload = '' }) => listener.onPayload(payload));

  await connect(client, pool);
  await inTime(client.query(`listen ${client.escapeIdentifier(channel)}`));
  listener.onRestored();
  listening.onFirstAttempt();

  while (await pause(HEARTBEAT_MS, signal)) await inTime(client.query('select 1'));
}

/** Only when a new connection gets no answer either is the whole database taken to be down. */
async function connect(client: pg.Client, pool: PostgresPool): Promise<void> {
  try {
    await inTime(client.connect());
    pool.resume();
  } catch (error) {
    if (error instanceof NoAnswer) pool.suspend(error);
    else pool.resume();
    throw error;
  }
}

/** Counts the time in steps, so that a stall of this process isn't blamed on the database. */
function inTime<Result>(answer: Promise<Result>): Promise<Result> {
  let steps = 10;
  return new Promise((resolve, reject) => {
    const timer = setInterval(() => {
      if (--steps > 0) return;
      clearInterval(timer);
      reject(new NoAnswer(`no answer in ${ANSWER_MS / 1000} s`));
    }, ANSWER_MS / steps);
    answer.then(resolve, reject).finally(() => clearInterval(timer));
  });
}

/** Waits, and gives false if `signal` ended the wait early. */
function pause(ms: number, signal: AbortSignal): Promise<boolean> {
  return setTimeout(ms, true, { signal }).catch(() => false);
}
