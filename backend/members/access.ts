import type { Context } from '../context/context';
import { databaseScope, transact } from '../context/transaction';
import { inBatches } from '../platform/batches';
import { Refusal, TryLater } from '../platform/errors';
import { markReturned } from './absence';
import { findCallers, type Caller } from './sessions';
import { notSignedIn, refuseUnlessActive } from './status-refusals';

/**
 * Who may call a route: `public` is anyone, `signed_in` includes the suspended and the banned,
 * `joining` includes those who haven't finished getting in, and `member` is the default.
 */
export type Access = 'public' | 'signed_in' | 'joining' | 'member';

export function bearerToken(authorization: string | undefined): string | null {
  return /^Bearer +(\S+) *$/i.exec(authorization ?? '')?.[1] ?? null;
}

/** The caller behind a token, or the refusal that says why they can't come in. */
export async function admit(
  context: Context,
  token: string | null,
  access: Exclude<Access, 'public'>,
): Promise<Caller> {
  const caller = token === null ? null : await findCaller(context, token);
  // A wrong clock makes live sessions look expired, and a 401 would sign the app out.
  if (!caller && token !== null && context.warnings.clockJump) {
    throw new TryLater('unavailable', "The server's clock is being checked. Try again later.", 60);
  }
  if (!caller || caller.status === 'deleted') throw notSignedIn();
  if (caller.awaitingReturn) await transact(context, (tx) => markReturned(tx, caller.id));
  if (access === 'signed_in') return caller;

  refuseUnlessActive(context.settings, caller);
  if (access === 'member' && caller.onboarding !== 'complete') {
    throw new Refusal('onboarding_incomplete', `Finish getting in first: ${caller.onboarding}.`);
  }
  return caller;
}

const lookUps = new WeakMap<Context, (tokens: string[]) => ReturnType<typeof findCallers>>();

/** Calls that arrive together share one query, which halves the work when all apps reconnect. */
async function findCaller(context: Context, token: string): Promise<Caller | undefined> {
  const lookUp =
    lookUps.get(context) ??
    inBatches((tokens: string[]) => findCallers(databaseScope(context), tokens));
  lookUps.set(context, lookUp);
  return (await lookUp([token])).get(token);
}
