import type { OwnProfile, ProfileRequest } from '@bottle/protocol/profile';
import { sql } from 'kysely';
import type { Context } from '../context/context';
import { databaseScope, transact, type Scope } from '../context/transaction';
import { lockActiveMember } from '../members/locks';
import type { Caller } from '../members/sessions';
import { Refusal } from '../platform/errors';
import { screenText, submitTexts } from '../trust/screening';

const TEXTS = [
  { field: 'firstName', source: 'name' },
  { field: 'bio', source: 'bio' },
] as const;

export function requireVerified({ onboarding }: Caller): void {
  if (onboarding !== 'profile' && onboarding !== 'complete') {
    throw new Refusal('onboarding_incomplete', 'Pass the face check first.');
  }
}

export async function readProfile({ db }: Scope, memberId: string): Promise<OwnProfile> {
  const row = await db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.user_id', 'id')
    .leftJoin('photo_reviews', 'photo_reviews.user_id', 'id')
    .select(['first_name', 'bio', 'social_links', 'case_id'])
    .select(sql<string | null>`left(encode(sha256(photo), 'hex'), 16)`.as('version'))
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return {
    firstName: row.first_name ?? '',
    bio: row.bio ?? '',
    socialLinks: row.social_links ?? [],
    photoUrl: row.version && `/me/photo?v=${row.version}`,
    photoInReview: row.case_id !== null,
  };
}

export async function readOwnProfile(scope: Scope, authorId: string): Promise<OwnProfile> {
  const profile = await readProfile(scope, authorId);
  const { help } = screenText({ authorId, source: 'bio', text: profile.bio }, scope.now);
  return { ...profile, help };
}

export async function saveProfile(
  context: Context,
  caller: Caller,
  profile: ProfileRequest,
): Promise<void> {
  requireVerified(caller);
  const scope = databaseScope(context);
  const saved = await readProfile(scope, caller.id);
  // Changing a link must not put the same bio before a moderator again.
  const screenings = TEXTS.filter(({ field }) => profile[field] !== saved[field]).map(
    ({ field, source }) =>
      screenText({ authorId: caller.id, source, text: profile[field] }, scope.now),
  );

  const refusal = await transact(context, async (tx) => {
    await lockActiveMember(tx, caller.id);
    return submitTexts<null>(tx, screenings, async ({ breaksRules }) => {
      if (breaksRules) return { fate: 'refused' };
      await storeProfile(tx, caller.id, profile);
      tx.tell(caller.id, { type: 'me.changed' });
      return { fate: 'stored', answer: null };
    });
  });
  if (refusal) throw refusal;
}

/** Stores a profile with no check. */
export async function storeProfile(
  { db }: Scope,
  memberId: string,
  profile: ProfileRequest,
): Promise<void> {
  const row = {
    first_name: profile.firstName,
    bio: profile.bio,
    social_links: profile.socialLinks,
  };
  await db
    .insertInto('profiles')
    .values({ user_id: memberId, ...row })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(row))
    .execute();
}

/** Empties a bio that a moderator found against the rules, unless it has been rewritten since. */
export async function clearBio({ db }: Scope, memberId: string, bio: string): Promise<void> {
  await db
    .updateTable('profiles')
    .set({ bio: '' })
    .where('user_id', '=', memberId)
    .where('bio', '=', bio)
    .execute();
}
