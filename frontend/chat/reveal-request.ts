import { REQUEST_TIMEOUT_MS } from '@bottle/protocol/limits';
import { RequestError, type Failure } from '../errors/failure';
import type { ChatSocket } from './socket';

export interface RevealRequest {
  conversationId: string;
  requested: boolean;
}

/** Sent once and never queued: a wish to be seen must not go out later, when it may have passed. */
export function requestReveal(socket: ChatSocket, request: RevealRequest): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => finish({ code: 'timeout' }), REQUEST_TIMEOUT_MS);
    const subscriptions = [
      socket.onStatus(() => finish({ code: 'offline' })),
      socket.onEvent((event) => {
        if (!('conversationId' in event) || event.conversationId !== request.conversationId) return;
        if (event.type === 'reveal.state') finish();
        if (event.type === 'error') finish({ code: event.code });
      }),
    ];

    function finish(failure?: Failure): void {
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      if (failure) reject(new RequestError(failure));
      else resolve();
    }

    if (!socket.send({ type: 'reveal.set', ...request })) finish({ code: 'offline' });
  });
}
