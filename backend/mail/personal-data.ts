import type { PersonalData } from '../context/personal-data';

export const personalData: PersonalData = {
  tables: { mail_queue: 'erased' },
  async eraseAddress({ db }, email) {
    await db.deleteFrom('mail_queue').where('recipient', '=', email).execute();
  },
};
