import type { ContactKind } from '@bottle/protocol/content';
import { sql } from 'kysely';
import type { Scope } from '../context/transaction';
import { publishing } from '../database/bus';
import { packAnswers, type Refused } from './packed-answers';

export interface NewMessage {
  conversationId: string;
  senderId: string;
  clientId: string;
  text: string;
  contact: ContactKind | null;
  breaksRules: boolean;
  caution?: boolean;
  help?: boolean;
  /** The `messageCount` that its check relied on. If the real one differs, it is deferred. */
  expectedCount?: number;
}

/**
 * A stored message's `seq`, or why it has none. Two outcomes leave the answer to the caller:
 * `content_rejected`, and `deferred`, where the conversation was locked or had unknown messages.
 */
export type Outcome = number | 'repeat' | 'copy' | 'deferred' | Refused;

/**
 * The one home of a message's membership, repeats and numbering. A single statement judges a batch,
 * stores what passes, moves each conversation's counters and turn, and publishes the answers. It
 * waits for no conversation's lock, since the whole batch would wait with it.
 */
export async function storeMessages(
  { db, now }: Scope,
  messages: NewMessage[],
): Promise<Outcome[]> {
  const { rows } = await sql<{ outcomes: Outcome[] }>`
    with sent as (
      select * from json_to_recordset(${JSON.stringify(toRows(messages))}::text::json) as (
        place int, conversation_id uuid, sender_id uuid, client_id text, text text,
        contact text, breaks_rules boolean, caution boolean, help boolean, expected_count int,
        copy_of int
      )
      -- Tells the planner how few there are, or it scans the conversations for a lone message.
      limit ${messages.length}
    ), locked as (
      select id, user_a, user_b, state, revealed_at, message_count, turn from conversations
      where id in (select conversation_id from sent)
      for no key update skip locked
    ), judged as (
      select sent.*, sender_id = user_a as by_a, message_count, turn, earlier.row as earlier,
        case sender_id when user_a then user_b else user_a end as partner_id,
        case
          when copy_of is not null then 'copy'
          when locked.id is null then coalesce((
            select 'deferred' from conversations c
            where c.id = sent.conversation_id and sent.sender_id in (c.user_a, c.user_b)
          ), 'not_found')
          when expected_count <> message_count then 'deferred'
          when earlier.row is not null then 'repeat'
          when state <> 'active' then 'conversation_closed'
          when contact is not null and revealed_at is null then 'contact_details'
          when breaks_rules then 'content_rejected'
          else 'stored'
        end as outcome
      from sent
      left join locked on locked.id = conversation_id and sender_id in (user_a, user_b)
      left join lateral (
        select to_json(messages) as row from messages
        where (conversation_id, sender_id, client_id)
          = (sent.conversation_id, sent.sender_id, sent.client_id)
        limit 1
      ) as earlier on true
    ), numbered as (
      select *, gen_random_uuid() as id,
        message_count + count(*) filter (where outcome = 'stored')
          over (partition by conversation_id order by place rows unbounded preceding) as seq
      from judged
    ), added as (
      insert into messages
        (id, conversation_id, seq, sender_id, client_id, text, caution, help, created_at)
      select id, conversation_id, seq, sender_id, client_id, text, caution, help, ${now} from numbered
      where outcome = 'stored'
    ), totals as (
      select conversation_id, count(*) as count, count(*) filter (where by_a) as count_a,
        coalesce(max(seq) filter (where by_a), 0) as last_a,
        coalesce(max(seq) filter (where not by_a), 0) as last_b,
        bool_or(by_a = (turn = 'a')) as answered
      from numbered where outcome = 'stored'
      group by conversation_id
    ), counted as (
      update conversations set
        message_count = message_count + count,
        sent_a = sent_a + count_a,
        sent_b = sent_b + count - count_a,
        read_a = greatest(read_a, last_a),
        read_b = greatest(read_b, last_b),
        news_a = case when count_a = 0 then news_a end,
        news_b = case when count_a = count then news_b end,
        turn = case when last_a > last_b then 'b' else 'a' end,
        turn_seq = case
          when answered then greatest(least(last_a, last_b), message_count) + 1 else turn_seq
        end,
        turn_since = case when answered or message_count = 0 then ${now} else turn_since end,
        reminded = reminded and not answered,
        notice_from = case when answered or notice_from is null then ${now} else notice_from end,
        -- The only indexed column here. It seldom changes, so most messages touch no index.
        check_at = least(check_at, ${now})
      from totals where id = conversation_id
    )
    select json_agg(
        case outcome when 'stored' then to_json(seq) else to_json(outcome) end order by place
      ) as outcomes,
      ${publishing(packAnswers(now))}
    from numbered`.execute(db);
  return rows[0]?.outcomes ?? [];
}

/** A message that stands twice in the batch is judged once, and its copy gets the same answer. */
function toRows(messages: NewMessage[]): object[] {
  const places = new Map<string, number>();
  return messages.map((message, place) => {
    const key = message.conversationId + message.senderId + message.clientId;
    if (places.has(key)) return { place, copy_of: places.get(key) };
    places.set(key, place);
    return {
      place,
      conversation_id: message.conversationId,
      sender_id: message.senderId,
      client_id: message.clientId,
      text: message.text,
      expected_count: message.expectedCount,
      contact: message.contact ?? undefined,
      breaks_rules: message.breaksRules || undefined,
      caution: message.caution || undefined,
      help: message.help || undefined,
    };
  });
}
