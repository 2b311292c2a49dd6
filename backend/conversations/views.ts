import type { Conversation, ConversationPage, RevealCard } from '@bottle/protocol/conversations';
import { CONVERSATION_PAGE, REPORT_WINDOW_DAYS } from '@bottle/protocol/limits';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { sharedRead } from '../context/shared-read';
import type { Scope } from '../context/transaction';
import { stateSeenByAuthor } from '../ocean/own-bottles';
import type { BottleState } from '../ocean/tables';
import { daysAfter } from '../platform/calendar';
import { notFound } from '../platform/errors';
import { cardsShownTo } from './cards';
import { closesAt, hasTaken } from './deadlines';
import {
  ownConversation,
  revealSeenBy,
  sidesOf,
  type ConversationRow,
  type Participant,
} from './sides';

type Row = ConversationRow & {
  bottle: {
    id: string;
    text: string;
    state: BottleState;
    kept_out: boolean;
    expires_at: string;
  } | null;
};

const readOne = sharedRead<Row>((_now, member, id) => newest(member, sql`id = ${id}`, 1));

const readFirstPage = sharedRead<Row>((_now, member) =>
  newest(member, sql`true`, CONVERSATION_PAGE + 1),
);

const readPageAfter = sharedRead<Row>((_now, member, last) => {
  const older = sql`(created_at, id) < ((select created_at from conversations where id = ${last}), ${last})`;
  return newest(member, older, CONVERSATION_PAGE + 1);
});

export async function viewConversation(
  scope: Scope,
  { memberId, conversationId }: Participant,
): Promise<Conversation> {
  const rows = await readOne(scope, memberId, conversationId);
  const [conversation] = await presentAll(scope, memberId, rows);
  if (!conversation) throw notFound();
  return conversation;
}

/** Newest first, the active one included. The cursor is the last conversation of the page before. */
export async function listConversations(
  scope: Scope,
  memberId: string,
  cursor?: string,
): Promise<ConversationPage> {
  const last = cursor && (await ownConversation(scope, { conversationId: cursor, memberId }));
  const found = await (last
    ? readPageAfter(scope, memberId, last.id)
    : readFirstPage(scope, memberId));
  const conversations = await presentAll(scope, memberId, found.slice(0, CONVERSATION_PAGE));
  const hasMore = found.length > conversations.length;
  return { conversations, nextCursor: (hasMore && conversations.at(-1)?.id) || null };
}

function newest(
  member: Expression<string>,
  condition: RawBuilder<unknown>,
  limit: number,
): RawBuilder<Row> {
  const newestFirst = sql`order by created_at desc, id desc limit ${sql.lit(limit)}`;
  // One short index scan for each side, however long the History is.
  const onSide = (side: 'a' | 'b'): RawBuilder<unknown> => sql`(
    select * from conversations
    where ${sql.ref(`user_${side}`)} = ${member} and not ${sql.ref(`hidden_${side}`)}
      and ${condition}
    ${newestFirst})`;
  return sql`
    select *, (
      select to_json(bottle) from (
        select id, text, state, kept_out, expires_at from bottles where id = bottle_id
      ) as bottle
    ) as bottle
    from (${onSide('a')} union all ${onSide('b')}) as own
    ${newestFirst}`;
}

async function presentAll(scope: Scope, memberId: string, rows: Row[]): Promise<Conversation[]> {
  const revealed = rows.filter((row) => row.revealed_at).map((row) => row.id);
  const cards = await cardsShownTo(scope, memberId, revealed);
  return rows.map((row) => present(row, memberId, cards.get(row.id) ?? null, scope.now));
}

function present(row: Row, memberId: string, card: RevealCard | null, now: Date): Conversation {
  const sides = sidesOf(row, memberId);
  // A card taken by a block or a ban looks like a deleted account, whose bottle is emptied too.
  const looksDeleted = row.revealed_at !== null && card === null;
  const closedForSilence = row.close_reason === 'silence';
  return {
    id: row.id,
    alias: row[`alias_${sides.theirs}`],
    state: row.state,
    bottleText: looksDeleted && sides.mine === 'b' ? '' : (row.bottle?.text ?? ''),
    bottleIsMine: sides.mine === 'a',
    bottle: sides.mine === 'a' ? presentBottle(row, now) : null,
    messageCount: row.message_count,
    unread: row.message_count - row[`read_${sides.mine}`],
    myTurn: row.state === 'active' && row.turn === sides.mine,
    taken: hasTaken(row),
    closesAt: closesAt(row)?.toISOString() ?? null,
    reveal: revealSeenBy(row, sides),
    card,
    partnerLeft: row.state === 'closed' && !closedForSilence && row.closed_by !== memberId,
    closedForSilence,
    closingUnseen: row[`closing_unseen_${sides.mine}`],
    reportable: isReportable(row, now),
    createdAt: row.created_at.toISOString(),
    closedAt: row.closed_at?.toISOString() ?? null,
  };
}

function presentBottle({ bottle }: Row, now: Date): Conversation['bottle'] {
  if (!bottle) return null;
  const expiresAt = new Date(bottle.expires_at);
  return {
    id: bottle.id,
    state: stateSeenByAuthor({ state: bottle.state, expires_at: expiresAt }, now),
    keptOut: bottle.kept_out,
    expiresAt: expiresAt.toISOString(),
  };
}

export function isReportable(
  { closed_at }: Pick<ConversationRow, 'closed_at'>,
  now: Date,
): boolean {
  return closed_at === null || now < daysAfter(closed_at, REPORT_WINDOW_DAYS);
}
