export interface Push {
  token: string;
  platform: string;
  body: string;
}

export interface PushSender {
  send(push: Push): Promise<void>;
}

/** Production has no push adapter yet. */
export const noPush: PushSender = { send: async () => {} };
