import { sql } from 'kysely';
import { deleteRowsOf, type PersonalData } from '../context/personal-data';
import { iso } from '../database/instants';
import { releaseLapsedHolds, UNHELD } from './holds';
import { listOwnBottles } from './own-bottles';
import { isWatching } from './watches';

export const personalData: PersonalData = {
  tables: {
    bottles: 'kept',
    finds: 'erased',
    quotas: 'erased',
    watches: 'erased',
    skipped_languages: 'erased',
  },

  export: async (scope, { id }) => ({
    bottles: await listOwnBottles(scope, id),
    ...(await scope.db.selectNoFrom(isWatching(id).as('watching')).executeTakeFirst()),
    quotas: await scope.db
      .selectFrom('quotas')
      .select(['month', 'bottles_used as bottlesUsed'])
      .select(['pickups_day as pickupsDay', 'pickups_used as pickupsUsed'])
      .where('user_id', '=', id)
      .orderBy('month')
      .execute(),
    finds: await scope.db
      .selectFrom('finds')
      .select(['outcome', iso('found_at').as('createdAt')])
      .where('finder_id', '=', id)
      .orderBy('found_at')
      .execute(),
  }),

  // A bottle that somebody has seen stays as an empty row, so that they can still report it.
  async erase(tx, memberId) {
    await sql`
      delete from bottles b where author_id = ${memberId}
        and times_found = 0 and not exists (select from finds where bottle_id = b.id)`.execute(
      tx.db,
    );
    await tx.db
      .updateTable('bottles')
      .set({ text: '', state: 'removed', removed_for: null, ...UNHELD })
      .where('author_id', '=', memberId)
      .execute();
    await releaseLapsedHolds(tx, memberId);
    await tx.db.deleteFrom('finds').where('finder_id', '=', memberId).execute();
    await deleteRowsOf(tx, memberId, 'quotas', 'watches', 'skipped_languages');
  },

  async purge({ db }, memberId) {
    await db.deleteFrom('bottles').where('author_id', '=', memberId).execute();
  },
};
