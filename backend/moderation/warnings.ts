import type { Warning } from '@bottle/protocol/reports';
import { sql } from 'kysely';
import type { Scope, Tx } from '../context/transaction';
import { notFound } from '../platform/errors';

export async function warn(
  tx: Tx,
  memberId: string,
  warning: Pick<Warning, 'kind' | 'rule' | 'note'> & { case_id: string },
): Promise<void> {
  await tx.db
    .insertInto('warnings')
    .values({ ...warning, user_id: memberId, created_at: tx.now })
    .execute();
  tx.tell(memberId, { type: 'me.changed' });
}

export async function withdrawWarnings(tx: Tx, memberId: string, caseId: string): Promise<void> {
  await tx.db
    .deleteFrom('warnings')
    .where('user_id', '=', memberId)
    .where('case_id', '=', caseId)
    .execute();
  tx.tell(memberId, { type: 'me.changed' });
}

/** Oldest first. */
export async function listWarnings(
  { db }: Scope,
  memberId: string,
  which: 'unread' | 'all',
): Promise<Warning[]> {
  const rows = await db
    .selectFrom('warnings')
    .select(['id', 'kind', 'rule', 'note', 'created_at'])
    .where('user_id', '=', memberId)
    .$if(which === 'unread', (all) => all.where('read_at', 'is', null))
    .orderBy('created_at')
    .execute();
  return rows.map(({ created_at, ...row }) => ({ ...row, createdAt: created_at.toISOString() }));
}

export async function acknowledgeWarning(tx: Tx, memberId: string, id: string): Promise<void> {
  await tx.db
    .updateTable('warnings')
    .set({ read_at: sql`coalesce(read_at, ${tx.now})` })
    .where('id', '=', id)
    .where('user_id', '=', memberId)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  // The member's other devices are showing it too.
  tx.tell(memberId, { type: 'me.changed' });
}
