import type { VerificationState } from '@bottle/protocol/me';
import type { RetakeReason } from '@bottle/protocol/verification';
import type { Tx } from '../database/transaction';
import { Refusal } from '../server/errors';

/** Locks the member, who may have deleted their account while their pictures were being read. */
export async function lockVerification(tx: Tx, memberId: string): Promise<VerificationState> {
  const { verification } = await tx.db
    .selectFrom('users')
    .select('verification')
    .where('id', '=', memberId)
    .where('status', '<>', 'deleted')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('unauthenticated', 'Sign in to continue.'));
  return verification;
}

export async function setVerification(
  tx: Tx,
  memberId: string,
  verification: VerificationState,
  retake: RetakeReason | null = null,
): Promise<void> {
  await tx.db
    .updateTable('users')
    .set({ verification, retake })
    .where('id', '=', memberId)
    .execute();
  tx.tell(memberId, { type: 'me.changed' });
}
