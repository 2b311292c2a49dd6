import type { Topic } from '../http/topic';
import { mountBackOffice } from './mount';
import { dropModeratorSessions } from './sessions';

export const backOffice: Topic = {
  unguarded: mountBackOffice,
  jobs: { dropModeratorSessions },
  personalData: { tables: { moderator_sessions: 'impersonal' } },
};
