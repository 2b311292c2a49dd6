import { me } from '@bottle/protocol/me';
import { reading } from '../database/transaction';
import type { Topic } from '../server/topic';
import { describeMe } from './me';
import { dropIdleSessions } from './sessions';

export const members: Topic = {
  routes(api, context) {
    api.get(
      '/me',
      {
        config: { access: 'joining' },
        schema: { summary: "The caller's state and quotas", response: { 200: me } },
      },
      ({ caller }) => describeMe(reading(context), caller),
    );
  },
  jobs: { dropIdleSessions: (context) => dropIdleSessions(reading(context)) },
};
