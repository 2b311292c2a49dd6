import { transact } from '../context/transaction';
import type { Topic } from '../http/topic';
import { alertModerators, composeDigest, queueDailyDigest } from './moderator-mails';
import { mountBackOffice } from './mount';
import { dropModeratorSessions } from './sessions';

export const backOffice: Topic = {
  unguarded: mountBackOffice,
  jobs: {
    dropModeratorSessions,
    queueDailyDigest: (context) => transact(context, queueDailyDigest),
  },
  frequentJobs: { alertModerators: (context) => transact(context, alertModerators) },
  mailComposers: { digest: composeDigest },
  personalData: { tables: { moderator_sessions: 'impersonal', moderator_digest: 'impersonal' } },
};
