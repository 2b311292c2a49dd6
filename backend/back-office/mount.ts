import cookies from '@fastify/cookie';
import forms from '@fastify/formbody';
import type { Context } from '../context/context';
import type { Api } from '../http/topic';
import { notFound } from '../platform/errors';
import { serveAssets } from './assets';
import { caseRoutes } from './case-routes';
import { admitModerators, cookieOptions, COOKIES } from './gate';
import { memberRoutes } from './member-routes';
import { PATHS, ROOT } from './paths';
import { sendProblem } from './replies';
import { endModeratorSession } from './sessions';
import { signInRoutes } from './sign-in-routes';

/** No script at all: even markup that slipped through escaping could do nothing. */
const POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "font-src 'self'",
  'img-src data:',
  "form-action 'self'",
  "frame-ancestors 'none'",
  "base-uri 'none'",
].join('; ');

export async function mountBackOffice(app: Api, context: Context): Promise<void> {
  await app.register(cookies);
  await app.register(forms);
  app.setErrorHandler(sendProblem);
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'content-security-policy': POLICY });
  });

  serveAssets(app);
  app.get(`${ROOT}/`, (_request, reply) => reply.redirect(PATHS.queue));
  app.get(`${ROOT}/*`, () => Promise.reject(notFound()));
  app.register(async (open: Api) => signInRoutes(open, context));
  app.register(async (office: Api) => {
    admitModerators(office, context);
    caseRoutes(office, context);
    memberRoutes(office, context);

    office.post(PATHS.signOut, async (request, reply) => {
      await endModeratorSession(context, request.cookies[COOKIES.session] ?? '');
      return reply.clearCookie(COOKIES.session, cookieOptions(context)).redirect(PATHS.signIn, 303);
    });
  });
}
