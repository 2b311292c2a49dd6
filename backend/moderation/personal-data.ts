import { UNSETTLED } from '../cases/tables';
import { deleteRowsOf, type PersonalData } from '../context/personal-data';
import type { Tx } from '../context/transaction';
import { CREATED_AT } from '../database/instants';
import { listWarnings } from './warnings';

/** Erases all but what an unsettled case needs. The member's settled cases must have gone first. */
export async function eraseReportsAndWarnings(tx: Tx, memberId: string): Promise<void> {
  const { db } = tx;
  const settledAboutOthers = db
    .selectFrom('cases')
    .select('id')
    .where('state', 'not in', UNSETTLED)
    .where('other_id', '=', memberId);

  await deleteRowsOf(tx, memberId, 'warnings');
  await db
    .deleteFrom('reports')
    .where('reporter_id', '=', memberId)
    .where((report) => report('case_id', 'is', null).or('case_id', 'in', settledAboutOthers))
    .execute();
  await db
    .updateTable('reports')
    .set({ text: '' })
    .where('target_id', '=', memberId)
    .where('case_id', 'is', null)
    .execute();
}

export const personalData: PersonalData = {
  tables: { reports: 'kept', warnings: 'erased', moderation_log: 'kept' },

  // Reports against the member are left out: even their dates would point to who made them.
  export: async (scope, { id }) => ({
    warnings: await listWarnings(scope, id, 'all'),
    reports: await scope.db
      .selectFrom('reports')
      .select(['reason', 'text', 'state', CREATED_AT])
      .where('reporter_id', '=', id)
      .orderBy('created_at')
      .execute(),
  }),

  erase: eraseReportsAndWarnings,
};
