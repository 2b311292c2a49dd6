import type { BottleFate, Conversation } from '@bottle/protocol/conversations';
import { useMinute } from './use-minute';

/** What closing does, or did, to the member's own bottle. Null for its finder. */
export function useBottleFate({ bottle }: Pick<Conversation, 'bottle'>): BottleFate | null {
  const now = useMinute();
  if (!bottle) return null;
  // No event tells of the 30 days running out during a conversation.
  return bottle.fate === 'drifts' && Date.parse(bottle.expiresAt) <= now ? 'expired' : bottle.fate;
}
