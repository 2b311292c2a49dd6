import type { ServerEvent } from '@bottle/protocol/socket';
import { sql, type RawBuilder } from 'kysely';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Engine } from './engine';
import type { Database } from './tables';

export type Delivery =
  { to: string; event: ServerEvent } | { to: string; disconnect: { sessionId?: string } };

/** Events published directly from SQL, in a compact form that the publishing topic unpacks. */
export type Packed = Record<string, unknown>;

/** One commit's events, or a marker that a node sends to itself to learn when it has caught up. */
type Broadcast = Delivery[] | Packed | string;

interface BusEvents {
  deliveries: [Delivery[]];
  packed: [Packed];
  /** Deliveries are being missed, so open sockets can no longer promise every event. */
  lost: [];
}

/** Carries events to every node, this one included, in commit order. */
export interface Bus {
  /** Call inside the transaction: nothing goes out unless it commits. */
  publish(db: Database, deliveries: Delivery[]): Promise<void>;
  events: EventEmitter<BusEvents>;
  isListening(): boolean;
  /** Resolves once this node has heard everything committed so far, or can no longer hear it. */
  caughtUp(db: Database): Promise<void>;
}

const CHANNEL = 'bottle_events';

export async function openBus(engine: Engine): Promise<Bus> {
  const events = new EventEmitter<BusEvents>();
  const awaitedMarks = new Map<string, () => void>();
  let listening = false;
  let parts: Buffer[] = [];

  await engine.listen(CHANNEL, {
    onPayload(payload) {
      parts.push(Buffer.from(payload.slice(payload.indexOf(':') + 1), 'base64'));
      if (!payload.startsWith('0:')) return;
      const broadcast = JSON.parse(Buffer.concat(parts.splice(0)).toString()) as Broadcast;
      if (typeof broadcast === 'string') awaitedMarks.get(broadcast)?.();
      else if (Array.isArray(broadcast)) events.emit('deliveries', broadcast);
      else events.emit('packed', broadcast);
    },
    onLost() {
      listening = false;
      parts = [];
      events.emit('lost');
      for (const giveUp of awaitedMarks.values()) giveUp();
    },
    onRestored: () => (listening = true),
  });

  async function caughtUp(db: Database): Promise<void> {
    if (!listening) return;
    const mark = randomUUID();
    await new Promise<void>((resolve) => {
      awaitedMarks.set(mark, resolve);
      publish(db, mark).catch(() => resolve());
    });
    awaitedMarks.delete(mark);
  }

  return { events, publish, caughtUp, isListening: () => listening };
}

/** An SQL expression that publishes this JSON text when its statement commits. */
export function publishing(json: RawBuilder<string>): RawBuilder<void> {
  return sql`notify_in_parts(${CHANNEL}, ${json})`;
}

async function publish(db: Database, broadcast: Broadcast): Promise<void> {
  await sql`select ${publishing(sql`${JSON.stringify(broadcast)}`)}`.execute(db);
}
