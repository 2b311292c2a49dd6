import { sql } from 'kysely';
import type { Tx } from '../context/transaction';
import type { MessageRow } from './messages';

/** As much of a conversation as sending needs. */
export interface Thread {
  id: string;
  user_a: string;
  user_b: string;
  active: boolean;
  revealed: boolean;
  message_count: number;
}

interface Sending {
  conversationId: string;
  senderId: string;
  clientId: string;
}

export function sendingKey(conversationId: string, senderId: string, clientId: string): string {
  return conversationId + senderId + clientId;
}

/** Locks these conversations against other nodes' messages, a reveal and a leave. */
export async function lockThreads(tx: Tx, sendings: Sending[]): Promise<Map<string, Thread>> {
  const ids = [...new Set(sendings.map((sending) => sending.conversationId))];
  const { rows } = await sql<Thread>`
    select id, user_a, user_b, state = 'active' as active, revealed_at is not null as revealed,
      message_count
    from conversations where id = any(${ids}::uuid[])
    order by id
    for no key update`.execute(tx.db);
  return new Map(rows.map((thread) => [thread.id, thread]));
}

/** Those that are repeats, by `sendingKey`. Lock first, or another node's commit could be missed. */
export async function findStored(tx: Tx, sendings: Sending[]): Promise<Map<string, MessageRow>> {
  const { rows } = await sql<MessageRow>`
    select messages.* from unnest(
      ${sendings.map((sending) => sending.conversationId)}::uuid[],
      ${sendings.map((sending) => sending.senderId)}::uuid[],
      ${sendings.map((sending) => sending.clientId)}::text[]
    ) as sent (conversation_id, sender_id, client_id)
    join messages using (conversation_id, sender_id, client_id)`.execute(tx.db);
  return new Map(
    rows.map((row) => [sendingKey(row.conversation_id, row.sender_id, row.client_id), row]),
  );
}

export async function appendMessages(tx: Tx, rows: MessageRow[]): Promise<void> {
  const column = (name: keyof MessageRow): unknown[] => rows.map((row) => row[name]);
  await sql`
    with added as (
      insert into messages (id, conversation_id, seq, sender_id, client_id, text, created_at)
      select *, ${tx.now}::timestamptz from unnest(
        ${column('id')}::uuid[], ${column('conversation_id')}::uuid[], ${column('seq')}::int[],
        ${column('sender_id')}::uuid[], ${column('client_id')}::text[], ${column('text')}::text[]
      )
      returning conversation_id, seq
    )
    update conversations set message_count = latest.seq
    from (select conversation_id, max(seq) as seq from added group by 1) as latest
    where id = latest.conversation_id`.execute(tx.db);
}
