import type { Language } from '@bottle/protocol/languages';
import type { CodeCause } from '@bottle/protocol/sign-in';
import type { Context } from '../context/context';
import { transact, type Scope, type Tx } from '../context/transaction';
import { forgetDeadAddress } from '../mail/dead-addresses';
import { mailMember } from '../members/account-mail';
import { accountsAt, linkToFormerAccounts, keepStanding } from '../members/former-accounts';
import { lockActiveMember } from '../members/locks';
import { accountAt, lockAddress, lockPeople, mailboxOf } from '../members/mailboxes';
import { requireRecentSignIn, type Caller } from '../members/sessions';
import { personStanding } from '../members/standing';
import { setEmail } from '../members/users';
import { Refusal } from '../platform/errors';
import { addressChangedMail, addressTakenMail } from './address-mail';
import { issueCode, waitForMail } from './codes';
import { codeExpired, hashCode, spendCode } from './guesses';

export function readAddress(
  { db }: Scope,
  memberId: string,
): Promise<{ email: string; language: Language }> {
  return db
    .selectFrom('users')
    .select(['email', 'language'])
    .where('id', '=', memberId)
    .where('email', 'is not', null)
    .$narrowType<{ email: string }>()
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'This account has been deleted.'));
}

/** Mails a code to a new address. Only the mail tells whether that mailbox is free. */
export async function requestNewAddress(
  context: Context,
  caller: Caller,
  email: string,
): Promise<void> {
  const { language, free } = await transact(context, async (tx) => {
    await lockActiveMember(tx, caller.id);
    await requireRecentSignIn(tx, caller);
    const current = await readAddress(tx, caller.id);
    if (current.email === email) throw refusal('same_address', 'is your address already');
    // A mistyped address may be a stranger's, so its code ends when another is given.
    await tx.db
      .deleteFrom('sign_in_codes')
      .where('session_id', '=', caller.sessionId)
      .where('email', '<>', email)
      .execute();
    return { language: current.language, free: await isFreeFor(tx, caller.id, email) };
  });

  const { send } = await issueCode(context, {
    audience: 'new_address',
    email,
    language,
    country: null,
    network: null,
    caller,
    instead: free ? undefined : addressTakenMail(email, language),
  });
  await waitForMail(context, send());
}

export async function confirmNewAddress(
  context: Context,
  caller: Caller,
  code: string,
): Promise<void> {
  const { token_hash: tokenHash } = await context.db
    .selectFrom('sign_in_codes')
    .select('token_hash')
    .where('session_id', '=', caller.sessionId)
    .orderBy('expires_at', 'desc')
    .executeTakeFirstOrThrow(() => codeExpired('new_address'));

  await spendCode(context, { audience: 'new_address', tokenHash, code }, async (tx, asked) => {
    await lockPeople(tx, [caller.id]);
    await lockActiveMember(tx, caller.id);
    await changeAddress(tx, caller.id, asked.email, 'member');
    // The code is put back, so that a repeat after a lost answer succeeds and changes nothing.
    await tx.db
      .insertInto('sign_in_codes')
      .values({ ...asked, code_hash: hashCode(tx, tokenHash, code) })
      .execute();
  });
}

/** Moves an account and tells its old address. Call `lockPeople` first. False if it is there. */
export async function changeAddress(
  tx: Tx,
  memberId: string,
  email: string,
  by: 'member' | 'moderator',
): Promise<boolean> {
  const { email: old } = await readAddress(tx, memberId);
  if (old === email) return false;
  await lockAddress(tx, email);
  if (!(await isFreeFor(tx, memberId, email))) {
    throw refusal('address_taken', 'belongs to a mailbox that has an account or a sanction');
  }

  // The old mailbox stays linked to the member, or they could rejoin there with a clean record.
  // The exception is a mailbox that a moderator moves a member
  // from. It may be in other hands, whose conduct must not count as the member's.
  const forgetOldMailbox =
    by === 'moderator' && (await personStanding(tx, memberId)).status === 'active';
  if (!forgetOldMailbox && !(await isSameMailbox(tx, old, email)))
    await keepStanding(tx, memberId, old);
  await mailMember(tx, memberId, (language, contact) => addressChangedMail(language, by, contact));
  await linkToFormerAccounts(tx, memberId, email);
  await setEmail(tx, memberId, email);
  await forgetDeadAddress(tx, memberId);
  // No code for another address may undo this change.
  await tx.db
    .deleteFrom('sign_in_codes')
    .where(
      'session_id',
      'in',
      tx.db.selectFrom('sessions').select('id').where('user_id', '=', memberId),
    )
    .execute();
  return true;
}

/** A member may respell their own mailbox, or take one with no account and nothing against it. */
async function isFreeFor(tx: Tx, memberId: string, email: string): Promise<boolean> {
  const account = await accountAt(tx.db, email).executeTakeFirst();
  if (account) {
    const { email: current } = await readAddress(tx, memberId);
    return account.email !== email && (await isSameMailbox(tx, current, email));
  }

  for (const formerId of await accountsAt(tx, email)) {
    const { status, face_declined } = await personStanding(tx, formerId);
    if (status !== 'active' || face_declined) return false;
  }
  return true;
}

async function isSameMailbox(tx: Tx, one: string, other: string): Promise<boolean> {
  return (await mailboxOf(tx, one)) === (await mailboxOf(tx, other));
}

function refusal(cause: CodeCause, problem: string): Refusal {
  return new Refusal('invalid', `email: ${problem}`, { field: 'email', cause });
}
