import type { Country } from '@bottle/protocol/countries';
import type { Language } from '@bottle/protocol/languages';
import { REQUEST_TIMEOUT_MS, SIGN_IN_CODE } from '@bottle/protocol/limits';
import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { mailboxOf } from '../members/mailboxes';
import { minutesAfter } from '../platform/calendar';
import { Refusal } from '../platform/errors';
import { isAddressRefused, type Mail } from '../platform/mailer';
import { hashToken, newToken } from '../platform/secrets';
import { countAttempts, refundAttempts, type Attempt, type LimitName } from './attempts';
import { codeMail } from './code-mail';
import { hashCode, spendCode } from './guesses';
import type { Audience } from './tables';

/** The app must have its answer before it gives up, or the code would come with nowhere to type it. */
const MAIL_WAIT_MS = REQUEST_TIMEOUT_MS - 4_000;

const MAILBOX_LIMITS: LimitName[] = [
  'codesByAsker',
  'codesByAskerDaily',
  'codesByMailbox',
  'codesByMailboxDaily',
];

export interface NewCode {
  audience: Audience;
  email: string;
  language: Language;
  country: Country | null;
  /** The caller's network, where it is known. */
  network: string | null;
  /** A signed-in caller, whose codes are counted by member instead. */
  caller?: { id: string; sessionId: string };
  /** A mail to send instead of the code, when the caller must not be able to confirm. */
  instead?: Mail;
}

export interface IssuedCode {
  /** Good for confirming the code and nothing else. */
  token: string;
  /** Mails the code, or says why not. It isn't queued, since that would store it in the clear. */
  send(): Promise<Refusal | null>;
}

export async function issueCode(
  context: Context,
  { network, caller, instead, ...row }: NewCode,
): Promise<IssuedCode> {
  const token = newToken();
  const tokenHash = hashToken(token);
  const code = String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(SIGN_IN_CODE.digits, '0');
  const asker = caller?.id ?? network;

  const attempts = await transact(context, async (tx) => {
    await tx.db
      .insertInto('sign_in_codes')
      .values({
        ...row,
        token_hash: tokenHash,
        code_hash: hashCode(tx, tokenHash, code),
        asker: context.secrets.fingerprint('code asker', asker ?? ''),
        session_id: caller?.sessionId,
        tries_left: SIGN_IN_CODE.tries,
        expires_at: minutesAfter(tx.now, SIGN_IN_CODE.minutes),
      })
      .execute();
    return countAttempts(
      tx,
      row.audience,
      [caller ? 'newAddressesByMember' : 'codesByNetwork', ...MAILBOX_LIMITS],
      { asker, mailbox: await mailboxOf(tx, row.email) },
    );
  });

  async function send(): Promise<Refusal | null> {
    try {
      await context.mailer.send(instead ?? codeMail(row, code));
      return null;
    } catch (err) {
      context.log.warn({ err }, 'sign-in code not sent');
      await transact(context, (tx) => cancelCode(tx, tokenHash, attempts));
      return isAddressRefused(err)
        ? new Refusal('invalid', 'email: takes no mail. Check its spelling.', { field: 'email' })
        : new Refusal('unavailable', "The code couldn't be sent. Try again in a moment.");
    }
  }
  return { token, send };
}

/** Waits for a code's mail as long as the app can. A `delayed` one is still on its way. */
export async function waitForMail(
  context: Context,
  sending: Promise<Refusal | null>,
): Promise<'sent' | 'delayed'> {
  context.inBackground('sign-in code', () => sending);
  const slow = setTimeout(MAIL_WAIT_MS, 'delayed' as const, { ref: false });
  const outcome = await Promise.race([sending, slow]);
  if (outcome instanceof Refusal) throw outcome;
  return outcome ?? 'sent';
}

/** An unsent code still counts once someone has guessed at it, or a mail outage would allow endless guesses. */
async function cancelCode(tx: Tx, tokenHash: Buffer, attempts: Attempt[]): Promise<void> {
  const untried = await tx.db
    .updateTable('sign_in_codes')
    .set({ tries_left: 0 })
    .where('token_hash', '=', tokenHash)
    .where('tries_left', '=', SIGN_IN_CODE.tries)
    .returning('token_hash')
    .executeTakeFirst();
  if (untried) await refundAttempts(tx, attempts);
}

/** The address that this code proves. */
export function confirmCode(
  context: Context,
  audience: Audience,
  token: string,
  code: string,
): Promise<{ email: string }> {
  const guess = { audience, tokenHash: hashToken(token), code };
  return spendCode(context, guess, async (_tx, { email }) => ({ email }));
}
