import { ERROR_STATUS, SANCTION_REASONS } from '@bottle/protocol/errors';
import swagger, { type SwaggerTransform } from '@fastify/swagger';
import Fastify, { type FastifySchema } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { Api } from '../backend/http/topic';
import { startStandIn } from '../backend/local/start';
import { TOPICS } from '../backend/server/topics';
import { version } from '../package.json';

export const OPENAPI_FILE = new URL('../docs/openapi.json', import.meta.url);

const TEXT = { type: 'string' };
const FILE = { type: 'string', format: 'binary' };

const ERROR = {
  $id: 'Error',
  type: 'object',
  required: ['error'],
  properties: {
    error: {
      type: 'object',
      required: ['code', 'message'],
      properties: {
        code: { ...TEXT, enum: Object.keys(ERROR_STATUS) },
        message: TEXT,
        field: { ...TEXT, description: 'The input at fault, where a form has several' },
        cause: { ...TEXT, description: 'A finer cause than the code' },
        rule: { ...TEXT, description: 'With `content_rejected`' },
        trustCost: { type: 'integer', description: 'With `content_rejected`' },
        contact: { ...TEXT, description: 'With `contact_details`' },
        sanction: {
          type: 'object',
          description: 'With `suspended` and `banned`',
          required: ['reason', 'note', 'automatic', 'appealTo'],
          properties: {
            reason: { ...TEXT, enum: SANCTION_REASONS },
            note: { type: ['string', 'null'] },
            automatic: { type: 'boolean' },
            appealTo: { type: ['string', 'null'] },
          },
        },
      },
    },
  },
};

const form = (field: string, schema: object): FastifySchema => ({
  body: { type: 'object', required: [field], properties: { [field]: schema } },
});
const JPEG = {
  response: { 200: { description: 'The photo', content: { 'image/jpeg': { schema: FILE } } } },
};
const WEBAUTHN_OPTIONS = {
  response: { 200: { description: 'WebAuthn options', type: 'object' } },
};

/** What no zod schema says: files, WebAuthn's own shapes, and a public route that takes a token. */
const BEYOND_ZOD: Record<string, FastifySchema> = {
  'POST /auth/email-code/confirm': { security: [{ bearer: [] }] },
  'POST /auth/passkey/options': WEBAUTHN_OPTIONS,
  'POST /me/passkeys/options': WEBAUTHN_OPTIONS,
  'GET /conversations/:id/photo': JPEG,
  'GET /me/photo': JPEG,
  'PUT /me/photo': form('photo', FILE),
  'PUT /me/verification': form('frames', { type: 'array', items: FILE }),
};

const describeRoute: SwaggerTransform = (input) => {
  const { route, url } = input;
  if (!route.schema?.summary) return { url, schema: { hide: true } };

  const schema: FastifySchema = {
    security: route.config?.access === 'public' ? [] : [{ bearer: [] }],
    response: { 204: { description: 'Done', type: 'null' } },
    ...jsonSchemaTransform(input).schema,
    ...BEYOND_ZOD[`${String(route.method)} ${url}`],
  };
  const refusal = {
    description: 'A refusal or a fault',
    content: { 'application/json': { schema: { $ref: 'Error#' } } },
  };
  return {
    url,
    schema: { ...schema, response: { ...(schema.response as object), default: refusal } },
  };
};

/** The text of docs/openapi.json, from the routes as they are now. */
export async function openApiDocument(): Promise<string> {
  const server = await startStandIn({ PORT: '0', LOG_LEVEL: 'error' });
  const app: Api = Fastify();
  try {
    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerCompiler);
    app.addSchema(ERROR);
    await app.register(swagger, {
      openapi: {
        openapi: '3.1.0',
        info: { title: 'Bottle', version },
        components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      },
      refResolver: { buildLocalReference: ({ $id }) => $id as string },
      transform: describeRoute,
    });
    for (const topic of TOPICS) {
      await app.register(async (scope: Api) => topic.routes?.(scope, server.context));
    }
    await app.ready();
    return `${JSON.stringify(app.swagger(), null, 2)}\n`;
  } finally {
    await app.close();
    await server.close();
  }
}
