import type { ExportedConversation } from '@bottle/protocol/export';
import { sql } from 'kysely';
import type { Scope } from '../context/transaction';
import { iso } from '../database/instants';
import { revealSeenBy, sidesOf } from './sides';

type Message = ExportedConversation['messages'][number];
type Card = NonNullable<ExportedConversation['card']> & { mine: boolean };

/** Oldest first. How one ended is left out, since that would tell a member who reported them. */
export async function exportConversations(
  { db }: Scope,
  memberId: string,
): Promise<ExportedConversation[]> {
  const messages = sql<Message[] | null>`(
    select json_agg(message) from (
      select seq, sender_id = ${memberId} as mine, text, ${iso('created_at')} as "createdAt"
      from messages where conversation_id = c.id and c.message_count > 0
      order by seq
    ) as message
  )`;
  const cards = sql<Card[] | null>`(
    select json_agg(card) from (
      select owner_id = ${memberId} as mine, first_name as "firstName", age, bio,
        social_links as "socialLinks"
      from cards where conversation_id = c.id and c.revealed_at is not null
    ) as card
  )`;
  const rows = await db
    .selectFrom('conversations as c')
    .select(['id', 'user_a', 'alias_a', 'alias_b', 'hidden_a', 'hidden_b', 'state'])
    .select(['reveal_a', 'reveal_b', 'revealed_at', messages.as('messages'), cards.as('cards')])
    .select([iso('created_at').as('createdAt'), iso('closed_at').as('closedAt')])
    .select(sql<string | null>`(select text from bottles where id = bottle_id)`.as('bottleText'))
    .where((where) => where('user_a', '=', memberId).or('user_b', '=', memberId))
    .orderBy('created_at')
    .execute();

  return rows.map((row) => {
    const sides = sidesOf(row, memberId);
    const hidden = row[`hidden_${sides.mine}`];
    const bottleIsMine = sides.mine === 'a';
    const isShown = ({ mine }: { mine: boolean }): boolean => mine || !hidden;
    const shownCards = row.cards?.filter(isShown);

    return {
      id: row.id,
      alias: row[`alias_${sides.theirs}`],
      ownAlias: row[`alias_${sides.mine}`],
      state: row.state,
      hidden,
      bottleText: isShown({ mine: bottleIsMine }) ? (row.bottleText ?? '') : '',
      bottleIsMine,
      reveal: revealSeenBy(row, sides),
      card: shownCards?.find(({ mine }) => !mine) ?? null,
      ownCard: shownCards?.find(({ mine }) => mine) ?? null,
      messages: row.messages?.filter(isShown) ?? [],
      createdAt: row.createdAt,
      closedAt: row.closedAt,
    };
  });
}
