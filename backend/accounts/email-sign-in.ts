import { memberCountry } from '@bottle/protocol/countries';
import { pickLanguage } from '@bottle/protocol/languages';
import { REQUEST_TIMEOUT_MS } from '@bottle/protocol/limits';
import type { CodeAnswer, CodeRequest } from '@bottle/protocol/sign-in';
import { setTimeout } from 'node:timers/promises';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { restoreStanding } from '../members/former-accounts';
import { startSession } from '../members/sessions';
import { createUser, setPreferences } from '../members/users';
import { Refusal } from '../platform/errors';
import { confirmCode, issueCode, type CodeOwner } from './codes';

/** The app must have its token before it gives up, or the code would come with nowhere to type it. */
const MAIL_WAIT_MS = REQUEST_TIMEOUT_MS - 4_000;

export interface Origin {
  network: string | null;
  /** The app's own language, which may differ from the phone's locale. */
  acceptLanguage?: string;
}

/** Never looks at the accounts, so its answer can't tell whether the address has one. */
export async function requestCode(
  context: Context,
  request: CodeRequest,
  origin: Origin,
): Promise<CodeAnswer> {
  const country = memberCountry(request);
  if (!country) {
    throw new Refusal('country_unavailable', 'Bottle is only available in Switzerland and France.');
  }

  const { token, send } = await issueCode(context, {
    audience: 'member',
    email: request.email,
    language: pickLanguage([...(origin.acceptLanguage ?? '').split(/[,;]/), request.locale]),
    country,
    network: origin.network,
  });
  const sending = send();
  context.inBackground('sign-in code', () => sending);

  const slow = setTimeout(MAIL_WAIT_MS, 'slow' as const, { ref: false });
  const outcome = await Promise.race([sending, slow]);
  if (outcome instanceof Refusal) throw outcome;
  return outcome === 'slow' ? { token, delayed: true } : { token };
}

/** Gives a session, on a new draft account if the address has none. */
export async function signInWithCode(
  context: Context,
  token: string,
  code: string,
): Promise<string> {
  const owner = await confirmCode(context, 'member', token, code);
  return transact(context, async (tx) => startSession(tx, await accountOf(tx, owner)));
}

async function accountOf(tx: Tx, owner: CodeOwner): Promise<string> {
  const { email, language } = owner;
  const createdId = await createUser(tx, owner);
  if (createdId) {
    await restoreStanding(tx, createdId, email);
    return createdId;
  }

  const { id } = await tx.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  await setPreferences(tx, id, { language });
  return id;
}
