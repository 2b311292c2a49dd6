import type { Message } from '@bottle/protocol/conversations';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMinute } from 'date-fns/isSameMinute';
import type { Failure } from '../errors/failure';
import type { Outgoing } from './outbox';

export type Delivery =
  { state: 'sending' | 'sent' } | { state: 'refused'; refusal: Failure; clientId: string };

export interface MessageRow extends Pick<Message, 'caution' | 'help'> {
  kind: 'message';
  key: string;
  /** Null until the server has stored it. */
  seq: number | null;
  at: string;
  /** One side's messages of the same minute are a run, whose last one shows the time. */
  endsRun: boolean;
  mine: boolean;
  text: string;
  /** Null where there is nothing to say: only the last word of the conversation shows "sent". */
  delivery: Delivery | null;
}

export type TimelineRow =
  MessageRow | { kind: 'day'; key: string; at: string } | { kind: 'new'; key: string };

/**
 * The server's messages and the outbox as one list, oldest first, with a row for each new day and
 * one that says "New messages" above the message numbered `firstNewSeq`.
 */
export function buildTimeline(
  messages: Message[],
  outbox: Outgoing[],
  firstNewSeq?: number,
): TimelineRow[] {
  const arrived = new Set(messages.map(({ clientId }) => clientId));
  const waiting = outbox.filter(({ clientId }) => !arrived.has(clientId));
  const last = waiting.some(({ state }) => state === 'sending') ? undefined : messages.at(-1);
  const loadedAfter = (messages[0]?.seq ?? 1) - 1;
  const placed = [
    ...messages.map((message) => ({
      place: message.seq,
      row: storedRow(message, message === last),
    })),
    ...waiting.map((entry) => ({
      place: entry.state === 'refused' ? entry.afterSeq + 0.5 : Number.MAX_SAFE_INTEGER,
      row: outgoingRow(entry),
    })),
  ]
    .filter(({ place }) => place > loadedAfter)
    .sort((a, b) => a.place - b.place);

  let day: string | undefined;
  return placed.flatMap(({ row: bare }, index): TimelineRow[] => {
    const next = placed[index + 1]?.row;
    const goesOn = next?.seq && next.mine === bare.mine && isSameMinute(next.at, bare.at);
    const row = { ...bare, endsRun: !goesOn };
    const rows: TimelineRow[] =
      row.seq === firstNewSeq ? [{ kind: 'new', key: 'new' }, row] : [row];
    // A message queued yesterday can follow one of today's, and must not turn the calendar back.
    if (day && (row.at < day || isSameDay(row.at, day))) return rows;
    day = row.at;
    return [{ kind: 'day', key: `day-${row.key}`, at: row.at }, ...rows];
  });
}

/** That of the last stored message up to this row, or 0. */
export function seqAtRow(rows: TimelineRow[], index: number): number {
  const row = rows.findLast((each, place) => place <= index && each.kind === 'message' && each.seq);
  return (row?.kind === 'message' && row.seq) || 0;
}

type BareRow = Omit<MessageRow, 'endsRun'>;

function storedRow({ id, clientId, createdAt, ...shown }: Message, last: boolean): BareRow {
  const delivery = shown.mine && last ? ({ state: 'sent' } as const) : null;
  return { ...shown, kind: 'message', key: clientId ?? id, at: createdAt, delivery };
}

function outgoingRow(entry: Outgoing): BareRow {
  const { clientId, writtenAt, text } = entry;
  return {
    kind: 'message',
    key: clientId,
    seq: null,
    at: writtenAt,
    mine: true,
    text,
    delivery: entry,
    ...(entry.state === 'refused' && entry.refusal.help && { help: true }),
  };
}
