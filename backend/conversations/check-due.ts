import { min } from 'date-fns';
import { sql } from 'kysely';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { addNotices, dropSeenNotices, dueAt, type Notice } from '../notices/notices';
import type { NoticeKind } from '../notices/tables';
import { callWatchers } from '../ocean/call-watchers';
import { minutesAfter } from '../platform/calendar';
import { closeForSilence } from './closing';
import { closesAt, hasTaken, remindsAt } from './deadlines';
import { noticeTo, readPositions, unreadNotice } from './notices';
import type { ConversationRow } from './sides';

const BATCH = 200;

/** Brings up to date each conversation that has new messages, or has reached a deadline. */
export async function checkDueConversations(context: Context): Promise<void> {
  let hasClosedLate = false;
  for (let checked = BATCH; checked === BATCH;) {
    const rows = await transact(context, checkBatch);
    for (const row of rows) {
      const deadline = closesAt(row);
      if (!deadline || deadline > context.clock.now()) continue;
      // A transaction of its own, because members are locked before their conversation.
      await transact(context, (tx) => closeForSilence(tx, row));
      hasClosedLate ||= minutesAfter(deadline, 1) < context.clock.now();
    }
    checked = rows.length;
  }
  // After a stop, the minute's jobs have already run without these bottles.
  if (hasClosedLate) await callWatchers(context);
}

async function checkBatch(tx: Tx): Promise<ConversationRow[]> {
  const { rows } = await sql<ConversationRow>`
    select * from conversations where check_at <= ${tx.now}
    order by check_at limit ${sql.lit(BATCH)}
    for no key update skip locked`.execute(tx.db);
  if (rows.length === 0) return rows;

  const notices: Notice[] = [];
  const changes = rows.map((before) => {
    const row = takeDueNotices(before, tx.now, notices);
    const { id, notice_from, noticed_seq, turn_since, reminded } = row;
    return { id, notice_from, noticed_seq, turn_since, reminded, check_at: nextCheck(row) };
  });

  await dropSeenNotices(tx, rows.flatMap(readPositions));
  await addNotices(tx, notices);
  await sql`
    update conversations c
    set notice_from = next.notice_from, noticed_seq = next.noticed_seq, reminded = next.reminded,
      turn_since = next.turn_since, check_at = next.check_at
    from json_populate_recordset(null::conversations, ${JSON.stringify(changes)}::text::json) as next
    where c.id = any(${rows.map(({ id }) => id)}::uuid[]) and c.id = next.id`.execute(tx.db);
  return rows;
}

/** Adds what is due to `notices`, and gives the row as it is without them. */
function takeDueNotices(before: ConversationRow, now: Date, notices: Notice[]): ConversationRow {
  // The closing tells of what is unread. Until it commits, another node could mail a reminder.
  const deadline = closesAt(before);
  if (deadline && deadline <= now) return before;

  let row = restartAfterLull(before);
  if (row.notice_from && dueAt('push', row.notice_from) <= now) {
    notices.push(unreadNotice(row, row.notice_from));
    row = { ...row, notice_from: null, noticed_seq: row.message_count };
  }
  const reminder = remindsAt(row);
  if (reminder && reminder <= now) {
    notices.push(noticeTo(row, row.turn, reminderKind(row), reminder));
    row = { ...row, reminded: true };
  }
  return row;
}

/**
 * Once a conversation has taken, a reminder's hour passes unused if everything has been read. The
 * wait then starts again from the next message, which would otherwise be reminded of at once.
 */
function restartAfterLull(row: ConversationRow): ConversationRow {
  const reminder = remindsAt(row);
  if (!hasTaken(row) || !reminder || !row.notice_from || row.notice_from < reminder) return row;
  return { ...row, turn_since: row.notice_from };
}

function reminderKind(row: ConversationRow): NoticeKind {
  if (closesAt(row)) return 'closing_soon';
  return row.message_count === 0 ? 'first_word' : 'reminder';
}

function nextCheck(row: ConversationRow): Date | null {
  const deadlines = [
    row.notice_from && dueAt('push', row.notice_from),
    remindsAt(row),
    closesAt(row),
  ];
  const ahead = deadlines.filter((deadline) => deadline !== null);
  return ahead.length > 0 ? min(ahead) : null;
}
