import { z } from 'zod';
import { readEmail } from './credentials';
import { memberText } from './fields';
import { FIRST_NAME_LENGTH, TRUST } from './limits';

export const localMemberRequest = z.object({
  firstName: memberText(FIRST_NAME_LENGTH).optional(),
  premium: z.boolean().optional(),
  trustScore: z.int().min(0).max(TRUST.max).optional(),
  /** Marks the member as a sample, listed by `GET /local/samples`. */
  sample: z.boolean().optional(),
});
export type LocalMemberRequest = z.infer<typeof localMemberRequest>;

export interface LocalMember {
  token: string;
  userId: string;
  email: string;
}

/** `GET /local/samples`. `POST /local/samples/{id}/session` answers with a token for one. */
export interface SampleMembers {
  samples: { id: string; firstName: string; photoUrl: string }[];
}

export const clockRequest = z.object({
  now: z.iso.datetime({ offset: true }).regex(/^(19[7-9]|2)/, 'must be in the years 1970 to 2999'),
});

/** An address holds no space, so one in the query is a `+` that wasn't escaped. */
const recipient = z.string().transform((to) => readEmail(to.trim().replaceAll(' ', '+')) ?? to);

export const mailQuery = z.object({ to: recipient.optional() });

export const checkRequest = z.object({ texts: z.array(z.string()).max(1000) });
