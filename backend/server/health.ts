import { serverConfig } from '@bottle/protocol/me';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Topic } from '../http/topic';
import { TryLater } from '../platform/errors';

export const health: Topic = {
  routes(api, { db, bus, settings }) {
    api.get(
      '/health',
      {
        config: { access: 'public' },
        schema: {
          summary: 'Whether this node is ready',
          response: { 200: z.object({ status: z.literal('ok') }) },
        },
      },
      async () => {
        if (!bus.isListening()) {
          throw new TryLater('unavailable', "This node can't hear the database's events.", 1);
        }
        await sql`select 1`.execute(db);
        return { status: 'ok' as const };
      },
    );

    api.get(
      '/config',
      {
        config: { access: 'public' },
        schema: { summary: 'What the app needs before sign-in', response: { 200: serverConfig } },
      },
      () => ({
        mode: settings.mode,
        contactEmail: settings.contactEmail,
        operator: settings.operator,
      }),
    );
  },
};
