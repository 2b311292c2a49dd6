/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { pickLanguage, type Language } from '@bottle/protocol/languages';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { render } from 'preact-render-to-string';
import type { Context } from '../context/context';
import { databaseScope } from '../context/transaction';
import type { Api } from '../http/topic';
import { setPreferences } from '../members/users';
import { readMailPreference } from './preferences';
import { readLinkToken, SUBSCRIBE_PATH, UNSUBSCRIBE_PATH } from './unsubscribe-link';
import { PAGE_WORDS } from './unsubscribe-words';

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

  /** Makes the change, and shows how things stand, with a button for the opposite. */
  const answer =
    (change: { mail?: boolean }) => async (request: LinkRequest, reply: FastifyReply) => {
      const { token } = request.params;
      const memberId = readLinkToken(context, token);
      if (memberId && 'mail' in change)
        await setPreferences(databaseScope(context), memberId, change);
      const member = memberId && (await readMailPreference(databaseScope(context), memberId));
      reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');

      if (!member) {
        const guess = pickLanguage((request.headers['accept-language'] ?? '').split(/[,;]/));
        return reply.code(404).send(page({ language: guess, ...PAGE_WORDS[guess].unknown }));
      }
      const { language, mail } = member;
      const { action: label, ...words } = PAGE_WORDS[language][mail ? 'on' : 'off'];
      const path = `${mail ? UNSUBSCRIBE_PATH : SUBSCRIBE_PATH}/${token}`;
      return page({ language, ...words, button: { label, path } });
    };

  const schema = { hide: true };
  // Scanners fetch every link in a mail, so only a POST changes anything.
  app.get(`${UNSUBSCRIBE_PATH}/:token`, { schema }, answer({}));
  app.post(`${UNSUBSCRIBE_PATH}/:token`, { schema }, answer({ mail: false }));
  app.post(`${SUBSCRIBE_PATH}/:token`, { schema }, answer({ mail: true }));
}

interface Page {
  language: Language;
  title: string;
  body: string;
  button?: { label: string; path: string };
}

function page({ language, title, body, button }: Page): string {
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
          {button && (
            <form method="post" action={button.path}>
              <button>{button.label}</button>
            </form>
          )}
        </main>
      </body>
    </html>,
  );
  return `<!doctype html>${html}`;
}
