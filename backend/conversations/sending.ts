import { SOCKET_LIMITS } from '@bottle/protocol/socket';
import { setTimeout } from 'node:timers/promises';
import type { Context } from '../context/context';
import { databaseScope } from '../context/transaction';
import { inBatches } from '../platform/batches';
import { hasConsequences, screenText, type Screening } from '../trust/screening';
import { seenByWriter, withLine, type Line, type RecentLines } from './recent-lines';
import { storeMessages, type NewMessage } from './store-messages';
import { submitSuspect } from './suspect-messages';
import { conversationBusy, transactInTurn } from './turns';

export type SentMessage = Pick<NewMessage, 'conversationId' | 'clientId' | 'text'>;

/**
 * Checks, stores and answers the first of one member's messages, and as many after it as can share
 * its commit. Gives their number.
 */
export type SendNext = (senderId: string, queue: SentMessage[]) => Promise<number>;

interface ScreenedMessage extends NewMessage {
  screening: Screening;
  /** It was checked with lines that were read from the database after it arrived. */
  hasFreshLines: boolean;
}

const UNIQUE_VIOLATION = '23505';
const LONGEST_PAUSE_MS = 250;

export function createSender(context: Context, recent: RecentLines): SendNext {
  const storeTogether = inBatches((batch: ScreenedMessage[]) => storeBatch(context, recent, batch));

  /** False if the messages were deferred. */
  async function store(run: ScreenedMessage[]): Promise<boolean> {
    const [first] = run;
    if (!first) return true;
    if (!hasConsequences(first.screening)) {
      return !(await storeTogether(run)).some((deferred) => isSameSide(deferred, first));
    }
    // Cached lines may be incomplete, so they are read again before anyone is charged or suspended.
    if (!first.hasFreshLines) return false;
    const isAnswered = await despiteRacingRepeat(() =>
      transactInTurn(context, first.senderId, (tx) => submitSuspect(tx, first, first.screening)),
    );
    // The next message must be read with this one, which the bus may not have announced yet.
    recent.forget(first.conversationId);
    return isAnswered;
  }

  return async (senderId, queue) => {
    const conversationId = queue[0]?.conversationId ?? '';
    const giveUpAt = performance.now() + SOCKET_LIMITS.lockedMs;
    for (let attempt = 0; ; attempt += 1) {
      const hasFreshLines = attempt > 0 || !recent.get(conversationId);
      const lines = hasFreshLines
        ? await recent.read(databaseScope(context), conversationId)
        : recent.get(conversationId);
      const run = screenRun({ senderId, hasFreshLines }, queue, lines ?? [], context.clock.now());
      if (await store(run)) return run.length;
      if (!hasFreshLines) continue;

      // The conversation is locked. Waiting here holds up no batch and takes no connection.
      if (performance.now() > giveUpAt) {
        context.log.warn({ conversationId }, 'conversation stays locked');
        throw conversationBusy();
      }
      await setTimeout(Math.min(2 ** attempt, LONGEST_PAUSE_MS));
    }
  };
}

/** The harmless messages to one conversation at the head of the queue, or else its first alone. */
function screenRun(
  { senderId, hasFreshLines }: Pick<ScreenedMessage, 'senderId' | 'hasFreshLines'>,
  queue: SentMessage[],
  lines: Omit<Line, 'seq'>[],
  now: Date,
): ScreenedMessage[] {
  const run: ScreenedMessage[] = [];
  for (const { conversationId, clientId, text } of queue) {
    if (conversationId !== queue[0]?.conversationId) break;
    const writing = { authorId: senderId, source: 'message', conversationId, text } as const;
    const screening = screenText(writing, now, seenByWriter(lines, senderId));
    const message = {
      senderId,
      conversationId,
      clientId,
      text,
      contact: screening.contact,
      breaksRules: false,
      screening,
      hasFreshLines,
    };
    if (hasConsequences(screening)) return run.length > 0 ? run : [message];

    run.push(message);
    const isRepeat = lines.some((line) => line.clientId === clientId && line.senderId === senderId);
    if (!isRepeat && !message.contact) lines = withLine(lines, message);
  }
  return run;
}

/**
 * Commits the harmless messages of any members at once, and gives those that were deferred. All of
 * a conversation's messages expect the same count, so none is stored ahead of a deferred one.
 */
async function storeBatch(
  context: Context,
  recent: RecentLines,
  batch: ScreenedMessage[],
): Promise<ScreenedMessage[]> {
  // Whatever was stored after fresh lines were read came too late for the writer to have seen it.
  const fresh = new Set(batch.flatMap((each) => (each.hasFreshLines ? each.conversationId : [])));
  for (const message of batch) {
    if (fresh.has(message.conversationId)) continue;
    message.expectedCount = recent.get(message.conversationId)?.at(-1)?.seq ?? 0;
  }
  const outcomes = await despiteRacingRepeat(() => storeMessages(databaseScope(context), batch));

  batch.forEach(({ conversationId, senderId, clientId, text }, place) => {
    const seq = outcomes[place];
    // The next batch may start before the bus has told this node of its own commit.
    if (typeof seq === 'number') recent.add(conversationId, { seq, senderId, clientId, text });
  });
  return batch.filter((_message, place) => outcomes[place] === 'deferred');
}

function isSameSide(one: NewMessage, other: NewMessage): boolean {
  return one.conversationId === other.conversationId && one.senderId === other.senderId;
}

/** A statement can't see a repeat that was committed after it began. The next one can. */
async function despiteRacingRepeat<Result>(
  store: () => Promise<Result>,
  triesLeft = 5,
): Promise<Result> {
  try {
    return await store();
  } catch (error) {
    if ((error as { code?: string }).code !== UNIQUE_VIOLATION || triesLeft === 1) throw error;
    return despiteRacingRepeat(store, triesLeft - 1);
  }
}
