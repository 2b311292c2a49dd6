import { sql, type RawBuilder } from 'kysely';
import type { PersonalData } from '../context/personal-data';
import { removeCards } from './card-removal';
import { exportConversations } from './export';

function conversationsOf(memberId: string): RawBuilder<string> {
  return sql`(select id from conversations where user_a = ${memberId} or user_b = ${memberId})`;
}

export const personalData: PersonalData = {
  tables: { conversations: 'kept', messages: 'kept', cards: 'erased', active_members: 'erased' },
  export: async (scope, { id }) => ({ conversations: exportConversations(scope, id) }),
  erase: (tx, memberId) => removeCards(tx, memberId),

  // The partner keeps their own words. A conversation that nobody is left to read goes whole.
  async purge({ db }, memberId) {
    await sql`
      delete from conversations
      where id in ${conversationsOf(memberId)} and not exists (
        select from users where id in (user_a, user_b) and status <> 'deleted'
      )`.execute(db);
    await sql`
      delete from messages
      where sender_id = ${memberId} and conversation_id in ${conversationsOf(memberId)}
    `.execute(db);
  },
};
