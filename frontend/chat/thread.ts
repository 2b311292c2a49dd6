import type { Conversation, Message } from '@bottle/protocol/conversations';
import type { Failure } from '../api/failure';

/** What this device knows of one conversation. */
export interface Thread {
  summary: Conversation | null;
  /** By `seq`. A live message can leave a gap behind it, which the next catch-up fills. */
  messages: Message[];
  /** Whether `messages` began with a page from the server, and not only with live events. */
  loaded: boolean;
  hasOlder: boolean;
  /** The last message that has been on screen. */
  readSeq: number;
  revealExplained: boolean;
  cardSeen: boolean;
  /** Rises with each refresh and each live change of state, so that a slow answer can't undo it. */
  revision: number;
  failure: Failure | null;
}

export const EMPTY_THREAD: Thread = {
  summary: null,
  messages: [],
  loaded: false,
  hasOlder: false,
  readSeq: 0,
  revealExplained: false,
  cardSeen: false,
  revision: 0,
  failure: null,
};

export function partnerName({ card, alias }: Conversation): string {
  return card?.firstName ?? alias;
}

export function mergeMessages(known: Message[], incoming: Message[]): Message[] {
  const bySeq = new Map([...known, ...incoming].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** Where a catch-up starts: the last message before the first gap. */
export function lastUnbrokenSeq({ messages, hasOlder }: Thread): number {
  if (!hasOlder && messages[0]?.seq !== 1) return 0;
  return messages.find(({ seq }, index) => messages[index + 1]?.seq !== seq + 1)?.seq ?? 0;
}

/** The server numbers accepted messages from 1, so its count is also the newest `seq`. */
export function newestSeq({ summary, messages }: Thread): number {
  return Math.max(summary?.messageCount ?? 0, messages.at(-1)?.seq ?? 0);
}

export function countUnread(thread: Thread): number {
  if (!thread.loaded) return 0;
  const mine = thread.messages.filter(({ seq, mine }) => mine && seq > thread.readSeq);
  return newestSeq(thread) - thread.readSeq - mine.length;
}
