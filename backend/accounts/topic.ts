import { tokenAnswer } from '@bottle/protocol/me';
import {
  birthDateRequest,
  codeAnswer,
  codeConfirmation,
  codeRequest,
  passkeyAssertion,
  passkeyAttestation,
  passkeyCount,
} from '@bottle/protocol/sign-in';
import type { Context } from '../context/context';
import { reading, transact } from '../context/transaction';
import type { Api, Topic } from '../http/topic';
import { bearerToken } from '../members/access';
import { endSession } from '../members/sessions';
import { passAgeGate } from './age-gate';
import { callerNetwork } from './caller-network';
import { requestCode, signInWithCode } from './email-sign-in';
import { dropExpiredSignIns } from './erasure';
import {
  addPasskey,
  listPasskeys,
  newPasskeyOptions,
  signInOptions,
  signInWithPasskey,
} from './passkeys';
import { personalData } from './personal-data';
import { androidAssociation, appleAssociation } from './relying-party';

const PUBLIC = { access: 'public' } as const;
const JOINING = { access: 'joining' } as const;
const givesToken = { 200: tokenAnswer };

function signInRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/email-code',
    {
      config: PUBLIC,
      schema: { summary: 'Mail a sign-in code', body: codeRequest, response: { 200: codeAnswer } },
    },
    (request) =>
      requestCode(context, request.body, {
        network: callerNetwork(context.settings, request),
        acceptLanguage: request.headers['accept-language'],
      }),
  );

  api.post(
    '/auth/email-code/confirm',
    {
      config: PUBLIC,
      schema: {
        summary: 'Trade the code, with its token as bearer, for a session',
        body: codeConfirmation,
        response: givesToken,
      },
    },
    async ({ body, headers }) => ({
      token: await signInWithCode(context, bearerToken(headers.authorization) ?? '', body.code),
    }),
  );

  api.post(
    '/auth/sign-out',
    { config: { access: 'signed_in' }, schema: { summary: 'End this session and its sockets' } },
    async ({ caller }, reply) => {
      await transact(context, (tx) => endSession(tx, caller));
      return reply.code(204).send();
    },
  );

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
}

function passkeyRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/passkey/options',
    { config: PUBLIC, schema: { summary: 'WebAuthn options for signing in' } },
    (request) => signInOptions(context, callerNetwork(context.settings, request)),
  );

  api.post(
    '/auth/passkey/verify',
    {
      config: PUBLIC,
      schema: { summary: 'Sign in with a passkey', body: passkeyAssertion, response: givesToken },
    },
    async ({ body }) => ({ token: await signInWithPasskey(context, body) }),
  );

  api.get(
    '/me/passkeys',
    {
      config: JOINING,
      schema: { summary: "Count the caller's passkeys", response: { 200: passkeyCount } },
    },
    async ({ caller }) => ({ count: (await listPasskeys(reading(context), caller.id)).length }),
  );

  api.post(
    '/me/passkeys/options',
    { config: JOINING, schema: { summary: 'WebAuthn options for adding a passkey' } },
    ({ caller }) => newPasskeyOptions(context, caller.id),
  );

  api.post(
    '/me/passkeys',
    { config: JOINING, schema: { summary: 'Add a passkey', body: passkeyAttestation } },
    async ({ caller, body }, reply) => {
      await addPasskey(context, caller.id, body);
      return reply.code(204).send();
    },
  );
}

export const accounts: Topic = {
  routes(api, context) {
    signInRoutes(api, context);
    passkeyRoutes(api, context);
  },
  unguarded(app, { settings }) {
    app.get('/.well-known/apple-app-site-association', () => appleAssociation(settings));
    app.get('/.well-known/assetlinks.json', () => androidAssociation(settings));
  },
  jobs: {
    dropExpiredSignIns: (context) => dropExpiredSignIns(reading(context)),
  },
  personalData,
};
