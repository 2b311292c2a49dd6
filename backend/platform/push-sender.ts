import type { DevicePlatform } from '@bottle/protocol/preferences';

/** A push crosses other people's servers and shows on a lock screen, so it names nobody. */
export interface Push {
  token: string;
  platform: DevicePlatform;
  body: string;
  /** The web address of the screen that a tap opens. */
  path: string;
  conversationId: string | null;
}

export interface PushSender {
  send(push: Push): Promise<void>;
}

/** Production has no push adapter yet. */
export const noPush: PushSender = { send: async () => {} };
