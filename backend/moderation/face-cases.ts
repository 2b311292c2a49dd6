import { readCase } from '../cases/cases';
import type { Case } from '../cases/tables';
import { runHook } from '../context/hooks';
import type { Scope, Tx } from '../context/transaction';
import { shutOut } from '../members/hooks';
import { lockPeople } from '../members/mailboxes';
import { setFaceDeclined } from '../members/standing';
import { setVerification } from '../members/users';
import { removePhoto, settlePhotoReview } from '../profiles/photo';
import { dropCasePictures, readCasePictures } from '../verification/case-pictures';
import { declineFace, passFace } from '../verification/review';
import { isFaceCheck } from './actions';

/**
 * Applies a moderator's decision to a face check or a photo, deletes the case's pictures, and gives
 * the accounts to tell. It does nothing a second time, and leaves suspensions alone.
 */
export async function settleFaceCase(
  tx: Tx,
  caseId: string,
  outcome: 'pass' | 'fail',
): Promise<string[]> {
  const found = await readCase(tx, caseId);
  const { subject_id: memberId } = found;
  await lockPeople(tx, [memberId]);

  const [first] = await readCasePictures(tx, caseId);
  await dropCasePictures(tx, caseId);
  if (first?.label === 'new_photo') {
    const approved = outcome === 'pass' ? first.jpeg : null;
    return (await settlePhotoReview(tx, caseId, approved)) ? [memberId] : [];
  }
  if (!isFaceCheck(found)) return [];
  // A case without frames is one that was reversed, or has been decided already.
  if (!first && (await verificationOf(tx, memberId)) !== 'review') return [];

  if (outcome === 'fail') return declineFace(tx, memberId);
  await passFace(tx, memberId);
  // After a reversal, they may have bottles that waited meanwhile.
  await runHook(tx, 'standingChanged', [memberId]);
  return [memberId];
}

/** Undoes the decision on a face check or a photo. The pictures went with it, and don't come back. */
export async function undoFaceDecision(tx: Tx, settled: Case, memberId: string): Promise<void> {
  const wasPassed = settled.state === 'dismissed';
  if (settled.kind === 'photo' && wasPassed) await removePhoto(tx, memberId);
  else if (!isFaceCheck(settled)) return;
  else if (wasPassed || (await setFaceDeclined(tx, memberId, false)).length > 0) {
    await setVerification(tx, memberId, 'review');
  }
  // They are back among those who are still joining, who can't be in a conversation.
  if (wasPassed) await shutOut(tx, { memberId, cause: 'sanction' });
}

async function verificationOf({ db }: Scope, memberId: string): Promise<string> {
  const { verification } = await db
    .selectFrom('users')
    .select('verification')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return verification;
}
