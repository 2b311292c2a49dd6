import { z } from 'zod';
import { CONTENT_RULES } from './content';
import { id, instant, memberText } from './fields';
import { BOTTLE_LANGUAGES } from './languages';
import { BOTTLE_LENGTH } from './limits';

export const throwRequest = z.object({ text: memberText(BOTTLE_LENGTH), clientId: id });
export type ThrowRequest = z.infer<typeof throwRequest>;

export const thrownBottle = z.object({
  id,
  expiresAt: instant,
  /** Nobody can find it until a moderator has looked at it. */
  underReview: z.literal(true).optional(),
  /** Its author wrote of ending their life, and is to be shown where to get help. */
  help: z.literal(true).optional(),
});
export type ThrownBottle = z.infer<typeof thrownBottle>;

export const heldBottle = z.object({
  id,
  text: z.string(),
  /** Null for a bottle thrown before the server told languages. */
  language: z.enum(BOTTLE_LANGUAGES).nullable(),
  /** It asks for money, codes or papers. */
  caution: z.boolean(),
  foundAt: instant,
  heldUntil: instant,
  /** The caller threw it back earlier, and there was no other. */
  seenBefore: z.boolean(),
});
export type HeldBottle = z.infer<typeof heldBottle>;

export const returnRequest = z.object({ unreadable: z.boolean().nullish() }).nullish();

/** How the caller's latest hold ended. `unavailable` is through its author's doing or standing. */
export const endedHold = z.object({
  bottleId: id,
  outcome: z.enum(['returned', 'opened', 'reported', 'lapsed', 'expired', 'unavailable']),
  pickupBack: z.boolean(),
  /** The language that the caller couldn't read it in, for as long as they skip that language. */
  skippedLanguage: z.enum(BOTTLE_LANGUAGES).nullable(),
  foundAt: instant,
});
export type EndedHold = z.infer<typeof endedHold>;

export const pickupAnswer = z.object({
  bottle: heldBottle.nullable(),
  /** There is no bottle, but some drift in a language that the caller skips. */
  onlySkipped: z.literal(true).optional(),
});
export type PickupAnswer = z.infer<typeof pickupAnswer>;

export const openAnswer = z.object({ conversationId: id });
export type OpenAnswer = z.infer<typeof openAnswer>;

export const ownBottle = z.object({
  id,
  /** Lets the app recognise a throw whose answer it never got. */
  clientId: id,
  text: z.string(),
  state: z.enum(['drifting', 'opened', 'expired', 'removed']),
  /** Drifting, but out of reach for now. */
  anchored: z.boolean(),
  /** Why it is anchored: a moderator has yet to look at it, or its author is low on trust or talking. */
  waitsFor: z.enum(['review', 'trust', 'conversation']).nullable(),
  /** Why a moderator removed it, if one did. */
  removedFor: z.enum([...CONTENT_RULES, 'other']).nullable(),
  /** As in the throw's answer. */
  help: z.boolean(),
  /** It led to a reveal, and so never drifts again. */
  spent: z.boolean(),
  /** Taking it back now would give this month's bottle back. */
  refundable: z.boolean(),
  /** Taking it back did. */
  refunded: z.boolean(),
  /** How many people have found it. */
  timesFound: z.int(),
  /** Taken back during its conversation, so it won't drift again. */
  keptOut: z.boolean(),
  /** Each conversation that it started, oldest first. */
  openings: z.array(
    z.object({
      openedAt: instant,
      revealedAt: instant.nullable(),
      closedAt: instant.nullable(),
      closedForSilence: z.boolean(),
      /** The bottle went back into the sea at this closing. */
      driftedAgain: z.boolean(),
    }),
  ),
  createdAt: instant,
  expiresAt: instant,
});
export type OwnBottle = z.infer<typeof ownBottle>;
export type RemovalReason = NonNullable<OwnBottle['removedFor']>;

export const ownBottles = z.object({ bottles: z.array(ownBottle) });
export type OwnBottles = z.infer<typeof ownBottles>;

/** `GET /ocean`: roughly how many bottles the caller could find. */
export const oceanView = z.object({
  bottles: z.enum(['none', 'few', 'many']),
  /** Whether any of them is one that the caller hasn't thrown back. */
  hasNew: z.boolean(),
  /** Nothing is new, but bottles drift in a language that the caller skips. */
  onlySkipped: z.boolean(),
});
export type OceanView = z.infer<typeof oceanView>;

export const quota = z.object({
  bottlesLeft: z.int(),
  pickupsLeft: z.int(),
  /** New bottles that can still be read today, thrown back or not. It refills with the pickups. */
  findsLeft: z.int(),
  bottlesRefillAt: instant,
  pickupsRefillAt: instant,
});
export type Quota = z.infer<typeof quota>;
