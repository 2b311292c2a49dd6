import { SOCKET_LIMITS } from '@bottle/protocol/socket';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Context } from '../context/context';
import { reading } from '../context/transaction';
import { sendExpress } from '../conversations/express';
import { sendAllowed, type Letter } from '../conversations/sending';
import { inBatches } from '../platform/batches';

/** What the inboxes of one node share. */
export interface Desk {
  context: Context;
  /** Commits allowed letters to one conversation, all or none, along with other members'. */
  sendTogether(run: Letter[]): Promise<void>;
  /** Counts frames against a member's limit, and says how many of them fit. */
  allow(memberId: string, count: number): Promise<number>;
}

export function openDesk(context: Context): Desk {
  const { frames: points, perSeconds: duration } = SOCKET_LIMITS.rate;
  const limiter = new RateLimiterMemory({ points, duration });
  const express = inBatches((letters: Letter[]) => sendExpress(reading(context), letters));
  const byTheRules = inBatches((letters: Letter[]) => sendAllowed(context, letters));

  return {
    context,
    async sendTogether(run) {
      const served = run.some((letter) => letter.contactDetails) ? null : await express(run);
      if (!run.every((letter) => served?.has(letter.conversationId))) await byTheRules(run);
    },
    async allow(memberId, count) {
      if (!context.settings.rateLimits) return count;
      const { consumedPoints } = await limiter.penalty(memberId, count);
      return points - (consumedPoints - count);
    },
  };
}
