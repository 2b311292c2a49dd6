import { VERIFICATION_ATTEMPTS } from '@bottle/protocol/limits';
import type { FramesCause, VerificationStep } from '@bottle/protocol/verification';
import type { Scope, Tx } from '../context/transaction';
import { lockActiveMember } from '../members/locks';
import type { Caller } from '../members/sessions';
import { setVerification } from '../members/users';
import { minutesAfter } from '../platform/calendar';
import { Refusal } from '../platform/errors';
import type { Secrets } from '../platform/secrets';
import { seal } from './encryption';
import { ModelsBusy } from './models/model-thread';
import { pickSteps } from './steps';

const STEPS_MINUTES = 15;
/** Across all nodes. One of them decides this many in about 20 minutes, before any is given up. */
export const MAX_WAITING_ATTEMPTS = 1000;

export async function attemptsLeft({ db }: Scope, memberId: string): Promise<number> {
  const check = await db
    .selectFrom('users')
    .leftJoin('face_checks', 'user_id', 'id')
    .select(['face_declined', 'failed_attempts'])
    .where('id', '=', memberId)
    .executeTakeFirst();
  return check?.face_declined ? 0 : VERIFICATION_ATTEMPTS - (check?.failed_attempts ?? 0);
}

/** Records the consent and picks the steps, which replace any that were asked for earlier. */
export async function beginAttempt(tx: Tx, caller: Caller): Promise<VerificationStep[]> {
  await requireOpen(tx, caller);
  const asked = { consented_at: tx.now, steps: pickSteps() };
  await tx.db
    .insertInto('face_checks')
    .values({ user_id: caller.id, ...asked })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(asked))
    .execute();
  return asked.steps;
}

/** Stores the frames and makes the member pending. Gives the attempt's id. */
export async function submitFrames(tx: Tx, caller: Caller, frames: Buffer[]): Promise<string> {
  const { secrets } = tx.context;
  await requireOpen(tx, caller);

  const check = await tx.db
    .selectFrom('face_checks')
    .select(['steps', 'consented_at', 'spent_frames'])
    .where('user_id', '=', caller.id)
    .executeTakeFirst();
  if (!check?.steps || minutesAfter(check.consented_at, STEPS_MINUTES) < tx.now) {
    throw refusal(
      'no_steps',
      `Consent and ask for steps first. They last ${STEPS_MINUTES} minutes.`,
    );
  }
  if (frames.some((frame) => check.spent_frames.includes(frameHash(secrets, frame)))) {
    throw refusal('replayed', 'These frames were sent in an earlier attempt. Take new ones.');
  }
  const { waiting } = await tx.db
    .selectFrom('face_attempts')
    .select(({ fn }) => fn.countAll<number>().as('waiting'))
    .executeTakeFirstOrThrow();
  if (waiting >= MAX_WAITING_ATTEMPTS) throw new ModelsBusy();

  const { id } = await tx.db
    .insertInto('face_attempts')
    .values({ user_id: caller.id, steps: check.steps, created_at: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const rows = frames.map((frame, position) => ({
    attempt_id: id,
    position,
    picture: seal(secrets, id, frame),
  }));
  await tx.db.insertInto('face_frames').values(rows).execute();
  await setVerification(tx, caller.id, 'pending');
  return id;
}

/** Frames are hashed after re-encoding, so editing a file's metadata doesn't disguise it. */
export function frameHash(secrets: Secrets, frame: Buffer): string {
  return secrets.fingerprint('frame', frame.toString('base64'));
}

async function requireOpen(tx: Tx, caller: Caller): Promise<void> {
  if (caller.onboarding === 'birth_date') {
    throw new Refusal('onboarding_incomplete', 'Give your date of birth first.');
  }
  await lockActiveMember(tx, caller.id);
  const { verification: state } = await tx.db
    .selectFrom('users')
    .select('verification')
    .where('id', '=', caller.id)
    .executeTakeFirstOrThrow();
  if (state !== 'none' && state !== 'failed') {
    throw refusal('not_open', `No new face check can start while yours is "${state}".`);
  }
  if ((await attemptsLeft(tx, caller.id)) <= 0) {
    throw refusal('not_open', 'A moderator declined your face check, and no attempt is left.');
  }
}

function refusal(cause: FramesCause, message: string): Refusal {
  return new Refusal('invalid', message, { cause });
}
