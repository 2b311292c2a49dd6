import type { Context } from '../context/context';
import { transact } from '../context/transaction';
import { minutesAfter } from '../platform/calendar';
import { decide, type Decision } from './decision';
import { unseal } from './encryption';
import { ModelsBusy, modelsOf } from './models/model-thread';
import { recordDecision, type Attempt } from './outcome';
import { pixelsOf } from './pictures';

/** An attempt this old may be what keeps bringing its node down, so it isn't measured again. */
export const GIVE_UP_MINUTES = 30;

const INTERRUPTED: Decision = { finding: 'retake', reason: 'interrupted' };

/** A node's own turn-taking. Frames stay in the database until their turn, so a photo can cut in. */
const lines = new WeakMap<Context, { waiting: Set<string>; last: Promise<unknown> }>();

export function decideSoon(context: Context, attemptId: string): void {
  const line = lines.get(context) ?? { waiting: new Set(), last: Promise.resolve() };
  lines.set(context, line);
  if (line.waiting.has(attemptId)) return;

  line.waiting.add(attemptId);
  const turn = line.last
    .then(() => decideAttempt(context, attemptId))
    .finally(() => line.waiting.delete(attemptId));
  line.last = turn.catch(() => undefined);
  context.inBackground('face check', () => turn);
}

/**
 * Takes up what a restart or a dead node left pending. There is no lease to wait out: deciding an
 * attempt that another node has in hand only wastes a second.
 */
export async function resumeFaceChecks(context: Context): Promise<void> {
  const attempts = await context.db
    .selectFrom('face_attempts')
    .select('id')
    .orderBy('created_at')
    .execute();
  for (const { id } of attempts) decideSoon(context, id);
}

async function decideAttempt(context: Context, id: string): Promise<void> {
  const models = modelsOf(context);
  if (models.closed) return;
  const rows = await context.db
    .selectFrom('face_attempts')
    .innerJoin('face_frames', 'attempt_id', 'id')
    .select(['user_id', 'steps', 'created_at', 'picture'])
    .where('id', '=', id)
    .orderBy('position')
    .execute();
  if (!rows[0]) return;

  const attempt: Attempt = { id, memberId: rows[0].user_id, steps: rows[0].steps, frames: [] };
  let decision = INTERRUPTED;
  try {
    if (context.clock.now() < minutesAfter(rows[0].created_at, GIVE_UP_MINUTES)) {
      attempt.frames = rows.map(({ picture }) => unseal(context.secrets, id, picture));
      const pixels = await Promise.all(attempt.frames.map(pixelsOf));
      decision = decide(attempt.steps, await models.measureFrames(pixels));
    }
  } catch (err) {
    if (models.closed || err instanceof ModelsBusy) return;
    context.log.error({ err }, 'face check failed');
  }
  await transact(context, (tx) => recordDecision(tx, attempt, decision));
}
