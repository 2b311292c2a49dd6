import { toFailure } from '../../errors/failure';
import type { Http } from '../../api/http';
import { postSignOut } from '../../api/session';
import { createTimer } from '../../chat/timer';
import { dropRetiredToken, readRetiredTokens, retireToken } from '../../storage/token';

const RETRY_MS = 30_000;

export interface SignOuts {
  /** Notes a session to end, and starts on it without waiting for the server. */
  add(token: string): Promise<void>;
  /** Ends on the server every session that this device has left, and with it its pushes. */
  send(): Promise<void>;
}

/** `http` belongs to no session, so that no answer here can end the present one. */
export function createSignOuts(http: Http, lifetime: AbortSignal): SignOuts {
  const timer = createTimer(lifetime);

  async function end(token: string): Promise<void> {
    await postSignOut(http, token).catch((error: unknown) => {
      if (toFailure(error).code !== 'unauthenticated') throw error;
    });
    await dropRetiredToken(token);
  }

  async function send(): Promise<void> {
    try {
      for (const token of await readRetiredTokens()) await end(token);
    } catch {
      timer.set(RETRY_MS, send);
    }
  }

  return {
    add: (token) =>
      retireToken(token).then(
        () => void send(),
        // A full disk leaves only this one try.
        () => void end(token).catch(console.error),
      ),
    send,
  };
}
