import type { Topic } from '../http/topic';

export const uptime: Topic = {
  personalData: { tables: { uptime: 'impersonal' } },
};
