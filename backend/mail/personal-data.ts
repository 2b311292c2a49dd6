import type { PersonalData } from '../context/personal-data';
import { forgetDeadAddress } from './dead-addresses';

export const personalData: PersonalData = {
  tables: { mail_queue: 'erased', dead_addresses: 'erased', last_mail_failure: 'impersonal' },
  erase: forgetDeadAddress,
  async eraseAddress({ db }, email) {
    await db.deleteFrom('mail_queue').where('recipient', '=', email).execute();
  },
};
