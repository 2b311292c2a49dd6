import { z } from 'zod';
import { id, instant } from './fields';
import { ownBottle } from './ocean';

/** The reveal, from the caller's side: `waiting` means I asked, `asked` means they did. */
const revealState = z.enum(['none', 'waiting', 'asked', 'revealed']);
export type RevealState = z.infer<typeof revealState>;

export const revealCard = z.object({
  firstName: z.string(),
  age: z.int(),
  /** A path that needs the bearer token. */
  photoUrl: z.string(),
  socialLinks: z.array(z.string()),
  bio: z.string(),
});
export type RevealCard = z.infer<typeof revealCard>;

export const conversation = z.object({
  id,
  /** The partner's alias, such as `Wave #4821`. */
  alias: z.string(),
  state: z.enum(['active', 'closed']),
  /** Empty once the bottle's author has deleted their account. */
  bottleText: z.string(),
  bottleIsMine: z.boolean(),
  /** Where the bottle is now, for its author alone. */
  bottle: ownBottle.pick({ id: true, state: true, keptOut: true, expiresAt: true }).nullable(),
  messageCount: z.int(),
  /** The partner's messages past the caller's read position. They are always the latest ones. */
  unread: z.int(),
  /** The caller owes the next message. */
  myTurn: z.boolean(),
  /** Each side has sent `MESSAGES_TO_TAKE`. */
  taken: z.boolean(),
  /** When silence would close it. Null if it never would. */
  closesAt: instant.nullable(),
  reveal: revealState,
  card: revealCard.nullable(),
  /** Closed by anything but silence or the caller's own doing. It never says why. */
  partnerLeft: z.boolean(),
  closedForSilence: z.boolean(),
  /** It closed without the caller asking, and they haven't read it to the end since. */
  closingUnseen: z.boolean(),
  /** Whether the caller can still report it. */
  reportable: z.boolean(),
  createdAt: instant,
  closedAt: instant.nullable(),
});
export type Conversation = z.infer<typeof conversation>;

export const conversationsQuery = z.object({ cursor: id.optional() });

export const conversationPage = z.object({
  conversations: z.array(conversation),
  /** The `cursor` of the next, older page. */
  nextCursor: id.nullable(),
});
export type ConversationPage = z.infer<typeof conversationPage>;

export const message = z.object({
  id,
  seq: z.int(),
  mine: z.boolean(),
  /** On the caller's own messages only, to match them with its outbox. */
  clientId: z.string().optional(),
  text: z.string(),
  createdAt: instant,
});
export type Message = z.infer<typeof message>;

/** Digits only, since coercion would read a blank as 0. */
const seq = z.preprocess(
  (typed) => (/^\d+$/.test(String(typed)) ? Number(typed) : typed),
  z.int32('must be a whole number').min(0),
);

export const messagesQuery = z.object({ after: seq.optional(), before: seq.optional() });
export type MessagesQuery = z.infer<typeof messagesQuery>;

export const readRequest = z.object({ seq: z.int('must be a whole number').min(0) });

export const messagePage = z.object({ messages: z.array(message) });
export type MessagePage = z.infer<typeof messagePage>;
