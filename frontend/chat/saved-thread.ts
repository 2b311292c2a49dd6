import type { Conversation } from '@bottle/protocol/conversations';
import { MESSAGE_PAGE } from '@bottle/protocol/limits';
import { EMPTY_THREAD, type Thread } from './thread';

export interface SavedThread {
  id: string;
  summary: Conversation | null;
  thread: Thread;
}

/** What version 0.1 kept in the thread, where later ones have `summary` and `checkedSeq`. */
interface FirstVersion {
  summary?: Conversation | null;
  loaded?: boolean;
  readSeq?: number;
}

/** Only the last page is saved. */
export function toSaved(id: string, summary: Conversation | null, thread: Thread): SavedThread {
  const messages = thread.messages.slice(-MESSAGE_PAGE);
  const hasOlder = thread.hasOlder || messages.length < thread.messages.length;
  const checkedSeq = thread.checkedSeq && Math.max(thread.checkedSeq, messages[0]?.seq ?? 0);
  return { id, summary, thread: { ...thread, messages, hasOlder, checkedSeq, failure: null } };
}

/** Fills in what earlier releases didn't save. The first answer from the server replaces it. */
export function fromSaved(saved: SavedThread & { thread: FirstVersion }): SavedThread {
  const { summary: first, loaded, readSeq = 0, ...kept } = saved.thread;
  const { messages, hasOlder, unsentRead } = kept;
  const thread = {
    ...EMPTY_THREAD,
    ...(loaded && { checkedSeq: (hasOlder && messages[0]?.seq) || 0 }),
    ...kept,
    unsentRead: unsentRead ? { seq: unsentRead.seq, news: unsentRead.news ?? null } : null,
  };
  const summary = saved.summary ?? first ?? null;
  if (!summary || summary.readSeq !== undefined) return { id: saved.id, summary, thread };

  const unread =
    summary.unread ?? messages.filter(({ seq, mine }) => !mine && seq > readSeq).length;
  const lastIsMine = messages.at(-1)?.mine ?? summary.bottleIsMine;
  const added: Partial<Conversation> = {
    unread,
    readSeq: summary.messageCount - unread,
    myTurn: summary.state === 'active' && !lastIsMine,
    news: summary.closingUnseen ? 'closed' : null,
    closesAt: null,
    offerLeaveAt: null,
    bottleLanguage: null,
  };
  return { id: saved.id, thread, summary: { ...added, ...summary, bottle: null } };
}
