import { pickLanguage, type Language } from '@bottle/protocol/languages';
import { APP_PATHS } from '@bottle/protocol/wire';
import files from '@fastify/static';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { allowInlineScript } from '../http/security-headers';
import type { Topic } from '../http/topic';

const BUILD = fileURLToPath(new URL('../../frontend/dist/', import.meta.url));
export const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

/** The picture in a link's preview. */
export const PREVIEW_PATH = '/icons/preview.png';

/** Stands for the server's address in the built pages, since previews need absolute addresses. */
export const ORIGIN_MARK = '%PUBLIC_URL%';

/** Where the build keeps the page for an address. */
export const pageFile = (language: Language, path: string): string =>
  join('pages', language, path, 'index.html');

/** The web build of the app, at `/` and at its screens' addresses. */
export const webApp: Topic = {
  async unguarded(app, context) {
    app.addHook('onRequest', async (request, reply) => {
      reply.header('vary', 'Accept-Encoding');
      // Other sites show it, which the default policy forbids.
      if (request.url === PREVIEW_PATH)
        reply.header('cross-origin-resource-policy', 'cross-origin');
    });

    await app.register(files, {
      root: BUILD,
      index: false,
      wildcard: false,
      preCompressed: true,
      globIgnore: ['**/*.{br,gz}', 'pages/**'],
      cacheControl: false,
      setHeaders(response, path) {
        const forGood = NAMED_BY_CONTENT.test(path.slice(BUILD.length));
        response.setHeader(
          'cache-control',
          forGood ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });

    for (const path of APP_PATHS) {
      app.get(path, { schema: { hide: true } }, async ({ headers }, reply) => {
        const language = pickLanguage((headers['accept-language'] ?? '').split(/[,;]/));
        const page = await readFile(join(BUILD, pageFile(language, path)), 'utf8').catch(
          () => null,
        );
        // `npm run dev` has no build.
        if (page === null) return reply.callNotFound();

        const script = /<script>(.*?)<\/script>/s.exec(page)?.[1];
        if (script) allowInlineScript(reply, script);
        reply
          .type('text/html; charset=utf-8')
          .header('cache-control', 'no-cache')
          .header('content-language', language)
          .header('vary', 'Accept-Encoding, Accept-Language');

        const html = page.replaceAll(ORIGIN_MARK, context.publicUrl());
        if (!headers['accept-encoding']?.includes('gzip')) return html;
        reply.header('content-encoding', 'gzip');
        return promisify(gzip)(html);
      });
    }

    // A mistyped address leads a browser into the app. Any other caller gets the API's refusal.
    app.get('/*', { schema: { hide: true } }, ({ headers, url }, reply) => {
      if (!headers.accept?.includes('text/html')) return reply.callNotFound();
      const meant = /^\/[a-z-]*/.exec(url.toLowerCase())?.[0];
      return reply.redirect(APP_PATHS.find((path) => path === meant) ?? '/');
    });
  },
};
