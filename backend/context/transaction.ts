import type { ServerEvent } from '@bottle/protocol/socket';
import type { Transaction } from 'kysely';
import type { Delivery } from '../database/bus';
import type { Database, Tables } from '../database/tables';
import type { Context } from './context';

/** A database handle and the instant that every rule judges by. */
export interface Scope {
  db: Database;
  now: Date;
}

/**
 * One transaction. Use only its `db`: the embedded database has a single connection, so a query
 * on `context.db` from in here waits for ever.
 *
 * To stay free of deadlocks, lock members first, then conversations, bottles and quotas, and rows
 * of one table in id order.
 */
export interface Tx extends Scope {
  db: Transaction<Tables>;
  context: Omit<Context, 'db'>;
  /** Sends an event to every socket of a member, on any node, if and when this commits. */
  tell(memberId: string, event: ServerEvent): void;
  /** Closes a member's sockets, or those of one session, if and when this commits. */
  disconnect(memberId: string, sessionId?: string): void;
  afterCommit(effect: () => void): void;
}

const DEADLOCK = '40P01';
const ATTEMPTS = 3;

export function databaseScope(context: Context): Scope {
  return { db: context.db, now: context.clock.now() };
}

/** Runs `work` atomically. It may run again after a deadlock, so it has no other side effects. */
export async function transact<T>(context: Context, work: (tx: Tx) => Promise<T>): Promise<T> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await runOnce(context, work);
    } catch (error) {
      if ((error as { code?: string }).code !== DEADLOCK || attempt === ATTEMPTS) throw error;
      context.log.warn('deadlock, trying again');
    }
  }
}

async function runOnce<T>(context: Context, work: (tx: Tx) => Promise<T>): Promise<T> {
  const events: Delivery[] = [];
  const disconnects: Delivery[] = [];
  const effects: (() => void)[] = [];

  const result = await context.db.transaction().execute(async (db) => {
    const value = await work({
      db,
      now: context.clock.now(),
      context,
      tell: (to, event) => events.push({ to, event }),
      disconnect: (to, sessionId) => disconnects.push({ to, disconnect: { sessionId } }),
      afterCommit: (effect) => effects.push(effect),
    });
    // A socket hears why before it is closed.
    const deliveries = [...events, ...disconnects];
    if (deliveries.length > 0) await context.bus.publish(db, deliveries);
    return value;
  });

  for (const effect of effects) effect();
  return result;
}
