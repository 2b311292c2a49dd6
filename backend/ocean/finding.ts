import { HOLD_MINUTES } from '@bottle/protocol/limits';
import type { HeldBottle, PickupAnswer } from '@bottle/protocol/ocean';
import { sql } from 'kysely';
import type { Tx } from '../context/transaction';
import { activeConversationId } from '../members/active-conversation';
import { lockActiveMember } from '../members/locks';
import { dropNotices } from '../notices/notices';
import { minutesAfter, secondsUntil } from '../platform/calendar';
import { Refusal, TryLater } from '../platform/errors';
import { drawBottle, type Drawn } from './draw';
import { currentHold, endHold, releaseLapsedHolds, type Hold } from './holds';
import { readQuota, spendPickup } from './quotas';
import { viewOcean } from './view';

export async function pickUpBottle(tx: Tx, finderId: string): Promise<PickupAnswer> {
  await lockActiveMember(tx, finderId);
  await refuseIfTalking(tx, finderId);
  const held = await currentHold(tx, finderId);
  if (held) return { bottle: held };

  await refuseIfNoPickupLeft(tx, finderId);
  await releaseLapsedHolds(tx, finderId);

  const bottle = await drawBottle(tx, finderId);
  // A call that led to nothing new is left to `recheckCall`, which gives the watcher their turn back.
  if (bottle && !bottle.thrownBack) await dropNotices(tx, [finderId], ['bottle_adrift']);
  if (bottle) return { bottle: await startHold(tx, finderId, bottle) };
  return { bottle: null, onlySkipped: (await viewOcean(tx, finderId)).onlySkipped || undefined };
}

export async function startHold(tx: Tx, finderId: string, bottle: Drawn): Promise<HeldBottle> {
  const { authorId, expiresAt, thrownBack: seenBefore, counted, ...shown } = bottle;
  const fullHold = minutesAfter(tx.now, HOLD_MINUTES);
  // A hold never outlives its bottle, so the countdown that the finder sees is true.
  const expiresFirst = expiresAt <= fullHold;
  const heldUntil = expiresFirst ? expiresAt : fullHold;

  await sql`
    with held as (
      update bottles
      set state = 'held', held_by = ${finderId}, held_until = ${heldUntil},
        times_found = times_found + ${Number(!counted)}
      where id = ${bottle.id}
    )
    insert into finds (finder_id, bottle_id, outcome, found_at, expires_at)
    values (${finderId}, ${bottle.id}, 'held', ${tx.now}, ${expiresFirst ? expiresAt : null})
    on conflict (finder_id, bottle_id) do update
    set outcome = 'held', unreadable = false, found_at = excluded.found_at, expires_at = excluded.expires_at
  `.execute(tx.db);
  await spendPickup(tx, finderId, { countsAsFind: !seenBefore });
  if (!counted) tx.tell(authorId, { type: 'bottles.changed' });
  return {
    ...shown,
    seenBefore,
    foundAt: tx.now.toISOString(),
    heldUntil: heldUntil.toISOString(),
  };
}

export async function returnBottle(tx: Tx, hold: Hold): Promise<void> {
  await lockActiveMember(tx, hold.finderId);
  await endHold(tx, hold, 'returned');
}

export async function refuseIfTalking(tx: Tx, memberId: string): Promise<void> {
  if (await activeConversationId(tx, memberId)) {
    throw new Refusal('conversation_active', 'Leave your conversation before starting another.');
  }
}

async function refuseIfNoPickupLeft(tx: Tx, finderId: string): Promise<void> {
  const { pickupsLeft, findsLeft, pickupsRefillAt } = await readQuota(tx, finderId);
  const wait = secondsUntil(pickupsRefillAt, tx.now);
  if (pickupsLeft === 0) throw new TryLater('pickup_quota', 'You have no pickup left today.', wait);
  if (findsLeft === 0)
    throw new TryLater('find_limit', 'You have read enough bottles for today.', wait);
}
