import { sql } from 'kysely';
import type { PersonalData } from '../context/personal-data';
import type { Tx } from '../context/transaction';
import { isForgotten } from '../members/forgotten';
import { listTrustChanges } from './score';

/** What a decision changed stays, without its text, for as long as reversing it could matter. */
export async function eraseTrustChanges({ db, now }: Tx, memberId: string): Promise<void> {
  await sql`
    delete from trust_changes
    where user_id = ${memberId} and (case_id is null or ${isForgotten(memberId, now)})`.execute(db);
  await db
    .updateTable('trust_changes')
    .set({ text: null })
    .where('user_id', '=', memberId)
    .execute();
}

export const personalData: PersonalData = {
  // A week that is due is paid or dropped within the minute.
  tables: { trust_changes: 'kept', clean_weeks_due: 'kept', clean_week_progress: 'impersonal' },
  export: async (scope, { id }) => ({ trustChanges: await listTrustChanges(scope, id) }),
  erase: eraseTrustChanges,
};
