import { memberCountry } from '@bottle/protocol/countries';
import { pickLanguage } from '@bottle/protocol/languages';
import type {
  CodeAnswer,
  CodeCause,
  CodeRequest,
  SignInConfirmation,
} from '@bottle/protocol/sign-in';
import assert from 'node:assert';
import type { Context } from '../context/context';
import type { Tx } from '../context/transaction';
import { restoreStanding } from '../members/former-accounts';
import { accountAt, lockAddress } from '../members/mailboxes';
import { startSession } from '../members/sessions';
import { createUser } from '../members/users';
import { changePreferences } from '../notices/preferences';
import { Refusal } from '../platform/errors';
import { hashToken } from '../platform/secrets';
import { issueCode, waitForMail } from './codes';
import { codeExpired, spendCode, type StoredCode } from './guesses';

export interface Origin {
  network: string | null;
  /** The app's own language, which may differ from the phone's locale. */
  acceptLanguage?: string;
}

/** The answer is the same whether or not the mailbox has an account. */
export async function requestCode(
  context: Context,
  request: CodeRequest,
  origin: Origin,
): Promise<CodeAnswer> {
  const country = memberCountry(request);
  if (!country && !request.returning) throw countryUnavailable();

  // At some providers another spelling is another person, who must not get this account's code.
  const account = await accountAt(context.db, request.email).executeTakeFirst();
  const { token, send } = await issueCode(context, {
    audience: 'member',
    email: account?.email ?? request.email,
    language: pickLanguage([...(origin.acceptLanguage ?? '').split(/[,;]/), request.locale]),
    country,
    network: origin.network,
  });
  return (await waitForMail(context, send())) === 'delayed' ? { token, delayed: true } : { token };
}

/** Gives a session, on a new draft account if the mailbox has none. */
export function signInWithCode(
  context: Context,
  token: string,
  { code, create = true }: SignInConfirmation,
): Promise<string> {
  const guess = { audience: 'member', tokenHash: hashToken(token), code } as const;
  return spendCode(context, guess, async (tx, asked) => {
    await lockAddress(tx, asked.email);
    const account = await accountAt(tx.db, asked.email).forNoKeyUpdate().executeTakeFirst();
    if (!account) return startSession(tx, await join(tx, asked, create));

    // Someone joined under another spelling after this code was sent. A draft may be shared, but an
    // account past the age gate opens only to a code sent to its own address.
    if (account.email !== asked.email && account.birth_date) throw codeExpired('member');
    await changePreferences(tx, account.id, { language: asked.language });
    return startSession(tx, account.id);
  });
}

async function join(tx: Tx, asked: StoredCode, create: boolean): Promise<string> {
  const { email, language, country } = asked;
  if (!create) {
    const cause: CodeCause = 'no_account';
    throw new Refusal('not_found', 'This address has no account.', { cause });
  }
  if (!country) throw countryUnavailable();

  const memberId = await createUser(tx, { email, language, country });
  assert(memberId, 'A locked address was taken.');
  await restoreStanding(tx, memberId, email);
  return memberId;
}

function countryUnavailable(): Refusal {
  return new Refusal('country_unavailable', 'Bottle is only available in Switzerland and France.');
}
