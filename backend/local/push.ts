import type { Push, PushSender } from '../platform/push-sender';

export interface LocalPush extends PushSender {
  /** The latest pushes, oldest first. */
  sent: Push[];
}

const CAPACITY = 1000;

export function localPush(): LocalPush {
  const sent: Push[] = [];
  return {
    sent,
    async send(push) {
      if (sent.push(push) > CAPACITY) sent.shift();
    },
  };
}
