/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { pickLanguage, type Language } from '@bottle/protocol/languages';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { render } from 'preact-render-to-string';
import type { Context } from '../context/context';
import { reading } from '../context/transaction';
import type { Api } from '../http/topic';
import { changePreferences } from './preferences';
import { readLinkToken, SUBSCRIBE_PATH, UNSUBSCRIBE_PATH } from './unsubscribe-link';
import { WORDS } from './words';

type LinkRequest = FastifyRequest<{ Params: { token: string } }>;

const STYLE = `
  :root { color-scheme: light dark; font: 1rem/1.5 Montserrat, system-ui, sans-serif }
  main { max-width: 26rem; margin: 18vh auto 0; padding: 0 1rem; text-align: center }
  h1 { line-height: 1.2 }
  button { width: 100%; min-height: 50px; margin-top: 1rem; border: 0; border-radius: 25px;
    background: #0057ff; color: #fff; font: inherit; font-weight: bold; cursor: pointer }`;

/** What the link in a mail opens. Its token stands in for a session. */
export function unsubscribePages(app: Api, context: Context): void {
  // A mail reader's one-click request has a form for a body, which says nothing more than its URL.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  const switchMail = (mail: boolean) => async (request: LinkRequest, reply: FastifyReply) => {
    const { token } = request.params;
    const memberId = readLinkToken(context, token);
    const language = memberId && (await changePreferences(reading(context), memberId, { mail }));
    reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');

    if (!language) {
      const guess = pickLanguage((request.headers['accept-language'] ?? '').split(/[,;]/));
      return reply.code(404).send(page({ language: guess, ...WORDS[guess].unknown }));
    }
    const { action: label, ...words } = WORDS[language][mail ? 'on' : 'off'];
    const path = `${mail ? UNSUBSCRIBE_PATH : SUBSCRIBE_PATH}/${token}`;
    return page({ language, ...words, undo: { label, path } });
  };

  const schema = { hide: true };
  // Link scanners send HEAD, which must change nothing.
  app.get(`${UNSUBSCRIBE_PATH}/:token`, { schema, exposeHeadRoute: false }, switchMail(false));
  app.post(`${UNSUBSCRIBE_PATH}/:token`, { schema }, switchMail(false));
  app.post(`${SUBSCRIBE_PATH}/:token`, { schema }, switchMail(true));
}

interface Page {
  language: Language;
  title: string;
  body: string;
  undo?: { label: string; path: string };
}

function page({ language, title, body, undo }: Page): string {
  const html = render(
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Bottle`}</title>
        <style>{STYLE}</style>
      </head>
      <body>
        <main>
          <h1>{title}</h1>
          <p>{body}</p>
          {undo && (
            <form method="post" action={undo.path}>
              <button>{undo.label}</button>
            </form>
          )}
        </main>
      </body>
    </html>,
  );
  return `<!doctype html>${html}`;
}
