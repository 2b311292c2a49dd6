import type { ClientFrame, ServerEvent } from '@bottle/protocol/socket';
import { SOCKET_SESSION_ENDED } from '@bottle/protocol/wire';
import { retryDelay } from './backoff';
import type { Link, Transport } from './transport';

/** `waiting` is the pause before the next try. After `ended` the server won't have this session. */
export type SocketStatus = 'idle' | 'connecting' | 'ready' | 'waiting' | 'ended';

export interface ChatSocket {
  status(): SocketStatus;
  /** False when the link isn't ready. True isn't delivery: only the server's answer is. */
  send(frame: ClientFrame): boolean;
  onEvent(listener: (event: ServerEvent) => void): () => void;
  onStatus(listener: (status: SocketStatus) => void): () => void;
  /** Connects without waiting out the backoff, or checks that the present link is alive. */
  wake(): void;
  /** Hangs up, and stays so until it is woken. */
  sleep(): void;
  /** For good: a socket belongs to one session. */
  stop(): void;
}

// Together these notice a silent link within 18 s.
const QUIET_MS = 10_000;
const ANSWER_MS = 8_000;

export function createSocket(transport: Transport, token: string | null): ChatSocket {
  const eventListeners = new Set<(event: ServerEvent) => void>();
  const statusListeners = new Set<(status: SocketStatus) => void>();
  let status: SocketStatus = 'idle';
  let link: Link | null = null;
  /** Rises with each link given up, so that its late frames are ignored. */
  let generation = 0;
  let failures = 0;
  let pinged = false;
  let stopped = false;
  /** In every status there is at most one thing to wait for. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(delay: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function become(next: SocketStatus): void {
    status = next;
    statusListeners.forEach((listener) => listener(next));
  }

  function hangUp(): void {
    generation += 1;
    clearTimeout(timer);
    link?.close();
    link = null;
  }

  function connect(): void {
    if (stopped || token === null) return;
    const mine = generation;
    after(ANSWER_MS, retryLater);
    become('connecting');
    link = transport(token, {
      onFrame: (json) => mine === generation && receive(json),
      onClose: (code) => mine === generation && closed(code),
    });
  }

  function receive(json: string): void {
    const event = JSON.parse(json) as ServerEvent;
    pinged = false;
    after(QUIET_MS, ping);
    if (event.type === 'pong') return;
    if (event.type === 'ready') {
      failures = 0;
      become('ready');
    }
    eventListeners.forEach((listener) => listener(event));
  }

  function ping(): void {
    if (pinged) return;
    pinged = true;
    after(ANSWER_MS, retryLater);
    send({ type: 'ping' });
  }

  function closed(code: number): void {
    if (code !== SOCKET_SESSION_ENDED) return retryLater();
    hangUp();
    become('ended');
  }

  function retryLater(): void {
    hangUp();
    after(retryDelay(failures++), connect);
    become('waiting');
  }

  function sleep(): void {
    hangUp();
    become('idle');
  }

  function send(frame: ClientFrame): boolean {
    if (status !== 'ready' || !link) return false;
    link.send(JSON.stringify(frame));
    return true;
  }

  return {
    status: () => status,
    send,
    onEvent(listener) {
      eventListeners.add(listener);
      return () => void eventListeners.delete(listener);
    },
    onStatus(listener) {
      statusListeners.add(listener);
      return () => void statusListeners.delete(listener);
    },
    wake() {
      if (status === 'ready') return ping();
      // A try begun on the network that was just lost would hang until its time-out.
      hangUp();
      connect();
    },
    sleep,
    stop() {
      stopped = true;
      sleep();
    },
  };
}
