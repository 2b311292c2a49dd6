import { z } from 'zod';
import { instant } from './fields';
import { reportReason, warning } from './reports';

const trustReason = z.enum([
  'rejection',
  'rejection_overturned',
  'confirmed_flag',
  'confirmed_report',
  'decision_reversed',
  'bad_faith_report',
  'clean_week',
  'reinstated',
]);
export type TrustReason = z.infer<typeof trustReason>;

const chargedText = z.object({
  source: z.enum(['bottle', 'message', 'bio', 'name']),
  /** Its first words. */
  excerpt: z.string(),
});
export type ChargedText = z.infer<typeof chargedText>;

const trustEntry = z.object({
  /** What the score really moved by: it never leaves 0 to 100. */
  delta: z.int(),
  scoreAfter: z.int(),
  reason: trustReason,
  /** The member's own text that the change is about, if any. */
  text: chargedText.nullish(),
  createdAt: instant,
});
export type TrustEntry = z.infer<typeof trustEntry>;

/** `GET /me/trust`: the score and its latest changes, newest first. */
export const trustRecord = z.object({ score: z.int(), changes: z.array(trustEntry) });
export type TrustRecord = z.infer<typeof trustRecord>;

/** Moderation's part of `GET /me/export`. */
export const moderationExport = z.object({
  trustChanges: z.array(trustEntry),
  warnings: z.array(warning),
  /** Those that the member made. */
  reports: z.array(
    z.object({ reason: reportReason, text: z.string(), state: z.string(), createdAt: instant }),
  ),
  rejectedTexts: z.array(z.object({ text: z.string(), rule: z.string(), createdAt: instant })),
});
export type ModerationExport = z.infer<typeof moderationExport>;
