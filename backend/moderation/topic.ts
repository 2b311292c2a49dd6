import { idParams } from '@bottle/protocol/fields';
import { reportAnswer, reportRequest, unreadWarnings } from '@bottle/protocol/reports';
import { trustRecord } from '@bottle/protocol/trust';
import { mountBackOffice } from '../back-office/mount';
import { dropModeratorSessions } from '../back-office/sessions';
import { reading, transact } from '../database/transaction';
import type { Topic } from '../server/topic';
import { rewardCleanWeeks } from './clean-weeks';
import { fileReport } from './reports';
import { readTrust } from './trust';
import { acknowledgeWarning, listWarnings } from './warnings';

export const moderation: Topic = {
  routes(api, context) {
    api.post(
      '/reports',
      {
        schema: {
          summary: 'Report a conversation or the held bottle',
          body: reportRequest,
          response: { 200: reportAnswer },
        },
      },
      async ({ caller, body }) => ({
        id: await transact(context, (tx) => fileReport(tx, caller.id, body)),
      }),
    );

    api.get(
      '/me/trust',
      {
        schema: {
          summary: "The caller's trust score and its latest changes",
          response: { 200: trustRecord },
        },
      },
      ({ caller }) => readTrust(reading(context), caller.id),
    );

    api.get(
      '/me/warnings',
      {
        schema: {
          summary: 'Warnings that the caller has yet to read',
          response: { 200: unreadWarnings },
        },
      },
      async ({ caller }) => ({
        warnings: await listWarnings(reading(context), caller.id, 'unread'),
      }),
    );

    api.post(
      '/me/warnings/:id/read',
      { schema: { summary: 'Acknowledge a warning', params: idParams } },
      async ({ caller, params }, reply) => {
        await transact(context, (tx) => acknowledgeWarning(tx, caller.id, params.id));
        return reply.code(204).send();
      },
    );
  },
  unguarded: mountBackOffice,
  jobs: { rewardCleanWeeks, dropModeratorSessions },
};
