import { z } from 'zod';
import { CONTENT_RULES } from './content';
import { id, instant, memberText } from './fields';
import { REPORT_LENGTH } from './limits';

export const reportReason = z.enum(['minor', 'harassment', 'sexual', 'scam', 'other']);
export type ReportReason = z.infer<typeof reportReason>;

/** What is reported: a conversation or a bottle. */
export const reportTarget = z
  .object({ conversationId: id.nullish(), bottleId: id.nullish() })
  .refine(({ conversationId, bottleId }) => Boolean(conversationId) !== Boolean(bottleId), {
    message: 'needs either conversationId or bottleId',
  });
export type ReportTarget = z.infer<typeof reportTarget>;

export const reportRequest = reportTarget.safeExtend({
  reason: reportReason,
  text: memberText(REPORT_LENGTH).nullish(),
  block: z.boolean().nullish(),
});
export type ReportRequest = z.infer<typeof reportRequest>;

/** `suspended` is true if this report suspended the other member for an age check. */
export const reportAnswer = z.object({ id, suspended: z.boolean() });
export type ReportAnswer = z.infer<typeof reportAnswer>;

/** `GET /reports/preview`: what a report of this conversation or bottle would do. */
export const reportPreview = z.object({
  /** False once the caller can suspend nobody more. A `minor` report then only heads the queue. */
  minorSuspends: z.boolean(),
  /** The caller's reports of it that are decided. Only new words put one back in the queue. */
  decidedReasons: z.array(reportReason),
});
export type ReportPreview = z.infer<typeof reportPreview>;

export const warning = z.object({
  id,
  /** A `note` is the reason for a decision that carries no warning. */
  kind: z.enum(['warning', 'note']).optional(),
  /** The rule that was broken, when it is one of the named ones. */
  rule: z.enum(CONTENT_RULES).nullable(),
  /** The moderator's own words. */
  note: z.string(),
  createdAt: instant,
});
export type Warning = z.infer<typeof warning>;

/** `GET /me/warnings`: those that the member hasn't acknowledged, oldest first. */
export const unreadWarnings = z.object({ warnings: z.array(warning) });
export type UnreadWarnings = z.infer<typeof unreadWarnings>;
