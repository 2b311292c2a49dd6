import { SOCKET_LIMITS } from '@bottle/protocol/socket';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Context } from '../context/context';
import { sendAllowed, type CheckedMessage } from '../conversations/sending';
import { inBatches } from '../platform/batches';

/** What the inboxes of one node share. */
export interface InboxServices {
  context: Context;
  /** Commits allowed messages, all or none, along with other members'. */
  sendTogether(run: CheckedMessage[]): Promise<void>;
  /** Counts frames against a member's limit, and says how many of them fit. */
  allow(memberId: string, count: number): Promise<number>;
}

export function createInboxServices(context: Context): InboxServices {
  const { frames: points, perSeconds: duration } = SOCKET_LIMITS.rate;
  const limiter = new RateLimiterMemory({ points, duration });

  return {
    context,
    sendTogether: inBatches((messages: CheckedMessage[]) => sendAllowed(context, messages)),
    async allow(memberId, count) {
      if (!context.settings.rateLimits) return count;
      const { consumedPoints } = await limiter.penalty(memberId, count);
      return points - (consumedPoints - count);
    },
  };
}
