import type { Topic } from '../http/topic';

export const status: Topic = {
  personalData: { tables: { last_mail_failure: 'impersonal' } },
};
