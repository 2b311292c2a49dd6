import { writeFile } from 'node:fs/promises';
import { OPENAPI_FILE, openApiDocument } from './openapi-document';

await writeFile(OPENAPI_FILE, await openApiDocument());
console.log('docs/openapi.json');
