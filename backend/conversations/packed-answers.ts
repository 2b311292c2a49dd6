import type { ContactKind } from '@bottle/protocol/content';
import type { ServerEvent } from '@bottle/protocol/socket';
import { sql, type RawBuilder } from 'kysely';
import type { Delivery, Packed } from '../database/bus';
import { messageSeenBy, type MessageRow } from './messages';

// Messages are most of what the bus carries, so a batch's answers cross it in this short form.

type Name = [conversationId: string, senderId: string, clientId: string];
type Mark = true | null;
export type Refused = 'not_found' | 'conversation_closed' | 'contact_details' | 'content_rejected';
type Answer =
  | [
      'stored',
      ...Name,
      id: string,
      seq: number,
      partnerId: string,
      text: string,
      caution: Mark,
      help: Mark,
    ]
  | ['repeat', earlier: MessageRow, messageCount: number]
  | ['copy', place: number]
  | [Refused | 'deferred', ...Name, contact: ContactKind | null, help: Mark];

/** An aggregate over the rows that `storeMessages` has judged and numbered. */
export function packAnswers(now: Date): RawBuilder<string> {
  const name = sql`outcome, conversation_id, sender_id, client_id`;
  return sql`json_build_object('at', ${now.toISOString()}::text, 'answers', json_agg(
    case outcome
      when 'stored' then json_build_array(${name}, id, seq, partner_id, text, caution, help)
      when 'repeat' then json_build_array(outcome, earlier, message_count)
      when 'copy' then json_build_array(outcome, copy_of)
      else json_build_array(${name}, contact, help)
    end
    order by place
  ))::text`;
}

export function unpackAnswers(packed: Packed): Delivery[] {
  const { at, answers } = packed as { at: string; answers: Answer[] };
  const created_at = new Date(at);
  const counts = new Map<string, number>();

  function unpack(answer: Answer | undefined): Delivery[] {
    if (!answer) return [];
    switch (answer[0]) {
      case 'stored': {
        const [, conversation_id, sender_id, client_id, id, seq, partnerId, text, caution, help] =
          answer;
        const row = {
          id,
          conversation_id,
          seq,
          sender_id,
          client_id,
          text,
          caution,
          help,
          created_at,
        };
        return [accept(row, seq), { to: partnerId, event: arrival(row, partnerId) }];
      }
      case 'repeat':
        return [accept({ ...answer[1], created_at: new Date(answer[1].created_at) }, answer[2])];
      case 'copy':
        return unpack(answers[answer[1]]).slice(0, 1);
      // A rejection is answered once its cost is known, and a deferred message is tried again.
      case 'content_rejected':
      case 'deferred':
        return [];
      default: {
        const [code, conversationId, to, clientId, contact, help] = answer;
        const details = {
          ...(code === 'contact_details' && contact && { contact }),
          ...(code !== 'not_found' && help && { help }),
        };
        return [
          { to, event: { type: 'message.rejected', conversationId, clientId, code, ...details } },
        ];
      }
    }
  }

  /** A repeat's answer counts the messages that came before it in the batch too. */
  function accept(row: MessageRow, atLeast: number): Delivery {
    const count = Math.max(counts.get(row.conversation_id) ?? 0, atLeast);
    counts.set(row.conversation_id, count);
    return { to: row.sender_id, event: acceptance(row, count) };
  }

  return answers.flatMap(unpack);
}

function acceptance(row: MessageRow, messageCount: number): ServerEvent {
  return {
    type: 'message.accepted',
    conversationId: row.conversation_id,
    clientId: row.client_id,
    messageCount,
    message: messageSeenBy(row, row.sender_id),
  };
}

function arrival(row: MessageRow, partnerId: string): ServerEvent {
  return {
    type: 'message.received',
    conversationId: row.conversation_id,
    messageCount: row.seq,
    message: messageSeenBy(row, partnerId),
  };
}
