import type {
  BottleFate,
  Conversation,
  ConversationPage,
  RevealCard,
} from '@bottle/protocol/conversations';
import { CONVERSATION_PAGE, REPORT_WINDOW_DAYS } from '@bottle/protocol/limits';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { sharedRead } from '../context/shared-read';
import type { Scope, Tx } from '../context/transaction';
import { stateSeenByAuthor } from '../ocean/own-bottles';
import type { BottleState } from '../ocean/tables';
import { daysAfter } from '../platform/calendar';
import { notFound } from '../platform/errors';
import { noClosingUntilSql } from '../uptime/outages';
import { cardsShownTo } from './cards';
import { bothHaveWrittenEnough, closesAt, isUnderWay, offersLeaveAt } from './deadlines';
import {
  ownConversation,
  revealSeenBy,
  sidesOf,
  type ConversationRow,
  type Participant,
} from './sides';

interface Bottle {
  id: string;
  text: string;
  language: string | null;
  state: BottleState;
  kept_out: boolean;
  spent: boolean;
  expires_at: string;
}

type Row = ConversationRow & { bottle: Bottle | null; no_closing_until: Date | null };

const readOne = sharedRead<Row>((now, member, id) => newest(now, member, sql`id = ${id}`, 1));

const readFirstPage = sharedRead<Row>((now, member) =>
  newest(now, member, sql`true`, CONVERSATION_PAGE + 1),
);

const readPageAfter = sharedRead<Row>((now, member, last) => {
  const older = sql`(created_at, id) < ((select created_at from conversations where id = ${last}), ${last})`;
  return newest(now, member, older, CONVERSATION_PAGE + 1);
});

/** Undefined unless it is in this member's History. */
export async function findConversation(
  scope: Scope,
  { memberId, conversationId }: Participant,
): Promise<Conversation | undefined> {
  return (await presentAll(scope, memberId, await readOne(scope, memberId, conversationId)))[0];
}

export async function viewConversation(
  scope: Scope,
  participant: Participant,
): Promise<Conversation> {
  const conversation = await findConversation(scope, participant);
  if (!conversation) throw notFound();
  return conversation;
}

/** Sends a member the conversation as it stands, so call it once the change is complete. */
export async function tellSummary(
  tx: Tx,
  type: 'conversation.opened' | 'conversation.closed' | 'conversation.changed',
  { conversationId, memberId }: Participant,
): Promise<void> {
  const conversation = await findConversation(tx, { conversationId, memberId });
  if (conversation) tx.tell(memberId, { type, conversationId, conversation });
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
  now: Date,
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
    select *, ${noClosingUntilSql(now)} as no_closing_until, (
      select to_json(bottle) from (
        select id, text, nullif(language, 'und') as language, state, kept_out, spent, expires_at
        from bottles where id = bottle_id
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
  const bottleText = looksDeleted && sides.mine === 'b' ? '' : (row.bottle?.text ?? '');
  const closedForSilence = row.close_reason === 'silence';
  return {
    id: row.id,
    alias: row[`alias_${sides.theirs}`],
    state: row.state,
    bottleText,
    bottleLanguage: (bottleText && row.bottle?.language) || null,
    bottleIsMine: sides.mine === 'a',
    bottle: sides.mine === 'a' ? presentBottle(row, now) : null,
    messageCount: row.message_count,
    unread: row.message_count - row[`read_${sides.mine}`],
    readSeq: row[`read_${sides.mine}`],
    news: row[`news_${sides.mine}`],
    myTurn: row.state === 'active' && row.turn === sides.mine,
    underWay: isUnderWay(row),
    taken: bothHaveWrittenEnough(row),
    closesAt: closesAt(row, row.no_closing_until)?.toISOString() ?? null,
    offerLeaveAt: (row.turn === sides.theirs && offersLeaveAt(row)?.toISOString()) || null,
    reveal: revealSeenBy(row, sides),
    card,
    partnerLeft: row.state === 'closed' && !closedForSilence && row.closed_by !== memberId,
    closedForSilence,
    closingUnseen: row[`news_${sides.mine}`] === 'closed',
    blocked: row[`blocked_${sides.mine}`],
    reportable: isReportable(row, now),
    createdAt: row.created_at.toISOString(),
    closedAt: row.closed_at?.toISOString() ?? null,
  };
}

function presentBottle({ bottle, state }: Row, now: Date): Conversation['bottle'] {
  if (!bottle) return null;
  const expiresAt = new Date(bottle.expires_at);
  return {
    id: bottle.id,
    state: stateSeenByAuthor({ state: bottle.state, expires_at: expiresAt }, now),
    keptOut: bottle.kept_out,
    expiresAt: expiresAt.toISOString(),
    fate: fateOf(bottle, state, now),
  };
}

function fateOf(bottle: Bottle, conversation: Row['state'], now: Date): BottleFate {
  if (bottle.spent) return 'spent';
  if (bottle.state === 'opened' && conversation === 'closed') return 'opened_again';
  if (bottle.kept_out || bottle.state === 'removed') return 'kept_out';
  return new Date(bottle.expires_at) > now ? 'drifts' : 'expired';
}

export function isReportable(
  { closed_at }: Pick<ConversationRow, 'closed_at'>,
  now: Date,
): boolean {
  return closed_at === null || now < daysAfter(closed_at, REPORT_WINDOW_DAYS);
}
