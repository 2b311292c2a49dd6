import type { Conversation } from '@bottle/protocol/conversations';
import { MESSAGE_PAGE } from '@bottle/protocol/limits';
import type { KeyValueStorage } from '../storage/storage';
import { EMPTY_THREAD, type Thread } from './thread';

export interface SavedThread {
  id: string;
  summary: Conversation | null;
  thread: Thread;
}

/** As version 0.1 saved it. Its summary lacks the fields that `upgrade` adds. */
interface FirstVersion {
  id: string;
  thread: Pick<Thread, 'messages' | 'hasOlder' | 'cardSeen'> & {
    summary: Conversation | null;
    loaded: boolean;
    readSeq: number;
  };
}

const KEY = 'conversation';

export async function readSavedThread(storage: KeyValueStorage): Promise<SavedThread | null> {
  const saved = await storage.get<SavedThread | FirstVersion>(KEY);
  return !saved || 'summary' in saved ? saved : upgrade(saved);
}

/** Only the last page is kept. */
export function saveThread(storage: KeyValueStorage, saved: SavedThread | null): Promise<void> {
  if (!saved) return storage.remove(KEY);
  const { thread } = saved;
  const messages = thread.messages.slice(-MESSAGE_PAGE);
  const hasOlder = thread.hasOlder || messages.length < thread.messages.length;
  const checkedSeq = thread.checkedSeq && Math.max(thread.checkedSeq, messages[0]?.seq ?? 0);
  return storage.set(KEY, { ...saved, thread: { ...thread, messages, hasOlder, checkedSeq } });
}

function upgrade({ id, thread }: FirstVersion): SavedThread {
  const { summary, messages, hasOlder, cardSeen, loaded, readSeq } = thread;
  const checkedSeq = loaded ? (hasOlder && messages[0]?.seq) || 0 : null;
  const lastIsMine = messages.at(-1)?.mine ?? summary?.bottleIsMine;

  return {
    id,
    thread: { ...EMPTY_THREAD, messages, hasOlder, cardSeen, checkedSeq },
    summary: summary && {
      ...summary,
      unread: messages.filter(({ seq, mine }) => !mine && seq > readSeq).length,
      myTurn: summary.state === 'active' && !lastIsMine,
      bottle: null,
      taken: false,
      closesAt: null,
      closedForSilence: false,
      closingUnseen: false,
    },
  };
}
