import { sql } from 'kysely';
import { runHook } from '../context/hooks';
import type { Tx } from '../context/transaction';
import { accountsOf } from './mailboxes';

// A block has a row from each live account of one mailbox to every account of the other, so that
// drawing a bottle needn't know about mailboxes. The rows of one block share its date.

/** Keeps two people apart for as long as the blocker has an account. Call `lockMailboxes` first. */
export async function block(tx: Tx, blockerId: string, blockedId: string): Promise<void> {
  const { rows } = await sql<{ blocker_id: string; blocked_id: string }>`
    insert into blocks (blocker_id, blocked_id, created_at)
    select blocker.id, blocked.id, ${tx.now}
    from users blocker, ${accountsOf(blockedId)} as blocked
    where blocker.id in ${accountsOf(blockerId)} and blocker.status <> 'deleted'
    on conflict (blocker_id, blocked_id)
    do update set created_at = excluded.created_at where blocks.created_at is null
    returning blocker_id, blocked_id`.execute(tx.db);

  for (const row of rows) {
    await runHook(tx, 'memberBlocked', { blockerId: row.blocker_id, blockedId: row.blocked_id });
  }
  await runHook(
    tx,
    'standingChanged',
    rows.flatMap((row) => [row.blocker_id, row.blocked_id]),
  );
}

/** Gives every account of a locked mailbox the blocks that any of them made or received. */
export async function spreadBlocks({ db }: Tx, memberId: string): Promise<void> {
  const accounts = accountsOf(memberId);
  await sql`
    insert into blocks (blocker_id, blocked_id, created_at)
    select blocker_id, account.id, blocks.created_at from blocks, ${accounts} as account
    where blocked_id in ${accounts}
    union
    select account.id, blocked_id, blocks.created_at from blocks, users account
    where blocker_id in ${accounts} and account.id in ${accounts} and account.status <> 'deleted'
    on conflict do nothing`.execute(db);
}

/** Also lets go of the standings that were kept only for these blocks' sake. */
export async function dropBlocksBy({ db, now }: Tx, blockerId: string): Promise<void> {
  await sql`
    with dropped as (delete from blocks where blocker_id = ${blockerId} returning blocked_id)
    update standings set check_at = ${now} where user_id in (select blocked_id from dropped)
  `.execute(db);
}
