import type { VerificationState } from '@bottle/protocol/me';
import type { Tx } from '../context/transaction';
import { Refusal } from '../platform/errors';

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
