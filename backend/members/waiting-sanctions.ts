import { sql } from 'kysely';
import type { Tx } from '../context/transaction';
import { lockMailboxes } from './mailboxes';
import { applyStanding } from './sanctions';
import { mailboxStanding, type Standing } from './standing';

// Version 0.1 sanctioned one account and left the others of its mailbox active. Upgrading closes
// nothing, so the sanction reaches those once none of them is in a conversation.

export async function queueMailboxSanction({ db }: Tx, memberId: string): Promise<void> {
  await db.updateTable('users').set({ sanction_waits: true }).where('id', '=', memberId).execute();
}

export async function applyWaitingSanctions(tx: Tx): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    update users waiting set sanction_waits = false
    where sanction_waits and not exists (
      select from users join active_members on user_id = id where mailbox_id = waiting.mailbox_id
    )
    returning id`.execute(tx.db);

  for (const { id } of rows) {
    await lockMailboxes(tx, [id]);
    const { status, sanction } = await mailboxStanding(tx, id);
    const isMilder = (own: Standing): boolean => own.status !== status && own.status !== 'banned';
    if (status !== 'active') await applyStanding(tx, id, { status, sanction }, isMilder);
  }
}
