import { idParams } from '@bottle/protocol/fields';
import { tokenAnswer } from '@bottle/protocol/me';
import {
  codeAnswer,
  codeRequest,
  passkeyAssertion,
  passkeyAttestation,
  passkeyList,
  signInConfirmation,
} from '@bottle/protocol/sign-in';
import type { Context } from '../context/context';
import { databaseScope } from '../context/transaction';
import type { Api, Topic } from '../http/topic';
import { bearerToken } from '../members/access';
import { accountRoutes, sessionRoutes } from './account-routes';
import { callerNetwork } from './caller-network';
import { requestCode, signInWithCode } from './email-sign-in';
import { dropExpiredSignIns } from './erasure';
import {
  addPasskey,
  listPasskeys,
  newPasskeyOptions,
  removePasskey,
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
        body: signInConfirmation,
        response: givesToken,
      },
    },
    async ({ body, headers }) => ({
      token: await signInWithCode(context, bearerToken(headers.authorization) ?? '', body),
    }),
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
      schema: { summary: "The caller's passkeys", response: { 200: passkeyList } },
    },
    async ({ caller }) => {
      const passkeys = await listPasskeys(databaseScope(context), caller.id);
      return { count: passkeys.length, passkeys };
    },
  );

  api.delete(
    '/me/passkeys/:id',
    { config: JOINING, schema: { summary: 'Remove a passkey', params: idParams } },
    async ({ caller, params }, reply) => {
      await removePasskey(databaseScope(context), caller.id, params.id);
      return reply.code(204).send();
    },
  );

  api.post(
    '/me/passkeys/options',
    { config: JOINING, schema: { summary: 'WebAuthn options for adding a passkey' } },
    ({ caller }) => newPasskeyOptions(context, caller),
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
    sessionRoutes(api, context);
    accountRoutes(api, context);
  },
  unguarded(app, { settings }) {
    app.get('/.well-known/apple-app-site-association', () => appleAssociation(settings));
    app.get('/.well-known/assetlinks.json', () => androidAssociation(settings));
  },
  jobs: {
    dropExpiredSignIns: (context) => dropExpiredSignIns(databaseScope(context)),
  },
  personalData,
};
