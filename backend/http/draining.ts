import { EventEmitter, once } from 'node:events';
import { TryLater } from '../platform/errors';
import type { Api } from './topic';

/** Under the 10 seconds after which Docker kills, and Fastify gives up on a closing hook. */
const GRACE_MS = 8000;

/**
 * On closing, refuses new requests and waits for those under way. Fastify then cuts every
 * connection: left to Node, one that is kept alive or was never used would hold the process open.
 */
export function drainOnClose(app: Api): void {
  const requests = new EventEmitter();
  let underWay = 0;
  let closing = false;

  function finish(): void {
    underWay -= 1;
    if (underWay === 0) requests.emit('drained');
  }

  app.addHook('onRequest', (_request, reply, done) => {
    if (closing) return done(new TryLater('unavailable', 'This server is stopping. Try again.', 1));
    underWay += 1;
    reply.raw.once('close', finish);
    done();
  });

  app.addHook('preClose', async () => {
    closing = true;
    if (underWay === 0) return;
    await once(requests, 'drained', { signal: AbortSignal.timeout(GRACE_MS) }).catch(() =>
      app.log.warn({ requests: underWay }, 'stopping with requests unfinished'),
    );
  });
}
