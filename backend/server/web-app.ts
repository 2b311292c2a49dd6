import files from '@fastify/static';
import { fileURLToPath } from 'node:url';
import type { Topic } from './topic';

const BUILD = fileURLToPath(new URL('../../frontend/dist/', import.meta.url));

export const webApp: Topic = {
  async unguarded(app) {
    await app.register(files, { root: BUILD, wildcard: false });
  },
};
