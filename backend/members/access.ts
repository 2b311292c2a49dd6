import type { SanctionReason } from '@bottle/protocol/errors';
import { reading } from '../database/transaction';
import type { Context } from '../server/context';
import { Refusal } from '../server/errors';
import { findCaller, type Caller } from './sessions';

/**
 * Who may call a route: `public` is anyone, `signed_in` includes the suspended and the banned,
 * `joining` includes those who haven't finished getting in, and `member` is the default.
 */
export type Access = 'public' | 'signed_in' | 'joining' | 'member';

const SANCTION_CAUSES: Record<SanctionReason, string> = {
  age_check: 'while a moderator checks your age',
  low_trust: 'because its trust score fell too low',
  rules: 'for breaking the rules',
};

export function bearerToken(authorization: string | undefined): string | null {
  return /^Bearer +(\S+) *$/i.exec(authorization ?? '')?.[1] ?? null;
}

/** The caller behind a token, or the refusal that says why they can't come in. */
export async function admit(
  context: Context,
  token: string | null,
  access: Exclude<Access, 'public'>,
): Promise<Caller> {
  const caller = token === null ? null : await findCaller(reading(context), token);
  if (!caller || caller.status === 'deleted') {
    throw new Refusal('unauthenticated', 'Sign in to continue.');
  }
  if (access === 'signed_in') return caller;

  if (caller.status !== 'active') throw sanctioned(context, caller.status, caller);
  if (access === 'member' && caller.onboarding !== 'complete') {
    throw new Refusal('onboarding_incomplete', `Finish getting in first: ${caller.onboarding}.`);
  }
  return caller;
}

function sanctioned(context: Context, status: 'suspended' | 'banned', caller: Caller): Refusal {
  const { reason = 'rules', note = null, automatic = false } = caller.sanction ?? {};
  const appealTo = context.settings.contactEmail;
  const message = [
    `Your account is ${status} ${SANCTION_CAUSES[reason]}.`,
    automatic ? 'This was automatic.' : 'A moderator decided this.',
    note,
    `To appeal, write to ${appealTo ?? "this service's operator"}.`,
  ];
  return new Refusal(status, message.filter(Boolean).join(' '), {
    sanction: { reason, note, automatic, appealTo },
  });
}
