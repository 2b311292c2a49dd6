import type { Language } from '@bottle/protocol/languages';
import type { Preferences, PreferencesChange } from '@bottle/protocol/preferences';
import { sql } from 'kysely';
import type { Scope } from '../context/transaction';
import { dropMailTo } from '../mail/queue';
import type { Caller } from '../members/sessions';
import { setPreferences } from '../members/users';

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

/** Gives the member's language, or null if their account is gone. */
export async function changePreferences(
  scope: Scope,
  memberId: string,
  change: PreferencesChange,
): Promise<Language | null> {
  const member = await setPreferences(scope, memberId, change);
  if (member && change.mail === false) await dropMailTo(scope, member.email, 'optional');
  return member?.language ?? null;
}
