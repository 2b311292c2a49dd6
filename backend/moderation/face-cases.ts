import { readCase } from '../cases/cases';
import type { Tx } from '../context/transaction';
import { lockMailboxes } from '../members/mailboxes';
import { settlePhotoReview } from '../profiles/photo';
import { dropCasePictures, readCasePictures } from '../verification/case-pictures';
import { declineFace, passFace } from '../verification/review';

/**
 * Applies a moderator's decision on a `verification`, `age` or `photo` case, deletes its pictures,
 * and gives the accounts that it concerns. It does nothing for other cases or a second time, and
 * leaves suspensions alone.
 */
export async function settleFaceCase(
  tx: Tx,
  caseId: string,
  outcome: 'pass' | 'fail',
): Promise<string[]> {
  const { subject_id: memberId } = await readCase(tx, caseId);
  await lockMailboxes(tx, [memberId]);

  const [first] = await readCasePictures(tx, caseId);
  if (!first) return [];
  await dropCasePictures(tx, caseId);

  const passed = outcome === 'pass';
  if (first.label === 'new_photo') {
    return (await settlePhotoReview(tx, caseId, passed ? first.jpeg : null)) ? [memberId] : [];
  }
  if (!passed) return declineFace(tx, memberId);
  await passFace(tx, memberId);
  return [memberId];
}
