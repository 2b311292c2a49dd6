import { runHook } from '../context/hooks';
import type { Tx } from '../context/transaction';

/** Keeps two members' bottles from each other for good. Both must be locked. */
export async function block(tx: Tx, blockerId: string, blockedId: string): Promise<void> {
  await tx.db
    .insertInto('blocks')
    .values({ blocker_id: blockerId, blocked_id: blockedId, created_at: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await runHook(tx, 'standingChanged', [blockerId, blockedId]);
}
