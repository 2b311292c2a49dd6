import type { MismatchCause } from '@bottle/protocol/profile';
import type { Context } from '../context/context';
import { transact, type Scope, type Tx } from '../context/transaction';
import { lockActiveMember } from '../members/locks';
import type { Caller } from '../members/sessions';
import { Refusal } from '../platform/errors';
import { openPictureCase, type CasePicture } from '../verification/case-pictures';
import { unsealTemplate } from '../verification/encryption';
import { modelsOf } from '../verification/models/model-thread';
import { pixelsOf } from '../verification/pictures';
import { decidePhoto, type Mismatch } from './photo-decision';
import { requireVerified } from './profile';

const MISMATCHES_BEFORE_REVIEW = 3;

const MESSAGES: Record<MismatchCause, string> = {
  no_face: 'No face was found in that photo.',
  two_faces: 'That photo shows more than one face.',
  other_face: "That photo doesn't match your verified face.",
  in_review: "That photo doesn't match your verified face, so a moderator will look at it.",
};

export async function readPhoto({ db }: Scope, memberId: string): Promise<Buffer | null> {
  const row = await db
    .selectFrom('profiles')
    .select('photo')
    .where('user_id', '=', memberId)
    .executeTakeFirst();
  return row?.photo ?? null;
}

export async function changePhoto(context: Context, caller: Caller, jpeg: Buffer): Promise<void> {
  requireVerified(caller);
  const measured = await modelsOf(context).measurePhoto(await pixelsOf(jpeg));

  // A refusal is thrown after the commit, since it would otherwise undo the count of mismatches.
  const cause = await transact(context, async (tx) => {
    await lockActiveMember(tx, caller.id);
    const template = await readTemplate(tx, caller.id);
    const verdict = decidePhoto(measured, template, context.settings.mode);
    if (verdict === 'nudity') {
      const details = { rule: 'sexual', field: 'photo' } as const;
      throw new Refusal('content_rejected', 'That photo seems to show nudity.', details);
    }
    // Without a template no photo can match, so more tries would be pointless.
    const tries = template ? MISMATCHES_BEFORE_REVIEW : 1;
    if (verdict !== 'accepted')
      return countMismatch(tx, caller.id, { jpeg, finding: verdict, tries });
    await storePhoto(tx, caller.id, jpeg);
    return null;
  });
  if (cause) throw new Refusal('photo_mismatch', MESSAGES[cause], { field: 'photo', cause });
}

/** False, with nothing changed, if the member has a newer photo by now. */
export async function settlePhotoReview(
  tx: Tx,
  caseId: string,
  approved: Buffer | null,
): Promise<boolean> {
  const review = await tx.db
    .deleteFrom('photo_reviews')
    .where('case_id', '=', caseId)
    .returning('user_id')
    .executeTakeFirst();
  if (!review) return false;
  if (approved) await storePhoto(tx, review.user_id, approved);
  else tx.tell(review.user_id, { type: 'me.changed' });
  return true;
}

/** For when the photos that wait for a moderator can no longer be decrypted. */
export async function dropPhotoReviews({ db }: Tx): Promise<void> {
  await db.deleteFrom('photo_reviews').execute();
}

async function readTemplate(tx: Tx, memberId: string): Promise<number[] | null> {
  const check = await tx.db
    .selectFrom('face_checks')
    .select('template')
    .where('user_id', '=', memberId)
    .executeTakeFirst();
  return check?.template ? unsealTemplate(tx.context.secrets, memberId, check.template) : null;
}

/** Stores a photo with no check. */
export async function storePhoto(tx: Tx, memberId: string, photo: Buffer): Promise<void> {
  await tx.db
    .insertInto('profiles')
    .values({ user_id: memberId, photo })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ photo }))
    .execute();
  await tx.db.deleteFrom('photo_reviews').where('user_id', '=', memberId).execute();
  tx.tell(memberId, { type: 'me.changed' });
}

/** Takes away a photo that was passed by mistake. The member must add another to go on. */
export async function removePhoto(tx: Tx, memberId: string): Promise<void> {
  await tx.db
    .updateTable('profiles')
    .set({ photo: null })
    .where('user_id', '=', memberId)
    .execute();
  tx.tell(memberId, { type: 'me.changed' });
}

/** A face that the detector misses counts too, or its owner could never reach a moderator. */
async function countMismatch(
  tx: Tx,
  memberId: string,
  { jpeg, finding, tries }: { jpeg: Buffer; finding: Mismatch; tries: number },
): Promise<MismatchCause> {
  const review = await tx.db
    .insertInto('photo_reviews')
    .values({ user_id: memberId, mismatches: 1 })
    .onConflict((conflict) =>
      conflict
        .column('user_id')
        .doUpdateSet((row) => ({ mismatches: row('photo_reviews.mismatches', '+', 1) })),
    )
    .returning(['mismatches', 'case_id'])
    .executeTakeFirstOrThrow();
  if (review.case_id || review.mismatches < tries) return finding;

  const pictures: CasePicture[] = [{ label: 'new_photo', jpeg }];
  const current = await readPhoto(tx, memberId);
  if (current) pictures.push({ label: 'current_photo', jpeg: current });
  const newCase = { kind: 'photo', subjectId: memberId, evidence: { finding } } as const;
  await tx.db
    .updateTable('photo_reviews')
    .set({ case_id: await openPictureCase(tx, newCase, pictures) })
    .where('user_id', '=', memberId)
    .execute();
  return 'in_review';
}
