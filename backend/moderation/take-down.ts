import type { ContentRule } from '@bottle/protocol/content';
import { recordRemoved, unsettledCases } from '../cases/cases';
import type { Case } from '../cases/tables';
import { bottlesIn, textsOf } from '../cases/texts';
import type { Scope, Tx } from '../context/transaction';
import { removeBottle, restoreBottle, setBottleAwaitsReview } from '../ocean/availability';
import { clearBio, readProfile, storeProfile } from '../profiles/profile';

// What a decision does to the bottles and the bio that its case is about.

/** The rule to name to the member. None for a doubt about their age, whose wording stays neutral. */
export function brokenRule({ evidence: { rule, reason } }: Case): ContentRule | null {
  const named = reason ?? rule;
  return !named || named === 'other' || named === 'minor' || named === 'distress' ? null : named;
}

/** Removes an upheld case's bottles and bio. True if that took a bottle out of the sea. */
export async function takeDown(tx: Tx, found: Case, alsoBottleId?: string): Promise<boolean> {
  const { id, kind, subject_id: authorId, evidence } = found;
  const bottleIds = [...bottlesIn(evidence), ...(alsoBottleId ? [alsoBottleId] : [])];
  let wasInUse = false;
  for (const bottleId of bottleIds) {
    wasInUse ||= await isInUse(tx, bottleId);
    await removeBottle(tx, bottleId, brokenRule(found) ?? 'other');
  }

  const { bio } = await readProfile(tx, authorId);
  const isFlaggedBio =
    kind === 'flag' &&
    textsOf(evidence).some(({ source, text }) => source === 'bio' && text === bio);
  if (isFlaggedBio) {
    await clearBio(tx, authorId, bio);
    tx.tell(authorId, { type: 'me.changed' });
  }
  await recordRemoved(tx, id, {
    removed_bottles: [...new Set([...found.removed_bottles, ...bottleIds])],
    removed_bio: isFlaggedBio ? bio : found.removed_bio,
  });
  return wasInUse;
}

/** Undoes `takeDown`, but for a bottle that another case removed too, or a bio since rewritten. */
export async function putBack(tx: Tx, found: Case): Promise<void> {
  const { id, subject_id: authorId, removed_bottles, removed_bio } = found;
  await recordRemoved(tx, id, { removed_bottles: [], removed_bio: null });
  const others = await tx.db
    .selectFrom('cases')
    .select('removed_bottles')
    .where('subject_id', '=', authorId)
    .execute();
  for (const bottleId of removed_bottles) {
    if (others.some((other) => other.removed_bottles.includes(bottleId))) continue;
    await restoreBottle(tx, bottleId);
  }

  const profile = await readProfile(tx, authorId);
  if (!removed_bio || !profile.firstName || profile.bio) return;
  await storeProfile(tx, authorId, { ...profile, bio: removed_bio });
  tx.tell(authorId, { type: 'me.changed' });
}

/** A bottle that was flagged as perhaps a minor's stays hidden for as long as that flag is unsettled. */
export async function updateHeldBottles(tx: Tx, { subject_id, evidence }: Case): Promise<void> {
  const held = (await unsettledCases(tx, subject_id))
    .filter((other) => other.evidence.rule === 'minor')
    .flatMap((other) => bottlesIn(other.evidence));
  for (const id of bottlesIn(evidence)) await setBottleAwaitsReview(tx, id, held.includes(id));
}

/** The bottle that began a reported conversation, if its subject wrote it and it could drift again. */
export async function removableBottleOf(
  scope: Scope,
  { kind, subject_id, evidence: { conversationId } }: Case,
): Promise<string | undefined> {
  if (kind !== 'report' || !conversationId) return undefined;
  const conversation = await scope.db
    .selectFrom('conversations')
    .select('bottle_id')
    .where('id', '=', conversationId)
    .where('user_a', '=', subject_id)
    .executeTakeFirst();
  const bottleId = conversation?.bottle_id;
  return bottleId && (await isInUse(scope, bottleId)) ? bottleId : undefined;
}

/** Whether a bottle is in the sea, or could return to it. */
async function isInUse({ db, now }: Scope, bottleId: string): Promise<boolean> {
  const bottle = await db
    .selectFrom('bottles')
    .select('id')
    .where('id', '=', bottleId)
    .where('state', 'in', ['drifting', 'held', 'opened'])
    .where('spent', '=', false)
    .where('expires_at', '>', now)
    .executeTakeFirst();
  return bottle !== undefined;
}
