import { sql } from 'kysely';
import type { Tx } from '../context/transaction';
import { markAbsent } from '../members/absence';
import { activeConversationId } from '../members/active-conversation';
import type { ShutOut } from '../members/hooks';
import { lockWithPartners } from '../members/locks';
import { addNotices, dropNotices, dropSeenNotices, REMINDERS } from '../notices/notices';
import { returnBottleToSea, updateBottleAvailability } from '../ocean/availability';
import { noClosingUntil } from '../uptime/outages';
import { closesAt } from './deadlines';
import { noticeTo, seenEverything, readPositions, SIDES, unreadNotice } from './notices';
import { lockConversation, type ConversationRow } from './sides';
import type { CloseReason } from './tables';
import { tellSummary } from './views';

export interface Closing {
  conversationId: string;
  /** Who leaves, reports or is sanctioned. The other is told that they left. Null for silence. */
  memberId: string | null;
  reason: CloseReason;
  /** The deadline, where the job that closes the conversation runs late. */
  dueAt?: Date;
}

/**
 * Frees both members, and sends the bottle out again unless a reveal has spent it. Call
 * `lockWithPartners` first. Closing a closed one does nothing.
 */
export async function closeConversation(tx: Tx, closing: Closing): Promise<void> {
  const { conversationId, memberId, reason, dueAt } = closing;
  const dropPending = (flag: string) =>
    sql<'none'>`case when revealed_at is null then 'none' else ${sql.ref(flag)} end`;

  const row = await tx.db
    .updateTable('conversations')
    .set({
      state: 'closed',
      closed_by: memberId,
      close_reason: reason,
      closed_at: dueAt ?? tx.now,
      reveal_a: dropPending('reveal_a'),
      reveal_b: dropPending('reveal_b'),
      news_a: sql`case when user_a is distinct from ${memberId} then 'closed' end`,
      news_b: sql`case when user_b is distinct from ${memberId} then 'closed' end`,
      check_at: null,
    })
    .where('id', '=', conversationId)
    .where('state', '=', 'active')
    .returningAll()
    .executeTakeFirst();
  if (!row) return;

  const members = [row.user_a, row.user_b];
  if (row.bottle_id) await returnBottleToSea(tx, row.bottle_id, dueAt);
  await updateBottleAvailability(tx, members, dueAt);
  for (const id of members) {
    if (memberId && memberId !== id) tx.tell(id, { type: 'partner.left', conversationId });
    await tellSummary(tx, 'conversation.closed', { conversationId, memberId: id });
  }
  await noticeClosing(tx, row, dueAt);
}

/** Whoever didn't ask for it hears of the closing, and of messages that they haven't read. */
async function noticeClosing(tx: Tx, row: ConversationRow, at?: Date): Promise<void> {
  const kind = row.close_reason === 'silence' ? 'closed_for_silence' : 'closed';
  const leaving = SIDES.filter((side) => row[`user_${side}`] === row.closed_by);

  await dropNotices(tx, [row.user_a, row.user_b], [...REMINDERS, 'reveal_asked']);
  await addNotices(tx, [
    ...(row.notice_from ? [unreadNotice(row, row.notice_from)] : []),
    ...SIDES.map((side) => noticeTo(row, side, kind, at)),
  ]);
  await dropSeenNotices(tx, [
    ...readPositions(row),
    ...leaving.map((side) => seenEverything(row, side)),
  ]);
}

/** To the partner, a deleted account has simply left. */
export async function closeForShutOut(tx: Tx, { memberId, cause }: ShutOut): Promise<void> {
  const conversationId = await activeConversationId(tx, memberId);
  const reason = cause === 'sanction' ? 'moderation' : 'left';
  if (conversationId) await closeConversation(tx, { conversationId, memberId, reason });
}

/** The deadline is read again under the lock, so a reply that got there first keeps it open. */
export async function closeForSilence(
  tx: Tx,
  { id, user_a, user_b }: ConversationRow,
): Promise<void> {
  await lockWithPartners(tx, [user_a, user_b]);
  const row = await lockConversation(tx, { conversationId: id, memberId: user_a });
  const dueAt = closesAt(row, (await noClosingUntil(tx)) ?? row.check_at);
  if (!dueAt || dueAt > tx.now) return;

  await closeConversation(tx, { conversationId: id, memberId: null, reason: 'silence', dueAt });
  const neverRead = row[`read_${row.turn}`] < row.turn_seq && row.turn_seq <= row.message_count;
  if (neverRead) await markAbsent(tx, row[`user_${row.turn}`]);
}
