import type { Country } from '@bottle/protocol/countries';
import type { Language } from '@bottle/protocol/languages';
import { SIGN_IN_CODE } from '@bottle/protocol/limits';
import { randomInt } from 'node:crypto';
import type { Context } from '../context/context';
import { minutesAfter } from '../platform/calendar';
import { Refusal } from '../platform/errors';
import { hashToken, newToken } from '../platform/secrets';
import { callerNetwork, countAttempt } from './attempts';
import { codeMail } from './code-mail';
import type { Audience } from './tables';

/** Whoever asked for a code. Confirming it proves that the address is theirs. */
export interface CodeOwner {
  email: string;
  language: Language;
  country: Country | null;
}

export interface NewCode extends CodeOwner {
  audience: Audience;
  ip: string;
}

export interface IssuedCode {
  /** Good for `confirmCode` and nothing else. */
  token: string;
  /** Mails the code. It isn't queued, since that would store it in the clear. */
  send(): Promise<void>;
}

export async function issueCode(context: Context, order: NewCode): Promise<IssuedCode> {
  const { ip, ...claim } = order;
  await countAttempt(context, 'codesByCaller', callerNetwork(ip));
  await countAttempt(context, 'codesByAddress', claim.email);
  await countAttempt(context, 'codesByAddressDaily', claim.email);

  const token = newToken();
  const code = String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(SIGN_IN_CODE.digits, '0');
  await context.db
    .insertInto('sign_in_codes')
    .values({
      ...claim,
      token_hash: hashToken(token),
      code_hash: hashCode(context, token, code),
      tries_left: SIGN_IN_CODE.tries,
      expires_at: minutesAfter(context.clock.now(), SIGN_IN_CODE.minutes),
    })
    .execute();

  const send = (): Promise<void> =>
    context.mailer.send(codeMail(claim.email, claim.language, code)).catch((err: unknown) => {
      context.log.warn({ err }, 'sign-in code not sent');
      throw new Refusal(
        'unavailable',
        "The code couldn't be sent. Check the address and try again.",
      );
    });
  return { token, send };
}

/** Spends one try. The right code works once, however many requests race. */
export async function confirmCode(
  context: Context,
  audience: Audience,
  token: string,
  code: string,
): Promise<CodeOwner> {
  const tried = await context.db
    .updateTable('sign_in_codes')
    .set((eb) => ({ tries_left: eb('tries_left', '-', 1) }))
    .where('token_hash', '=', hashToken(token))
    .where('audience', '=', audience)
    .where('tries_left', '>', 0)
    .where('expires_at', '>', context.clock.now())
    .returning('code_hash')
    .executeTakeFirstOrThrow(spent);
  if (tried.code_hash !== hashCode(context, token, code)) {
    throw new Refusal('wrong_code', "That isn't the code we sent.");
  }

  return context.db
    .deleteFrom('sign_in_codes')
    .where('token_hash', '=', hashToken(token))
    .returning(['email', 'language', 'country'])
    .executeTakeFirstOrThrow(spent);
}

function spent(): Refusal {
  return new Refusal(
    'unauthenticated',
    'That code has expired or been used up. Ask for a new one.',
  );
}

/** Keyed and salted: a plain hash of six digits is undone by trying them all. */
function hashCode({ secrets }: Context, token: string, code: string): string {
  return secrets.fingerprint('sign-in code', `${token} ${code}`);
}
