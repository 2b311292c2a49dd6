import { z } from 'zod';
import { readEmail } from './credentials';
import { id, memberText } from './fields';
import { FIRST_NAME_LENGTH, TRUST } from './limits';

export const localMemberRequest = z.object({
  firstName: memberText(FIRST_NAME_LENGTH).optional(),
  premium: z.boolean().optional(),
  trustScore: z.int().min(0).max(TRUST.max).optional(),
  /** Marks the member as a sample, listed by `GET /local/samples`. */
  sample: z.boolean().optional(),
});
export type LocalMemberRequest = z.infer<typeof localMemberRequest>;

export const localMember = z.object({ token: z.string(), userId: id, email: z.string() });
export type LocalMember = z.infer<typeof localMember>;

/** `GET /local/samples`. `POST /local/samples/{id}/session` answers with a token for one. */
export const sampleMembers = z.object({
  samples: z.array(z.object({ id, firstName: z.string(), photoUrl: z.string() })),
});
export type SampleMembers = z.infer<typeof sampleMembers>;

export const clockRequest = z.object({ now: z.iso.datetime({ offset: true }) });

/** An address holds no space, so one in the query is a `+` that wasn't escaped. */
const recipient = z.string().transform((to) => readEmail(to.trim().replaceAll(' ', '+')) ?? to);

export const mailQuery = z.object({ to: recipient.optional() });

export const checkRequest = z.object({ texts: z.array(z.string()).max(1000) });
