// Which case each moderator has open, so that no two are sent to the same one.
import { sql } from 'kysely';
import type { Scope, Tx } from '../context/transaction';
import { minutesAfter } from '../platform/calendar';
import { hashToken } from '../platform/secrets';
import { byHarm } from './lists';

/** The pages run no script, so nothing says when one is closed. */
const OPEN_MINUTES = 15;

export async function markCaseOpen(
  { db, now }: Tx,
  session: string,
  caseId: string | null,
): Promise<void> {
  await db
    .updateTable('moderator_sessions')
    .set({ case_id: caseId, case_opened_at: now })
    .where('token_hash', '=', hashToken(session))
    .execute();
}

/** The addresses of the other moderators who have a case open, by case. */
export async function casesOpenWithColleagues(
  { db, now }: Scope,
  session: string,
): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('moderator_sessions')
    .select(['case_id', 'email'])
    .where('token_hash', '<>', hashToken(session))
    .where('case_id', 'is not', null)
    .where('case_opened_at', '>', minutesAfter(now, -OPEN_MINUTES))
    .$narrowType<{ case_id: string }>()
    .execute();
  return new Map(rows.map(({ case_id, email }) => [case_id, email]));
}

/** The most urgent case that no colleague has open, which this moderator then has open. */
export async function takeNextCase(tx: Tx, session: string): Promise<string | undefined> {
  // Two moderators who ask at the same moment take turns.
  await sql`select pg_advisory_xact_lock(hashtextextended('next case', 0))`.execute(tx.db);
  const taken = [...(await casesOpenWithColleagues(tx, session)).keys()];
  const next = await byHarm(tx, 'open')
    .where(sql<boolean>`id <> all(${taken}::uuid[])`)
    .limit(1)
    .executeTakeFirst();
  await markCaseOpen(tx, session, next?.id ?? null);
  return next?.id;
}
