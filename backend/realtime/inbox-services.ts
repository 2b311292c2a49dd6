import { SOCKET_LIMITS } from '@bottle/protocol/socket';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Context } from '../context/context';
import type { RecentLines } from '../conversations/recent-lines';
import { createSender, type SendNext } from '../conversations/sending';

/** What the inboxes of one node share. */
export interface InboxServices {
  context: Context;
  sendNext: SendNext;
  /** Counts frames against a member's limit, and says how many of them fit. */
  allow(memberId: string, count: number): Promise<number>;
}

export function createInboxServices(context: Context, recent: RecentLines): InboxServices {
  const { frames: points, perSeconds: duration } = SOCKET_LIMITS.rate;
  const limiter = new RateLimiterMemory({ points, duration });

  return {
    context,
    sendNext: createSender(context, recent),
    async allow(memberId, count) {
      if (!context.settings.rateLimits) return count;
      const { consumedPoints } = await limiter.penalty(memberId, count);
      return points - (consumedPoints - count);
    },
  };
}
