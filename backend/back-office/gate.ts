import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { timingSafeEqual } from 'node:crypto';
import type { Context } from '../context/context';
import type { Api } from '../http/topic';
import { Refusal } from '../platform/errors';
import { hashToken, newToken } from '../platform/secrets';
import { formOf } from './forms';
import type { Viewer } from './pages/fields';
import { PATHS, ROOT } from './paths';
import { findModerator } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the back office's pages. */
    viewer: Viewer;
  }
}

export const COOKIES = {
  session: 'moderator',
  /** Ties the sign-in forms to one browser before there is a session. */
  visitor: 'moderator_visit',
  code: 'moderator_code',
};

export function cookieOptions(context: Context): CookieSerializeOptions {
  const secure = context.publicUrl().startsWith('https:');
  return { path: ROOT, httpOnly: true, sameSite: 'strict', secure };
}

/** For the sign-in pages of this scope. */
export function admitVisitors(app: Api, context: Context): void {
  protectForms(app, async (request, reply) => {
    const secret = request.cookies[COOKIES.visitor] || newToken();
    reply.setCookie(COOKIES.visitor, secret, cookieOptions(context));
    request.viewer = { email: '', csrf: context.secrets.fingerprint('visitor form', secret) };
  });
}

/** Sends anyone without a moderator's session to sign in. A bearer token counts for nothing here. */
export function admitModerators(app: Api, context: Context): void {
  protectForms(app, async (request, reply) => {
    const token = request.cookies[COOKIES.session] ?? '';
    const email = await findModerator(context, token);
    if (email === null) return reply.redirect(PATHS.signIn, 303);
    request.viewer = { email, csrf: context.secrets.fingerprint('moderator form', token) };
  });
}

/**
 * Each form carries a keyed hash of the browser's cookie. `Origin` can't do this job: under our
 * referrer policy a browser sends it as `null`, for our own pages as for anyone's.
 */
function protectForms(
  app: Api,
  identify: (request: FastifyRequest, reply: FastifyReply) => Promise<unknown>,
): void {
  app.decorateRequest('viewer');
  app.addHook('onRequest', identify);
  app.addHook('preValidation', async (request) => {
    if (request.method !== 'POST') return;
    const { csrf = '' } = formOf(request);
    if (!timingSafeEqual(hashToken(csrf), hashToken(request.viewer.csrf))) {
      throw new Refusal('invalid', 'That form has expired. Go back, reload it and send it again.');
    }
  });
}
