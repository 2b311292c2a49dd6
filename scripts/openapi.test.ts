import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { OPENAPI_FILE, openApiDocument } from './openapi-document';

test('docs/openapi.json describes the routes as they are', async () => {
  expect(
    JSON.parse(readFileSync(OPENAPI_FILE, 'utf8')),
    'docs/openapi.json is stale: run `npx tsx scripts/openapi.ts`',
  ).toEqual(JSON.parse(await openApiDocument()));
});
