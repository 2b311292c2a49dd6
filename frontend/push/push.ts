import type { ServerConfig } from '@bottle/protocol/me';
import { localPush } from './local-push';

export interface PushMessage {
  body: string;
}

/** What an adapter for a platform's notifications has to offer. */
export interface Push {
  /** Asks for permission, and gives this device's token, or null if it is refused. */
  register(): Promise<string | null>;
  /** For pushes that arrive while the app is open. Gives a function that stops listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

/** Null in production, until it has a push adapter. */
export function pushFor(mode: ServerConfig['mode'] | undefined): Push | null {
  return mode === 'local' ? localPush : null;
}
