import type { CodeCause } from '@bottle/protocol/sign-in';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import type { Row } from '../database/tables';
import { Refusal } from '../platform/errors';
import type { Audience } from './tables';

export type StoredCode = Row<'sign_in_codes'>;

export interface Guess {
  audience: Audience;
  tokenHash: Buffer;
  code: string;
}

/**
 * Spends a code and runs `use` in the same transaction, so the code stays good if `use` throws, and
 * works once however many requests race.
 *
 * Any live code of the token's address is right, since mails come late and out of order. A wrong
 * guess costs a try of each code that the same network asked for. Codes that others asked for lose
 * only a spare try, so a stranger's guesses can't use up the owner's, while an owner whose phone
 * changed network before "send again" can still type the first code.
 */
export async function spendCode<T>(
  context: Context,
  guess: Guess,
  use: (tx: Tx, asked: StoredCode) => Promise<T>,
): Promise<T> {
  const result = await transact(context, async (tx) => {
    const codes = await lockCodesOfAddress(tx, guess);
    const asked = codes.find(({ token_hash }) => guess.tokenHash.equals(token_hash));
    const live = codes.filter(({ tries_left }) => tries_left > 0);
    const own = live.filter(({ asker }) => asker === asked?.asker);
    const others = live.filter(
      ({ asker, spare_tries }) => asker !== asked?.asker && spare_tries > 0,
    );
    if (!asked || own.length === 0) throw codeExpired(guess.audience);

    const right = [...own, ...others].find(
      ({ token_hash, code_hash }) => code_hash === hashCode(tx, token_hash, guess.code),
    );
    if (!right) {
      await spendTry(tx, 'tries_left', own);
      await spendTry(tx, 'spare_tries', others);
      // Returned, not thrown, so that the spent tries are committed.
      return new Refusal('wrong_code', "That isn't the code we sent.");
    }
    await tx.db
      .deleteFrom('sign_in_codes')
      .where('token_hash', 'in', [asked.token_hash, right.token_hash])
      .execute();
    return use(tx, asked);
  });
  if (result instanceof Refusal) throw result;
  return result;
}

/** A member who is changing address is signed in, and `unauthenticated` would sign them out. */
export function codeExpired(audience: Audience): Refusal {
  return new Refusal(
    audience === 'new_address' ? 'wrong_code' : 'unauthenticated',
    'That code has expired or been used up. Ask for a new one.',
    { cause: 'code_expired' satisfies CodeCause },
  );
}

/** Keyed and salted: a plain hash of six digits is undone by trying them all. */
export function hashCode({ context }: Tx, tokenHash: Buffer, code: string): string {
  return context.secrets.fingerprint('sign-in code', `${tokenHash.toString('hex')} ${code}`);
}

function lockCodesOfAddress(
  { db, now }: Tx,
  { audience, tokenHash }: Guess,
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

async function spendTry(
  { db }: Tx,
  column: 'tries_left' | 'spare_tries',
  codes: StoredCode[],
): Promise<void> {
  for (const { token_hash } of codes) {
    await db
      .updateTable('sign_in_codes')
      .set(column, (eb) => eb(column, '-', 1))
      .where('token_hash', '=', token_hash)
      .execute();
  }
}
