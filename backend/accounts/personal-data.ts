import { deleteRowsOf, type PersonalData } from '../context/personal-data';
import { eraseSignIns } from './erasure';
import { listPasskeys } from './passkeys';

export const personalData: PersonalData = {
  tables: {
    sign_in_codes: 'erased',
    sign_in_attempts: 'erased',
    passkeys: 'erased',
    passkey_challenges: 'erased',
  },
  export: async (scope, { id }) => ({ passkeys: await listPasskeys(scope, id) }),
  erase: (tx, memberId) => deleteRowsOf(tx, memberId, 'passkeys', 'passkey_challenges'),
  eraseAddress: eraseSignIns,
};
