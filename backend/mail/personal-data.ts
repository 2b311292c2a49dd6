import type { PersonalData } from '../context/personal-data';
import { forgetDeadAddress } from './dead-addresses';

export const personalData: PersonalData = {
  tables: { mail_queue: 'erased', dead_addresses: 'erased', last_mail_failure: 'impersonal' },
  async export({ db }, member) {
    const dead = await db
      .selectFrom('dead_addresses')
      .select('refused_at')
      .where('user_id', '=', member.id)
      .executeTakeFirst();
    return { mailRefusedAt: dead?.refused_at.toISOString() ?? null };
  },
  erase: forgetDeadAddress,
  async eraseAddress({ db }, email) {
    await db.deleteFrom('mail_queue').where('recipient', '=', email).execute();
  },
};
