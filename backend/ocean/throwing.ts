import { DRIFT_DAYS } from '@bottle/protocol/limits';
import type { ThrownBottle, ThrowRequest } from '@bottle/protocol/ocean';
import { checkContent } from '../content/check';
import type { Context } from '../context/context';
import { reading, transact, type Scope, type Tx } from '../context/transaction';
import { lockMember } from '../members/locks';
import { daysAfter, secondsUntil } from '../platform/calendar';
import { TryLater } from '../platform/errors';
import { contactRefusal, recordFlag, recordRejection, statesUnderage } from '../trust/screening';
import { isAnchored } from './eligibility';
import { countThrow, readQuota } from './quotas';

export async function throwBottle(
  context: Context,
  authorId: string,
  request: ThrowRequest,
): Promise<ThrownBottle> {
  const { text } = request;
  const contactDetails = contactRefusal(text);
  const judgement = checkContent(text);
  const origin = { authorId, source: 'bottle', text } as const;

  if (!statesUnderage(judgement) && (contactDetails || judgement.verdict === 'reject')) {
    // Nobody is penalised for a bottle that they couldn't have thrown anyway.
    const earlier = await earlierThrowOrQuota(reading(context), authorId, request);
    if (earlier) return earlier;
    if (contactDetails) throw contactDetails;
  }
  if (judgement.verdict === 'reject') {
    throw await recordRejection(context, {
      ...origin,
      rule: judgement.rule,
      score: judgement.score,
    });
  }

  return transact(context, async (tx) => {
    await lockMember(tx, authorId);
    const earlier = await earlierThrowOrQuota(tx, authorId, request);
    if (earlier) return earlier;

    const bottle = await setAdrift(tx, authorId, request);
    await countThrow(tx, authorId);
    if (judgement.verdict === 'flag') {
      const { rule, score } = judgement;
      await recordFlag(tx, { ...origin, rule, score, bottleId: bottle.id });
    }
    return bottle;
  });
}

/** The first answer if this throw is a repeat. Otherwise nothing, provided that a bottle is left. */
async function earlierThrowOrQuota(
  scope: Scope,
  authorId: string,
  { clientId }: ThrowRequest,
): Promise<ThrownBottle | null> {
  const earlier = await scope.db
    .selectFrom('bottles')
    .select(['id', 'expires_at'])
    .where('author_id', '=', authorId)
    .where('client_id', '=', clientId)
    .executeTakeFirst();
  if (earlier) return { id: earlier.id, expiresAt: earlier.expires_at.toISOString() };

  const { bottlesLeft, bottlesRefillAt } = await readQuota(scope, authorId);
  if (bottlesLeft > 0) return null;
  const wait = secondsUntil(bottlesRefillAt, scope.now);
  throw new TryLater('bottle_quota', 'You have no bottle left this month.', wait);
}

/** Puts a bottle in the ocean, with no check and no charge. The author must be locked. */
export async function setAdrift(
  tx: Tx,
  authorId: string,
  request: ThrowRequest,
): Promise<ThrownBottle> {
  const expiresAt = daysAfter(tx.now, DRIFT_DAYS);
  const { id } = await tx.db
    .insertInto('bottles')
    .values({
      author_id: authorId,
      client_id: request.clientId,
      text: request.text,
      anchored: isAnchored(authorId),
      announce_at: tx.now,
      created_at: tx.now,
      expires_at: expiresAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  tx.tell(authorId, { type: 'bottles.changed' });
  return { id, expiresAt: expiresAt.toISOString() };
}
