import { z } from 'zod';
import { readCode, readEmail } from './credentials';
import { id, instant } from './fields';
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
  /** Signing in, not joining: the country is checked only if the address has no account. */
  returning: z.boolean().nullish(),
});
export type CodeRequest = z.infer<typeof codeRequest>;

export const codeAnswer = z.object({
  token: z.string(),
  /** The mail server is slow, and hasn't taken the mail yet. */
  delayed: z.literal(true).optional(),
});
export type CodeAnswer = z.infer<typeof codeAnswer>;

export const codeConfirmation = z.object({ code: signInCode });

export const signInConfirmation = codeConfirmation.extend({
  /** False answers `not_found` where the address has no account, and leaves the code good. */
  create: z.boolean().optional(),
});
export type SignInConfirmation = z.infer<typeof signInConfirmation>;

/** An error's `cause` when a code is asked for or confirmed. */
export type CodeCause = 'no_account' | 'code_expired' | 'same_address' | 'address_taken';

/** `GET /me/email`, and the body of `POST /me/email`. */
export const ownAddress = z.object({ email: z.string() });
export type OwnAddress = z.infer<typeof ownAddress>;
export const addressRequest = z.object({ email: emailAddress });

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

export const ownPasskey = z.object({ id, createdAt: instant, lastUsedAt: instant.nullable() });
export type OwnPasskey = z.infer<typeof ownPasskey>;

/** `GET /me/passkeys`, oldest first. */
export const passkeyList = z.object({ count: z.int(), passkeys: z.array(ownPasskey) });
export type PasskeyList = z.infer<typeof passkeyList>;
