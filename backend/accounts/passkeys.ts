import type { PasskeyAssertion, PasskeyAttestation } from '@bottle/protocol/sign-in';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import type { Context } from '../context/context';
import { reading, transact, type Scope } from '../context/transaction';
import { startSession } from '../members/sessions';
import { minutesAfter } from '../platform/calendar';
import { Refusal } from '../platform/errors';
import { countAttempts } from './attempts';
import { relyingParty } from './relying-party';

const CHALLENGE_MINUTES = 5;

export async function listPasskeys(
  { db }: Scope,
  memberId: string,
): Promise<{ id: string; createdAt: Date }[]> {
  return db
    .selectFrom('passkeys')
    .select(['id', 'created_at as createdAt'])
    .where('user_id', '=', memberId)
    .execute();
}

export async function newPasskeyOptions(context: Context, memberId: string): Promise<object> {
  const { email } = await context.db
    .selectFrom('users')
    .select('email')
    .where('id', '=', memberId)
    .$narrowType<{ email: string }>()
    .executeTakeFirstOrThrow();

  const options = await generateRegistrationOptions({
    rpName: 'Bottle',
    rpID: relyingParty(context).id,
    userName: email,
    userDisplayName: email,
    userID: new TextEncoder().encode(memberId),
    excludeCredentials: (await listPasskeys(reading(context), memberId)).map(({ id }) => ({ id })),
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
    response: { ...attestation, clientExtensionResults: {} },
  }).catch(() => Promise.reject(refusal));
  if (!registrationInfo) throw refusal;

  const { id, publicKey, counter } = registrationInfo.credential;
  await context.db
    .insertInto('passkeys')
    .values({
      id,
      user_id: memberId,
      public_key: Buffer.from(publicKey),
      counter,
      created_at: context.clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => refusal);
}

/** Names no account: the phone offers whichever passkeys it has for this site. */
export async function signInOptions(context: Context, network: string | null): Promise<object> {
  await transact(context, (tx) => countAttempts(tx, 'member', { passkeysByCaller: network }));
  const options = await generateAuthenticationOptions({
    rpID: relyingParty(context).id,
    userVerification: 'required',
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

  await context.db
    .updateTable('passkeys')
    .set({ counter: authenticationInfo.newCounter })
    .where('id', '=', passkey.id)
    .execute();
  return startSession(reading(context), passkey.user_id);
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
