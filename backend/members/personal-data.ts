import { deleteRowsOf, type PersonalData } from '../context/personal-data';
import { CREATED_AT, iso } from '../database/instants';
import { dropBlocksBy } from './blocks';

export const personalData: PersonalData = {
  tables: { users: 'kept', standings: 'kept', sessions: 'erased', blocks: 'kept' },

  export: async ({ db }, { id }) => ({
    account: await db
      .selectFrom('users')
      .select(['id', 'email', 'birth_date as birthDate', 'country', 'status', 'sanction'])
      .select(['verification', 'trust_score as trustScore', CREATED_AT])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(),
    sessions: await db
      .selectFrom('sessions')
      .select([CREATED_AT, iso('last_used_at').as('lastUsedAt')])
      .where('user_id', '=', id)
      .execute(),
    // One block can have several rows, whose count would tell of the other's accounts.
    blocks: await db
      .selectFrom('blocks')
      .select(CREATED_AT)
      .distinct()
      .where('blocker_id', '=', id)
      .where('created_at', 'is not', null)
      .execute(),
  }),

  async erase(tx, memberId) {
    await deleteRowsOf(tx, memberId, 'sessions');
    await dropBlocksBy(tx, memberId);
  },
};
