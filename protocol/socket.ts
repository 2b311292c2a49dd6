import { z } from 'zod';
import type { Message, RevealCard, RevealState } from './conversations';
import type { ErrorCode, ErrorDetails } from './errors';
import { id, memberText } from './fields';
import { MESSAGE_LENGTH } from './limits';

export const clientFrame = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('message.send'),
    conversationId: id,
    text: memberText(MESSAGE_LENGTH),
    clientId: id,
  }),
  z.object({ type: z.literal('reveal.set'), conversationId: id, requested: z.boolean() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrame>;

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
  | { type: 'reveal.state'; conversationId: string; reveal: RevealState; card: RevealCard | null }
  | { type: 'conversation.opened'; conversationId: string }
  | { type: 'conversation.closed'; conversationId: string }
  | { type: 'partner.left'; conversationId: string }
  /** Something in `GET /bottles/mine` changed. */
  | { type: 'bottles.changed' }
  /** The bottle that the member holds can no longer be opened. Their pickup is back. */
  | { type: 'hold.lost'; bottleId: string }
  /** Something in `GET /me` changed, or a moderator left a warning. */
  | { type: 'me.changed' };
