import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Api } from '../http/topic';
import { PATHS, ROOT } from './paths';

export const STYLE = readFileSync(new URL('style.css', import.meta.url), 'utf8');

const WEIGHTS = [400, 700];
const CACHE = 'public, max-age=3600';

const fontPath = (weight: number): string => `${ROOT}/montserrat-${weight}.woff2`;

const FONT_FACES = WEIGHTS.map(
  (weight) =>
    `@font-face { font-family: Montserrat; font-weight: ${weight}; font-display: swap; src: url(${fontPath(weight)}); }\n`,
).join('');

export function serveAssets(app: Api): void {
  const { resolve } = createRequire(import.meta.url);

  app.get(PATHS.style, (_request, reply) =>
    reply
      .type('text/css; charset=utf-8')
      .header('cache-control', CACHE)
      .send(FONT_FACES + STYLE),
  );
  for (const weight of WEIGHTS) {
    app.get(fontPath(weight), async (_request, reply) => {
      const file = resolve(`@fontsource/montserrat/files/montserrat-latin-${weight}-normal.woff2`);
      return reply
        .type('font/woff2')
        .header('cache-control', CACHE)
        .send(await readFile(file));
    });
  }
}
