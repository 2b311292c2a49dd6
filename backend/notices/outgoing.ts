import { sql } from 'kysely';
import { runHook } from '../context/hooks';
import type { Tx } from '../context/transaction';
import type { NoticeChannel, NoticeKind } from './tables';
import type { Remark, Wording } from './words';

/** A notice on its way out. This is all that a mail or a push knows, and so could give away. */
export interface Outgoing {
  readonly id: number;
  readonly kind: NoticeKind;
  readonly conversationId: string | null;
  readonly afterSeq: number | null;
  readonly dueAt: Date;
  /** It is no longer true, and is dropped. */
  stale?: boolean;
  /** It is about an earlier conversation than the member's latest. */
  isEarlier?: boolean;
  /** Words that fit better than its kind's own. */
  wording?: Wording;
  /** Further sentences for a mail. */
  remarks: Remark[];
  /** When silence closes the conversation. */
  deadline?: Date;
}

declare module '../context/hooks' {
  interface Hooks {
    /**
     * These notices are about to be pushed or mailed. The topic that caused each one fills in what
     * is true now, or marks it stale, or drops it. Nothing is locked.
     */
    noticesDue: { memberId: string; channel: NoticeChannel; notices: Outgoing[] };
  }
}

/** The member's notices that are still true. A mail takes along those that aren't due yet. */
export async function checkOutgoing(
  tx: Tx,
  memberId: string,
  channel: NoticeChannel,
): Promise<Outgoing[]> {
  const waiting = tx.db
    .selectFrom('notices')
    .where('user_id', '=', memberId)
    .where('channel', '=', channel)
    .where('due_at', 'is not', null)
    .$if(channel === 'push', (query) => query.where('due_at', '<=', tx.now));
  const rows = await waiting
    .select(['id', 'kind', 'conversation_id as conversationId', 'after_seq as afterSeq'])
    .select((select) => select.ref('due_at').$notNull().as('dueAt'))
    .orderBy('due_at')
    .execute();
  const notices = rows.map((row): Outgoing => ({ ...row, remarks: [] }));

  await runHook(tx, 'noticesDue', { memberId, channel, notices });
  await deleteNotices(
    tx,
    notices.filter(({ stale }) => stale),
  );
  const left = await waiting.select('id').execute();
  return notices.filter((notice) => left.some(({ id }) => id === notice.id));
}

/** Gives those that were still there. */
export async function deleteNotices({ db }: Tx, notices: Outgoing[]): Promise<Outgoing[]> {
  if (notices.length === 0) return [];
  const { rows } = await sql<{ id: number }>`
    delete from notices where id = any(${notices.map(({ id }) => id)}::bigint[]) returning id
  `.execute(db);
  return notices.filter((notice) => rows.some(({ id }) => id === notice.id));
}
