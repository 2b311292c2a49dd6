import type { ExportedConversation } from '@bottle/protocol/export';
import { sql, type RawBuilder } from 'kysely';
import type { PagedConversation } from '../context/personal-data';
import type { Scope } from '../context/transaction';
import { iso } from '../database/instants';
import { revealSeenBy, sidesOf } from './sides';

type Message = ExportedConversation['messages'][number];
type Card = NonNullable<ExportedConversation['card']> & { mine: boolean };

/** Bottles and messages that one query reads. */
export const TEXTS_AT_ONCE = 200;
/** A message may weigh 32 KB, so a page of them also ends here. */
const PAGE_BYTES = 512 * 1024;

/** Oldest first. How one ended is left out, since that would tell a member who reported them. */
export async function* exportConversations(
  scope: Scope,
  memberId: string,
): AsyncGenerator<PagedConversation> {
  const all = await scope.db
    .selectFrom('conversations')
    .select(['id', 'message_count'])
    .where((where) => where('user_a', '=', memberId).or('user_b', '=', memberId))
    .orderBy('created_at')
    .execute();

  // Short conversations share a query.
  const batches: { ids: string[]; texts: number }[] = [];
  for (const { id, message_count } of all) {
    const [last, texts] = [batches.at(-1), message_count + 1];
    if (last && last.texts + texts <= TEXTS_AT_ONCE) {
      last.ids.push(id);
      last.texts += texts;
    } else {
      batches.push({ ids: [id], texts });
    }
  }
  for (const { ids } of batches) yield* await readBatch(scope, memberId, ids);
}

/** SQL for one page of the messages of `conversations c`. */
function messagesAfter(seq: number, memberId: string): RawBuilder<Message[]> {
  return sql`(
    select coalesce(json_strip_nulls(json_agg(message)), '[]') from (
      select seq, sender_id = ${memberId} as mine, text, ${iso('created_at')} as "createdAt",
        case when sender_id = ${memberId} then help end as help,
        case when sender_id <> ${memberId} then caution end as caution
      from (
        select *, sum(octet_length(text)) over (order by seq) as bytes from messages
        where conversation_id = c.id and c.message_count > 0
          and seq > ${seq} and seq <= ${seq + TEXTS_AT_ONCE}
      ) as next
      where bytes <= ${sql.lit(PAGE_BYTES)}
      order by seq
    ) as message
  )`;
}

async function readBatch(
  { db }: Scope,
  memberId: string,
  ids: string[],
): Promise<PagedConversation[]> {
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
    .select(['reveal_a', 'reveal_b', 'revealed_at', 'message_count', cards.as('cards')])
    .select(messagesAfter(0, memberId).as('messages'))
    .select([iso('created_at').as('createdAt'), iso('closed_at').as('closedAt')])
    .select(sql<string | null>`(select text from bottles where id = bottle_id)`.as('bottleText'))
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .orderBy('created_at')
    .execute();

  return rows.map((row) => {
    const sides = sidesOf(row, memberId);
    const hidden = row[`hidden_${sides.mine}`];
    const bottleIsMine = sides.mine === 'a';
    const isShown = ({ mine }: { mine: boolean }): boolean => mine || !hidden;
    // However a card was taken away, it looks as it does when its owner deletes their account.
    const cardIsGone = row.revealed_at !== null && !row.cards?.some(({ mine }) => !mine);
    const shownCards = cardIsGone ? [] : row.cards?.filter(isShown);

    async function* messagePages(): AsyncGenerator<Message[]> {
      let page = row.messages;
      yield page.filter(isShown);
      // A page is empty where a deleted partner's messages have been erased.
      let seq = 0;
      while ((seq = page.at(-1)?.seq ?? seq + TEXTS_AT_ONCE) < row.message_count) {
        const next = await db
          .selectFrom('conversations as c')
          .select(messagesAfter(seq, memberId).as('messages'))
          .where('id', '=', row.id)
          .executeTakeFirst();
        page = next?.messages ?? [];
        yield page.filter(isShown);
      }
    }

    return {
      id: row.id,
      alias: row[`alias_${sides.theirs}`],
      ownAlias: row[`alias_${sides.mine}`],
      state: row.state,
      hidden,
      bottleText: bottleIsMine || !(hidden || cardIsGone) ? (row.bottleText ?? '') : '',
      bottleIsMine,
      reveal: revealSeenBy(row, sides),
      card: shownCards?.find(({ mine }) => !mine) ?? null,
      ownCard: shownCards?.find(({ mine }) => mine) ?? null,
      messagePages: messagePages(),
      createdAt: row.createdAt,
      closedAt: row.closedAt,
    };
  });
}
