import { addMilliseconds } from 'date-fns/addMilliseconds';
import { min } from 'date-fns/min';
import { sql } from 'kysely';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { addNotices, dropSeenNotices, type Notice } from '../notices/notices';
import { noClosingUntil } from '../uptime/outages';
import { closeForSilence } from './closing';
import { closesAt, isUnderWay, offersLeaveAt, remindsAt } from './deadlines';
import { noticeTo, readPositions, unreadNotice } from './notices';
import type { ConversationRow } from './sides';

const BATCH = 200;
/** Most messages are read by then, and the others get their notice in time for its push. */
const UNREAD_FOR_MS = 5000;

interface Checked {
  row: ConversationRow;
  notices: Notice[];
  closing: Date | null;
}

/** Brings up to date each conversation that has new messages, or has reached a deadline. */
export async function checkDueConversations(context: Context): Promise<void> {
  for (let count = BATCH; count === BATCH;) {
    const batch = await transact(context, checkBatch);
    for (const { row, closing } of batch) {
      if (!closing || closing > context.clock.now()) continue;
      // A transaction of its own, because members are locked before their conversation.
      await transact(context, (tx) => closeForSilence(tx, row));
    }
    count = batch.length;
  }
}

async function checkBatch(tx: Tx): Promise<Checked[]> {
  const { rows } = await sql<ConversationRow>`
    select * from conversations where check_at <= ${tx.now}
    order by check_at limit ${sql.lit(BATCH)}
    for no key update skip locked`.execute(tx.db);
  if (rows.length === 0) return [];

  // If an outage delayed this closing, `check_at` holds the delayed deadline.
  const notBefore = await noClosingUntil(tx);
  const batch = rows.map((row) => check(row, closesAt(row, notBefore ?? row.check_at), tx.now));
  const changes = batch.map((checked) => ({ ...checked.row, check_at: nextCheck(checked) }));

  await dropSeenNotices(tx, rows.flatMap(readPositions));
  await addNotices(
    tx,
    batch.flatMap(({ notices }) => notices),
  );
  await sql`
    update conversations c
    set notice_from = next.notice_from, noticed_seq = next.noticed_seq, reminded = next.reminded,
      remind_from = next.remind_from, unanswered_told_seq = next.unanswered_told_seq,
      check_at = next.check_at
    from json_populate_recordset(null::conversations, ${JSON.stringify(changes)}::text::json) as next
    where c.id = any(${rows.map(({ id }) => id)}::uuid[]) and c.id = next.id`.execute(tx.db);
  return batch;
}

/** The notices that are due, and the row as it is once they have been stored. */
function check(before: ConversationRow, closing: Date | null, now: Date): Checked {
  const notices: Notice[] = [];
  // The closing will tell of what is unread. A reminder stored now could be mailed ahead of it.
  if (closing && closing <= now) return { row: before, notices, closing };

  let row = restartReminder(before);
  if (row.notice_from && addMilliseconds(row.notice_from, UNREAD_FOR_MS) <= now) {
    notices.push(unreadNotice(row, row.notice_from));
    row = { ...row, notice_from: null, noticed_seq: row.message_count };
  }
  const reminder = remindsAt(row);
  if (reminder && reminder <= now) {
    notices.push(noticeTo(row, row.turn, 'reminder', reminder));
    row = { ...row, reminded: true };
  }
  const unanswered = tellsUnansweredAt(row);
  if (unanswered && unanswered <= now) {
    notices.push(noticeTo(row, row.turn === 'a' ? 'b' : 'a', 'unanswered', unanswered));
    row = { ...row, unanswered_told_seq: row.turn_seq };
  }
  return { row, notices, closing };
}

/**
 * In a conversation that is under way, nobody is reminded of what they have read. If a further
 * message comes after the reminder's time, the wait starts again, or it would be reminded of at once.
 */
function restartReminder(row: ConversationRow): ConversationRow {
  const reminder = remindsAt(row);
  if (!isUnderWay(row) || !reminder || !row.notice_from || row.notice_from < reminder) return row;
  return { ...row, remind_from: row.notice_from };
}

/** Two who have revealed themselves may be talking elsewhere, so neither is told. */
function tellsUnansweredAt(row: ConversationRow): Date | null {
  return row.revealed_at || row.unanswered_told_seq === row.turn_seq ? null : offersLeaveAt(row);
}

function nextCheck({ row, closing }: Checked): Date | null {
  const unread = row.notice_from && addMilliseconds(row.notice_from, UNREAD_FOR_MS);
  const ahead = [unread, remindsAt(row), tellsUnansweredAt(row), closing].filter(
    (at) => at !== null,
  );
  return ahead.length > 0 ? min(ahead) : null;
}
