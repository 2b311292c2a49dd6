import { HOLD_MINUTES } from '@bottle/protocol/limits';
import type { HeldBottle, OceanView } from '@bottle/protocol/ocean';
import { sql } from 'kysely';
import { sharedRead } from '../context/shared-read';
import type { Scope, Tx } from '../context/transaction';
import { activeConversationId } from '../members/active-conversation';
import { lockMember } from '../members/locks';
import { dropNotices } from '../notices/notices';
import { minutesAfter, secondsUntil } from '../platform/calendar';
import { Refusal, TryLater } from '../platform/errors';
import { drawBottle, type Drawn } from './draw';
import { findableBy, thrownBackBy } from './eligibility';
import { currentHold, endHold, releaseLapsedHolds, type Hold } from './holds';
import { readQuota, spendPickup } from './quotas';

/** From this many findable bottles on, the app draws a full sea. */
const MANY = 6;

export async function pickUpBottle(tx: Tx, finderId: string): Promise<HeldBottle | null> {
  await lockMember(tx, finderId);
  await refuseIfTalking(tx, finderId);
  const held = await currentHold(tx, finderId);
  if (held) return held;

  await refuseIfSpent(tx, finderId);
  await releaseLapsedHolds(tx, finderId);
  await dropNotices(tx, [finderId], ['bottle_adrift']);

  const bottle = await drawBottle(tx, finderId);
  return bottle ? startHold(tx, finderId, bottle) : null;
}

async function startHold(tx: Tx, finderId: string, bottle: Drawn): Promise<HeldBottle> {
  const { id, text, authorId, expiresAt, thrownBack } = bottle;
  const fullHold = minutesAfter(tx.now, HOLD_MINUTES);
  // A hold never outlives its bottle, so the countdown that the finder sees is true.
  const expiresFirst = expiresAt <= fullHold;
  const heldUntil = expiresFirst ? expiresAt : fullHold;
  const isNewFinder = thrownBack === null;
  const seenBefore = thrownBack === true;

  await sql`
    with held as (
      update bottles
      set state = 'held', held_by = ${finderId}, held_until = ${heldUntil},
        times_found = times_found + ${Number(isNewFinder)}
      where id = ${id}
    )
    insert into finds (finder_id, bottle_id, outcome, found_at, expires_at)
    values (${finderId}, ${id}, 'held', ${tx.now}, ${expiresFirst ? expiresAt : null})
    on conflict (finder_id, bottle_id) do update
    set outcome = 'held', found_at = excluded.found_at, expires_at = excluded.expires_at
  `.execute(tx.db);
  await spendPickup(tx, finderId, { countsAsFind: !seenBefore });
  if (isNewFinder) tx.tell(authorId, { type: 'bottles.changed' });
  return { id, text, heldUntil: heldUntil.toISOString(), seenBefore };
}

export async function returnBottle(tx: Tx, hold: Hold): Promise<void> {
  await lockMember(tx, hold.finderId);
  await endHold(tx, hold, 'returned');
}

const sampleOcean = sharedRead<{ count: number; hasNew: boolean | null }>((now, finder) => {
  const findable = sql`select true from bottles b where ${findableBy(finder, now)}`;
  return sql`
    select
      (select count(*) from (${findable} order by slot desc limit ${sql.lit(MANY)}) as sample),
      (${findable} and not ${thrownBackBy(finder)} order by slot desc limit 1) as "hasNew"`;
});

export async function viewOcean(scope: Scope, finderId: string): Promise<OceanView> {
  const { count = 0, hasNew } = (await sampleOcean(scope, finderId))[0] ?? {};
  return { bottles: count === 0 ? 'none' : count < MANY ? 'few' : 'many', hasNew: hasNew ?? false };
}

export async function refuseIfTalking(tx: Tx, memberId: string): Promise<void> {
  if (await activeConversationId(tx, memberId)) {
    throw new Refusal('conversation_active', 'Leave your conversation before starting another.');
  }
}

async function refuseIfSpent(tx: Tx, finderId: string): Promise<void> {
  const { pickupsLeft, findsLeft, pickupsRefillAt } = await readQuota(tx, finderId);
  const wait = secondsUntil(pickupsRefillAt, tx.now);
  if (pickupsLeft === 0) throw new TryLater('pickup_quota', 'You have no pickup left today.', wait);
  if (findsLeft === 0)
    throw new TryLater('find_limit', 'You have read enough bottles for today.', wait);
}
