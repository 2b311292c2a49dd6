import { readCode, readEmail } from '@bottle/protocol/credentials';
import { SIGN_IN_CODE, type LengthLimit } from '@bottle/protocol/limits';
import { checkText } from '@bottle/protocol/text';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Decision } from '../moderation/decisions';
import { CASE_ACTIONS } from '../moderation/tables';
import { Refusal } from '../platform/errors';

export type FormValues = Record<string, string>;

const NOTE_LENGTH: LengthLimit = { min: 0, max: 500 };
const RECIPIENT_LENGTH: LengthLimit = { min: 0, max: 200 };

const formValues = z.record(z.string(), z.string()).catch({});

export function formOf(request: FastifyRequest): FormValues {
  return formValues.parse(request.body);
}

export function addressIn(form: FormValues): string {
  const email = readEmail(form.email ?? '');
  if (email) return email;
  throw new Refusal('invalid', 'That isn’t an e-mail address.', { field: 'email' });
}

/** Checked before it is tried, so that a slip of the finger spends no try. */
export function codeIn(form: FormValues): string {
  const code = readCode(form.code ?? '');
  if (code.length === SIGN_IN_CODE.digits) return code;
  throw new Refusal('invalid', `The code has ${SIGN_IN_CODE.digits} digits.`, { field: 'code' });
}

export function decisionIn(form: FormValues, moderator: string): Decision {
  const action = CASE_ACTIONS.find((known) => known === form.action);
  if (!action) throw new Refusal('invalid', 'Choose one of the decisions.', { field: 'action' });
  return {
    moderator,
    action,
    seen: form.seen === 'escalated' ? 'escalated' : 'open',
    note: textIn(form, 'note', NOTE_LENGTH),
    sentTo: textIn(form, 'sentTo', RECIPIENT_LENGTH),
    sentOn: z.iso.date().safeParse(form.sentOn).data,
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
