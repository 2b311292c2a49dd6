import { sql } from 'kysely';
import type { Scope } from '../context/transaction';
import { publishing, type Delivery, type MessageNews } from '../database/bus';
import { isConnected } from '../realtime/presence';
import { acceptance, arrival } from './messages';
import type { Letter } from './sending';

const UNIQUE_VIOLATION = '23505';

/**
 * Stores and announces messages in a single statement, wherever there is nothing to decide: the
 * conversation is active and the sender's own, the partner is connected, and nothing is a repeat.
 * Gives the conversations that it served. All the letters of any other are left for `sendAllowed`.
 */
export async function sendExpress({ db, now }: Scope, letters: Letter[]): Promise<Set<string>> {
  const sent = letters.map(({ conversationId, senderId, clientId, text }, place) => ({
    conversation_id: conversationId,
    sender_id: senderId,
    client_id: clientId,
    text,
    place,
  }));
  const news = sql<string>`json_build_object('at', ${now.toISOString()}::text, 'messages', (
    select json_agg(
      json_build_array(id, conversation_id, seq, sender_id, partner_id, client_id, text) order by place
    ) from numbered
  ))::text`;

  const statement = sql<{ served: string[] | null }>`
    with sent as (
      select * from json_to_recordset(${JSON.stringify(sent)}::text::json)
        as (conversation_id uuid, sender_id uuid, client_id text, text text, place int)
      -- Tells the planner how few there are, or it scans the conversations for a lone message.
      limit ${sent.length}
    ), ordinary as (
      select conversation_id as id, count(*)::int as count from sent
      group by conversation_id
      having bool_and(
        coalesce((
          select ${isConnected(sql.ref('active.partner_id'))} from active_members active
          where active.user_id = sent.sender_id and active.conversation_id = sent.conversation_id
        ), false)
        and (
          select seq from messages
          where (conversation_id, sender_id, client_id)
            = (sent.conversation_id, sent.sender_id, sent.client_id)
        ) is null
      )
    ), locked as (
      select id, count from conversations join ordinary using (id)
      where state = 'active'
      order by id
      for no key update of conversations
    ), counted as (
      update conversations set message_count = message_count + count
      from locked where conversations.id = locked.id
      returning locked.id, user_a, user_b, message_count - count as earlier
    ), numbered as (
      select sent.*, gen_random_uuid() as id,
        earlier + row_number() over (partition by conversation_id order by place) as seq,
        case sender_id when user_a then user_b else user_a end as partner_id
      from sent join counted on counted.id = conversation_id
    ), added as (
      insert into messages (id, conversation_id, seq, sender_id, client_id, text, created_at)
      select id, conversation_id, seq, sender_id, client_id, text, ${now} from numbered
    )
    select json_agg(id) as served, ${publishing(news)} from counted having count(*) > 0`;

  try {
    return new Set((await statement.execute(db)).rows[0]?.served);
  } catch (error) {
    // A repeat of a message in this same batch, or of one that another node stored meanwhile.
    if ((error as { code?: string }).code === UNIQUE_VIOLATION) return new Set();
    throw error;
  }
}

/** The events that an express statement's announcement stands for. */
export function unpackMessages({ at, messages }: MessageNews): Delivery[] {
  const created_at = new Date(at);
  const deliveries: Delivery[] = [];
  for (const [id, conversation_id, seq, sender_id, partnerId, client_id, text] of messages) {
    const row = { id, conversation_id, seq, sender_id, client_id, text, created_at };
    deliveries.push(
      { to: sender_id, event: acceptance(row, seq) },
      { to: partnerId, event: arrival(row, partnerId) },
    );
  }
  return deliveries;
}
