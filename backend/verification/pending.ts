import pLimit, { type LimitFunction } from 'p-limit';
import type { Context } from '../context/context';
import { transact } from '../context/transaction';
import { minutesAfter } from '../platform/calendar';
import { decide, type FaceDecision } from './decision';
import { unseal } from './encryption';
import { ModelsBusy, modelsOf } from './models/model-thread';
import { recordDecision, type FaceAttempt } from './outcome';
import { pixelsOf } from './pictures';

/** An attempt this old may be one that crashes every node that measures it, so it is given up. */
export const GIVE_UP_MINUTES = 30;

const INTERRUPTED: FaceDecision = { finding: 'retake', reason: 'interrupted' };

/** A node decides one attempt at a time, so a profile photo never waits behind the whole queue. */
const queues = new WeakMap<Context, { waiting: Set<string>; inTurn: LimitFunction }>();

export function decideSoon(context: Context, attemptId: string): void {
  const queue = queues.get(context) ?? { waiting: new Set(), inTurn: pLimit(1) };
  queues.set(context, queue);
  if (queue.waiting.has(attemptId)) return;

  queue.waiting.add(attemptId);
  context.inBackground('face check', () =>
    queue.inTurn(decideAttempt, context, attemptId).finally(() => queue.waiting.delete(attemptId)),
  );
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

  const attempt: FaceAttempt = { id, memberId: rows[0].user_id, steps: rows[0].steps, frames: [] };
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
