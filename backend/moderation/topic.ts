import { idParams } from '@bottle/protocol/fields';
import {
  reportAnswer,
  reportPreview,
  reportRequest,
  reportTarget,
  unreadWarnings,
} from '@bottle/protocol/reports';
import { databaseScope, transact } from '../context/transaction';
import { transactInTurn } from '../conversations/turns';
import type { Topic } from '../http/topic';
import { personalData } from './personal-data';
import { fileReport, previewReport } from './reports';
import { acknowledgeWarning, listWarnings } from './warnings';

export const moderation: Topic = {
  routes(api, context) {
    api.post(
      '/reports',
      {
        schema: {
          summary: 'Report a conversation or a bottle that the caller found',
          body: reportRequest,
          response: { 200: reportAnswer },
        },
      },
      ({ caller, body }) =>
        transactInTurn(context, caller.id, (tx) => fileReport(tx, caller.id, body)),
    );

    api.get(
      '/reports/preview',
      {
        schema: {
          summary: 'What a report of this conversation or bottle would do',
          querystring: reportTarget,
          response: { 200: reportPreview },
        },
      },
      ({ caller, query }) => previewReport(databaseScope(context), caller.id, query),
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
        warnings: await listWarnings(databaseScope(context), caller.id, 'unread'),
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
  personalData,
};
