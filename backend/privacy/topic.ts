import { memberExport } from '@bottle/protocol/export';
import type { FastifyReply } from 'fastify';
import type { PersonalData } from '../context/personal-data';
import { databaseScope, transact } from '../context/transaction';
import type { Topic } from '../http/topic';
import { deleteMember } from './deletion';
import { exportMember } from './export';
import { purgeDeleted } from './purge';

/** Export and deletion, over what these topics hold. They take their turns in this order. */
export const privacy = (owners: PersonalData[]): Topic => ({
  routes(api, context) {
    api.get(
      '/me/export',
      {
        config: { access: 'signed_in' },
        schema: { summary: 'Everything held about the caller', response: { 200: memberExport } },
      },
      async ({ caller }, reply) => {
        const json = await exportMember(databaseScope(context), owners, caller);
        // The schema documents the answer. Fastify's types don't know that a stream bypasses it.
        return (reply as FastifyReply).type('application/json; charset=utf-8').send(json);
      },
    );

    api.delete(
      '/me',
      { config: { access: 'signed_in' }, schema: { summary: "Delete the caller's account" } },
      async ({ caller }, reply) => {
        await transact(context, (tx) => deleteMember(tx, owners, caller.id));
        return reply.code(204).send();
      },
    );
  },
  hooks: { draftNeedsDeletion: (tx, memberId) => deleteMember(tx, owners, memberId) },
  jobs: { purgeDeleted: (context) => purgeDeleted(context, owners) },
  personalData: { tables: { erasures: 'kept' } },
});
