import type { ServerEvent } from '@bottle/protocol/socket';
import { sql } from 'kysely';
import { EventEmitter } from 'node:events';
import type { Engine } from '../database/engine';
import type { Database } from '../database/tables';

export type Delivery =
  { to: string; event: ServerEvent } | { to: string; disconnect: { sessionId?: string } };

interface BusEvents {
  deliveries: [Delivery[]];
  /** Deliveries are being missed, so open sockets can no longer promise every event. */
  lost: [];
}

/** Carries events to every node, this one included, in commit order. */
export interface Bus {
  /** Call inside the transaction: nothing goes out unless it commits. */
  publish(db: Database, deliveries: Delivery[]): Promise<void>;
  events: EventEmitter<BusEvents>;
  isListening(): boolean;
}

const CHANNEL = 'bottle_events';
/** NOTIFY takes under 8,000 bytes. One transaction's payloads arrive together and in order. */
const PART_LENGTH = 7900;

export async function openBus(engine: Engine): Promise<Bus> {
  const events = new EventEmitter<BusEvents>();
  let listening = false;
  let received = '';

  await engine.listen(CHANNEL, {
    onPayload(payload) {
      received += payload.slice(payload.indexOf(':') + 1);
      if (!payload.startsWith('0:')) return;
      const json = Buffer.from(received, 'base64').toString();
      received = '';
      events.emit('deliveries', JSON.parse(json) as Delivery[]);
    },
    onLost() {
      listening = false;
      received = '';
      events.emit('lost');
    },
    onRestored: () => (listening = true),
  });

  return { events, publish, isListening: () => listening };
}

async function publish(db: Database, deliveries: Delivery[]): Promise<void> {
  const encoded = Buffer.from(JSON.stringify(deliveries)).toString('base64');
  const count = Math.ceil(encoded.length / PART_LENGTH);
  // Each part says how many follow, which also keeps PostgreSQL from folding equal parts into one.
  const parts = Array.from(
    { length: count },
    (_, index) => `${count - index - 1}:${encoded.substr(index * PART_LENGTH, PART_LENGTH)}`,
  );
  await sql`select pg_notify(${CHANNEL}, part) from unnest(${parts}::text[]) as part`.execute(db);
}
