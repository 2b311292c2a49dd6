import type { Country } from '@bottle/protocol/countries';
import type { Language } from '@bottle/protocol/languages';
import { SIGN_IN_CODE } from '@bottle/protocol/limits';
import { randomInt } from 'node:crypto';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import type { Row } from '../database/tables';
import { minutesAfter } from '../platform/calendar';
import { Refusal } from '../platform/errors';
import { isAddressRefused } from '../platform/mailer';
import { hashToken, newToken } from '../platform/secrets';
import { countAttempts, refundAttempts, type Attempt } from './attempts';
import { codeMail } from './code-mail';
import type { Audience } from './tables';

type StoredCode = Row<'sign_in_codes'>;

/** Whoever asked for a code. Confirming it proves that the address is theirs. */
export interface CodeOwner {
  email: string;
  language: Language;
  country: Country | null;
}

export interface NewCode extends CodeOwner {
  audience: Audience;
  network: string | null;
}

export interface IssuedCode {
  /** Good for `confirmCode` and nothing else. */
  token: string;
  /** Mails the code, or says why not. It isn't queued, since that would store it in the clear. */
  send(): Promise<Refusal | null>;
}

export async function issueCode(
  context: Context,
  { network, ...owner }: NewCode,
): Promise<IssuedCode> {
  const token = newToken();
  const tokenHash = hashToken(token);
  const code = String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(SIGN_IN_CODE.digits, '0');

  const attempts = await transact(context, async (tx) => {
    await tx.db
      .insertInto('sign_in_codes')
      .values({
        ...owner,
        token_hash: tokenHash,
        code_hash: hashCode(tx, tokenHash.toString('hex'), code),
        tries_left: SIGN_IN_CODE.tries,
        expires_at: minutesAfter(tx.now, SIGN_IN_CODE.minutes),
      })
      .execute();
    return countAttempts(tx, owner.audience, {
      codesByCaller: network,
      codesByAddress: owner.email,
      codesByAddressDaily: owner.email,
    });
  });

  async function send(): Promise<Refusal | null> {
    try {
      await context.mailer.send(codeMail(owner.email, owner.language, code));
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

/** A code that has been guessed at stays counted, or an outage would give guesses without end. */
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

/**
 * Takes any live code of the token's address, since mails come late and out of order. A wrong guess
 * costs each of them a try. The right code works once, however many requests race.
 */
export async function confirmCode(
  context: Context,
  audience: Audience,
  token: string,
  code: string,
): Promise<CodeOwner> {
  const tokenHash = hashToken(token);
  const owner = await transact(context, async (tx) => {
    const codes = await lockCodesOfAddress(tx, audience, tokenHash);
    const own = codes.find(({ token_hash }) => tokenHash.equals(token_hash));
    const live = codes.filter(({ tries_left }) => tries_left > 0);
    if (!own || live.length === 0) {
      const message = 'That code has expired or been used up. Ask for a new one.';
      throw new Refusal('unauthenticated', message);
    }

    const right = live.find((stored) => matches(tx, stored, token, code));
    if (right) {
      await tx.db
        .deleteFrom('sign_in_codes')
        .where('token_hash', 'in', keysOf([own, right]))
        .execute();
      return { email: own.email, language: own.language, country: own.country };
    }
    await tx.db
      .updateTable('sign_in_codes')
      .set((eb) => ({ tries_left: eb('tries_left', '-', 1) }))
      .where('token_hash', 'in', keysOf(live))
      .execute();
    return null;
  });
  if (!owner) throw new Refusal('wrong_code', "That isn't the code we sent.");
  return owner;
}

function lockCodesOfAddress(
  { db, now }: Tx,
  audience: Audience,
  tokenHash: Buffer,
): Promise<StoredCode[]> {
  const address = db
    .selectFrom('sign_in_codes')
    .select('email')
    .where('token_hash', '=', tokenHash);
  return db
    .selectFrom('sign_in_codes')
    .selectAll()
    .where('email', '=', address)
    .where('audience', '=', audience)
    .where('expires_at', '>', now)
    .orderBy('token_hash')
    .forUpdate()
    .execute();
}

function keysOf(codes: StoredCode[]): Buffer[] {
  return codes.map(({ token_hash }) => token_hash);
}

function matches(tx: Tx, stored: StoredCode, token: string, code: string): boolean {
  // A code stored by version 0.1 has the token itself as its salt.
  const salts = [stored.token_hash.toString('hex'), token];
  return salts.some((salt) => stored.code_hash === hashCode(tx, salt, code));
}

/** Keyed and salted: a plain hash of six digits is undone by trying them all. */
function hashCode({ context }: Tx, salt: string, code: string): string {
  return context.secrets.fingerprint('sign-in code', `${salt} ${code}`);
}
