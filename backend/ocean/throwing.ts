import { DRIFT_DAYS } from '@bottle/protocol/limits';
import type { ThrownBottle, ThrowRequest } from '@bottle/protocol/ocean';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { lockActiveMember } from '../members/locks';
import { dropNotices } from '../notices/notices';
import { daysAfter, secondsUntil } from '../platform/calendar';
import { Refusal, TryLater } from '../platform/errors';
import { screenText, submitTexts, type Delivery, type TextRuling } from '../trust/screening';
import { isAnchored } from './eligibility';
import { detectLanguage } from './language';
import { countThrow, readQuota } from './quotas';

/** What the content check leaves on a bottle that it lets through. */
type Marks = Pick<TextRuling, 'hold' | 'caution'> & { help: boolean };

export async function throwBottle(
  context: Context,
  authorId: string,
  request: ThrowRequest,
): Promise<ThrownBottle> {
  const writing = { authorId, source: 'bottle', text: request.text } as const;
  const screening = screenText(writing, context.clock.now());
  const { help } = screening;
  const result = await transact(context, (tx) =>
    submitTexts(tx, [screening], (ruling) =>
      storeThrow(tx, authorId, request, { ...ruling, help }),
    ),
  );
  if (result instanceof Refusal) throw result;
  return { ...result, help: help || undefined };
}

/** A repeat and the quota come first: nobody is penalised for a bottle that they couldn't throw. */
async function storeThrow(
  tx: Tx,
  authorId: string,
  request: ThrowRequest,
  ruling: TextRuling & Marks,
): Promise<Delivery<ThrownBottle>> {
  await lockActiveMember(tx, authorId);
  const underReview = ruling.hold || undefined;
  const earlier = await earlierThrow(tx, authorId, request.clientId);
  if (earlier) return { fate: 'skipped', answer: { ...earlier, underReview } };

  await refuseIfNoneLeft(tx, authorId);
  if (ruling.contact || ruling.breaksRules) return { fate: 'refused' };

  const bottle = await setAdrift(tx, authorId, request, ruling);
  await countThrow(tx, authorId);
  await dropNotices(tx, [authorId], ['new_bottle']);
  return { fate: 'stored', answer: { ...bottle, underReview }, bottleId: bottle.id };
}

async function earlierThrow(
  { db }: Tx,
  authorId: string,
  clientId: string,
): Promise<ThrownBottle | undefined> {
  const earlier = await db
    .selectFrom('bottles')
    .select(['id', 'expires_at'])
    .where('author_id', '=', authorId)
    .where('client_id', '=', clientId)
    .executeTakeFirst();
  return earlier && { id: earlier.id, expiresAt: earlier.expires_at.toISOString() };
}

async function refuseIfNoneLeft(tx: Tx, authorId: string): Promise<void> {
  const { bottlesLeft, bottlesRefillAt } = await readQuota(tx, authorId);
  if (bottlesLeft > 0) return;
  const wait = secondsUntil(bottlesRefillAt, tx.now);
  throw new TryLater('bottle_quota', 'You have no bottle left this month.', wait);
}

/** Puts a bottle in the ocean, with no check and no charge. The author must be locked. */
export async function setAdrift(
  tx: Tx,
  authorId: string,
  { text, clientId }: ThrowRequest,
  { hold = false, caution = false, help = false }: Partial<Marks> = {},
): Promise<ThrownBottle> {
  const author = await tx.db
    .selectFrom('users')
    .select(['language', isAnchored(authorId).as('anchored')])
    .where('id', '=', authorId)
    .executeTakeFirstOrThrow();
  const expiresAt = daysAfter(tx.now, DRIFT_DAYS);
  const { id } = await tx.db
    .insertInto('bottles')
    .values({
      author_id: authorId,
      client_id: clientId,
      text,
      language: await detectLanguage(text, author.language),
      caution,
      help,
      hidden: hold,
      anchored: hold || author.anchored,
      announce_at: tx.now,
      created_at: tx.now,
      expires_at: expiresAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  tx.tell(authorId, { type: 'bottles.changed' });
  return { id, expiresAt: expiresAt.toISOString() };
}
