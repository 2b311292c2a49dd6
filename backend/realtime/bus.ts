import type { ServerEvent } from '@bottle/protocol/socket';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Engine } from '../database/engine';
import type { Database } from '../database/tables';

export type Delivery =
  { to: string; event: ServerEvent } | { to: string; disconnect: { sessionId?: string } };

/** One transaction's deliveries, or a mark that a node sends round to itself. */
type News = Delivery[] | string;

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
  /** Resolves once this node has heard everything committed so far, or can no longer hear it. */
  caughtUp(db: Database): Promise<void>;
}

const CHANNEL = 'bottle_events';
/** NOTIFY takes under 8,000 bytes. One transaction's payloads arrive together and in order. */
const PART_LENGTH = 7900;

export async function openBus(engine: Engine): Promise<Bus> {
  const events = new EventEmitter<BusEvents>();
  let listening = false;
  let received = '';
  const awaitedMarks = new Map<string, () => void>();

  await engine.listen(CHANNEL, {
    onPayload(payload) {
      received += payload.slice(payload.indexOf(':') + 1);
      if (!payload.startsWith('0:')) return;
      const json = Buffer.from(received, 'base64').toString();
      received = '';
      const news = JSON.parse(json) as News;
      if (typeof news === 'string') awaitedMarks.get(news)?.();
      else events.emit('deliveries', news);
    },
    onLost() {
      listening = false;
      received = '';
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

async function publish(db: Database, news: News): Promise<void> {
  const encoded = Buffer.from(JSON.stringify(news)).toString('base64');
  const count = Math.ceil(encoded.length / PART_LENGTH);
  // Each part says how many follow, which also keeps PostgreSQL from folding equal parts into one.
  const parts = Array.from(
    { length: count },
    (_, index) => `${count - index - 1}:${encoded.substr(index * PART_LENGTH, PART_LENGTH)}`,
  );
  await sql`select pg_notify(${CHANNEL}, part) from unnest(${parts}::text[]) as part`.execute(db);
}
