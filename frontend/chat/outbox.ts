import type { ErrorCode } from '@bottle/protocol/errors';
import type { ServerEvent } from '@bottle/protocol/socket';
import type { Failure } from '../errors/failure';
import type { KeyValueStorage } from '../storage/storage';
import { retryDelay } from './backoff';
import type { ChatSocket } from './socket';
import { createTimer } from './timer';

export interface Written {
  conversationId: string;
  clientId: string;
  text: string;
  writtenAt: string;
}

export type Outgoing = Written &
  (
    | { state: 'sending' }
    /** It keeps its place in the conversation: after the message numbered `afterSeq`. */
    | { state: 'refused'; refusal: Failure; afterSeq: number }
  );

export interface Outbox {
  add(message: Written): void;
  remove(unwanted: (entry: Outgoing) => boolean): void;
}

interface OutboxSettings {
  socket: ChatSocket;
  storage: KeyValueStorage;
  lifetime: AbortSignal;
  newestSeq(conversationId: string): number;
  onChange(entries: Outgoing[]): void;
}

const SAVED_OUTBOX = 'outbox';
const ANSWER_MS = 5_000;
const PASSING_REFUSALS: ErrorCode[] = ['rate_limited', 'unavailable'];

/**
 * Keeps each message on the device until the server has answered it. Only the oldest is ever on
 * the wire, so that a retry can't be overtaken; its `clientId` makes the retry harmless.
 */
export function createOutbox(settings: OutboxSettings): Outbox {
  const { socket, storage, lifetime, newestSeq, onChange } = settings;
  let entries: Outgoing[] = [];
  let restored = false;
  /** The message on the wire or waiting out its backoff, and how often it has failed. */
  let attempt: { clientId: string; failures: number } | null = null;
  const timer = createTimer(lifetime);

  const readSaved = async () => (await storage.get<Outgoing[]>(SAVED_OUTBOX)) ?? [];

  let disk = readSaved()
    .then((saved) => void (entries = [...saved, ...entries]))
    .catch(console.error)
    .then(() => {
      restored = true;
      onChange(entries);
      sendOldest();
    });

  function change(edit: (list: Outgoing[]) => Outgoing[]): void {
    entries = edit(entries);
    // Applied to what is saved, not copied over it: another browser window may have written too.
    disk = disk
      .then(async () => storage.set(SAVED_OUTBOX, edit(await readSaved())))
      .catch(console.error);
    onChange(entries);
    if (oldest()?.clientId !== attempt?.clientId) sendOldest();
  }

  const oldest = () => entries.find(({ state }) => state === 'sending');

  function sendOldest(failures = 0): void {
    timer.clear();
    attempt = null;
    const entry = oldest();
    if (!restored || !entry || lifetime.aborted) return;

    const { conversationId, clientId, text } = entry;
    if (!socket.send({ type: 'message.send', conversationId, clientId, text })) return;
    attempt = { clientId, failures };
    retryAfter(ANSWER_MS, failures);
  }

  function retryAfter(wait: number, failures: number): void {
    timer.set(wait + retryDelay(failures), () => sendOldest(failures + 1));
  }

  function remove(unwanted: (entry: Outgoing) => boolean): void {
    if (entries.some(unwanted)) change((list) => list.filter((entry) => !unwanted(entry)));
  }

  function receive(event: ServerEvent): void {
    if (event.type === 'ready') sendOldest();
    if (event.type === 'message.accepted') remove((entry) => entry.clientId === event.clientId);
    if (event.type !== 'message.rejected') return;

    const { type: _type, conversationId, clientId, ...refusal } = event;
    if (PASSING_REFUSALS.includes(refusal.code)) {
      if (attempt?.clientId === clientId) retryAfter(0, attempt.failures);
      return;
    }
    const verdict = { state: 'refused', refusal, afterSeq: newestSeq(conversationId) } as const;
    change((list) =>
      list.map((entry) =>
        entry.clientId === clientId && entry.state === 'sending' ? { ...entry, ...verdict } : entry,
      ),
    );
  }

  socket.onEvent(receive);

  return {
    add: (message) => change((list) => [...list, { ...message, state: 'sending' }]),
    remove,
  };
}
