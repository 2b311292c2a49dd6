import { sql } from 'kysely';
import { runHook } from '../context/hooks';
import type { Tx } from '../context/transaction';
import { recheckStanding } from './lapsed-standings';
import { accountsOf } from './mailboxes';

/** Keeps two people apart for as long as the blocker has an account. Call `lockPeople` first. */
export async function block(tx: Tx, blockerId: string, blockedId: string): Promise<void> {
  await sql`
    insert into blocks (blocker_id, blocked_id, created_at)
    values (${blockerId}, ${blockedId}, ${tx.now})
    on conflict (blocker_id, blocked_id)
    do update set created_at = coalesce(blocks.created_at, excluded.created_at)`.execute(tx.db);

  const { rows: pairs } = await sql<{ blockerId: string; blockedId: string }>`
    select blocker.id as "blockerId", blocked.id as "blockedId"
    from ${accountsOf(blockerId)} as blocker, ${accountsOf(blockedId)} as blocked`.execute(tx.db);
  for (const pair of pairs) await runHook(tx, 'memberBlocked', pair);
  await runHook(tx, 'standingChanged', [...new Set(pairs.flatMap(Object.values))]);
}

/** A departing account's blocks end, unless the same person has another account to hand them to. */
export async function dropBlocksBy(tx: Tx, blockerId: string): Promise<void> {
  const { rows } = await sql<{ blocked_id: string }>`
    with dropped as (delete from blocks where blocker_id = ${blockerId} returning *),
    handed_on as (
      insert into blocks (blocker_id, blocked_id, created_at)
      select other.id, blocked_id, dropped.created_at from dropped, users other
      where other.id in ${accountsOf(blockerId)}
        and other.id <> ${blockerId} and other.status <> 'deleted'
      on conflict do nothing
    )
    select blocked_id from dropped`.execute(tx.db);
  for (const { blocked_id } of rows) await recheckStanding(tx, blocked_id);
}
