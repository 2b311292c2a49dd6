import type { OwnPasskey, PasskeyAssertion, PasskeyAttestation } from '@bottle/protocol/sign-in';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import { sql } from 'kysely';
import type { Context } from '../context/context';
import { databaseScope, transact, type Scope, type Tx } from '../context/transaction';
import { CREATED_AT, iso } from '../database/instants';
import { lockActiveMember } from '../members/locks';
import { endSessions, requireRecentSignIn, startSession, type Caller } from '../members/sessions';
import { MINUTE_MS, minutesAfter } from '../platform/calendar';
import { notFound, Refusal } from '../platform/errors';
import { readAddress } from './address-change';
import { countAttempts } from './attempts';
import { relyingParty } from './relying-party';

/** Long enough to fetch another device and scan a QR code. The browser waits as long. */
const CHALLENGE_MINUTES = 5;
const timeout = CHALLENGE_MINUTES * MINUTE_MS;

/** EdDSA, ES256 and RS256. The library's own list changes with the version of Node. */
const supportedAlgorithmIDs = [-8, -7, -257];

/** A credential's own id can be too long for a path. */
const LISTED_ID = sql<string>`md5(id)::uuid`;

export function listPasskeys({ db }: Scope, memberId: string): Promise<OwnPasskey[]> {
  return db
    .selectFrom('passkeys')
    .select([LISTED_ID.as('id'), CREATED_AT, iso('last_used_at').as('lastUsedAt')])
    .where('user_id', '=', memberId)
    .orderBy('created_at')
    .execute();
}

export async function removePasskey({ db }: Scope, memberId: string, id: string): Promise<void> {
  await db
    .deleteFrom('passkeys')
    .where('user_id', '=', memberId)
    .where(LISTED_ID, '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}

/** For an account in the wrong hands. Passkeys go too, since its taker may have added one. */
export async function endSessionsAndPasskeys(tx: Tx, memberId: string): Promise<void> {
  await tx.db.deleteFrom('passkeys').where('user_id', '=', memberId).execute();
  await endSessions(tx, memberId);
}

/** Takes a recent sign-in, or a stolen session could add a passkey and sign in afresh with it. */
export async function newPasskeyOptions(context: Context, caller: Caller): Promise<object> {
  const memberId = caller.id;
  await requireRecentSignIn(databaseScope(context), caller);
  const { email } = await readAddress(databaseScope(context), memberId);
  const excludeCredentials = await context.db
    .selectFrom('passkeys')
    .select('id')
    .where('user_id', '=', memberId)
    .execute();

  const options = await generateRegistrationOptions({
    rpName: 'Bottle',
    rpID: relyingParty(context).id,
    userName: email,
    userDisplayName: email,
    userID: new TextEncoder().encode(memberId),
    excludeCredentials,
    supportedAlgorithmIDs,
    timeout,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await keepChallenge(context, options.challenge, memberId);
  return options;
}

export async function addPasskey(
  context: Context,
  memberId: string,
  attestation: PasskeyAttestation,
): Promise<void> {
  const refusal = new Refusal('invalid', "That passkey couldn't be added. Try again.");
  const expected = await expectations(context, attestation, memberId, refusal);
  const { registrationInfo } = await verifyRegistrationResponse({
    ...expected,
    supportedAlgorithmIDs,
    response: { ...attestation, clientExtensionResults: {} },
  }).catch(() => Promise.reject(refusal));
  if (!registrationInfo) throw refusal;

  const { id, publicKey, counter } = registrationInfo.credential;
  await transact(context, async (tx) => {
    await lockActiveMember(tx, memberId);
    await tx.db
      .insertInto('passkeys')
      .values({
        id,
        user_id: memberId,
        public_key: Buffer.from(publicKey),
        counter,
        created_at: tx.now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => refusal);
  });
}

/** Names no account: the phone offers whichever passkeys it has for this site. */
export async function signInOptions(context: Context, network: string | null): Promise<object> {
  await transact(context, (tx) =>
    countAttempts(tx, 'member', ['passkeysByNetwork'], { asker: network }),
  );
  const options = await generateAuthenticationOptions({
    rpID: relyingParty(context).id,
    userVerification: 'required',
    timeout,
  });
  await keepChallenge(context, options.challenge, null);
  return options;
}

export async function signInWithPasskey(
  context: Context,
  assertion: PasskeyAssertion,
): Promise<string> {
  const refusal = new Refusal(
    'unauthenticated',
    "That passkey wasn't recognised. Use a code instead.",
  );
  const expected = await expectations(context, assertion, null, refusal);
  const passkey = await context.db
    .selectFrom('passkeys')
    .selectAll()
    .where('id', '=', assertion.id)
    .executeTakeFirstOrThrow(() => refusal);

  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expected,
    response: { ...assertion, clientExtensionResults: {} },
    credential: { ...passkey, publicKey: new Uint8Array(passkey.public_key) },
  }).catch(() => Promise.reject(refusal));
  if (!verified) throw refusal;

  return transact(context, async (tx) => {
    // It may have been removed, or its account deleted, while its signature was being checked.
    await tx.db
      .updateTable('passkeys')
      .set({ counter: authenticationInfo.newCounter, last_used_at: tx.now })
      .where('id', '=', passkey.id)
      .returning('id')
      .executeTakeFirstOrThrow(() => refusal);
    return startSession(tx, passkey.user_id);
  });
}

async function keepChallenge(
  { db, clock }: Context,
  challenge: string,
  memberId: string | null,
): Promise<void> {
  await db
    .insertInto('passkey_challenges')
    .values({
      challenge,
      user_id: memberId,
      expires_at: minutesAfter(clock.now(), CHALLENGE_MINUTES),
    })
    .execute();
}

/** Spends the challenge that a ceremony answers, so that it can't be replayed. */
async function expectations(
  context: Context,
  ceremony: PasskeyAssertion | PasskeyAttestation,
  memberId: string | null,
  refusal: Refusal,
): Promise<{ expectedChallenge: string; expectedOrigin: string[]; expectedRPID: string }> {
  const { challenge } = await context.db
    .deleteFrom('passkey_challenges')
    .where('challenge', '=', answeredChallenge(ceremony.response.clientDataJSON))
    .where('user_id', 'is not distinct from', memberId)
    .where('expires_at', '>', context.clock.now())
    .returning('challenge')
    .executeTakeFirstOrThrow(() => refusal);

  const { id, origins } = relyingParty(context);
  return { expectedChallenge: challenge, expectedOrigin: origins, expectedRPID: id };
}

function answeredChallenge(clientData: string): string {
  try {
    return decodeClientDataJSON(clientData).challenge.replace(/[^\w-]/g, '');
  } catch {
    return '';
  }
}
