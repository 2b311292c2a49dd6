import { reading, transact } from '../context/transaction';
import type { Topic } from '../http/topic';
import { dropLapsedStandings } from './former-accounts';
import { personalData } from './personal-data';
import { dropIdleSessions } from './sessions';
import { dropAbandonedDrafts } from './users';

export const members: Topic = {
  jobs: {
    dropIdleSessions: (context) => transact(context, dropIdleSessions),
    dropAbandonedDrafts: (context) => dropAbandonedDrafts(reading(context)),
    dropLapsedStandings: (context) => dropLapsedStandings(reading(context)),
  },
  personalData,
};
