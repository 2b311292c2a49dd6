import { SOCKET_LIMITS } from '@bottle/protocol/socket';
import { SOCKET_PROTOCOL, SOCKET_SESSION_ENDED } from '@bottle/protocol/wire';
import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer, type ServerOptions } from 'ws';
import type { Context } from '../context/context';
import { databaseScope } from '../context/transaction';
import { unpackAnswers } from '../conversations/packed-answers';
import { RecentLines } from '../conversations/recent-lines';
import type { Delivery } from '../database/bus';
import { activeSessionsAmong } from '../members/sessions';
import { inBatches } from '../platform/batches';
import { Refusal, TryLater } from '../platform/errors';
import { Connection, ExplainingSocket } from './connection';
import { Connections } from './connections';
import { admitUpgrade, refuseUpgrade } from './handshake';
import { Inbox } from './inbox';
import { createInboxServices } from './inbox-services';

const GOING_AWAY = 1001;
const TRY_AGAIN_LATER = 1013;

const SERVER_OPTIONS: ServerOptions & { closeTimeout: number } = {
  noServer: true,
  WebSocket: ExplainingSocket,
  maxPayload: SOCKET_LIMITS.frameBytes,
  closeTimeout: 1000,
  // Never the other offer, which holds the token.
  handleProtocols: (offers) => offers.has(SOCKET_PROTOCOL) && SOCKET_PROTOCOL,
};

/** The life of this node's sockets, from the handshake to the close. */
export interface Gateway {
  start(): void;
  upgrade(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void>;
  stop(): Promise<void>;
}

export function createGateway(context: Context): Gateway {
  const { bus, log, settings } = context;
  const server = new WebSocketServer(SERVER_OPTIONS);
  const connections = new Connections();
  const stillAdmitted = inBatches((ids: string[]) =>
    activeSessionsAmong(databaseScope(context), ids),
  );
  const recentLines = new RecentLines();
  const services = createInboxServices(context, recentLines);
  let probing: NodeJS.Timeout | undefined;

  async function upgrade(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    // Node leaves an upgraded stream with no listener, and an unheard error ends the process.
    stream.on('error', ignore);
    try {
      const { id, sessionId } = await admitUpgrade(context, request);
      if (!bus.isListening()) throw unavailable();
      if (settings.rateLimits && connections.of(id).length >= SOCKET_LIMITS.perMember) {
        throw new TryLater('rate_limited', 'Too many open sockets. Close one first.', 30);
      }
      server.handleUpgrade(request, stream, head, (socket) =>
        accept(new Connection(socket, stream, id, sessionId)),
      );
    } catch (err) {
      if (!(err instanceof Refusal)) log.error({ err }, 'handshake failed');
      refuseUpgrade(stream, err instanceof Refusal ? err : unavailable());
    }
  }

  function accept(connection: Connection): void {
    const { socket } = connection;
    const inbox = new Inbox(services, connection);
    socket.pause();
    // A session that ends from here on closes the socket. The check catches one that ended before.
    connections.add(connection);
    stillAdmitted([connection.sessionId]).then(
      (sessions) =>
        sessions.has(connection.sessionId)
          ? connection.begin()
          : connection.close(SOCKET_SESSION_ENDED),
      (err: unknown) => {
        log.warn({ err }, 'session not checked');
        connection.close(TRY_AGAIN_LATER);
      },
    );

    // `ws` answers a broken or oversized frame by closing with the fitting code.
    socket.on('error', ignore);
    // `ws` queues a pong for every ping by itself.
    socket.on('ping', () => connection.dropIfNotReading());
    socket.on('pong', () => connection.noteSignOfLife());
    socket.on('message', (frame: Buffer) => {
      connection.noteSignOfLife();
      inbox.receive(frame);
    });
    socket.on('close', () => connections.remove(connection));
  }

  function start(): void {
    function deliver(deliveries: Delivery[]): void {
      for (const delivery of deliveries) {
        recentLines.hear(delivery);
        connections.deliver(delivery);
      }
    }
    bus.events.on('deliveries', deliver);
    bus.events.on('packed', (packed) => deliver(unpackAnswers(packed)));
    bus.events.on('lost', () => connections.closeAll(TRY_AGAIN_LATER));

    const probe = (): void => connections.all().forEach((connection) => connection.probe());
    probing = setInterval(probe, SOCKET_LIMITS.probeMs);
  }

  async function stop(): Promise<void> {
    clearInterval(probing);
    const closed = once(server, 'close');
    server.close();
    connections.closeAll(GOING_AWAY);
    await closed;
  }

  return { start, upgrade, stop };
}

function unavailable(): Refusal {
  return new TryLater('unavailable', "The server can't take sockets just now. Try again.", 1);
}

function ignore(): void {}
