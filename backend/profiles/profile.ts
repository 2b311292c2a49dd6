import type { OwnProfile, ProfileRequest } from '@bottle/protocol/profile';
import { sql } from 'kysely';
import { checkBio } from '../content/check';
import { checkName } from '../content/names';
import type { Context } from '../context/context';
import { reading, transact, type Scope } from '../context/transaction';
import type { Caller } from '../members/sessions';
import { Refusal } from '../platform/errors';
import { recordFlag, recordRejection, statesUnderage, type Finding } from '../trust/screening';
import { lockVerification } from '../verification/state';

const TEXTS = [
  { field: 'firstName', source: 'name', check: checkName },
  { field: 'bio', source: 'bio', check: checkBio },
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

export async function saveProfile(
  context: Context,
  caller: Caller,
  profile: ProfileRequest,
): Promise<void> {
  requireVerified(caller);
  const saved = await readProfile(reading(context), caller.id);

  // Changing a link must not put the same bio before a moderator again.
  const judged = TEXTS.filter(({ field }) => profile[field] !== saved[field])
    .map(({ field, source, check }) => ({ field, source, judgement: check(profile[field]) }))
    // The first refusal ends the save, and must not hide an age under 18 in the other field.
    .sort((a, b) => Number(statesUnderage(b.judgement)) - Number(statesUnderage(a.judgement)));

  const flags: Finding[] = [];
  for (const { field, source, judgement } of judged) {
    const text = profile[field];
    const { verdict, rule, score } = judgement;
    if (verdict === 'allow') continue;

    const finding = { authorId: caller.id, source, text, rule, score };
    if (verdict === 'reject') {
      const { code, message, details } = await recordRejection(context, finding);
      throw new Refusal(code, `${field}: ${message}`, { ...details, field });
    }
    flags.push(finding);
  }

  await transact(context, async (tx) => {
    await lockVerification(tx, caller.id);
    await storeProfile(tx, caller.id, profile);
    for (const flag of flags) await recordFlag(tx, flag);
    tx.tell(caller.id, { type: 'me.changed' });
  });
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
