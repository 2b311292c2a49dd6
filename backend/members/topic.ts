import { transact } from '../context/transaction';
import type { Topic } from '../http/topic';
import { dropLapsedStandings } from './lapsed-standings';
import { personalData } from './personal-data';
import { dropIdleSessions } from './sessions';

export const members: Topic = {
  jobs: {
    dropIdleSessions: (context) => transact(context, dropIdleSessions),
    dropLapsedStandings,
  },
  personalData,
};
