/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { callerNetwork } from '../accounts/caller-network';
import { confirmCode, issueCode } from '../accounts/codes';
import type { Context } from '../context/context';
import type { Api } from '../http/topic';
import { Refusal } from '../platform/errors';
import { addressIn, codeIn, formOf } from './forms';
import { admitVisitors, cookieOptions, COOKIES, pageAfterSignIn } from './gate';
import { AddressPage, CodePage } from './pages/sign-in-pages';
import { PATHS } from './paths';
import { draftAfter, sendPage } from './replies';
import { isModerator, SESSION_MINUTES, startModeratorSession } from './sessions';

export function signInRoutes(app: Api, context: Context): void {
  admitVisitors(app, context);

  app.get(PATHS.signIn, ({ viewer, url }, reply) =>
    sendPage(reply, <AddressPage viewer={viewer} unsaved={url.endsWith('?unsaved')} />),
  );

  app.post(PATHS.signIn, async (request, reply) => {
    try {
      const network = callerNetwork(context.settings, request);
      const token = await requestCode(context, addressIn(formOf(request)), network);
      return reply.setCookie(COOKIES.code, token, cookieOptions(context)).redirect(PATHS.code, 303);
    } catch (error) {
      const draft = draftAfter(error, reply, 'email');
      return sendPage(reply, <AddressPage viewer={request.viewer} draft={draft} />);
    }
  });

  app.get(PATHS.code, ({ viewer }, reply) => sendPage(reply, <CodePage viewer={viewer} />));

  app.post(PATHS.code, async (request, reply) => {
    try {
      const code = codeIn(formOf(request));
      const session = await redeemCode(context, request.cookies[COOKIES.code] ?? '', code);
      const options = cookieOptions(context);
      return reply
        .clearCookie(COOKIES.code, options)
        .clearCookie(COOKIES.page, options)
        .setCookie(COOKIES.session, session, { ...options, maxAge: SESSION_MINUTES * 60 })
        .redirect(pageAfterSignIn(request), 303);
    } catch (error) {
      const draft = draftAfter(error, reply, 'code');
      return sendPage(reply, <CodePage viewer={request.viewer} draft={draft} />);
    }
  });
}

/** Neither the answer nor the time it takes shows whether the address is a moderator's. */
async function requestCode(
  context: Context,
  email: string,
  network: string | null,
): Promise<string> {
  const { token, send } = await issueCode(context, {
    audience: 'moderator',
    email,
    language: 'en',
    country: null,
    network,
  });
  if (isModerator(context, email)) context.inBackground('moderator code', send);
  return token;
}

async function redeemCode(context: Context, token: string, code: string): Promise<string> {
  const { email } = await confirmCode(context, 'moderator', token, code);
  if (!isModerator(context, email)) throw new Refusal('wrong_code', 'That isn’t the code we sent.');
  return startModeratorSession(context, email);
}
