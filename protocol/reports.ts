import { z } from 'zod';
import { CONTENT_RULES } from './content';
import { id, instant, memberText } from './fields';
import { REPORT_LENGTH } from './limits';

export const reportReason = z.enum(['minor', 'harassment', 'sexual', 'scam', 'other']);
export type ReportReason = z.infer<typeof reportReason>;

export const reportRequest = z
  .object({
    conversationId: id.nullish(),
    bottleId: id.nullish(),
    reason: reportReason,
    text: memberText(REPORT_LENGTH).nullish(),
    block: z.boolean().nullish(),
  })
  .refine(({ conversationId, bottleId }) => Boolean(conversationId) !== Boolean(bottleId), {
    message: 'needs either conversationId or bottleId',
  });
export type ReportRequest = z.infer<typeof reportRequest>;

export const reportAnswer = z.object({ id });
export type ReportAnswer = z.infer<typeof reportAnswer>;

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
