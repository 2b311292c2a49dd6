import { runHook } from '../context/hooks';
import type { Tx } from '../context/transaction';

/** Keeps a member's bottles from being found until their next signed-in call. Lock them first. */
export async function markAbsent(tx: Tx, memberId: string): Promise<void> {
  await tx.db
    .updateTable('users')
    .set({ absent: true, awaiting_return: true })
    .where('id', '=', memberId)
    .execute();
  await runHook(tx, 'standingChanged', [memberId]);
}

/** The next signed-in call of this locked member will run the `memberReturned` hook. */
export async function awaitReturn({ db }: Tx, memberId: string): Promise<void> {
  await db.updateTable('users').set({ awaiting_return: true }).where('id', '=', memberId).execute();
}

export async function markReturned(tx: Tx, memberId: string): Promise<void> {
  await tx.db
    .updateTable('users')
    .set({ absent: false, awaiting_return: false })
    .where('id', '=', memberId)
    .execute();
  await runHook(tx, 'standingChanged', [memberId]);
  await runHook(tx, 'memberReturned', memberId);
}
