import { sql } from 'kysely';
import type { Scope, Tx } from '../context/transaction';
import type { Row } from '../database/tables';
import { MINUTE_MS } from '../platform/calendar';
import type { NoticeChannel, NoticeKind } from './tables';

/** How long a member has to see a change in the app before they are told of it. */
const DELAY_MS: Record<NoticeChannel, number> = { push: 10_000, mail: 2 * MINUTE_MS };
const CHANNELS: NoticeChannel[] = ['push', 'mail'];

/** These go out at once, since they have waited for hours already. */
export const REMINDERS: NoticeKind[] = ['reminder', 'unanswered'];

export interface Notice {
  memberId: string;
  kind: NoticeKind;
  conversationId?: string;
  /** It has been seen once the member's read position in that conversation is past this. */
  afterSeq?: number;
  /** When the change happened, where the job that stores its notice runs late. */
  at?: Date;
  channels?: NoticeChannel[];
}

function dueAt(channel: NoticeChannel, happenedAt: Date): Date {
  return new Date(happenedAt.getTime() + DELAY_MS[channel]);
}

/** Stores notices in the transaction of the change that causes them. */
export async function addNotices(tx: Tx, notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;
  const rows = notices.flatMap(({ at = tx.now, channels = CHANNELS, ...notice }) =>
    channels.map((channel) => ({
      ...notice,
      channel,
      dueAt: REMINDERS.includes(notice.kind) ? at : dueAt(channel, at),
    })),
  );
  await sql`
    insert into notices (user_id, channel, kind, conversation_id, after_seq, due_at)
    select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as (
      "memberId" uuid, channel text, kind text, "conversationId" uuid, "afterSeq" int,
      "dueAt" timestamptz
    )`.execute(tx.db);
}

export async function dropNotices(
  { db }: Scope,
  memberIds: string[],
  kinds: NoticeKind[],
): Promise<void> {
  await sql`
    delete from notices where user_id = any(${memberIds}::uuid[]) and kind = any(${kinds}::text[])
  `.execute(db);
}

export interface ReadPosition {
  memberId: string;
  conversationId: string;
  seq: number;
}

/**
 * Drops the notices that these positions have passed, and gives them. A paused one stays: it tells
 * of a request that is withdrawn, which the member can't have seen.
 */
export async function dropSeenNotices(
  { db }: Tx,
  positions: ReadPosition[],
): Promise<Row<'notices'>[]> {
  const { rows } = await sql<Row<'notices'>>`
    delete from notices
    using json_to_recordset(${JSON.stringify(positions)}::text::json)
      as seen ("memberId" uuid, "conversationId" uuid, seq int)
    where user_id = any(${positions.map(({ memberId }) => memberId)}::uuid[])
      and user_id = "memberId" and conversation_id = "conversationId" and after_seq < seq
      and due_at is not null
    returning notices.*`.execute(db);
  return rows;
}

/** Holds back what hasn't gone out of a kind of notice, or lets it go as if it had just happened. */
export async function setNoticesPaused(
  { db, now }: Tx,
  { memberId, kind, afterSeq }: Notice,
  paused: boolean,
): Promise<void> {
  for (const channel of CHANNELS) {
    await db
      .updateTable('notices')
      .set({ due_at: paused ? null : dueAt(channel, now), after_seq: afterSeq })
      .where('user_id', '=', memberId)
      .where('kind', '=', kind)
      .where('channel', '=', channel)
      .execute();
  }
}
