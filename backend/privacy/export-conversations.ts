import type { ExportedConversation } from '@bottle/protocol/export';
import { sql } from 'kysely';
import { messageSeenBy } from '../conversations/messages';
import { revealSeenBy, sidesOf } from '../conversations/sides';
import type { Scope } from '../database/transaction';

/** Oldest first. How one ended is left out, since that would tell a member who reported them. */
export async function exportConversations(
  { db }: Scope,
  memberId: string,
): Promise<ExportedConversation[]> {
  const rows = await db
    .selectFrom('conversations as c')
    .leftJoin('bottles as b', 'b.id', 'c.bottle_id')
    .selectAll('c')
    .select('b.text as bottleText')
    .where((where) => where('c.user_a', '=', memberId).or('c.user_b', '=', memberId))
    .orderBy('c.created_at')
    .execute();

  const ids = sql<string>`any(${rows.map(({ id }) => id)}::uuid[])`;
  const messagesOf = byConversation(
    await db
      .selectFrom('messages')
      .selectAll()
      .where('conversation_id', '=', ids)
      .orderBy('seq')
      .execute(),
  );
  const cardsOf = byConversation(
    await db
      .selectFrom('cards')
      .select([
        'conversation_id',
        'owner_id',
        'first_name as firstName',
        'age',
        'bio',
        'social_links as socialLinks',
      ])
      .where('conversation_id', '=', ids)
      .execute(),
  );

  return rows.map((row) => {
    const sides = sidesOf(row, memberId);
    const hidden = row[`hidden_${sides.mine}`];
    const bottleIsMine = sides.mine === 'a';
    const isShown = (ownerId: string): boolean => !hidden || ownerId === memberId;
    const messages = (messagesOf.get(row.id) ?? []).filter((message) => isShown(message.sender_id));
    const cards = (cardsOf.get(row.id) ?? []).filter((card) => isShown(card.owner_id));

    return {
      id: row.id,
      alias: row[`alias_${sides.theirs}`],
      ownAlias: row[`alias_${sides.mine}`],
      state: row.state,
      hidden,
      bottleText: hidden && !bottleIsMine ? '' : (row.bottleText ?? ''),
      bottleIsMine,
      reveal: revealSeenBy(row, sides),
      card: cards.find((card) => card.owner_id !== memberId) ?? null,
      ownCard: cards.find((card) => card.owner_id === memberId) ?? null,
      messages: messages.map((message) => messageSeenBy(message, memberId)),
      createdAt: row.created_at.toISOString(),
      closedAt: row.closed_at?.toISOString() ?? null,
    };
  });
}

function byConversation<Row extends { conversation_id: string }>(rows: Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.conversation_id) ?? [];
    groups.set(row.conversation_id, group);
    group.push(row);
  }
  return groups;
}
