import { memberCountry } from '@bottle/protocol/countries';
import { pickLanguage } from '@bottle/protocol/languages';
import { TRUST } from '@bottle/protocol/limits';
import type { CodeRequest } from '@bottle/protocol/sign-in';
import { transact, type Tx } from '../database/transaction';
import { startSession } from '../members/sessions';
import { restoreStanding } from '../privacy/standing';
import type { Context } from '../server/context';
import { Refusal } from '../server/errors';
import { confirmCode, issueCode, type Claimant } from './codes';

export interface Origin {
  ip: string;
  /** The app's own language, which may differ from the phone's locale. */
  acceptLanguage?: string;
}

/** Never looks at the accounts, so its answer can't tell whether the address has one. */
export async function requestCode(
  context: Context,
  request: CodeRequest,
  origin: Origin,
): Promise<string> {
  const country = memberCountry(request);
  if (!country) {
    throw new Refusal('country_unavailable', 'Bottle is only available in Switzerland and France.');
  }

  const { token, send } = await issueCode(context, {
    audience: 'member',
    email: request.email,
    language: pickLanguage([...(origin.acceptLanguage ?? '').split(/[,;]/), request.locale]),
    country,
    ip: origin.ip,
  });
  await send();
  return token;
}

/** Gives a session, on a new draft account if the address has none. */
export async function signInWithCode(
  context: Context,
  token: string,
  code: string,
): Promise<string> {
  const claimant = await confirmCode(context, 'member', token, code);
  return transact(context, async (tx) => startSession(tx, await accountOf(tx, claimant)));
}

async function accountOf(tx: Tx, claimant: Claimant): Promise<string> {
  const { email, language } = claimant;
  const created = await tx.db
    .insertInto('users')
    .values({ ...claimant, trust_score: TRUST.start, created_at: tx.now })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (created) {
    await restoreStanding(tx, created.id, email);
    return created.id;
  }

  const { id } = await tx.db
    .updateTable('users')
    .set({ language })
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
