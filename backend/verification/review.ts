import type { Tx } from '../context/transaction';
import { setVerification } from '../members/users';

/** Applies a moderator's decision on a face check. The member must be locked. */
export async function settleFaceReview(tx: Tx, memberId: string, passed: boolean): Promise<void> {
  // There is no row when the account has been deleted since.
  const check = await tx.db
    .updateTable('face_checks')
    .set((column) => ({ template: passed ? column.ref('template') : null }))
    .where('user_id', '=', memberId)
    .returning('user_id')
    .executeTakeFirst();
  if (check) await setVerification(tx, memberId, passed ? 'passed' : 'failed');
}
