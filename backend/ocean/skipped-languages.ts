import type { BottleLanguage } from '@bottle/protocol/languages';
import { sql } from 'kysely';
import type { Hooks } from '../context/hooks';
import type { Tx } from '../context/transaction';
import { lockActiveMember } from '../members/locks';
import { zurichDay } from '../platform/calendar';
import { endHold, type Hold } from './holds';
import { refundFind } from './quotas';

/**
 * "I can't read this": throws the bottle back, takes the finder out of its times found, and skips
 * its language. A bottle in the app's own language, or in none that is known, is only thrown back.
 */
export async function returnUnreadable(tx: Tx, hold: Hold): Promise<void> {
  const { bottleId, finderId } = hold;
  const { db } = tx;
  await lockActiveMember(tx, finderId);
  const find = await db
    .selectFrom('finds as f')
    .innerJoin('bottles as b', 'b.id', 'f.bottle_id')
    .innerJoin('users as finder', 'finder.id', 'f.finder_id')
    .select(['b.language', 'b.author_id', 'f.found_at', 'f.thrown_back'])
    .where('f.finder_id', '=', finderId)
    .where('f.bottle_id', '=', bottleId)
    .whereRef('b.language', '<>', 'finder.language')
    .executeTakeFirst();
  await endHold(tx, hold, 'returned');
  if (!find || find.language === 'und') return;

  // Only the day's first in each language is free, or skipping and undoing would be a way to swipe.
  if (!find.thrown_back && !(await hasSkippedToday(tx, finderId, find.language))) {
    await refundFind(tx, finderId, find.found_at);
  }
  await sql`
    with uncounted as (update bottles set times_found = times_found - 1 where id = ${bottleId})
    update finds set unreadable = true where finder_id = ${finderId} and bottle_id = ${bottleId}
  `.execute(db);
  await skip(tx, finderId, [find.language]);
  tx.tell(find.author_id, { type: 'bottles.changed' });
  tx.tell(finderId, { type: 'me.changed' });
}

/** Replaces the list if one is given, and always takes the app's own language out of it. */
export async function changeSkippedLanguages(
  tx: Tx,
  { memberId, language, skippedLanguages }: Hooks['preferencesChanged'],
): Promise<void> {
  const skipped = tx.db.deleteFrom('skipped_languages').where('user_id', '=', memberId);
  if (skippedLanguages) {
    await skipped.execute();
    await skip(tx, memberId, skippedLanguages);
    tx.tell(memberId, { type: 'me.changed' });
  }
  await skipped.where('language', '=', language).execute();
}

async function skip({ db }: Tx, memberId: string, languages: BottleLanguage[]): Promise<void> {
  await sql`
    insert into skipped_languages (user_id, language)
    select ${memberId}::uuid, unnest(${languages}::text[]) on conflict do nothing`.execute(db);
}

async function hasSkippedToday(tx: Tx, finderId: string, language: string): Promise<boolean> {
  const { rows } = await sql`
    select from finds join bottles b on b.id = bottle_id
    where finder_id = ${finderId} and found_at >= ${zurichDay(tx.now).start}
      and unreadable and b.language = ${language}`.execute(tx.db);
  return rows.length > 0;
}
