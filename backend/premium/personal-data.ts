import { deleteRowsOf, type PersonalData } from '../context/personal-data';
import { iso } from '../database/instants';
import { readSubscription } from './subscriptions';

export const personalData: PersonalData = {
  tables: { subscriptions: 'erased', receipts: 'erased' },
  export: async (scope, { id }) => ({
    subscription: await readSubscription(scope, id),
    purchases: await scope.db
      .selectFrom('receipts')
      .select(['product_id as productId', iso('redeemed_at').as('createdAt')])
      .where('user_id', '=', id)
      .orderBy('redeemed_at')
      .execute(),
  }),
  erase: (tx, memberId) => deleteRowsOf(tx, memberId, 'subscriptions', 'receipts'),
};
