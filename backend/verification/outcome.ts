import { VERIFICATION_ATTEMPTS } from '@bottle/protocol/limits';
import { SECOND_LOOK_AGE } from '@bottle/protocol/second-look';
import type { VerificationStep } from '@bottle/protocol/verification';
import type { Tx } from '../context/transaction';
import { lockWithPartners } from '../members/locks';
import { suspendForAgeCheck } from '../members/sanctions';
import { setVerification } from '../members/users';
import { frameHash } from './attempts';
import { openPictureCase } from './case-pictures';
import type { FaceDecision } from './decision';
import { sealTemplate } from './encryption';

export interface FaceAttempt {
  id: string;
  memberId: string;
  steps: VerificationStep[];
  frames: Buffer[];
}

/** Acts on a decision. Of two nodes that decide one attempt, the second changes nothing. */
export async function recordDecision(
  tx: Tx,
  attempt: FaceAttempt,
  decision: FaceDecision,
): Promise<void> {
  const { memberId, steps, frames } = attempt;
  const { secrets } = tx.context;
  await lockWithPartners(tx, [memberId]);
  const taken = await tx.db
    .deleteFrom('face_attempts')
    .where('id', '=', attempt.id)
    .returning('id')
    .executeTakeFirst();
  if (!taken) return;

  const check = await tx.db
    .selectFrom('face_checks')
    .select(['failed_attempts', 'spent_frames'])
    .where('user_id', '=', memberId)
    .executeTakeFirstOrThrow();
  if (decision.finding === 'retake') {
    const earlier = check.failed_attempts > 0 ? 'failed' : 'none';
    return setVerification(tx, memberId, earlier, decision.reason);
  }

  const { finding } = decision;
  const estimatedAge = Math.floor(decision.estimatedAge * 10) / 10;
  const pictures = frames.map((jpeg, at) => ({ jpeg, label: steps[at] ?? 'front' }));
  const template = sealTemplate(secrets, memberId, decision.template);
  const update = tx.db
    .updateTable('face_checks')
    .where('user_id', '=', memberId)
    .set('steps', null);
  if (finding === 'passed') {
    await update.set({ template, spent_frames: [] }).execute();
    if (estimatedAge < SECOND_LOOK_AGE) {
      const evidence = { estimatedAge };
      await openPictureCase(tx, { kind: 'second_look', subjectId: memberId, evidence }, pictures);
    }
    return setVerification(tx, memberId, 'passed');
  }

  const underage = finding === 'underage';
  const failed = check.failed_attempts + 1;
  if (!underage && failed < VERIFICATION_ATTEMPTS) {
    const spent = [...check.spent_frames, ...frames.map((frame) => frameHash(secrets, frame))];
    await update.set({ failed_attempts: failed, spent_frames: spent }).execute();
    return setVerification(tx, memberId, 'failed');
  }

  await update
    .set({ template, failed_attempts: VERIFICATION_ATTEMPTS, spent_frames: [] })
    .execute();
  await setVerification(tx, memberId, 'review');
  await openPictureCase(
    tx,
    {
      kind: underage ? 'age' : 'verification',
      subjectId: memberId,
      suspends: underage ? 'age_check' : null,
      evidence: { finding, estimatedAge },
    },
    pictures,
  );
  if (underage) await suspendForAgeCheck(tx, memberId);
}
