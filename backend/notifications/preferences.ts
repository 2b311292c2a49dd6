import type { Language } from '@bottle/protocol/languages';
import type { Preferences, PreferencesChange } from '@bottle/protocol/preferences';
import { sql } from 'kysely';
import type { Scope } from '../database/transaction';
import type { Caller } from '../members/sessions';

export async function readPreferences({ db }: Scope, caller: Caller): Promise<Preferences> {
  const hasDevice = sql<boolean>`exists (select from devices where session_id = ${caller.sessionId})`;
  return db
    .selectFrom('users')
    .select(['language', 'mail_notifications as mail', hasDevice.as('push')])
    .where('id', '=', caller.id)
    .executeTakeFirstOrThrow();
}

/** Gives the member's language, or null if their account is gone. */
export async function changePreferences(
  { db }: Scope,
  memberId: string,
  { language, mail }: PreferencesChange,
): Promise<Language | null> {
  const member = await db
    .updateTable('users')
    .set(({ ref }) => ({
      language: language ?? ref('language'),
      mail_notifications: mail ?? ref('mail_notifications'),
    }))
    .where('id', '=', memberId)
    .where('status', '<>', 'deleted')
    .returning(['language', 'email'])
    .executeTakeFirst();
  if (!member) return null;

  if (mail === false) {
    await db
      .deleteFrom('mail_queue')
      .where('recipient', '=', member.email)
      .where(sql<boolean>`headers ->> 'List-Unsubscribe' is not null`)
      .execute();
  }
  return member.language;
}
