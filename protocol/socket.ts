import { z } from 'zod';
import type { Conversation, Message, News, RevealCard, RevealState } from './conversations';
import type { ErrorCode, ErrorDetails } from './errors';
import { id, memberText } from './fields';
import { MESSAGE_LENGTH } from './limits';

export const SOCKET_LIMITS = {
  /** A larger frame closes the socket with 1009. */
  frameBytes: 1024 * 1024,
  /** For each member on each node. Pings don't count. */
  rate: { frames: 300, perSeconds: 10 },
  perMember: 50,
  /** How long messages are turned away behind one that has to be sent again. */
  stallMs: 3000,
  /** How long a message waits for a conversation that is locked, before it is `unavailable`. */
  lockedMs: 4000,
  /** A socket that stays silent from one of the server's pings to the next is dropped. */
  probeMs: 20_000,
} as const;

export const clientFrame = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('message.send'),
    conversationId: id,
    text: memberText(MESSAGE_LENGTH),
    clientId: z.string().regex(/^[ -~]{1,64}$/, 'takes 1 to 64 ASCII characters, such as a UUID'),
  }),
  z.object({ type: z.literal('reveal.set'), conversationId: id, requested: z.boolean() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrame>;

/** The conversation as `GET /conversations/{id}` gives it to this member after the change. */
interface WithSummary {
  conversationId: string;
  conversation: Conversation;
}

export type ServerEvent =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'error'; code: ErrorCode; message?: string; conversationId?: string }
  | {
      type: 'message.accepted';
      conversationId: string;
      clientId: string;
      messageCount: number;
      /** As stored, so that each of the sender's devices can show it. */
      message: Message;
    }
  | ({
      type: 'message.rejected';
      conversationId: string;
      clientId: string;
      code: ErrorCode;
    } & ErrorDetails)
  | { type: 'message.received'; conversationId: string; message: Message; messageCount: number }
  | ({ type: 'reveal.state'; reveal: RevealState; card: RevealCard | null } & WithSummary)
  | ({ type: 'conversation.opened' } & WithSummary)
  | ({ type: 'conversation.closed' } & WithSummary)
  /** The partner's card was taken away, for whatever reason, or the member blocked them. */
  | ({ type: 'conversation.changed' } & WithSummary)
  | { type: 'partner.left'; conversationId: string }
  /** The member has read this far, on any of their devices. The partner never gets it. */
  | { type: 'conversation.read'; conversationId: string; seq: number; news: News | null }
  /** Something in `GET /bottles/mine` changed. */
  | { type: 'bottles.changed' }
  /** The bottle that the member holds can no longer be opened. Their pickup is back. */
  | { type: 'hold.lost'; bottleId: string }
  /** Something in `GET /me` changed, or a moderator left a warning. */
  | { type: 'me.changed' };
