import { readCode, readEmail } from '@bottle/protocol/credentials';
import { SIGN_IN_CODE, type LengthLimit } from '@bottle/protocol/limits';
import { checkText } from '@bottle/protocol/text';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context/context';
import type { Decision } from '../moderation/decisions';
import type { MemberDecision } from '../moderation/member-decisions';
import { CASE_ACTIONS, MEMBER_ACTIONS } from '../moderation/tables';
import { Refusal } from '../platform/errors';

type FormValues = Record<string, string>;

const NOTE_LENGTH: LengthLimit = { min: 0, max: 500 };
const RECIPIENT_LENGTH: LengthLimit = { min: 0, max: 200 };

const formValues = z.record(z.string(), z.string()).catch({});

const asSeen = z.object({
  seen: z.enum(['open', 'escalated', 'actioned', 'dismissed']).catch('open'),
  revision: z.coerce.number().optional().catch(undefined),
});

export function formOf(request: FastifyRequest): FormValues {
  return formValues.parse(request.body);
}

export function addressIn(form: FormValues): string {
  const email = readEmail(form.email ?? '');
  if (email) return email;
  throw new Refusal('invalid', 'That isn’t an e-mail address.', { field: 'email' });
}

/** The length is checked first, so that a missing digit doesn't use up one of the tries. */
export function codeIn(form: FormValues): string {
  const code = readCode(form.code ?? '');
  if (code.length === SIGN_IN_CODE.digits) return code;
  throw new Refusal('invalid', `The code has ${SIGN_IN_CODE.digits} digits.`, { field: 'code' });
}

export function caseDecisionIn(request: FastifyRequest, context: Context): Decision {
  const form = formOf(request);
  return {
    ...decisionIn(request, context, CASE_ACTIONS),
    ...asSeen.parse(form),
    removeBottle: Boolean(form.removeBottle),
    dismissAll: Boolean(form.dismissAll),
    sentTo: textIn(form, 'sentTo', RECIPIENT_LENGTH),
    sentOn: z.iso.date().safeParse(form.sentOn).data,
  };
}

export function memberDecisionIn(request: FastifyRequest, context: Context): MemberDecision {
  const { until, email = '', version } = formOf(request);
  return {
    ...decisionIn(request, context, MEMBER_ACTIONS),
    until: z.iso.date().safeParse(until).data,
    email: readEmail(email) ?? undefined,
    version,
  };
}

function decisionIn<Action extends string>(
  request: FastifyRequest,
  { secrets }: Context,
  actions: readonly Action[],
): { moderator: string; action: Action; note: string; formKey: string } {
  const form = formOf(request);
  const action = actions.find((known) => known === form.action);
  if (!action) throw new Refusal('invalid', 'Choose one of the decisions.', { field: 'action' });
  return {
    moderator: request.viewer.email,
    action,
    note: textIn(form, 'note', NOTE_LENGTH),
    // The form holds its session's token, so no two moderators send the same one.
    formKey: secrets.fingerprint('decision', JSON.stringify(form)),
  };
}

function textIn(form: FormValues, field: string, limit: LengthLimit): string {
  const { text, problem } = checkText(form[field] ?? '', limit);
  if (!problem) return text;
  const message =
    problem === 'unreadable'
      ? 'This holds a character that can’t be stored.'
      : `Keep this to ${limit.max} characters.`;
  throw new Refusal('invalid', message, { field });
}
