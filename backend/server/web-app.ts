import { APP_PATHS } from '@bottle/protocol/wire';
import files from '@fastify/static';
import { fileURLToPath } from 'node:url';
import type { Topic } from '../http/topic';

const BUILD = fileURLToPath(new URL('../../frontend/dist/', import.meta.url));
export const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

/** The web build of the app, at `/` and at its screens' addresses. */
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
    for (const path of APP_PATHS.filter((path) => path !== '/')) {
      app.get(path, { schema: { hide: true } }, (_, reply) => reply.sendFile('index.html'));
    }
    // A mistyped address leads a browser into the app. Any other caller gets the API's refusal.
    app.get('/*', { schema: { hide: true } }, ({ headers, url }, reply) => {
      if (!headers.accept?.includes('text/html')) return reply.callNotFound();
      const meant = /^\/[a-z-]*/.exec(url.toLowerCase())?.[0];
      return reply.redirect(APP_PATHS.find((path) => path === meant) ?? '/');
    });
  },
};
