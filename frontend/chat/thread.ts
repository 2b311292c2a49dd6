import type { Conversation, Message } from '@bottle/protocol/conversations';
import type { Failure } from '../errors/failure';
import type { ReadMark } from './summary';

/** What this device keeps of one conversation, beside the server's summary of it. */
export interface Thread {
  /** By `seq`. A live message can leave a gap behind it, which the next catch-up fills. */
  messages: Message[];
  /** Where the last catch-up ended. Null until there has been one. */
  checkedSeq: number | null;
  hasOlder: boolean;
  /** What the member has read that the server has yet to hear of. */
  unsentRead: ReadMark | null;
  cardSeen: boolean;
  /** Why the last catch-up failed, if it did. */
  failure: Failure | null;
}

export const EMPTY_THREAD: Thread = {
  messages: [],
  checkedSeq: null,
  hasOlder: false,
  unsentRead: null,
  cardSeen: false,
  failure: null,
};

export function mergeMessages(known: Message[], incoming: Message[]): Message[] {
  const bySeq = new Map([...known, ...incoming].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** The last message that has no missed one before it. */
export function lastUnbrokenSeq({ messages, checkedSeq }: Thread): number {
  return messages.reduce((last, { seq }) => (seq === last + 1 ? seq : last), checkedSeq ?? 0);
}

/** Whether the member's unread messages start on an older page than the thread has. */
export function lacksFirstUnread(
  { messages, hasOlder }: Thread,
  { readSeq }: Conversation,
): boolean {
  return hasOlder && (messages[0]?.seq ?? 0) > readSeq + 1;
}
