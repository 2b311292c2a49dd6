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

/** What happened besides messages, by the partner's doing or by silence, that the caller hasn't seen. */
const news = z.enum(['asked', 'revealed', 'closed']);
export type News = z.infer<typeof news>;

/**
 * What has become of the bottle, or would if the conversation closed now. `kept_out` also stands for
 * one that was taken back or removed, and `opened_again` for one that a later conversation holds.
 */
const bottleFate = z.enum(['drifts', 'kept_out', 'expired', 'spent', 'opened_again']);
export type BottleFate = z.infer<typeof bottleFate>;

export const conversation = z.object({
  id,
  /** The partner's alias, such as `Wave #4821`. */
  alias: z.string(),
  state: z.enum(['active', 'closed']),
  /** Empty once the bottle's author has deleted their account. */
  bottleText: z.string(),
  /** An ISO 639-1 code. Null where it isn't known. */
  bottleLanguage: z.string().nullable(),
  bottleIsMine: z.boolean(),
  /** Where the bottle is now, for its author alone. */
  bottle: ownBottle
    .pick({ id: true, state: true, keptOut: true, expiresAt: true })
    .extend({ fate: bottleFate })
    .nullable(),
  messageCount: z.int(),
  /** The partner's messages past the caller's read position. They are always the latest ones. */
  unread: z.int(),
  /** The caller's read position. New messages start after it. */
  readSeq: z.int(),
  news: news.nullable(),
  /** The caller owes the next message. */
  myTurn: z.boolean(),
  /** Each side has sent `UNDER_WAY_MESSAGES`, or both have revealed. Silence no longer closes it. */
  underWay: z.boolean(),
  /** Each side has sent `UNDER_WAY_MESSAGES`. */
  taken: z.boolean().optional(),
  /** When silence would close it. Null if it never would. */
  closesAt: instant.nullable(),
  /** From when the caller, who waits for an answer, is offered Leave. Null unless it is under way. */
  offerLeaveAt: instant.nullable(),
  reveal: revealState,
  card: revealCard.nullable(),
  /** Closed by anything but silence or the caller's own doing. It never says why. */
  partnerLeft: z.boolean(),
  closedForSilence: z.boolean(),
  /** The same as `news` being `closed`. */
  closingUnseen: z.boolean(),
  /** The caller has blocked this partner. */
  blocked: z.boolean(),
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
  /** For the reader, on the partner's first request for money, codes or papers. */
  caution: z.literal(true).optional(),
  /** For the writer, on their own words about ending their life: show where to get help. */
  help: z.literal(true).optional(),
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

export const readRequest = z.object({
  seq: z.int('must be a whole number').min(0),
  /** The news that the member was shown. Without the field, reading to the end counts for any. */
  news: news.nullish(),
});
export type ReadRequest = z.infer<typeof readRequest>;

export const messagePage = z.object({ messages: z.array(message) });
export type MessagePage = z.infer<typeof messagePage>;
