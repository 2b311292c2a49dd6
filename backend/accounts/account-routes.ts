import { tokenAnswer } from '@bottle/protocol/me';
import {
  addressRequest,
  birthDateRequest,
  codeConfirmation,
  ownAddress,
} from '@bottle/protocol/sign-in';
import type { Context } from '../context/context';
import { databaseScope, transact } from '../context/transaction';
import type { Api } from '../http/topic';
import { endSession, endSessions, renewSession } from '../members/sessions';
import { confirmNewAddress, readAddress, requestNewAddress } from './address-change';
import { passAgeGate } from './age-gate';

const SIGNED_IN = { access: 'signed_in' } as const;
const JOINING = { access: 'joining' } as const;

export function sessionRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/sign-out',
    { config: SIGNED_IN, schema: { summary: 'End this session and its sockets' } },
    async ({ caller }, reply) => {
      await transact(context, (tx) => endSession(tx, caller));
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/sign-out-others',
    { config: SIGNED_IN, schema: { summary: "End every session but the caller's" } },
    async ({ caller }, reply) => {
      await transact(context, (tx) => endSessions(tx, caller.id, caller.sessionId));
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/renew',
    {
      config: SIGNED_IN,
      schema: {
        summary: "Spend a newer session's token, so that this session counts as just signed in",
        body: tokenAnswer,
      },
    },
    async ({ caller, body }, reply) => {
      await transact(context, (tx) => renewSession(tx, caller, body.token));
      return reply.code(204).send();
    },
  );
}

export function accountRoutes(api: Api, context: Context): void {
  api.put(
    '/me/birth-date',
    {
      config: JOINING,
      schema: { summary: 'Give the date of birth, once', body: birthDateRequest },
    },
    async ({ caller, body }, reply) => {
      await passAgeGate(context, caller.id, body.birthDate);
      return reply.code(204).send();
    },
  );

  api.get(
    '/me/email',
    {
      config: SIGNED_IN,
      schema: { summary: "The caller's address", response: { 200: ownAddress } },
    },
    ({ caller }) => readAddress(databaseScope(context), caller.id),
  );

  api.post(
    '/me/email',
    { config: JOINING, schema: { summary: 'Mail a code to a new address', body: addressRequest } },
    async ({ caller, body }, reply) => {
      await requestNewAddress(context, caller, body.email);
      return reply.code(204).send();
    },
  );

  api.post(
    '/me/email/confirm',
    { config: JOINING, schema: { summary: 'Move to the new address', body: codeConfirmation } },
    async ({ caller, body }, reply) => {
      await confirmNewAddress(context, caller, body.code);
      return reply.code(204).send();
    },
  );
}
