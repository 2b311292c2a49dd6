import files from '@fastify/static';
import { fileURLToPath } from 'node:url';
import type { Topic } from '../http/topic';

const BUILD = fileURLToPath(new URL('../../frontend/dist/', import.meta.url));
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

/** The web build of the app, at `/`. */
export const webApp: Topic = {
  async unguarded(app) {
    await app.register(files, {
      root: BUILD,
      wildcard: false,
      preCompressed: true,
      globIgnore: ['**/*.{br,gz}'],
      cacheControl: false,
      setHeaders(response, path) {
        const forGood = NAMED_BY_CONTENT.test(path.slice(BUILD.length));
        response.setHeader(
          'cache-control',
          forGood ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  },
};
