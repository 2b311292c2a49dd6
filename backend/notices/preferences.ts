import type { Preferences } from '@bottle/protocol/preferences';
import { sql } from 'kysely';
import type { Scope } from '../context/transaction';
import type { Caller } from '../members/sessions';

export async function readPreferences(
  { db }: Scope,
  caller: Pick<Caller, 'id' | 'sessionId'>,
): Promise<Preferences> {
  const hasDevice = sql<boolean>`exists (select from devices where session_id = ${caller.sessionId})`;
  return db
    .selectFrom('users')
    .select(['language', 'mail_notifications as mail', hasDevice.as('push')])
    .where('id', '=', caller.id)
    .executeTakeFirstOrThrow();
}

/** Nothing if the account is gone. */
export function readMailPreference(
  { db }: Scope,
  memberId: string,
): Promise<Omit<Preferences, 'push'> | undefined> {
  return db
    .selectFrom('users')
    .select(['language', 'mail_notifications as mail'])
    .where('id', '=', memberId)
    .where('status', '<>', 'deleted')
    .executeTakeFirst();
}
