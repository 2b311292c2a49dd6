import { readCase } from '../cases/cases';
import type { Tx } from '../context/transaction';
import { lockMember } from '../members/locks';
import { settlePhotoReview } from '../profiles/photo';
import { dropCasePictures, readCasePictures } from '../verification/case-pictures';
import { settleFaceReview } from '../verification/review';

/**
 * Applies a moderator's decision on a `verification`, `age` or `photo` case, and deletes its
 * pictures. It does nothing for other cases or a second time, and leaves suspensions alone.
 */
export async function settleFaceCase(
  tx: Tx,
  caseId: string,
  outcome: 'pass' | 'fail',
): Promise<void> {
  const { subject_id: memberId } = await readCase(tx, caseId);
  await lockMember(tx, memberId);

  const [first] = await readCasePictures(tx, caseId);
  if (!first) return;
  await dropCasePictures(tx, caseId);

  const passed = outcome === 'pass';
  if (first.label === 'new_photo') await settlePhotoReview(tx, caseId, passed ? first.jpeg : null);
  else await settleFaceReview(tx, memberId, passed);
}
