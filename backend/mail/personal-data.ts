import type { PersonalData } from '../context/personal-data';
import { dropMailTo } from './queue';

export const personalData: PersonalData = {
  tables: { mail_queue: 'erased' },
  eraseAddress: (tx, email) => dropMailTo(tx, email, 'all'),
};
