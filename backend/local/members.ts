import { TRUST } from '@bottle/protocol/limits';
import type { LocalMember, LocalMemberRequest } from '@bottle/protocol/local';
import { randomBytes, randomInt } from 'node:crypto';
import type { Tx } from '../database/transaction';
import { startSession } from '../members/sessions';
import { grantLocalPremium } from '../premium/subscriptions';
import { daysAfter, zurichDay } from '../server/calendar';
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

  const { id: userId } = await tx.db
    .insertInto('users')
    .values({
      email,
      birth_date: zurichDay(daysAfter(tx.now, -dealAgeInDays())).day,
      country: 'CH',
      verification: 'passed',
      trust_score: request.trustScore ?? TRUST.start,
      is_sample: request.sample,
      created_at: tx.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  await tx.db
    .insertInto('profiles')
    .values({
      user_id: userId,
      first_name: request.firstName ?? `${creature} ${dealNumber()}`,
      bio: 'A sample member, made for trying the app.',
      social_links: [`https://bottle.example/${randomBytes(4).toString('hex')}`],
      photo: await drawAvatar(creature),
    })
    .execute();

  if (request.premium) await grantLocalPremium(tx, userId);
  return { token: await startSession(tx, userId), userId, email };
}
