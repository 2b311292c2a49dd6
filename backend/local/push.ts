import type { Push, PushSender } from '../notifications/push-sender';

export interface LocalPush extends PushSender {
  sent: Push[];
}

export function localPush(): LocalPush {
  const sent: Push[] = [];
  return { sent, send: async (push) => void sent.push(push) };
}
