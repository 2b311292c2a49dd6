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
  /** The page to go back to after signing in. */
  page: 'moderator_page',
};

const RETURN_PAGE = new RegExp(`^${ROOT}/(cases|members)/[0-9a-f-]{36}`);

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
    if (email === null) return sendToSignIn(request, reply, context);
    request.viewer = { email, csrf: context.secrets.fingerprint('moderator form', token) };
  });
}

function sendToSignIn(
  request: FastifyRequest,
  reply: FastifyReply,
  context: Context,
): FastifyReply {
  const page = RETURN_PAGE.exec(request.url)?.[0];
  if (!page)
    return reply.clearCookie(COOKIES.page, cookieOptions(context)).redirect(PATHS.signIn, 303);
  const query = request.method === 'POST' ? '?unsaved' : '';
  return reply
    .setCookie(COOKIES.page, page, cookieOptions(context))
    .redirect(PATHS.signIn + query, 303);
}

/** Where a moderator was when they had to sign in, or else the queue. */
export function pageAfterSignIn(request: FastifyRequest): string {
  return RETURN_PAGE.exec(request.cookies[COOKIES.page] ?? '')?.[0] ?? PATHS.queue;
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
      throw new Refusal(
        'invalid',
        'That form has expired, and nothing was saved. Go back, reload it and send it again.',
      );
    }
  });
}
