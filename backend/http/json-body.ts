import { isUtf8 } from 'node:buffer';
import { Refusal } from '../platform/errors';
import type { Api } from './topic';

/** JSON bodies, where an empty one is no body whatever type the client put on it. */
export function acceptJson(app: Api): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  const asBytes = { parseAs: 'buffer' } as const;
  app.removeAllContentTypeParsers();

  app.addContentTypeParser<Buffer>('application/json', asBytes, (request, body, done) => {
    if (body.length === 0) done(null, undefined);
    else if (isUtf8(body)) parseJson(request, body.toString(), done);
    else done(new Refusal('invalid', 'Send JSON in UTF-8.'));
  });
  app.addContentTypeParser<Buffer>('*', asBytes, (_request, body, done) => {
    done(body.length === 0 ? null : new Refusal('invalid', 'Send JSON, as application/json.'));
  });
}
