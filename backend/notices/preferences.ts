import type { BottleLanguage, Language } from '@bottle/protocol/languages';
import type { Preferences, PreferencesChange } from '@bottle/protocol/preferences';
import { sql } from 'kysely';
import { runHook } from '../context/hooks';
import type { Scope, Tx } from '../context/transaction';
import type { Caller } from '../members/sessions';
import { setPreferences } from '../members/users';

declare module '../context/hooks' {
  interface Hooks {
    /** A locked member has saved their preferences. `language` is their app's from now on. */
    preferencesChanged: {
      memberId: string;
      language: Language;
      skippedLanguages?: BottleLanguage[];
    };
  }
}

export async function changePreferences(
  tx: Tx,
  memberId: string,
  { skippedLanguages, ...change }: PreferencesChange,
): Promise<void> {
  const saved = await setPreferences(tx, memberId, change);
  if (!saved) return;
  await runHook(tx, 'preferencesChanged', { memberId, language: saved.language, skippedLanguages });
}

export async function readPreferences(
  { db }: Scope,
  caller: Pick<Caller, 'id' | 'sessionId'>,
): Promise<Preferences> {
  const hasDevice = sql<boolean>`exists (select from devices where session_id = ${caller.sessionId})`;
  const skipped = sql<BottleLanguage[]>`array(
    select language from skipped_languages where user_id = ${caller.id} order by language
  )`;
  return db
    .selectFrom('users')
    .select(['language', 'mail_notifications as mail', hasDevice.as('push')])
    .select(skipped.as('skippedLanguages'))
    .where('id', '=', caller.id)
    .executeTakeFirstOrThrow();
}

/** Nothing if the account is gone. */
export function readMailPreference(
  { db }: Scope,
  memberId: string,
): Promise<Pick<Preferences, 'language' | 'mail'> | undefined> {
  return db
    .selectFrom('users')
    .select(['language', 'mail_notifications as mail'])
    .where('id', '=', memberId)
    .where('status', '<>', 'deleted')
    .executeTakeFirst();
}
