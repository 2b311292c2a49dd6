import { transact } from '../context/transaction';
import type { Topic } from '../http/topic';
import { alertToMinors, sendDailyDigest } from './moderator-mails';
import { mountBackOffice } from './mount';
import { dropModeratorSessions } from './sessions';

export const backOffice: Topic = {
  unguarded: mountBackOffice,
  jobs: { dropModeratorSessions, sendDailyDigest: (context) => transact(context, sendDailyDigest) },
  frequentJobs: { alertToMinors: (context) => transact(context, alertToMinors) },
  personalData: { tables: { moderator_sessions: 'impersonal', moderator_digest: 'impersonal' } },
};
