import type { ContactKind } from '@bottle/protocol/content';
import { sql } from 'kysely';
import type { Scope } from '../context/transaction';
import { publishing } from '../database/bus';
import { packAnswers } from './packed-answers';

export interface NewMessage {
  conversationId: string;
  senderId: string;
  clientId: string;
  text: string;
  contact: ContactKind | null;
  breaksRules: boolean;
}

interface Counts {
  stored: number;
  /** Would have been stored but for their content. The caller answers these. */
  brokeRules: number;
}

/**
 * The one home of a message's membership, repeats and numbering. A single statement judges a batch,
 * stores what passes, moves each conversation's counters and turn, and publishes the answers.
 */
export async function storeMessages({ db, now }: Scope, messages: NewMessage[]): Promise<Counts> {
  const { rows } = await sql<Counts>`
    with sent as (
      select * from json_to_recordset(${JSON.stringify(toRows(messages))}::text::json) as (
        place int, conversation_id uuid, sender_id uuid, client_id text, text text,
        contact text, breaks_rules boolean, copy_of int
      )
      -- Tells the planner how few there are, or it scans the conversations for a lone message.
      limit ${messages.length}
    ), locked as (
      select id, user_a, user_b, state, revealed_at, message_count, turn from conversations
      where id in (select conversation_id from sent)
      order by id
      for no key update
    ), judged as (
      select sent.*, sender_id = user_a as by_a, message_count, turn, earlier.row as earlier,
        case sender_id when user_a then user_b else user_a end as partner_id,
        case
          when copy_of is not null then 'copy'
          when locked.id is null then 'not_found'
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
      insert into messages (id, conversation_id, seq, sender_id, client_id, text, created_at)
      select id, conversation_id, seq, sender_id, client_id, text, ${now} from numbered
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
        turn = case when last_a > last_b then 'b' else 'a' end,
        turn_seq = case
          when answered then greatest(least(last_a, last_b), message_count) + 1 else turn_seq
        end,
        turn_since = case when answered then ${now} else turn_since end,
        reminded = reminded and not answered,
        notice_from = case when answered or notice_from is null then ${now} else notice_from end,
        -- The only indexed column here. It seldom changes, so most messages touch no index.
        check_at = least(check_at, ${now})
      from totals where id = conversation_id
    )
    select count(*) filter (where outcome = 'stored') as stored,
      count(*) filter (where outcome = 'content_rejected') as "brokeRules",
      ${publishing(packAnswers(now))}
    from numbered`.execute(db);
  return rows[0] ?? { stored: 0, brokeRules: 0 };
}

/** A message that stands twice in the batch is judged once, and its copy gets the same answer. */
function toRows(messages: NewMessage[]): object[] {
  const places = new Map<string, number>();
  return messages.map(
    ({ conversationId, senderId, clientId, text, contact, breaksRules }, place) => {
      const key = conversationId + senderId + clientId;
      if (places.has(key)) return { place, copy_of: places.get(key) };
      places.set(key, place);
      return {
        place,
        conversation_id: conversationId,
        sender_id: senderId,
        client_id: clientId,
        text,
        contact: contact ?? undefined,
        breaks_rules: breaksRules || undefined,
      };
    },
  );
}
