import type { Topic } from '../http/topic';
import { createGateway } from './gateway';

export const realtime: Topic = {
  // Beside Fastify's router, which would keep a request and a reply in memory for every socket.
  unguarded(app, context) {
    const gateway = createGateway(context);
    app.server.on('upgrade', gateway.upgrade);
    app.server.once('listening', gateway.start);
    app.addHook('preClose', gateway.stop);
  },
};
