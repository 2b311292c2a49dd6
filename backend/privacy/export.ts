import type { MemberExport } from '@bottle/protocol/export';
import { sql } from 'kysely';
import { listPasskeys } from '../accounts/passkeys';
import type { Scope } from '../database/transaction';
import type { Caller } from '../members/sessions';
import { exportModerationData } from '../moderation/personal-data';
import { readPreferences } from '../notifications/preferences';
import { listOwnBottles } from '../ocean/own-bottles';
import { readSubscription } from '../premium/subscriptions';
import { readPhoto } from '../profiles/photo';
import { readProfile } from '../profiles/profile';
import { exportConversations } from './export-conversations';
import { iso } from './instants';

/** Everything held about a member, and of other members only what this one was shown. */
export async function exportMember(scope: Scope, caller: Caller): Promise<MemberExport> {
  const { id } = caller;
  const photo = await readPhoto(scope, id);
  return {
    exportedAt: scope.now.toISOString(),
    ...(await exportAccount(scope, id)),
    ...(await exportActivity(scope, id)),
    ...(await exportModerationData(scope, id)),
    preferences: await readPreferences(scope, caller),
    profile: {
      ...(await readProfile(scope, id)),
      photo: photo && `data:image/jpeg;base64,${photo.toString('base64')}`,
    },
    subscription: await readSubscription(scope, id),
    bottles: await listOwnBottles(scope, id),
    conversations: await exportConversations(scope, id),
  };
}

type Account = Pick<MemberExport, 'account' | 'faceCheck' | 'sessions' | 'passkeys' | 'devices'>;

async function exportAccount(scope: Scope, memberId: string): Promise<Account> {
  const { db } = scope;
  const passkeys = await listPasskeys(scope, memberId);
  const faceCheck = await db
    .selectFrom('face_checks')
    .select([iso('consented_at').as('consentedAt'), 'failed_attempts as failedAttempts'])
    .select(sql<boolean>`template is not null`.as('hasTemplate'))
    .where('user_id', '=', memberId)
    .executeTakeFirst();
  return {
    account: await db
      .selectFrom('users')
      .select(['id', 'email', 'birth_date as birthDate', 'country', 'status', 'sanction'])
      .select(['verification', 'trust_score as trustScore', CREATED_AT])
      .where('id', '=', memberId)
      .executeTakeFirstOrThrow(),
    faceCheck: faceCheck ?? null,
    sessions: await db
      .selectFrom('sessions')
      .select([CREATED_AT, iso('last_used_at').as('lastUsedAt')])
      .where('user_id', '=', memberId)
      .execute(),
    passkeys: passkeys.map(({ createdAt }) => ({ createdAt: createdAt.toISOString() })),
    devices: await db
      .selectFrom('devices')
      .select(['push_token as pushToken', 'platform', CREATED_AT])
      .where('user_id', '=', memberId)
      .execute(),
  };
}

type Activity = Pick<MemberExport, 'purchases' | 'quotas' | 'finds' | 'blocks'>;

async function exportActivity({ db }: Scope, memberId: string): Promise<Activity> {
  return {
    purchases: await db
      .selectFrom('receipts')
      .select(['product_id as productId', iso('redeemed_at').as('createdAt')])
      .where('user_id', '=', memberId)
      .orderBy('redeemed_at')
      .execute(),
    quotas: await db
      .selectFrom('quotas')
      .select(['month', 'bottles_used as bottlesUsed'])
      .select(['pickups_day as pickupsDay', 'pickups_used as pickupsUsed'])
      .where('user_id', '=', memberId)
      .orderBy('month')
      .execute(),
    finds: await db
      .selectFrom('finds')
      .select(['outcome', iso('found_at').as('createdAt')])
      .where('finder_id', '=', memberId)
      .orderBy('found_at')
      .execute(),
    blocks: await db
      .selectFrom('blocks')
      .select(CREATED_AT)
      .where('blocker_id', '=', memberId)
      .execute(),
  };
}

const CREATED_AT = iso('created_at').as('createdAt');
