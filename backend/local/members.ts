import type { LocalMember, LocalMemberRequest } from '@bottle/protocol/local';
import assert from 'node:assert';
import { randomBytes, randomInt } from 'node:crypto';
import type { Tx } from '../context/transaction';
import { startSession } from '../members/sessions';
import { createUser } from '../members/users';
import { daysAfter, zurichDay } from '../platform/calendar';
import { grantLocalPremium } from '../premium/subscriptions';
import { storePhoto } from '../profiles/photo';
import { storeProfile } from '../profiles/profile';
import { CREATURES, drawAvatar } from './avatars';

/**
 * Deals every number from `min` to under `max` before any comes again. Two members with one name
 * or birth date would look like a leak to a test of anonymity.
 */
function dealer(min: number, max: number): () => number {
  let deck: number[] = [];
  return () => {
    if (deck.length === 0) deck = Array.from({ length: max - min }, (_, place) => min + place);
    return deck.splice(randomInt(deck.length), 1)[0] ?? min;
  };
}

const dealNumber = dealer(100, 1000);
const dealAgeInDays = dealer(25 * 366, 40 * 365);

/** A verified adult with a whole profile, signed in. */
export async function createLocalMember(tx: Tx, request: LocalMemberRequest): Promise<LocalMember> {
  const creature =
    CREATURES.find((name) => name === request.firstName) ??
    CREATURES[randomInt(CREATURES.length)] ??
    'Whale';
  const handle = randomBytes(6).toString('hex');
  const email = `member-${handle}@bottle.example`;

  const userId = await createUser(tx, {
    email,
    birth_date: zurichDay(daysAfter(tx.now, -dealAgeInDays())).day,
    country: 'CH',
    verification: 'passed',
    trust_score: request.trustScore,
    is_sample: request.sample,
  });
  assert(userId, 'A random address was taken.');

  await storeProfile(tx, userId, {
    firstName: request.firstName ?? `${creature} ${dealNumber()}`,
    bio: 'A sample member, made for trying the app.',
    socialLinks: [`https://bottle.example/${randomBytes(4).toString('hex')}`],
  });
  await storePhoto(tx, userId, await drawAvatar(creature));

  if (request.premium) await grantLocalPremium(tx, userId);
  return { token: await startSession(tx, userId), userId, email };
}
