import { trustRecord } from '@bottle/protocol/trust';
import { databaseScope } from '../context/transaction';
import type { Topic } from '../http/topic';
import { rewardCleanWeeks } from './clean-weeks';
import { personalData } from './personal-data';
import { readTrust } from './score';

export const trust: Topic = {
  routes(api, context) {
    api.get(
      '/me/trust',
      {
        schema: {
          summary: "The caller's trust score and its latest changes",
          response: { 200: trustRecord },
        },
      },
      ({ caller }) => readTrust(databaseScope(context), caller.id),
    );
  },
  jobs: { rewardCleanWeeks },
  personalData,
};
