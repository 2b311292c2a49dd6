import { z } from 'zod';
import { id } from './fields';
import { LANGUAGES } from './languages';
import { endedHold, heldBottle, quota } from './ocean';

export const verificationState = z.enum(['none', 'pending', 'passed', 'failed', 'review']);
export type VerificationState = z.infer<typeof verificationState>;

/** The first step of getting in that is still to do. */
const onboardingStep = z.enum(['birth_date', 'verification', 'profile', 'complete']);
export type OnboardingStep = z.infer<typeof onboardingStep>;

export const me = z.object({
  onboarding: onboardingStep,
  verification: verificationState,
  /** Why the last face check needs other pictures, if it does. */
  retake: z.string().nullable(),
  trustScore: z.int(),
  isPremium: z.boolean(),
  /** The last day, as YYYY-MM-DD, while the operator gives every member Premium. */
  premiumForAllUntil: z.string().nullable(),
  isSample: z.boolean(),
  quota,
  activeConversationId: id.nullable(),
  heldBottle: heldBottle.nullable(),
  /** Null during a hold, and before the first. */
  endedHold: endedHold.nullable(),
  watching: z.boolean(),
  /** Whether `GET /me/warnings` has any, which spares each reconnection that call. */
  hasWarnings: z.boolean(),
});
export type Me = z.infer<typeof me>;

/** `GET /config`: what the app needs to know before anyone signs in. */
export const serverConfig = z.object({
  mode: z.enum(['local', 'production']),
  contactEmail: z.string().nullable(),
  /** Whom Privacy and Terms name. */
  operator: z.object({
    name: z.string().nullable(),
    address: z.string().nullable(),
    hostingCountry: z.string().nullable().describe('An ISO 3166 code, such as CH'),
    hostingCountryNames: z.record(z.enum(LANGUAGES), z.string()).nullable(),
  }),
});
export type ServerConfig = z.infer<typeof serverConfig>;

export const tokenAnswer = z.object({ token: z.string() });
export type TokenAnswer = z.infer<typeof tokenAnswer>;
