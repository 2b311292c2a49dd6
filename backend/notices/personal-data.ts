import { deleteRowsOf, type PersonalData } from '../context/personal-data';
import { CREATED_AT } from '../database/instants';
import { readPreferences } from './preferences';

export const personalData: PersonalData = {
  // A device goes with its session.
  tables: { devices: 'erased', notices: 'erased', notice_mailings: 'erased' },
  export: async (scope, member) => ({
    preferences: await readPreferences(scope, member),
    devices: await scope.db
      .selectFrom('devices')
      .select(['push_token as pushToken', 'platform', CREATED_AT])
      .where('user_id', '=', member.id)
      .execute(),
  }),
  erase: (tx, memberId) => deleteRowsOf(tx, memberId, 'notices', 'notice_mailings'),
};
