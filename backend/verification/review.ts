import type { Tx } from '../database/transaction';
import { lockMember } from '../members/locks';
import { settlePhotoReview } from '../profiles/photo';
import { readCasePictures } from './case-pictures';
import { setVerification } from './state';

export type ReviewOutcome = 'pass' | 'fail';

/**
 * Applies a moderator's decision on a `verification`, `age` or `photo` case, and deletes its
 * pictures. It does nothing for other cases or a second time, and leaves suspensions alone.
 */
export async function settleFaceCase(
  tx: Tx,
  caseId: string,
  outcome: ReviewOutcome,
): Promise<void> {
  const { subject_id: memberId } = await tx.db
    .selectFrom('cases')
    .select('subject_id')
    .where('id', '=', caseId)
    .executeTakeFirstOrThrow();
  await lockMember(tx, memberId);

  const [first] = await readCasePictures(tx, caseId);
  if (!first) return;
  await tx.db.deleteFrom('case_pictures').where('case_id', '=', caseId).execute();

  const passed = outcome === 'pass';
  if (first.label === 'new_photo') return settlePhotoReview(tx, caseId, passed ? first.jpeg : null);

  // There is no row when the account has been deleted since.
  const check = await tx.db
    .updateTable('face_checks')
    .set((column) => ({ template: passed ? column.ref('template') : null }))
    .where('user_id', '=', memberId)
    .returning('user_id')
    .executeTakeFirst();
  if (check) await setVerification(tx, memberId, passed ? 'passed' : 'failed');
}

/** Erases the profile, the photo, the template and any frames that no case holds. */
export async function eraseFaceAndProfile(tx: Tx, memberId: string): Promise<void> {
  for (const table of ['face_checks', 'photo_reviews', 'profiles'] as const) {
    await tx.db.deleteFrom(table).where('user_id', '=', memberId).execute();
  }
}
