import { LINES_READ_BACK, type EarlierLine } from '@bottle/protocol/content';
import { MESSAGE_PAGE } from '@bottle/protocol/limits';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { sharedRead } from '../context/shared-read';
import type { Scope } from '../context/transaction';
import type { Delivery } from '../database/bus';

/** A stored message. The bottle's text heads a conversation as line 0. */
export interface Line {
  seq: number;
  senderId: string;
  clientId: string;
  text: string;
}

const MAX_CHARACTERS = 16_000_000;
/** What a line weighs besides its text, in characters. */
const LINE_OVERHEAD = 200;

const readLines = sharedRead<Line>(
  (_now, conversation) => sql`
    select seq, sender_id as "senderId", client_id as "clientId", text from (
      select *, row_number() over (partition by sender_id order by seq desc) as place from (
        select * from messages where conversation_id = ${conversation}
        order by seq desc limit ${sql.lit(MESSAGE_PAGE)}
      ) as latest
    ) as ranked
    where place <= ${sql.lit(LINES_READ_BACK)}
    union all
    select 0, user_a, '', text from conversations c join bottles b on b.id = bottle_id
    where c.id = ${conversation}`,
);

/**
 * Each side's latest lines in the conversations that are written through this node, so that reading
 * a message with those before it takes no query. A message that another node has just stored may be
 * missing. `storeMessages` notices that by the message count, and the lines are then read again.
 */
export class RecentLines {
  private readonly cache = new LRUCache<string, Line[]>({
    maxSize: MAX_CHARACTERS,
    sizeCalculation: (lines) =>
      lines.reduce((sum, { text }) => sum + text.length + LINE_OVERHEAD, 0),
  });

  get(conversationId: string): Line[] | undefined {
    return this.cache.get(conversationId);
  }

  async read(scope: Scope, conversationId: string): Promise<Line[]> {
    const found = await readLines(scope, conversationId);
    const lines = found.sort((a, b) => a.seq - b.seq).reduce<Line[]>(withLine, []);
    if (lines.length > 0) this.cache.set(conversationId, lines);
    return lines;
  }

  /** Ignores a line that it has already, and forgets a conversation of which it has missed one. */
  add(conversationId: string, line: Line): void {
    const lines = this.cache.peek(conversationId) ?? [];
    const last = lines.at(-1);
    if (!last || line.seq <= last.seq) return;
    if (line.seq > last.seq + 1) this.forget(conversationId);
    else this.cache.set(conversationId, withLine(lines, line));
  }

  forget(conversationId: string): void {
    this.cache.delete(conversationId);
  }

  /** Follows what other nodes store. */
  hear(delivery: Delivery): void {
    if (!('event' in delivery)) return;
    const { to: senderId, event } = delivery;
    if (event.type === 'conversation.closed') this.forget(event.conversationId);
    if (event.type !== 'message.accepted') return;
    const { seq, text } = event.message;
    this.add(event.conversationId, { seq, senderId, clientId: event.clientId, text });
  }
}

/** Each side keeps its own last few, so that a partner's replies can't push a writer's lines out. */
export function withLine<Kept extends Pick<Line, 'senderId'>>(lines: Kept[], line: Kept): Kept[] {
  const own = lines.filter(({ senderId }) => senderId === line.senderId);
  const oldest = own.length < LINES_READ_BACK ? undefined : own[0];
  return [...lines.filter((each) => each !== oldest), line];
}

/** The lines as their next writer sees them. */
export function seenByWriter(lines: Omit<Line, 'seq'>[], writerId: string): EarlierLine[] {
  const earlier = lines.map(({ senderId, text }) => ({ mine: senderId === writerId, text }));
  // Where the writer's answer may have been dropped, an old question must not look unanswered.
  const isFull = earlier.filter(({ mine }) => mine).length === LINES_READ_BACK;
  return isFull ? earlier.slice(earlier.findIndex(({ mine }) => mine)) : earlier;
}
