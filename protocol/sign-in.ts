import { z } from 'zod';
import { readCode, readEmail } from './credentials';
import { EARLIEST_BIRTH_DATE, SIGN_IN_CODE } from './limits';

const emailAddress = z
  .string()
  .transform(readEmail)
  .pipe(z.string('must be one e-mail address, with no space, and no accent before the @'));

const signInCode = z
  .string()
  .max(100)
  .transform(readCode)
  .pipe(z.string().length(SIGN_IN_CODE.digits, `must have ${SIGN_IN_CODE.digits} digits`));

export const codeRequest = z.object({
  email: emailAddress,
  locale: z.string().max(100),
  storeRegion: z.string().max(10).nullable().default(null),
  timeZone: z.string().max(100).nullish(),
});
export type CodeRequest = z.infer<typeof codeRequest>;

export const codeAnswer = z.object({
  token: z.string(),
  /** The mail server is slow, and hasn't taken the mail yet. */
  delayed: z.literal(true).optional(),
});
export type CodeAnswer = z.infer<typeof codeAnswer>;

export const codeConfirmation = z.object({ code: signInCode });

export const birthDateRequest = z.object({
  birthDate: z
    .string()
    .trim()
    .pipe(z.iso.date('must be a real date, as YYYY-MM-DD'))
    .refine((date) => date >= EARLIEST_BIRTH_DATE, `must be ${EARLIEST_BIRTH_DATE} or later`),
});

const base64url = z.string().regex(/^[\w-]+={0,2}$/, 'must be base64url');
const credential = z.object({ id: base64url, rawId: base64url, type: z.literal('public-key') });

export const passkeyAssertion = credential.extend({
  response: z.object({
    clientDataJSON: base64url,
    authenticatorData: base64url,
    signature: base64url,
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertion>;

export const passkeyAttestation = credential.extend({
  response: z.object({ clientDataJSON: base64url, attestationObject: base64url }),
});
export type PasskeyAttestation = z.infer<typeof passkeyAttestation>;

export const passkeyCount = z.object({ count: z.int() });
