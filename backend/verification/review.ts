import type { Tx } from '../context/transaction';
import { setFaceDeclined } from '../members/standing';
import { setVerification } from '../members/users';

// A moderator's decisions on a face check. Each needs `lockPeople` first.

/** Lets an account in, unless it has been deleted. Others of its mailbox may take their own check. */
export async function passFace(tx: Tx, memberId: string): Promise<void> {
  const cleared = await setFaceDeclined(tx, memberId, false);
  await startAfresh(
    tx,
    cleared.filter((id) => id !== memberId),
  );
  const { status } = await tx.db
    .selectFrom('users')
    .select('status')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  if (status !== 'deleted') await setVerification(tx, memberId, 'passed');
}

/** Declines a person's face check, and returns the accounts changed. The template stays, for an appeal. */
export async function declineFace(tx: Tx, memberId: string): Promise<string[]> {
  const declined = await setFaceDeclined(tx, memberId, true);
  for (const id of declined) {
    await tx.db.deleteFrom('face_attempts').where('user_id', '=', id).execute();
    await setVerification(tx, id, 'failed');
  }
  return declined;
}

export async function grantNewTries(tx: Tx, memberId: string): Promise<void> {
  await startAfresh(tx, await setFaceDeclined(tx, memberId, false));
}

async function startAfresh(tx: Tx, memberIds: string[]): Promise<void> {
  for (const id of memberIds) {
    await tx.db
      .updateTable('face_checks')
      .set({ failed_attempts: 0, template: null })
      .where('user_id', '=', id)
      .execute();
    await setVerification(tx, id, 'none');
  }
}
