import { memberExport } from '@bottle/protocol/export';
import { reading, transact } from '../database/transaction';
import type { Topic } from '../server/topic';
import { deleteMember } from './deletion';
import { exportMember } from './export';
import { purgeDeleted } from './purge';

export const privacy: Topic = {
  routes(api, context) {
    api.get(
      '/me/export',
      {
        config: { access: 'signed_in' },
        schema: { summary: 'Everything held about the caller', response: { 200: memberExport } },
      },
      ({ caller }) => exportMember(reading(context), caller),
    );

    api.delete(
      '/me',
      { config: { access: 'signed_in' }, schema: { summary: "Delete the caller's account" } },
      async ({ caller }, reply) => {
        await transact(context, (tx) => deleteMember(tx, caller.id));
        return reply.code(204).send();
      },
    );
  },
  jobs: { purgeDeleted },
};
