import { sql } from 'kysely';
import { eraseSettledCases } from '../cases/personal-data';
import { deleteRowsOf, type PersonalData } from '../context/personal-data';
import type { Tx } from '../context/transaction';
import { CREATED_AT } from '../database/instants';
import { recheckStanding } from '../members/lapsed-standings';
import { accountsOf } from '../members/mailboxes';
import { eraseTrustChanges } from '../trust/personal-data';
import { listWarnings } from './warnings';

/** After a decision, erases the data of deleted members that was kept only for this person's cases. */
export async function eraseDeletedParties(tx: Tx, subjectId: string): Promise<void> {
  const accounts = accountsOf(subjectId);
  const { rows: deleted } = await sql<{ id: string }>`
    select id from users where status = 'deleted' and id = any(array(
      ${accounts}
      union select other_id from cases where subject_id in ${accounts}
      union select partner_id from case_messages
        where case_id in (select id from cases where subject_id in ${accounts}) and partner_id is not null
      union select reporter_id from reports where target_id in ${accounts}
    ))`.execute(tx.db);
  for (const { id } of deleted) {
    await eraseSettledCases(tx, id);
    await eraseTrustChanges(tx, id);
    await eraseReportsAndWarnings(tx, id);
    await recheckStanding(tx, id);
  }
}

/**
 * Erases the words of the decided reports by or about a member. Their reasons and outcomes stay, or
 * rejoining would clear a record of bad faith, and let one bottle be charged twice.
 */
async function eraseReportsAndWarnings(tx: Tx, memberId: string): Promise<void> {
  await deleteRowsOf(tx, memberId, 'warnings');
  await sql`
    update reports set text = ''
    where ${memberId} in (reporter_id, target_id) and text <> '' and not exists (
      select from cases where id = case_id and state in ('open', 'escalated')
    )`.execute(tx.db);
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
